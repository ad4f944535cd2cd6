import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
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

/** Kysely prepares every statement anew, which costs more than running most of them. */
function withStatementCache(database: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(text) {
      if (statements.size > 200) {
        statements.clear();
      }
      const statement = statements.get(text) ?? database.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };
}

export function openSqlite(file: string): Sqlite.Database {
  const database = new Sqlite(file, {timeout: 10_000});
  database.pragma('journal_mode = WAL');
  // What has been acknowledged must outlive a power cut. macOS needs `fullfsync` for that.
  database.pragma('synchronous = FULL');
  database.pragma('fullfsync = ON');
  database.pragma('foreign_keys = ON');
  // A batch touches a page of `held_slips` for each slip. With 64 MiB between
  // checkpoints, each of those pages is copied to the database once, not dozens of times.
  database.pragma('wal_autocheckpoint = 16000');
  database.pragma('journal_size_limit = 134217728');
  database.pragma('cache_size = -65536');
  database.pragma('temp_store = MEMORY');
  return database;
}

export function sqliteDialect(file: string): Dialect {
  const config = {database: withStatementCache(openSqlite(file))};
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}
