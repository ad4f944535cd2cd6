import {Button as ElementsButton} from '@rneui/themed';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '@/theme/styles';
import {TOUCH, type Tone} from '@/theme/theme';
import {Icon, type IconName} from './Icon';
import {useTapGuard} from './TapGuard';
import {Text} from './Text';
import {Touchable, useStableAction} from './Touchable';

interface Props {
  title: string;
  onPress(): void;
  kind?: 'solid' | 'outline' | 'clear';
  danger?: boolean;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares the width of its row. */
  grow?: boolean;
  /** For a screen's main action, when its title is short. */
  wide?: boolean;
}

const DrawnButton = memo(function TextButton({
  title,
  onPress,
  kind = 'solid',
  danger,
  icon,
  disabled,
  busy,
  grow,
  wide,
}: Props): ReactElement {
  const {colors, bands} = useTheme();
  const guard = useTapGuard();
  const ink = danger ? 'danger' : 'accent';
  const tone = disabled ? 'muted' : kind === 'solid' ? 'onPrimary' : ink;
  return (
    <ElementsButton
      type={kind}
      color={danger ? bands.receipt : colors.primary}
      radius={8}
      aria-label={title}
      onPress={() => guard(onPress)}
      disabled={disabled}
      loading={busy}
      loadingProps={{color: colors[tone], 'aria-hidden': true}}
      containerStyle={grow ? styles.grow : styles.shrink}
      buttonStyle={[
        styles.button,
        wide && styles.wide,
        kind === 'outline' && styles.outline,
        {borderColor: colors[ink]},
      ]}
      disabledStyle={[
        {borderColor: colors.border},
        kind === 'solid' && {backgroundColor: colors.border},
      ]}>
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text bold tone={tone} align="center" style={styles.shrink}>
        {title}
      </Text>
    </ElementsButton>
  );
});

export function Button(props: Props): ReactElement {
  return <DrawnButton {...props} onPress={useStableAction(props.onPress)} />;
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  color?: string;
  disabled?: boolean;
  /** Quick taps are meant, as on a stepper's arrow. */
  repeatable?: boolean;
}

const DrawnIconButton = memo(function ButtonWithIcon({
  icon,
  label,
  onPress,
  tone,
  color,
  disabled,
  repeatable,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      repeatable={repeatable}
      style={styles.icon}>
      <Icon name={icon} size={24} tone={tone} color={color} />
    </Touchable>
  );
});

export function IconButton(props: IconButtonProps): ReactElement {
  return (
    <DrawnIconButton {...props} onPress={useStableAction(props.onPress)} />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    minWidth: 72,
    paddingVertical: 4,
    paddingHorizontal: 14,
    gap: 6,
  },
  outline: {borderWidth: 1},
  wide: {minWidth: 150},
  grow: {flex: 1},
  shrink: {flexShrink: 1},
  icon: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
