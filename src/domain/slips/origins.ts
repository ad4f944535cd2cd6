import type {TaxCategory} from '../tax';
import type {Sides} from './rules';
import {GUESSABLE_FIELDS, type SlipLine} from './slip';

export type GuessableField = (typeof GUESSABLE_FIELDS)[number];
export type FilledBy = NonNullable<SlipLine['filledBy']>;
export type Origin = 'user' | 'app';

/** The cells that the app may fill in. A description or an amount is always the user's. */
export interface GuessableCells extends Sides {
  taxCategory?: TaxCategory | null;
  noInvoice?: boolean;
}

/**
 * A line, or the accounts that lines start with. `filledBy` lists only the
 * exceptions: otherwise a value is the user's, and an empty cell is the app's to fill.
 */
export interface Fillable extends GuessableCells {
  filledBy?: FilledBy;
}

const usualOrigin = (line: Fillable, field: GuessableField): Origin =>
  line[field] ? 'user' : 'app';

export const isChosen = (line: Fillable, field: GuessableField): boolean =>
  (line.filledBy?.[field] ?? usualOrigin(line, field)) === 'user';

/** Writes these cells and records who did. */
export function withCells<Line extends Fillable>(
  line: Line,
  cells: Partial<GuessableCells>,
  origin: Origin,
): Line {
  const written = {...line, ...cells};
  const filledBy: FilledBy = {};
  for (const field of GUESSABLE_FIELDS) {
    const by = field in cells ? origin : line.filledBy?.[field];
    if (by && by !== usualOrigin(written, field)) {
      filledBy[field] = by;
    }
  }
  return {...written, filledBy};
}

/** A saved line always has a tax category, so its record always says whose it is. */
export const savedOrigins = (line: Fillable): FilledBy => ({
  ...line.filledBy,
  taxCategory: isChosen(line, 'taxCategory') ? 'user' : 'app',
});
