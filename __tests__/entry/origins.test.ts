import {BAND} from '@/domain/entry/cells';
import {draftAfter} from '@/domain/entry/nextSlip';
import {newId} from '@/domain/id';
import {copyOf, draftOf, withInferredOrigins} from '@/domain/slips/draft';
import {taxCategoryOf} from '@/domain/slips/lineTax';
import {isChosen} from '@/domain/slips/origins';
import {chooseTax, markNoInvoice} from '@/screens/slips/entry/form/lineActions';
import {account, line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {
  formOf,
  keyIn,
  keyInAt,
  lineOf,
  openForm,
  pickPastLine,
  reopen,
  restarted,
  saveForm,
} from './support';

const [aoki, inoue] = ['青木商事', '井上工業'].map(name => ({
  id: newId(),
  accountId: account(151),
  name,
  hidden: false,
}));
const paper = slip('payment', '2026-12-01', [line(728, 111, 3300, '用紙')]);
const tea = slip('payment', '2026-12-01', [
  line(717, 111, 1080, '山田屋', {taxCategory: 'reduced8'}),
]);
const soldTo = ({id, name}) =>
  slip('sales', '2026-12-02', [
    line(151, 511, 9900, `${name} 納品`, {debitSubId: id}),
  ]);
const start = () =>
  startApp({
    seed: seedWith(
      [
        paper,
        tea,
        soldTo(aoki),
        soldTo(inoue),
        slip('transfer', '2026-12-03', [line(731, 121, 8000, '電気代')]),
      ],
      {},
      {subAccounts: [aoki, inoue]},
    ),
  });
const taxOf = form => taxCategoryOf(form.books(), lineOf(form));
const changeAccount = (form, name) => keyInAt(form, 'debitAccountId', name);

test.each([112, 312, 323])(
  'a past entry leaves account %i, which the user chose under New, also after a restart',
  async code => {
    const app = await start();
    const opened = openForm(app, 'transfer', {creditAccountId: account(code)});
    for (const form of [opened, restarted(app, opened)]) {
      pickPastLine(form, '電気代');
      expect(lineOf(form)).toMatchObject({
        debitAccountId: account(731),
        creditAccountId: account(code),
      });
    }
  },
);

describe('a tax that the app filled in follows the account', () => {
  test('on a slip saved with no record of it, its copy, and their stored drafts', async () => {
    const app = await start();
    const books = app.books();
    const unrecorded = draft => ({
      ...draft,
      lines: draft.lines.map(each => ({...each, filledBy: undefined})),
    });
    const drafts = [draftOf(books, paper), copyOf(books, paper, TODAY)];
    for (const draft of [
      ...drafts,
      ...drafts.map(each => withInferredOrigins(books, unrecorded(each))),
    ]) {
      const form = formOf(app, draft);
      changeAccount(form, '租税公課');
      expect(taxOf(form)).toBe('outOfScope');
    }
  });

  test('on a slip that took it from a past entry and was saved', async () => {
    const app = await start();
    const form = openForm(app, 'payment');
    pickPastLine(form, '山田屋');
    keyIn(form, '540');
    const again = reopen(app, await saveForm(app, form));
    expect(taxOf(again)).toBe('reduced8');
    changeAccount(again, '消耗品費');
    expect(taxOf(again)).toBe('taxable10');
  });

  test('but not the way of paying', async () => {
    const form = openForm(await start(), 'transfer');
    pickPastLine(form, '山田屋');
    keyInAt(form, 'creditAccountId', '121');
    expect(taxOf(form)).toBe('reduced8');
  });
});

test('a tax that the user chose stays, even one that was the default', async () => {
  const app = await start();
  const form = openForm(app, 'payment');
  keyIn(form, '728', '印紙と封筒', '500');
  chooseTax(form, 0, 'taxable10');
  const saved = await saveForm(app, form);
  for (const again of [
    reopen(app, saved),
    formOf(app, copyOf(app.books(), saved, TODAY)),
  ]) {
    changeAccount(again, '租税公課');
    expect(taxOf(again)).toBe('taxable10');
  }
  const unrecorded = reopen(app, tea);
  changeAccount(unrecorded, '会議費');
  expect(taxOf(unrecorded)).toBe('reduced8');
});

test('a second past entry replaces all that the first brought', async () => {
  const app = await start();
  const sale = openForm(app, 'sales');
  pickPastLine(sale, '青木');
  const resumed = restarted(app, sale);
  pickPastLine(resumed, '井上');
  expect(lineOf(resumed)).toMatchObject({
    description: '井上工業 納品',
    debitSubId: inoue.id,
  });
  const payment = openForm(app, 'payment');
  pickPastLine(payment, '山田屋');
  pickPastLine(payment, '用紙');
  expect(lineOf(payment).debitAccountId).toBe(account(728));
  expect(taxOf(payment)).toBe('taxable10');
});

test('“None” is a choice of sub-account too', async () => {
  const form = openForm(await start(), 'sales');
  keyInAt(form, 'debitAccountId', '151');
  form.choose(form.state.pickItems.chips.find(({sub}) => sub === null));
  pickPastLine(form, '青木');
  expect(lineOf(form).debitSubId).toBeNull();
});

test('the next line of a sale is paid as the one above, and is not saved while it is empty', async () => {
  const app = await start();
  const form = openForm(app, 'sales');
  keyInAt(form, 'debitAccountId', '151');
  keyIn(form, '青木', '部品', '1000', '送料', '500');
  expect(isChosen(lineOf(form, 1), 'debitAccountId')).toBe(false);
  const {lines} = await saveForm(app, form);
  expect(lines.map(each => [each.debitAccountId, each.debitSubId])).toEqual([
    [account(151), aoki.id],
    [account(151), aoki.id],
  ]);
  expect(draftAfter(app.books(), form.state.draft).preset.debitAccountId).toBe(
    account(111),
  );
});

test('a name typed in the band blocks Save until it is settled', async () => {
  const form = openForm(await start(), 'sales');
  keyIn(form, 'ランチ', '900');
  keyInAt(form, 'creditSubId', '催事', BAND);
  expect(await form.submit()).toBeUndefined();
  expect(form.state.cell).toEqual({line: BAND, field: 'creditSubId'});
  form.type('');
  expect(await form.submit()).toBeDefined();
});

test('the no-invoice mark is saved on a taxed purchase alone, and is copied', async () => {
  const app = await start();
  const form = openForm(app, 'payment');
  keyIn(form, '728', '野菜', '1100', '租税公課', '印紙', '200');
  markNoInvoice(form, 0, true);
  markNoInvoice(form, 1, true);
  const saved = await saveForm(app, form);
  expect(saved.lines.map(each => each.noInvoice)).toEqual([true, undefined]);
  expect(copyOf(app.books(), saved, TODAY).lines[0].noInvoice).toBe(true);
});

test('a tax that a word settled outlasts an added word, and goes with the word', async () => {
  const form = openForm(await start(), 'payment');
  keyIn(form, '交際費', '香典');
  expect(taxOf(form)).toBe('outOfScope');
  keyInAt(form, 'description', '手土産の花');
  expect(taxOf(form)).toBe('taxable10');
  pickPastLine(form, '山田屋', 1);
  keyInAt(form, 'description', '山田屋 来客用', 1);
  expect(lineOf(form, 1).taxCategory).toBe('reduced8');
});

test('the mark comes back with its description, unless the user takes it off', async () => {
  const app = await start();
  const first = openForm(app, 'payment');
  keyIn(first, '726', '個人タクシー', '1500');
  markNoInvoice(first, 0, true);
  await saveForm(app, first);
  const second = openForm(app, 'payment');
  keyIn(second, '726', '個人タクシー');
  expect(lineOf(second).noInvoice).toBe(true);
  markNoInvoice(second, 0, false);
  pickPastLine(second, '個人タクシー');
  expect(lineOf(second).noInvoice).toBe(false);
});
