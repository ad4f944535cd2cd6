import {withPayment, withType} from '@/domain/entry/changingType';
import {draftAfter} from '@/domain/entry/nextSlip';
import {newId} from '@/domain/id';
import {draftOf} from '@/domain/slips/draft';
import {SLIP_TYPES} from '@/domain/slips/slip';
import {
  changePayment,
  changeType,
} from '@/screens/slips/entry/form/slipActions';
import {account, line, seedWith, slip} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {reopen, saveForm} from './support';

const chart = seedWith().documents;
const codeOf = id => chart.accounts.find(each => each.id === id)?.code ?? '-';
const outline = ({type, lines}) =>
  [
    type,
    ...lines.map(
      each => `${codeOf(each.debitAccountId)}/${codeOf(each.creditAccountId)}`,
    ),
  ].join(' ');
const draft = text => {
  const [type, ...pairs] = text.split(' ');
  const lines = pairs.map(pair => {
    const [debit, credit] = pair.split('/').map(Number);
    return line(debit, credit, 1000, '品');
  });
  return draftOf(chart, slip(type, '2027-01-05', lines));
};

test.each([
  ['payment 728/111', 'transfer 728/111'],
  ['payment 728/111', 'purchase 612/111'],
  ['payment 151/111', 'receipt 111/151'],
  ['receipt 111/812', 'sales 111/511'],
  ['sales 151/511', 'receipt 111/511'],
  ['sales 151/511', 'purchase 612/-'],
  ['transfer 728/121', 'payment 728/111'],
  ['transfer 111/121', 'receipt 111/121'],
  ['transfer 121/812', 'sales 121/511'],
])('%s becomes %s', (before, after) => {
  expect(outline(withType(chart, draft(before), after.split(' ')[0]))).toBe(
    after,
  );
});

test.each([
  ['payment 728/111 726/111', 312, 'transfer 728/312 726/312'],
  ['transfer 728/312', 111, 'payment 728/111'],
  ['transfer 121/151', 111, 'receipt 111/151'],
  ['receipt 111/151', 121, 'transfer 121/151'],
  ['sales 111/511', 151, 'sales 151/511'],
  ['transfer 712/121 712/315', 111, 'transfer 712/111 712/315'],
])('%s, paid through %i, becomes %s', (before, code, after) => {
  expect(outline(withPayment(chart, draft(before), account(code), null))).toBe(
    after,
  );
});

const receipt = () => ({
  id: newId(),
  source: 'scan',
  mime: 'image/jpeg',
  capturedAt: '2027-01-05T00:00:00.000Z',
});

test('every change of type keeps descriptions, amounts and receipts', () => {
  const before = {...draft('payment 728/111 726/111'), receiptIds: [newId()]};
  for (const type of SLIP_TYPES) {
    expect(withType(chart, before, type)).toMatchObject({
      receiptIds: before.receiptIds,
      lines: before.lines.map(({id}) => ({
        id,
        description: '品',
        amount: '1,000',
      })),
    });
  }
});

test('a saved slip takes its new type’s next number, and its old one is not used again', async () => {
  const paid = slip('payment', '2027-01-05', [line(728, 111, 500)]);
  const other = slip('transfer', '2027-01-04', [line(731, 121, 900)]);
  const app = await startApp({seed: seedWith([other, paid])});
  const form = reopen(app, paid);
  changePayment(form, account(121), null);
  const saved = await saveForm(app, form);
  expect(saved).toMatchObject({id: paid.id, type: 'transfer', number: 2});
  const again = reopen(app, saved);
  changeType(again, 'payment');
  expect(await saveForm(app, again)).toMatchObject({
    type: 'payment',
    number: 2,
  });
  expect(app.books().months['2027-01']).toHaveLength(2);
});

test('after a slip begun from a receipt, the next takes the first that no draft has', () => {
  const [held, first, second] = [receipt(), receipt(), receipt()];
  const saved = draft('payment 728/111');
  const books = {
    ...chart,
    unlinkedReceipts: [held, first, second],
    drafts: [{...saved, receiptIds: [held.id]}],
  } as never;
  expect(draftAfter(books, {...saved, fromReceipt: true}).receiptIds).toEqual([
    first.id,
  ]);
  expect(draftAfter(books, saved).receiptIds).toEqual([]);
});
