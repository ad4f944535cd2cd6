import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '@/components/Button';
import {ChoiceChips} from '@/components/Chip';
import {Confirm} from '@/components/Dialog';
import {Field} from '@/components/Field';
import {Card, Column, Row} from '@/components/layout';
import {QUESTION_KINDS} from '@/domain/guided/template';
import {choiceProblems, promptProblems} from '@/domain/guided/templateProblems';
import {
  changeQuestion,
  moveQuestion,
  removeQuestion,
  type QuestionDraft,
} from '@/domain/guided/templateDraft';
import type {Problem} from '@/domain/problem';
import {useWords} from '@/i18n/useWords';
import {useLayout} from '@/theme/styles';
import type {Editing} from './editing';

interface Props extends Editing {
  index: number;
  /** Just added, so it takes the focus. */
  fresh: boolean;
}

export function QuestionCard({
  draft,
  content,
  checked,
  english,
  edit,
  index,
  fresh,
}: Props): ReactElement {
  const {t, explain} = useWords();
  const beside = useLayout() !== 'phone';
  const [removing, setRemoving] = useState(false);
  const {key, prompt, englishPrompt, kind, choices} = draft.questions[index];
  const number = index + 1;
  const change = (fields: Partial<QuestionDraft>) =>
    edit(old => changeQuestion(old, key, fields));
  const remove = () => edit(old => removeQuestion(old, key));
  const first = (problems: Problem[]) =>
    checked ? problems.map(explain)[0] : undefined;
  return (
    <Card style={styles.card}>
      <Column gap={6} style={beside && styles.beside}>
        <Field
          grow={beside}
          autoFocus={fresh}
          label={t('template.question', {number})}
          defaultValue={prompt}
          error={first(promptProblems(content.questions[index], number))}
          onChangeText={text => change({prompt: text})}
        />
        {english && (
          <Field
            grow={beside}
            label={t('template.englishPrompt', {number})}
            defaultValue={englishPrompt}
            onChangeText={text => change({englishPrompt: text})}
          />
        )}
      </Column>
      <Row wrap gap={0} justify="space-between">
        <ChoiceChips
          hideLabel
          label={t('template.kindOf', {number})}
          options={QUESTION_KINDS.map(value => ({
            value,
            label: t(`template.kind.${value}`),
          }))}
          value={kind}
          onChange={value => change({kind: value})}
        />
        <Row gap={0} style={styles.actions}>
          <IconButton
            icon="arrow-up"
            label={t('template.moveUp', {number})}
            disabled={number === 1}
            onPress={() => edit(old => moveQuestion(old, key, -1))}
          />
          <IconButton
            icon="arrow-down"
            label={t('template.moveDown', {number})}
            disabled={number === draft.questions.length}
            onPress={() => edit(old => moveQuestion(old, key, 1))}
          />
          <IconButton
            icon="delete-outline"
            tone="danger"
            label={t('template.remove', {number})}
            onPress={
              prompt || englishPrompt || choices
                ? () => setRemoving(true)
                : remove
            }
          />
        </Row>
      </Row>
      {kind === 'choice' && (
        <Field
          multiline
          label={t('template.choices', {number})}
          defaultValue={choices}
          error={first(choiceProblems(content.questions[index], number))}
          onChangeText={text => change({choices: text})}
          style={styles.choices}
        />
      )}
      {removing && (
        <Confirm
          danger
          title={t('template.removeTitle', {number})}
          message={t('template.removeMessage')}
          action={t('common.delete')}
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, paddingTop: 12, paddingBottom: 10},
  beside: {flexDirection: 'row', gap: 10},
  actions: {marginLeft: 'auto'},
  choices: {minHeight: 136, textAlignVertical: 'top'},
});
