import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '@/components/Text';
import {TEXT_SCALE} from './columns';

const SIZE = 17;
/** Noto Sans JP's widths, in ems. Its digits are all equally wide. */
const DIGIT = 0.555;
const COMMA = 0.278;
const MARGIN = 8;

const RULES = [1, 2, 3].map(group => ({
  right: MARGIN + (group * (3 * DIGIT + COMMA) - COMMA / 2) * SIZE * TEXT_SCALE,
}));

/** The faint rules of an amount column, one through each comma. */
export const PlaceRules = ({ink}: {ink: string}): ReactElement => (
  <>
    {RULES.map(place => (
      <View
        key={place.right}
        style={[styles.rule, place, {backgroundColor: ink}]}
      />
    ))}
  </>
);

export const AmountDigits = ({
  text,
  bold,
}: {
  text: string;
  bold?: boolean;
}): ReactElement => (
  <Text align="right" bold={bold} style={styles.digits}>
    {text}
  </Text>
);

const styles = StyleSheet.create({
  rule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    opacity: 0.16,
    pointerEvents: 'none',
  },
  digits: {fontSize: SIZE},
});
