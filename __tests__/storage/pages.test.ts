import fc from 'fast-check';
import {findSlip, withSlips} from '@/domain/books';
import {newId} from '@/domain/id';
import {summarise} from '@/domain/summary';
import {repaged} from '@/services/storage/pages';
import {commit} from '@/store/commit';
import {keepDraft} from '@/store/slips';
import {line, seedWith, slip, TODAY, typedIn} from '~/support/books/seeds';
import {addPhoto} from '~/support/standIns/backups';
import {startApp} from '~/support/standIns/testApp';
import {payment, save, settled} from './support';

test('whatever is done to a list, its pages read back as it, and no stale item stays', () => {
  const edit = fc.tuple(fc.nat(), fc.nat(6), fc.array(fc.nat(30)));
  fc.assert(
    fc.property(fc.array(edit), fc.integer({min: 1, max: 5}), (edits, size) => {
      const disk = new Map();
      let stored = {items: [], pages: []};
      for (const [at, removed, added] of edits) {
        const items = [...stored.items];
        items.splice(at % (items.length + 1), removed, ...added);
        const {pages, written} = repaged(stored, items, size);
        written.forEach((page, id) => disk.set(id, page));
        expect(pages.flatMap(({id}) => disk.get(id))).toEqual(items);
        expect([...disk.values()].flat()).toHaveLength(items.length);
        expect(pages.filter(({length}) => !length || length > size)).toEqual(
          [],
        );
        stored = {items, pages};
      }
    }),
    {seed: 2, numRuns: 300},
  );
});

test('random changes leave the slips, their totals and their lookup as a fresh count has them', async () => {
  const subs = [null, newId(), newId()];
  const step = fc.record({
    target: fc.nat(),
    kind: fc.constantFrom('add', 'addMany', 'change', 'remove', 'removeMany'),
    date: fc.constantFrom(
      '2026-12-31',
      '2027-01-01',
      '2027-01-15',
      '2027-01-31',
    ),
    sub: fc.constantFrom(...subs),
    status: fc.constantFrom('saved', 'sent'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, {minLength: 10}), async steps => {
      const app = await startApp({seed: seedWith()});
      let number = 0;
      let all = [];
      for (const {target, kind, date, sub, status} of steps) {
        const count = kind.endsWith('Many') ? 40 : 1;
        const remove = kind.startsWith('add')
          ? []
          : all.slice(target % all.length).slice(0, count);
        const make = more =>
          slip(
            'payment',
            date,
            [line(728, 111, ++number, '', {debitSubId: sub})],
            {number, status, ...more},
          );
        const put = kind.startsWith('add')
          ? Array.from({length: count}, () => make())
          : remove.filter(() => kind === 'change').map(({id}) => make({id}));
        await app.dispatch(
          commit(books => ({months: withSlips(books, {remove, put})})),
        );
        all = [...all.filter(each => !remove.includes(each)), ...put];
        for (const ref of [...remove, ...put]) {
          expect(findSlip(app.books(), ref)).toBe(
            all.find(({id}) => id === ref.id),
          );
        }
      }
      const {months, summaries} = (await app.restart()).books();
      expect(months).toEqual(app.books().months);
      expect(Object.values(months).flat()).toHaveLength(all.length);
      for (const [month, slips] of Object.entries(months)) {
        expect(summaries[month]).toEqual(summarise(slips));
      }
    }),
    {seed: 3, numRuns: 25},
  );
});

async function charactersWritten(app, work) {
  await settled();
  const {setMany} = app.keyValues;
  let total = 0;
  app.keyValues.setMany = entries => {
    total += Object.values(entries).join('').length;
    return setMany(entries);
  };
  await work();
  return total;
}

const times = (count, make) => Array.from({length: count}, (_, at) => make(at));

test.each([
  [
    'A Save, in a month of',
    [800, 4000],
    async count => {
      const slips = times(count, at => payment(`2027-01-0${(at % 9) + 1}`));
      const app = await startApp({seed: seedWith(slips)});
      return [app, () => save(app, payment(TODAY))];
    },
  ],
  [
    'An import, among receipts numbering',
    [64, 3000],
    async count => {
      const photo = await addPhoto(await startApp({seed: seedWith()}), 'old');
      const unlinkedReceipts = times(count, () => ({...photo, id: newId()}));
      const app = await startApp({seed: seedWith([], {}, {unlinkedReceipts})});
      let taken = 0;
      return [app, () => addPhoto(app, `new ${taken++}`)];
    },
  ],
  [
    'An autosave, among drafts numbering',
    [1, 200],
    async count => {
      const {documents} = seedWith();
      const drafts = times(count, () => typedIn(documents, payment(TODAY)));
      const app = await startApp({seed: seedWith([], {}, {drafts})});
      return [app, () => app.dispatch(keepDraft({...drafts[0]}))];
    },
  ],
])('%s %j, writes about as much for both', async (_what, counts, prepare) => {
  const written = [];
  for (const count of counts) {
    const [app, act] = await prepare(count);
    written.push(
      await charactersWritten(app, async () => {
        for (let turn = 0; turn < 64; turn++) {
          await act();
        }
      }),
    );
  }
  expect(written[1]).toBeLessThan(written[0] * 1.2);
  expect(written[1] / 64).toBeLessThan(20_000);
});
