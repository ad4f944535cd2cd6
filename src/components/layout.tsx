import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import styled from 'styled-components/native';
import {RADIUS} from '@/theme/theme';

interface Props extends ViewProps {
  gap?: number;
  pad?: number;
  grow?: boolean;
}

const spacings = new Map<string, ViewStyle>();

/** Kept, since a style that is the same object as before is neither compared nor converted again. */
function spacing(gap: number, padding: number | undefined): ViewStyle {
  const name = `${gap} ${padding}`;
  if (!spacings.has(name)) {
    spacings.set(name, StyleSheet.create({box: {gap, padding}}).box);
  }
  return spacings.get(name) as ViewStyle;
}

export const Column = ({
  gap = 8,
  pad,
  grow,
  style,
  ...rest
}: Props): ReactElement => (
  <View style={[spacing(gap, pad), grow && styles.grow, style]} {...rest} />
);

export function Row({
  wrap,
  align = 'center',
  justify,
  gap = 8,
  pad,
  grow,
  style,
  ...rest
}: Props & {
  wrap?: boolean;
  align?: keyof typeof alignments;
  justify?: keyof typeof justifications;
}): ReactElement {
  return (
    <View
      style={[
        styles.row,
        spacing(gap, pad),
        grow && styles.grow,
        wrap && styles.wrap,
        alignments[align],
        justify && justifications[justify],
        style,
      ]}
      {...rest}
    />
  );
}

/** Takes the space that is left. */
export const Fill = styled.View`
  flex: 1;
`;

/** A card without padding, for rows that run from edge to edge. */
export const ListCard = styled.View`
  background-color: ${({theme}) => theme.colors.card};
  border: 1px solid ${({theme}) => theme.colors.border};
  border-radius: ${RADIUS}px;
  overflow: hidden;
`;

export const Card = styled(ListCard)`
  padding: 16px;
  gap: 12px;
`;

const alignments = StyleSheet.create({
  center: {alignItems: 'center'},
  'flex-start': {alignItems: 'flex-start'},
  'flex-end': {alignItems: 'flex-end'},
  stretch: {alignItems: 'stretch'},
});

const justifications = StyleSheet.create({
  center: {justifyContent: 'center'},
  'flex-end': {justifyContent: 'flex-end'},
  'space-between': {justifyContent: 'space-between'},
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  grow: {flex: 1},
});
