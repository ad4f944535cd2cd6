import {DOCUMENT_NAMES} from '@/domain/documents';
import {addPhraseList} from '@/store/chart';
import {createStore} from '@/store/createStore';
import {loadMonths} from '@/store/commit';
import {
  SLOW_READ_MS,
  openBooks,
  resetSettings,
  setUpBusiness,
} from '@/store/opening';
import {preferencesChanged} from '@/store/preferencesSlice';
import {memoryStore} from '~/support/standIns/memoryStore';
import {seedWith, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {
  keyOf,
  payment,
  save,
  settled,
  storeWith,
  threeSlips,
  watch,
} from './support';

let sound;
beforeAll(async () => {
  sound = (await storeWith(threeSlips())).values;
});
afterEach(() => jest.useRealTimers());

const copy = () => memoryStore(new Map(sound));
const statusOf = app => app.getState().status;

/** Starts the app, tries every way of writing, and expects none to get through. */
async function expectShut(keyValues, code, {before, ...services} = {}) {
  const calls = watch(keyValues, before);
  const app = await startApp({keyValues, ...services});
  expect(statusOf(app)).toMatchObject({open: false, openProblem: {code}});
  app.dispatch(preferencesChanged({language: 'ja'}));
  await expect(
    app.dispatch(addPhraseList(null, [{text: 'x'}])),
  ).rejects.toThrow('storage.notOpen');
  await expect(
    app.dispatch(setUpBusiness(seedWith().documents)),
  ).rejects.toThrow();
  await settled();
  expect(calls.writes()).toEqual([]);
  return app;
}

async function expectRetryOpens(app) {
  await app.dispatch(openBooks());
  expect(statusOf(app)).toMatchObject({open: true, openProblem: null});
  expect(Object.keys(app.books().summaries)).toHaveLength(3);
}

test.each([
  'books',
  'business',
  'summary/2020-05',
  'slips/2027-01',
  'settings',
])(
  'an error in reading %s writes nothing, and Retry opens the books',
  async name => {
    const store = copy();
    const before = (_call, keys) => {
      if (keys.includes(keyOf(store, name))) {
        throw new Error('disk I/O error');
      }
    };
    const app = await expectShut(store, 'storage.readFailed', {before});
    store.before = undefined;
    await expectRetryOpens(app);
  },
);

describe.each([
  ...DOCUMENT_NAMES,
  'books',
  'months',
  'summary/2020-05',
  'slips/2026-03',
  'slips/2026-03@0',
  'accounts@1',
])('%s', name => {
  test.each([
    ['missing', () => undefined],
    ['cut short', text => text.slice(0, -1)],
    ['of another shape', () => '1\n[7]'],
    ['short of a part', text => text.replace('1', '2')],
  ])('%s shows as damage and is not overwritten', async (_how, spoil) => {
    const store = copy();
    const key = keyOf(store, name);
    const spoilt = spoil(sound.get(key));
    spoilt ? store.values.set(key, spoilt) : store.values.delete(key);
    const app = await expectShut(store, 'storage.corrupt');
    expect(statusOf(app).openProblem.values).toEqual({key: name.split('@')[0]});
    store.values.set(key, sound.get(key));
    await expectRetryOpens(app);
  });
});

test.each([
  ['slips/2027-01', '1\n{"pages":[]}'],
  ['slips/2027-01@0', '1\n[]'],
])(
  'a month that has lost its slips is not taken for an empty one: %s',
  async (name, text) => {
    const store = copy();
    store.values.set(keyOf(store, name), text);
    await expectShut(store, 'storage.corrupt');
  },
);

test('a damaged old month fails when it is asked for, and stops no other work', async () => {
  const keyValues = copy();
  keyValues.values.set(keyOf(keyValues, 'slips/2020-05'), '1\n[{');
  const app = await startApp({keyValues});
  await expect(app.dispatch(loadMonths(['2020-05']))).rejects.toThrow(
    'storage.corrupt',
  );
  expect((await save(app, payment(TODAY))).number).toBe(2);
});

test('a newer format is left alone, whatever else has changed', async () => {
  const store = copy();
  store.values.set('books', '1\n{"format":99,"sets":[]}');
  await expectShut(store, 'storage.newer');
});

test('a second tab writes nothing', async () => {
  await expectShut(copy(), 'storage.openElsewhere', {
    claimBooks: async () => false,
  });
});

test.each(['1\n{"pref', '1\n{"preferences":7}'])(
  'damaged settings can be reset without touching the books: %j',
  async spoilt => {
    const store = copy();
    store.values.set('settings', spoilt);
    const app = await expectShut(store, 'storage.settingsCorrupt');
    await app.dispatch(resetSettings());
    expect(statusOf(app).open).toBe(true);
    expect(new Map([...store.values, ['settings', '']])).toEqual(
      new Map([...sound, ['settings', '']]),
    );
  },
);

/** The app, held up in its last read until `release`. */
async function slowStart() {
  const services = await startApp();
  const keyValues = copy();
  let release;
  const held = new Promise(resolve => (release = resolve));
  const calls = watch(
    keyValues,
    (_call, keys) => keys[0] === 'settings' && held,
  );
  jest.useFakeTimers();
  const store = createStore({...services, keyValues});
  const opening = store.dispatch(openBooks());
  await jest.advanceTimersByTimeAsync(SLOW_READ_MS * 6);
  expect(statusOf(store).openProblem).toEqual({code: 'storage.slow'});
  expect(calls.writes()).toEqual([]);
  const app = {...store, books: () => store.getState().books};
  const finish = () => {
    release();
    return opening;
  };
  return {app, keyValues, finish};
}

test('a slow read says so, writes nothing, and opens the books when it ends', async () => {
  const {app, finish} = await slowStart();
  await finish();
  expect(statusOf(app)).toMatchObject({open: true, openProblem: null});
  expect(app.books().months['2027-01']).toHaveLength(1);
});

test('a slow read that ends after Retry does not undo the saves since', async () => {
  const {app, keyValues, finish} = await slowStart();
  keyValues.before = undefined;
  await expectRetryOpens(app);
  await save(app, payment(TODAY));
  await finish();
  expect((await save(app, payment(TODAY))).number).toBe(3);
  expect(app.books().months['2027-01']).toHaveLength(3);
});

test('start-up reads the slips of two fiscal years, and older ones when asked', async () => {
  const days = [
    '2017-06-01',
    '2025-03-31',
    '2025-04-01',
    '2026-04-01',
    '2027-03-31',
  ];
  const keyValues = await storeWith(seedWith(days.map(day => payment(day))));
  const calls = watch(keyValues);
  const monthsRead = () =>
    calls.reads().filter(name => /^slips[^@]*$/.test(name));
  const app = await startApp({keyValues});
  expect(monthsRead()).toEqual([
    'slips/2025-04',
    'slips/2026-04',
    'slips/2027-03',
  ]);
  await app.dispatch(loadMonths(['2025-03', '2025-04']));
  expect(monthsRead().slice(3)).toEqual(['slips/2025-03']);
});
