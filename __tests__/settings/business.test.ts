import {newId} from '@/domain/id';
import {moneyBalances} from '@/domain/settings/openingBalances';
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

test('an opening balance is set as typed, cleared by an empty field, and refused when unclear', async () => {
  const set = (code, typed) =>
    app.dispatch(
      saveOpeningBalance({accountId: account(code), subAccountId: null}, typed),
    );
  await set(121, '▲１２万');
  await set(112, '¥3,000');
  await set(111, '');
  await expect(set(112, '1,23')).rejects.toThrow('typing.amountCommas');
  const {accounts, openingBalances} = (await app.restart()).books();
  expect(
    moneyBalances(accounts, openingBalances).map(each => each.amount),
  ).toEqual([0, 3000, -120_000, 0]);
});

test('a hidden account is listed only with a balance, and a sub-account’s has its own row', () => {
  const accounts = app
    .books()
    .accounts.map(each => ({...each, hidden: each.id !== account(121)}));
  const ofSub = {accountId: account(121), subAccountId: newId(), amount: 5};
  expect(
    moneyBalances(accounts, [...app.books().openingBalances, ofSub]),
  ).toEqual([
    {accountId: account(111), subAccountId: null, amount: 100_000},
    {accountId: account(121), subAccountId: null, amount: 0},
    ofSub,
  ]);
});
