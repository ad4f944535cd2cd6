import {resolve} from 'node:path';
import {Command, Option} from 'commander';
import {listFirms} from '~/server/admin';
import {startServer} from '~/server/start';
import {MAX_STORAGE_BYTES} from '@/domain/api/limits';
import {
  DATABASE_HELP,
  dataOption,
  dataOptions,
  portOption,
  wholeNumber,
} from './options';

const GIB = 1024 ** 3;

interface Flags {
  port: number;
  host: string;
  data: string;
  trustProxy?: string;
  storageGib: number;
  logLevel: string;
}

async function serve(flags: Flags): Promise<void> {
  const data = dataOptions(flags.data);
  const server = await startServer({
    ...data,
    port: flags.port,
    host: flags.host || undefined,
    trustProxy: flags.trustProxy || undefined,
    storageBytes: flags.storageGib * GIB,
    log: {level: flags.logLevel, stream: process.stderr},
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, server.close);
  }
  const empty = (await listFirms(server.context)).length === 0;
  const engine = data.databaseUrl ? 'PostgreSQL' : 'SQLite';
  console.log(`Listening on ${server.address}`);
  console.log(`Data in ${resolve(flags.data)}, database on ${engine}`);
  if (empty) {
    console.log('There is no firm yet. Make one with `admin create-firm`.');
  }
}

export const serveCommand = (): Command =>
  new Command('serve')
    .description("run the firm's server")
    .addOption(portOption(8787).env('PORT'))
    .addOption(
      new Option('--host <address>', 'address to listen on')
        .env('LISTEN_HOST')
        .default('127.0.0.1'),
    )
    .addOption(dataOption())
    .addOption(
      new Option(
        '--trust-proxy <addresses>',
        'proxies whose X-Forwarded-For is believed, or none',
      )
        .env('TRUST_PROXY')
        .default('loopback'),
    )
    .addOption(
      new Option('--storage-gib <number>', 'storage for each business')
        .env('STORAGE_GIB')
        .argParser(wholeNumber(1, 1_000_000))
        .default(MAX_STORAGE_BYTES / GIB),
    )
    .addOption(
      new Option('--log-level <level>', 'detail of the log, on standard error')
        .env('LOG_LEVEL')
        .choices(['silent', 'error', 'warn', 'info'])
        .default('info'),
    )
    .addHelpText('after', DATABASE_HELP)
    .action(serve);
