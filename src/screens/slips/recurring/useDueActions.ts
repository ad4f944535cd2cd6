import {useNavigation} from '@react-navigation/native';
import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import {
  accepting,
  endingFrom,
  rejecting,
  restoring,
  skipping,
  type RecurringChange,
} from '@/domain/recurring/editing';
import type {Due, Period} from '@/domain/recurring/period';
import {draftFor, proposalOf} from '@/domain/recurring/schedule';
import {refOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useGetBooks} from '@/store/hooks';
import {editRecurring} from '@/store/recurring';

export interface DueActions {
  /** Opens its draft, or else its proposal. */
  enter(due: Due): void;
  skip(period: Period): void;
  offerAgain(period: Period): void;
  accept(period: Period, slip: Slip): void;
  reject(period: Period, slip: Slip): void;
  endFrom(period: Pick<Period, 'recurring' | 'month'>): void;
}

export function useDueActions(): DueActions {
  const {t} = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  const toast = useToast();
  const reported = useReported();
  const apply = (
    {recurring}: Pick<Period, 'recurring'>,
    change: RecurringChange,
  ) => dispatch(editRecurring(recurring, change));
  const withUndo = (
    period: Pick<Period, 'recurring'>,
    text: string,
    [change, undo]: RecurringChange[],
  ) =>
    reported(async () => {
      await apply(period, change);
      toast({
        text,
        action: {
          label: t('common.undo'),
          onPress: () => reported(() => apply(period, undo)),
        },
      });
    });
  return {
    enter(due) {
      const draft = draftFor(getBooks().drafts, due);
      navigation.navigate(
        'Entry',
        draft ? {open: refOf(draft)} : {start: proposalOf(getBooks(), due)},
      );
    },
    skip: period =>
      withUndo(period, t('recurring.skippedOne'), [
        skipping(period, true),
        restoring(period),
      ]),
    offerAgain: period =>
      reported(() => apply(period, skipping(period, false))),
    accept: (period, slip) =>
      withUndo(period, t('recurring.accepted'), [
        accepting(period, slip),
        restoring(period),
      ]),
    reject: (period, slip) =>
      withUndo(period, t('recurring.rejected'), [
        rejecting(period, slip),
        restoring(period),
      ]),
    endFrom: period =>
      withUndo(period, t('recurring.endedOne'), [
        endingFrom(period.month),
        endingFrom(period.recurring.endedFrom),
      ]),
  };
}
