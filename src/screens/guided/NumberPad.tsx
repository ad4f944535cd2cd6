import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BACKSPACE, Keypad} from '@/components/Keypad';

const BESIDE = [
  ['7', '8', '9', BACKSPACE],
  ['4', '5', '6', '.'],
  ['1', '2', '3', '0'],
];
/** Two rows are all that a phone has room for. */
const BELOW = [
  ['1', '2', '3', '4', '5', BACKSPACE],
  ['6', '7', '8', '9', '0', '.'],
];

interface Props {
  text: string;
  /** Until then, the first digit replaces the answer that the question opened with. */
  touched: boolean;
  narrow: boolean;
  onChange(text: string): void;
}

export const NumberPad = ({
  text,
  touched,
  narrow,
  onChange,
}: Props): ReactElement => (
  <View style={!narrow && styles.beside}>
    <Keypad
      rows={narrow ? BELOW : BESIDE}
      onKey={key =>
        onChange(
          key === BACKSPACE ? text.slice(0, -1) : (touched ? text : '') + key,
        )
      }
    />
  </View>
);

const styles = StyleSheet.create({beside: {width: 280, paddingTop: 2}});
