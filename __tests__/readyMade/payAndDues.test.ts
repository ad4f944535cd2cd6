import {draftReadyMade} from '@/domain/readyMade/drafting';
import {payeeKey} from '@/domain/readyMade/payees';
import {blankGiven, isEntered} from '@/domain/readyMade/remembering';
import {draftFor} from '@/domain/recurring/schedule';
import {i18n} from '@/i18n';
import {lineWords} from '@/screens/slips/readyMade/lineWords';
import {AUTUMN, bank, booksWith} from '../recurring/support';

const employee = (name, more = {}) => ({
  ...blankGiven('payroll'),
  values: {employee: name, gross: '300000', incomeTax: '6750', ...more},
});

function draftPay(it, day, given, language = 'ja') {
  const words = lineWords({t: i18n.getFixedT(language), language});
  const period = {from: day, to: day};
  const {change, drafts} = draftReadyMade(it.books, [given], period, words);
  it.change(change);
  return drafts[0];
}

const typedByHand = (...names) =>
  names.flatMap(name =>
    AUTUMN.map(month =>
      bank(`${month}-25`, 712, 280_000, `${+month.slice(5)}月分 給料 ${name}`),
    ),
  );

test.each([
  ['12月分給与 佐藤 花子', '佐藤　花子'],
  ['佐藤さん 令和8年１２月分 アルバイト代', '佐藤'],
  ['12月分源泉所得税 従業員1', '従業員１'],
  ['December income tax May Lee', 'May Lee'],
  ['May pay April', 'April'],
])('“%s” is the pay of %s', (description, name) =>
  expect(payeeKey(description)).toBe(payeeKey(name)),
);

test.each(['ja', 'en'])(
  'ready-made pay in %s settles that employee’s card alone, and marks it while a draft',
  language => {
    const it = booksWith(typedByHand('林', '小林'));
    const draft = draftPay(it, '2027-01-25', employee('林'), language);
    expect(
      it.dues().filter(due => draftFor(it.books.drafts, due)),
    ).toHaveLength(1);
    it.save(draft);
    expect(it.cards()).toEqual(['2027-01-25 1月分 給料 小林']);
  },
);

test('pay from a card, or a draft of it, is entered for payroll in its own month', () => {
  const it = booksWith(typedByHand('小林'));
  const entered = (name, day) => isEntered(it.books, employee(name), day);
  expect(entered('小林', '2026-11-25')).toBe(true);
  expect(entered('小林', '2027-01-25')).toBe(false);
  const proposal = it.proposal(it.dues()[0]);
  it.change({drafts: [proposal]});
  expect(entered('小林', '2027-01-25')).toBe(true);
  it.save(proposal);
  expect(entered('小林', '2027-01-25')).toBe(true);
  expect(entered('林', '2027-01-25')).toBe(false);
});

test('December’s refund settles December, and is not offered in January', () => {
  const it = booksWith([], '2026-12-20');
  for (const month of ['09', '10', '11']) {
    it.save(draftPay(it, `2026-${month}-25`, employee('林')));
  }
  expect(it.cards()).toEqual(['2026-12-25 12月分給与 林']);
  it.save(draftPay(it, '2026-12-25', employee('林', {refund: '18000'})));
  expect(it.cards()).toEqual([]);
  const [january] = it.on('2027-01-06').dues();
  expect(it.proposal(january).lines.map(line => line.amount)).toEqual([
    '293,250',
    '6,750',
  ]);
});

test('a small extra payment in other words is asked about', () => {
  const it = booksWith(typedByHand('林'));
  it.add(bank('2027-01-25', 712, 5000, '林さん 給与'));
  expect(it.cards()).toEqual(['2027-01-25 1月分 給料 林 ?']);
});
