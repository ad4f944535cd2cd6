import {useState, type ReactElement} from 'react';
import {ErrorText} from '@/components/Field';
import {FormDialog} from '@/components/FormDialog';
import {NameFields, isSameName} from '@/components/NameFields';
import type {SubAccount} from '@/domain/chart/account';
import {newSubAccount} from '@/domain/chart/editing';
import type {TypedName} from '@/domain/search/searchAids';
import {useWords} from '@/i18n/useWords';
import {saveSubAccount, saveSubAccounts} from '@/store/chart';
import {useAppDispatch} from '@/store/hooks';
import {AddNamesDialog} from './AddNamesDialog';

interface Props {
  /** To edit. It stays with its account, which its slips name too. */
  sub?: SubAccount;
  onClose(): void;
}

const named = (sub: SubAccount, {text, reading, shortCode}: TypedName) =>
  saveSubAccount({...sub, name: text, reading, shortCode});

function EditSubAccount({sub, onClose}: Required<Props>): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const first = {...sub, text: sub.name};
  const [name, setName] = useState<TypedName>(first);
  return (
    <FormDialog
      title={t('settings.editSubAccount')}
      changed={!isSameName(name, first)}
      onSave={() => dispatch(named(sub, name))}
      onClose={onClose}>
      {({save, error}) => (
        <>
          {error && <ErrorText>{error}</ErrorText>}
          <NameFields
            label={t('chart.name')}
            value={name}
            onChange={setName}
            onSubmit={save}
          />
        </>
      )}
    </FormDialog>
  );
}

export function SubAccountDialog({sub, onClose}: Props): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  return sub ? (
    <EditSubAccount sub={sub} onClose={onClose} />
  ) : (
    <AddNamesDialog
      title={t('settings.newSubAccount')}
      labels={{one: t('chart.name'), list: t('settings.subAccountList')}}
      onAddOne={(accountId, name) =>
        dispatch(named(newSubAccount(accountId ?? '', ''), name))
      }
      onAddList={(accountId, names) =>
        dispatch(saveSubAccounts(accountId ?? '', names))
      }
      onClose={onClose}
    />
  );
}
