import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {FormField} from '@/components/FormField';
import {useAttempt} from '@/components/useAttempt';
import {noteProblem} from '@/domain/api/batchRules';
import {useWords} from '@/i18n/useWords';

interface Props {
  /** As it was left the last time, so that staff can look at more slips and add to it. */
  note: string;
  onReturn(note: string): Promise<void>;
  onClose(note: string): void;
}

export function ReturnDialog({note, onReturn, onClose}: Props): ReactElement {
  const {t} = useWords();
  const {run, busy, error} = useAttempt();
  const {control, handleSubmit, getValues} = useForm({defaultValues: {note}});
  const close = () => onClose(getValues('note'));
  return (
    <Dialog
      title={t('inbox.returnTitle')}
      onClose={close}
      footer={
        <>
          <Button kind="outline" title={t('common.back')} onPress={close} />
          <Button
            danger
            title={t('inbox.return')}
            busy={busy}
            onPress={handleSubmit(form => run(() => onReturn(form.note)))}
          />
        </>
      }>
      <FormField
        control={control}
        name="note"
        label={t('inbox.note')}
        hint={t('inbox.noteHint')}
        check={noteProblem}
        multiline
        autoFocus
        autoCapitalize="sentences"
        style={styles.note}
      />
      {error && <Banner tone="danger" text={error} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  note: {minHeight: 120, textAlignVertical: 'top'},
});
