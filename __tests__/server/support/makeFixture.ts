import {randomUUID} from 'node:crypto';
import {cpSync, mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {nextRevisions} from '@/domain/sending/descent';
import {startTestServer} from '~/support/standIns/testServer';
import {readEverything} from './fixtures';
import {
  sampleAccount,
  sampleBatch,
  sampleFile,
  sampleLine,
  samplePublication,
  sampleSlip,
} from './samples';

// npx tsx __tests__/server/support/makeFixture.ts v2
// Writes this version's data folder as a fixture. Run it once, for a release.

function dump(file) {
  const database = new Sqlite(file);
  const statements = database
    .prepare('select type, name, sql from sqlite_schema where sql is not null')
    .all()
    .flatMap(({type, name, sql}) => {
      if (type !== 'table') {
        return [sql];
      }
      const values = database
        .pragma(`table_info(${name})`)
        .map(column => `quote("${column.name}")`)
        .join(" || ',' || ");
      const rows = database
        .prepare(`select ${values} from ${name}`)
        .pluck()
        .all();
      return [sql, ...rows.map(row => `INSERT INTO "${name}" VALUES(${row})`)];
    });
  database.close();
  return `${statements.join(';\n')};\n`;
}

async function fill(server) {
  const firm = await server.createFirm();
  const staff = firm.staff.api;
  const client = await server.createClient(firm, {}, [sampleAccount()]);
  const {api, business} = client;
  await staff.publishTemplate(samplePublication({requiredFrom: 5000}));
  await staff.publishPhrases({
    baseVersion: 0,
    phrases: [{id: randomUUID(), accountId: null, text: '月極駐車場'}],
  });
  const file = sampleFile(business.id, 200);
  await api.uploadMedia(file);
  const batches = [[{...file.receipt, rotation: 90}], [], []].map(
    (receipts, at) => ({
      ...sampleBatch(business, [
        sampleSlip({
          number: at + 1,
          revisions: nextRevisions(),
          lines: [sampleLine({noInvoice: true})],
          receipts,
        }),
      ]),
      deleted: [{id: randomUUID(), revisions: nextRevisions()}],
    }),
  );
  for (const batch of batches) {
    await api.submitBatch(batch);
  }
  await staff.acceptBatch(batches[0].id);
  await staff.returnBatch(batches[1].id, '確認してください', [
    {slipId: batches[1].slips[0].id, note: '金額が違います'},
  ]);
  const {id, periodFrom: from, periodTo: to} = batches[0];
  await staff.markExported(business.id, {from, to, batchIds: [id]});
  await staff.unlinkClient((await server.createClient(firm)).business.id);
  const cancelledId = randomUUID();
  await api.cancelBatch(cancelledId);
  const loginOf = ({email, password}) => ({email, password});
  return {
    staff: loginOf(firm.staff),
    client: loginOf(client),
    cancelledId,
    read: await readEverything(staff, api),
  };
}

async function main(version) {
  const folder = join(__dirname, '../fixtures', version);
  mkdirSync(folder);
  const server = await startTestServer();
  const expected = await fill(server);
  await server.stop();
  writeFileSync(
    join(folder, 'expected.json'),
    `${JSON.stringify(expected, null, 2)}\n`,
  );
  writeFileSync(
    join(folder, 'server.sql'),
    dump(join(server.dataDir, 'server.db')),
  );
  cpSync(join(server.dataDir, 'media'), join(folder, 'media'), {
    recursive: true,
  });
  await server.close();
}

void main(process.argv[2]);
