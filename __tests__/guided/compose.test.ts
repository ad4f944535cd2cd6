import fc from 'fast-check';
import {compose, fill, isOutdated} from '@/domain/guided/compose';
import {lengthOf, tidy} from '@/domain/text';
import {
  ANSWERS,
  answeredLine,
  DESCRIPTION,
  meeting,
} from '~/support/books/guidedSamples';

test('what is kept and what is lost make up the whole, and the kept part fits', () => {
  const answers = fc.array(
    fc.string({unit: 'grapheme', minLength: 1, maxLength: 40}),
    {
      minLength: 3,
      maxLength: 3,
    },
  );
  fc.assert(
    fc.property(answers, given => {
      const {text, lost, truncated} = compose('{3} {1}({2})', given);
      const whole = tidy(`${given[2]} ${given[0]}(${given[1]})`);
      expect(text + lost).toBe(whole);
      expect(lengthOf(text)).toBeLessThanOrEqual(60);
      expect(truncated).toBe(lengthOf(whole) > 60);
    }),
    {seed: 5},
  );
});

test('an answer is never read as a placeholder or a replacement pattern', () => {
  expect(fill('{1}{2}{10}', ['{2}', "$'$1", ...'34567890'])).toBe("{2}$'$10");
});

test('answers are out of date only when the description says something else', () => {
  const line = answeredLine(meeting(), ANSWERS);
  expect(line.description).toBe(DESCRIPTION);
  expect(isOutdated(line)).toBe(false);
  expect(isOutdated({...line, description: `${DESCRIPTION} `})).toBe(false);
  expect(isOutdated({...line, description: `${DESCRIPTION}他`})).toBe(true);
  expect(isOutdated({description: DESCRIPTION})).toBe(false);
});

test('a description that was cut at a space is not out of date once trimmed', () => {
  const start = 'あ'.repeat(59);
  const guided = {template: meeting(), answers: [start, ...ANSWERS.slice(1)]};
  expect(isOutdated({description: start, guided})).toBe(false);
});

test.each([
  ['{1} {2}({3}) 計{4}名 {5}', 'A,B,,4,E', 'A B 計4名 E'],
  ['{1} {2}({3}) 計{4}名 {5}', 'A,B,C,,', 'A B(C)'],
  ['{1} {2}（{3}）計{4}名', ',,,4', '計4名'],
  ['{1} {2}({3})', 'A,,C', 'A (C)'],
  ['{1}({2}・{3})', 'A,,C', 'A(C)'],
  ['{1}(他{2}名、{3})', 'A,,', 'A'],
  ['{1}様計{2}名', 'A,', 'A様'],
  ['{1}様計{2}名', ',4', '計4名'],
  ['{1}年{2}月分', ',4', '4月分'],
  ['{1}の{2}', 'A,', 'A'],
  ['{1} {2} 名', 'A,', 'A'],
  ['特例 {1} {2}→{3} {4}', 'A,,C,D', '特例 A C D'],
  ['{1}／{2}／{3}', 'A,,C', 'A／C'],
  ['{1} 相手: {2} 【{3}】', 'A,,', 'A'],
  ['{1} for {2}, {3} people', 'Lunch,Aoba,', 'Lunch for Aoba'],
  ['{1} for {2}, {3} people', 'Lunch,,4', 'Lunch, 4 people'],
  ['会議費(社外) {1}', '', '会議費(社外)'],
  ['{1} {2}', '(),', '()'],
])('%s with the answers %s is %s', (pattern, answers, expected) => {
  expect(fill(pattern, answers.split(','))).toBe(expected);
});
