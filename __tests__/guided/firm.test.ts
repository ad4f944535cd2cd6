import {answer, begin, resultOf} from '@/domain/guided/interview';
import {templateLookup} from '@/domain/guided/lookup';
import {starters} from '@/domain/guided/starters';
import {asNewTemplate, templateDraft} from '@/domain/guided/templateDraft';
import {linkToFirm} from '@/store/firmLink';
import {syncWithFirm} from '@/store/firmSync';
import {register} from '@/store/session';
import {saveSlip} from '@/store/slips';
import {settingsSchema} from '@/store/state';
import {selectTemplates} from '@/store/templates';
import {adoptStarters, publishDraft} from '@/store/templatesPublishing';
import {line, seedWith, slip, TODAY, typedIn} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {
  newEmail,
  PASSWORD,
  startTestServer,
} from '~/support/standIns/testServer';
import {ANSWERS, DESCRIPTION, meeting} from '~/support/books/guidedSamples';

let server;
let firm;
let staff;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  firm = await server.createFirm();
  staff = firm.staff.api;
});

const publishNew = async (more = {}) =>
  (await publishDraft(staff, asNewTemplate(templateDraft(meeting(more)))))
    .published;
const offered = (app, debit, credit) =>
  templateLookup(selectTemplates(app.getState()))(line(debit, credit, 1));

async function linkedApp() {
  const app = await startApp({
    seed: seedWith(),
    createFirmApi: options => server.api(options),
  });
  const {inviteCode} = firm;
  const login = {email: newEmail(), password: PASSWORD, inviteCode};
  await app.dispatch(register(server.address, login));
  await app.dispatch(linkToFirm(inviteCode));
  return app;
}

test('acceptance 10: answering the firm’s questions for Meeting Expenses fills the description', async () => {
  const published = await publishNew();
  const app = await linkedApp();
  const [template] = offered(app, 725, 111);
  const answered = resultOf(ANSWERS.reduce(answer, begin(template)));
  const typed = slip('payment', TODAY, [line(725, 111, 3300, '', answered)]);
  await app.dispatch(saveSlip(typedIn(app.books(), typed)));

  await staff.withdrawTemplate(published.id, 1);
  await app.dispatch(syncWithFirm());
  expect(offered(app, 725, 111)).toEqual([]);
  expect(
    (await app.restart()).books().months['2027-01'][0].lines[0],
  ).toMatchObject({
    description: DESCRIPTION,
    guided: {template: published, answers: ANSWERS},
  });
});

test('a template is offered for either side of a line, and for no other account', async () => {
  await adoptStarters(staff);
  const app = await linkedApp();
  const names = (...sides) => offered(app, ...sides).map(({name}) => name);
  expect(names(612, 311)).toEqual(['仕入']);
  expect(names(111, 724)).toEqual(['接待飲食', '贈答・慶弔']);
  expect(names(725, 725)).toEqual(['会議・打合せ']);
  expect(names(111, 511)).toEqual([]);
});

test('the cache outlives a restart without the server, and takes a new version when it is back', async () => {
  const first = await publishNew();
  const before = await linkedApp();
  await publishDraft(staff, {...templateDraft(first), name: '打合せ'});
  await server.stop();
  const app = await before.restart();
  await app.dispatch(syncWithFirm());
  const cached = offered(app, 725, 111);
  await server.restart();
  expect(cached).toEqual([first]);
  await app.dispatch(syncWithFirm());
  expect(offered(app, 725, 111)).toMatchObject([{name: '打合せ', version: 2}]);
});

test('a refresh that brings nothing new redraws nothing', async () => {
  await publishNew();
  const app = await linkedApp();
  const before = offered(app, 725, 111);
  await app.dispatch(syncWithFirm());
  expect(offered(app, 725, 111)).toBe(before);
});

test('a business that the firm has unlinked is offered nothing', async () => {
  await publishNew();
  const app = await linkedApp();
  await staff.unlinkClient(app.books().business.id);
  await app.dispatch(syncWithFirm());
  expect(offered(app, 725, 111)).toEqual([]);
});

test('a damaged cache is dropped', () => {
  expect(settingsSchema.parse({templates: {items: [{}]}})).toEqual({
    templates: {items: []},
  });
});

test('the second of two editors is shown the first one’s version', async () => {
  const draft = templateDraft(await publishNew());
  const {published} = await publishDraft(staff, {...draft, name: '先'});
  const mine = {...draft, name: '後'};
  expect(await publishDraft(staff, mine)).toEqual({theirs: published});
  expect(await staff.templates()).toEqual([published]);
  await staff.withdrawTemplate(published.id, 2);
  expect(await publishDraft(staff, mine)).toStrictEqual({theirs: undefined});
});

test('adopting the starter set twice, at once or after edits, duplicates nothing', async () => {
  await Promise.all([adoptStarters(staff), adoptStarters(staff)]);
  const [renamed, withdrawn] = await staff.templates();
  await publishDraft(staff, {
    ...templateDraft(renamed),
    name: '当事務所の会議',
  });
  expect(await adoptStarters(staff)).toBe(0);
  await staff.withdrawTemplate(withdrawn.id, 1);
  expect(await adoptStarters(staff)).toBe(1);
  expect(await staff.templates()).toHaveLength(starters().length);
});
