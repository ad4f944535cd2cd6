import {once} from 'node:events';
import {createServer} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import {createFirmApi} from '@/services/firmApi/createFirmApi';
import {createFakeFirm} from '@/services/firmApi/fake/createFakeFirm';
import {withActors} from '~/support/standIns/testServer';
import {outcome} from './support/backends';
import {sampleBatch} from './support/samples';

const failure = call =>
  call.then(
    () => 'ok',
    error => `${error.kind} ${error.code}`,
  );

describe('FirmApi against a server that misbehaves', () => {
  let handle, address;
  const server = createServer((request, response) => handle(response, request));
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    address = `http://127.0.0.1:${server.address().port}`;
  });
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  const api = options => createFirmApi({address, token: () => 'a', ...options});

  test.each([
    [200, 'unreachable api.notOurServer'],
    [302, 'unreachable api.notOurServer'],
    [401, 'unauthorized api.signInNeeded'],
    [404, 'refused api.notOurServer'],
    [408, 'unreachable api.serverError'],
    [413, 'refused api.tooLarge'],
    [429, 'unreachable api.serverError'],
    [502, 'unreachable api.serverError'],
  ])("a proxy's page with status %i is %s", async (status, expected) => {
    handle = response =>
      response.writeHead(status, {'content-type': 'text/html'}).end('<html>');
    expect(await failure(api().submitBatch({}))).toBe(expected);
    expect(await failure(api().logout())).toBe(expected);
    expect(await failure(api().media('key'))).toBe(expected);
  });

  test('a dropped connection, before or during the answer, is no answer', async () => {
    handle = response => response.destroy();
    expect(await failure(api().profile())).toBe('unreachable api.unreachable');
    handle = response =>
      response
        .writeHead(200, {'content-length': 99})
        .write('{', () => response.destroy());
    expect(await failure(api().profile())).toBe('unreachable api.unreachable');
  });

  test('silence times out, for a call and for a file', async () => {
    handle = () => {};
    const hasty = api({timeoutMs: 50});
    const upload = {
      businessId: 'a',
      sha256: 'b',
      mime: 'image/png',
      body: Buffer.alloc(9),
    };
    expect(await failure(hasty.profile())).toBe('unreachable api.timeout');
    expect(await failure(hasty.uploadMedia(upload))).toBe(
      'unreachable api.timeout',
    );
  });

  test('progress keeps a file going past the timeout, but not a call', async () => {
    handle = async response => {
      response.writeHead(200, {'content-type': 'image/png'});
      for (let step = 0; step < 30; step++) {
        response.write(' ');
        await sleep(100);
      }
      response.end();
    };
    const patient = api({timeoutMs: 2000});
    expect(
      await Promise.all([
        failure(patient.media('key')),
        failure(patient.profile()),
      ]),
    ).toEqual(['ok', 'unreachable api.timeout']);
  });

  test('a late 401 for an old token does not sign the new one out', async () => {
    let token = 'old';
    const onUnauthorized = jest.fn();
    handle = response => {
      token = 'new';
      response.writeHead(401).end();
    };
    const client = api({token: () => token, onUnauthorized});
    await failure(client.profile());
    expect(onUnauthorized).not.toHaveBeenCalled();
    await failure(client.profile());
    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test('sign-in carries no token, and the address may have a path', async () => {
    const seen = [];
    handle = (response, request) => {
      seen.push([request.url, request.headers.authorization]);
      response.end();
    };
    const client = api({address: `${address}/books`});
    await failure(client.login({}));
    await failure(client.batch('../x'));
    expect(seen).toEqual([
      ['/books/auth/login', undefined],
      ['/books/batches/..%2Fx', 'Bearer a'],
    ]);
  });
});

describe('the fake, steered', () => {
  let fake, firm, client;
  beforeEach(async () => {
    fake = withActors(createFakeFirm());
    firm = await fake.createFirm();
    client = await fake.createClient(firm);
  });

  test('fails once, for the named call', async () => {
    fake.failNext(404, 'link');
    expect(await outcome(client.api.profile())).toBe('ok');
    expect(await outcome(client.api.link(firm))).toBe('404 api.codeUnknown');
    expect(await outcome(client.api.link(firm))).toBe('ok');
  });

  test('only a lost reply takes effect', async () => {
    const onUnauthorized = jest.fn();
    const api = fake.api({token: () => client.token, onUnauthorized});
    const kinds = [];
    for (const way of ['offline', 503, 401, 422, 'replyLost']) {
      fake.conditions.failure = way;
      kinds.push(
        await api
          .submitBatch(sampleBatch(client.business))
          .catch(error => error.kind),
      );
    }
    fake.conditions.failure = null;
    expect(kinds).toEqual([
      'unreachable',
      'unreachable',
      'unauthorized',
      'refused',
      'unreachable',
    ]);
    expect(onUnauthorized).toHaveBeenCalledTimes(1);
    expect((await api.batches()).items).toHaveLength(1);
  });

  test('delays', async () => {
    fake.conditions.delayMs = 50;
    const slow = outcome(client.api.profile());
    expect(await Promise.race([slow, sleep(1, 'waiting')])).toBe('waiting');
    expect(await slow).toBe('ok');
  });
});
