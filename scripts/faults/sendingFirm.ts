import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createFirm, createStaff} from '~/server/admin';
import {startServer} from '~/server/start';
import {createFirmApi} from '@/services/firmApi/createFirmApi';

export const PASSWORD = 'correct horse';

/** The real server on loopback, with one firm and a signed-in member of staff. */
export async function openFirm() {
  const dataDir = await mkdtemp(join(tmpdir(), 'voucher-sending-'));
  const settings = {dataDir, port: 0, passwordCostKib: 8};
  let server = await startServer(settings);
  const {address} = server;
  settings.port = Number(new URL(address).port);
  const {id, inviteCode} = await createFirm(server.context, '青葉会計事務所');
  const login = {email: 'staff@example.com', password: PASSWORD};
  await createStaff(server.context, id, login.email, login.password);
  let token: string | null = null;
  const staff = createFirmApi({address, token: () => token});
  token = (await staff.login(login)).accessToken;
  return {
    address,
    inviteCode,
    staff,
    async restart() {
      await server.close();
      server = await startServer(settings);
    },
    async close() {
      await server.close();
      await rm(dataDir, {recursive: true, force: true});
    },
  };
}

export type SimulatedFirm = Awaited<ReturnType<typeof openFirm>>;
