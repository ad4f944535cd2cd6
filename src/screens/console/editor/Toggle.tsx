import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {TOUCH} from '@/theme/theme';

interface Props {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

export const Toggle = ({label, on, onChange}: Props): ReactElement => (
  <Touchable
    role="checkbox"
    aria-checked={on}
    onPress={() => onChange(!on)}
    style={styles.toggle}>
    <Icon
      name={on ? 'checkbox-marked' : 'checkbox-blank-outline'}
      tone={on ? 'accent' : 'muted'}
    />
    <Text style={styles.label}>{label}</Text>
  </Touchable>
);

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH,
    maxWidth: '100%',
    paddingRight: 16,
  },
  label: {flexShrink: 1},
});
