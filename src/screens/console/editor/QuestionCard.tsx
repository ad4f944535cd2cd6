import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '@/components/Button';
import {OptionChips} from '@/components/Chip';
import {Confirm} from '@/components/Dialog';
import {Field} from '@/components/Field';
import {Card, Row} from '@/components/layout';
import {QUESTION_KINDS} from '@/domain/guided/template';
import type {QuestionDraft} from '@/domain/guided/templateDraft';
import {
  changeQuestion,
  moveQuestion,
  removeQuestion,
} from '@/domain/guided/templateEdits';
import {promptProblems, rangeProblems} from '@/domain/guided/templateProblems';
import {useWords} from '@/i18n/useWords';
import {ChoicesField} from './ChoicesField';
import type {Editing} from './editing';
import {FieldPair} from './FieldPair';
import {Problems} from './Problems';
import {QuestionOptions} from './QuestionOptions';
import {Toggle} from './Toggle';

const BOUNDS = ['min', 'max'] as const;

interface Props extends Editing {
  index: number;
  /** Just added, so it takes the focus. */
  fresh: boolean;
}

export function QuestionCard({fresh, ...editing}: Props): ReactElement {
  const {draft, content, english, errorsOf, edit, index} = editing;
  const {t} = useWords();
  const [removing, setRemoving] = useState(false);
  const question = draft.questions[index];
  const {key, prompt, englishPrompt, kind, choices} = question;
  const number = index + 1;
  const change = (fields: Partial<QuestionDraft>) =>
    edit(old => changeQuestion(old, key, fields));
  const remove = () => edit(old => removeQuestion(old, key));
  return (
    <Card
      role="group"
      aria-label={t('template.settingsOf', {number})}
      style={styles.card}>
      <FieldPair
        first={{
          autoFocus: fresh,
          label: t('template.question', {number}),
          defaultValue: prompt,
          error: errorsOf(promptProblems(content.questions[index], number))[0],
          onChangeText: text => change({prompt: text}),
        }}
        english={
          english && {
            label: t('template.englishPrompt', {number}),
            defaultValue: englishPrompt,
            onChangeText: text => change({englishPrompt: text}),
          }
        }
      />
      <Row wrap gap={0} justify="space-between">
        <OptionChips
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
              prompt || englishPrompt || choices.length
                ? () => setRemoving(true)
                : remove
            }
          />
        </Row>
      </Row>
      {kind === 'choice' && <ChoicesField {...editing} />}
      {kind === 'number' && (
        <>
          <Row align="flex-end">
            {BOUNDS.map(bound => (
              <Field
                grow
                key={bound}
                label={t(`template.${bound}`)}
                inputMode="decimal"
                defaultValue={question[bound]}
                onChangeText={text => change({[bound]: text})}
              />
            ))}
            <Toggle
              label={t('template.whole')}
              on={question.whole}
              onChange={whole => change({whole})}
            />
          </Row>
          <Problems
            of={errorsOf(rangeProblems(content.questions[index], number))}
          />
        </>
      )}
      <QuestionOptions {...editing} />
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
  actions: {marginLeft: 'auto'},
});
