import {scratchDatabase} from '~/scripts/faults/serverDatabase';
import {createFakeFirm} from '@/services/firmApi/fake/createFakeFirm';
import {startTestServer, withActors} from '~/support/standIns/testServer';

export const CLUSTER_URL = process.env.TEST_DATABASE_URL;

export const ENGINES = CLUSTER_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];
export const BACKENDS = [...ENGINES, 'the fake'];

/** One backend for the enclosing `describe`, filled in before its tests run. */
export function backendOn(name, options = {}) {
  const backend = {};
  let database;
  beforeAll(async () => {
    if (name === 'PostgreSQL') {
      database = await scratchDatabase(CLUSTER_URL);
    }
    const databaseUrl = database?.url;
    Object.assign(
      backend,
      {databaseUrl},
      name === 'the fake'
        ? withActors(createFakeFirm())
        : await startTestServer({...options, databaseUrl}),
    );
  });
  afterAll(async () => {
    await backend.close?.();
    await database?.drop();
  });
  return backend;
}

/** `404 api.notFound` for a call that failed, or `ok`. */
export const outcome = call =>
  call.then(
    () => 'ok',
    error =>
      error.code ? `${error.status} ${error.code}` : Promise.reject(error),
  );

/** A request that does not go through FirmApi. */
export async function request(server, line, {token, body, headers} = {}) {
  const [method, path] = line.split(' ');
  const json = body?.constructor.name === 'Object';
  const response = await fetch(server.address + path, {
    method,
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(body !== undefined && {'content-type': 'application/json'}),
      ...headers,
    },
    body: json ? JSON.stringify(body) : body,
    duplex: 'half',
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: isJson && text ? JSON.parse(text) : text,
  };
}
