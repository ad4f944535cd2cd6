import {balanceAfterSlip, lookAlike} from '@/domain/entry/warnings';
import {draftOf} from '@/domain/slips/draft';
import {account, line, seedWith, slip, typedIn} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';

const paid = (date, amount, code = 726, from = 111) =>
  slip(from === 111 ? 'payment' : 'transfer', date, [line(code, from, amount)]);
const fare = paid('2027-01-04', 210);
const start = async () =>
  (
    await startApp({
      seed: seedWith([fare, paid('2027-01-06', 500)], {cash: 1000}),
    })
  ).books();

test('the balance is that at the close of the slip’s own day', async () => {
  const books = await start();
  const after = each =>
    balanceAfterSlip(books, typedIn(books, each), undefined);
  expect(after(paid('2027-01-03', 100))).toMatchObject({balance: 900});
  expect(after(paid('2027-01-06', 290))).toMatchObject({
    balance: 0,
    overdrawn: false,
  });
  expect(after(paid('2027-01-06', 291))).toMatchObject({
    balance: -1,
    overdrawn: true,
  });
  expect(after(paid('2027-01-06', 50, 728, 112))).toMatchObject({
    account: {id: account(112)},
    balance: -50,
  });
  expect(after(paid('2027-01-06', 50, 728, 121))).toBeUndefined();
});

test('a saved slip that is edited or moved counts once', async () => {
  const books = await start();
  const on = date =>
    balanceAfterSlip(books, {...draftOf(books, fare), date}, fare)?.balance;
  expect(['2027-01-02', '2027-01-04', '2027-01-06'].map(on)).toEqual([
    790, 790, 290,
  ]);
});

test('a look-alike has the same date, amount and account, and is another slip', async () => {
  const books = await start();
  const twinOf = each => lookAlike(books, typedIn(books, each))?.id;
  expect(twinOf(paid('2027-01-04', 210))).toBe(fare.id);
  for (const other of [
    fare,
    paid('2027-01-05', 210),
    paid('2027-01-04', 220),
    paid('2027-01-04', 210, 728),
  ]) {
    expect(twinOf(other)).toBeUndefined();
  }
});
