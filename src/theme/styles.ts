import {StyleSheet, useWindowDimensions} from 'react-native';
import {useTheme} from 'styled-components/native';
import {memo} from '@/domain/memo';
import type {Theme} from './theme';

export {useTheme};

/** A hook for a style sheet that is built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const stylesFor = memo((theme: Theme) => StyleSheet.create(build(theme)));
  return function useStyles() {
    return stylesFor(useTheme());
  };
}

export type Layout = 'phone' | 'portrait' | 'landscape';

/** By width alone, so that an on-screen keyboard never changes it. */
export function useLayout(): Layout {
  const {width} = useWindowDimensions();
  return width < 700 ? 'phone' : width < 1000 ? 'portrait' : 'landscape';
}
