import {useState, type ReactElement} from 'react';
import {Column, Row} from '@/components/layout';
import type {QuestionDraft} from '@/domain/guided/templateDraft';
import {changeQuestion, setUnprinted} from '@/domain/guided/templateEdits';
import {
  conditionProblems,
  helpProblems,
} from '@/domain/guided/templateProblems';
import {useWords} from '@/i18n/useWords';
import {ConditionField} from './ConditionField';
import type {Editing} from './editing';
import {FieldPair} from './FieldPair';
import {Problems} from './Problems';
import {Toggle} from './Toggle';

/** What a question of any kind can have: when it is asked, where its answer goes, and its help. */
export function QuestionOptions({
  draft,
  content,
  english,
  errorsOf,
  edit,
  index,
}: Editing & {index: number}): ReactElement {
  const {t} = useWords();
  const question = draft.questions[index];
  const {key, help, englishHelp} = question;
  const [helping, setHelping] = useState(!!(help || englishHelp));
  const number = index + 1;
  const change = (fields: Partial<QuestionDraft>) =>
    edit(old => changeQuestion(old, key, fields));
  return (
    <Column gap={0}>
      <Row wrap gap={0}>
        <Toggle
          label={t('template.optional')}
          on={question.optional}
          onChange={optional => change({optional})}
        />
        <Toggle
          label={t('template.eachTime')}
          on={question.eachTime}
          onChange={eachTime => change({eachTime})}
        />
        <Toggle
          label={t('template.unprinted')}
          on={question.unprinted}
          onChange={on => edit(old => setUnprinted(old, key, on))}
        />
        <Toggle
          label={t('template.withHelp')}
          on={helping}
          onChange={on => {
            setHelping(on);
            change({help: '', englishHelp: ''});
          }}
        />
      </Row>
      {helping && (
        <FieldPair
          first={{
            label: t('template.help'),
            defaultValue: help,
            error: errorsOf(helpProblems(content.questions[index], number))[0],
            onChangeText: text => change({help: text}),
          }}
          english={
            english && {
              label: t('template.englishHelp'),
              defaultValue: englishHelp,
              onChangeText: text => change({englishHelp: text}),
            }
          }
        />
      )}
      <ConditionField
        draft={draft}
        content={content}
        label={t('template.askedOnlyIf')}
        among={index}
        when={question.when}
        onChange={when => change({when})}
      />
      <Problems of={errorsOf(conditionProblems(content, number))} />
    </Column>
  );
}
