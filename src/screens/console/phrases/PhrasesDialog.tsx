import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Field} from '@/components/Field';
import {FormDialog} from '@/components/FormDialog';
import {useToast} from '@/components/Toast';
import {phraseLines, type FirmPhrase} from '@/domain/guided/firmPhrases';
import {useWords} from '@/i18n/useWords';
import {useGetFirmApi} from '@/store/sessionHooks';
import {publishPhraseLines} from '@/store/templatesPublishing';

interface Props {
  title: string;
  accountId: string | null;
  phrases: readonly FirmPhrase[];
  onClose(): void;
}

/** One account's phrases as text. An empty list takes them all back. */
export function PhrasesDialog({
  title,
  accountId,
  phrases,
  onClose,
}: Props): ReactElement {
  const {t} = useWords();
  const getApi = useGetFirmApi();
  const toast = useToast();
  const [opened] = useState(() => phraseLines(phrases));
  const [known] = useState(() => new Set([opened]));
  const [typed, setTyped] = useState(opened);
  const publish = async () => {
    await publishPhraseLines(getApi(), accountId, typed, known);
    toast({text: t('console.phrases.published')});
  };
  return (
    <FormDialog
      title={title}
      action={t('template.publish')}
      changed={typed !== opened}
      onSave={publish}
      onClose={onClose}>
      {({error}) => (
        <Field
          multiline
          autoFocus
          label={t('console.phrases.lines')}
          hint={t('console.phrases.linesHint')}
          defaultValue={opened}
          error={error}
          onChangeText={setTyped}
          style={styles.lines}
        />
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  lines: {minHeight: 220, textAlignVertical: 'top'},
});
