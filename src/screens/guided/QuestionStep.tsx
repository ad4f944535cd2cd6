import {useState, type ReactElement} from 'react';
import {ErrorText} from '@/components/Field';
import {answer, answersOf, typeAnswer} from '@/domain/guided/interview';
import {promptOf, templateName, type Template} from '@/domain/guided/template';
import {tidy} from '@/domain/text';
import {useWords} from '@/i18n/useWords';
import {Choices} from './Choices';
import {Preview} from './Preview';
import {StepFrame, type StepProps} from './StepFrame';
import {TypedAnswer} from './TypedAnswer';

/** Earlier answers to a question, most likely first given the other answers. */
export type Recall = (
  template: Template,
  question: number,
  given: readonly string[],
) => readonly string[];

/** Mounted anew for each question. */
export function QuestionStep({
  interview,
  index,
  recall,
  narrow,
  onChange,
  ...exits
}: StepProps & {index: number; recall?: Recall}): ReactElement {
  const {t, language, explain} = useWords();
  const {template, typed, problem, reviewed} = interview;
  const question = template.questions[index];
  const total = template.questions.length;
  const prompt = promptOf(question, language);
  const [earlier] = useState(() =>
    recall && question.kind !== 'choice'
      ? recall(template, index, answersOf(interview))
      : [],
  );
  const take = (text: string) => onChange(answer(interview, text));
  const progress = t('guided.progress', {number: index + 1, total});
  const error = problem && <ErrorText>{explain(problem)}</ErrorText>;
  return (
    <StepFrame
      caption={`${progress} · ${templateName(template, language)}`}
      title={prompt}
      progress={typed.map((text, at) => at <= index || (reviewed && !!text))}
      {...exits}>
      <Preview interview={interview} narrow={narrow} />
      {question.kind === 'choice' ? (
        <>
          {error}
          <Choices
            label={prompt}
            options={question.choices}
            chosen={question.choices.map(tidy).indexOf(typed[index])}
            onPick={choice => take(question.choices[choice] ?? '')}
            {...exits}
          />
        </>
      ) : (
        <TypedAnswer
          question={question}
          text={typed[index]}
          earlier={earlier}
          error={error}
          last={!reviewed && index + 1 === total}
          narrow={narrow}
          onType={text => onChange(typeAnswer(interview, text))}
          onTake={take}
          {...exits}
        />
      )}
    </StepFrame>
  );
}
