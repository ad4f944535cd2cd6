import {once} from 'node:events';
import {createServer, request as forward} from 'node:http';
import {lockOf} from '@/domain/slips/slip';
import {createFirmApi} from '@/services/firmApi/createFirmApi';
import {seedWith} from '~/support/books/seeds';
import {linkedApp} from '../sending/support';
import {backendOn, outcome, request} from './support/backends';
import {sampleBatch, samplePublication} from './support/samples';

const server = backendOn('SQLite');

describe('a field that the server does not know', () => {
  const line = batch => batch.slips[0].lines[0];
  test.each([
    ['project', batch => (batch.project = 1)],
    ['slips.0.project', batch => (batch.slips[0].project = {})],
    ['slips.0.lines.0.project', batch => (line(batch).project = null)],
    [
      'slips.0.lines.0.taxCategory',
      batch => (line(batch).taxCategory = 'taxable12'),
    ],
  ])('is refused by name, and nothing is stored: %s', async (field, add) => {
    const {api, token, business} = await server.createClient(
      await server.createFirm(),
    );
    const body = JSON.parse(JSON.stringify(sampleBatch(business)));
    add(body);
    expect(await request(server, 'POST /batches', {token, body})).toMatchObject(
      {
        status: 400,
        body: {code: 'api.serverOutdated', values: {field}},
      },
    );
    expect((await api.batches()).items).toEqual([]);
  });

  test('is refused in a template too', async () => {
    const {api} = (await server.createFirm()).staff;
    const publication = samplePublication();
    publication.questions[0].colour = 'red';
    expect(await outcome(api.publishTemplate(publication))).toBe(
      '400 api.serverOutdated',
    );
    expect(await api.templates()).toEqual([]);
  });
});

describe('a server without GET /version, as 0.1.0 is', () => {
  let upgraded, proxy, address, writes;
  beforeEach(async () => {
    [upgraded, writes] = [false, []];
    proxy = createServer((call, reply) => {
      const {method, headers, url} = call;
      if (method !== 'GET') {
        writes.push(`${method} ${url}`);
      }
      const path = url === '/version' && !upgraded ? '/no-such-route' : url;
      call.pipe(
        forward(server.address + path, {method, headers}, answer =>
          answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
        ),
      );
    }).listen(0, '127.0.0.1');
    await once(proxy, 'listening');
    address = `http://127.0.0.1:${proxy.address().port}`;
  });
  afterEach(() => proxy.close().closeAllConnections());

  test('is sent no batch: the app says so, keeps it queued, and goes on after the upgrade', async () => {
    const app = await linkedApp(seedWith(), {...server, address});
    await app.add('a');
    await app.edit('a', {noInvoice: true});
    expect((await app.send()).status).toBe('queued');
    expect(app.state().firm.problem.code).toBe('api.serverOutdated');
    expect(app.slips().map(lockOf)).toEqual(['queued']);
    expect(writes).not.toContain('POST /batches');
    upgraded = true;
    await app.sync();
    const {slips} = await app.staff.batch(app.batches()[0].id);
    expect([slips[0].lines[0].noInvoice, app.state().firm.problem]).toEqual([
      true,
      null,
    ]);
  });

  test('is sent no template', async () => {
    const {token} = (await server.createFirm()).staff;
    const api = createFirmApi({address, token: () => token});
    expect(await outcome(api.publishTemplate(samplePublication()))).toBe(
      '400 api.serverOutdated',
    );
    expect(writes).toEqual([]);
    upgraded = true;
    expect(await outcome(api.publishTemplate(samplePublication()))).toBe('ok');
  });
});
