import {
  useCallback,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {IconButton} from '@/components/Button';
import {shownReceipts} from '@/domain/receipts/gallery';
import {lockOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useGetBooks} from '@/store/hooks';
import {ReceiptPane} from '@/screens/receipts/ReceiptPane';
import type {SlipForm} from './form/SlipForm';
import {linkReceipts} from './form/slipActions';
import {useEntryLayout} from './useEntryLayout';

const NONE: never[] = [];

/** The slip's receipts, and the header's button that folds them away. */
export function useReceiptPane(
  form: SlipForm,
  saved: Slip | undefined,
): {pane: ReactNode; button: ReactNode} {
  const {t} = useWords();
  const getBooks = useGetBooks();
  const {layout, sideways} = useEntryLayout();
  const receiptIds = useSyncExternalStore(
    form.subscribe,
    () => form.state.draft.receiptIds,
  );
  // The next slip of a pile shows its receipt again.
  const [foldedOn, foldOn] = useState<SlipForm | null>(null);
  const folded = foldedOn === form;
  const [linking, setLinking] = useState(false);
  const change = useCallback(
    (ids: string[]) => {
      foldOn(null);
      linkReceipts(form, ids);
    },
    [form],
  );
  const own = saved?.receipts ?? NONE;
  const linked =
    shownReceipts(receiptIds, own, getBooks().unlinkedReceipts).length > 0;
  const button = linked ? (
    <IconButton
      icon={folded ? 'receipt-text-outline' : 'receipt-text'}
      tone="onPrimary"
      label={t(folded ? 'entry.showReceipt' : 'entry.hideReceipt')}
      onPress={() => foldOn(folded ? null : form)}
    />
  ) : (
    layout === 'phone' &&
    !form.readOnly && (
      <IconButton
        icon="receipt-text-plus-outline"
        tone="onPrimary"
        label={t('receipts.link')}
        onPress={() => setLinking(true)}
      />
    )
  );
  return {
    button,
    pane: (
      <ReceiptPane
        receiptIds={receiptIds}
        own={own}
        lock={saved ? lockOf(saved) : null}
        tall={layout === 'landscape' || sideways}
        invites={layout !== 'phone'}
        folded={folded}
        linking={linking}
        onLinking={setLinking}
        onChange={change}
      />
    ),
  };
}
