import {newAccount, newSubAccount} from '@/domain/chart/editing';
import {postingName} from '@/domain/chart/account';
import {saveAccount, saveSubAccount} from '@/store/chart';
import {linkToFirm} from '@/store/firmLink';
import {replaceBooks} from '@/store/opening';
import {register} from '@/store/session';
import {keepDraft, saveSlip} from '@/store/slips';
import {createFakeFirm} from '@/services/firmApi/fake/createFakeFirm';
import {seedWith, typedIn} from '~/support/books/seeds';
import {withActors} from '~/support/standIns/testServer';
import {ADDRESS, linkedApp, payment} from './support';

const oneSlip = () => linkedApp(seedWith([payment('a')]));
const listed = app =>
  app
    .slips()
    .map(slip => `${slip.number} ${slip.lines[0].description} ${slip.status}`)
    .sort();

test('slips, receipts and accounts sent since the backup come back', async () => {
  const app = await oneSlip();
  const restore = app.backUp();
  const account = {
    ...newAccount(app.books().accounts, 'expense'),
    name: '試作費',
  };
  const sub = newSubAccount(account.id, '菓子');
  await app.dispatch(saveAccount(account));
  await app.dispatch(saveSubAccount(sub));
  const photo = await app.photograph();
  const draft = typedIn(app.books(), payment('b'));
  Object.assign(draft.lines[0], {
    debitAccountId: account.id,
    debitSubId: sub.id,
  });
  await app.dispatch(saveSlip({...draft, receiptIds: [photo.id]}));
  await app.staff.acceptBatch((await app.send()).id);
  await app.add('c');
  await app.staff.returnBatch((await app.send()).id, '金額を確認');

  await restore();
  await app.sync();
  await app.restart();
  expect(listed(app)).toEqual(['1 a accepted', '2 b accepted', '3 c returned']);
  expect(app.find('c').returnNote).toBe('金額を確認');
  expect(app.fake.disk.get(app.find('b').receipts[0].localPath)).toEqual(
    photo.body,
  );
  expect(postingName(app.books(), account.id, sub.id, 'ja')).toBe(
    '試作費 / 菓子',
  );
  expect(app.books().recovery).toEqual({
    batches: 2,
    added: 2,
    renumbered: [],
    setAside: [],
  });
  expect((await app.add('d')).number).toBe(4);
});

test('a sent number that was given out again moves on, and the queue stops for a check', async () => {
  const app = await oneSlip();
  const restore = app.backUp();
  await app.add('b');
  await app.send();
  await app.add('c');
  await app.send();

  await restore();
  const {id} = await app.add('new');
  expect(await app.send()).toMatchObject({status: 'submitted', slipCount: 1});
  expect(app.batches()[0].problem).toEqual({code: 'firm.overtaken'});
  expect(listed(app)).toEqual([
    '1 a sent',
    '2 b sent',
    '3 c sent',
    '4 new saved',
  ]);
  expect(app.books().recovery.renumbered).toMatchObject([
    {id, oldNumber: 2, number: 4},
  ]);
  expect((await app.staff.inbox()).items).toHaveLength(2);
});

test('the firm’s copy replaces an older one, wherever its date was', async () => {
  const app = await oneSlip();
  const restore = app.backUp();
  await app.edit('a', 'corrected', {date: '2026-05-01'});
  await app.send();
  await restore();
  await app.sync();
  expect(listed(app)).toEqual(['1 corrected sent']);
  expect(app.books().drafts).toEqual([]);
});

test('later work on a sent slip becomes its unsaved changes, with its new receipt', async () => {
  const app = await oneSlip();
  const restore = app.backUp();
  const {id} = await app.send();
  await restore();
  const photo = await app.photograph();
  await app.edit('a', 'later', {date: '2026-05-01', receiptIds: [photo.id]});
  await app.sync();
  expect(listed(app)).toEqual(['1 a sent']);
  expect(app.books().recovery.setAside).toHaveLength(1);

  await app.staff.returnBatch(id, 'please');
  await app.sync();
  await app.dispatch(saveSlip(app.books().drafts[0]));
  expect(listed(app)).toEqual(['1 later saved']);
  expect(app.find('later').receipts).toMatchObject([{id: photo.id}]);
});

test('later work on a returned slip stays in place', async () => {
  const app = await oneSlip();
  const restore = app.backUp();
  await app.staff.returnBatch((await app.send()).id, 'please');
  await restore();
  await app.edit('a', 'later');
  await app.sync();
  expect(listed(app)).toEqual(['1 later saved']);
});

test('a draft that was since saved and sent cannot become a second slip', async () => {
  const app = await linkedApp();
  const draft = typedIn(app.books(), payment('a'));
  await app.dispatch(keepDraft(draft));
  const restore = app.backUp();
  await app.dispatch(saveSlip({...draft, date: '2026-05-01'}));
  await app.send();
  await restore();
  await app.sync();
  expect(app.books().drafts[0].savedDate).toBe('2026-05-01');
  await expect(app.dispatch(saveSlip(draft))).rejects.toMatchObject({
    code: 'slip.sent',
  });
});

test('a receipt that the books have is linked, not downloaded; one on another slip stays there', async () => {
  const app = await linkedApp();
  const [free, taken] = [await app.photograph(), await app.photograph()];
  const restore = app.backUp();
  await app.add('a', {receiptIds: [free.id, taken.id]});
  await app.send();
  await restore();
  await app.add('other', {receiptIds: [taken.id]});
  await app.sync();
  const [first, second] = app.find('a').receipts;
  expect(first.id).toBe(free.id);
  expect(second.localPath).not.toBe(taken.localPath);
  expect(app.find('other').receipts).toMatchObject([{id: taken.id}]);
  expect(app.books().unlinkedReceipts).toEqual([]);
  expect(app.calls.filter(call => call === 'media')).toHaveLength(1);
});

test('nothing is sent until catching up has finished, and numbers are safe before that', async () => {
  const app = await linkedApp();
  const restore = app.backUp();
  await app.add('a', {receiptIds: [(await app.photograph()).id]});
  await app.send();
  await restore();
  app.server.failNext('offline', 'media');
  await app.sync();
  expect(app.slips()).toEqual([]);
  expect((await app.add('b')).number).toBe(2);
  app.server.failNext('offline', 'media');
  app.server.failNext('offline', 'media');
  await app.send();
  expect((await app.staff.inbox()).items).toHaveLength(1);
});

test('a slip comes back without its file only when the server has lost the file', async () => {
  const app = await linkedApp();
  const restore = app.backUp();
  await app.add('a', {receiptIds: [(await app.photograph()).id]});
  await app.send();
  await restore();
  app.server.failNext(403, 'media');
  await app.sync();
  expect(listed(app)).toEqual([]);
  app.server.failNext(404, 'media');
  await app.sync();
  expect(listed(app)).toEqual(['1 a sent']);
});

test('a backup from before the link learns of it', async () => {
  const app = await oneSlip();
  await app.send();
  const {business} = app.books();
  const unlinked = seedWith(
    [],
    {},
    {business: {...business, linkStatus: 'none', firmId: null}},
  );
  await app.dispatch(replaceBooks(async () => unlinked.documents));
  await app.sync();
  expect(app.books().business).toEqual(business);
  expect(listed(app)).toEqual(['1 a sent']);
});

test('other books get nothing of this login’s', async () => {
  const app = await oneSlip();
  await app.send();
  await app.dispatch(replaceBooks(async () => seedWith().documents));
  await app.sync();
  expect(app.state().firm.problem.code).toBe('api.otherBooks');
  expect([app.slips(), app.batches()]).toEqual([[], []]);
});

test('a waiting batch that the server has lost is released', async () => {
  const app = await oneSlip();
  await app.send();
  const fresh = withActors(createFakeFirm());
  const {inviteCode} = await fresh.createFirm();
  app.server.api = fresh.api;
  await app.dispatch(register(ADDRESS, {...app.login, inviteCode}));
  await app.dispatch(linkToFirm(inviteCode));
  expect(app.batches()).toMatchObject([
    {status: 'failed', problem: {code: 'firm.lost'}},
  ]);
  expect(listed(app)).toEqual(['1 a saved']);
});
