import {templateLookup} from '@/domain/guided/lookup';
import {starters, starterUpgrades} from '@/domain/guided/starters';
import {asNewTemplate, templateDraft} from '@/domain/guided/templateDraft';
import {linkToFirm} from '@/store/firmLink';
import {syncWithFirm} from '@/store/firmSync';
import {register} from '@/store/session';
import {settingsSchema} from '@/store/state';
import {selectFirmPhrases, selectTemplates} from '@/store/templates';
import {
  adoptStarters,
  publishDraft,
  publishPhraseLines,
  upgradeStarter,
  withdrawTemplate,
} from '@/store/templatesPublishing';
import {account, line, seedWith} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {
  newEmail,
  PASSWORD,
  startTestServer,
} from '~/support/standIns/testServer';
import {
  ANSWERS,
  DESCRIPTION,
  firstStarters,
  meeting,
} from '~/support/books/guidedSamples';
import {answered, saveLine} from './support';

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
  await saveLine(app, answered(template, 3300, ANSWERS));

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

describe('after a reply that was lost', () => {
  async function publishUnheard(draft) {
    const deaf = {
      ...staff,
      publishTemplate: sent =>
        staff
          .publishTemplate(sent)
          .then(() => Promise.reject(new Error('timeout'))),
    };
    await expect(publishDraft(deaf, draft)).rejects.toThrow('timeout');
  }

  test('further edits are published without a conflict', async () => {
    const draft = templateDraft(await publishNew());
    await publishUnheard({...draft, name: '一'});
    await publishUnheard({...draft, name: '二'});
    expect(await publishDraft(staff, {...draft, name: '三'})).toMatchObject({
      published: {name: '三', version: 4},
    });
  });

  test('the template can be withdrawn', async () => {
    const template = await publishNew();
    await publishUnheard({...templateDraft(template), name: '一'});
    await withdrawTemplate(staff, template);
    expect(await staff.templates()).toEqual([]);
  });

  test('a colleague’s later version is still a conflict', async () => {
    const draft = templateDraft(await publishNew());
    await publishUnheard({...draft, name: '一'});
    const theirs = await staff.publishTemplate({
      ...firstStarters()[0],
      id: draft.id,
      baseVersion: 2,
    });
    expect(await publishDraft(staff, {...draft, name: '二'})).toEqual({theirs});
  });
});

test('a firm with the first set is offered the new one, and no edit of its own is overwritten', async () => {
  for (const content of firstStarters()) {
    await staff.publishTemplate({...content, baseVersion: 0});
  }
  const [first, second, third] = await staff.templates();
  const edit = async (template, name) =>
    (await publishDraft(staff, {...templateDraft(template), name})).published;
  const own = await edit(first, '当事務所の会議');
  await staff.withdrawTemplate(third.id, 1);
  const upgrades = starterUpgrades(await staff.templates());
  expect(upgrades.map(({edited}) => edited)).toEqual([
    true,
    ...Array(6).fill(false),
  ]);
  const meanwhile = await edit(second, '会食');
  for (const upgrade of upgrades) {
    await upgradeStarter(staff, upgrade);
  }
  const after = await staff.templates();
  expect(after.slice(0, 2)).toEqual([own, meanwhile]);
  expect(after[2]).toMatchObject({...starters()[3].content, version: 2});
  expect(after.at(-1).name).toBe('会議・打合せ(新版)');
  expect(starterUpgrades(after)).toMatchObject([
    {template: meanwhile, edited: true},
  ]);
});

test('a firm that adopts today’s set has nothing to upgrade', async () => {
  await adoptStarters(staff);
  expect(starterUpgrades(await staff.templates())).toEqual([]);
});

test('a template cannot move a line to an account that no client has', async () => {
  const checks = [{limit: 1, message: '超過', accountId: account(9999)}];
  await expect(publishNew({checks})).rejects.toMatchObject({
    code: 'api.accountUnknown',
  });
});

test('the firm’s phrases arrive with its templates, and outlive a restart', async () => {
  const typed =
    '駐車場代｜ちゅうしゃじょうだい\r\n\n 高速代\tこうそくだい\n高速代';
  await publishPhraseLines(staff, account(726), typed, new Set(['']));
  await publishPhraseLines(staff, null, '立替', new Set(['']));
  const app = await (await linkedApp()).restart();
  expect(selectFirmPhrases(app.getState())).toMatchObject([
    {
      accountId: account(726),
      text: '駐車場代',
      reading: 'ちゅうしゃじょうだい',
    },
    {text: '高速代', reading: 'こうそくだい'},
    {accountId: null, text: '立替'},
  ]);
});

test('a colleague’s phrases are replaced only after the user has seen them', async () => {
  await publishPhraseLines(staff, null, '先', new Set(['']));
  const known = new Set(['']);
  const publish = () => publishPhraseLines(staff, null, '後', known);
  await expect(publish()).rejects.toMatchObject({
    code: 'guided.phrasesChanged',
    values: {theirs: '先'},
  });
  await publish();
  expect((await staff.firmPhrases()).phrases).toMatchObject([{text: '後'}]);
});
