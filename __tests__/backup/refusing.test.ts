import fc from 'fast-check';
import {gzipSync} from 'node:zlib';
import {toHeader} from '@/domain/backup/tar';
import {clearAway} from '@/store/backup';
import {examineBackup} from '@/store/backupRestore';
import {settled} from '../storage/support';
import {backUp, pick, restore} from '~/support/standIns/backups';
import {
  edited,
  entriesOf,
  everything,
  tarOf,
  withText,
  workingApp,
} from './support';

const LABEL = 'bookkeeping-voucher.json';
const MONTH = 'slips/2027-01.json';

let app, linked, unlinked, file, before;
beforeAll(async () => {
  ({app, linked, unlinked} = await workingApp());
  file = await backUp(app);
  await settled();
  before = everything(app);
});
afterEach(() => expect(everything(app)).toEqual(before));

const refusal = bytes =>
  restore(app, bytes).then(
    () => ({}),
    error => error,
  );

test('a file cut short anywhere is refused as such', async () => {
  const ends = [0, 1, 23, 24, 25, 511, file.length - 1];
  for (let end = 512; end < file.length; end += 256) {
    ends.push(end);
  }
  for (const end of ends) {
    expect([end, (await refusal(file.subarray(0, end))).code]).toEqual([
      end,
      'backup.truncated',
    ]);
  }
});

test('a changed byte is refused, unless it is in the padding or the receipt that it spoils is named', async () => {
  const sound = entriesOf(file).slice(0, -1);
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(file.length - 1)),
      fc.nat(7),
      async (at, bit) => {
        const changed = Buffer.from(file);
        changed[at] = (changed[at] + 2 ** bit) % 256;
        await app.dispatch(examineBackup(await pick(app, changed))).then(
          staged => {
            const named = staged.damagedReceipts.map(
              ({receipt}) => receipt.localPath,
            );
            const spoilt = sound.filter(
              ([name, bytes]) =>
                !app.device.fake.disk
                  .get(`${staged.folder}/${name}`)
                  ?.equals(bytes),
            );
            expect(named).toEqual(spoilt.map(([name]) => name));
            return app.dispatch(clearAway(staged));
          },
          error => expect(error.code).toMatch(/^backup\./),
        );
      },
    ),
    {seed: 8, numRuns: 300},
  );
});

test('damage is named by its part', async () => {
  const changed = Buffer.from(file);
  changed.write('4000', changed.indexOf('3000', changed.indexOf(MONTH) + 512));
  expect(await refusal(changed)).toMatchObject({
    code: 'backup.damaged',
    values: {part: MONTH},
  });
});

test.each([
  ['text', () => Buffer.from('日付,金額\n')],
  ['a photo', () => app.device.fake.disk.get(linked.localPath)],
  ['another tar file', () => tarOf([['notes.txt', 'hello']])],
  ['compressed text', () => gzipSync('日付,金額\n'.repeat(99))],
  ['zeros', () => Buffer.alloc(4096)],
])('%s is foreign', async (_what, bytes) => {
  expect((await refusal(bytes())).code).toBe('backup.foreign');
});

test('a newer backup is refused as such, whatever else it holds', async () => {
  const newer = tarOf([
    [LABEL, '{"format":99}'],
    ['anything', 'new'],
  ]);
  expect((await refusal(newer)).code).toBe('backup.newer');
});

test.each([
  [
    'an entry dropped',
    () => tarOf(entriesOf(file).filter(([name]) => name !== MONTH)),
  ],
  ['no sums', () => tarOf(entriesOf(file).slice(0, -1))],
  ['an entry twice', () => edited(file, all => [...all, all[2]])],
  ['no documents', () => edited(file, all => all.filter((_, at) => at !== 1))],
  [
    'a document missing',
    () => withText(file, 'documents.json', '"counters"', '"x"'),
  ],
  [
    'a slip in the wrong month',
    () => withText(file, MONTH, '2027-01-05', '2027-02-05'),
  ],
  ['an amount that is none', () => withText(file, MONTH, ':3000', ':"3000"')],
  [
    'receipts that are none',
    () => withText(file, MONTH, '"receipts":', '"receipts":7,"x":'),
  ],
  ['deep nesting', () => withText(file, MONTH, /.*/, '['.repeat(200_000))],
])('%s is damage', async (_what, bytes) => {
  expect((await refusal(bytes())).code).toBe('backup.damaged');
});

test.each([
  '../x.jpg',
  '/x.jpg',
  'receipts/../../x.jpg',
  'receipts/..',
  'receipts\\..\\x.jpg',
  'receipts/a/b.jpg',
  'thumbnails/x.jpg',
])('neither an entry nor a record can name %s', async path => {
  const touched = [];
  app.device.fake.before = (_call, ...args) =>
    touched.push(...args.filter(arg => typeof arg === 'string'));
  const quoted = JSON.stringify(path).slice(1, -1);
  for (const bytes of [
    edited(file, all => [...all, [path, 'x']]),
    withText(file, MONTH, linked.localPath, quoted),
    withText(file, 'documents.json', unlinked.localPath, quoted),
  ]) {
    expect((await refusal(bytes)).code).toBe('backup.damaged');
  }
  expect(
    touched.filter(each => !each.startsWith('tmp/') || each.includes(path)),
  ).toEqual([]);
});

test('an entry past the limit is refused before it is read', async () => {
  const huge = toHeader({name: MONTH, size: 2 ** 32}, new Date(0));
  const bytes = Buffer.concat([
    file.subarray(0, 1024),
    huge,
    Buffer.alloc(1024),
  ]);
  expect(await refusal(bytes)).toMatchObject({
    code: 'backup.tooLarge',
    values: {megabytes: 100},
  });
});
