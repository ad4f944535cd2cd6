import fs from 'node:fs/promises';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {listClients} from '~/server/firms/clients';
import {register} from '@/store/session';
import {seedWith} from '~/support/books/seeds';
import {newEmail, PASSWORD, signIn} from '~/support/standIns/testServer';
import {linkedApp, refusal} from '../sending/support';
import {
  backendOn,
  BACKENDS,
  ENGINES,
  outcome,
  request,
} from './support/backends';
import {sampleBatch, sampleFile} from './support/samples';

describe.each(BACKENDS)('logins on %s', backend => {
  const server = backendOn(backend);

  test('the firm that unlinked a client can reset its password, until it links elsewhere', async () => {
    const [firm, next] = [await server.createFirm(), await server.createFirm()];
    const {business, email} = await server.createClient(firm);
    const staff = firm.staff.api;
    await staff.unlinkClient(business.id);
    expect((await staff.unlinkedClients()).items).toMatchObject([
      {id: business.id, email},
    ]);
    expect(await outcome(next.staff.api.resetClientPassword(business.id))).toBe(
      '404 api.notFound',
    );
    const password = await staff.resetClientPassword(business.id);
    const {api} = await signIn(server.api, stranger =>
      stranger.login({email, password}),
    );
    await api.link({inviteCode: next.inviteCode});
    expect((await staff.unlinkedClients()).items).toEqual([]);
    expect(await outcome(staff.resetClientPassword(business.id))).toBe(
      '404 api.notFound',
    );
  });

  test('a second email for linked books makes no login, and the link stays', async () => {
    const app = await linkedApp(seedWith(), server);
    const second = {email: newEmail(), password: PASSWORD};
    const {inviteCode} = app.firm;
    await expect(
      app.dispatch(
        register(app.state().session.address, {...second, inviteCode}),
      ),
    ).rejects.toEqual(refusal('api.booksTaken'));
    await app.sync();
    expect(app.books().business.linkStatus).toBe('linked');
    expect(await outcome(server.api({token: () => null}).login(second))).toBe(
      '401 api.wrongLogin',
    );
  });

  test('of batches that arrive together, one that is refused leaves the others whole', async () => {
    const {api, business} = await server.createClient(
      await server.createFirm(),
    );
    const first = sampleBatch(business);
    await api.submitBatch(first);
    const fresh = sampleBatch(business);
    const repeat = sampleBatch(business);
    repeat.slips.push(...first.slips);
    const outcomes = [fresh, repeat, sampleBatch(business)].map(batch =>
      outcome(api.submitBatch(batch)),
    );
    expect(await Promise.all(outcomes)).toEqual([
      'ok',
      '409 api.slipAlreadySent',
      'ok',
    ]);
    expect(
      await outcome(
        api.submitBatch({...repeat, slips: repeat.slips.slice(0, 1)}),
      ),
    ).toBe('ok');
  });
});

describe.each(ENGINES)('the disk on %s', engine => {
  const server = backendOn(engine, {storageBytes: 5000});
  const filesIn = folder => fs.readdir(join(server.dataDir, 'media', folder));

  test('uploads that together pass the quota leave only the file that fits', async () => {
    const {api, business} = await server.createClient(
      await server.createFirm(),
    );
    const outcomes = await Promise.all(
      Array.from({length: 8}, () =>
        outcome(api.uploadMedia(sampleFile(business.id, 3000))),
      ),
    );
    expect(outcomes.filter(each => each === 'ok')).toHaveLength(1);
    expect([
      (await filesIn(business.id)).length,
      await filesIn('incoming'),
    ]).toEqual([1, []]);
  });

  test('/health fails while the disk is full', async () => {
    const full = Object.assign(new Error('no space left on device'), {
      code: 'ENOSPC',
    });
    const write = jest.spyOn(fs, 'writeFile').mockRejectedValue(full);
    expect(await request(server, 'GET /health')).toMatchObject({
      status: 503,
      body: {code: 'api.diskFull'},
    });
    write.mockRestore();
    expect((await request(server, 'GET /health')).status).toBe(200);
    expect(await filesIn('incoming')).toEqual([]);
  });
});

describe('the list of clients', () => {
  const server = backendOn('SQLite');

  test('reads each client’s own batches, and never the whole firm’s', async () => {
    const context = server.context();
    let query;
    const db = context.db.withPlugin({
      transformQuery: ({node, queryId}) => {
        query = context.db.getExecutor().compileQuery(node, queryId);
        return node;
      },
      transformResult: async ({result}) => result,
    });
    await listClients({...context, db}, 'firm', {limit: 50});
    const database = new Sqlite(join(server.dataDir, 'server.db'));
    const plan = database
      .prepare(`explain query plan ${query.sql}`)
      .all(query.parameters);
    database.close();
    const reads = plan
      .map(({detail}) => detail)
      .filter(step => / batches /.test(step));
    expect(reads).toEqual([
      expect.stringContaining('(business_id=?'),
      expect.stringContaining('(business_id=?'),
    ]);
  });
});
