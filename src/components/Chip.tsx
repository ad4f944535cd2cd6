import {memo, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {Icon, type IconName} from './Icon';
import {Column} from './layout';
import {Text} from './Text';
import {Touchable, useStableAction} from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  /** Given only for one of a set of options. */
  selected?: boolean;
  /** What Enter would take. */
  highlighted?: boolean;
  icon?: IconName;
  /** Smaller, after the label. */
  detail?: string;
  disabled?: boolean;
  /** Something that should be done before Save. */
  urgent?: boolean;
  /** Shares its line's width with up to five others. */
  even?: boolean;
}

/** Not React Native Elements' chip, which takes twice as long to draw: these are redrawn at each keystroke. */
const DrawnChip = memo(function Pill({
  label,
  onPress,
  selected,
  highlighted,
  icon,
  detail,
  disabled,
  urgent,
  even,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, even && styles.sixth]}>
      <View
        style={[
          styles.pill,
          even && styles.tight,
          urgent && styles.urgent,
          selected && styles.selected,
          highlighted && styles.highlighted,
        ]}>
        {icon && (
          <Icon
            name={icon}
            size={18}
            tone={selected ? 'onPrimary' : urgent ? 'warning' : 'accent'}
          />
        )}
        <Text
          numberOfLines={1}
          tone={selected ? 'onPrimary' : 'text'}
          style={styles.label}>
          {label}
        </Text>
        {detail ? (
          <Text
            numberOfLines={1}
            size="small"
            tone={selected ? 'onPrimary' : 'muted'}
            style={styles.label}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
});

export function Chip(props: Props): ReactElement {
  return <DrawnChip {...props} onPress={useStableAction(props.onPress)} />;
}

/** Chips that wrap, or with `scroll` stay on one line. */
export function Chips({
  scroll,
  children,
}: {
  scroll?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return scroll ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.chips}>
      {children}
    </ScrollView>
  ) : (
    <View style={[styles.chips, styles.wrap]}>{children}</View>
  );
}

interface OptionProps<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
  /** Names the group for screen readers alone. */
  hideLabel?: boolean;
  scroll?: boolean;
  /** Six to a line, for short labels. */
  even?: boolean;
  disabled?: boolean;
}

/** One option among a few. */
export function OptionChips<Value>({
  label,
  options,
  value,
  onChange,
  hideLabel,
  scroll,
  even,
  disabled,
}: OptionProps<Value>): ReactElement {
  return (
    <Column gap={2} role="radiogroup" aria-label={label}>
      {!hideLabel && (
        <Text size="small" tone="muted" bold>
          {label}
        </Text>
      )}
      <Chips scroll={scroll}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={option.label}
            selected={option.value === value}
            even={even}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Chips>
    </Column>
  );
}

const useStyles = themedStyles(({colors}) => ({
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: 340,
    flexShrink: 1,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  sixth: {flexGrow: 1, flexBasis: '14.3%'},
  tight: {paddingHorizontal: 0},
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
  urgent: {backgroundColor: colors.warningTint, borderColor: colors.warning},
  highlighted: {backgroundColor: colors.accentTint, borderColor: colors.accent},
  label: {flexShrink: 1},
  line: {flexGrow: 0, flexShrink: 0},
  chips: {columnGap: 8},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
}));
