import fc from 'fast-check';
import {BENCH_TODAY, sampleBooks} from '~/support/books/sampleBooks';
import {readValues, writeValues} from '@/services/storage/values';
import {deleteSlip} from '@/store/slips';
import {wholeBooks} from '~/support/standIns/backups';
import {memoryStore} from '~/support/standIns/memoryStore';
import {line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {payment, save} from './support';

const largest = store =>
  Math.max(
    ...Array.from(store.values.values(), text => Buffer.byteLength(text)),
  );

test('the stand-in refuses what Android could not read back', async () => {
  await expect(
    memoryStore().setMany({key: 'あ'.repeat(700_000)}),
  ).rejects.toThrow('too big');
});

test('a year of 10,000 slips comes back whole, with no value over 500 KB', async () => {
  const seed = sampleBooks(1);
  const app = await (await startApp({seed, today: BENCH_TODAY})).restart();
  const {months} = await wholeBooks(app);
  expect(Object.values(months).flat()).toHaveLength(10_000);
  expect(months).toEqual(seed.months);
  expect(largest(app.keyValues)).toBeLessThan(500_000);
});

test('one month of 8 MB is stored in parts, and can grow and shrink', async () => {
  const lines = Array(7).fill(line(728, 111, 1, '𠮷野家'.repeat(20)));
  const slips = Array.from({length: 2500}, () => slip('payment', TODAY, lines));
  const app = await startApp({seed: seedWith(slips)});
  await save(app, payment(TODAY, '追加'));
  await app.dispatch(deleteSlip(slips[0]));
  const after = (await app.restart()).books().months['2027-01'];
  expect(Buffer.byteLength(JSON.stringify(after))).toBeGreaterThan(8_000_000);
  expect(JSON.stringify(after)).toBe(
    JSON.stringify(app.books().months['2027-01']),
  );
  expect(after).toHaveLength(2500);
  expect(largest(app.keyValues)).toBeLessThan(500_000);
});

test('any text survives at the edge of a part, and a shorter value replaces a longer', async () => {
  const store = memoryStore();
  const tricky = fc.constantFrom(
    '𠮷',
    '😀',
    '\ud842',
    '\udfb7',
    '\n',
    '"',
    '\\',
    '\0',
    'あ',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, 159_990, 319_990),
      fc.nat(10),
      fc.string({unit: tricky, minLength: 8}),
      async (base, more, tail) => {
        const text = 'あ'.repeat(base + more) + tail;
        await writeValues(store, {text});
        expect((await readValues(store, ['text']))[0] === text).toBe(true);
        expect(largest(store)).toBeLessThan(500_000);
      },
    ),
    {seed: 1, numRuns: 80},
  );
});

test.each([0, 1])(
  'surrogate pairs are never split (offset %i)',
  async offset => {
    const store = memoryStore();
    const text = 'a'.repeat(offset) + '𠮷'.repeat(250_000);
    await writeValues(store, {text});
    expect(store.values.size).toBe(4);
    expect((await readValues(store, ['text']))[0] === text).toBe(true);
  },
);
