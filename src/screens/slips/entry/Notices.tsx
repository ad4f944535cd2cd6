import {useMemo, useState, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {useReported} from '@/components/useAttempt';
import {accountName} from '@/domain/chart/account';
import {freeLineCount} from '@/domain/entry/edits';
import {cashAfter, lookAlike} from '@/domain/entry/warnings';
import {byId} from '@/domain/memo';
import {yen} from '@/domain/money';
import {problem} from '@/domain/problem';
import {shownReceipts} from '@/domain/receipts/gallery';
import {lockOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useBooksPart, useGetBooks} from '@/store/hooks';
import {discardDraft} from '@/store/slips';
import {CopyHelp} from '../copy/CopyHelp';
import {useFigures, useFormPart, useSlipForm} from './form/context';
import type {Saving} from './form/useSaving';

function LockNotice({saved}: {saved: Slip}): ReactElement {
  const {t, explain} = useWords();
  const dispatch = useAppDispatch();
  const reported = useReported();
  const leftBehind = byId(useBooksPart('drafts')).has(saved.id);
  return (
    <>
      <Banner icon="lock" text={explain(problem(`slip.${lockOf(saved)}`))} />
      {leftBehind && (
        <Banner
          tone="warning"
          text={t('entry.changesLeftBehind')}
          action={{
            label: t('entry.discard'),
            onPress: () => reported(() => dispatch(discardDraft(saved.id))),
          }}
        />
      )}
    </>
  );
}

function CopyNotice(): ReactElement {
  const form = useSlipForm();
  const draft = useFormPart(state => state.draft);
  const typing = useFormPart(state => state.query !== '');
  return (
    <CopyHelp
      draft={draft}
      typing={typing}
      onChange={change => {
        form.edit(change);
        return form.state.draft;
      }}
    />
  );
}

/** Above the slip: why it is read-only, what the firm said, that it differs from the books, or what a copy can do. */
export function Notices({
  saved,
}: {
  saved: Slip | undefined;
}): ReactElement | null {
  const {t} = useWords();
  const form = useSlipForm();
  const getBooks = useGetBooks();
  const [resumed] = useState(() =>
    byId(getBooks().drafts).has(form.state.draft.id),
  );
  if (saved && form.readOnly) {
    return <LockNotice saved={saved} />;
  }
  if (saved) {
    return (
      <>
        {saved.status === 'returned' && (
          <Banner
            tone="warning"
            icon="undo-variant"
            text={t('entry.returned', {note: saved.returnNote ?? ''})}
          />
        )}
        {resumed && (
          <Banner icon="file-clock-outline" text={t('entry.changesResumed')} />
        )}
      </>
    );
  }
  return form.state.draft.copiedFrom ? <CopyNotice /> : null;
}

/** Below the slip. Only a failed write stands in the way of anything. */
export function Warnings({
  saved,
  saving,
}: {
  saved: Slip | undefined;
  saving: Saving;
}): ReactElement {
  const {t, language} = useWords();
  const getBooks = useGetBooks();
  const draft = useFigures();
  const full = useFormPart(state => freeLineCount(state.draft) === 0);
  const receiptIds = useFormPart(state => state.draft.receiptIds);
  // Not watched, or this slip's own Save would seem to take them.
  const taken = useMemo(
    () =>
      shownReceipts(
        receiptIds,
        saved?.receipts ?? [],
        getBooks().unlinkedReceipts,
      ).length < receiptIds.length,
    [getBooks, receiptIds, saved],
  );
  const [cash, twin] = useMemo(
    () =>
      [
        cashAfter(getBooks(), draft, saved),
        lookAlike(getBooks(), draft),
      ] as const,
    [getBooks, draft, saved],
  );
  return (
    <>
      {saving.error && <Banner tone="danger" text={saving.error} />}
      {taken && <Banner tone="warning" text={t('entry.receiptTaken')} />}
      {cash?.overdrawn && (
        <Banner
          tone="warning"
          text={t('entry.overdrawn', {
            account: accountName(cash.account, language),
            balance: yen(cash.balance),
          })}
        />
      )}
      {twin && (
        <Banner
          tone="warning"
          text={t('entry.lookAlike', {
            title: t(`slip.title.${twin.type}`),
            number: twin.number,
          })}
        />
      )}
      {full && (
        <Banner
          text={t('entry.full')}
          action={{
            label: t('entry.continue'),
            onPress: () => saving.save('new'),
          }}
        />
      )}
    </>
  );
}
