import {KEPT_BATCHES, pausedBatches} from '@/domain/sending/batchLog';
import {lockOf} from '@/domain/slips/slip';
import {cancelBatch, sendPaused} from '@/store/sending/queue';
import {seedWith} from '~/support/books/seeds';
import {backUpServer} from '~/support/standIns/serverBackup';
import {backendOn} from '../server/support/backends';
import {heldByFirm, linkedApp} from './support';

const server = backendOn('SQLite');
const lostOn = app => pausedBatches(app.books().history, 'lost');

async function sendLost(app) {
  await app.dispatch(sendPaused(lostOn(app)));
  await app.sync();
  expect(app.state().firm.problem).toBeNull();
}

/** The server is back at the time when 3,300 yen waited, or had just been returned. */
async function correctedThenRestored({afterReturn = false} = {}) {
  const app = await linkedApp(seedWith(), server);
  await app.pay('lunch', 3300);
  const {id} = await app.send();
  let restoreServer = backUpServer(server.dataDir);
  await app.staff.returnBatch(id, '金額を確認');
  restoreServer = afterReturn ? backUpServer(server.dataDir) : restoreServer;
  await app.sync();
  await app.edit('lunch', {amount: '3000'});
  await app.staff.acceptBatch((await app.send()).id);
  await app.sync();
  restoreServer();
  return {app, id};
}

test.each([false, true])(
  'the tablet keeps its correction, says that the batch is lost, and sends it again (after the return: %s)',
  async afterReturn => {
    const {app, id} = await correctedThenRestored({afterReturn});
    await app.sync();
    await app.restart();
    await app.sync();
    expect([app.spent(), app.listed()]).toEqual([3000, ['1 lunch saved']]);
    expect(lostOn(app)).toMatchObject([{slipCount: 1, total: 3000}]);
    expect(await app.staff.batch(id)).toMatchObject({
      status: 'returned',
      note: '金額を確認',
    });
    expect((await app.staff.batch(id)).returnedByClient).toBe(
      afterReturn ? undefined : true,
    );
    expect(await heldByFirm(app)).toEqual([]);
    await sendLost(app);
    expect(await heldByFirm(app)).toEqual(['1 lunch 3000']);
    expect([app.books().recovery, app.books().conflicts]).toEqual([null, []]);
  },
);

test.each([
  ['books', 3000, ['1 lunch 3300', '1 undo lunch 3300', '2 lunch 3000']],
  ['other', 3300, ['1 lunch 3300']],
])(
  'if staff accept the old amount first, the tablet keeps its own and asks: %s',
  async (side, spent, held) => {
    const {app, id} = await correctedThenRestored();
    await app.staff.acceptBatch(id);
    await app.sync();
    expect([app.spent(), app.books().conflicts.length]).toEqual([3000, 1]);
    await app.answer(side);
    await app.send().catch(() => {});
    expect([app.spent(), await heldByFirm(app)]).toEqual([spent, held]);
  },
);

test('a lost batch keeps its slips locked until it is sent or cancelled, and its files go again', async () => {
  const app = await linkedApp(seedWith(), server);
  const restoreServer = backUpServer(server.dataDir);
  const photo = await app.photograph();
  await app.add('a', {receiptIds: [photo.id]});
  await app.staff.acceptBatch((await app.send()).id);
  await app.add('b');
  await app.send();
  restoreServer();
  await app.sync();
  expect(app.slips().map(lockOf)).toEqual(['queued', 'queued']);
  await app.dispatch(cancelBatch(lostOn(app)[1].id));
  await sendLost(app);
  expect(app.listed()).toEqual(['1 a sent', '2 b saved']);
  const {bytes} = await app.staff.media(app.find('a').receipts[0].remoteKey);
  expect(Buffer.from(bytes)).toEqual(photo.body);
});

test('an acceptance stands until the restored server returns the batch, which loses it', async () => {
  const app = await linkedApp(seedWith(), server);
  await app.add('a');
  const {id} = await app.send();
  const restoreServer = backUpServer(server.dataDir);
  await app.staff.acceptBatch(id);
  await app.sync();
  restoreServer();
  await app.sync();
  expect(app.listed()).toEqual(['1 a accepted']);
  await app.staff.returnBatch(id, 'a second thought');
  await app.sync();
  expect(lostOn(app)).toMatchObject([{note: 'a second thought'}]);
  await sendLost(app);
  expect(await heldByFirm(app)).toEqual(['1 a 1000']);
});

test('batches too old for the log are missed too', async () => {
  const app = await linkedApp(seedWith(), server);
  let restoreServer;
  for (let turn = 0; turn < KEPT_BATCHES + 5; turn++) {
    await app.pay(`slip ${turn}`, turn + 1);
    await app.staff.acceptBatch((await app.send()).id);
    restoreServer = turn === 1 ? backUpServer(server.dataDir) : restoreServer;
  }
  await app.sync();
  const spent = app.spent();
  restoreServer();
  await app.sync();
  expect(lostOn(app)).toHaveLength(KEPT_BATCHES + 3);
  await sendLost(app);
  expect([app.spent(), (await heldByFirm(app)).length]).toEqual([
    spent,
    KEPT_BATCHES + 5,
  ]);
}, 120_000);
