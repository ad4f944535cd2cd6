import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Pending} from '@/components/EmptyState';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {useAttempt} from '@/components/useAttempt';
import type {Books} from '@/domain/books';
import type {Problem} from '@/domain/problem';
import type {Conflict} from '@/domain/sending/conflict';
import {asideOf} from '@/domain/sending/merge';
import {
  questionOf,
  type Answer,
  type Question,
} from '@/domain/sending/questions';
import {answerProblem} from '@/domain/sending/resolving';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useAppSelector} from '@/store/hooks';
import {answerQuestion} from '@/store/sending/queue';
import {useReadable} from '@/store/sending/useReadable';
import {selectBooks} from '@/store/state';
import {SlipSide} from './SlipSide';

const ANSWERS: readonly Answer[] = ['books', 'other'];

/** Whose copy each side is, the books' first. */
const SIDES = {
  ownAside: {books: 'firm', other: 'own'},
  firmAside: {books: 'own', other: 'firm'},
  leftOut: {books: 'leftOut', other: 'putBack'},
  lookAlike: {books: 'typed', other: 'broughtBack'},
} as const satisfies Record<Conflict['kind'], Record<Answer, string>>;

function reasonFor({kind, held, current, other}: Question) {
  if (kind === 'leftOut' || kind === 'lookAlike') {
    return kind;
  }
  if (kind === 'firmAside' && held) {
    return 'firmHasEarlier';
  }
  return current && other ? 'changedTwice' : 'changedAndDeleted';
}

interface Asked {
  question: Question;
  problems: Record<Answer, Problem | undefined>;
}

function Sides({question, problems}: Asked): ReactElement {
  const {t, explain} = useWords();
  const dispatch = useAppDispatch();
  const {run, error} = useAttempt();
  const {id, kind, current, other, held} = question;
  const side = (answer: Answer) => {
    const name = SIDES[kind][answer];
    const problem = problems[answer];
    const corrects = !problem && held && held.side !== answer;
    const choose = () =>
      run(() => dispatch(answerQuestion(id, answer, t('copy.reversalMark'))));
    return (
      <SlipSide
        key={answer}
        title={t(`firm.question.${name}.title`)}
        slip={answer === 'other' ? other : current ? asideOf(current) : null}
        inBooks={answer === 'books' || kind === 'lookAlike'}>
        {(problem || corrects) && (
          <Text size="small" tone="warning">
            {problem ? explain(problem) : t('firm.question.corrects')}
          </Text>
        )}
        <Button
          kind="outline"
          title={t(`firm.question.${name}.choose`)}
          disabled={!!problem}
          onPress={choose}
        />
      </SlipSide>
    );
  };
  return (
    <>
      <Text>{t(`firm.question.reason.${reasonFor(question)}`)}</Text>
      <Row wrap align="stretch" gap={12}>
        {ANSWERS.map(side)}
      </Row>
      {error && <Banner tone="danger" text={error} />}
    </>
  );
}

/** The questions that catching up left, one at a time, with both sides in view. */
export function QuestionDialog({onClose}: {onClose(): void}): ReactElement {
  const {t} = useWords();
  const books = useAppSelector(selectBooks);
  const [skipped, setSkipped] = useState(0);
  const {length} = books.conflicts;
  const conflict: Conflict | undefined = books.conflicts[skipped];
  const read = useCallback(
    (readable: Books): Asked | undefined => {
      const question = conflict && questionOf(readable, conflict);
      return (
        question && {
          question,
          problems: {
            books: answerProblem(readable, question, 'books'),
            other: answerProblem(readable, question, 'other'),
          },
        }
      );
    },
    [conflict],
  );
  const {result, ...loading} = useReadable(books, read);
  useEffect(() => {
    if (!conflict) {
      onClose();
    }
  }, [conflict, onClose]);
  return (
    <Dialog
      wide
      title={t('firm.question.title', {n: Math.max(1, length - skipped)})}
      onClose={onClose}
      footer={
        <Button
          kind="clear"
          title={t('firm.question.later')}
          onPress={() => setSkipped(skipped + 1)}
        />
      }>
      {result ? (
        <Sides key={result.question.id} {...result} />
      ) : (
        <Pending {...loading} />
      )}
    </Dialog>
  );
}
