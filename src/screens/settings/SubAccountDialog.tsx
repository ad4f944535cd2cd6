import {useState, type ReactElement} from 'react';
import {Field} from '@/components/Field';
import {FormDialog} from '@/components/FormDialog';
import type {SubAccount} from '@/domain/chart/account';
import {newSubAccount} from '@/domain/chart/editing';
import {Refusal} from '@/domain/problem';
import {useWords} from '@/i18n/useWords';
import {saveSubAccount} from '@/store/chart';
import {useAppDispatch} from '@/store/hooks';
import {AccountChoice} from './AccountChoice';

interface Props {
  /** To rename. It stays with its account, which its slips name too. */
  sub?: SubAccount;
  onClose(): void;
}

export function SubAccountDialog({sub, onClose}: Props): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const [accountId, setAccountId] = useState(sub?.accountId ?? null);
  const [name, setName] = useState(sub?.name ?? '');
  const store = async () => {
    if (!accountId) {
      throw new Refusal('settings.accountMissing');
    }
    await dispatch(
      saveSubAccount(sub ? {...sub, name} : newSubAccount(accountId, name)),
    );
  };
  return (
    <FormDialog
      title={t(sub ? 'settings.editSubAccount' : 'settings.newSubAccount')}
      action={sub ? undefined : t('common.add')}
      changed={name !== (sub?.name ?? '')}
      onSave={store}
      onClose={onClose}>
      {({save, error}) => (
        <>
          {!sub && <AccountChoice value={accountId} onChange={setAccountId} />}
          <Field
            label={t('chart.name')}
            defaultValue={name}
            error={error}
            onChangeText={setName}
            onSubmitEditing={save}
          />
        </>
      )}
    </FormDialog>
  );
}
