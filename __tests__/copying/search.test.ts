import fc from 'fast-check';
import {loadedMonths} from '@/domain/books';
import {draftsFoundBy, isFoundBy} from '@/domain/copying/search';
import {newId} from '@/domain/id';
import {matcher, searchKey} from '@/domain/search/match';
import {SLIP_TYPES} from '@/domain/slips/slip';
import {en, ja} from '@/i18n/slip';
import {searchSlips} from '@/store/copying';
import {account, line, seedWith, slip, typedIn} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';

const branch = {
  id: newId(),
  accountId: account(121),
  name: 'ﾐﾄﾞﾘ銀行',
  hidden: false,
};
const SLIPS = {
  taxi: slip(
    'payment',
    '2027-01-05',
    [line(726, 111, 3300, 'タクシー代 ＡＢＣ交通')],
    {number: 12},
  ),
  shop: slip(
    'payment',
    '2027-01-04',
    [line(728, 111, 5000, '電池'), line(725, 111, 700, 'お茶')],
    {number: 11},
  ),
  december: slip(
    'transfer',
    '2026-12-25',
    [line(737, 121, 120_000, '12月分 家賃', {creditSubId: branch.id})],
    {number: 2},
  ),
  november: slip(
    'transfer',
    '2026-11-25',
    [line(737, 121, 110_000, '１１月分　家賃', {creditSubId: branch.id})],
    {number: 1},
  ),
  old: slip(
    'payment',
    '2019-06-01',
    [line(728, 111, 98_000, '冷蔵庫 (中古) c++')],
    {number: 40},
  ),
};
const seed = seedWith(Object.values(SLIPS), {}, {subAccounts: [branch]});
const nameOf = found =>
  Object.keys(SLIPS).find(name => SLIPS[name].id === found.id);
const search = (app, query, more = {}) =>
  new Promise<any>(resolve =>
    app.dispatch(
      searchSlips({query, ...more}, found => found.done && resolve(found)),
    ),
  );

test.each([
  ['たくしー', 'taxi'],
  ['takushi', 'taxi'],
  ['ﾀｸｼ', 'taxi'],
  ['abc', 'taxi'],
  ['shoumou', 'shop old'],
  ['supplies', 'shop old'],
  ['737', 'december november'],
  ['みどり', 'december november'],
  ['家賃　11月', 'november'],
  ['電池 お茶', 'shop'],
  ['3300', 'taxi'],
  ['￥３，３００', 'taxi'],
  ['3,300円', 'taxi'],
  ['¥3,300-', 'taxi'],
  ['12万', 'december'],
  ['700', 'shop'],
  ['5700', 'shop'],
  ['3000-5000', 'taxi shop'],
  ['5000 ～ 3000', 'taxi shop'],
  ['3000 to 4000', 'taxi'],
  ['0-1000', 'shop'],
  ['10万～', 'december november'],
  ['～1000', 'shop'],
  ['11万円以上', 'december november'],
  ['> 110000', 'december'],
  ['700未満', ''],
  ['700円以下', 'shop'],
  ['No.12', 'taxi'],
  ['no. 12', 'taxi'],
  ['#40', 'old'],
  ['(中古) c++', 'old'],
  ['1/5', 'taxi'],
  ['１２月２５日', 'december'],
  ['2019/6/1', 'old'],
  ['2018-06-01', ''],
  ['R8.11.25 家賃', 'november'],
  ['出金 12', 'taxi'],
  ['振替2', 'december'],
  ['振替 1', 'november'],
  ['出金 2', ''],
  ['出金伝票 No.40', 'old'],
  ['Transfer slip No. 2', 'december'],
  ['出金 3300', 'taxi'],
  ['[', ''],
  ['家賃 3300', ''],
])('%s finds: %s', async (query, names) => {
  const {slips} = await search(await startApp({seed}), query);
  expect(slips.map(nameOf).join(' ')).toBe(names);
});

test('repeats collapse, the latest first, and an empty query leaves old years on disk', async () => {
  const app = await startApp({seed});
  const {repeats} = await search(app, ' ', {groupsRepeats: true});
  expect(repeats.map(each => each.map(nameOf))).toEqual([
    ['taxi'],
    ['shop'],
    ['december', 'november'],
  ]);
  expect(loadedMonths(app.books())).not.toContain('2019-06');
});

test('an old month that cannot be read is reported, with what was found before it', async () => {
  const app = await startApp({seed});
  app.keyValues.getMany = () => Promise.reject(new Error('disk'));
  const {slips, problem} = await search(app, 'supplies');
  expect(slips.map(nameOf)).toEqual(['shop']);
  expect(problem.code).toMatch(/^storage\./);
});

test('what a further condition hides is counted', async () => {
  const only = each => each.type === 'sales';
  expect(await search(await startApp({seed}), '家賃', {only})).toMatchObject({
    slips: [],
    hidden: 2,
  });
});

test('drafts are found by their words, amounts and dates', () => {
  const drafts = [SLIPS.taxi, SLIPS.shop].map(each =>
    typedIn(seed.documents, each),
  );
  const found = query =>
    draftsFoundBy(seed.documents, query, drafts).map(nameOf);
  expect(['takushi', '5700', '1/4', '出金', '家賃'].map(found)).toEqual([
    ['taxi'],
    ['shop'],
    ['shop'],
    ['taxi', 'shop'],
    [],
  ]);
});

test.each([en, ja])(
  'every type is found by the label that the books print',
  ({type: names}) => {
    for (const type of SLIP_TYPES) {
      const one = slip(type, '2027-01-05', [line(726, 121, 500)], {number: 7});
      expect(
        SLIP_TYPES.filter(other =>
          isFoundBy(seed.documents, `${names[other]} 7`, one),
        ),
      ).toEqual([type]);
    }
  },
);

test('a long month is searched whole, newest first', async () => {
  const slips = Array.from({length: 450}, (_, at) =>
    slip('payment', '2027-01-05', [
      line(726, 111, 1, at % 50 ? '㈱ﾊﾞｽ' : '電車'),
    ]),
  );
  const found = await search(await startApp({seed: seedWith(slips)}), '電車');
  expect(found.slips.map(each => each.number)).toEqual([
    401, 351, 301, 251, 201, 151, 101, 51, 1,
  ]);
});

test('a search that is stopped reports nothing more', async () => {
  const app = await startApp({seed});
  const report = jest.fn();
  app.dispatch(searchSlips({query: '冷蔵庫'}, report))();
  report.mockClear();
  await search(app, '冷蔵庫');
  expect(report).not.toHaveBeenCalled();
});

test('words are found exactly where the pick-lists’ matcher finds them', () => {
  const text = fc
    .array(fc.constantFrom(...'カ か ｶ ン ー k a n ( 𠮷 吉'.split(' '), ' '), {
      maxLength: 7,
    })
    .map(parts => parts.join(''));
  const noChart = {accounts: [], subAccounts: []};
  fc.assert(
    fc.property(text, text, (description, query) => {
      const one = slip('payment', '2027-01-05', [
        line(726, 111, 1, description),
      ]);
      expect(isFoundBy(noChart, query, one)).toBe(
        matcher(query)?.matches(searchKey(description)) ?? true,
      );
    }),
    {seed: 4, numRuns: 1500},
  );
});
