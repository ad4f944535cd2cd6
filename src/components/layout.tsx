import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import styled from 'styled-components/native';
import {RADIUS} from '@/theme/theme';

interface Props extends ViewProps {
  gap?: number;
  pad?: number;
  grow?: boolean;
}

export const Column = ({
  gap = 8,
  pad,
  grow,
  style,
  ...rest
}: Props): ReactElement => (
  <View style={[{gap, padding: pad}, grow && styles.grow, style]} {...rest} />
);

export function Row({
  wrap,
  align = 'center',
  justify,
  style,
  ...rest
}: Props & {
  wrap?: boolean;
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
  justify?: 'center' | 'flex-end' | 'space-between';
}): ReactElement {
  return (
    <Column
      style={[
        styles.row,
        wrap && styles.wrap,
        {alignItems: align, justifyContent: justify},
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

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  grow: {flex: 1},
});
