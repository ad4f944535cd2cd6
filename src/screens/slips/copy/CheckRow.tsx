import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {TOUCH} from '@/theme/theme';

interface Props {
  label: string;
  /** Names it for screen readers alone. */
  hideLabel?: boolean;
  checked: boolean;
  onChange(checked: boolean): void;
}

export const CheckRow = ({
  label,
  hideLabel,
  checked,
  onChange,
}: Props): ReactElement => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    style={styles.row}>
    <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} />
    {!hideLabel && <Text style={styles.label}>{label}</Text>}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingHorizontal: 10,
  },
  label: {flexShrink: 1},
});
