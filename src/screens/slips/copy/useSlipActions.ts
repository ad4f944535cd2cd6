import {StackActions, useNavigation} from '@react-navigation/native';
import type {MenuItem} from '@/components/Dialog';
import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import {reversalOf} from '@/domain/copying/copies';
import {isFavourite} from '@/domain/copying/shortcuts';
import {isOld} from '@/domain/oldBooks/ids';
import {copyOf, type Draft} from '@/domain/slips/draft';
import {findReversal, reverses} from '@/domain/slips/reversal';
import {isUnsent, refOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {pinSlip} from '@/store/copying';
import {useAppDispatch, useBooksPart, useGetBooks} from '@/store/hooks';
import {refreshToday} from '@/store/opening';

/** A copy dated by the clock as it is at the tap. */
export function useCopy(): (slip: Slip) => Draft {
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  return slip => copyOf(getBooks(), slip, dispatch(refreshToday()));
}

export function usePin(): (slip: Slip, pinned: boolean) => void {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const reported = useReported();
  return (slip, pinned) =>
    reported(async () => {
      await dispatch(pinSlip(slip, pinned));
      toast({
        text: t(pinned ? 'copy.pinned' : 'copy.unpinned'),
        action: {
          label: t('common.undo'),
          onPress: () => reported(() => dispatch(pinSlip(slip, !pinned))),
        },
      });
    });
}

/** Copy (always first), favourite, Repeat and Reverse, for the list's menu and an open slip's. `open` shows a new draft. */
export function useSlipActions(
  open: (draft: Draft) => void,
): (slip: Slip) => MenuItem[] {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  const shortcuts = useBooksPart('shortcuts');
  const copy = useCopy();
  const pin = usePin();
  const navigation = useNavigation();

  function reversing(slip: Slip): MenuItem[] {
    const reversal = findReversal(getBooks().months, slip);
    if (reversal) {
      const show = StackActions.push('Entry', {open: refOf(reversal)});
      return [
        {
          icon: 'swap-horizontal',
          label: t('copy.openReversal'),
          onPress: () => navigation.dispatch(show),
        },
      ];
    }
    const reverse = () => {
      const books = getBooks();
      const begun = books.drafts.find(
        draft => draft.copiedFrom?.id === slip.id && reverses(draft, slip),
      );
      open(
        begun ??
          reversalOf(
            books,
            slip,
            dispatch(refreshToday()),
            t('copy.reversalMark'),
          ),
      );
    };
    return isUnsent(slip) || isOld(slip)
      ? []
      : [
          {
            icon: 'swap-horizontal',
            label: t('copy.reverse'),
            detail: t('copy.reverseDetail'),
            onPress: reverse,
          },
        ];
  }

  return slip => {
    const pinned = isFavourite({shortcuts}, slip.id);
    return [
      {
        icon: 'content-copy',
        label: t('copy.copy'),
        onPress: () => open(copy(slip)),
      },
      {
        icon: pinned ? 'star-off-outline' : 'star-outline',
        label: t(pinned ? 'copy.unpin' : 'copy.pin'),
        onPress: () => pin(slip, !pinned),
      },
      {
        icon: 'calendar-sync-outline',
        label: t('recurring.repeat'),
        detail: t('recurring.repeatDetail'),
        onPress: () =>
          navigation.dispatch(StackActions.push('Recurring', {repeat: slip})),
      },
      ...reversing(slip),
    ];
  };
}
