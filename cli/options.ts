import {InvalidArgumentError, Option} from 'commander';
import type {DataOptions} from '~/server/context';

export const wholeNumber = (min: number, max: number) => (typed: string) => {
  const text = typed.normalize('NFKC').trim();
  if (!/^\d+$/.test(text) || +text < min || +text > max) {
    throw new InvalidArgumentError(
      `Give a whole number from ${min} to ${max}.`,
    );
  }
  return +text;
};

export const portOption = (port: number): Option =>
  new Option('--port <number>', 'port to listen on; 0 takes a free one')
    .argParser(wholeNumber(0, 65535))
    .default(port);

export const dataOption = (): Option =>
  new Option('--data <folder>', 'folder for the database and receipt files')
    .env('DATA_DIR')
    .default('data/server');

// No flag for this one: it holds a password, and flags show in the process list.
export const DATABASE_HELP =
  '\nSet DATABASE_URL=postgres://… to use PostgreSQL in place of SQLite.';

export const dataOptions = (dataDir: string): DataOptions => ({
  dataDir,
  databaseUrl: process.env.DATABASE_URL || undefined,
});
