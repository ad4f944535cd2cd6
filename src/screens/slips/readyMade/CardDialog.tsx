import {useState, type ReactElement} from 'react';
import {Field} from '@/components/Field';
import {FormDialog} from '@/components/FormDialog';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch} from '@/store/hooks';
import {addCard} from '@/store/readyMade';

/** Names a card, which then has its own shortcut and its own balance. */
export function CardDialog({onClose}: {onClose(): void}): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const [name, setName] = useState('');
  return (
    <FormDialog
      title={t('newSlip.addCard')}
      changed={name !== ''}
      onSave={() => dispatch(addCard(name))}
      onClose={onClose}>
      {({save, error}) => (
        <Field
          autoFocus
          label={t('newSlip.cardName')}
          error={error}
          onChangeText={setName}
          onSubmitEditing={save}
        />
      )}
    </FormDialog>
  );
}
