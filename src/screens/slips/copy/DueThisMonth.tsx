import {memo, useCallback, useState, type ReactElement} from 'react';
import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import type {Books} from '@/domain/books';
import {monthOf} from '@/domain/calendar';
import {stillOffered, type Due} from '@/domain/copying/due';
import {skipsIn, type Skip} from '@/domain/copying/shortcuts';
import type {Draft} from '@/domain/slips/draft';
import {useWords} from '@/i18n/useWords';
import {skipDue} from '@/store/copying';
import {useAppDispatch, useToday} from '@/store/hooks';
import {AllDueDialog} from './AllDueDialog';
import {DueCard} from './DueCard';
import {Shelf} from './Shelf';

const FEW = 4;

interface Props extends Pick<Books, 'drafts' | 'shortcuts'> {
  /** From `useDue`. */
  found: readonly Due[];
  onStart(draft: Draft): void;
}

export const DueThisMonth = memo(function Dues({
  drafts,
  shortcuts,
  found,
  onStart,
}: Props): ReactElement | null {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const reported = useReported();
  const [all, setAll] = useState(false);
  const dues = stillOffered({drafts, shortcuts}, found);
  const skips = skipsIn({shortcuts}, monthOf(useToday()));
  const skip = useCallback(
    (skipped: Skip) =>
      reported(async () => {
        await dispatch(skipDue(skipped, true));
        toast({
          text: t(
            skipped.month ? 'copy.due.skippedMonth' : 'copy.due.skippedForGood',
          ),
          action: {
            label: t('common.undo'),
            onPress: () => reported(() => dispatch(skipDue(skipped, false))),
          },
        });
      }),
    [dispatch, reported, t, toast],
  );
  return dues.length + skips.length === 0 && !all ? null : (
    <>
      <Shelf
        title={t('copy.due.counted', {n: dues.length})}
        action={
          dues.length > FEW || skips.length > 0
            ? {label: t('copy.due.all'), onPress: () => setAll(true)}
            : undefined
        }>
        {dues.slice(0, FEW).map(due => (
          <DueCard key={due.id} due={due} onStart={onStart} onSkip={skip} />
        ))}
      </Shelf>
      {all && (
        <AllDueDialog
          dues={dues}
          skips={skips}
          onStart={onStart}
          onClose={() => setAll(false)}
        />
      )}
    </>
  );
});
