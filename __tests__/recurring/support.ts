import {dayIn, monthNumberOf} from '@/domain/calendar';
import {finish} from '@/domain/copying/steps';
import {keepSchedule} from '@/domain/recurring/editing';
import {
  duesOf,
  findSchedule,
  isLate,
  proposalOf,
} from '@/domain/recurring/schedule';
import {withSlips} from '@/domain/books';
import {changeRecurring} from '@/domain/recurring/editing';
import {postAll} from '@/domain/slips/posting';
import {line, seedWith, slip, TODAY} from '~/support/books/seeds';

export const AUTUMN = ['2026-10', '2026-11', '2026-12'];
export const bank = (date, debit, amount, text, more?) =>
  slip('transfer', date, [line(debit, 121, amount, text)], {
    number: 1,
    ...more,
  });
export const rent = (month, day = 25) =>
  bank(dayIn(month, day), 737, 120_000, `${monthNumberOf(month)}月分 家賃`);
export const rents = () => AUTUMN.map(month => rent(month));
export const monthly = (day, debit, amount, text) =>
  AUTUMN.map(month => bank(dayIn(month, day), debit, amount, text));

/** Keeps every month in use, to its end. */
export const takings = months =>
  months.flatMap(month =>
    [3, 9, 14, 20, 24, 31].map((day, at) =>
      slip('sales', dayIn(month, day), [
        line(111, 511, 40_000 + at + 10 * monthNumberOf(month), '店頭売上'),
      ]),
    ),
  );

/** Books whose due list is opened after each change, as Home does. */
export function booksWith(slips, today = TODAY, more = {}) {
  const {documents, months} = seedWith(slips, {}, more);
  const it = {
    today,
    books: {...documents, months, summaries: {}} as any,
    series(through?) {
      const schedule = finish(findSchedule(it.books, it.today, through));
      it.change(keepSchedule(it.books, schedule, it.today));
      return schedule.series;
    },
    periods: () => duesOf(it.series(), it.today),
    dues: () => it.periods().filter(due => due.state === 'due'),
    proposal: due => proposalOf(it.books, due),
    /** Each as "date wording", with "late" and a question mark for a doubt. */
    cards: () =>
      it
        .dues()
        .map(due =>
          [
            due.date,
            it.proposal(due).lines[0].description,
            isLate(due, it.today) && 'late',
            due.doubt && '?',
          ]
            .filter(Boolean)
            .join(' '),
        ),
    change(change) {
      it.books = {
        ...it.books,
        ...change,
        months: {...it.books.months, ...change.months},
      };
      return it;
    },
    add: (...put) => it.change({months: withSlips(it.books, {put})}),
    remove: (...remove) => it.change({months: withSlips(it.books, {remove})}),
    save(draft) {
      const clock = {today: it.today, now: `${it.today}T00:00:00.000Z`};
      const {change, posted} = postAll(it.books, [draft], clock);
      it.change(change);
      return posted.slips[0];
    },
    decide: (due, change) =>
      it.change(changeRecurring(it.books, due.recurring, change)),
    on(day) {
      it.today = day;
      return it;
    },
  };
  it.series();
  return it;
}

export const offers = (slips, today = TODAY) => booksWith(slips, today).cards();
