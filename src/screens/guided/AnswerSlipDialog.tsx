import {useNavigation} from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {EmptyState} from '@/components/EmptyState';
import {ErrorText} from '@/components/Field';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {useQuickAttempt, useReported} from '@/components/useAttempt';
import {formatDay} from '@/domain/calendar';
import {changeLine} from '@/domain/entry/edits';
import {
  needsAnswers,
  withTypedAnswerTaken,
} from '@/domain/guided/lineInterview';
import {notesOn} from '@/domain/guided/lineNotes';
import {byId} from '@/domain/memo';
import {draftOf, type DraftLine} from '@/domain/slips/draft';
import {refOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useAppSelector, useGetBooks} from '@/store/hooks';
import {keepDraft, saveSlip} from '@/store/slips';
import {selectTemplates} from '@/store/templates';
import {InterviewBox} from './InterviewBox';
import {InterviewPanel} from './InterviewPanel';
import {LineSummary} from './LineSummary';

interface Props {
  slip: Slip;
  title: string;
  onNext(): void;
  onClose(): void;
}

/**
 * Asks for one saved slip's missing answers, line by line. Each answer is kept
 * as the slip's draft at once, and every way out saves what has been answered.
 */
export function AnswerSlipDialog({
  slip,
  title,
  onNext,
  onClose,
}: Props): ReactElement {
  const {t, language} = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const templates = useAppSelector(selectTemplates);
  const report = useReported();
  const {run, error} = useQuickAttempt();
  const [books] = useState(useGetBooks());
  const [first] = useState(() => draftOf(books, slip));
  const [lacking] = useState(() =>
    first.lines.flatMap((line, index) =>
      needsAnswers(books, line, templates) ? index : [],
    ),
  );
  const [draft, setDraft] = useState(first);
  // An interview reports its last answer and its end in one event.
  const latest = useRef(first);
  const [turn, setTurn] = useState(0);
  const [answering, setAnswering] = useState(true);
  const context = {chart: books, type: slip.type};
  const at = lacking[turn] ?? 0;
  // Saving from here would throw the user's own unsaved changes away.
  const hasChanges = byId(books.drafts).has(slip.id);
  const remembered = !hasChanges && lacking.length === 0;

  const change = (line: DraftLine) => {
    const before = latest.current.lines[at];
    const next = changeLine(latest.current, at, line);
    latest.current = next;
    setDraft(next);
    if (String(line.guided?.answers) !== String(before.guided?.answers)) {
      void report(() => dispatch(keepDraft(next)));
    }
  };
  const saveThen = (then: () => void) =>
    run(async () => {
      if (remembered || latest.current !== first) {
        const lines = latest.current.lines.map(line =>
          withTypedAnswerTaken(context, line),
        );
        await dispatch(saveSlip({...latest.current, lines}));
      }
      then();
    });
  // After a failed Save the answers stay in the draft, and the dialog must still let go.
  const leaveTo = (then: () => void) => () => (error ? then() : saveThen(then));
  const goOn = () => {
    if (turn + 1 < lacking.length) {
      setTurn(turn + 1);
      setAnswering(true);
    } else {
      void leaveTo(onNext)();
    }
  };
  const finish = () =>
    notesOn(context, latest.current.lines[at], false).length > 0
      ? setAnswering(false)
      : goOn();
  const openSlip = () => {
    onClose();
    navigation.navigate('Entry', {open: refOf(slip), guide: at});
  };
  // "None of these" is known for its descriptions by now, and saving puts it on the lines.
  const saveRemembered = useEffectEvent(() => remembered && saveThen(onNext));
  useEffect(() => {
    void saveRemembered();
  }, []);

  const asking = answering && !hasChanges && !remembered;
  return (
    <Dialog
      large
      title={title}
      onClose={leaveTo(onClose)}
      footer={
        <>
          <Button
            kind="clear"
            title={t('guided.missing.open')}
            onPress={leaveTo(openSlip)}
          />
          <Button
            kind={answering ? 'outline' : 'solid'}
            title={t(
              answering ? 'guided.missing.later' : 'guided.missing.saveAndNext',
            )}
            onPress={goOn}
          />
        </>
      }>
      <InterviewBox
        above={
          <>
            {error && <ErrorText>{error}</ErrorText>}
            <Row wrap>
              <Text bold>{formatDay(slip.date, language)}</Text>
              <Text tone="muted">
                {`${t(`slip.title.${slip.type}`)} ${t('slip.number', {number: slip.number})}`}
              </Text>
            </Row>
            <LineSummary
              slip={context}
              line={draft.lines[at]}
              interviewing={asking}
              onChange={change}
              onAnswer={() => setAnswering(true)}
            />
          </>
        }>
        {asking && (
          <InterviewPanel
            key={at}
            books={books}
            slip={context}
            line={draft.lines[at]}
            templates={templates}
            onChange={change}
            onFinish={finish}
            onClose={leaveTo(onClose)}
          />
        )}
        {hasChanges && (
          <EmptyState
            icon="pencil-outline"
            text={t('guided.missing.hasChanges')}
          />
        )}
        {!answering && (
          <EmptyState
            icon="check-circle-outline"
            text={t('guided.missing.seeNotes')}
          />
        )}
      </InterviewBox>
    </Dialog>
  );
}
