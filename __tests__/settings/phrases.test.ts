import fc from 'fast-check';
import {finderBy} from '@/domain/settings/listing';
import {searchablePhrase} from '@/domain/phrases';
import {readPastedList} from '@/domain/settings/pastedList';
import {addPhraseList} from '@/store/chart';
import {deletePhrase, savePhrase} from '@/store/settings';
import {account, seedWith} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';

const readPhraseList = pasted => readPastedList(pasted).map(({text}) => text);
const savePhraseList = (accountId, pasted) => async dispatch =>
  dispatch(addPhraseList(accountId, readPastedList(pasted)));

const LIST = ['コピー用紙', '㈱みどり ①', 'Tea, 2 cups'];

test.each([
  ['Windows line ends', 'コピー用紙\r\n㈱みどり ①\r\nTea, 2 cups\r\n'],
  ['old Mac line ends', 'コピー用紙\r㈱みどり ①\rTea, 2 cups'],
  ['a word processor’s breaks', 'コピー用紙\v㈱みどり ①\u2028Tea, 2 cups'],
  [
    'empty rows and padding',
    '\n　コピー用紙 \n\t\t\n\t㈱みどり ①\t\n\nTea, 2 cups',
  ],
  [
    'unseen characters',
    '\uFEFFコピー用紙\u200B\n\u200B\n㈱みどり\u00A0①\nTea, 2 cups',
  ],
  ['decomposed kana', LIST.join('\n').normalize('NFD')],
  ['a cell with a line break', 'コピー用紙\r\n"㈱みどり\n①"\r\nTea, 2 cups'],
])('a pasted list with %s reads as the clean one', (_form, pasted) => {
  expect(readPhraseList(pasted)).toEqual(LIST);
});

test('quotes that the user typed stay, and a spreadsheet’s go', () => {
  expect(readPhraseList('"特売"\n"24"" monitor"\n12" pizza')).toEqual([
    '"特売"',
    '24" monitor',
    '12" pizza',
  ]);
});

test.each([
  [
    `"a\nb"\n\n${'あ'.repeat(61)}`,
    'settings.lineTooLong',
    {line: 4, length: 61},
  ],
  ['切手\n通信費\t電話代', 'settings.lineHasColumns', {line: 2}],
  ['\uFFFD\uFFFD', 'settings.lineGarbled', {line: 1}],
  [' \n\n', 'settings.listEmpty', undefined],
])('%j is refused with its line', (pasted, code, values) => {
  expect(() => readPhraseList(pasted)).toThrow(
    expect.objectContaining({
      code,
      values: values && expect.objectContaining(values),
    }),
  );
});

test('a column of kana is the reading, and one after it the short code', () => {
  expect(
    readPastedList('珊瑚商店\tｻﾝｺﾞ\tS1\r\n翡翠堂\tひすいどう\t\r\n'),
  ).toEqual([
    {text: '珊瑚商店', reading: 'さんご', shortCode: 'S1'},
    {text: '翡翠堂', reading: 'ひすいどう'},
  ]);
});

test('any plain lines come through as they are', () => {
  const phrase = fc.string({
    unit: fc.constantFrom(...'あ𠮷ｱA1,;=<&%'),
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(fc.array(phrase, {minLength: 1}), lines => {
      expect(readPhraseList(lines.join('\n'))).toEqual(lines);
    }),
    {seed: 3},
  );
});

describe('in the books', () => {
  let app;
  const texts = () => app.books().phrases.map(phrase => phrase.text);
  beforeEach(async () => {
    app = await startApp({seed: seedWith([], {}, {phrases: []})});
    await app.dispatch(savePhraseList(account(728), LIST.join('\n')));
  });

  test('a phrase is added once for each account, and a bad line adds none', async () => {
    const pasted = 'コピー用紙\n切手\n切手';
    expect(await app.dispatch(savePhraseList(account(728), pasted))).toBe(1);
    expect(await app.dispatch(savePhraseList(null, pasted))).toBe(2);
    await expect(
      app.dispatch(savePhraseList(null, '新規\na\tb')),
    ).rejects.toThrow();
    expect(texts()).toHaveLength(6);
  });

  test('an edit keeps its place and cannot make a twin', async () => {
    const [first] = app.books().phrases;
    await app.dispatch(savePhrase({...first, text: ' 封筒 '}));
    await expect(
      app.dispatch(savePhrase({...first, text: LIST[1]})),
    ).rejects.toThrow('chart.nameTaken');
    expect(texts()).toEqual(['封筒', ...LIST.slice(1)]);
  });

  test('Undo puts a deleted phrase back in its place, once', async () => {
    const undo = await app.dispatch(deletePhrase(app.books().phrases[1]));
    expect(texts()).toEqual([LIST[0], LIST[2]]);
    await undo();
    await undo();
    expect(texts()).toEqual(LIST);
  });

  test('phrases are found by their words or their account’s, newest first', async () => {
    await app.dispatch(savePhraseList(null, 'コピー機'));
    const {phrases, accounts} = app.books();
    const find = finderBy(searchablePhrase)(phrases, accounts);
    const found = query => find(query).map(phrase => phrase.text);
    expect(found('kopi')).toEqual(['コピー機', 'コピー用紙']);
    expect(found('消耗品 kopi')).toEqual(['コピー用紙']);
  });
});
