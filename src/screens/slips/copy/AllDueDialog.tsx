import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Button} from '@/components/Button';
import {ChoiceChips} from '@/components/Chip';
import {Dialog} from '@/components/Dialog';
import {EmptyState} from '@/components/EmptyState';
import {ErrorText} from '@/components/Field';
import {ListRow} from '@/components/ListRow';
import {useAttempt} from '@/components/useAttempt';
import type {Due} from '@/domain/copying/due';
import type {Skip} from '@/domain/copying/shortcuts';
import type {Draft} from '@/domain/slips/draft';
import {compareText} from '@/domain/text';
import {useWords} from '@/i18n/useWords';
import {skipDue} from '@/store/copying';
import {useAppDispatch} from '@/store/hooks';
import {DueCard} from './DueCard';

interface Props {
  dues: readonly Due[];
  skips: readonly Skip[];
  onStart(draft: Draft): void;
  onClose(): void;
}

/** The whole month in date order, and the way back for what was skipped. */
export function AllDueDialog({
  dues,
  skips,
  onStart,
  onClose,
}: Props): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const {run, error} = useAttempt();
  const [wantsSkipped, setWantsSkipped] = useState(dues.length === 0);
  const showsSkipped = wantsSkipped && skips.length > 0;
  const start = (draft: Draft) => {
    onClose();
    onStart(draft);
  };
  return (
    <Dialog large title={t('copy.due.title')} onClose={onClose}>
      {skips.length > 0 && (
        <ChoiceChips
          hideLabel
          label={t('copy.due.title')}
          options={[
            {value: false, label: t('copy.due.counted', {n: dues.length})},
            {value: true, label: t('copy.due.skipped', {n: skips.length})},
          ]}
          value={showsSkipped}
          onChange={setWantsSkipped}
        />
      )}
      {error ? <ErrorText>{error}</ErrorText> : null}
      {showsSkipped ? (
        <FlatList
          data={skips}
          keyExtractor={skip => `${skip.month} ${skip.series}`}
          renderItem={({item}) => (
            <ListRow
              title={item.wording}
              detail={t(
                item.month
                  ? 'copy.due.skippedMonth'
                  : 'copy.due.skippedForGood',
              )}
              after={
                <Button
                  kind="outline"
                  title={t('copy.due.restore')}
                  onPress={() => run(() => dispatch(skipDue(item, false)))}
                />
              }
            />
          )}
        />
      ) : (
        <FlatList
          data={[...dues].sort((a, b) => compareText(a.date, b.date))}
          contentContainerStyle={styles.cards}
          initialNumToRender={14}
          ListEmptyComponent={
            <EmptyState
              icon="calendar-check-outline"
              text={t('copy.due.none')}
            />
          }
          renderItem={({item}) => (
            <DueCard
              due={item}
              onStart={start}
              onSkip={skip => run(() => dispatch(skipDue(skip, true)))}
            />
          )}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({cards: {gap: 6}});
