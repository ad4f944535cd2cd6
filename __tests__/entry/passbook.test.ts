import {draftAfter} from '@/domain/entry/nextSlip';
import {passbookDraft} from '@/domain/entry/passbook';
import {balanceAfterSlip} from '@/domain/entry/warnings';
import {chooseDirection} from '@/screens/slips/entry/form/slipActions';
import {line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {
  activeCellOf,
  formOf,
  keyIn,
  keyInAt,
  pickPastLine,
  saveForm,
} from './support';

const moved = (debit, credit, words, type = 'transfer') =>
  slip(type as 'transfer', '2026-12-01', [line(debit, credit, 1000, words)]);

/** Bank A has the history; the passbook is B's unless told otherwise. */
async function open(code = '122') {
  const banks = [
    {name: 'A銀行', balance: 0},
    {name: 'B銀行', balance: 50_000},
  ];
  const app = await startApp({
    seed: seedWith(
      [
        moved(731, 121, '電気代'),
        moved(121, 151, '青木商事 入金'),
        moved(111, 121, '現金引出', 'receipt'),
      ],
      {banks},
    ),
  });
  const {accounts} = app.books();
  const bank = accounts.find(each => each.code === code);
  const codeOf = id => accounts.find(each => each.id === id).code;
  const save = async form =>
    (await saveForm(app, form)).lines
      .map(
        each =>
          `${codeOf(each.debitAccountId)}/${codeOf(each.creditAccountId)}`,
      )
      .join(' ');
  return {
    app,
    save,
    form: formOf(app, passbookDraft(app.books(), TODAY, bank.id)),
  };
}

test('an expense once paid from another bank goes out of this one', async () => {
  const {app, form, save} = await open();
  pickPastLine(form, '電気代');
  expect(activeCellOf(form)).toBe('1 amount');
  keyIn(form, '8000');
  expect(
    balanceAfterSlip(app.books(), form.state.draft, undefined).balance,
  ).toBe(42_000);
  expect(await save(form)).toBe('731/122');
});

test('a known description brings its direction, slip after slip', async () => {
  const {app, save, form: first} = await open('121');
  let form = first;
  for (const [words, accounts] of [
    ['青木', '121/151'],
    ['電気代', '731/121'],
    ['現金引出', '111/121'],
    ['青木', '121/151'],
  ]) {
    pickPastLine(form, words);
    keyIn(form, '100');
    expect(await save(form)).toBe(accounts);
    form = formOf(app, draftAfter(app.books(), form.state.draft));
  }
  expect(
    balanceAfterSlip(app.books(), form.state.draft, undefined).balance,
  ).toBe(-1000);
});

test('a direction that the user chose stays, as for a refund', async () => {
  const {form, save} = await open('121');
  chooseDirection(form, 'debit');
  pickPastLine(form, '電気代');
  keyIn(form, '300');
  expect(await save(form)).toBe('121/731');
});

test('revenue comes in, and a second line may go the other way', async () => {
  const {form, save} = await open('121');
  keyInAt(form, 'debitAccountId', '受取利息');
  expect(activeCellOf(form)).toBe('1 description');
  keyIn(form, '利息', '12');
  pickPastLine(form, '電気代', 1);
  keyIn(form, '300');
  expect(await save(form)).toBe('121/811 731/121');
});
