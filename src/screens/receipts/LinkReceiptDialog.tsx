import {useCallback, useMemo, type ReactElement} from 'react';
import {Dialog} from '@/components/Dialog';
import {EmptyState} from '@/components/EmptyState';
import {unlinkedIn} from '@/domain/receipts/gallery';
import type {Receipt} from '@/domain/receipts/receipt';
import {useWords} from '@/i18n/useWords';
import {useBooksPart} from '@/store/hooks';
import {AddReceipts} from './AddReceipts';
import {ReceiptGrid} from './ReceiptGrid';

interface Props {
  shown: readonly Receipt[];
  /** The saved slip's receipts: one taken off the form can be put back. */
  own: readonly Receipt[];
  onLink(receipts: Receipt[]): void;
  onClose(): void;
}

export function LinkReceiptDialog({
  shown,
  own,
  onLink,
  onClose,
}: Props): ReactElement {
  const {t} = useWords();
  const unlinked = useBooksPart('unlinkedReceipts');
  const drafts = useBooksPart('drafts');
  const sections = useMemo(() => {
    const free = [...unlinked, ...own].filter(
      receipt => !shown.includes(receipt),
    );
    return [{items: unlinkedIn({unlinkedReceipts: free, drafts})}];
  }, [unlinked, own, shown, drafts]);
  const choose = useCallback((receipt: Receipt) => onLink([receipt]), [onLink]);
  return (
    <Dialog large title={t('receipts.link')} onClose={onClose}>
      <AddReceipts onAdded={onLink} />
      {sections[0].items.length > 0 ? (
        <ReceiptGrid sections={sections} onPress={choose} />
      ) : (
        <EmptyState icon="receipt-text-outline" text={t('receipts.noneFree')} />
      )}
    </Dialog>
  );
}
