import {
  enter,
  fill,
  gone,
  killAndLaunch,
  launch,
  moveApp,
  press,
  pressLabel,
  radio,
  setConnected,
  shown,
  startPayment,
  system,
  writeCell,
} from './tablet';
import {screen, waitFor} from '@testing-library/react-native';
import {newId} from '@/domain/id';
import {SAMPLES} from '~/__tests__/receipts/samples';
import {asking} from '~/support/books/guidedSamples';
import {account, line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {
  newEmail,
  PASSWORD,
  startTestServer,
} from '~/support/standIns/testServer';
import {dropAll} from './networking';

let server;
let firm;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  firm = await server.createFirm();
});

const paper = () =>
  slip('payment', TODAY, [line(728, 111, 3300, 'コピー用紙')]);

async function registerAndLink() {
  await pressLabel('Firm');
  await press('Enter invite code');
  await fill('Invite code', firm.inviteCode);
  await fill('Server address', server.address);
  await fill('Email address', newEmail('client'));
  await fill('Password', PASSWORD);
  await press('Register');
  await shown('Linked');
}

async function sendAll() {
  await pressLabel('Firm');
  await press('Send');
  await press(/^Send to /);
}

const inbox = async () => (await firm.staff.api.inbox()).items;

test('acceptance 10: Guided fills the description from the firm’s pattern', async () => {
  await firm.staff.api.publishTemplate({
    id: newId(),
    baseVersion: 0,
    accountId: account(725),
    name: 'Meeting',
    questions: [asking('Where?'), asking('How many?', 'number')],
    pattern: '{1}, {2} people',
  });
  await launch(seedWith());
  await registerAndLink();
  await pressLabel('Slips');
  await startPayment('725', '3300');
  await press('Guided');
  for (const [question, answer] of [
    ['Where?', 'Cafe'],
    ['How many?', '3'],
  ]) {
    await fill(question, answer);
    await enter(question);
  }
  await press('Save');
  await shown('Payment slip No. 1 saved.');
  await waitFor(() =>
    expect(screen.getAllByText('Cafe, 3 people').at(-1)).toBeOnTheScreen(),
  );
});

test('acceptance 11 and 12: a batch waits in airplane mode, is submitted and locks its slip, and comes back with a note', async () => {
  await launch(seedWith([paper()]));
  await registerAndLink();
  await setConnected(false);
  await sendAll();
  await shown('Queued');
  await shown('Waiting for connection');
  await setConnected(true);
  await shown('Submitted');
  await pressLabel('Slips');
  await shown('Sent');
  await press(/コピー用紙/);
  await shown(/sent to the firm, so it is read-only/);
  expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();

  const [batch] = await inbox();
  await firm.staff.api.returnBatch(batch.id, '金額が領収書と違います');
  await killAndLaunch();
  await shown(/金額が領収書と違います/);
  await shown('Returned');
  await press(/コピー用紙/);
  await writeCell('Amount', '3000');
  await press('Save');
  await waitFor(() =>
    expect(screen.getAllByText('¥3,000').at(-1)).toBeOnTheScreen(),
  );
});

test('an upload that is cut off in the background goes on afterwards, and the firm gets the file once and whole', async () => {
  await launch(seedWith([paper()]));
  await press(/コピー用紙/);
  await press('Link receipt');
  system.picks = [{name: 'receipt.jpg', bytes: SAMPLES.jpeg}];
  await press('Import scan');
  await screen.findByLabelText('Zoom in');
  await press('Save');
  await shown(/saved\.$/);
  await registerAndLink();

  radio.hold = (method, url) => method === 'PUT' && url.includes('/media/');
  await sendAll();
  await waitFor(() => expect(radio.held).toHaveLength(1));
  await moveApp('background');
  radio.hold = () => false;
  dropAll();
  await moveApp('active');
  await shown('Submitted');
  const batches = await inbox();
  expect(batches).toMatchObject([{slipCount: 1, imageCount: 1}]);
  const {slips} = await firm.staff.api.batch(batches[0].id);
  expect(slips[0].receipts).toMatchObject([{bytes: SAMPLES.jpeg.length}]);
});

test('the token is in the keychain alone, and one that cannot be read asks for sign-in', async () => {
  await launch(seedWith([paper()]));
  await registerAndLink();
  const [{password}] = system.keychain.values();
  const [token] = /[\w-]{40,}/.exec(password);
  expect([...system.keyValues.values.values()].join()).not.toContain(token);

  system.keychainFails = true;
  await killAndLaunch();
  await shown(/sign in again/i);
  system.keychainFails = false;
  await fill('Password', PASSWORD);
  await press('Sign in');
  await gone(/sign in again/i);
  await sendAll();
  await shown('Submitted');
});
