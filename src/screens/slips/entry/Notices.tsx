import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {useReported} from '@/components/useAttempt';
import {byId} from '@/domain/memo';
import {problem} from '@/domain/problem';
import {lockOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useBooksPart} from '@/store/hooks';
import {discardDraft} from '@/store/slips';
import {CopyHelp} from '../copy/CopyHelp';
import {ReversalNotice} from '../copy/ReversalNotice';
import {useFormPart, useSlipForm} from './form/context';
import {applyCopyOffer} from './form/slipActions';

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
      onChange={offer => applyCopyOffer(form, offer)}
    />
  );
}

/** Above the slip: why it is read-only, its reversal, or what a copy can do. */
export function NoticesAbove({
  saved,
}: {
  saved: Slip | undefined;
}): ReactElement | null {
  const form = useSlipForm();
  if (saved) {
    return (
      <>
        {form.readOnly && <LockNotice saved={saved} />}
        <ReversalNotice slip={saved} />
      </>
    );
  }
  return form.state.draft.copiedFrom ? <CopyNotice /> : null;
}
