import fc from 'fast-check';
import {
  parseDate,
  parsePeriodEnd,
  parsePeriodStart,
  typedDay,
} from '@/domain/typing/date';
import {anyDay, shifted} from '../support/days';
import {TODAY} from '~/support/books/seeds';
import {outcome, widen} from './support';

const date = (typed, today = TODAY) => outcome(parseDate(typed, today));

describe.each([
  [
    '2027-01-05',
    [
      '5',
      '05',
      '５日',
      '1/5',
      '01-05',
      '1.5',
      '1月5日',
      '1月5',
      '0105',
      '０１０５',
    ],
  ],
  ['2027-01-05', ['1・5', '1･5', '1。5', '1｡5', '1ー5', '1−5', ' 1 / 5 ']],
  [
    '2027-01-05',
    [
      '20270105',
      '2027/1/5',
      '2027年 1月 5日',
      '2027. 1. 5',
      '\u200E2027/\u200E01/\u200E05\n',
    ],
  ],
  [
    '2027-01-05',
    [
      'R9.1.5',
      'r09/01/05',
      'Ｒ９．１．５',
      'R.9.1.5',
      'R 9. 1. 5',
      '令和9年1月5日',
      '令9.1.5',
      '㋿9年1月5日',
    ],
  ],
  [
    '2027-01-05',
    [
      '1/5(火)',
      '1月5日（火）',
      '1/5 (火曜日)',
      '1月5日 火曜',
      '1/5㈫',
      '1/5 (Tue)',
      '1/5(Tuesday)',
    ],
  ],
  ['2027-01-11', ['1/11(月・祝)', '11日(月)', '1月11日月曜日']],
  ['2027-01-03', ['1月3日(日)', '3日日曜日']],
  ['2019-05-01', ['令和元年5月1日', 'R1.5.1', 'R元.5.1']],
  ['2024-02-29', ['2024/2/29', 'R6.2.29']],
  ['2000-02-29', ['20000229']],
  ['dateMissing', ['', '　']],
  [
    'dateImpossible',
    [
      '0',
      '32',
      '2/30',
      '4/31',
      '13/1',
      '1/0',
      '2027',
      '2027/2/29',
      '2100/2/29',
      'R1.4.30',
      'R0.5.1',
    ],
  ],
  [
    'dateYear',
    [
      '9/1/5',
      '27.1.5',
      '1/5/2027',
      '9年1月5日',
      '270105',
      'H31.4.30',
      '平成30年1月5日',
    ],
  ],
  ['dateWeekday', ['1/5(月)', '2027/1/5 (Mon)', '5日 水曜日', '1/5㈪']],
  [
    'dateUnreadable',
    [
      '105',
      '1/',
      '1月',
      '2027-1',
      '1 5',
      '-5',
      '1、5',
      '0027/1/5',
      '1/5～1/6',
      'きのう',
    ],
  ],
])('%s', (expected, spellings) => {
  test.each(spellings)('%j', typed => expect(date(typed)).toBe(expected));
});

test.each([
  ['12/28', '2027-01-06', '2026-12-28'],
  ['1/4', '2026-12-28', '2027-01-04'],
  ['21', '2026-12-20', '2026-12-21'],
  ['31', '2027-01-06', '2027-01-31'],
  ['31', '2027-02-06', 'dateImpossible'],
  ['2/29', '2028-03-10', '2028-02-29'],
  ['2/29', '2025-01-10', '2024-02-29'],
  // 183 days either way.
  ['7/2', '2028-01-01', '2027-07-02'],
])('%s on %s is %s', (typed, today, expected) => {
  expect(date(typed, today)).toBe(expected);
});

test('every day reads the same in every full spelling', () => {
  fc.assert(
    fc.property(anyDay, anyDay, (day, today) => {
      const [y, m, d] = day.split('-').map(Number);
      const japanese = (calendar, more) =>
        new Date(day).toLocaleDateString(`ja-JP-u-ca-${calendar}`, {
          timeZone: 'UTC',
          year: 'numeric',
          month: 'long',
          day: 'numeric',
          ...more,
        });
      const spellings = [
        day,
        typedDay(day),
        day.replace(/-/g, ''),
        `${y}.${m}.${d}`,
        `R${y - 2018}/${m}/${d}`,
        japanese('gregory', {weekday: 'short'}),
        japanese('japanese', {weekday: 'long', era: 'long'}),
      ];
      for (const typed of [...spellings, ...spellings.map(widen)]) {
        expect([typed, date(typed, today)]).toEqual([typed, day]);
      }
    }),
    {seed: 1, numRuns: 150},
  );
});

test('month and day are the first such day met in walking out from today', () => {
  fc.assert(
    fc.property(anyDay, anyDay, (day, today) => {
      const wanted = day.slice(5);
      let found;
      for (let away = 0; !found; away++) {
        found = [-away, away]
          .map(days => shifted(today, days))
          .find(each => each.endsWith(wanted));
      }
      expect(date(wanted, today)).toBe(found);
    }),
    {
      seed: 1,
      numRuns: 200,
      examples: [
        ['2024-02-29', '2026-02-28'],
        ['2024-02-29', '2026-03-02'],
      ],
    },
  );
});

test.each([
  ['4/1', '9/30', '2026-04-01', '2026-09-30'],
  ['2026/4/1', '4/30', '2026-04-01', '2026-04-30'],
  ['4/1', '3/31', '2026-04-01', '2027-03-31'],
  ['1/6', '1/6', '2027-01-06', '2027-01-06'],
  ['1/7', '0106', '2026-01-07', '2027-01-06'],
  ['21', '20', '2026-12-21', '2027-01-20'],
  ['１', '３１日', '2027-01-01', '2027-01-31'],
  ['2/29', 'R6.3.1', '2024-02-29', '2024-03-01'],
  ['4/1', '4/31', '2026-04-01', 'dateImpossible'],
])('the period %s to %s, typed on 6 January', (from, to, start, end) => {
  expect(outcome(parsePeriodStart(from, TODAY))).toBe(start);
  expect(outcome(parsePeriodEnd(to, start))).toBe(end);
});

test('a period’s ends are the first such days met in walking back and forward', () => {
  const walk = (from, step, wanted) => {
    let day = from;
    while (!day.endsWith(wanted)) {
      day = shifted(day, step);
    }
    return day;
  };
  fc.assert(
    fc.property(anyDay, anyDay, fc.constantFrom(5, 8), (day, from, cut) => {
      const typed = day.slice(cut);
      expect(parsePeriodStart(typed, from).value).toBe(walk(from, -1, typed));
      expect(parsePeriodEnd(typed, from).value).toBe(walk(from, 1, typed));
    }),
    {seed: 1, numRuns: 100, examples: [['2024-02-29', '2024-03-01', 5]]},
  );
});
