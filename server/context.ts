import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import {MAX_STORAGE_BYTES} from '@/domain/api/limits';
import {createPasswords, type Passwords} from './auth/passwords';
import {openDb} from './db/open';
import type {Db} from './db/tables';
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
  media: MediaFolder;
  passwords: Passwords;
  storageBytes: number;
  now: () => number;
}

export async function openContext(options: DataOptions): Promise<Context> {
  const {dataDir, storageBytes = MAX_STORAGE_BYTES, now = Date.now} = options;
  await mkdir(dataDir, {recursive: true, mode: 0o700});
  return {
    dataDir,
    media: await openMediaFolder(join(dataDir, 'media')),
    passwords: await createPasswords(options.passwordCostKib),
    db: await openDb(dataDir, options.databaseUrl),
    storageBytes,
    now,
  };
}

export const timestamp = ({now}: Context): string =>
  new Date(now()).toISOString();
