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
import {ADDRESS, linkedApp, payment, refusal} from './support';

const oneSlip = () => linkedApp(seedWith([payment('a')]));

test('slips, receipts and accounts sent since the backup come back', async () => {
  const app = await oneSlip();
  const restore = await app.backUp();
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
  expect(app.listed()).toEqual([
    '1 a accepted',
    '2 b accepted',
    '3 c returned',
  ]);
  expect(app.find('c').returnNote).toBe('金額を確認');
  expect(app.fake.disk.get(app.find('b').receipts[0].localPath)).toEqual(
    photo.body,
  );
  expect(postingName(app.books(), account.id, sub.id, 'ja')).toBe(
    '試作費 / 菓子',
  );
  expect(app.books().recovery).toMatchObject({
    batches: 2,
    added: 2,
    accounts: ['試作費'],
    renumbered: [],
    setAside: [],
  });
  expect((await app.add('d')).number).toBe(4);
});

test('a sent number that was given out again moves on, and the queue stops for a check', async () => {
  const first = await oneSlip();
  const backup = await first.backUp();
  await first.add('b');
  await first.send();
  await first.add('c');
  await first.send();

  const app = await first.another(backup);
  const {id} = await app.pay('new', 5);
  await app.signIn();
  expect(await app.send()).toMatchObject({status: 'submitted', slipCount: 1});
  expect(app.batches()[0].problem).toEqual({code: 'firm.overtaken'});
  expect(app.listed()).toEqual([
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
  const restore = await app.backUp();
  await app.edit('a', 'corrected', {date: '2026-05-01'});
  await app.send();
  await restore();
  await app.sync();
  expect(app.listed()).toEqual(['1 corrected sent']);
  expect(app.books().drafts).toEqual([]);
});

test('later work on a sent slip stands, unsent, and goes once the firm returns its copy', async () => {
  const app = await oneSlip();
  const restore = await app.backUp();
  const {id} = await app.send();
  await restore();
  const photo = await app.photograph();
  await app.edit('a', 'later', {date: '2026-05-01', receiptIds: [photo.id]});
  await app.sync();
  expect(app.listed()).toEqual(['1 later saved']);
  expect(app.books().conflicts).toMatchObject([
    {kind: 'firmAside', other: {lines: [{description: 'a'}]}},
  ]);
  await expect(app.send()).rejects.toEqual(refusal('firm.nothingToSend'));
  await expect(app.answer('books')).rejects.toEqual(
    refusal('firm.underReview'),
  );

  await app.staff.returnBatch(id, 'please');
  await app.sync();
  expect(app.books().conflicts).toEqual([]);
  await app.send();
  expect(app.listed()).toEqual(['1 later sent']);
  expect(app.find('later').receipts).toMatchObject([{id: photo.id}]);
});

test('later work on a returned slip stays in place', async () => {
  const app = await oneSlip();
  const restore = await app.backUp();
  await app.staff.returnBatch((await app.send()).id, 'please');
  await restore();
  await app.edit('a', 'later');
  await app.sync();
  expect(app.listed()).toEqual(['1 later saved']);
});

describe('a draft in the backup that was since saved and sent', () => {
  async function restoredWithDraft() {
    const app = await linkedApp();
    const draft = typedIn(app.books(), payment('unfinished'));
    await app.dispatch(keepDraft(draft));
    const restore = await app.backUp();
    const lines = [{...draft.lines[0], description: 'finished'}];
    await app.dispatch(saveSlip({...draft, lines, date: '2026-05-01'}));
    await app.send();
    await restore();
    return {app, draft};
  }

  test('is the older, and goes', async () => {
    const {app, draft} = await restoredWithDraft();
    await app.sync();
    expect(app.listed()).toEqual(['1 finished sent']);
    expect(app.books().drafts).toEqual([]);
    expect(app.books().recovery).toMatchObject({
      setAside: [],
      oldDrafts: [{id: draft.id}],
    });
  });

  test('is kept if it has been typed into again, and cannot become a second slip', async () => {
    const {app, draft} = await restoredWithDraft();
    await app.dispatch(keepDraft({...draft, date: '2027-01-05'}));
    await app.sync();
    expect(app.books().drafts[0].savedDate).toBe('2026-05-01');
    expect(app.books().recovery.setAside).toMatchObject([{id: draft.id}]);
    await expect(app.dispatch(saveSlip(draft))).rejects.toEqual(
      refusal('slip.sent'),
    );
  });
});

test('a receipt that the books have is linked, not downloaded; one on another slip stays there', async () => {
  const app = await linkedApp();
  const [free, taken] = [await app.photograph(), await app.photograph()];
  const restore = await app.backUp();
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

test('until catching up has finished it says so, nothing is sent, and numbers are safe', async () => {
  const app = await linkedApp();
  const restore = await app.backUp();
  await app.add('a', {receiptIds: [(await app.photograph()).id]});
  await app.send();
  await restore();
  app.server.failNext('offline', 'media');
  await app.sync();
  expect(app.slips()).toEqual([]);
  expect(app.books().recovery.unfinished).toBe(true);
  expect((await app.add('b')).number).toBe(2);
  app.server.failNext('offline', 'media');
  app.server.failNext('offline', 'media');
  await app.send();
  expect((await app.staff.inbox()).items).toHaveLength(1);
  await app.sync();
  expect(app.books().recovery.unfinished).toBeUndefined();
});

test('a slip comes back without its file only when the server has lost the file', async () => {
  const app = await linkedApp();
  const restore = await app.backUp();
  await app.add('a', {receiptIds: [(await app.photograph()).id]});
  await app.send();
  await restore();
  app.server.failNext(403, 'media');
  await app.sync();
  expect(app.listed()).toEqual([]);
  app.server.failNext(404, 'media');
  await app.sync();
  expect(app.listed()).toEqual(['1 a sent']);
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
  expect(app.listed()).toEqual(['1 a sent']);
});

test('other books get nothing of this login’s', async () => {
  const app = await oneSlip();
  await app.send();
  await app.dispatch(replaceBooks(async () => seedWith().documents));
  await app.sync();
  expect(app.state().firm.problem.code).toBe('api.otherBooks');
  expect([app.slips(), app.batches()]).toEqual([[], []]);
});

describe('on a new server', () => {
  async function movedTo(firmName) {
    const app = await oneSlip();
    await app.staff.acceptBatch((await app.send()).id);
    await app.add('b');
    await app.send();
    const fresh = withActors(createFakeFirm());
    const {inviteCode} = await fresh.createFirm(firmName);
    app.server.api = fresh.api;
    await app.dispatch(register(ADDRESS, {...app.login, inviteCode}));
    await app.dispatch(linkToFirm(inviteCode));
    return app;
  }

  test('the same firm has lost everything', async () => {
    const app = await movedTo(undefined);
    expect(app.batches().map(batch => batch.paused)).toEqual(['lost', 'lost']);
  });

  test('another firm is offered only what the first had not accepted', async () => {
    const app = await movedTo('若葉税理士法人');
    expect(app.batches().map(batch => batch.paused)).toEqual([
      undefined,
      'lost',
    ]);
    expect(app.listed()).toEqual(['1 a accepted', '2 b saved']);
  });
});
