import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {sql} from 'kysely';
import {createFirm, createStaff} from '~/server/admin';
import {startServer} from '~/server/start';
import {backUpServer} from '~/support/standIns/serverBackup';
import {createFirmApi} from '@/services/firmApi/createFirmApi';

export const PASSWORD = 'correct horse';

/** The real server on loopback, with one firm and a signed-in member of staff. */
export async function openFirm() {
  const dataDir = await mkdtemp(join(tmpdir(), 'voucher-sending-'));
  const clock = {offsetMs: 0};
  const now = () => Date.now() + clock.offsetMs;
  const settings = {dataDir, port: 0, passwordCostKib: 8, now};
  async function start() {
    const started = await startServer(settings);
    // No power is cut here, so waiting for the disk would only be slower.
    await sql`pragma synchronous = off`.execute(started.context.db);
    return started;
  }
  let server = await start();
  const {address} = server;
  settings.port = Number(new URL(address).port);
  const {id, inviteCode} = await createFirm(server.context, '青葉会計事務所');
  const login = {email: 'staff@example.com', password: PASSWORD};
  await createStaff(server.context, id, login.email, login.password);
  let token: string | null = null;
  const staff = createFirmApi({address, token: () => token});
  token = (await staff.login(login)).accessToken;
  const restoreEmpty = backUpServer(dataDir);
  return {
    address,
    inviteCode,
    staff,
    clock,
    backUp: () => backUpServer(dataDir),
    /** Leaves the firm with no client. */
    reset(): void {
      clock.offsetMs = 0;
      restoreEmpty();
    },
    async restart() {
      await server.close();
      server = await start();
    },
    async close() {
      await server.close();
      await rm(dataDir, {recursive: true, force: true});
    },
  };
}

export type SimulatedFirm = Awaited<ReturnType<typeof openFirm>>;
