import {newId} from '@/domain/id';
import {balanceAfter} from '@/domain/balances';
import {openingRows} from '@/domain/settings/openingBalances';
import {saveBusiness, saveOpeningBalance} from '@/store/settings';
import {deleteSlip} from '@/store/slips';
import {payment, save} from '../storage/support';
import {account, seedWith, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';

let app;
beforeEach(async () => {
  app = await startApp({seed: seedWith()});
});

test('the fiscal start can change until a number is used, even by a slip since deleted', async () => {
  const change = (name, fiscalStartMonth) =>
    app.dispatch(saveBusiness({name, fiscalStartMonth}));
  await change('店', 10);
  await app.dispatch(deleteSlip(await save(app, payment(TODAY))));
  await expect(change('店', 4)).rejects.toThrow('settings.fiscalStartFixed');
  await expect(change('　', 10)).rejects.toThrow('chart.nameMissing');
  await change(' 新しい店 ', 10);
  expect((await app.restart()).books().business).toMatchObject({
    name: '新しい店',
    fiscalStartMonth: 10,
  });
});

const balancesIn = books =>
  openingRows(books)
    .filter(row => row.amount)
    .map(row => [row.account.code, row.amount]);

test('an opening balance is set as typed, cleared by an empty field, and refused when unclear', async () => {
  const set = (code, typed) =>
    app.dispatch(
      saveOpeningBalance({accountId: account(code), subAccountId: null}, typed),
    );
  await set(121, '▲１２万');
  await set(112, '¥3,000');
  await set(111, '');
  await expect(set(112, '1,23')).rejects.toThrow('typing.amountCommas');
  await set(311, '50,000');
  const books = (await app.restart()).books();
  expect(balancesIn(books)).toEqual([
    ['112', 3000],
    ['121', -120_000],
    ['311', 50_000],
  ]);
  expect(balanceAfter(books, account(311), '2027-01-31')).toBe(-50_000);
});

test('every asset and liability is offered with its sub-accounts, and a hidden one only with a balance', () => {
  const books = app.books();
  expect(new Set(openingRows(books).map(row => row.account.category))).toEqual(
    new Set(['asset', 'liability']),
  );
  const accounts = books.accounts.map(each => ({
    ...each,
    hidden: each.id !== account(151),
  }));
  const subAccounts = [false, true].map(hidden => ({
    id: newId(),
    accountId: account(151),
    name: hidden ? '井上工業' : '青木商事',
    hidden,
  }));
  expect(
    openingRows({...books, accounts, subAccounts}).map(row => [
      row.sub?.name ?? row.account.code,
      row.amount,
    ]),
  ).toEqual([
    ['111', 100_000],
    ['151', 0],
    ['青木商事', 0],
  ]);
});
