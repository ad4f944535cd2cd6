import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {DOCUMENT_NAMES} from '@/domain/documents';
import {CHUNK} from '@/services/backup/job';
import {makeBackup, saveBackup, selectLastBackup} from '@/store/backup';
import {examineBackup} from '@/store/backupRestore';
import {deleteReceipt} from '@/store/receipts';
import {keyOf, payment, save} from '../storage/support';
import {
  addPhoto,
  backUp,
  pick,
  restore,
  wholeBooks,
} from '~/support/standIns/backups';
import {TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {
  entriesOf,
  everything,
  onceRestored,
  plain,
  withText,
  workingApp,
} from './support';

let app, linked, unlinked;
beforeEach(async () => ({app, linked, unlinked} = await workingApp()));

test('a new device gets every document, month and receipt back', async () => {
  const file = await backUp(app);
  expect(app.device.fake.saved[0].name).toBe(
    '喫茶みどり_backup_2027-01-06.tar',
  );
  expect(Object.keys(JSON.parse(entriesOf(file)[1][1]))).toEqual(
    DOCUMENT_NAMES,
  );
  const next = await startApp();
  await restore(next, file);
  expect(plain(await wholeBooks(await next.restart()))).toEqual(
    onceRestored(await wholeBooks(app)),
  );
  expect(next.device.fake.disk).toEqual(
    new Map(
      [linked, unlinked].map(({localPath}) => [
        localPath,
        app.device.fake.disk.get(localPath),
      ]),
    ),
  );
});

test('the system’s tar reads it, and the sums are right', async () => {
  const input = await backUp(app);
  const tar = (...args) => execFileSync('tar', args, {input});
  const names = `${tar('-tf', '-')}`.trim().split('\n');
  expect(names).toEqual([
    'bookkeeping-voucher.json',
    'documents.json',
    'slips/2020-05.json',
    'slips/2026-03.json',
    'slips/2027-01.json',
    ...[linked.localPath, unlinked.localPath].sort(),
    'SHA256SUMS',
  ]);
  const sums = names.slice(0, -1).map(
    name =>
      `${createHash('sha256')
        .update(tar('-xOf', '-', name))
        .digest('hex')}  ${name}\n`,
  );
  expect(`${tar('-xOf', '-', 'SHA256SUMS')}`).toBe(sums.join(''));
});

test('the token stays out, and old months stay on disk', async () => {
  app.device.fake.token = 'the-secret-token';
  expect((await backUp(app)).includes('the-secret-token')).toBe(false);
  expect(Object.keys(app.books().months)).toEqual(['2026-03', '2027-01']);
});

test('a large receipt passes a megabyte at a time, with progress that only rises', async () => {
  const large = await addPhoto(app, 'large', 5 * CHUNK + 1);
  const next = await startApp();
  const lengths = [];
  const fractions = [];
  app.device.fake.before = next.device.fake.before = (
    call,
    _path,
    bytes,
    length,
  ) =>
    /files\.(read|append|write)/.test(call) &&
    lengths.push(length ?? bytes.length);
  await restore(
    next,
    await backUp(app, {onProgress: done => fractions.push(done)}),
  );
  expect(Math.max(...lengths)).toBe(CHUNK);
  expect(await next.device.files.sha256(large.localPath)).toBe(large.sha256);
  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('changes made meanwhile wait, so the file holds one moment', async () => {
  const before = onceRestored(await wholeBooks(app));
  const [file] = await Promise.all([
    backUp(app),
    save(app, payment(TODAY)),
    app.dispatch(deleteReceipt(unlinked)),
  ]);
  const next = await startApp();
  await restore(next, file);
  expect(plain(await wholeBooks(next))).toEqual(before);
  expect(next.device.fake.disk.has(unlinked.localPath)).toBe(true);
  expect(app.books().months['2027-01']).toHaveLength(3);
});

test('a lost receipt file is counted, and stops neither backup nor restore', async () => {
  app.device.fake.disk.delete(linked.localPath);
  const counts = {receipts: 1, missingReceipts: 1};
  expect(await app.dispatch(makeBackup())).toMatchObject(counts);
  const file = await pick(app, await backUp(app));
  expect(await app.dispatch(examineBackup(file))).toMatchObject(counts);
});

test.each(['1\n[]', '1\n[{'])(
  'a damaged old month (%j) is named and keeps its totals, and the rest is backed up',
  async stored => {
    app.keyValues.values.set(keyOf(app.keyValues, 'slips/2020-05'), stored);
    const lostMonths = {'2020-05': app.books().summaries['2020-05']};
    const said = {lostMonths, outline: {slips: 3}, receipts: 2};
    expect(await app.dispatch(makeBackup())).toMatchObject(said);
    const file = await backUp(app);
    const next = await startApp();
    expect(
      await next.dispatch(examineBackup(await pick(next, file))),
    ).toMatchObject(said);
    await restore(next, file);
    expect(plain(next.books())).toEqual(onceRestored(app.books()));
    await expect(wholeBooks(next)).rejects.toThrow('storage.corrupt');
    expect(await next.dispatch(makeBackup())).toMatchObject(said);
    await expect(
      restore(next, withText(file, 'lost-months.json', '2020-05', '2027-01')),
    ).rejects.toThrow('backup.damaged');
  },
);

test('a month that could not be read this time refuses the backup rather than go missing from it', async () => {
  app.keyValues.before = call =>
    call === 'getMany' && Promise.reject(new Error('busy'));
  await expect(backUp(app)).rejects.toThrow('storage.readFailed');
});

test('cancelling leaves nothing behind', async () => {
  const before = everything(app);
  const controller = new AbortController();
  const job = {signal: controller.signal, onProgress: () => controller.abort()};
  await expect(backUp(app, job)).rejects.toThrow('backup.cancelled');
  expect(everything(app)).toEqual(before);
});

test('it counts as a backup only once it has been saved somewhere', async () => {
  const made = await app.dispatch(makeBackup());
  app.device.fake.outcome = 'cancelled';
  await app.dispatch(saveBackup(made));
  expect(selectLastBackup(app.getState())).toBeUndefined();
  app.device.fake.outcome = 'done';
  await app.dispatch(saveBackup(made));
  expect(selectLastBackup(app.getState())).toBe(app.now().toISOString());
});
