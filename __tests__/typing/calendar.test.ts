import fc from 'fast-check';
import {
  addDays,
  addMonths,
  dayIn,
  daysBetween,
  formatPeriod,
  monthEnd,
  monthOf,
  monthsBetween,
  toDay,
  weekdayOf,
  within,
} from '@/domain/calendar';
import {entryWindow, fiscalPeriod, fiscalYearOf} from '@/domain/fiscalYear';
import {anyDay, shifted} from '../support/days';

test('days and months are counted as Date counts them', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({min: -800, max: 800}), (day, n) => {
      const [year, month] = day.split('-').map(Number);
      const later = new Date(Date.UTC(year, month - 1 + n))
        .toISOString()
        .slice(0, 7);
      expect(addDays(day, n)).toBe(shifted(day, n));
      expect(daysBetween(day, shifted(day, n))).toBe(n);
      expect(addMonths(monthOf(day), n)).toBe(later);
      expect(monthsBetween(monthOf(day), later)).toBe(n);
      expect(shifted(monthEnd(later), 1)).toBe(`${addMonths(later, 1)}-01`);
    }),
    {seed: 1, numRuns: 300},
  );
});

test('a short month ends a day that it lacks, and no day rolls over', () => {
  expect([dayIn('2027-02', 31), dayIn('2028-02', 30)]).toEqual([
    '2027-02-28',
    '2028-02-29',
  ]);
  expect([toDay(2027, 2, 29), toDay(2027, 13, 1), toDay(2027, 1, 0)]).toEqual([
    null,
    null,
    null,
  ]);
});

test('days are written as each language writes them', () => {
  const period = {from: '2026-04-01', to: '2027-03-31'};
  expect(formatPeriod(period, 'ja')).toBe('2026年4月1日～2027年3月31日');
  expect(formatPeriod(period, 'en')).toBe('1 Apr 2026 – 31 Mar 2027');
  expect([weekdayOf(period.from, 'ja'), weekdayOf(period.from, 'en')]).toEqual([
    '水',
    'Wed',
  ]);
});

test.each([
  ['2027-03-31', 4, '2025-04-01', '2027-03-31'],
  ['2027-04-01', 4, '2026-04-01', '2028-03-31'],
  ['2027-01-01', 1, '2026-01-01', '2027-12-31'],
  ['2027-03-01', 3, '2026-03-01', '2028-02-29'],
  ['2027-11-30', 12, '2025-12-01', '2027-11-30'],
])(
  'on %s with a start in month %i, dates run from %s to %s',
  (today, start, from, to) => {
    expect(entryWindow(today, start)).toEqual({from, to});
  },
);

test('fiscal years follow one another without a gap, and each day is in its own', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({min: 1, max: 12}), (day, start) => {
      const year = fiscalYearOf(day, start);
      const period = fiscalPeriod(year, start);
      expect(within(day, period)).toBe(true);
      expect(period.from).toBe(toDay(year, start, 1));
      expect(shifted(period.to, 1)).toBe(fiscalPeriod(year + 1, start).from);
    }),
    {seed: 1, numRuns: 300},
  );
});
