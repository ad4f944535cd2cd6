import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import {memo} from '@/domain/memo';
import type {Deleted} from '@/domain/slips/posting';
import {useWords} from '@/i18n/useWords';
import {undoDeletions} from '@/store/deletions';
import {useAppDispatch} from '@/store/hooks';

/** What the Undo on show would bring back. The list and the form share it. */
const undoableOf = memo((_toast: object): {deletions: readonly Deleted[]} => ({
  deletions: [],
}));

/** Says what was deleted. Its Undo also covers the deletions whose Undo it takes the place of. */
export function useOfferUndo(): (deleted: Deleted) => void {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const reported = useReported();
  return deleted => {
    // A second tap finds nothing to delete, and must leave the first one's Undo alone.
    if (!deleted.slip && !deleted.draft) {
      return;
    }
    const undoable = undoableOf(toast);
    const deletions = (undoable.deletions = [...undoable.deletions, deleted]);
    toast({
      text:
        deletions.length > 1
          ? t('list.deletedSeveral', {n: deletions.length})
          : t('slip.deleted'),
      action: {
        label: t('common.undo'),
        onPress: () => reported(() => dispatch(undoDeletions(deletions))),
      },
      onGone() {
        if (undoable.deletions === deletions) {
          undoable.deletions = [];
        }
      },
    });
  };
}
