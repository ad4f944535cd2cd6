import {useState, type ReactElement} from 'react';
import {ErrorText} from '@/components/Field';
import {FormDialog} from '@/components/FormDialog';
import {NameFields, isSameName} from '@/components/NameFields';
import {fullReading} from '@/domain/everydayWords/knownReading';
import {newId} from '@/domain/id';
import type {Phrase} from '@/domain/phrases';
import type {TypedName} from '@/domain/search/searchAids';
import {DESCRIPTION_LIMIT, lengthOf} from '@/domain/text';
import {useWords} from '@/i18n/useWords';
import {addPhraseList} from '@/store/chart';
import {useAppDispatch} from '@/store/hooks';
import {savePhrase} from '@/store/settings';
import {AccountPicker} from './AccountPicker';
import {AddNamesDialog} from './AddNamesDialog';

export function NewPhrasesDialog({onClose}: {onClose(): void}): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  return (
    <AddNamesDialog
      anyAccount
      title={t('settings.newPhrases')}
      labels={{one: t('settings.phrase'), list: t('settings.phraseList')}}
      onAddOne={(accountId, name) =>
        dispatch(savePhrase({...name, id: newId(), accountId}))
      }
      onAddList={(accountId, names) =>
        dispatch(addPhraseList(accountId, names))
      }
      onClose={onClose}
    />
  );
}

export function EditPhraseDialog({
  phrase,
  onClose,
}: {
  phrase: Phrase;
  onClose(): void;
}): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const first = {
    ...phrase,
    reading: phrase.reading ?? fullReading(phrase.text),
  };
  const [accountId, setAccountId] = useState(phrase.accountId);
  const [name, setName] = useState<TypedName>(first);
  return (
    <FormDialog
      title={t('settings.editPhrase')}
      changed={!isSameName(name, first)}
      onSave={() => dispatch(savePhrase({...phrase, ...name, accountId}))}
      onClose={onClose}>
      {({save, error}) => (
        <>
          <AccountPicker optional value={accountId} onChange={setAccountId} />
          {error && <ErrorText>{error}</ErrorText>}
          <NameFields
            label={t('settings.phrase')}
            hint={`${lengthOf(name.text)} / ${DESCRIPTION_LIMIT}`}
            value={name}
            onChange={setName}
            onSubmit={save}
          />
        </>
      )}
    </FormDialog>
  );
}
