import {inviteCodeProblem} from '@/domain/sending/link';
import {linkToFirm} from '@/store/firmLink';
import {selectIsStaff} from '@/store/role';
import {dropStrayToken, firmApi, signIn, signOut} from '@/store/session';
import {signedIn} from '@/store/sessionSlice';
import {seedWith} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {ADDRESS, linkedApp, payment, refusal} from './support';

const tokenOf = app => app.fake.token.split(' ').at(-1);

test('the session outlives a restart, with its token in the keychain alone', async () => {
  const app = await linkedApp();
  await app.restart();
  await app.dispatch(dropStrayToken());
  expect((await app.dispatch(firmApi()).profile()).email).toBe(app.login.email);
  const stored = JSON.stringify([app.state(), [...app.keyValues.values]]);
  expect(stored).toContain(app.login.email);
  expect(stored).not.toContain(tokenOf(app));
});

test('a token left by an earlier installation is removed', async () => {
  const app = await startApp();
  app.device.fake.token = 'stray';
  await app.dispatch(dropStrayToken());
  expect(app.device.fake.token).toBeNull();
});

test('a token goes only to the address that issued it', async () => {
  const app = await linkedApp();
  const {profile} = app.state().session;
  const {api} = app.server;
  const asked = [];
  app.server.api = options => {
    asked.push(options);
    return api(options);
  };
  app.dispatch(firmApi());
  // As after a crash between writing the keychain and writing the session.
  app.dispatch(signedIn({address: `${ADDRESS}.example.org`, profile}));
  app.dispatch(firmApi());
  await app
    .dispatch(
      signIn('https://other.example.jp', {email: 'a@b.jp', password: 'x'}),
    )
    .catch(() => {});
  expect(await Promise.all(asked.map(({token}) => token()))).toEqual([
    tokenOf(app),
    null,
    null,
  ]);
});

test('signing out revokes the token and keeps the books, the link and the queue', async () => {
  const app = await linkedApp(seedWith([payment('a')]));
  app.server.conditions.failure = 'offline';
  await app.send();
  app.server.conditions.failure = null;
  const [books, token] = [app.books(), tokenOf(app)];
  await app.dispatch(signOut());
  await app.sync();
  expect(app.fake.token).toBeNull();
  expect(app.books()).toBe(books);
  await new Promise(setImmediate);
  await expect(app.server.api({token: () => token}).profile()).rejects.toEqual(
    refusal('api.signInNeeded'),
  );
});

test('staff keep their role through a 401, so the books stay out of sight', async () => {
  const app = await linkedApp();
  await app.dispatch(signIn(ADDRESS, app.firm.staff));
  app.server.signEveryoneOut();
  await expect(app.dispatch(firmApi()).inbox()).rejects.toEqual(
    refusal('api.signInNeeded'),
  );
  expect(selectIsStaff(app.state())).toBe(true);
  expect(app.state().firm.asksSignIn).toBe(true);
  expect(app.fake.token).toBeNull();
});

test('a bookkeeper’s login is refused on other books, and on none', async () => {
  const {server, login} = await linkedApp();
  for (const [seed, code] of [
    [seedWith(), 'api.otherBooks'],
    [undefined, 'auth.booksFirst'],
  ]) {
    const app = await startApp({seed, createFirmApi: server.api});
    await expect(app.dispatch(signIn(ADDRESS, login))).rejects.toEqual(
      refusal(code),
    );
    expect([app.getState().session.profile, app.device.fake.token]).toEqual([
      null,
      null,
    ]);
  }
});

test('an unlinked client fails its queue, and links again with a code that waited offline', async () => {
  const app = await linkedApp(seedWith([payment('a')]));
  const status = () => app.books().business.linkStatus;
  await app.staff.unlinkClient(app.books().business.id);
  expect((await app.send()).problem.code).toBe('api.notLinked');
  expect([status(), app.books().firmLink.firmName]).toEqual([
    'none',
    app.firm.name,
  ]);

  await app.dispatch(linkToFirm('XXXX XXXX'));
  expect([status(), app.state().firm.linkProblem.code]).toEqual([
    'none',
    'api.codeUnknown',
  ]);

  app.server.failNext('offline');
  await app.dispatch(linkToFirm(` ${app.firm.inviteCode.toLowerCase()}`));
  await app.restart();
  expect(status()).toBe('pending');
  await app.sync();
  expect(status()).toBe('linked');
});

test.each([
  ['　', 'firm.codeMissing'],
  ['ACDE FGH', 'api.codeUnknown'],
  ['ａｃｄｅー　ｆｇｈｊ', undefined],
])('the code %j gives %s', (typed, code) => {
  expect(inviteCodeProblem(typed)?.code).toBe(code);
});
