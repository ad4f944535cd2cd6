import {Kysely, Migrator, sql} from 'kysely';
import {migrations} from '~/server/db/migrations';
import {postgresDialect} from '~/server/db/postgres';

export const readEverything = async (staff, client) => ({
  firm: await staff.firm(),
  clients: (await staff.clients()).items,
  unlinkedClients: (await staff.unlinkedClients()).items,
  clientAccounts: (await staff.clientAccounts()).items,
  templates: await client.templates(),
  phrases: await client.firmPhrases(),
  batches: await Promise.all(
    (await staff.inbox()).items.map(({id}) => staff.batch(id)),
  ),
});

/** Gives an empty PostgreSQL database the migrations and the rows that a SQLite one has. */
export async function copyToPostgres(sqlite, url) {
  const db = new Kysely({dialect: postgresDialect(url)});
  const last = sqlite
    .prepare('select max(name) from kysely_migration')
    .pluck()
    .get();
  const provider = {getMigrations: async () => migrations('postgres')};
  await new Migrator({db, provider}).migrateTo(last);
  const tables = sqlite
    .prepare(
      "select name from sqlite_schema where type = 'table' and name not like 'kysely%'",
    )
    .pluck()
    .all();
  await db.transaction().execute(async tx => {
    // The tables come in no useful order, so their references go unchecked.
    await sql`set local session_replication_role = replica`.execute(tx);
    for (const table of tables) {
      const rows = sqlite.prepare(`select * from ${table}`).all();
      if (rows.length > 0) {
        await tx.insertInto(table).values(rows).execute();
      }
      if (rows[0]?.seq) {
        await sql`select setval(${`${table}_seq_seq`}, max(seq)) from ${sql.table(table)}`.execute(
          tx,
        );
      }
    }
  });
  await db.destroy();
}
