import {examineBackup} from '@/store/backupRestore';
import {deleteReceipt} from '@/store/receipts';
import {saveBusiness} from '@/store/settings';
import {keyOf, payment, save, settled, threeSlips} from '../storage/support';
import {
  addPhoto,
  backUp,
  pick,
  restore,
  wholeBooks,
} from '~/support/standIns/backups';
import {seedWith, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {everything, onceRestored, plain, withText, workingApp} from './support';

let app, linked, unlinked, file;
beforeEach(async () => {
  ({app, linked, unlinked} = await workingApp());
  file = await backUp(app);
});

const nextNumber = async tablet => (await save(tablet, payment(TODAY))).number;
const filesOn = tablet => [...tablet.device.fake.disk.keys()].sort();

test('a backup says what it holds before anything is replaced', async () => {
  expect(
    await app.dispatch(examineBackup(await pick(app, file))),
  ).toMatchObject({
    createdAt: app.now().toISOString(),
    outline: {name: '喫茶みどり', slips: 4, span: ['2020-05', '2027-01']},
    receipts: 2,
    missingReceipts: 0,
  });
});

test('an older backup brings its books back, but numbers used since stay used', async () => {
  expect(await nextNumber(app)).toBe(3);
  await addPhoto(app, 'later');
  await app.dispatch(deleteReceipt(unlinked));
  await restore(app, file);
  expect(app.books().months['2027-01']).toHaveLength(2);
  expect(filesOn(app)).toEqual([linked.localPath, unlinked.localPath].sort());
  expect(await nextNumber(await app.restart())).toBe(4);
});

test('a fiscal start that was moved before the first number stays with the numbers', async () => {
  const young = await startApp({seed: seedWith()});
  const empty = await backUp(young);
  await young.dispatch(saveBusiness({name: '店', fiscalStartMonth: 1}));
  await nextNumber(young);
  await restore(young, empty);
  expect(young.books().business.fiscalStartMonth).toBe(1);
  expect(await nextNumber(young)).toBe(2);
});

test('counters in a file cannot stand below its own slips', async () => {
  const next = await startApp();
  await restore(
    next,
    withText(file, 'documents.json', '"2026/payment":2', '"2026/payment":0'),
  );
  expect(await nextNumber(next)).toBe(3);
});

test('another business leaves nothing of the one that it replaces', async () => {
  const other = await startApp({seed: seedWith([], {name: '別の店'})});
  await restore(app, await backUp(other));
  await settled();
  expect(plain(await wholeBooks(app))).toEqual(onceRestored(other.books()));
  expect(app.keyValues.values.size).toBe(other.keyValues.values.size);
  expect(filesOn(app)).toEqual([]);
});

test.each([
  ['slips/2027-01', 4],
  ['counters', 3],
  ['books', 3],
])(
  'with %s damaged, a restore opens the books and the next number is %i',
  async (name, number) => {
    await nextNumber(app);
    app.keyValues.values.set(keyOf(app.keyValues, name), '?');
    const shut = await app.restart();
    expect(shut.getState().status.open).toBe(false);
    await restore(shut, file);
    expect(await nextNumber(shut)).toBe(number);
  },
);

test('of two copies of a receipt, the sound one is kept', async () => {
  const {disk} = app.device.fake;
  const sound = disk.get(linked.localPath);
  disk.set(linked.localPath, Buffer.from('rot'));
  const withRot = await backUp(app);
  await restore(app, file);
  expect(disk.get(linked.localPath)).toEqual(sound);
  await restore(app, withRot);
  expect(disk.get(linked.localPath)).toEqual(sound);
});

test.each([
  ['a month', (call, keys) => call === 'setMany' && /2026-03/.test(keys)],
  [
    'the last receipt',
    (call, from) => call === 'files.move' && from.endsWith(linked.localPath),
  ],
  ['the switch', (call, keys) => call === 'setMany' && /business/.test(keys)],
])(
  'when storing %s fails, the old books and files stand as they were',
  async (_what, fails) => {
    const old = await startApp({seed: threeSlips()});
    await addPhoto(old, 'old');
    await settled();
    const before = everything(old);
    old.keyValues.before = old.device.fake.before = (...call) => {
      if (fails(...call)) {
        throw new Error('no luck');
      }
    };
    await expect(restore(old, file)).rejects.toThrow('no luck');
    expect(everything(old)).toEqual(before);
    expect(await nextNumber(old)).toBe(2);
  },
);

test('a restore on a new device that is killed half-way leads to Setup again', async () => {
  const next = await startApp();
  await new Promise(killed => {
    next.device.fake.before = call =>
      call === 'files.move' && new Promise(() => killed());
    void restore(next, file);
  });
  next.device.fake.before = () => {};
  const again = await next.restart();
  expect(again.getState()).toMatchObject({books: null, status: {open: true}});
  await restore(again, file);
  expect(await nextNumber(again)).toBe(3);
});
