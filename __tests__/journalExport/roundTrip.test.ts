import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {adminCommand} from '~/cli/admin';
import {sampleBooks} from '~/support/books/sampleBooks';
import {fakeDevice} from '~/support/standIns/fakeDevice';
import {startTestServer} from '~/support/standIns/testServer';
import {postingName} from '@/domain/chart/account';
import {summarise} from '@/domain/summary';
import {saveOwnJournal} from '@/services/journalExport/saveOwnJournal';
import {entriesIn} from '../journalFile/support';
import {YEAR, linkedApp} from '../sending/support';

let server, app, slips, printed;

beforeAll(async () => {
  server = await startTestServer();
  const seed = sampleBooks(1);
  for (const [month, all] of Object.entries(seed.months)) {
    seed.months[month] = all
      .filter((_, at) => at % 5 === 0)
      .map(slip => ({
        ...slip,
        status: 'saved',
        batchId: undefined,
        receipts: undefined,
      }));
  }
  slips = Object.values(seed.months).flat();
  app = await linkedApp(seed, server);
  await app.send();
  for (const {id} of (await app.staff.inbox()).items) {
    await app.staff.acceptBatch(id);
  }
  jest.spyOn(console, 'log').mockImplementation(text => printed.push(text));
});
afterAll(() => server.close());

async function admin(client, format, out, ...more) {
  const folder = join(server.dataDir, out);
  const period = ['--from', YEAR.from, '--to', YEAR.to];
  printed = [];
  await adminCommand().parseAsync(
    [
      '--data',
      server.dataDir,
      'export',
      client,
      ...period,
      '--format',
      format,
      '--out',
      folder,
      ...more,
    ],
    {from: 'user'},
  );
  const isJournal = name =>
    format === 'csv' ? name.endsWith('.csv') : name.includes('yayoi');
  return readdirSync(folder)
    .filter(isJournal)
    .map(name => readFileSync(join(folder, name)));
}

test.each(['yayoi', 'csv'])(
  "a year goes from the tablet to %s files with every account's debits and credits",
  async format => {
    const entries = (await admin(app.login.email, format, 'both')).flatMap(
      entriesIn,
    );
    const lines = entries.flatMap(entry => entry.lines);
    const totals = {debits: {}, credits: {}};
    for (const {debit, credit, amount} of lines) {
      totals.debits[debit] = (totals.debits[debit] ?? 0) + amount;
      totals.credits[credit] = (totals.credits[credit] ?? 0) + amount;
    }
    const byName = sums =>
      Object.fromEntries(
        Object.entries(sums).map(([id, sum]) => [
          postingName(app.books(), id, null, 'ja'),
          sum,
        ]),
      );
    const {debits, credits} = summarise(slips);
    expect(totals).toEqual({debits: byName(debits), credits: byName(credits)});
    expect(entries.map(entry => entry.date)).toEqual(
      slips.map(slip => slip.date),
    );
    expect(lines.map(line => line.taxCategory)).toEqual(
      slips.flatMap(slip => slip.lines.map(line => line.taxCategory)),
    );
  },
);

test("the bookkeeper's csv is the firm's", async () => {
  const [firms] = await admin(app.books().business.name, 'csv', 'byName');
  const device = fakeDevice();
  await saveOwnJournal(device, app.books(), YEAR);
  expect(Buffer.from(device.fake.saved[0].bytes).equals(firms)).toBe(true);
});

test('the command marks batches, warns of a repeat, and writes over nothing', async () => {
  const {email} = app.login;
  await admin(email, 'yayoi', 'first');
  expect((await app.staff.inbox()).items.every(batch => batch.exportedAt)).toBe(
    true,
  );
  await admin(email, 'yayoi', 'second');
  expect(printed.join()).toContain(
    `${slips.length} of these slips were exported before`,
  );
  await expect(admin(email, 'yayoi', 'second')).rejects.toThrow(
    'already exists',
  );
  await expect(admin(email, 'yayoi', 'third', '--only-new')).rejects.toThrow(
    'has been exported before',
  );
  expect(readdirSync(join(server.dataDir, 'third'))).toEqual([]);
  await expect(admin('nobody@example.com', 'csv', 'third')).rejects.toThrow(
    'no client',
  );
});
