import {randomUUID} from 'node:crypto';
import {allPages} from '@/domain/api/paging';
import {newEmail, PASSWORD, signIn} from '~/support/standIns/testServer';
import {backendOn, BACKENDS, outcome} from './support/backends';
import {sampleAccount, sampleBatch} from './support/samples';

const fullWidth = text =>
  text.replace(/[!-~]/g, c => String.fromCharCode(c.charCodeAt(0) + 0xfee0));

describe.each(BACKENDS)('logins and linking on %s', name => {
  const server = backendOn(name);
  const stranger = () => server.api({token: () => null});
  let firm;
  beforeEach(async () => {
    firm = await server.createFirm();
  });

  test('staff sign in, in any width, and get their profile', async () => {
    const {email} = firm.staff;
    const {profile} = await stranger().login({
      email: ` ${fullWidth(email.toUpperCase())}\u3000`,
      password: fullWidth(PASSWORD),
    });
    expect(profile).toEqual({
      userId: expect.any(String),
      role: 'firmStaff',
      email,
      firmId: firm.id,
      firmName: firm.name,
    });
  });

  test('a wrong password and an unknown email read alike, and sign nobody out', async () => {
    const onUnauthorized = jest.fn();
    const api = server.api({token: () => firm.staff.token, onUnauthorized});
    for (const email of [firm.staff.email, newEmail()]) {
      const login = api.login({email, password: 'wrong horse'});
      expect(await outcome(login)).toBe('401 api.wrongLogin');
    }
    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  test('registration names what is wrong', async () => {
    const good = {email: newEmail(), password: PASSWORD, ...firm};
    const register = changes =>
      outcome(stranger().register({...good, ...changes}));
    expect(await register({email: 'nobody'})).toBe('422 api.emailInvalid');
    expect(await register({password: 'short'})).toBe(
      '422 api.passwordTooShort',
    );
    expect(await register({inviteCode: 'AAAAAAAA'})).toBe(
      '404 api.codeUnknown',
    );
    expect(await register({})).toBe('ok');
    expect(await register({email: good.email.toUpperCase()})).toBe(
      '409 api.emailTaken',
    );
  });

  test('a revoked token gets a 401, which the app hears of', async () => {
    const onUnauthorized = jest.fn();
    const api = server.api({
      token: async () => firm.staff.token,
      onUnauthorized,
    });
    await api.logout();
    await expect(api.profile()).rejects.toMatchObject({
      kind: 'unauthorized',
      code: 'api.signInNeeded',
    });
    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test('changing the password signs out the other devices alone', async () => {
    const {api, email} = firm.staff;
    const other = await signIn(server.api, a => a.login(firm.staff));
    const change = currentPassword =>
      outcome(
        api.changePassword({currentPassword, newPassword: 'a better one'}),
      );
    expect(await change('not it')).toBe('403 api.wrongPassword');
    expect(await change(PASSWORD)).toBe('ok');
    expect(await outcome(api.profile())).toBe('ok');
    expect(await outcome(other.api.profile())).toBe('401 api.signInNeeded');
    expect(await outcome(api.login({email, password: 'a better one'}))).toBe(
      'ok',
    );
  });

  test('a code links in any case or width and with spaces', async () => {
    const {api, business} = await server.createClient(firm);
    const code = firm.inviteCode.toLowerCase();
    const typed = fullWidth(` ${code.slice(0, 4)}-\u3000${code.slice(4)}\n`);
    expect(await api.link({inviteCode: typed})).toEqual({
      id: firm.id,
      name: firm.name,
    });
    expect(await api.profile()).toMatchObject({
      businessId: business.id,
      firmId: firm.id,
    });
    expect(await outcome(api.link({inviteCode: ''}))).toBe(
      '404 api.codeUnknown',
    );
  });

  test('one login, one set of books, one firm', async () => {
    const {api, business} = await server.createClient(firm);
    const second = await server.createBookkeeper(firm);
    const rival = await server.createFirm('別の事務所');
    const {inviteCode} = firm;
    const otherBooks = {...business, id: randomUUID()};
    expect(await outcome(api.link({inviteCode, business: otherBooks}))).toBe(
      '403 api.otherBooks',
    );
    expect(await outcome(api.submitBatch(sampleBatch(otherBooks)))).toBe(
      '403 api.otherBooks',
    );
    expect(await outcome(second.api.link({inviteCode, business}))).toBe(
      '409 api.booksTaken',
    );
    expect(await outcome(second.api.link({inviteCode}))).toBe(
      '400 api.malformed',
    );
    await expect(
      api.link({inviteCode: rival.inviteCode}),
    ).rejects.toMatchObject({
      code: 'api.alreadyLinked',
      values: {firm: firm.name},
    });
  });

  test('staff list their clients and the accounts that those added', async () => {
    const account = sampleAccount();
    const first = await server.createClient(firm, {name: '㈱一号'}, [account]);
    await server.createClient(firm, {name: '二号\u0000店'});
    const {submittedAt} = await first.api.submitBatch(
      sampleBatch(first.business),
    );
    const page = await firm.staff.api.clients({limit: 1});
    expect(page.items).toEqual([
      {
        ...first.business,
        email: first.email,
        linkedAt: expect.any(String),
        waiting: 1,
        lastSubmittedAt: submittedAt,
      },
    ]);
    expect(await firm.staff.api.clients({cursor: page.next})).toMatchObject({
      items: [{name: '二号 店', waiting: 0, lastSubmittedAt: null}],
      next: null,
    });
    expect(await allPages(firm.staff.api.clientAccounts)).toEqual([
      {...account, businessId: first.business.id, businessName: '㈱一号'},
    ]);
  });

  test('a changed code stops working, and clients stay linked', async () => {
    const {api} = await server.createClient(firm);
    const {inviteCode} = await firm.staff.api.changeInviteCode();
    expect(await firm.staff.api.firm()).toEqual({
      id: firm.id,
      name: firm.name,
      inviteCode,
    });
    expect(await outcome(api.link({inviteCode: firm.inviteCode}))).toBe(
      '404 api.codeUnknown',
    );
    expect((await api.profile()).firmId).toBe(firm.id);
  });

  test("a reset replaces the client's password and tokens", async () => {
    const {api, email, business} = await server.createClient(firm);
    const password = await firm.staff.api.resetClientPassword(business.id);
    expect(await outcome(api.profile())).toBe('401 api.signInNeeded');
    expect(await outcome(api.login({email, password: PASSWORD}))).toBe(
      '401 api.wrongLogin',
    );
    expect(await outcome(api.login({email, password}))).toBe('ok');
  });

  test('an unlinked client can join another firm, which sees nothing older', async () => {
    const {api, business} = await server.createClient(firm);
    const batch = sampleBatch(business);
    await api.submitBatch(batch);
    await firm.staff.api.unlinkClient(business.id);
    expect((await api.profile()).firmId).toBeUndefined();
    expect(await outcome(api.templates())).toBe('403 api.notLinked');
    expect(await outcome(api.submitBatch(sampleBatch(business)))).toBe(
      '403 api.notLinked',
    );
    expect(await outcome(api.submitBatch(batch))).toBe('ok');

    const next = await server.createFirm('次の事務所');
    await api.link({inviteCode: next.inviteCode});
    expect((await next.staff.api.inbox()).items).toEqual([]);
    expect((await next.staff.api.clients()).items).toMatchObject([
      {waiting: 0},
    ]);
    expect((await firm.staff.api.clients()).items).toEqual([]);
    expect(await outcome(firm.staff.api.acceptBatch(batch.id))).toBe('ok');
  });
});
