import {account} from '~/support/books/seeds';
import {
  sampleBatch,
  sampleFile,
  sampleLine,
  sampleSlip,
} from '~/support/books/serverSamples';
import {BACKENDS, backendOn, outcome} from '../server/support/backends';
import {exported} from './support';

const slipOf = (number, date = '2026-05-12', more = {}) =>
  sampleSlip({
    number,
    date,
    lines: [sampleLine({amount: number, description: ''})],
    ...more,
  });
const amounts = ({rows}) => rows.map(row => +row[8]);

describe.each(BACKENDS)('exporting from %s', name => {
  const server = backendOn(name);

  async function world() {
    const firm = await server.createFirm();
    const client = await server.createClient(firm);
    const staff = firm.staff.api;
    const {id} = client.business;
    const send = async slips =>
      (await client.api.submitBatch(sampleBatch(client.business, slips))).id;
    const accept = async slips =>
      (await staff.acceptBatch(await send(slips))).id;
    return {
      firm,
      client,
      staff,
      id,
      send,
      accept,
      run: request => exported(staff, id, request),
    };
  }

  test('only accepted slips come, once each, whatever was returned and resent', async () => {
    const {staff, send, accept, run} = await world();
    const [kept, corrected, deleted] = [1, 2, 3].map(number => slipOf(number));
    await staff.returnBatch(await send([kept, corrected, deleted]), '確認');
    await expect(run()).rejects.toThrow('journalExport.nothing');
    await accept([kept, {...corrected, lines: [sampleLine({amount: 20})]}]);
    await send([slipOf(4)]);
    const made = await run();
    expect(amounts(made)).toEqual([1, 20]);
    expect(made.report.waiting).toBe(1);
  });

  test('slips are left out once they are marked, period by period, unless asked for', async () => {
    const {staff, accept, run} = await world();
    const batchId = await accept([
      slipOf(1, '2026-05-01'),
      slipOf(2, '2026-05-31'),
    ]);
    await run();
    expect((await staff.batch(batchId)).exportedAt).toBeFalsy();

    await (await run({period: {from: '2026-05-01', to: '2026-05-15'}})).mark();
    expect(await staff.batch(batchId)).toMatchObject({
      exportedAt: expect.any(String),
      exportedSlipCount: 1,
    });
    // Accepted later, and dated inside the period that was exported.
    await accept([slipOf(3, '2026-05-02')]);
    expect(amounts(await run({batchId}))).toEqual([2]);
    const rest = await run();
    expect([amounts(rest), rest.report.exportedBefore]).toEqual([[2, 3], 1]);

    await rest.mark();
    await rest.mark();
    expect(
      (await staff.inbox()).items.map(batch => batch.exportedSlipCount).sort(),
    ).toEqual([1, 2]);
    await expect(run()).rejects.toThrow('journalExport.allExported');
    expect(amounts(await run({again: true}))).toEqual([1, 2, 3]);
  });

  test('receipts are named by date and slip, and the csv names them', async () => {
    const {client, id, accept, run} = await world();
    const files = [sampleFile(id), sampleFile(id)];
    for (const file of files) {
      await client.api.uploadMedia(file);
    }
    await accept([
      slipOf(7, '2026-05-12', {receipts: files.map(file => file.receipt)}),
    ]);
    const names = ['2026-05-12_出金7_1.jpg', '2026-05-12_出金7_2.jpg'];
    const {entries} = await run();
    expect(names.map(each => Buffer.from(entries[`receipts/${each}`]))).toEqual(
      files.map(file => file.body),
    );
    expect((await run({format: 'csv'})).rows[1]).toContain(names.join(' '));
  });

  test("the firm's names apply to one client, and never join two accounts", async () => {
    const {firm, staff, id, accept, run} = await world();
    await accept([slipOf(1)]);
    const rename = (code, to) =>
      outcome(staff.setExportName(id, {id: account(code), name: to}));
    expect(await rename(725, '現金')).toBe('422 journalExport.nameTaken');
    expect(await rename(725, 'あ'.repeat(61))).toBe('422 chart.nameTooLong');
    expect(await rename(725, ' 打合会議費 ')).toBe('ok');
    expect(await rename(111, '打合会議費')).toBe('422 journalExport.nameTaken');
    expect((await run()).rows[0][4]).toBe('打合会議費');
    const other = await server.createClient(firm);
    expect((await staff.exportPlan(other.business.id)).names).toEqual({});
    await rename(725, '');
    expect((await run()).rows[0][4]).toBe('会議費');
  });

  test("a former client's batches stay with the firm that received them", async () => {
    const {client, staff, id, accept, run} = await world();
    const batchId = await accept([slipOf(1)]);
    const rival = await server.createFirm();
    const mark = {from: '2026-05-01', to: '2026-05-31', batchIds: [batchId]};
    expect(await outcome(client.api.exportPlan(id))).toBe('403 api.wrongRole');
    expect(await outcome(rival.staff.api.exportPlan(id))).toBe(
      '404 api.notFound',
    );
    await staff.unlinkClient(id);
    await client.api.link({inviteCode: rival.inviteCode});
    expect(await rival.staff.api.exportPlan(id)).toMatchObject({
      batches: [],
      accounts: [],
    });
    expect(await outcome(rival.staff.api.markExported(id, mark))).toBe(
      '404 api.notFound',
    );
    expect(amounts(await run())).toEqual([1]);
  });
});
