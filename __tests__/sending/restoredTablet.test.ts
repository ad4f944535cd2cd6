import {isDefaultAccount} from '@/domain/api/firm';
import {newAccount, newSubAccount} from '@/domain/chart/editing';
import {sendableCount} from '@/domain/sending/unsent';
import {saveAccount, saveSubAccount} from '@/store/chart';
import {linkToFirm} from '@/store/firmLink';
import {cancelBatch, sendPaused} from '@/store/sending/queue';
import {saveBusiness, saveOpeningBalance} from '@/store/settings';
import {undoDeletions} from '@/store/deletions';
import {saveSlip} from '@/store/slips';
import {seedWith, slip, line, TODAY, typedIn} from '~/support/books/seeds';
import {backendOn, BACKENDS} from '../server/support/backends';
import {linkedApp, paid, refusal} from './support';

async function caughtUp(first, backup) {
  const app = await first.another(backup);
  await app.signIn();
  await app.sync();
  expect(app.state().firm.problem).toBeNull();
  return app;
}

describe.each(BACKENDS)('with %s', backend => {
  const server = backendOn(backend);

  test.each([
    ['in the backup', true, TODAY],
    ['in the backup, and of another month', true, '2026-12-01'],
    ['typed after the backup', false, TODAY],
  ])(
    'a slip deleted after its return stays out: %s',
    async (_name, inBackup, date) => {
      const first = await linkedApp(seedWith(), server);
      const early = await first.backUp();
      await first.pay('A', 1000);
      await first.pay('B', 30_000, date);
      const backup = inBackup ? await first.backUp() : early;
      await first.staff.returnBatch((await first.send()).id, 'B is private');
      await first.sync();
      await first.remove('B');
      await first.staff.acceptBatch(
        (await first.send({from: TODAY, to: TODAY})).id,
      );

      const app = await caughtUp(first, backup);
      expect([app.listed(), app.spent()]).toEqual([['1 A accepted'], 1000]);
      expect([app.books().conflicts, sendableCount(app.books())]).toEqual([
        [],
        0,
      ]);
      const removed = app.books().recovery.changes.filter(({after}) => !after);
      expect(removed).toMatchObject(
        inBackup ? [{before: {description: 'B', total: 30_000}}] : [],
      );
    },
  );

  test.each([false, true])(
    'the fiscal start by which slips were sent comes back (linking again: %s)',
    async relinks => {
      const first = await linkedApp(seedWith(), server);
      const backup = await first.backUp();
      await first.dispatch(
        saveBusiness({name: '喫茶みどり', fiscalStartMonth: 1}),
      );
      await first.pay('December', 1, '2026-12-01');
      await first.pay('January', 2);
      await first.send();

      const app = await first.another(backup);
      await app.pay('March', 3, '2026-03-01');
      await app.pay('May', 4, '2026-05-01');
      await app.signIn();
      await (relinks
        ? app.dispatch(linkToFirm(app.firm.inviteCode))
        : app.sync());
      await app.pay('new', 5);
      expect(app.books().business.fiscalStartMonth).toBe(1);
      expect(app.books().recovery.fiscalStartMonth).toBe(1);
      expect(app.listed()).toEqual([
        '1 December sent',
        '1 January sent',
        '2 March saved',
        '2 new saved',
        '3 May saved',
      ]);
    },
  );
});

test('a slip that was never sent stays deleted too, unless the deletion was undone', async () => {
  const first = await linkedApp();
  await first.pay('gone', 1, '2026-12-01');
  await first.pay('undone', 2, '2026-12-01');
  const backup = await first.backUp();
  await first.remove('gone');
  await first.dispatch(undoDeletions([await first.remove('undone')]));
  await first.pay('sent', 3);
  await first.send({from: TODAY, to: TODAY});
  expect((await caughtUp(first, backup)).listed()).toEqual([
    '2 undone saved',
    '3 sent sent',
  ]);
});

describe('a queue in a backup', () => {
  async function queuedInBackup() {
    const app = await linkedApp(seedWith([paid('a', 1)]));
    // Sending makes one round, and the test another.
    app.server.failNext('timeout', 'submitBatch');
    app.server.failNext('timeout', 'submitBatch');
    const {id} = await app.send();
    return {app, id, restore: await app.backUp()};
  }

  test('waits for the user, even if the server has barred its id', async () => {
    const {app, id, restore} = await queuedInBackup();
    await app.dispatch(cancelBatch(id));
    await restore();
    await app.restart();
    await app.sync();
    expect(app.batches()).toMatchObject([
      {status: 'queued', paused: 'restored'},
    ]);
    expect((await app.staff.inbox()).items).toEqual([]);
    await app.dispatch(sendPaused(app.batches()));
    await app.sync();
    expect(app.listed()).toEqual(['1 a sent']);
  });

  test('needs nothing if it did go', async () => {
    const {app, restore} = await queuedInBackup();
    await app.sync();
    await restore();
    await app.sync();
    expect(app.batches()).toMatchObject([{status: 'submitted'}]);
    expect(app.batches()[0].paused).toBeUndefined();
  });

  test('waits too after the system’s own restore, which brings no token', async () => {
    const {app} = await queuedInBackup();
    await app.restart();
    app.fake.token = null;
    await app.sync();
    expect(app.books().history.restored).toBe(true);
    expect(app.state().firm.asksSignIn).toBe(true);
    await app.signIn();
    await app.sync();
    expect(app.books().history.restored).toBeUndefined();
    expect((await app.staff.inbox()).items).toEqual([]);
  });
});

test('Details name what changed, from what the user last saw', async () => {
  const first = await linkedApp();
  await first.pay('a', 3300);
  const backup = await first.backUp();
  for (const amount of ['3100', '3000']) {
    await first.edit('a', {amount});
    await first.staff.returnBatch((await first.send()).id, 'again');
    await first.sync();
  }
  const app = await caughtUp(first, backup);
  expect(app.books().recovery).toMatchObject({
    added: 0,
    changes: [{before: {total: 3300}, after: {total: 3000}}],
  });
});

test.each([
  ['other', ['1 taxi sent', '3 tea saved']],
  ['books', ['1 taxi sent', '2 タクシー saved', '3 tea saved']],
])(
  'a slip that was typed again is asked about, and not sent before: %s',
  async (side, listed) => {
    const first = await linkedApp();
    const backup = await first.backUp();
    await first.pay('taxi', 2400);
    await first.send();
    await backup();
    const retyped = await first.pay('タクシー', 2400);
    await first.pay('tea', 500);
    await first.sync();
    expect(first.books().conflicts).toMatchObject([
      {kind: 'lookAlike', slip: {id: retyped.id}},
    ]);
    expect(sendableCount(first.books())).toBe(1);
    await first.answer(side);
    expect(first.listed()).toEqual(listed);
  },
);

test('a bank and its branch that were added on both sides come back as one', async () => {
  async function bankSlip(app, name, description, amount) {
    const bank = {...newAccount(app.books().accounts, 'asset', 'bank'), name};
    const branch = newSubAccount(bank.id, '本店');
    await app.dispatch(saveAccount(bank));
    await app.dispatch(saveSubAccount(branch));
    const sides = {creditAccountId: bank.id, creditSubId: branch.id};
    const typed = slip('transfer', TODAY, [
      line(728, 111, amount, description, sides),
    ]);
    await app.dispatch(saveSlip(typedIn(app.books(), typed)));
    return {bank, sides};
  }
  const first = await linkedApp();
  const backup = await first.backUp();
  const {bank, sides} = await bankSlip(first, 'みどり銀行', 'sent', 1);
  await first.send();

  const app = await first.another(backup);
  await bankSlip(app, '青葉信金', 'elsewhere', 2);
  const twin = await bankSlip(app, 'みどり 銀行', 'typed', 4);
  await app.dispatch(
    saveOpeningBalance({accountId: twin.bank.id, subAccountId: null}, '500'),
  );
  await app.signIn();
  await app.sync();
  await app.restart();
  const {accounts, subAccounts, openingBalances, summaries} = app.books();
  const banks = accounts.filter(({id}) => !isDefaultAccount(id));
  expect(banks.map(({name}) => name)).toEqual(['青葉信金', 'みどり 銀行']);
  expect(new Set(accounts.map(({code}) => code)).size).toBe(accounts.length);
  expect(
    subAccounts.filter(({accountId}) => accountId === bank.id),
  ).toHaveLength(1);
  expect(app.find('typed').lines[0]).toMatchObject(sides);
  expect(summaries['2027-01'].credits[bank.id]).toBe(5);
  expect(openingBalances).toContainEqual({
    accountId: bank.id,
    subAccountId: null,
    amount: 500,
  });
  expect((await app.send()).status).toBe('submitted');
});

describe('a damaged old month', () => {
  const OLD = {from: '2020-01-01', to: TODAY};
  const withOldSlip = () =>
    linkedApp(seedWith([paid('old', 1, '2020-05-05'), paid('a', 2)]));
  async function damage(app) {
    const {values} = app.keyValues;
    for (const key of values.keys()) {
      values.set(
        key,
        key.includes('slips/2020-05') ? 'damaged' : values.get(key),
      );
    }
    await app.restart();
  }

  test.each([
    ['acceptBatch', 'accepted'],
    ['returnBatch', 'sent'],
  ])('stops nothing when %s concerns it', async (decide, status) => {
    const app = await withOldSlip();
    const {id} = await app.send(OLD);
    await damage(app);
    await app.staff[decide](id, 'note');
    await app.sync();
    await app.pay('b', 3);
    await app.send(OLD);
    expect(app.state().firm.problem).toBeNull();
    expect(app.listed()).toEqual([`1 a ${status}`, '2 b sent']);
  });

  test('fails a queued batch that needs it, and the rest of that batch can go', async () => {
    const app = await withOldSlip();
    app.server.failNext('offline');
    app.server.failNext('offline');
    await app.send(OLD);
    await damage(app);
    await app.sync();
    expect(app.batches()).toMatchObject([
      {problem: {code: 'firm.monthDamaged'}},
    ]);
    expect(await app.send(OLD)).toMatchObject({
      status: 'submitted',
      slipCount: 1,
    });
    await expect(app.send(OLD)).rejects.toEqual(refusal('firm.nothingToSend'));
  });

  test('is named by catching up, which brings in the rest', async () => {
    const app = await withOldSlip();
    const restore = await app.backUp();
    await app.send(OLD);
    await restore();
    await damage(app);
    await app.sync();
    expect(app.listed()).toEqual(['1 a sent']);
    expect(app.books().recovery.unplaced).toMatchObject([{description: 'old'}]);
  });
});
