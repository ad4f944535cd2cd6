import {readdir, utimes, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {sql} from 'kysely';
import {listFirms} from '~/server/admin';
import {seedDemoFirm} from '~/server/demo';
import {backendOn, ENGINES, outcome, request} from './support/backends';

describe.each(ENGINES)('starting on %s', engine => {
  const server = backendOn(engine);
  const seed = () => seedDemoFirm({context: server.context()});

  test('the demonstration firm is made once, and its printed login always works', async () => {
    const first = await seed();
    await server.restart();
    expect(await seed()).toEqual(first);
    const {accessToken} = await server.api().login(first.staff);
    await server.api({token: () => accessToken}).changePassword({
      currentPassword: first.staff.password,
      newPassword: 'one of my own',
    });
    expect(await outcome(server.api().login((await seed()).staff))).toBe('ok');
    expect(await listFirms(server.context())).toHaveLength(1);
  });

  test("abandoned uploads are swept, and another process's are left", async () => {
    const incoming = join(server.dataDir, 'media/incoming');
    await writeFile(join(incoming, 'old'), '');
    await writeFile(join(incoming, 'fresh'), '');
    await utimes(join(incoming, 'old'), 1, 1);
    await server.restart();
    expect(await readdir(incoming)).toEqual(['fresh']);
  });

  test('a broken database gives a 500 that tells nothing of it', async () => {
    const rename = (from, to) =>
      sql
        .raw(`alter table ${from} rename to ${to}`)
        .execute(server.context().db);
    await rename('firms', 'away');
    const {status, body} = await request(server, 'GET /health');
    await rename('away', 'firms');
    expect([status, body]).toEqual([
      500,
      {code: 'api.serverError', message: 'Server error'},
    ]);
  });

  test("a newer version's database is refused", async () => {
    await sql`insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')`.execute(
      server.context().db,
    );
    await expect(server.restart()).rejects.toThrow(/newer version/);
  });
});
