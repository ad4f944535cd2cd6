import type {MenuItem} from '@/components/Dialog';
import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import {reversalOf} from '@/domain/copying/copies';
import {isFavourite} from '@/domain/copying/shortcuts';
import {copyOf, type Draft} from '@/domain/slips/draft';
import {isUnsent, type Slip} from '@/domain/slips/slip';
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

/** Copy (always first), favourite and Reverse, for the list's menu and an open slip's. `open` shows a new draft. */
export function useSlipActions(
  open: (draft: Draft) => void,
): (slip: Slip) => MenuItem[] {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  const shortcuts = useBooksPart('shortcuts');
  const copy = useCopy();
  const pin = usePin();
  return slip => {
    const pinned = isFavourite({shortcuts}, slip.id);
    const items: MenuItem[] = [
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
    ];
    if (!isUnsent(slip)) {
      items.push({
        icon: 'swap-horizontal',
        label: t('copy.reverse'),
        detail: t('copy.reverseDetail'),
        onPress: () =>
          open(
            reversalOf(
              getBooks(),
              slip,
              dispatch(refreshToday()),
              t('copy.reversalMark'),
            ),
          ),
      });
    }
    return items;
  };
}
