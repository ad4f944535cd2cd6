import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '@/components/Button';
import {Confirm} from '@/components/Dialog';
import {Icon} from '@/components/Icon';
import {Column} from '@/components/layout';
import {ListRow} from '@/components/ListRow';
import {Touchable} from '@/components/Touchable';
import {yen} from '@/domain/money';
import {firstProblem, type Reading} from '@/domain/readyMade/reading';
import {useWords} from '@/i18n/useWords';
import {TOUCH} from '@/theme/theme';

interface Props {
  name: string;
  reading: Reading;
  entered: boolean;
  included: boolean;
  onInclude(included: boolean): void;
  onPress(): void;
  onForget(): void;
  /** The form, while this row is open. */
  children: ReactNode;
}

/** One of the people who get a slip together. */
export function PersonRow({
  name: typed,
  reading,
  entered,
  included,
  onInclude,
  onPress,
  onForget,
  children,
}: Props): ReactElement {
  const {t} = useWords();
  const [asking, setAsking] = useState(false);
  const name = typed || t('readyMade.newPerson');
  const net = reading.plan?.results.at(-1)?.[1];
  const wrong = !children && included && firstProblem(reading);
  const note = wrong ? 'incomplete' : entered && 'entered';
  return (
    <View>
      <ListRow
        title={name}
        detail={note ? t(`readyMade.${note}`) : undefined}
        value={net === undefined ? undefined : yen(net)}
        chevron={!children}
        onPress={onPress}
        before={
          <Touchable
            role="checkbox"
            aria-checked={included}
            aria-label={t('readyMade.include', {name})}
            onPress={() => onInclude(!included)}
            style={styles.tick}>
            <Icon
              name={included ? 'checkbox-marked' : 'checkbox-blank-outline'}
            />
          </Touchable>
        }
        after={
          children && (
            <IconButton
              icon="delete-outline"
              tone="muted"
              label={t('readyMade.forget', {name})}
              onPress={() => setAsking(true)}
            />
          )
        }
      />
      {children ? (
        <Column pad={16} gap={12}>
          {children}
        </Column>
      ) : null}
      {asking && (
        <Confirm
          danger
          title={t('readyMade.forget', {name})}
          message={t('readyMade.forgetMessage')}
          action={t('readyMade.forgetAction')}
          onConfirm={onForget}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 4,
  },
});
