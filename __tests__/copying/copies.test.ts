import {balanceAfter} from '@/domain/balances';
import {lineFits, movedCopy, reversalOf} from '@/domain/copying/copies';
import {
  dayOffers,
  referenceOffer,
  wordsMovedBy,
  wordsOffer,
} from '@/domain/copying/help';
import {favouritesOf, refreshFavourites} from '@/domain/copying/shortcuts';
import {copyOf, draftOf} from '@/domain/slips/draft';
import {findReversal, reverses} from '@/domain/slips/reversal';
import {pinSlip} from '@/store/copying';
import {undoDeletions} from '@/store/deletions';
import {deleteSlip, saveSlip} from '@/store/slips';
import {account, line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';

const chart = seedWith().documents;
const paid = (date, ...texts) =>
  slip(
    'payment',
    date,
    texts.map(text => line(737, 111, 5000, text)),
  );
const texts = draft => draft.lines.map(each => each.description);
const reworded = (draft, at, description) => ({
  ...draft,
  lines: draft.lines.map((each, index) =>
    index === at ? {...each, description} : each,
  ),
});

describe('moving period words', () => {
  const source = paid('2026-12-25', '11月分 水道', '12月分 家賃', '手数料');
  const copy = copyOf(chart, source, TODAY);

  test('is offered once, and moves every line', () => {
    const offer = wordsOffer(copy, source);
    expect(offer).toMatchObject({from: '11月', to: '12月'});
    expect(texts(offer.draft)).toEqual(['12月分 水道', '1月分 家賃', '手数料']);
    expect(wordsOffer(offer.draft, source)).toBeNull();
    expect(wordsOffer(offer.draft, source, offer.months)).toBeNull();
  });

  test('keeps what the user added, and leaves a month that they chose', () => {
    const edited = reworded(
      reworded(copy, 0, '3月分 水道'),
      1,
      '12月分 家賃 更新料込',
    );
    expect(texts(wordsOffer(edited, source).draft)).toEqual([
      '3月分 水道',
      '1月分 家賃 更新料込',
      '手数料',
    ]);
  });

  test('is still offered after the line above was removed', () => {
    expect(
      texts(wordsOffer({...copy, lines: copy.lines.slice(1)}, source).draft),
    ).toEqual(['1月分 家賃', '手数料']);
  });

  test('follows a date that changes afterwards', () => {
    const {draft, months} = wordsOffer(copy, source);
    expect(
      texts(wordsOffer({...draft, date: '2027-02-01'}, source, months).draft),
    ).toEqual(['1月分 水道', '2月分 家賃', '手数料']);
  });

  test('is not offered within the source’s month', () => {
    expect(wordsOffer({...copy, date: '2026-12-28'}, source)).toBeNull();
  });
});

test.each([
  ['2026-12-25', '2027-01-06', ['2027-01-25']],
  ['2026-12-06', '2027-01-06', []],
  ['2027-01-31', '2027-02-06', ['2027-02-28']],
  ['2026-11-30', '2027-01-06', ['2027-01-30', '2027-01-31']],
])('a copy of %s dated %s is offered %j', (from, date, days) => {
  const source = paid(from, '');
  expect(dayOffers(copyOf(chart, source, date), source)).toEqual(days);
});

test('only the source’s invoice numbers are offered for removal', () => {
  const source = paid('2026-12-25', '請求書 No.322 青葉商事', 'Piano 5');
  const copy = copyOf(chart, source, TODAY);
  expect(texts(referenceOffer(copy, source).draft)).toEqual([
    '請求書 青葉商事',
    'Piano 5',
  ]);
  expect(referenceOffer(reworded(copy, 0, '請求書 No.340'), source)).toBeNull();
});

test('a line fits a slip whose fixed side it has', () => {
  expect(
    ['payment', 'receipt', 'purchase', 'transfer'].map((type: any) =>
      lineFits(chart, type, line(612, 111, 1)),
    ),
  ).toEqual([true, false, true, true]);
});

test('a reversal brings every balance back, and is not taken for a copy', async () => {
  const sent = slip(
    'payment',
    '2026-12-25',
    [line(728, 111, 3000, '電池'), line(725, 111, 700, 'あ'.repeat(60))],
    {status: 'sent'},
  );
  const app = await startApp({seed: seedWith([sent])});
  const draft = reversalOf(app.books(), sent, TODAY, '取消');
  expect([
    reverses(draft, sent),
    reverses(copyOf(chart, sent, TODAY), sent),
  ]).toEqual([true, false]);
  const saved = await app.dispatch(saveSlip(draft));
  expect([saved.type, ...texts(saved)]).toEqual([
    'transfer',
    '取消 電池',
    'あ'.repeat(60),
  ]);
  expect(
    [111, 728, 725].map(code =>
      balanceAfter(app.books(), account(code), TODAY),
    ),
  ).toEqual([100_000, 0, 0]);
});

describe('a slip is reversed once', () => {
  const sale = slip(
    'sales',
    '2019-06-01',
    [line(111, 511, 9000, 'あ'.repeat(60))],
    {status: 'accepted'},
  );
  const reverse = (app, source = sale) =>
    app.dispatch(saveSlip(reversalOf(app.books(), source, TODAY, '取消')));

  test('however long its description, and after a restart', async () => {
    const first = await startApp({seed: seedWith([sale])});
    const reversal = await reverse(first);
    const app = await first.restart();
    await expect(reverse(app)).rejects.toMatchObject({
      code: 'copy.alreadyReversed',
      values: {number: reversal.number},
    });
    expect(findReversal(app.books().months, sale).id).toBe(reversal.id);
    expect(balanceAfter(app.books(), account(111), TODAY)).toBe(100_000);
  });

  test('and again only when that reversal has gone, which Undo cannot then double', async () => {
    const app = await startApp({seed: seedWith([sale])});
    const deleted = await app.dispatch(deleteSlip(await reverse(app)));
    const second = await reverse(app);
    await expect(app.dispatch(undoDeletions([deleted]))).rejects.toThrow(
      /alreadyReversed/,
    );
    await reverse(app, second);
    expect(findReversal(app.books().months, sale)).toBeUndefined();
  });
});

test('one Undo brings back several deletions from one month, with their numbers', async () => {
  const slips = ['A', 'B', 'C'].map(text => paid(TODAY, text));
  const app = await startApp({seed: seedWith(slips)});
  const deletions = [];
  for (const each of slips) {
    deletions.push(await app.dispatch(deleteSlip(each)));
  }
  await app.dispatch(undoDeletions(deletions));
  const {months} = (await app.restart()).books();
  expect(months['2027-01'].map(each => [each.number, ...texts(each)])).toEqual([
    [1, 'A'],
    [2, 'B'],
    [3, 'C'],
  ]);
});

test('a favourite follows its slip to another month, and keeps that when the month is on disk', async () => {
  const pinned = paid('2026-12-25', '会費');
  const app = await startApp({seed: seedWith([pinned])});
  await app.dispatch(pinSlip(pinned, true));
  const draft = draftOf(chart, pinned);
  await app.dispatch(
    saveSlip({
      ...draft,
      date: TODAY,
      lines: [{...draft.lines[0], amount: '7000'}],
    }),
  );
  expect(favouritesOf(app.books())[0].lines[0].amount).toBe(7000);
  const refreshed = refreshFavourites(app.books());
  expect(favouritesOf({...refreshed, months: {}})[0].lines[0].amount).toBe(
    7000,
  );
});

test('a favourite from years ago is there after a restart, without its month or its lock', async () => {
  const old = {
    ...paid('2019-06-01', '町内会費'),
    status: 'accepted' as const,
    batchId: 'b',
  };
  const app = await startApp({seed: seedWith([old])});
  await app.dispatch(pinSlip(old, true));
  const books = (await app.restart()).books();
  expect(books.months['2019-06']).toBeUndefined();
  expect(
    favouritesOf(books).map(each => [each.batchId, ...texts(each)]),
  ).toEqual([[undefined, '町内会費']]);
});

test('a copy that came with its words moved offers to move them again with its date', () => {
  const source = paid('2026-12-25', '12月分 家賃');
  const copy = movedCopy(chart, source, '2027-01-25', 1);
  const later = {...copy, date: '2027-02-25'};
  expect(
    texts(wordsOffer(later, source, wordsMovedBy(copy, source)).draft),
  ).toEqual(['2月分 家賃']);
  expect(wordsMovedBy(copyOf(chart, source, TODAY), source)).toBe(0);
});

test('a hidden account goes on a reversal, which has to undo that account, but not on a copy', async () => {
  const source = {...paid(TODAY, '家賃'), status: 'accepted'};
  const seed = seedWith([source]);
  seed.documents.accounts = chart.accounts.map(each => ({
    ...each,
    hidden: each.id === account(737),
  }));
  const app = await startApp({seed});
  await expect(
    app.dispatch(saveSlip(copyOf(chart, source, TODAY))),
  ).rejects.toThrow(/hiddenAccount/);
  const saved = await app.dispatch(
    saveSlip(reversalOf(chart, source, TODAY, '取消')),
  );
  expect(saved.lines[0].creditAccountId).toBe(account(737));
});
