import {readdir, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import fc from 'fast-check';
import {MAX_BATCH_BYTES, MAX_BATCH_SLIPS} from '@/domain/api/limits';
import {mediaKey} from '@/domain/api/media';
import {MAX_RECEIPT_BYTES} from '@/domain/receipts/receipt';
import {backendOn, ENGINES, outcome, request} from './support/backends';
import {
  sampleAccount,
  sampleBatch,
  sampleFile,
  samplePublication,
  sampleSlip,
  sampleSlips,
} from './support/samples';

const pathsIn = value =>
  Object.entries(value && typeof value === 'object' ? value : {}).flatMap(
    ([key, inner]) => [[key], ...pathsIn(inner).map(path => [key, ...path])],
  );

function withValue(body, path, value) {
  const copy = JSON.parse(JSON.stringify(body));
  path.slice(0, -1).reduce((inner, key) => inner[key], copy)[path.at(-1)] =
    value;
  return copy;
}

describe.each(ENGINES)('bad input on %s', engine => {
  const server = backendOn(engine);
  let firm, client, token;
  beforeEach(async () => {
    firm = await server.createFirm();
    client = await server.createClient(firm);
    token = client.token;
  });
  const post = (body, headers) =>
    request(server, 'POST /batches', {token, body, headers});

  test.each([
    ['cut-off JSON', '{"id":', /not valid JSON/],
    ['an empty body', '', /^body: .*expected object/],
    ['a list', '[]', /^body: .*expected object/],
    ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), /^body: /],
    ['a prototype', '{"__proto__":{"a":1}}', /JSON/],
  ])('%s gets a 400 with its cause', async (_, body, detail) => {
    const reply = await post(body);
    expect([reply.status, reply.body.code]).toEqual([400, 'api.malformed']);
    expect(reply.body.values.detail).toMatch(detail);
  });

  test('a wrong field is named by its path', async () => {
    const batch = withValue(
      sampleBatch(client.business),
      ['slips', 1, 'date'],
      '5/12',
    );
    expect((await post(batch)).body.message).toMatch(
      /body\.slips\.1\.date: Invalid/,
    );
  });

  test('millions of junk slips are refused without being built', async () => {
    const junk = item =>
      post({...sampleBatch(client.business), slips: new Array(3e6).fill(item)});
    expect((await junk(0)).body.values.detail).toMatch(/^body\.slips/);
    expect((await junk({})).body.values.detail).toMatch(/objects and lists/);
  });

  test('JSON in Shift_JIS is refused, not garbled', async () => {
    const body = Buffer.from('{"note":"\x82\xa0"}', 'latin1');
    expect((await post(body)).body.values.detail).toMatch(/UTF-8/);
  });

  test('the largest batch goes through, and a larger one is refused', async () => {
    const slips = sampleSlips(MAX_BATCH_SLIPS + 1);
    expect(
      (await post(sampleBatch(client.business, slips))).body.values.detail,
    ).toMatch(/^body\.slips: .*20000/);
    await client.api.submitBatch(sampleBatch(client.business, slips.slice(1)));
    const small = await client.api.submitBatch(sampleBatch(client.business));
    const first = await client.api.sentBatches();
    expect(first.items.map(batch => batch.slips.length)).toEqual([
      MAX_BATCH_SLIPS,
    ]);
    expect(await client.api.sentBatches({cursor: first.next})).toMatchObject({
      items: [small],
      next: null,
    });
  });

  test('an oversized body is a refusal that reaches the app', async () => {
    const padded = {
      ...sampleBatch(client.business),
      pad: 'x'.repeat(MAX_BATCH_BYTES),
    };
    await expect(client.api.submitBatch(padded)).rejects.toMatchObject({
      kind: 'refused',
      code: 'api.tooLarge',
      values: {limit: MAX_BATCH_BYTES},
    });
    const login = {email: 'a@example.com', password: 'x'.repeat(20_000)};
    expect(await outcome(server.api().login(login))).toBe('413 api.tooLarge');
  });

  test('a file of unstated length is cut off at the limit, and leaves nothing', async () => {
    const file = sampleFile(client.business.id, MAX_RECEIPT_BYTES + 200_000);
    const key = mediaKey(client.business.id, file.sha256);
    const reply = await request(server, `PUT /media/${key}`, {
      token,
      body: Readable.toWeb(Readable.from([file.body])),
      headers: {'content-type': file.mime},
    });
    expect(reply.status).toBe(413);
    expect(await readdir(join(server.dataDir, 'media/incoming'))).toEqual([]);
  });

  test.each([
    ['GET /media/..%2F..%2Fserver.db', 400],
    ['GET /media/%E0%A4%A', 400],
    ['GET /batches/1', 400],
    ['GET /batches?limit=0', 400],
    ['GET /batches?cursor=99999999999999999999', 400],
    ['GET /nowhere', 404],
    ['PATCH /batches', 404],
  ])('%s gets %i in the usual form', async (line, status) => {
    expect(await request(server, line, {token})).toMatchObject({
      status,
      body: {
        code: expect.stringMatching(/^api\./),
        message: expect.any(String),
      },
    });
  });

  test('no value in any field causes a server error, then or on reading back', async () => {
    const {business, email} = client;
    const {inviteCode, staff} = firm;
    const bodies = () => [
      [
        'POST /auth/register',
        token,
        {email: `new-${email}`, password: 'long enough', inviteCode},
      ],
      ['POST /auth/login', token, {email, password: 'long enough'}],
      [
        'POST /firm/link',
        token,
        {inviteCode, business, accounts: [sampleAccount()]},
      ],
      ['POST /batches', token, sampleBatch(business, [sampleSlip()])],
      ['PUT /templates', staff.token, samplePublication()],
    ];
    const odd = fc.oneof(
      fc.constantFrom(
        '\0',
        'a\0b',
        '\ud800',
        '',
        ' ',
        -1,
        2 ** 31,
        2 ** 53 - 1,
        0.5,
        null,
        [],
        {},
      ),
      fc.string({unit: 'binary'}),
      fc.jsonValue({maxDepth: 2}),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.nat(4),
        fc.nat(),
        odd,
        async (which, where, value) => {
          const [line, bearer, good] = bodies()[which];
          const paths = pathsIn(good);
          const body = withValue(good, paths[where % paths.length], value);
          expect(
            (await request(server, line, {token: bearer, body})).status,
          ).toBeLessThan(500);
        },
      ),
      {seed: 7, numRuns: 400},
    );
    const {api} = staff;
    const {items} = await api.inbox();
    await Promise.all([
      api.clients(),
      api.clientAccounts(),
      api.templates(),
      ...items.map(({id}) => api.batch(id)),
    ]);
  });

  test('a file is served so that it cannot run as a page', async () => {
    const {key} = await client.api.uploadMedia(sampleFile(client.business.id));
    const {uri, headers} = await client.api.mediaSource(key);
    const reply = await fetch(uri, {headers});
    await reply.arrayBuffer();
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  test('a file lost from the disk counts as missing, and can be sent again', async () => {
    const file = sampleFile(client.business.id);
    const {key} = await client.api.uploadMedia(file);
    await rm(join(server.dataDir, 'media', client.business.id, file.sha256));
    expect(await client.api.missingMedia([key])).toEqual([key]);
    expect(await outcome(client.api.media(key))).toBe('404 api.notFound');
    await client.api.uploadMedia(file);
    expect(await outcome(client.api.media(key))).toBe('ok');
  });

  test('a page at another origin can call, and can read a refusal', async () => {
    const origin = 'http://127.0.0.1:1';
    const preflight = await request(server, 'OPTIONS /templates', {
      headers: {
        origin,
        'access-control-request-method': 'PUT',
        'access-control-request-headers': 'authorization',
      },
    });
    expect(preflight.headers).toMatchObject({
      'access-control-allow-methods': expect.stringContaining('PUT'),
      'access-control-allow-headers': 'authorization',
    });
    expect(
      await request(server, 'GET /clients', {headers: {origin}}),
    ).toMatchObject({
      status: 401,
      headers: {'access-control-allow-origin': '*'},
    });
  });
});

describe.each(ENGINES)('storage on %s', engine => {
  const server = backendOn(engine, {storageBytes: 5000});

  test('files and batches count once against their own business', async () => {
    const firm = await server.createFirm();
    const {api, business} = await server.createClient(firm);
    const file = sampleFile(business.id, 4000);
    await api.uploadMedia(file);
    expect(await outcome(api.uploadMedia(file))).toBe('ok');
    expect(await outcome(api.uploadMedia(sampleFile(business.id)))).toBe(
      '413 api.storageFull',
    );
    expect(await outcome(api.submitBatch(sampleBatch(business)))).toBe(
      '413 api.storageFull',
    );
    const other = await server.createClient(firm);
    expect(
      await outcome(other.api.submitBatch(sampleBatch(other.business))),
    ).toBe('ok');
  });
});
