import {BENCH_TODAY, sampleBooks} from '~/support/books/sampleBooks';
import {loadedMonths} from '@/domain/books';
import {finish} from '@/domain/copying/steps';
import {duesOf, findSchedule} from '@/domain/recurring/schedule';
import {workOutSchedule} from '@/store/recurring';
import {SLIP_TYPES} from '@/domain/slips/slip';
import {currentHabits, learnHabits} from '@/store/habits';
import {keyOf, payment, save, storeWith} from '../storage/support';
import {memoryStore} from '~/support/standIns/memoryStore';
import {startApp} from '~/support/standIns/testApp';

const seed = sampleBooks(1);
let stored;
beforeAll(async () => {
  stored = (await storeWith(seed)).values;
});

const busyApp = () =>
  startApp({keyValues: memoryStore(new Map(stored)), today: BENCH_TODAY});
const learned = app => new Promise(done => app.dispatch(learnHabits(done)));
const usesIn = app =>
  SLIP_TYPES.flatMap(type => app.dispatch(currentHabits()).likeliest(type))
    .flatMap(block => block.items)
    .reduce((n, {uses}) => n + uses.length, 0);
const linesIn = months =>
  Object.values(months).flatMap(slips => slips.flatMap(slip => slip.lines));

test('busy books open on the latest month, and the rest follow with a Save among them', async () => {
  const app = await busyApp();
  expect(loadedMonths(app.books())).toEqual(['2027-03']);
  const learning = learned(app);
  await save(app, payment('2026-05-01', '途中で保存'));
  await learning;
  expect(loadedMonths(app.books())).toEqual(Object.keys(seed.months));
  expect(usesIn(app)).toBe(linesIn(seed.months).length + 1);
});

test('what is due does not depend on which months have been read', async () => {
  const app = await busyApp();
  const today = '2027-04-01';
  const next = await startApp({keyValues: app.keyValues, today});
  const duesIn = ({series}) =>
    duesOf(series, today).map(({date, example}) => [date, example.slip.id]);
  const dues = duesIn(
    await new Promise<any>((done, failed) =>
      next.dispatch(workOutSchedule('2027-04', {done, failed})),
    ),
  );
  const whole = {...seed.documents, ...seed, summaries: {}};
  expect(dues.length).toBeGreaterThan(90);
  expect(dues).toEqual(duesIn(finish(findSchedule(whole, today))));
});

test('a month that cannot be read keeps no other from being learned', async () => {
  const app = await busyApp();
  app.keyValues.values.set(keyOf(app.keyValues, 'slips/2026-10'), '1\n[');
  await learned(app);
  const others = {...seed.months, '2026-10': []};
  expect(usesIn(app)).toBe(linesIn(others).length);
});

test('with no books there is nothing to learn', async () => {
  await expect(learned(await startApp())).resolves.toBeUndefined();
});
