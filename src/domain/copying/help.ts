import {
  addMonths,
  dayIn,
  dayNumberOf,
  monthEnd,
  monthOf,
  monthsBetween,
  type Day,
} from '../calendar';
import {reworded} from '../guided/lineAnswers';
import type {Draft} from '../slips/draft';
import type {Slip} from '../slips/slip';
import {movePeriodWords, periodWordsOf} from './periodWords';
import {referencesOn, withoutReferences} from './references';
import {lastingText} from './repeatKey';

/** Where a line stood on the source: in the same place, unless its words say otherwise. */
function sourceLine({lines}: Slip, description: string, at: number): number {
  const alike = lines.map(
    line => lastingText(line.description) === lastingText(description),
  );
  return alike[at] || !alike.includes(true) ? at : alike.indexOf(true);
}

export interface WordsOffer {
  draft: Draft;
  /** The first line's words, before and after. */
  from: string;
  to: string;
  /** How far from the source's they then are. */
  months: number;
}

/**
 * Moves the period words to the copy's month, on the lines that still have the
 * source's. Words that the user has changed are theirs, and stay. `movedBy` is
 * an earlier offer's `months`, for a date that has changed since it was taken.
 */
export function wordsOffer(
  draft: Draft,
  source: Slip,
  movedBy = 0,
): WordsOffer | null {
  const months = monthsBetween(source.date, draft.date);
  const dateAt = (by: number): Day => dayIn(addMonths(source.date, by), 1);
  const [stale, fresh] = [movedBy, months].map(by =>
    source.lines.map(line =>
      periodWordsOf(
        movePeriodWords(line.description, source.date, by),
        dateAt(by),
      ),
    ),
  );
  const moved = draft.lines.map((line, at) => {
    const {description} = line;
    const words = periodWordsOf(description, dateAt(movedBy));
    // Lines for November and December become December and January: the first is then right.
    const done =
      periodWordsOf(description, draft.date) ===
      fresh[sourceLine(source, description, at)];
    return words && !done && stale.includes(words)
      ? reworded(line, text =>
          movePeriodWords(text, dateAt(movedBy), months - movedBy),
        )
      : line;
  });
  const first = draft.lines.findIndex(
    (line, at) => line.description !== moved[at].description,
  );
  return first < 0
    ? null
    : {
        draft: {...draft, lines: moved},
        from: periodWordsOf(draft.lines[first].description, dateAt(movedBy)),
        to: periodWordsOf(moved[first].description, draft.date),
        months,
      };
}

/** How far a copy's words have moved already: a due slip, or a draft that is reopened, may be past the source's. */
export const wordsMovedBy = (draft: Draft, source: Slip): number =>
  wordsOffer(draft, source) ? 0 : monthsBetween(source.date, draft.date);

/** The source's day in the copy's month, and that month's end if the source was at its own. */
export function dayOffers(draft: Draft, source: Slip): Day[] {
  const month = monthOf(draft.date);
  const days = [dayIn(month, dayNumberOf(source.date))];
  if (source.date === monthEnd(monthOf(source.date))) {
    days.push(monthEnd(month));
  }
  return [...new Set(days)].filter(day => day !== draft.date);
}

export const withoutAmounts = (draft: Draft): Draft | null =>
  draft.lines.some(line => line.amount)
    ? {...draft, lines: draft.lines.map(line => ({...line, amount: ''}))}
    : null;

/** Takes out the invoice numbers that came with the source. */
export function referenceOffer(
  draft: Draft,
  source: Slip,
): {draft: Draft; first: string} | null {
  const stale = referencesOn(source);
  const first = referencesOn(draft).find(found => stale.includes(found));
  return first ? {first, draft: withoutReferences(draft, stale)} : null;
}
