import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Column} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import type {Option} from './step';

interface Props {
  options: readonly Option[];
  /** The one that Enter takes. */
  marked: number;
}

function Pill({option, marked}: {option: Option; marked: boolean}) {
  const styles = useStyles();
  const {title, detail, icon, checked, onPick} = option;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      onPress={() => onPick()}
      style={styles.target}>
      <View
        style={[
          styles.pill,
          marked && styles.marked,
          checked && styles.checked,
        ]}>
        {icon && <Icon name={icon} size={18} tone="accent" />}
        <Text tone={checked ? 'onPrimary' : 'text'} style={styles.words}>
          {title}
          {detail ? (
            <Text size="small" tone={checked ? 'onPrimary' : 'muted'}>
              {`  ${detail}`}
            </Text>
          ) : null}
        </Text>
      </View>
    </Touchable>
  );
}

/** Like chips, but never cut short: two long choices may differ only at the end. */
export const Pills = ({options, marked}: Props): ReactElement => (
  <>
    {options.map((option, index) => (
      <Pill key={index} option={option} marked={index === marked} />
    ))}
  </>
);

/** Templates to choose from, or answers to change, each in full. */
export function Tiles({
  options,
  marked,
  width,
}: Props & {width: number}): ReactElement {
  const styles = useStyles();
  return (
    <>
      {options.map(({title, detail, icon, wrong, onPick}, index) => (
        <Touchable
          key={index}
          onPress={() => onPick()}
          style={[
            styles.tile,
            {flexBasis: width},
            index === marked && styles.marked,
          ]}>
          {icon && <Icon name={icon} size={18} tone="accent" />}
          <Column gap={0} grow>
            <Text bold={!icon} tone={wrong ? 'danger' : 'text'}>
              {title}
            </Text>
            {detail ? (
              <Text size="small" tone="muted" numberOfLines={2}>
                {detail}
              </Text>
            ) : null}
          </Column>
        </Touchable>
      ))}
    </>
  );
}

export const Actions = ({options, marked}: Props): ReactElement => (
  <>
    {options.map(({title, icon, onPick}, index) => (
      <Button
        key={title}
        kind={index === marked ? 'solid' : icon ? 'outline' : 'clear'}
        icon={icon}
        title={title}
        onPress={onPick}
      />
    ))}
  </>
);

const useStyles = themedStyles(({colors}) => {
  const box = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  } as const;
  return {
    target: {
      minHeight: TOUCH,
      minWidth: TOUCH,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingVertical: 4,
    },
    pill: {
      ...box,
      justifyContent: 'center',
      paddingHorizontal: 14,
      paddingVertical: 6,
      borderRadius: 18,
    },
    tile: {
      ...box,
      flexGrow: 1,
      flexShrink: 1,
      minHeight: TOUCH + 4,
      marginVertical: 3,
      paddingHorizontal: 10,
      paddingVertical: 2,
      borderRadius: 8,
    },
    words: {flexShrink: 1},
    marked: {borderColor: colors.accent, backgroundColor: colors.accentTint},
    checked: {borderColor: colors.primary, backgroundColor: colors.primary},
  };
});
