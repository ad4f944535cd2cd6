import {PostgresDialect, type Dialect} from 'kysely';
import {Pool, TypeOverrides, types} from 'pg';

export function postgresDialect(connectionString: string): Dialect {
  // Amounts and counts are numbers on SQLite, and all stay below 2^53.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: parsers,
    connectionTimeoutMillis: 10_000,
    // A process that hangs inside a transaction must not hold a business's lock for ever.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A lost connection fails its query and leaves the pool; unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({pool});
}
