import {randomUUID} from 'node:crypto';
import {allPages} from '@/domain/api/paging';
import {defaultAccountId, defaultChart} from '@/domain/chart/defaultChart';
import {MAX_AMOUNT} from '@/domain/money';
import {backendOn, BACKENDS, outcome} from './support/backends';
import {
  sampleAccount,
  sampleBatch,
  sampleFile,
  sampleLine,
  samplePublication,
  sampleSlip,
  sampleSlips,
} from './support/samples';

describe.each(BACKENDS)('batches on %s', name => {
  const server = backendOn(name);
  let firm, staff, api, business;
  beforeEach(async () => {
    firm = await server.createFirm();
    staff = firm.staff.api;
    ({api, business} = await server.createClient(firm));
  });
  const send = slips => api.submitBatch(sampleBatch(business, slips));

  test("the firm gets the slips, answers, images and the client's own names", async () => {
    const account = sampleAccount();
    const sub = {
      id: randomUUID(),
      accountId: account.id,
      name: '𠮷田店',
      hidden: false,
    };
    const template = await staff.publishTemplate(samplePublication());
    const file = sampleFile(business.id);
    const line = sampleLine({
      debitAccountId: account.id,
      debitSubId: sub.id,
      amount: MAX_AMOUNT,
      description: "'); drop table batches; -- \u0000 <b>",
      guided: {template, answers: ['喫茶みどり', '社内']},
    });
    const batch = sampleBatch(
      business,
      [sampleSlip({lines: [line], receipts: [file.receipt]}), sampleSlip()],
      {accounts: [...defaultChart('corporation'), account], subAccounts: [sub]},
    );
    const {key} = await api.uploadMedia(file);
    const summary = await api.submitBatch(batch);
    expect(summary).toMatchObject({
      id: batch.id,
      status: 'submitted',
      note: null,
      slipCount: 2,
      imageCount: 1,
      total: MAX_AMOUNT + 3300,
    });
    const detail = {...summary, ...batch, fiscalStartMonth: undefined};
    expect(await staff.batch(batch.id)).toEqual(detail);
    expect(await api.batch(batch.id)).toEqual(detail);
    expect(file.body.equals((await staff.media(key)).bytes)).toBe(true);
    expect((await staff.clientAccounts()).items).toMatchObject([account]);
  });

  test('repeats, even at once, store one batch and tell its present status', async () => {
    const batch = sampleBatch(business);
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => api.submitBatch(batch)),
    );
    expect((await staff.inbox()).items).toEqual([replies[0]]);
    await staff.returnBatch(batch.id, '直してください');
    expect(await api.submitBatch(batch)).toMatchObject({status: 'returned'});
    expect(
      await outcome(api.submitBatch({...sampleBatch(business), id: batch.id})),
    ).toBe('409 api.batchChanged');
  });

  test('a slip is in one live batch, and free again after a return', async () => {
    const [slip, other] = sampleSlips(2);
    const outcomes = await Promise.all(
      [1, 2, 3].map(() => outcome(send([slip]))),
    );
    expect(outcomes.filter(each => each === 'ok')).toHaveLength(1);
    await expect(send([other, slip])).rejects.toMatchObject({
      kind: 'refused',
      code: 'api.slipAlreadySent',
      values: {slipId: slip.id, slipNumber: 1},
    });
    const [first] = (await staff.inbox()).items;
    await staff.returnBatch(first.id, '金額');
    const second = await send([other, slip]);
    await staff.acceptBatch(second.id);
    expect(await outcome(send([slip]))).toBe('409 api.slipAlreadySent');
  });

  const withLine = changes => [sampleSlip({lines: [sampleLine(changes)]})];
  const twice = sampleSlip();
  test.each([
    ['422 slip.amountTooSmall', withLine({amount: 0})],
    ['422 slip.amountTooLarge', withLine({amount: MAX_AMOUNT + 1})],
    ['422 slip.descriptionTooLong', withLine({description: '𠮷'.repeat(61)})],
    ['422 slip.accountMissing', withLine({debitAccountId: randomUUID()})],
    [
      '422 slip.wrongFixedSide',
      withLine({creditAccountId: defaultAccountId('121')}),
    ],
    ['422 slip.noLines', [sampleSlip({lines: []})]],
    ['422 api.slipOutsidePeriod', [sampleSlip({date: '2026-06-01'})]],
    ['422 api.slipRepeated', [twice, twice]],
    ['400 api.malformed', [sampleSlip({date: '2026-02-30'})]],
    ['400 api.malformed', []],
  ])('refuses with %s and stores nothing', async (expected, slips) => {
    expect(await outcome(send(slips))).toBe(expected);
    expect((await api.batches()).items).toEqual([]);
  });

  test('a batch waits for its images, and cannot borrow those of another business', async () => {
    const file = sampleFile(business.id);
    const batch = sampleBatch(business, [
      sampleSlip({receipts: [file.receipt]}),
    ]);
    const neighbour = await server.createClient(firm);
    const theirs = await neighbour.api.uploadMedia({
      ...file,
      businessId: neighbour.business.id,
    });
    const borrowing = JSON.parse(JSON.stringify(batch));
    borrowing.slips[0].receipts[0].key = theirs.key;
    expect(await outcome(api.submitBatch(batch))).toBe('422 api.mediaMissing');
    expect(await outcome(api.submitBatch(borrowing))).toBe(
      '422 api.mediaMissing',
    );
    await api.uploadMedia(file);
    expect(await outcome(api.submitBatch(batch))).toBe('ok');
  });

  test('the first decision wins, and a return needs a note', async () => {
    const {id} = await send();
    expect(await outcome(staff.returnBatch(id, ' \u3000\n'))).toBe(
      '422 api.noteMissing',
    );
    expect(await outcome(staff.returnBatch(id, 'あ'.repeat(1001)))).toBe(
      '422 api.noteTooLong',
    );
    await staff.returnBatch(id, ' 一行目\r\n二行目\u0000');
    expect(await outcome(staff.acceptBatch(id))).toBe('409 api.alreadyDecided');
    expect((await api.batches()).items).toMatchObject([
      {
        status: 'returned',
        note: '一行目\n二行目',
        decidedAt: expect.any(String),
      },
    ]);
    const raced = await send();
    const outcomes = await Promise.all([
      outcome(staff.acceptBatch(raced.id)),
      outcome(staff.returnBatch(raced.id, '再確認')),
    ]);
    expect(outcomes.sort()).toEqual(['409 api.alreadyDecided', 'ok']);
  });

  test('cancelling either finds the batch or bars it, however the two race', async () => {
    const arrived = await send();
    expect(await api.cancelBatch(arrived.id)).toEqual(arrived);
    const late = sampleBatch(business);
    expect(await api.cancelBatch(late.id)).toBeNull();
    expect(await outcome(api.submitBatch(late))).toBe('409 api.batchCancelled');
    for (let round = 0; round < 10; round++) {
      const batch = sampleBatch(business);
      const [sent, found] = await Promise.all([
        outcome(api.submitBatch(batch)),
        api.cancelBatch(batch.id),
      ]);
      expect(sent).toBe(found ? 'ok' : '409 api.batchCancelled');
    }
  });

  test('lists are paged and ordered, and the inbox filters', async () => {
    const neighbour = await server.createClient(firm);
    const ids = [];
    for (let count = 0; count < 5; count++) {
      ids.push((await send()).id);
    }
    const theirs = await neighbour.api.submitBatch(
      sampleBatch(neighbour.business),
    );
    await staff.acceptBatch(ids[1]);
    const listed = async (read, filter) =>
      (await allPages(page => read({...page, ...filter, limit: 2}))).map(
        batch => batch.id,
      );
    expect(await listed(api.batches)).toEqual([...ids].reverse());
    expect(await listed(api.sentBatches)).toEqual(ids);
    expect(await listed(staff.inbox)).toEqual([...ids, theirs.id]);
    expect(await listed(staff.inbox, {status: 'accepted'})).toEqual([ids[1]]);
    expect(
      await listed(staff.inbox, {businessId: neighbour.business.id}),
    ).toEqual([theirs.id]);
  });

  test('restored books can learn every slip and number that went out', async () => {
    const slips = sampleSlips(2500);
    const summary = await send(slips);
    const marks = slips.map(({id, type, number, date}) => ({
      id,
      type,
      number,
      date,
    }));
    expect(await allPages(api.sentBatches)).toEqual([
      {...summary, fiscalStartMonth: 4, slips: marks},
    ]);
    await staff.returnBatch(summary.id, '全部');
    expect(await outcome(send(slips))).toBe('ok');
  });
});
