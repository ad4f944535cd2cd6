import fc from 'fast-check';
import {balanceAfter} from '@/domain/balances';
import {postingName} from '@/domain/chart/account';
import {byId} from '@/domain/memo';
import {withheldFrom} from '@/domain/readyMade/payments';
import {readGiven} from '@/domain/readyMade/reading';
import {
  blankGiven,
  isEntered,
  rememberedOf,
} from '@/domain/readyMade/remembering';
import {waysToPay} from '@/domain/slips/paidFrom';
import {taxByCategory} from '@/domain/tax';
import {i18n} from '@/i18n';
import {lineWords} from '@/screens/slips/readyMade/lineWords';
import {addCard, makeReadyMade} from '@/store/readyMade';
import {deleteSlip, saveSlip} from '@/store/slips';
import {account, line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';

const ONE_DAY = {from: TODAY, to: TODAY};
const YEAR = {from: '2026-01-01', to: '2026-12-31'};
const SOLE = {entityType: 'sole', fiscalStartMonth: 1};
const PAY = {
  employee: '従業員A',
  gross: '320,000',
  incomeTax: '6750',
  socialInsurance: '４４，８２０',
  residentTax: '¥15,200',
  employmentInsurance: '1800円',
};

const given = (kind, values) => ({...blankGiven(kind), values});

async function enter(app, kind, values, period = ONE_DAY, language = 'ja') {
  const words = lineWords({t: i18n.getFixedT(language), language});
  const [{id}] = await app.dispatch(
    makeReadyMade([given(kind, values)], period, words),
  );
  const saved = await app.dispatch(saveSlip(byId(app.books().drafts).get(id)));
  const name = (accountId, subId) =>
    postingName(app.books(), accountId, subId, 'ja');
  const rows = saved.lines.map(each => [
    name(each.debitAccountId, each.debitSubId),
    name(each.creditAccountId, each.creditSubId),
    each.amount,
    each.taxCategory,
  ]);
  return {...saved, rows};
}

const start = (slips = [], answers = {}) =>
  startApp({seed: seedWith(slips, answers)});

test('payroll pays the net from the bank, and puts each deduction on its sub-account', async () => {
  const {rows, lines} = await enter(await start(), 'payroll', {
    ...PAY,
    payFor: 'monthBefore',
  });
  expect(rows).toEqual([
    ['給料手当', '普通預金', 251_430, 'outOfScope'],
    ['給料手当', '預り金 / 源泉所得税', 6750, 'outOfScope'],
    ['給料手当', '預り金 / 社会保険料', 44_820, 'outOfScope'],
    ['給料手当', '預り金 / 住民税', 15_200, 'outOfScope'],
    ['給料手当', '預り金 / 雇用保険料', 1800, 'outOfScope'],
  ]);
  expect(lines[0].description).toBe('12月分給与 従業員A');
});

test('payroll is remembered over a restart, without its one-off refund, and knows its month', async () => {
  let app = await start();
  const saved = await enter(app, 'payroll', {
    ...PAY,
    commute: '9000',
    refund: '12000',
  });
  expect(saved.lines).toHaveLength(7);
  expect(balanceAfter(app.books(), account(121), TODAY)).toBe(-263_430);
  app = await app.restart();
  const [kept] = rememberedOf(app.books(), 'payroll');
  expect(kept.values).toMatchObject({...PAY, commute: '9000'});
  expect(kept.values.refund).toBeUndefined();
  expect(isEntered(app.books(), kept, TODAY)).toBe(true);
  expect(isEntered(app.books(), kept, '2027-02-25')).toBe(false);
  await app.dispatch(deleteSlip(saved));
  expect(isEntered(app.books(), kept, TODAY)).toBe(false);
});

test('the deductions keep their sub-accounts in another language', async () => {
  const app = await start();
  await enter(app, 'payroll', PAY);
  await enter(app, 'payroll', {...PAY, employee: '従業員Ａ'}, ONE_DAY, 'en');
  expect(app.books().subAccounts).toHaveLength(4);
  expect(rememberedOf(app.books(), 'payroll')).toHaveLength(1);
});

test.each([
  [
    'received',
    {customer: '青木商事', billed: '110000', arrived: '109560'},
    [
      ['普通預金', '売掛金 / 青木商事', 109_560, 'outOfScope'],
      ['支払手数料', '売掛金 / 青木商事', 440, 'taxable10'],
    ],
  ],
  [
    'fee',
    {payee: '税理士', billTotal: '110000', taxApart: '10000'},
    [
      ['支払報酬', '普通預金', 99_790, 'taxable10'],
      ['支払報酬', '預り金 / 源泉所得税', 10_210, 'taxable10'],
    ],
  ],
  [
    'fee',
    {payee: '税理士', billTotal: '165万', taxApart: '150,000'},
    [
      ['支払報酬', '普通預金', 1_445_800, 'taxable10'],
      ['支払報酬', '預り金 / 源泉所得税', 204_200, 'taxable10'],
    ],
  ],
  [
    'loan',
    {paid: '52340', interest: '2340'},
    [
      ['長期借入金', '普通預金', 50_000, 'outOfScope'],
      ['支払利息', '普通預金', 2340, 'exempt'],
    ],
  ],
  [
    'loan',
    {paid: '50000', interest: '0'},
    [['長期借入金', '普通預金', 50_000, 'outOfScope']],
  ],
  [
    'card',
    {card: 'JCB', settled: '48,210'},
    [['未払金 / JCB', '普通預金', 48_210, 'outOfScope']],
  ],
  [
    'cashCount',
    {yen10000: '9', yen1000: '９枚', yen500: '1'},
    [['現金過不足', '現金', 500, 'outOfScope']],
  ],
  [
    'cashCount',
    {yen10000: '10', yen1: '3'},
    [['現金', '現金過不足', 3, 'outOfScope']],
  ],
])('%s %j', async (kind, values, rows) => {
  expect((await enter(await start(), kind, values)).rows).toEqual(rows);
});

test('a fee paid in cash is still one bill for the tax, and a count makes a cash slip', async () => {
  const app = await start();
  const fee = await enter(app, 'fee', {
    payee: '講師',
    billTotal: '110000',
    taxApart: '10000',
    paidFrom: account(111),
  });
  expect([...taxByCategory(fee.lines)]).toEqual([['taxable10', 10_000]]);
  expect((await enter(app, 'cashCount', {yen100: '2'})).type).toBe('payment');
  expect(balanceAfter(app.books(), account(111), TODAY)).toBe(200);
});

test('the household share keeps each rate, and is not moved twice', async () => {
  const app = await start(
    [
      slip('payment', '2026-03-01', [line(737, 111, 100_001)]),
      slip('payment', '2026-04-01', [
        line(737, 111, 50_003, '', {taxCategory: 'exempt'}),
      ]),
      slip('receipt', '2026-05-01', [line(111, 737, 1000)]),
      slip('payment', TODAY, [line(737, 111, 70_000)]),
    ],
    SOLE,
  );
  const values = {sharedAccount: account(737), privatePercent: '３０％'};
  const moved = await enter(app, 'household', values, YEAR);
  expect(moved.date).toBe('2026-12-31');
  expect(moved.rows).toEqual([
    ['事業主貸', '地代家賃', 29_700, 'taxable10'],
    ['事業主貸', '地代家賃', 15_001, 'exempt'],
  ]);
  await expect(enter(app, 'household', values, YEAR)).rejects.toMatchObject({
    code: 'readyMade.nothingToMove',
  });
  const less = await enter(
    app,
    'household',
    {...values, privatePercent: '20'},
    YEAR,
  );
  expect(less.rows.map(row => [row[0], row[2]])).toEqual([
    ['地代家賃', 9900],
    ['地代家賃', 5001],
  ]);
});

test.each([
  ['payroll', {...PAY, gross: '60000'}, 'overGross'],
  ['payroll', {gross: '60000'}, 'missing'],
  ['received', {billed: '100', arrived: '101'}, 'overBilled'],
  ['fee', {payee: 'A', billTotal: '110000', taxApart: '100000'}, 'taxTooLarge'],
  ['loan', {paid: '100', interest: '101'}, 'overPaid'],
  ['cashCount', {yen10000: '10'}, 'cashAgrees'],
  ['cashCount', {}, 'missing'],
  ['cashCount', {yen10000: '1.5'}, 'notACount'],
])('%s %j is refused, and nothing is stored', async (kind, values, code) => {
  const app = await start();
  const before = app.books();
  await expect(enter(app, kind, values)).rejects.toMatchObject({
    code: `readyMade.${code}`,
  });
  expect(app.books()).toBe(before);
});

test('each card has its own shortcut, and an unpaid bill has none', async () => {
  const app = await start();
  const cards = () =>
    waysToPay(app.books())
      .filter(from => from.way === 'card')
      .map(from => from.sub?.name);
  expect(cards()).toEqual([undefined]);
  await app.dispatch(addCard('ビュー'));
  await enter(app, 'card', {card: '楽天', settled: '100'});
  await enter(app, 'card', {card: 'ﾋﾞｭｰ', settled: '100'});
  expect(cards()).toEqual(['ビュー', '楽天']);
});

test('withholding equals the exact formula, and a payslip always adds up to its gross', async () => {
  const books = (await start()).books();
  const yen = fc.integer({min: 0, max: 200_000});
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 9_999_999_999}),
      fc.array(yen, {minLength: 5, maxLength: 5}),
      (base, parts) => {
        const over = BigInt(Math.max(base - 1_000_000, 0));
        expect(BigInt(withheldFrom(base))).toBe(
          ((BigInt(base) + over) * 1021n) / 10_000n,
        );
        const ids = [
          'incomeTax',
          'socialInsurance',
          'residentTax',
          'employmentInsurance',
          'commute',
        ];
        const values = Object.fromEntries(
          ids.map((id, at) => [id, String(parts[at])]),
        );
        const {plan} = readGiven(
          given('payroll', {...values, gross: '1000000'}),
          {books, period: ONE_DAY},
        );
        expect(plan.lines.reduce((total, each) => total + each.amount, 0)).toBe(
          1_000_000,
        );
      },
    ),
    {seed: 14},
  );
});

test('a month’s household share after the year’s says that it would put money back', async () => {
  const rents = ['11', '12'].map(month =>
    slip('transfer', `2026-${month}-25`, [line(737, 121, 100_000)]),
  );
  const app = await start(rents, SOLE);
  const values = {privatePercent: '30'};
  await enter(app, 'household', values, YEAR);
  const period = {from: '2026-12-01', to: '2026-12-31'};
  const {plan} = readGiven(given('household', values), {
    books: app.books(),
    period,
  });
  expect(plan.results.at(-1)).toEqual(['privateShare', -30_000]);
  expect(plan.doubt.code).toBe('readyMade.movedMore');
});
