import type {Books} from '../books';
import {within, type Day} from '../calendar';
import {findAccount, findSubAccount, type Chart} from '../chart/account';
import {entryWindow} from '../fiscalYear';
import {problem, type Problem} from '../problem';
import {parseAmount} from '../typing/amount';
import {parseDate, typedDay} from '../typing/date';
import {isEmptyLine, type Draft, type Preset} from './draft';
import {reversedSides} from './reversal';
import {
  NO_LINES,
  atLine,
  descriptionProblem,
  sidesProblems,
  type Sides,
  type SlipProblem,
} from './rules';
import {ACCOUNT_FIELD, SIDES, SUB_FIELD, type Slip} from './slip';

/** Hidden accounts may stay on the saved slip that had them and go on its reversal, but on no other. */
export function hiddenProblems(
  chart: Chart,
  line: Sides,
  allowed: readonly Sides[] = [],
): Partial<Record<keyof Sides, Problem>> {
  const found: Partial<Record<keyof Sides, Problem>> = {};
  for (const side of SIDES) {
    for (const [field, find] of [
      [ACCOUNT_FIELD[side], findAccount],
      [SUB_FIELD[side], findSubAccount],
    ] as const) {
      const used = find(chart, line[field]);
      if (used?.hidden && !allowed.some(old => old[field] === used.id)) {
        found[field] = problem('slip.hiddenAccount', {name: used.name});
      }
    }
  }
  return found;
}

/** The two-year window applies to a date that is new or changed. */
export function dateProblem(
  books: Pick<Books, 'business'>,
  draft: Pick<Draft, 'date' | 'typedDate' | 'savedDate'>,
  today: Day,
): Problem | undefined {
  if (draft.typedDate !== undefined) {
    return (
      parseDate(draft.typedDate, draft.date).problem ??
      problem('typing.dateUnreadable')
    );
  }
  const window = entryWindow(today, books.business.fiscalStartMonth);
  return draft.date === draft.savedDate || within(draft.date, window)
    ? undefined
    : problem('slip.dateOutsideYears', {
        from: typedDay(window.from),
        to: typedDay(window.to),
      });
}

function typedNameProblems({typed = {}}: Preset) {
  return Object.fromEntries(
    Object.entries(typed).map(([field, name]) => [
      field,
      problem('entry.notInChart', {name: name.trim()}),
    ]),
  );
}

/** Everything that blocks Save, from the top of the slip down. */
export function draftProblems(
  books: Books,
  draft: Draft,
  saved: Slip | undefined,
  today: Day,
): SlipProblem[] {
  const date = dateProblem(books, draft, today);
  const problems: SlipProblem[] = date ? [{...date, field: 'date'}] : [];
  problems.push(...atLine(0, typedNameProblems(draft.preset)));
  const allowed = saved?.lines ?? reversedSides(books, draft);
  let filled = 0;
  draft.lines.forEach((line, index) => {
    if (!isEmptyLine(line, draft.preset)) {
      filled++;
      problems.push(
        ...atLine(index, {
          ...hiddenProblems(books, line, allowed),
          ...sidesProblems(books, draft.type, line),
          ...typedNameProblems(line),
          description: descriptionProblem(line.description),
          amount: parseAmount(line.amount).problem,
        }),
      );
    }
  });
  return filled ? problems : [...problems, NO_LINES];
}
