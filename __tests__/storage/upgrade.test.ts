import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {balanceAfter} from '@/domain/balances';
import {emptyDocuments} from '@/domain/documents';
import {FORMAT_1_DOCUMENTS} from '@/services/storage/formats';
import {loadMonths} from '@/store/commit';
import {createStore} from '@/store/createStore';
import {SLOW_READ_MS, openBooks} from '@/store/opening';
import {plantFormat1} from '~/support/books/plantFormat1';
import {BENCH_TODAY, sampleBooks} from '~/support/books/sampleBooks';
import {account, TODAY} from '~/support/books/seeds';
import {backUp, restore, wholeBooks} from '~/support/standIns/backups';
import {memoryStore} from '~/support/standIns/memoryStore';
import {startApp} from '~/support/standIns/testApp';
import {keyOf, payment, save, watch} from './support';

const fixture = name =>
  readFileSync(join(__dirname, '../fixtures/format-1', name));
const {values} = JSON.parse(fixture('device.json'));
const released = () => memoryStore(new Map(Object.entries(values)));
const OLD_SET = JSON.parse(values.books.slice(2)).set;

const isWrite = call => call === 'setMany' || call === 'removeMany';
const setsIn = store =>
  new Set([...store.values.keys()].flatMap(key => key.match(/^.*(?=:)/) ?? []));
const statusOf = app => app.getState().status;

let upgraded, writes;
beforeAll(async () => {
  const keyValues = released();
  const calls = watch(keyValues);
  upgraded = await wholeBooks(await startApp({keyValues}));
  writes = calls.writes().length;
});
afterEach(() => jest.useRealTimers());

test('documents that format 1 lacked start empty, and sub-accounts get their totals', () => {
  const later = Object.entries(emptyDocuments()).filter(
    ([name]) => !FORMAT_1_DOCUMENTS.includes(name),
  );
  expect(upgraded.oldBooks).toEqual(Object.fromEntries(later).oldBooks);
  expect(Object.keys(upgraded)).toEqual(
    expect.arrayContaining(later.map(([name]) => name)),
  );
  expect(upgraded.summaries['2026-11'].subAccounts).toEqual({
    [upgraded.subAccounts[0].id]: 20_000,
  });
});

test('a restore of the same books gives the same slips and totals as start-up', async () => {
  const app = await startApp();
  await restore(app, fixture('backup.tar'));
  const {months, summaries, drafts, counters} = upgraded;
  expect(await wholeBooks(app)).toMatchObject({
    months,
    summaries,
    drafts,
    counters,
  });
});

test('it happens once', async () => {
  const keyValues = released();
  await startApp({keyValues});
  const calls = watch(keyValues);
  await startApp({keyValues});
  const written = calls.writes().flatMap(({names}) => names);
  expect(written.filter(name => name !== 'settings')).toEqual([]);
});

test.each(['before', 'after'])(
  'a kill just %s any write loses nothing and leaves nothing over',
  async when => {
    expect(writes).toBeGreaterThan(7);
    for (let nth = 1; nth <= writes; nth++) {
      const dying = released();
      await new Promise(killed => {
        let count = 0;
        dying.before = call => {
          const dead = when === 'after' && count >= nth;
          count += +isWrite(call);
          return (
            (dead || (when === 'before' && count >= nth)) &&
            new Promise(() => killed())
          );
        };
        jest.useFakeTimers();
        void startApp({keyValues: dying}).then(killed);
      });
      jest.useRealTimers();
      const keyValues = memoryStore(new Map(dying.values));
      expect(await wholeBooks(await startApp({keyValues}))).toEqual(upgraded);
      expect(setsIn(keyValues).size).toBe(1);
    }
  },
);

test('a full disk at any write says so, changes nothing, and Retry goes on', async () => {
  let refused = 0;
  for (let nth = 1; nth <= writes; nth++) {
    const keyValues = released();
    let count = 0;
    keyValues.before = call => {
      if (call === 'setMany' && ++count >= nth) {
        throw new Error('SQLITE_FULL');
      }
    };
    const app = await startApp({keyValues});
    if (!statusOf(app).open) {
      refused++;
      expect(statusOf(app).openProblem.code).toBe('storage.upgradeFailed');
      expect(keyValues.values).toEqual(released().values);
    }
    keyValues.before = undefined;
    await app.dispatch(openBooks());
    expect(await wholeBooks(app)).toEqual(upgraded);
  }
  expect(refused).toBe(Object.keys(upgraded.months).length + 1);
});

test.each(FORMAT_1_DOCUMENTS)(
  'with %s missing nothing is written, and a backup can be restored',
  async name => {
    const keyValues = released();
    keyValues.values.delete(keyOf(keyValues, name));
    const calls = watch(keyValues);
    const app = await startApp({keyValues});
    expect(statusOf(app).openProblem).toEqual({
      code: 'storage.corrupt',
      values: {key: name},
    });
    expect(calls.writes()).toEqual([]);
    await restore(app, fixture('backup.tar'));
    expect((await save(app, payment(TODAY))).number).toBe(5);
  },
);

test('a damaged old month keeps its totals and its text, and stops nothing', async () => {
  const keyValues = released();
  const key = `${OLD_SET}:slips/2019-06`;
  keyValues.values.set(key, values[key].slice(0, -1));
  const app = await (await startApp({keyValues})).restart();
  const cash = books => balanceAfter(books, account(111), '2027-01-31');
  expect(cash(app.books())).toBe(cash(upgraded));
  await expect(app.dispatch(loadMonths(['2019-06']))).rejects.toThrow(
    'storage.corrupt',
  );
  expect(
    [...keyValues.values.keys()].filter(each => each.startsWith(OLD_SET)),
  ).toEqual([key]);
  await restore(app, await backUp(app));
  expect(cash(app.books())).toBe(cash(upgraded));
});

test('long work shows progress, is not called slow, and runs once though Retry is tapped', async () => {
  const seed = sampleBooks(1);
  const keyValues = memoryStore();
  await plantFormat1(keyValues, seed);
  const services = await startApp({today: BENCH_TODAY});
  jest.useFakeTimers();
  const calls = watch(
    keyValues,
    call =>
      call === 'setMany' &&
      new Promise(resolve => setTimeout(resolve, SLOW_READ_MS / 2)),
  );
  const store = createStore({...services, keyValues});
  const seen = [];
  store.subscribe(() => seen.push(statusOf(store)));
  const first = store.dispatch(openBooks());
  await jest.advanceTimersByTimeAsync(SLOW_READ_MS * 2);
  const second = store.dispatch(openBooks());
  await jest.advanceTimersByTimeAsync(SLOW_READ_MS * 10);
  await Promise.all([first, second]);

  const percents = seen.flatMap(status => status.upgradePercent ?? []);
  expect(new Set(percents).size).toBeGreaterThan(10);
  expect(percents).toEqual([...percents].sort((a, b) => a - b));
  expect(seen.filter(status => status.openProblem)).toEqual([]);
  expect(statusOf(store)).toMatchObject({open: true, upgradePercent: null});
  const switches = calls.writes().filter(({names}) => names.includes('books'));
  expect(switches).toHaveLength(1);
  const app = {...store, books: () => store.getState().books};
  expect((await wholeBooks(app)).months).toEqual(seed.months);
});
