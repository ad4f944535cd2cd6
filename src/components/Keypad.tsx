import {memo} from 'react';
import {View} from 'react-native';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Key {
  /** What `onKey` is given; also the face, unless there is a label or an icon. */
  value: string;
  label?: string;
  icon?: IconName;
  primary?: boolean;
  /** Takes the room of two keys. */
  wide?: boolean;
  disabled?: boolean;
}

export const BACKSPACE = 'backspace';

interface Props {
  /** Keep it stable, so that a keystroke does not redraw the pad. */
  rows: readonly (readonly (string | Key)[])[];
  onKey(value: string): void;
  /** Fills its parent however high that is. */
  fill?: boolean;
}

export const Keypad = memo(function Pad({rows, onKey, fill}: Props) {
  const {t} = useWords();
  const styles = useStyles();
  const backspace: Key = {
    value: BACKSPACE,
    label: t('common.backspace'),
    icon: 'backspace-outline',
  };
  const keyOf = (key: string | Key): Key =>
    key === BACKSPACE
      ? backspace
      : typeof key === 'string'
        ? {value: key}
        : key;
  return (
    <View
      role="group"
      aria-label={t('common.keypad')}
      style={[styles.pad, !fill && styles.capped]}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row
            .map(keyOf)
            .map(({value, label, icon, primary, wide, disabled}) => {
              const digits = /^\d+$/.test(value);
              return (
                <Touchable
                  key={value}
                  tabIndex={-1}
                  repeatable={!primary}
                  aria-label={label ?? value}
                  disabled={disabled}
                  onPress={() => onKey(value)}
                  style={[
                    styles.key,
                    !digits && styles.sign,
                    primary && styles.primary,
                    wide && styles.wide,
                  ]}>
                  {icon ? (
                    <Icon name={icon} tone={primary ? 'onPrimary' : 'accent'} />
                  ) : (
                    <Text
                      size={label ? 'small' : 'title'}
                      bold={!!label}
                      align="center"
                      tone={primary ? 'onPrimary' : digits ? 'text' : 'accent'}>
                      {label ?? value}
                    </Text>
                  )}
                </Touchable>
              );
            })}
        </View>
      ))}
    </View>
  );
});

const useStyles = themedStyles(({colors}) => ({
  pad: {gap: 4, flexGrow: 1},
  capped: {maxHeight: 300},
  row: {flexDirection: 'row', gap: 4, flexGrow: 1},
  key: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  wide: {flexGrow: 2, flexBasis: 8},
  sign: {backgroundColor: colors.accentTint, borderColor: colors.accentTint},
  primary: {backgroundColor: colors.primary, borderColor: colors.primary},
}));
