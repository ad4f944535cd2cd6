import {memo, type ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {themedStyles} from '@/theme/styles';
import {FONTS, type Tone} from '@/theme/theme';

export interface Props extends TextProps {
  size?: 'small' | 'body' | 'large' | 'title';
  tone?: Tone;
  /** In place of a tone, for a slip's ink. */
  color?: string;
  bold?: boolean;
  align?: 'center' | 'right';
  /** Takes the rest of a row, and wraps in it. */
  grow?: boolean;
}

export const Text = memo(function ThemedText({
  size = 'body',
  tone = 'text',
  color,
  bold,
  align,
  grow,
  style,
  ...rest
}: Props): ReactElement {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[
        styles[bold ? 'bold' : 'regular'],
        styles[size],
        align && styles[align],
        grow && styles.grow,
        color ? {color} : tones[tone],
        style,
      ]}
      {...rest}
    />
  );
});

export const Heading = (props: Props): ReactElement => (
  <Text role="heading" size="large" bold {...props} />
);

const useTones = themedStyles(({colors}) => ({
  text: {color: colors.text},
  muted: {color: colors.muted},
  accent: {color: colors.accent},
  success: {color: colors.success},
  danger: {color: colors.danger},
  warning: {color: colors.warning},
  onPrimary: {color: colors.onPrimary},
}));

const styles = StyleSheet.create({
  regular: {fontFamily: FONTS.regular, includeFontPadding: false},
  bold: {fontFamily: FONTS.bold, includeFontPadding: false},
  small: {fontSize: 13, lineHeight: 18},
  body: {fontSize: 15, lineHeight: 22},
  large: {fontSize: 18, lineHeight: 26},
  title: {fontSize: 22, lineHeight: 30},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
  grow: {flex: 1},
});
