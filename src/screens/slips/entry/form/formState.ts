import type {Books} from '@/domain/books';
import type {Day} from '@/domain/calendar';
import type {Cell} from '@/domain/entry/cells';
import {
  NO_ITEMS,
  type PickItem,
  type PickItems,
} from '@/domain/entry/pickItems';
import {bankIdOf} from '@/domain/entry/passbook';
import type {Draft, DraftLine} from '@/domain/slips/draft';
import type {Slip} from '@/domain/slips/slip';
import type {Situation} from '@/domain/suggestions/accounts';
import type {HabitIndex} from '@/domain/suggestions/habitIndex';
import type {CellProblem} from './shownProblems';

/** How the slip is being worked on, as against what is written on it. */
export interface Editing {
  /** The cell being filled in. None on a read-only slip, and after the last line. */
  cell: Cell | null;
  /** Rises when the form itself writes into that cell, or wants the focus back there. */
  revision: number;
  /** Nothing has been typed since entering the cell, so an amount or date is replaced whole. */
  fresh: boolean;
  /** The on-screen keyboard is wanted. It stays down while chips and the keypad will do. */
  keyboard: boolean;
  /** The panel has been put away, to read the whole slip. */
  panelHidden: boolean;
  pickItems: PickItems;
  highlighted: number;
  /** Guided has taken the panel, for the line of `cell`. */
  guiding: boolean;
  /** An account or sub-account that is being added to the chart. */
  adding: (PickItem & {kind: 'newAccount' | 'newSub'}) | null;
}

/** No cell is active, and nothing is open. */
export const IDLE: Editing = {
  cell: null,
  revision: 0,
  fresh: true,
  keyboard: false,
  panelHidden: false,
  pickItems: NO_ITEMS,
  highlighted: -1,
  guiding: false,
  adding: null,
};

/** What views draw. The draft and its problems are read from react-hook-form after each action. */
export interface FormState extends Editing {
  draft: Draft;
  problems: readonly CellProblem[];
  /** The active cell's text. */
  text: string;
  /** The same, in an account or sub-account cell alone. */
  query: string;
}

export interface FormSources {
  books(): Books;
  habitIndex(): HabitIndex;
  today(): Day;
  firmPhrases(): Situation['firmPhrases'];
  saved(): Slip | undefined;
}

export const situationOf = (
  sources: FormSources,
  draft: Draft,
  line: DraftLine,
): Situation => ({
  books: sources.books(),
  habitIndex: sources.habitIndex(),
  firmPhrases: sources.firmPhrases(),
  type: draft.type,
  date: draft.date,
  bankId: bankIdOf(draft),
  line,
});
