import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {FormField} from '@/components/FormField';
import {Text} from '@/components/Text';
import {useAttempt} from '@/components/useAttempt';
import {cleanNote, noteProblem} from '@/domain/api/batchRules';
import {useWords} from '@/i18n/useWords';

interface Props {
  /** As it was left the last time, so that staff can look at more slips and add to it. */
  note: string;
  slipNoteCount: number;
  onReturn(note: string): Promise<void>;
  onClose(note: string): void;
}

export function ReturnDialog({
  note,
  slipNoteCount,
  onReturn,
  onClose,
}: Props): ReactElement {
  const {t} = useWords();
  const {run, busy, error} = useAttempt();
  const {control, handleSubmit, getValues} = useForm({defaultValues: {note}});
  // Notes on slips say it all, so the batch's own may be left empty.
  const orUsual = (typed: string) =>
    slipNoteCount > 0 && !cleanNote(typed) ? t('inbox.seeSlipNotes') : typed;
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
            onPress={handleSubmit(form =>
              run(() => onReturn(orUsual(form.note))),
            )}
          />
        </>
      }>
      {slipNoteCount > 0 && (
        <Text bold>{t('inbox.notedSlips', {n: slipNoteCount})}</Text>
      )}
      <FormField
        control={control}
        name="note"
        label={t('inbox.note')}
        hint={t('inbox.noteHint')}
        placeholder={orUsual('')}
        check={typed => noteProblem(orUsual(typed))}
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
