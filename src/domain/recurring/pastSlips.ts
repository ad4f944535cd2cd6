import {
  NO_SLIPS,
  loadedMonths,
  slipWithId,
  unloaded,
  type Months,
  type SlipsByMonth,
} from '../books';
import {
  addMonths,
  dayNumberOf,
  monthOf,
  type Day,
  type Month,
} from '../calendar';
import {accountsKey, wordingKey} from '../copying/repeatKey';
import {SLIPS_A_STEP, addTo, type Steps} from '../copying/steps';
import {memo} from '../memo';
import {paySlipsIn, shareAPayee} from '../readyMade/payees';
import {findReversal} from '../slips/reversal';
import type {Slip, SlipContent} from '../slips/slip';

/** Enough to see a yearly slip twice. */
const MONTHS_OF_HISTORY = 24;
/** By this day a month's slips are taken to be in, since its last days may have none. */
const MONTH_WRITTEN_UP = 25;

/** What recurring slips need in memory: today's month, then those before it. */
export const monthsLearnedFrom = (today: Day): Month[] =>
  Array.from({length: MONTHS_OF_HISTORY + 1}, (_, back) =>
    addMonths(monthOf(today), -back),
  );

export const wordsOf = memo((slip: SlipContent) => wordingKey(slip));
export const accountsOf = memo((slip: SlipContent) => accountsKey(slip));

/** A month's slips by some key. The groups are kept for as long as the month is unchanged. */
function groupedBy(keyOf: (slip: Slip) => string) {
  const finished = new WeakMap<readonly Slip[], Map<string, Slip[]>>();
  return function* (slips: readonly Slip[]): Steps<Map<string, Slip[]>> {
    const groups = finished.get(slips) ?? new Map<string, Slip[]>();
    if (!finished.has(slips)) {
      for (let from = 0; from < slips.length; from += SLIPS_A_STEP) {
        for (const slip of slips.slice(from, from + SLIPS_A_STEP)) {
          addTo(groups, keyOf(slip), slip);
        }
        yield;
      }
      finished.set(slips, groups);
    }
    return groups;
  };
}

export const groupedByWords = groupedBy(wordsOf);
export const groupedByAccounts = groupedBy(accountsOf);
export const madeFromCards = memo((slips: readonly Slip[]) =>
  slips.filter(slip => slip.settles),
);

/** The slips from which recurring slips are learned and by which they are settled. A reversed slip is not among them. */
export class PastSlips {
  /** Nothing is known of earlier months: they are too old, or one of them cannot be read. */
  readonly firstMonth: Month;
  private readonly all: Months;
  /** Oldest first, with any that lie ahead of today. */
  readonly months: Month[];
  private readonly byWords = new Map<Month, Map<string, Slip[]>>();

  constructor(
    books: SlipsByMonth,
    readonly today: Day,
  ) {
    const history = monthsLearnedFrom(today);
    const [unread] = unloaded(books, history);
    this.all = books.months;
    this.firstMonth = unread
      ? addMonths(unread, 1)
      : history[MONTHS_OF_HISTORY];
    this.months = loadedMonths(books).filter(
      month => month >= this.firstMonth && this.all[month].length > 0,
    );
  }

  *index(): Steps {
    for (const month of this.months) {
      this.byWords.set(month, yield* groupedByWords(this.all[month]));
    }
  }

  readonly stands = (slip: Slip): boolean => !findReversal(this.all, slip);

  in(month: Month): readonly Slip[] {
    return this.all[month] ?? NO_SLIPS;
  }

  wordingsIn(month: Month): Iterable<string> {
    return this.byWords.get(month)?.keys() ?? [];
  }

  withWords(words: string, months: readonly Month[]): Slip[] {
    return months
      .flatMap(month => this.byWords.get(month)?.get(words) ?? NO_SLIPS)
      .filter(this.stands);
  }

  payingAnyoneOf(example: SlipContent, months: readonly Month[]): Slip[] {
    return months
      .flatMap(month => paySlipsIn(this.in(month)))
      .filter(slip => shareAPayee(example, slip) && this.stands(slip));
  }

  madeFromCards(): Slip[] {
    return this.months
      .flatMap(month => madeFromCards(this.in(month)))
      .filter(this.stands);
  }

  find(id: string, likelyMonth: Month): Slip | undefined {
    for (const month of [likelyMonth, ...this.months]) {
      const slip = slipWithId(this.in(month), id);
      if (slip) {
        return this.stands(slip) ? slip : undefined;
      }
    }
  }

  /** Whether the bookkeeper has got as far as that day, so that a missing slip means something. */
  isWrittenUp(month: Month, day: number): boolean {
    const last = this.in(month).at(-1);
    return (
      !!last &&
      month < monthOf(this.today) &&
      dayNumberOf(last.date) >= Math.min(day, MONTH_WRITTEN_UP)
    );
  }
}
