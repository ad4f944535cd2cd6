import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import {MAX_STORAGE_BYTES} from '@/domain/api/limits';
import {createPasswords, type Passwords} from './auth/passwords';
import {groupCommits, type Transact} from './db/groupCommit';
import {openDb} from './db/open';
import type {Db, Engine} from './db/tables';
import {openMediaFolder, type MediaFolder} from './media/folder';

export interface DataOptions {
  /** Holds the receipt files, and the database unless `databaseUrl` is given. */
  dataDir: string;
  databaseUrl?: string;
  /** For each business. */
  storageBytes?: number;
  /** Argon2id's memory cost. Only tests lower it. */
  passwordCostKib?: number;
  /** Milliseconds since 1970. */
  now?: () => number;
}

/** What the routes and the admin commands work on. Close it with `db.destroy()`. */
export interface Context {
  dataDir: string;
  db: Db;
  engine: Engine;
  /** A transaction for work that comes in bursts. */
  transact: Transact;
  media: MediaFolder;
  passwords: Passwords;
  storageBytes: number;
  now: () => number;
}

export async function openContext(options: DataOptions): Promise<Context> {
  const {dataDir, storageBytes = MAX_STORAGE_BYTES, now = Date.now} = options;
  await mkdir(dataDir, {recursive: true, mode: 0o700});
  const media = await openMediaFolder(join(dataDir, 'media'));
  const passwords = await createPasswords(options.passwordCostKib);
  const db = await openDb(dataDir, options.databaseUrl);
  const engine = options.databaseUrl ? 'postgres' : 'sqlite';
  return {
    dataDir,
    media,
    passwords,
    db,
    engine,
    transact:
      engine === 'sqlite'
        ? groupCommits(db)
        : work => db.transaction().execute(work),
    storageBytes,
    now,
  };
}

export const timestamp = ({now}: Context): string =>
  new Date(now()).toISOString();
