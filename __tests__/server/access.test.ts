import {randomUUID} from 'node:crypto';
import {describeApi} from '~/server/http/openApi';
import {newEmail, PASSWORD} from '~/support/standIns/testServer';
import {backendOn, ENGINES, request} from './support/backends';
import {
  sampleAccount,
  sampleBatch,
  sampleFile,
  samplePublication,
  sampleSlip,
} from './support/samples';

// Every call aims at the owner's business or the owner's firm. The columns:
// the owner, another client of that firm, a login with no books yet, a client
// of a second firm, the firm's staff, and the second firm's staff.
const CALLERS = [
  'owner',
  'neighbour',
  'unlinked',
  'outsider',
  'staff',
  'rival',
];
const EXPECTED = {
  'GET /health': [200, 200, 200, 200, 200, 200],
  'GET /version': [200, 200, 200, 200, 200, 200],
  'POST /auth/login': [200, 200, 200, 200, 200, 200],
  'POST /auth/register': [200, 200, 200, 200, 200, 200],
  'POST /auth/logout': [204, 204, 204, 204, 204, 204],
  'GET /auth/profile': [200, 200, 200, 200, 200, 200],
  'POST /auth/password': [204, 204, 204, 204, 204, 204],
  'POST /firm/link': [200, 403, 409, 403, 403, 403],
  'GET /firm': [403, 403, 403, 403, 200, 200],
  'POST /firm/invite-code': [403, 403, 403, 403, 200, 200],
  'GET /firm/templates': [200, 200, 403, 200, 200, 200],
  'GET /firm/phrases': [200, 200, 403, 200, 200, 200],
  'PUT /firm/phrases': [403, 403, 403, 403, 200, 200],
  'PUT /templates': [403, 403, 403, 403, 200, 409],
  'DELETE /templates/{id}': [403, 403, 403, 403, 204, 404],
  'GET /clients': [403, 403, 403, 403, 200, 200],
  'GET /clients/unlinked': [403, 403, 403, 403, 200, 200],
  'GET /clients/accounts': [403, 403, 403, 403, 200, 200],
  'POST /clients/{id}/password': [403, 403, 403, 403, 200, 404],
  'DELETE /clients/{id}': [403, 403, 403, 403, 204, 404],
  'GET /clients/{id}/export': [403, 403, 403, 403, 200, 404],
  'PUT /clients/{id}/export/names': [403, 403, 403, 403, 204, 404],
  // The batch has not been accepted.
  'POST /clients/{id}/export/marks': [403, 403, 403, 403, 404, 404],
  'POST /batches': [200, 403, 403, 403, 403, 403],
  'GET /batches': [200, 200, 200, 200, 403, 403],
  'GET /batches/sent': [200, 200, 200, 200, 403, 403],
  'GET /batches/inbox': [403, 403, 403, 403, 200, 200],
  'GET /batches/{id}': [200, 404, 404, 404, 200, 404],
  'GET /batches/{id}/resend': [403, 403, 403, 403, 200, 404],
  'POST /batches/{id}/cancel': [200, 200, 403, 200, 403, 403],
  'POST /batches/{id}/restore-return': [200, 404, 404, 404, 403, 403],
  'POST /batches/{id}/accept': [403, 403, 403, 403, 200, 404],
  'POST /batches/{id}/return': [403, 403, 403, 403, 200, 404],
  'PUT /media/{key}': [200, 403, 403, 403, 403, 403],
  'GET /media/{key}': [200, 404, 404, 404, 200, 404],
  'POST /media/missing': [200, 200, 200, 200, 403, 403],
};
const OPEN = [
  'GET /health',
  'GET /version',
  'POST /auth/login',
  'POST /auth/register',
];
const SECRET = '秘密';

test('the table names every route', async () => {
  const routes = Object.entries((await describeApi()).paths).flatMap(
    ([path, methods]) =>
      Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect(routes.sort()).toEqual(Object.keys(EXPECTED).sort());
});

describe.each(ENGINES)('who may do what on %s', engine => {
  const server = backendOn(engine);

  async function createWorld() {
    const firm = await server.createFirm();
    const second = await server.createFirm();
    const account = sampleAccount({name: SECRET});
    const owner = await server.createClient(firm, {name: SECRET}, [account]);
    const file = sampleFile(owner.business.id);
    const {key} = await owner.api.uploadMedia(file);
    const batch = sampleBatch(owner.business, [
      sampleSlip({receipts: [file.receipt]}),
    ]);
    await owner.api.submitBatch(batch);
    const template = await firm.staff.api.publishTemplate(
      samplePublication({name: SECRET, accountId: account.id}),
    );
    const callers = {
      owner,
      neighbour: await server.createClient(firm),
      unlinked: await server.createBookkeeper(firm),
      outsider: await server.createClient(second),
      staff: firm.staff,
      rival: second.staff,
    };
    const other = await server.createBookkeeper(firm);
    const ids = {
      templates: template.id,
      clients: owner.business.id,
      batches: batch.id,
    };

    function call(route, token) {
      const body = {
        'POST /auth/login': {email: other.email, password: PASSWORD},
        'POST /auth/register': {
          email: newEmail(),
          password: PASSWORD,
          inviteCode: firm.inviteCode,
        },
        'POST /auth/password': {
          currentPassword: PASSWORD,
          newPassword: PASSWORD,
        },
        'POST /batches/{id}/restore-return': {note: 'again'},
        'POST /firm/link': {
          inviteCode: firm.inviteCode,
          business: owner.business,
        },
        'PUT /firm/phrases': {baseVersion: 0, phrases: []},
        'PUT /templates': {...template, baseVersion: 1},
        'PUT /clients/{id}/export/names': {id: account.id, name: '別名'},
        'POST /clients/{id}/export/marks': {
          from: batch.periodFrom,
          to: batch.periodTo,
          batchIds: [batch.id],
        },
        'POST /batches': batch,
        'POST /batches/{id}/return': {note: '確認'},
        'PUT /media/{key}': file.body,
        'POST /media/missing': {keys: [key]},
      }[route];
      const line = route
        .replace(/(\w+)\/\{id\}/, (_, list) => `${list}/${ids[list]}`)
        .replace('{key}', key);
      const headers = body === file.body ? {'content-type': file.mime} : {};
      const query = `?version=1&businessId=${owner.business.id}`;
      return request(server, line + query, {token, body, headers});
    }

    const {api} = firm.staff;
    const snapshot = () =>
      Promise.all([
        api.firm(),
        api.clients(),
        api.templates(),
        api.inbox(),
        api.exportPlan(owner.business.id),
        owner.api.profile(),
      ]);
    return {callers, call, snapshot};
  }

  test.each(Object.entries(EXPECTED))('%s', async (route, statuses) => {
    const {callers, call, snapshot} = await createWorld();
    const before = await snapshot();
    for (const token of [undefined, randomUUID()]) {
      expect((await call(route, token)).status).toBe(
        OPEN.includes(route) ? 200 : 401,
      );
    }
    const got = {};
    for (const name of ['neighbour', 'unlinked', 'outsider', 'rival']) {
      const reply = await call(route, callers[name].token);
      got[name] = reply.status;
      expect(JSON.stringify(reply.body)).not.toContain(SECRET);
    }
    expect(await snapshot()).toEqual(before);
    for (const name of ['owner', 'staff']) {
      const reply = await call(route, callers[name].token);
      got[name] = reply.status;
      expect(JSON.stringify(reply.body)).not.toMatch(/Hash|argon2|"seq"/);
    }
    expect(CALLERS.map(name => got[name])).toEqual(statuses);
  });

  test("a batch's id gives another business nothing", async () => {
    const firm = await server.createFirm();
    const [one, two] = [
      await server.createClient(firm),
      await server.createClient(firm),
    ];
    const batch = sampleBatch(one.business);
    await two.api.cancelBatch(batch.id);
    await one.api.submitBatch(batch);
    const three = await server.createClient(firm);
    await expect(
      three.api.submitBatch({...batch, businessId: three.business.id}),
    ).rejects.toMatchObject({code: 'api.batchChanged'});
  });
});
