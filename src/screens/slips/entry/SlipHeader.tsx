import {useState, type ReactElement, type ReactNode} from 'react';
import {IconButton} from '@/components/Button';
import {receiptsWaiting} from '@/domain/entry/nextSlip';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useBooksPart} from '@/store/hooks';
import {EntryHeader} from './EntryHeader';
import {useFormPart, useSlipForm} from './form/context';
import type {Autosave} from './form/useAutosave';
import type {EntryParams} from './params';
import {SlipMenu} from './SlipMenu';
import {useEntryLayout} from './useEntryLayout';

interface Props {
  saved: Slip | undefined;
  autosave: Autosave;
  /** The drafts that wait for review after this one. */
  waiting: number;
  leave(): void;
  show(params: EntryParams): void;
  /** The receipt's button. */
  children: ReactNode;
}

function PanelSwitch(): ReactElement {
  const {t} = useWords();
  const form = useSlipForm();
  const hidden = useFormPart(state => state.panelHidden);
  return (
    <IconButton
      icon={hidden ? 'dialpad' : 'arrow-expand-down'}
      tone="onPrimary"
      label={t(hidden ? 'entry.showPanel' : 'entry.hidePanel')}
      onPress={() => form.hidePanel(!hidden)}
    />
  );
}

export function SlipHeader({
  saved,
  autosave,
  waiting,
  leave,
  show,
  children,
}: Props): ReactElement {
  const {t} = useWords();
  const form = useSlipForm();
  const {layout} = useEntryLayout();
  const [menu, setMenu] = useState(false);
  const type = useFormPart(state => state.draft.type);
  const receiptIds = useFormPart(state => state.draft.receiptIds);
  // An import may still be adding to the pile.
  const unlinkedReceipts = useBooksPart('unlinkedReceipts');
  const {drafts} = form.books();
  const receiptsLeft = form.state.draft.fromReceipt
    ? receiptsWaiting({unlinkedReceipts, drafts}).filter(
        id => !receiptIds.includes(id),
      )
    : [];
  let detail: string | undefined;
  if (waiting) {
    detail = t('entry.moreToReview', {n: waiting});
  } else if (receiptsLeft.length) {
    detail = t('entry.moreReceipts', {n: receiptsLeft.length});
  }
  return (
    <>
      <EntryHeader title={t(`slip.title.${type}`)} detail={detail}>
        {layout === 'phone' && !form.readOnly && <PanelSwitch />}
        {children}
        <IconButton
          icon="dots-vertical"
          tone="onPrimary"
          label={t('entry.slipActions')}
          onPress={() => setMenu(true)}
        />
      </EntryHeader>
      <SlipMenu
        open={menu}
        saved={saved}
        autosave={autosave}
        leave={leave}
        show={show}
        onClose={() => setMenu(false)}
      />
    </>
  );
}
