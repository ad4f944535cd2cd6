import {findAccount} from '@/domain/chart/account';
import {newAccount, newSubAccount} from '@/domain/chart/editing';
import {newId} from '@/domain/id';
import {emptyLine, newDraft} from '@/domain/slips/draft';
import {
  addPhraseList,
  deleteFromChart,
  saveAccount,
  saveSubAccount,
  saveSubAccounts,
} from '@/store/chart';
import {edit} from '@/store/edit';
import {account, line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';

const [used, spare] = ['本店', '支店'].map(name =>
  newSubAccount(account(737), name),
);
let app;

beforeEach(async () => {
  // Years ago, and in and out alike, so that no total shows the sub-account.
  const slips = [
    slip('payment', '2019-05-01', [
      line(737, 111, 500, '', {debitSubId: used.id}),
    ]),
    slip('receipt', '2019-05-02', [
      line(111, 737, 500, '', {creditSubId: used.id}),
    ]),
  ];
  const openingBalances = [
    {accountId: account(241), subAccountId: null, amount: 9},
  ];
  app = await startApp({
    seed: seedWith(slips, {}, {subAccounts: [used, spare], openingBalances}),
  });
});

const remove = id => app.dispatch(deleteFromChart(id));
const change = (code, fields) =>
  app.dispatch(
    saveAccount({...findAccount(app.books(), account(code)), ...fields}),
  );

test('what a slip in a month still on disk uses cannot be deleted', async () => {
  expect(app.books().months['2019-05']).toBeUndefined();
  await expect(remove(account(737))).rejects.toThrow('chart.usedOnSlips');
  await expect(remove(used.id)).rejects.toThrow('chart.usedOnSlips');
  await remove(spare.id);
  expect(app.books().subAccounts).toEqual([used]);
});

test('nor what a draft, a balance or a type of slip needs', async () => {
  const draft = newDraft(app.books(), 'payment', TODAY);
  const lines = [{...emptyLine(draft.preset), debitAccountId: account(749)}];
  await app.dispatch(edit(() => ({drafts: [{...draft, lines}]})));
  await expect(remove(account(749))).rejects.toThrow('chart.usedInDraft');
  await expect(remove(account(241))).rejects.toThrow('chart.hasOpeningBalance');
  await expect(remove(account(612))).rejects.toThrow('chart.lastOfRole');
});

test('an account goes with its sub-accounts and phrases, and Undo brings all back', async () => {
  const added = {
    ...newAccount(app.books().accounts, 'revenue'),
    name: 'JCBカード',
  };
  await app.dispatch(saveAccount(added));
  await app.dispatch(saveSubAccount(newSubAccount(added.id, '社長')));
  await app.dispatch(addPhraseList(added.id, [{text: '年会費'}]));
  const lists = () =>
    ['accounts', 'subAccounts', 'phrases'].map(name => app.books()[name]);
  const before = lists();
  const undo = await remove(added.id);
  expect(JSON.stringify(lists())).not.toContain(added.id);
  await undo();
  await undo();
  expect(lists()).toEqual(before);
});

test('a category is corrected, unless slips or a balance rest on it', async () => {
  await change(737, {category: 'liability'});
  expect(findAccount(app.books(), account(737)).category).toBe('liability');
  await expect(change(241, {category: 'expense'})).rejects.toThrow(
    'chart.hasOpeningBalance',
  );
  await expect(change(111, {role: 'bank'})).rejects.toThrow('chart.roleInUse');
});

test('pasted sub-accounts are added once, and a short code means one of them', async () => {
  const names = [
    {text: '本店'},
    {text: '倉庫', shortCode: 'ｓ１'},
    {text: '倉 庫'},
  ];
  expect(await app.dispatch(saveSubAccounts(account(737), names))).toBe(1);
  await expect(
    app.dispatch(
      saveSubAccount({...spare, id: newId(), name: '車庫', shortCode: 'S1'}),
    ),
  ).rejects.toThrow('chart.codeTaken');
});
