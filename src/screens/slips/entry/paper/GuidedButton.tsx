import {memo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '@/components/Chip';
import {Dialog} from '@/components/Dialog';
import {Text} from '@/components/Text';
import {amountOf, answerStateOf} from '@/domain/guided/lineAnswers';
import {needsAnswers} from '@/domain/guided/lineInterview';
import {useWords} from '@/i18n/useWords';
import {LineAnswers} from '@/screens/guided/LineAnswers';
import {useAppSelector} from '@/store/hooks';
import {selectTemplates} from '@/store/templates';
import {useFormPart, useSlipForm} from '../form/context';

const ICONS = {
  unanswered: 'chat-question-outline',
  unfinished: 'progress-question',
  answered: 'check-circle-outline',
  outdated: 'alert-outline',
} as const;

function AnswersButton({line: at}: {line: number}): ReactElement {
  const {t} = useWords();
  const form = useSlipForm();
  const templates = useAppSelector(selectTemplates);
  const [open, setOpen] = useState(false);
  const line = form.state.draft.lines[at];
  return (
    <>
      <Chip
        icon="text-box-check-outline"
        label={t('guided.button.read')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={t('guided.answersOf', {line: at + 1})}
          onClose={() => setOpen(false)}>
          <Text selectable>{line.description}</Text>
          <LineAnswers
            line={{
              ...line,
              amount: amountOf(line) ?? 0,
              noneOfThese: undefined,
            }}
            chart={form.books()}
            templates={templates}
          />
        </Dialog>
      )}
    </>
  );
}

function InterviewButton({line: at}: {line: number}): ReactElement {
  const {t} = useWords();
  const form = useSlipForm();
  const templates = useAppSelector(selectTemplates);
  const state = useFormPart(({draft}) => answerStateOf(draft.lines[at]));
  const required = useFormPart(({draft}) =>
    needsAnswers(form.books(), draft.lines[at], templates),
  );
  return (
    <Chip
      icon={required ? 'alert-circle-outline' : ICONS[state]}
      label={t('guided.button.open')}
      urgent={required}
      onPress={() => form.startGuiding(at)}
    />
  );
}

/** Opens the line's interview, or on a read-only slip its answers. */
export const GuidedButton = memo(function Guided({line}: {line: number}) {
  return (
    <View style={styles.place}>
      {useSlipForm().readOnly ? (
        <AnswersButton line={line} />
      ) : (
        <InterviewButton line={line} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  place: {justifyContent: 'center', paddingHorizontal: 4, marginVertical: -1},
});
