import fc from 'fast-check';
import {newId} from '@/domain/id';
import {cut, lengthOf, tidy} from '@/domain/text';

test.each([
  ['か\u3099す代', 'がす代'],
  ['　㈱山田 ①　ｶﾞｽ ', '㈱山田 ①　ｶﾞｽ'],
  ['一行目\r\n二行目\t三\0', '一行目 二行目 三'],
  ['\uFA19田 \u{2F804}', '\uFA19田 \u{2F804}'],
])('%j is stored as %j', (typed, stored) => {
  expect(tidy(typed)).toBe(stored);
});

const character = fc.constantFrom(
  'a',
  'あ',
  '𠮷',
  'か\u3099',
  'か\u309A',
  'ｶﾞ',
  '葛\u{E0100}',
  '\uFA19',
  '1️⃣',
  '👍🏽',
  '👨‍👩‍👧',
  '🇯🇵',
  '🏴\u{E0067}\u{E0062}\u{E0065}\u{E006E}\u{E0067}\u{E007F}',
);

test('length is the code points after NFC, and tidying twice changes nothing', () => {
  fc.assert(
    fc.property(
      fc.string({unit: character}),
      fc.string({unit: 'binary'}),
      (text, any) => {
        expect(lengthOf(text)).toBe([...text.normalize('NFC')].length);
        expect(tidy(tidy(any))).toBe(tidy(any));
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

test('a cut keeps as many whole characters as fit, and loses the rest', () => {
  fc.assert(
    fc.property(fc.string({unit: character}), fc.nat(20), (text, limit) => {
      const whole = tidy(text);
      const kept =
        [...new Intl.Segmenter().segment(whole)]
          .map(({index, segment}) => whole.slice(0, index + segment.length))
          .findLast(start => [...start].length <= limit) ?? '';
      expect(cut(text, limit)).toEqual({kept, lost: whole.slice(kept.length)});
    }),
    {seed: 1, numRuns: 1000},
  );
});

test('ids sort in the order of their making, and differ at their ends', () => {
  const ids = Array.from({length: 1000}, () => newId());
  expect([...ids].sort()).toEqual(ids);
  expect(new Set(ids.map(id => id.slice(-12))).size).toBe(1000);
});
