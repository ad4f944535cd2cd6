import {once} from 'node:events';
import {readdir, readFile} from 'node:fs/promises';
import {request} from 'node:http';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {apiAt, openCommand, populate} from '~/support/programs/serverProcess';
import {mediaKey} from '@/domain/api/media';
import {outcome} from './support/backends';
import {sampleFile} from './support/samples';

let command;
beforeEach(async () => {
  command = await openCommand();
});
afterEach(() => command.close());

const refusal = (...args) =>
  command.run(...args).then(
    () => 'succeeded',
    ({stderr}) => stderr,
  );

test('a new server has no login; admin makes and resets one while it runs', async () => {
  const {address} = await command.serve();
  expect((await command.run('admin', 'list')).stdout).toContain('Firms: 0');
  const {password, staffToken, inviteCode} = await populate(command, address);
  expect((await command.run('admin', 'list')).stdout).toMatch(
    new RegExp(
      `${inviteCode}\nStaff: +staff@example.com\nClient: +client1@example.com .顧問先1`,
    ),
  );
  const email = 'staff@example.com';
  const {stdout} = await command.run(
    'admin',
    'reset-password',
    'Staff@Example.com',
  );
  const api = apiAt(address, staffToken);
  expect(await outcome(api.firm())).toBe('401 api.signInNeeded');
  expect(await outcome(api.login({email, password}))).toBe(
    '401 api.wrongLogin',
  );
  expect(
    await outcome(
      api.login({email, password: /Password: +(\S+)/.exec(stdout)[1]}),
    ),
  ).toBe('ok');
});

test('a removed staff login is signed out for good, and its address can be used again', async () => {
  const {address} = await command.serve();
  const {password, staffToken} = await populate(command, address);
  const email = 'staff@example.com';
  const remove = who => refusal('admin', 'remove-staff', who);
  expect(await remove('client1@example.com')).toMatch(/bookkeeper's login/);
  expect(await remove('Staff@Example.com')).toBe('succeeded');
  expect(await remove(email)).toMatch(/no login/);
  const api = apiAt(address, staffToken);
  expect(await outcome(api.firm())).toBe('401 api.signInNeeded');
  expect(await outcome(api.login({email, password}))).toBe(
    '401 api.wrongLogin',
  );
  expect((await command.run('admin', 'list')).stdout).not.toContain(email);
  expect(await refusal('admin', 'create-staff', email)).toBe('succeeded');
});

test('mistakes are named', async () => {
  expect(await refusal('admin', 'list')).toMatch(/no database at/);
  expect(await refusal('admin', 'create-firm', ' ')).toMatch(/name needs/);
  await command.run('admin', 'create-firm', '甲');
  await command.run('admin', 'create-firm', '乙');
  const staff = ['admin', 'create-staff', 'a@example.com'];
  expect(await refusal(...staff)).toMatch(/several firms/);
  expect(await refusal(...staff, '--firm', '丙')).toMatch(/no such firm/);
  expect(await refusal(...staff, '--firm', '乙')).toBe('succeeded');
  expect(await refusal(...staff, '--firm', '甲')).toMatch(/Email taken/);
  expect(await refusal('admin', 'reset-password', 'b@example.com')).toMatch(
    /no login/,
  );
  expect(await refusal('serve', '--port', 'eighty')).toMatch(/whole number/);
  const {port} = new URL((await command.serve()).address);
  expect(await refusal('serve', '--port', port)).toMatch(/is in use/);
});

test('a shutdown finishes the upload in progress, and no secret is logged or stored', async () => {
  const server = await command.serve();
  const {clients, password, staffToken, inviteCode} = await populate(
    command,
    server.address,
  );
  const [{token, business}] = clients;
  const file = sampleFile(business.id);
  const upload = request(
    `${server.address}/media/${mediaKey(business.id, file.sha256)}`,
    {
      method: 'PUT',
      headers: {authorization: `Bearer ${token}`, 'content-type': file.mime},
    },
  );
  upload.write(file.body.subarray(0, 1000));
  while (!(await readdir(join(command.dataDir, 'media/incoming'))).length) {
    await sleep(10);
  }
  const exited = server.stop('SIGTERM');
  await sleep(200);
  const [response] = await once(
    upload.end(file.body.subarray(1000)),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  expect(await exited).toBe(0);

  const stored = await readFile(join(command.dataDir, 'server.db'), 'latin1');
  expect(stored).toContain('$argon2id$v=19$m=19456,t=2');
  expect(server.log()).toContain('/auth/login');
  expect(server.log()).not.toContain(inviteCode);
  for (const secret of [password, token, staffToken]) {
    expect((stored + server.log()).includes(secret)).toBe(false);
  }
});
