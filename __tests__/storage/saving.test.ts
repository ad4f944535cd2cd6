import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import {withSlips} from '@/domain/books';
import {addPhraseList} from '@/store/chart';
import {commit} from '@/store/commit';
import {replaceBooks, setUpBusiness} from '@/store/opening';
import {preferencesChanged} from '@/store/preferencesSlice';
import {deleteSlip, saveSlip} from '@/store/slips';
import {wholeBooks} from '~/support/standIns/backups';
import {seedWith, TODAY, typedIn} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {payment, save, settled, threeSlips, watch} from './support';

let app;
beforeEach(async () => {
  app = await startApp({seed: threeSlips()});
  await settled();
});

const failWrites = call => {
  if (call === 'setMany') {
    throw new Error('database or disk is full');
  }
};

test.each([
  [TODAY, ['counters', 'slips/2027-01@0', 'summary/2027-01']],
  [
    '2026-11-30',
    [
      'counters',
      'months',
      'slips/2026-11',
      'slips/2026-11@0',
      'summary/2026-11',
    ],
  ],
])(
  'a Save on %s writes what changed, with its counter, at once',
  async (day, names) => {
    const calls = watch(app.keyValues);
    await save(app, payment(day));
    await settled();
    expect(calls.writes().map(each => [each.call, each.names.sort()])).toEqual([
      ['setMany', names],
    ]);
    expect(calls.reads()).toEqual([]);
  },
);

test('a Save shows and succeeds only once it is stored', async () => {
  let store;
  app.keyValues.before = () => new Promise(resolve => (store = resolve));
  const before = app.books();
  const saving = save(app, payment(TODAY));
  expect(await Promise.race([saving, settled()])).toBeUndefined();
  expect(app.books()).toBe(before);
  store();
  expect((await saving).number).toBe(2);
});

test('a failed write changes nothing, and the same Save then takes the same number', async () => {
  const wanted = payment(TODAY);
  const [books, values] = [app.books(), new Map(app.keyValues.values)];
  app.keyValues.before = failWrites;
  await expect(save(app, wanted)).rejects.toThrow('storage.writeFailed');
  expect(app.books()).toBe(books);
  expect(app.keyValues.values).toEqual(values);
  app.keyValues.before = undefined;
  expect((await save(app, wanted)).number).toBe(2);
});

test('after a write that reported failure but landed, the next Save leaves the month sound', async () => {
  app = await startApp({
    seed: seedWith(Array.from({length: 100}, () => payment('2027-01-03'))),
  });
  const {setMany} = app.keyValues;
  app.keyValues.setMany = async entries => {
    await setMany(entries);
    throw new Error('timeout');
  };
  await expect(save(app, payment('2027-01-01'))).rejects.toThrow();
  app.keyValues.setMany = setMany;
  await save(app, payment(TODAY));
  expect((await app.restart()).books().months).toEqual(app.books().months);
});

test('a failed write of the settings is reported until one succeeds', async () => {
  app.keyValues.before = failWrites;
  app.dispatch(preferencesChanged({language: 'ja'}));
  await settled();
  expect(app.getState().status.settingsProblem.code).toBe(
    'storage.writeFailed',
  );
  app.keyValues.before = undefined;
  app.dispatch(preferencesChanged({appearance: 'dark'}));
  await settled();
  expect(app.getState().status.settingsProblem).toBeNull();
  expect((await app.restart()).getState().preferences).toEqual({
    language: 'ja',
    appearance: 'dark',
  });
});

test('a deleted number is not reused after a restart', async () => {
  await app.dispatch(deleteSlip(await save(app, payment(TODAY))));
  expect((await save(await app.restart(), payment(TODAY))).number).toBe(3);
});

test('a double Save makes one slip, and two slips saved at once take two numbers', async () => {
  const [draft, other] = [1, 2].map(() => typedIn(app.books(), payment(TODAY)));
  const saved = await Promise.all(
    [draft, draft, other].map(each => app.dispatch(saveSlip(each))),
  );
  expect(saved.map(slip => slip.number)).toEqual([2, 2, 3]);
  expect((await app.restart()).books().months['2027-01']).toHaveLength(3);
});

test('a change to a month still on disk keeps the slips that are there', async () => {
  const put = [{...payment('2020-05-02'), number: 2}];
  await app.dispatch(commit(books => ({months: withSlips(books, {put})})));
  expect(
    (await wholeBooks(await app.restart())).months['2020-05'],
  ).toHaveLength(2);
});

test.each([
  ['a document of the wrong shape', {counters: {year: 0.5}}],
  ['a document that is null', {business: null}],
  ['a slip in the wrong month', {months: {'2026-12': [payment(TODAY)]}}],
  [
    'an old-software slip among the books’ own',
    {months: {'2027-01': [{...payment(TODAY), old: true}]}},
  ],
  ['a draft of the wrong shape', {drafts: [{id: 7}]}],
  ['a month that is none', {months: {'2026-13': [payment('2026-13-01')]}}],
])('%s is never written', async (_what, change) => {
  const calls = watch(app.keyValues);
  await expect(app.dispatch(commit(() => change))).rejects.toThrow();
  expect(calls.writes()).toEqual([]);
});

test('a second business cannot be set up, even by a double tap', async () => {
  const fresh = await startApp();
  const results = await Promise.allSettled(
    ['一号店', '二号店'].map(name =>
      fresh.dispatch(setUpBusiness(seedWith([], {name}).documents)),
    ),
  );
  expect(results[1].reason.code).toBe('storage.businessExists');
  expect((await fresh.restart()).books().business.name).toBe('一号店');
});

test('a change that waits behind a restore does not land in another business', async () => {
  const other = seedWith([], {}, {phrases: []}).documents;
  const restoring = app.dispatch(replaceBooks(async () => other));
  await expect(
    app.dispatch(addPhraseList(null, [{text: '前の店'}])),
  ).rejects.toThrow('storage.notOpen');
  await restoring;
  expect(app.books().phrases).toEqual([]);
});

// A process keeps the zone that it starts in.
test.each([
  ['Asia/Tokyo', '2026-03-31T15:00:30Z', 'America/Los_Angeles'],
  ['America/Los_Angeles', '2026-04-02T06:59:30Z', 'Asia/Tokyo'],
])(
  '1 April, saved in %s at %s, keeps its day and fiscal year in %s',
  (here, instant, there) => {
    const inZone = (TZ, input) =>
      JSON.parse(
        execFileSync(
          process.execPath,
          ['--import', 'tsx', join(__dirname, 'saveToday.ts'), instant],
          {
            env: {...process.env, TZ},
            input: JSON.stringify(input),
          },
        ),
      );
    const first = inZone(here, []);
    expect(first).toMatchObject({
      dates: ['2026-04-01'],
      counters: {'2026/payment': 1},
    });
    expect(inZone(there, first.values)).toMatchObject({
      dates: first.dates,
      counters: first.counters,
    });
  },
);
