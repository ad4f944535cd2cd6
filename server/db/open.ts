import {join} from 'node:path';
import {CamelCasePlugin, Kysely, Migrator} from 'kysely';
import {migrations} from './migrations';
import {postgresDialect} from './postgres';
import {sqliteDialect} from './sqlite';
import type {Db, Engine, Tables} from './tables';

export const SQLITE_FILE = 'server.db';

async function migrate(db: Db, engine: Engine): Promise<void> {
  const provider = {getMigrations: async () => migrations(engine)};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new Error(
      'The database was written by a newer version. Install that version.',
    );
  }
  if (error) {
    throw error;
  }
}

/** Opens the database and brings it up to date. */
export async function openDb(dataDir: string, url?: string): Promise<Db> {
  if (url && !/^postgres(ql)?:\/\//.test(url)) {
    throw new Error('DATABASE_URL must start with postgres://');
  }
  const db = new Kysely<Tables>({
    dialect: url
      ? postgresDialect(url)
      : sqliteDialect(join(dataDir, SQLITE_FILE)),
  });
  try {
    await migrate(db, url ? 'postgres' : 'sqlite');
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db.withPlugin(new CamelCasePlugin());
}
