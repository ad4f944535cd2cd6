import {randomUUID} from 'node:crypto';
import {cpSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {scratchDatabase} from '~/scripts/faults/serverDatabase';
import {signIn, startTestServer} from '~/support/standIns/testServer';
import {CLUSTER_URL, ENGINES, outcome} from './support/backends';
import {copyToPostgres, readEverything} from './support/fixtures';
import {sha256Of} from './support/samples';

// Each folder is a data folder as a release wrote it. Add one with
// support/makeFixture.ts; never edit one.
const FIXTURES = join(__dirname, 'fixtures');

const CASES = readdirSync(FIXTURES).flatMap(version =>
  ENGINES.map(engine => [version, engine]),
);

describe.each(CASES)('the data of %s on %s', (version, engine) => {
  const read = name => readFileSync(join(FIXTURES, version, name), 'utf8');
  const expected = JSON.parse(read('expected.json'));
  let dataDir, database, server, staff, client;

  beforeAll(async () => {
    dataDir = mkdtempSync(join(tmpdir(), 'voucher-fixture-'));
    cpSync(join(FIXTURES, version, 'media'), join(dataDir, 'media'), {
      recursive: true,
    });
    const sqlite = new Sqlite(join(dataDir, 'server.db')).exec(
      `pragma foreign_keys = off; ${read('server.sql')}`,
    );
    if (engine === 'PostgreSQL') {
      database = await scratchDatabase(CLUSTER_URL);
      await copyToPostgres(sqlite, database.url);
    }
    sqlite.close();
    server = await startTestServer({dataDir, databaseUrl: database?.url});
    staff = (await signIn(server.api, api => api.login(expected.staff))).api;
    client = (await signIn(server.api, api => api.login(expected.client))).api;
  });
  afterAll(async () => {
    await server.close();
    await database?.drop();
    rmSync(dataDir, {recursive: true});
  });

  test('reads as it did', async () => {
    expect(await readEverything(staff, client)).toMatchObject(expected.read);
    const [{key, sha256}] = expected.read.batches[0].slips[0].receipts;
    expect(sha256Of((await staff.media(key)).bytes)).toBe(sha256);
  });

  test('has the accounts that an export needs', async () => {
    const [accepted] = expected.read.batches;
    const plan = await staff.exportPlan(accepted.businessId);
    expect(plan.batches.map(({id}) => id)).toContain(accepted.id);
    expect(plan.accounts).toEqual(expect.arrayContaining(accepted.accounts));
    expect(plan.subAccounts).toEqual(
      expect.arrayContaining(accepted.subAccounts),
    );
  });

  test('still knows which slips and batches it has', async () => {
    const [accepted, returned, submitted] = expected.read.batches;
    const send = (batch, id = randomUUID()) =>
      outcome(client.submitBatch({...batch, id}));
    expect(await send(accepted, accepted.id)).toBe('ok');
    expect(await send(accepted)).toBe('409 api.slipAlreadySent');
    expect(await send(submitted)).toBe('409 api.slipAlreadySent');
    expect(await send(returned, expected.cancelledId)).toBe(
      '409 api.batchCancelled',
    );
    expect(await send(returned)).toBe('ok');
  });
});
