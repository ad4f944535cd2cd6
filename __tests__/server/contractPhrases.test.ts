import {defaultAccountId} from '@/domain/chart/defaultChart';
import {newId} from '@/domain/id';
import {backendOn, BACKENDS, outcome} from './support/backends';
import {sampleAccount} from './support/samples';

const phrase = (text, accountId = null) => ({id: newId(), accountId, text});

describe.each(BACKENDS)('firm phrases on %s', name => {
  const server = backendOn(name);
  let firm, staff;
  beforeEach(async () => {
    firm = await server.createFirm();
    staff = firm.staff.api;
  });

  test('a client gets those for the default accounts and for its own, and no other client’s', async () => {
    const account = sampleAccount();
    const owner = await server.createClient(firm, {}, [account]);
    const other = await server.createClient(firm);
    const shared = [
      phrase('立替'),
      phrase('駐車場代', defaultAccountId('726')),
    ];
    const phrases = [...shared, phrase('本店の電気代', account.id)];
    await staff.publishPhrases({baseVersion: 0, phrases});
    expect(await owner.api.firmPhrases()).toEqual({
      firmId: firm.id,
      version: 1,
      phrases,
    });
    expect((await other.api.firmPhrases()).phrases).toEqual(shared);
    const stranger = (await server.createFirm()).staff.api;
    expect(await stranger.firmPhrases()).toMatchObject({phrases: []});
  });

  test('a repeat is harmless, and a stale version is refused', async () => {
    const first = {baseVersion: 0, phrases: [phrase('甲')]};
    const stored = await staff.publishPhrases(first);
    expect(await staff.publishPhrases(first)).toEqual(stored);
    expect(
      await outcome(staff.publishPhrases({...first, phrases: [phrase('乙')]})),
    ).toBe('409 api.templateConflict');
  });

  test.each([
    [' ', '422 guided.phraseEmpty'],
    ['あ'.repeat(61), '422 guided.phraseTooLong'],
    ['𠮷'.repeat(60), 'ok'],
  ])('the phrase %j gives %s', async (text, expected) => {
    const publication = {baseVersion: 0, phrases: [phrase(text)]};
    expect(await outcome(staff.publishPhrases(publication))).toBe(expected);
  });
});
