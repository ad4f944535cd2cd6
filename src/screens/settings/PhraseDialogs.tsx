import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Field} from '@/components/Field';
import {FormDialog} from '@/components/FormDialog';
import {useToast} from '@/components/Toast';
import {grouped} from '@/domain/money';
import type {Phrase} from '@/domain/phrases';
import {DESCRIPTION_LIMIT, lengthOf} from '@/domain/text';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch} from '@/store/hooks';
import {savePhrase, savePhraseList} from '@/store/settings';
import {AccountChoice} from './AccountChoice';

export function NewPhrasesDialog({onClose}: {onClose(): void}): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [accountId, setAccountId] = useState<string | null>(null);
  const [pasted, setPasted] = useState('');
  const store = async () => {
    const {added, known} = await dispatch(savePhraseList(accountId, pasted));
    toast({
      text: t(known ? 'settings.phrasesPartlyAdded' : 'settings.phrasesAdded', {
        added: grouped(added),
        known: grouped(known),
      }),
    });
  };
  return (
    <FormDialog
      title={t('settings.newPhrases')}
      action={t('common.add')}
      changed={pasted !== ''}
      onSave={store}
      onClose={onClose}>
      {({error}) => (
        <>
          <AccountChoice optional value={accountId} onChange={setAccountId} />
          <Field
            multiline
            label={t('settings.phraseList')}
            hint={t('settings.phraseListHint', {limit: DESCRIPTION_LIMIT})}
            error={error}
            style={styles.list}
            onChangeText={setPasted}
          />
        </>
      )}
    </FormDialog>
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
  const [accountId, setAccountId] = useState(phrase.accountId);
  const [text, setText] = useState(phrase.text);
  return (
    <FormDialog
      title={t('settings.editPhrase')}
      changed={text !== phrase.text}
      onSave={() => dispatch(savePhrase({...phrase, accountId, text}))}
      onClose={onClose}>
      {({save, error}) => (
        <>
          <AccountChoice optional value={accountId} onChange={setAccountId} />
          <Field
            label={t('settings.phrase')}
            defaultValue={phrase.text}
            hint={`${lengthOf(text)} / ${DESCRIPTION_LIMIT}`}
            error={error}
            onChangeText={setText}
            onSubmitEditing={save}
          />
        </>
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  list: {height: 168, textAlignVertical: 'top'},
});
