import {StackActions} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Card, Column, ListCard, Row} from '@/components/layout';
import {PeriodPicker} from '@/components/PeriodPicker';
import {Screen, useHeader} from '@/components/Screen';
import {Text} from '@/components/Text';
import {useAttempt, useReported} from '@/components/useAttempt';
import {useLeaveGuard} from '@/components/useLeaveGuard';
import type {Day} from '@/domain/calendar';
import {sum, yen} from '@/domain/money';
import {Refusal, refuse, type Parsed} from '@/domain/problem';
import {usualPeriod} from '@/domain/readyMade/adjustments';
import {KINDS} from '@/domain/readyMade/kinds';
import type {Given, KindName} from '@/domain/readyMade/memory';
import {
  firstProblem,
  readGiven,
  type Reading,
} from '@/domain/readyMade/reading';
import {isEntered, subjectOf} from '@/domain/readyMade/remembering';
import {useWords} from '@/i18n/useWords';
import {useKeyCommand} from '@/screens/useKeyCommand';
import {
  useAppDispatch,
  useAppSelector,
  useMonthsLoaded,
  useToday,
} from '@/store/hooks';
import {forgetGiven, makeReadyMade} from '@/store/readyMade';
import {selectBooks} from '@/store/state';
import {DateField} from './DateField';
import {FiguresForm} from './FiguresForm';
import {lineWords} from './lineWords';
import {PersonRow} from './PersonRow';
import {Remembered} from './Remembered';
import {Results} from './Results';
import {useFigures} from './useFigures';

interface Props {
  route: {params: {kind: KindName}};
}

/** Takes the figures as they stand on paper, and opens ordinary slips filled from them. */
export function ReadyMadeScreen({route}: Props): ReactElement {
  const {kind} = route.params;
  const {together = false, overPeriod} = KINDS[kind];
  const words = useWords();
  const {t, explain} = words;
  useHeader(t(`readyMade.kind.${kind}`));
  const dispatch = useAppDispatch();
  const reported = useReported();
  const books = useAppSelector(selectBooks);
  const today = useToday();
  const {fiscalStartMonth} = books.business;

  const [date, setDate] = useState<Parsed<Day>>({value: today});
  const [summed, setSummed] = useState(usualPeriod(today, fiscalStartMonth));
  const day = date.value ?? today;
  const period = overPeriod ? summed : {from: day, to: day};
  const loading = useMonthsLoaded(period);
  const figures = useFigures(books, kind);
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  const [tried, setTried] = useState(false);
  const guard = useLeaveGuard(figures.edited, t('readyMade.discardMessage'));
  const {run, busy, error} = useAttempt();

  const read = (given: Given): Reading =>
    loading.ready ? readGiven(given, {books, period}) : {problems: {}};
  const entered = (given: Given) =>
    together && loading.ready && isEntered(books, given, day);
  const wanted = figures.sets.filter(
    given => ticked[given.id] ?? !entered(given),
  );
  const make = () =>
    run(async () => {
      setTried(true);
      refuse(date.problem);
      if (!wanted.length) {
        throw new Refusal('readyMade.nobody');
      }
      const wrong = wanted.find(given => firstProblem(read(given)));
      if (wrong) {
        return figures.open(wrong.id);
      }
      const [open, ...next] = await dispatch(
        makeReadyMade(wanted, period, lineWords(words)),
      );
      guard.leave(
        StackActions.replace('Entry', next.length ? {open, next} : {open}),
      );
    });
  useKeyCommand({
    save() {
      void make();
    },
  });

  const open = figures.sets.find(given => given.id === figures.openId);
  const reading = open && read(open);
  const mainResult = (given: Given) => read(given).plan?.results.at(-1);
  const result = open && mainResult(open);
  const summary = open
    ? result && `${t(`readyMade.result.${result[0]}`)} ${yen(result[1])}`
    : t('readyMade.netTotal', {
        total: yen(sum(wanted.map(given => mainResult(given)?.[1] ?? 0))),
      });
  const failure = error ?? (loading.problem && explain(loading.problem));
  const form = open && reading && (
    <>
      <FiguresForm
        key={open.id}
        given={open}
        reading={reading}
        tried={tried}
        autoFocus={together && figures.sets.length > 1 && !open.last}
        onChange={figures.change}
        onDone={() => (together ? figures.open(undefined) : make())}
      />
      {reading.plan && <Results plan={reading.plan} />}
    </>
  );
  return (
    <Screen
      scroll
      footer={
        <Column grow>
          {failure ? <Banner tone="danger" text={failure} /> : null}
          <Row>
            <Text grow bold>
              {summary}
            </Text>
            <Button
              wide
              title={
                wanted.length > 1
                  ? t('readyMade.makeSeveral', {n: wanted.length})
                  : t('readyMade.make')
              }
              busy={busy}
              onPress={make}
            />
          </Row>
        </Column>
      }>
      <Card>
        <Text tone="muted">{t(`readyMade.about.${kind}`)}</Text>
        {overPeriod ? (
          <PeriodPicker
            period={summed}
            today={today}
            fiscalStartMonth={fiscalStartMonth}
            onChange={setSummed}
          />
        ) : (
          <DateField today={today} date={date} onChange={setDate} />
        )}
        {!together && (
          <Remembered books={books} kind={kind} onPick={figures.recall} />
        )}
        {!together && form}
      </Card>
      {together && (
        <>
          <ListCard>
            {figures.sets.map(given => (
              <PersonRow
                key={given.id}
                name={subjectOf(books, given)}
                reading={read(given)}
                entered={entered(given)}
                included={wanted.includes(given)}
                onInclude={on => setTicked({...ticked, [given.id]: on})}
                onPress={() =>
                  figures.open(given === open ? undefined : given.id)
                }
                onForget={() =>
                  reported(async () => {
                    await dispatch(forgetGiven(given.id));
                    figures.remove(given.id);
                  })
                }>
                {given === open && form}
              </PersonRow>
            ))}
          </ListCard>
          <Button
            kind="outline"
            icon="plus"
            title={t('readyMade.addPerson')}
            onPress={figures.add}
          />
        </>
      )}
      {guard.question}
    </Screen>
  );
}
