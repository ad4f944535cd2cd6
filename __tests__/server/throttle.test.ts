import {resetPassword} from '~/server/admin';
import {SESSION_MS} from '~/server/auth/sessions';
import {WINDOW_MS} from '~/server/auth/throttle';
import {
  newEmail,
  PASSWORD,
  startTestServer,
} from '~/support/standIns/testServer';
import {backendOn, ENGINES, outcome, request} from './support/backends';

const times = (count, work) =>
  Promise.all(Array.from({length: count}, (_, at) => work(at)));
const countOf = (list, wanted) => list.filter(each => each === wanted).length;

describe.each(ENGINES)('sign-in limits on %s', engine => {
  let clock = Date.now();
  const now = () => clock;
  const server = backendOn(engine, {now});
  let firm, twin;
  beforeAll(async () => {
    const {dataDir, databaseUrl} = server;
    twin = await startTestServer({
      dataDir,
      databaseUrl,
      now,
      trustProxy: 'none',
    });
  });
  beforeEach(async () => {
    clock += WINDOW_MS;
    firm = await server.createFirm();
  });
  afterAll(() => twin.close());

  const from = (address, body, target = server) =>
    request(target, 'POST /auth/login', {
      body,
      headers: {'x-forwarded-for': address},
    });
  const guess = () => ({email: firm.staff.email, password: 'wrong horse'});
  const right = () => ({email: firm.staff.email, password: PASSWORD});

  test('ten guesses in all, however they are spread over servers and time', async () => {
    const outcomes = await times(30, at =>
      outcome([server, twin][at % 2].api().login(guess())),
    );
    expect(countOf(outcomes, '401 api.wrongLogin')).toBeLessThanOrEqual(10);
    expect(countOf(outcomes, '429 api.tooManyAttempts')).toBeGreaterThanOrEqual(
      20,
    );

    clock += WINDOW_MS - 90_000;
    expect(await from('127.0.0.1', right())).toMatchObject({
      status: 429,
      headers: {'retry-after': '120'},
      body: {values: {minutes: 2}},
    });
    clock += 90_000;
    expect(await outcome(twin.api().login(right()))).toBe('ok');
  });

  test('successful sign-ins and registrations cost nothing', async () => {
    for (let count = 0; count < 120; count++) {
      expect(await outcome(server.api().login(right()))).toBe('ok');
    }
    for (let count = 0; count < 35; count++) {
      await server.createClient(firm);
    }
  });

  test('one address cannot lock a login for the rest, and a reset lifts the lock', async () => {
    await times(120, () => from('192.0.2.1', guess()));
    expect((await from('192.0.2.1', right())).status).toBe(429);
    expect((await from('192.0.2.2', right())).status).toBe(200);
    const login = await resetPassword(server.context(), firm.staff.email);
    expect((await from('192.0.2.1', login)).status).toBe(200);
  });

  test('many addresses on one login, or one address on many, stop at a hundred', async () => {
    for (let at = 0; at < 100; at++) {
      await from(`198.51.100.${at}`, guess());
      await from('192.0.2.3', {...guess(), email: newEmail()});
    }
    expect((await from('198.51.100.200', guess())).status).toBe(429);
    expect(
      (await from('192.0.2.3', {...guess(), email: newEmail()})).status,
    ).toBe(429);
  });

  test('a reset lets that login, and no other, in from a locked address', async () => {
    const other = await server.createStaff(firm);
    await times(101, () => from('192.0.2.4', {...guess(), email: newEmail()}));
    expect((await from('192.0.2.4', right())).status).toBe(429);
    const login = await resetPassword(server.context(), firm.staff.email);
    expect((await from('192.0.2.4', login)).status).toBe(200);
    const {email, password} = other;
    expect((await from('192.0.2.4', {email, password})).status).toBe(429);
  });

  test('a taken email with the right code is not a wrong code', async () => {
    const {inviteCode} = firm;
    for (let count = 0; count < 40; count++) {
      expect(
        await outcome(server.api().register({...right(), inviteCode})),
      ).toBe('409 api.emailTaken');
    }
    await server.createClient(firm);
  });

  test('X-Forwarded-For counts for nothing unless the proxy is trusted', async () => {
    for (let at = 0; at < 10; at++) {
      await from(`192.0.2.${at}`, guess(), twin);
    }
    expect((await from('192.0.2.99', guess(), twin)).status).toBe(429);
  });

  test('invite codes are throttled over linking and registering together', async () => {
    const {api} = await server.createBookkeeper(firm);
    const inviteCode = 'AAAAAAAA';
    await times(15, () => outcome(api.link({inviteCode})));
    await times(15, () =>
      outcome(twin.api().register({...right(), inviteCode})),
    );
    expect(await outcome(api.link({inviteCode}))).toBe(
      '429 api.tooManyAttempts',
    );
  });

  test('a token lives for as long as it is used', async () => {
    const profile = () => outcome(firm.staff.api.profile());
    clock += SESSION_MS - 1;
    expect(await profile()).toBe('ok');
    clock += SESSION_MS - 1;
    expect(await profile()).toBe('ok');
    clock += SESSION_MS;
    expect(await profile()).toBe('401 api.signInNeeded');
  });
});
