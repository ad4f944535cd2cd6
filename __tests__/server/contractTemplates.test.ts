import {defaultAccountId} from '@/domain/chart/defaultChart';
import {backendOn, BACKENDS, outcome} from './support/backends';
import {sampleAccount, samplePublication} from './support/samples';

describe.each(BACKENDS)('templates on %s', name => {
  const server = backendOn(name);
  let firm, staff, client;
  beforeEach(async () => {
    firm = await server.createFirm();
    staff = firm.staff.api;
    client = (await server.createClient(firm)).api;
  });

  test('publishing raises the version, and clients get the latest', async () => {
    const {baseVersion, ...content} = samplePublication();
    await staff.publishTemplate({...content, baseVersion});
    const travel = await staff.publishTemplate(
      samplePublication({accountId: defaultAccountId('724')}),
    );
    await staff.publishTemplate({...content, name: '打合せ', baseVersion: 1});
    expect(await client.templates()).toEqual([
      {...content, name: '打合せ', firmId: firm.id, version: 2},
      travel,
    ]);
    expect(await client.templates(travel.accountId)).toEqual([travel]);
  });

  test('of two editors at once, one gets a conflict', async () => {
    const first = samplePublication();
    await staff.publishTemplate(first);
    const outcomes = await Promise.all(
      ['甲', '乙'].map(title =>
        outcome(staff.publishTemplate({...first, name: title, baseVersion: 1})),
      ),
    );
    expect([...outcomes].sort()).toEqual(['409 api.templateConflict', 'ok']);
    expect(await staff.templates()).toMatchObject([
      {version: 2, name: outcomes[0] === 'ok' ? '甲' : '乙'},
    ]);
  });

  test('a repeated publication is harmless', async () => {
    const publication = samplePublication();
    const template = await staff.publishTemplate(publication);
    expect(await staff.publishTemplate(publication)).toEqual(template);
    expect(await staff.templates()).toEqual([template]);
  });

  test.each([
    [{pattern: '{1}{2}{3}'}, '422 template.placeholderUnknown'],
    [{pattern: '{1}'}, '422 template.questionUnused'],
    [{name: ' '}, '422 template.nameMissing'],
    [{accountId: sampleAccount().id}, '422 api.accountUnknown'],
    [{baseVersion: 3}, '409 api.templateConflict'],
    [{questions: 'none'}, '400 api.malformed'],
  ])('refuses %j', async (changes, expected) => {
    const publishing = staff.publishTemplate(samplePublication(changes));
    expect(await outcome(publishing)).toBe(expected);
    expect(await staff.templates()).toEqual([]);
  });

  test('withdrawing needs the latest version, and is final', async () => {
    const publication = samplePublication();
    const {id} = await staff.publishTemplate(publication);
    await staff.publishTemplate({...publication, baseVersion: 1});
    expect(await outcome(staff.withdrawTemplate(id, 1))).toBe(
      '409 api.templateConflict',
    );
    await staff.withdrawTemplate(id, 2);
    await staff.withdrawTemplate(id, 2);
    expect(await client.templates()).toEqual([]);
    expect(
      await outcome(staff.publishTemplate({...publication, baseVersion: 2})),
    ).toBe('409 api.templateConflict');
  });

  test("a template for one client's own account reaches that client alone", async () => {
    const account = sampleAccount();
    const owner = await server.createClient(firm, {}, [account]);
    const template = await staff.publishTemplate(
      samplePublication({accountId: account.id}),
    );
    expect(await owner.api.templates()).toEqual([template]);
    expect(await staff.templates()).toEqual([template]);
    expect(await client.templates()).toEqual([]);
  });

  test("another firm's template with the same id is another template", async () => {
    const publication = samplePublication();
    const template = await staff.publishTemplate(publication);
    const rival = (await server.createFirm()).staff.api;
    await rival.publishTemplate({...publication, name: '別物'});
    await rival.withdrawTemplate(publication.id, 1);
    expect(await client.templates()).toEqual([template]);
  });
});
