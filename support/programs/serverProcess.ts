import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import {newId} from '@/domain/id';
import {createFirmApi} from '@/services/firmApi/createFirmApi';
import {buildCli} from './buildCli';

export type Command = Awaited<ReturnType<typeof openCommand>>;

/** The command as it ships, run in processes of its own on a temporary data folder. */
export async function openCommand(databaseUrl = '') {
  // Inside the checkout, where the bundle finds its packages.
  await mkdir('dist', {recursive: true});
  const program = resolve('dist', `.cli-${newId()}.js`);
  await buildCli(program);
  const dataDir = await mkdtemp(join(tmpdir(), 'voucher-command-'));
  const env = {DATA_DIR: dataDir, DATABASE_URL: databaseUrl};
  const stops: (() => Promise<unknown>)[] = [];

  return {
    dataDir,
    program,

    run: (...args: string[]) =>
      promisify(execFile)(process.execPath, [program, ...args], {env}),

    async serve() {
      // PostgreSQL shows this name beside the process's connections.
      const name = newId();
      const child = spawn(process.execPath, [program, 'serve', '--port=0'], {
        env: {...env, PGAPPNAME: name},
      });
      let log = '';
      child.stderr.on('data', text => (log = (log + text).slice(-100_000)));
      const ended = once(child, 'close');
      /** Gives the exit code. */
      const stop = async (signal: NodeJS.Signals = 'SIGKILL') => {
        child.kill(signal);
        return (await ended)[0];
      };
      stops.push(stop);
      const [line] = await Promise.race([
        once(createInterface(child.stdout), 'line'),
        ended,
      ]);
      const address = /http:\S+/.exec(line)?.[0];
      if (!address) {
        throw new Error(`The server did not start: ${log}`);
      }
      return {address, name, stop, log: () => log};
    },

    async close() {
      await Promise.all(stops.map(stop => stop()));
      await rm(dataDir, {recursive: true, force: true});
      await rm(program);
    },
  };
}

const printed = (label: string, {stdout}: {stdout: string}): string =>
  stdout.split(`${label}:`)[1].trim().split('\n')[0];

export const apiAt = (address: string, token: string | null = null) =>
  createFirmApi({address, token: () => token});

/** A firm made as an operator makes it, with its staff signed in and its clients linked. */
export async function populate(command: Command, address: string, count = 1) {
  const firm = await command.run('admin', 'create-firm', '青葉会計事務所');
  const inviteCode = printed('Invite code', firm);
  const email = 'staff@example.com';
  const password = printed(
    'Password',
    await command.run('admin', 'create-staff', email),
  );
  const staff = await apiAt(address).login({email, password});

  const clients = [];
  for (let at = 1; at <= count; at++) {
    const {accessToken: token} = await apiAt(address).register({
      email: `client${at}@example.com`,
      password,
      inviteCode,
    });
    const business = {
      id: newId(),
      name: `顧問先${at}`,
      entityType: 'corporation' as const,
      fiscalStartMonth: 4,
    };
    await apiAt(address, token).link({inviteCode, business});
    clients.push({token, business});
  }
  return {inviteCode, password, staffToken: staff.accessToken, clients};
}
