import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';

/** Takes the write lock at once, so that `admin` and `serve` wait for each other instead of failing. */
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Kysely assumes otherwise, and would leave a killed migration half done. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  const database = new Sqlite(file, {timeout: 10_000});
  database.pragma('journal_mode = WAL');
  // What has been acknowledged must outlive a power cut. macOS needs `fullfsync` for that.
  database.pragma('synchronous = FULL');
  database.pragma('fullfsync = ON');
  database.pragma('foreign_keys = ON');
  return Object.assign(new SqliteDialect({database}), {
    createDriver: () => new ImmediateDriver({database}),
    createAdapter: () => new TransactionalAdapter(),
  });
}
