import {KEPT_BATCHES} from '@/domain/sending/batchLog';
import {applyAnswer} from '@/domain/sending/queue';
import {leftOut, sendableIn} from '@/domain/sending/unsent';
import {draftOf, newDraft} from '@/domain/slips/draft';
import {lockOf} from '@/domain/slips/slip';
import {followFirm} from '@/store/firmSync';
import {cancelBatch, sendPeriod} from '@/store/sending/queue';
import {signIn} from '@/store/session';
import {deleteSlip, keepDraft} from '@/store/slips';
import {seedWith, TODAY} from '~/support/books/seeds';
import {ADDRESS, linkedApp, payment, refusal, YEAR} from './support';

const twoSlips = () =>
  linkedApp(seedWith([payment('a', '2026-12-01'), payment('b')]));
const locks = app => app.slips().map(lockOf);

test('only the period goes, and its slips end as the firm decides', async () => {
  const app = await twoSlips();
  const batch = await app.send({from: '2026-12-01', to: '2026-12-01'});
  expect(batch).toMatchObject({status: 'submitted', slipCount: 1, total: 1000});
  expect(locks(app)).toEqual(['sent', null]);
  await app.staff.acceptBatch(batch.id);
  await app.sync();
  expect(locks(app)).toEqual(['accepted', null]);
  await expect(
    app.send({from: '2026-12-01', to: '2026-12-31'}),
  ).rejects.toEqual(refusal('firm.nothingToSend'));
});

test.each(['offline', 'timeout', 408, 429, 500, 503])(
  '%s leaves the batch queued and its slips held, across a restart',
  async failure => {
    const app = await twoSlips();
    app.server.conditions.failure = failure;
    expect((await app.send()).status).toBe('queued');
    expect(app.state().firm.waiting).toBe(true);
    await app.restart();
    expect(app.slips().map(slip => slip.status)).toEqual(['saved', 'saved']);
    await expect(app.edit('a', 'c')).rejects.toEqual(refusal('slip.queued'));
    await expect(app.dispatch(deleteSlip(app.find('a')))).rejects.toEqual(
      refusal('slip.queued'),
    );
    app.server.conditions.failure = null;
    await app.sync();
    expect(locks(app)).toEqual(['sent', 'sent']);
    expect(app.state().firm).toMatchObject({problem: null, waiting: false});
  },
);

test('it is retried with back-off, and at once on reconnecting', async () => {
  const app = await twoSlips();
  app.server.conditions.failure = 503;
  await app.send();
  jest.useFakeTimers();
  app.calls.length = 0;
  const stop = app.dispatch(followFirm());
  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000 + 15_000);
  expect(app.calls).toHaveLength(4);
  app.server.conditions.failure = null;
  app.fake.setConnected(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(locks(app)).toEqual(['sent', 'sent']);
  stop();
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
});

test('a 401 leaves it queued, and it goes after signing in', async () => {
  const app = await twoSlips();
  app.server.failNext(401, 'submitBatch');
  expect((await app.send()).status).toBe('queued');
  expect(app.state().firm.asksSignIn).toBe(true);
  expect(app.fake.token).toBeNull();
  await app.dispatch(signIn(ADDRESS, app.login));
  await app.sync();
  expect(locks(app)).toEqual(['sent', 'sent']);
});

test('a refused or missing image fails the batch and names its slip', async () => {
  const app = await linkedApp();
  const photo = await app.photograph();
  const {id} = await app.add('a', {receiptIds: [photo.id]});
  app.server.failNext(413, 'uploadMedia');
  expect(await app.send()).toMatchObject({
    status: 'failed',
    problem: {code: 'api.tooLarge', values: {slipId: id}},
  });
  app.fake.disk.clear();
  expect((await app.send()).problem.code).toBe('firm.fileMissing');
  expect(app.find('a').status).toBe('saved');
  expect(locks(app)).toEqual([null]);
});

test('an image that the server has is not sent again', async () => {
  const app = await linkedApp();
  const photo = await app.photograph();
  await app.add('a', {receiptIds: [photo.id]});
  app.server.conditions.failure = 'offline';
  await app.send();
  app.server.conditions.failure = null;
  app.server.failNext('replyLost', 'uploadMedia');
  await app.sync();
  await app.restart();
  await app.sync();
  expect(app.calls.filter(call => call === 'uploadMedia')).toHaveLength(1);
  const {bytes} = await app.staff.media(app.find('a').receipts[0].remoteKey);
  expect(Buffer.from(bytes)).toEqual(photo.body);
});

describe('cancelling', () => {
  async function triedOnce(failure) {
    const app = await twoSlips();
    app.server.conditions.failure = 'offline';
    const {id} = await app.send();
    app.server.conditions.failure = null;
    app.server.failNext(failure, 'submitBatch');
    await app.sync();
    return {app, cancel: () => app.dispatch(cancelBatch(id))};
  }

  test('works offline before the POST', async () => {
    const app = await twoSlips();
    app.server.conditions.failure = 'offline';
    await app.dispatch(cancelBatch((await app.send()).id));
    expect([app.batches(), locks(app)]).toEqual([[], [null, null]]);
  });

  test('needs the server after it', async () => {
    const {app, cancel} = await triedOnce('timeout');
    app.server.failNext('offline');
    await expect(cancel()).rejects.toEqual(refusal('firm.mayHaveArrived'));
    expect(locks(app)).toEqual(['queued', 'queued']);
    await cancel();
    expect(locks(app)).toEqual([null, null]);
  });

  test('is too late when only the reply was lost', async () => {
    const {app, cancel} = await triedOnce('replyLost');
    await expect(cancel()).rejects.toEqual(refusal('firm.arrived'));
    expect(locks(app)).toEqual(['sent', 'sent']);
  });
});

test('returned slips can be moved, deleted and resent, and the old return stays spent', async () => {
  const app = await linkedApp(
    seedWith(['a', 'b', 'c'].map(name => payment(name))),
  );
  await app.staff.returnBatch((await app.send()).id, '日付を確認');
  await app.sync();
  expect(app.find('a')).toMatchObject({
    status: 'returned',
    returnNote: '日付を確認',
  });
  await app.edit('a', 'moved', {date: '2026-03-31'});
  await app.dispatch(deleteSlip(app.find('b')));
  await app.sync();
  await app.send({from: '2026-03-01', to: TODAY});
  await app.sync();
  expect(
    app
      .slips()
      .map(slip => [slip.lines[0].description, slip.status, slip.returnNote])
      .sort(),
  ).toEqual([
    ['c', 'sent', undefined],
    ['moved', 'sent', undefined],
  ]);
  expect(app.batches().map(batch => batch.status)).toEqual([
    'returned',
    'submitted',
  ]);
  expect(app.books().recovery).toBeNull();
});

test.each([
  ['acceptBatch', 'returned'],
  ['acceptBatch', 'submitted'],
  ['returnBatch', 'accepted'],
  ['returnBatch', 'submitted'],
])(
  'after %s, the answer %s for the same batch changes nothing',
  async (decide, status) => {
    const app = await twoSlips();
    const decided = await app.staff[decide]((await app.send()).id, 'note');
    await app.sync();
    expect(applyAnswer(app.books(), {...decided, status})).toEqual({});
  },
);

test('a failure is no longer shown once its slips have gone', async () => {
  const app = await twoSlips();
  app.server.failNext(413, 'submitBatch');
  await app.send();
  await app.send({from: TODAY, to: TODAY});
  expect(app.batches().map(batch => batch.status)).toEqual([
    'failed',
    'submitted',
  ]);
  await app.send();
  expect(app.batches().map(batch => batch.status)).toEqual([
    'submitted',
    'submitted',
  ]);
});

test('a keychain that cannot be read asks for sign-in, and the batch then goes', async () => {
  const app = await twoSlips();
  const {keychain} = app.dispatch((_dispatch, _getState, {device}) => device);
  const get = jest
    .spyOn(keychain, 'get')
    .mockRejectedValue(new Error('E_CRYPTO_FAILED'));
  expect((await app.send()).status).toBe('queued');
  expect(app.state().firm).toMatchObject({asksSignIn: true, waiting: false});
  get.mockRestore();
  await app.signIn();
  await app.sync();
  expect(locks(app)).toEqual(['sent', 'sent']);
});

test('drafts and unsaved changes stay behind, and are counted', async () => {
  const app = await twoSlips();
  const edited = draftOf(app.books(), app.find('a'));
  edited.lines[0].amount = '999';
  await app.dispatch(keepDraft(edited));
  for (const day of [TODAY, '2026-03-01']) {
    await app.dispatch(keepDraft(newDraft(app.books(), 'sales', day)));
  }
  const books = app.books();
  expect(leftOut(books, YEAR, sendableIn(books, YEAR))).toEqual({
    drafts: 1,
    changes: 1,
  });
  expect(await app.send()).toMatchObject({slipCount: 2, total: 2000});
  expect(app.books().drafts).toHaveLength(3);
});

test('a slip in a month that is not in memory is sent and answered', async () => {
  const app = await linkedApp(seedWith([payment('old', '2020-05-05')]));
  const {id} = await app.send({from: '2020-01-01', to: TODAY});
  await app.staff.returnBatch(id, 'old');
  await app.restart();
  expect(app.slips()).toEqual([]);
  await app.sync();
  expect(app.find('old').status).toBe('returned');
});

test('a failed write queues nothing', async () => {
  const app = await twoSlips();
  app.keyValues.before = () => Promise.reject(new Error('full'));
  await expect(app.dispatch(sendPeriod(YEAR))).rejects.toEqual(
    refusal('storage.writeFailed'),
  );
  expect([app.batches(), locks(app)]).toEqual([[], [null, null]]);
});

test('the stored history stays short, and keeps a batch that still waits', async () => {
  const app = await linkedApp(
    seedWith([payment('waits', '2026-05-01'), payment('a')]),
  );
  const waiting = await app.send({from: '2026-05-01', to: '2026-05-01'});
  for (let turn = 0; turn < KEPT_BATCHES + 120; turn++) {
    await app.staff.returnBatch((await app.send()).id, 'again');
    await app.sync();
    await new Promise(done => setTimeout(done, 1));
  }
  expect(app.batches()).toHaveLength(KEPT_BATCHES + 1);
  await app.staff.acceptBatch(waiting.id);
  await app.sync();
  expect(app.find('waits').status).toBe('accepted');
  app.calls.length = 0;
  await app.sync();
  expect(app.calls.filter(call => /batch/i.test(call))).toEqual(['batches']);
  expect(app.books().recovery).toBeNull();
});
