import {useEffect, useRef, useState, type ReactElement} from 'react';
import {AccountDialog} from '@/components/AccountDialog';
import {useReported} from '@/components/useAttempt';
import {findAccount, type Account} from '@/domain/chart/account';
import {newAccount, newSubAccount} from '@/domain/chart/editing';
import {ACCOUNT_FIELD, FIXED_SIDE, type Side} from '@/domain/slips/slip';
import {saveAccount, saveSubAccount} from '@/store/chart';
import {useAppDispatch, useGetBooks} from '@/store/hooks';
import {useFormPart, useSlipForm} from './form/context';

const CATEGORY_OF_ROLE = {
  cash: 'asset',
  sales: 'revenue',
  purchase: 'expense',
} as const;

interface Props {
  side: Side;
  text: string;
}

function AddAccount({side, text}: Props): ReactElement {
  const form = useSlipForm();
  const dispatch = useAppDispatch();
  const {accounts} = useGetBooks()();
  const added = useRef<Account>(undefined);
  const fixed = FIXED_SIDE[form.state.draft.type];
  const role =
    fixed?.side === side
      ? (fixed.role as keyof typeof CATEGORY_OF_ROLE)
      : undefined;
  const [account] = useState(() => ({
    ...newAccount(accounts, role ? CATEGORY_OF_ROLE[role] : 'expense', role),
    name: text,
    reading: form.readings.of(text),
  }));
  return (
    <AccountDialog
      account={account}
      accounts={accounts}
      kindSettled={!!role}
      today={form.state.draft.date}
      onSave={async typed => {
        added.current = findAccount(
          await dispatch(saveAccount(typed)),
          typed.id,
        );
      }}
      onClose={() =>
        added.current
          ? form.choose({
              kind: 'account',
              side,
              account: added.current,
              group: 'add',
            })
          : form.stopAdding()
      }
    />
  );
}

/** A sub-account is only a name, so it is added without a dialog. */
function AddSubAccount({side, text}: Props): null {
  const form = useSlipForm();
  const dispatch = useAppDispatch();
  const reported = useReported();
  useEffect(() => {
    const accountId = form.situation().line[ACCOUNT_FIELD[side]] ?? '';
    const sub = {
      ...newSubAccount(accountId, text),
      reading: form.readings.of(text),
    };
    const {adding} = form.state;
    void reported(async () => {
      try {
        await dispatch(saveSubAccount(sub));
        // The user may have moved on during the write.
        if (form.state.adding === adding) {
          form.choose({kind: 'sub', side, sub, group: 'add'});
        }
      } finally {
        if (form.state.adding === adding) {
          form.stopAdding();
        }
      }
    });
  }, [dispatch, form, reported, side, text]);
  return null;
}

/** Adds what a pick-list lacks, and puts it in the cell. */
export function AddToChart(): ReactElement | null {
  const adding = useFormPart(state => state.adding);
  const Add = adding?.kind === 'newAccount' ? AddAccount : AddSubAccount;
  return adding && <Add side={adding.side} text={adding.text} />;
}
