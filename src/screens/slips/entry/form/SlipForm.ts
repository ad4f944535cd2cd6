import type {Books} from '@/domain/books';
import type {Day} from '@/domain/calendar';
import {
  BAND,
  DATE_CELL,
  cellOf,
  firstCell,
  nextCell,
  type Cell,
} from '@/domain/entry/cells';
import {
  NO_ITEMS,
  type PickItem,
  type PickItems,
  type Chooser,
} from '@/domain/entry/choices';
import {chooserFor} from '@/domain/entry/choosers';
import {Choosing} from '@/domain/entry/choosing';
import {changeLine, withLines} from '@/domain/entry/edits';
import {settledAmount} from '@/domain/entry/keypad';
import {Unfinished} from '@/domain/guided/unfinished';
import {problem} from '@/domain/problem';
import {emptyLine, isEmptyLine, type Draft} from '@/domain/slips/draft';
import {draftProblems} from '@/domain/slips/draftCheck';
import type {SlipProblem} from '@/domain/slips/rules';
import {ACCOUNT_FIELD, type Slip} from '@/domain/slips/slip';
import type {Situation} from '@/domain/suggestions/accounts';
import type {History} from '@/domain/suggestions/history';
import {parseDate} from '@/domain/typing/date';
import {draftValues, type DraftValues} from './draftValues';
import {shownProblems, type CellProblem} from './shownProblems';

export interface FormState {
  draft: Draft;
  /** The cell being filled in. */
  cell: Cell | null;
  /** Rises when the form itself writes into that cell: its input is uncontrolled, so it is made anew. */
  revision: number;
  /** Nothing has been typed since entering the cell, so an amount or date is replaced whole. */
  fresh: boolean;
  /** The on-screen keyboard is wanted. It stays down while chips and the keypad will do. */
  keyboard: boolean;
  /** What is typed in an account or sub-account cell. */
  query: string;
  choices: PickItems;
  highlighted: number;
  /** Guided has taken the panel, for the line of `cell`. */
  guiding: boolean;
  /** An account or sub-account that is being added to the chart. */
  adding: (PickItem & {kind: 'newAccount' | 'newSub'}) | null;
  problems: readonly CellProblem[];
}

export interface FormSources {
  books(): Books;
  history(): History;
  today(): Day;
  saved(): Slip | undefined;
}

/** The slip being written, and which cell is active. It draws nothing and stores nothing. */
export class SlipForm {
  state: FormState;
  readonly choosing: Choosing;
  readonly interviews = new Unfinished();
  private readonly values: DraftValues;
  private readonly listeners = new Set<() => void>();
  private chooser: Chooser = () => NO_ITEMS;
  private tried = false;

  constructor(
    first: Draft,
    private readonly around: FormSources,
    readonly readOnly: boolean,
  ) {
    const draft = withLines(first, first.lines);
    this.values = draftValues(draft, values => this.check(values));
    this.choosing = new Choosing(around.books(), first);
    this.state = {
      draft,
      cell: null,
      revision: 0,
      fresh: true,
      keyboard: false,
      query: '',
      choices: NO_ITEMS,
      highlighted: -1,
      guiding: false,
      adding: null,
      problems: [],
    };
    if (!readOnly) {
      // What differs on a copy is nearly always the amount.
      const cell: Cell = first.lines.length
        ? {line: 0, field: 'amount'}
        : firstCell(draft, 0);
      this.enter(draft, first.typedDate === undefined ? cell : DATE_CELL);
    }
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  situation(
    draft = this.state.draft,
    line = this.state.cell?.line ?? BAND,
  ): Situation {
    const {books, history} = this.around;
    return {
      books: books(),
      history: history(),
      type: draft.type,
      line: draft.lines[line] ?? emptyLine(draft.preset),
    };
  }

  update(changes: Partial<FormState>): void {
    const {draft, cell} = {...this.state, ...changes};
    let {problems} = this.state;
    if (changes.draft) {
      this.values.change(this.state.draft, draft);
      const shown = shownProblems(this.check(draft), draft, cell, this.tried);
      problems =
        JSON.stringify(shown) === JSON.stringify(problems) ? problems : shown;
    }
    this.state = {...this.state, problems, ...changes};
    this.listeners.forEach(listener => listener());
  }

  /** Leaves the present cell, keeping what was typed in it. */
  moveTo(cell: Cell, keyboard = false): void {
    this.enter(this.settled(), cell, keyboard);
  }

  /** A change that does not come from typing. The active cell stays unless told otherwise. */
  edit(change: (draft: Draft) => Draft, cell = this.state.cell): void {
    const draft = change(this.settled());
    this.enter(withLines(draft, draft.lines), cell);
  }

  /** The whole text of the active cell, as the user types it. */
  type(text: string, rewrite = false): void {
    const {draft, cell, revision} = this.state;
    const typed = {fresh: false, revision: revision + (rewrite ? 1 : 0)};
    if (cell?.field === 'date') {
      const date = parseDate(text, this.around.today()).value;
      this.update({
        ...typed,
        draft: {
          ...draft,
          date: date ?? draft.date,
          typedDate: date ? undefined : text,
        },
      });
    } else if (cell) {
      const choices = this.chooser(text);
      const written = cell.field === 'description' || cell.field === 'amount';
      this.update({
        ...typed,
        choices,
        highlighted: choices.preferred,
        ...(written
          ? {draft: changeLine(draft, cell.line, {[cell.field]: text})}
          : {query: text}),
      });
    }
  }

  moveHighlight(by: number): void {
    const {choices, highlighted} = this.state;
    const last = choices.chips.length + choices.list.length - 1;
    this.update({highlighted: Math.max(-1, Math.min(last, highlighted + by))});
  }

  choose = (choice: PickItem): void => {
    const cell = this.state.cell as Cell;
    if (choice.kind === 'newAccount' || choice.kind === 'newSub') {
      this.update({adding: choice});
      return;
    }
    const draft = this.withChoice(choice);
    const wrote = choice.kind === 'wording' || choice.kind === 'asDescription';
    const field = wrote
      ? 'description'
      : choice.kind === 'account'
        ? ACCOUNT_FIELD[choice.side]
        : cell.field;
    this.enterNext(draft, {line: cell.line, field});
  };

  /** Enter: takes the highlighted choice, or moves on. False where there is nothing left to fill in. */
  goOn(): boolean {
    const choice = this.highlightedChoice();
    const cell = this.state.cell as Cell;
    if (choice) {
      this.choose(choice);
      return true;
    }
    const draft = this.settled();
    const finished =
      cell.field === 'description' &&
      cell.line > 0 &&
      isEmptyLine(draft.lines[cell.line], draft.preset);
    return !finished && this.enterNext(draft, cell);
  }

  /** Resolves to the slip when it can be saved, and otherwise moves to its first problem. */
  async submit(): Promise<Draft | undefined> {
    const {cell, query} = this.state;
    if (cell && query.trim() && !this.typedChoice()) {
      this.update({
        problems: [
          {...cell, ...problem('entry.notInChart', {name: query.trim()})},
        ],
      });
      return undefined;
    }
    this.tried = true;
    this.update({draft: this.settled()});
    const valid = await this.values.submit();
    if (!valid) {
      this.moveTo(this.state.problems[0]);
    }
    return valid;
  }

  private check(draft: Draft): SlipProblem[] {
    const {books, saved, today} = this.around;
    return draftProblems(books(), draft, saved(), today());
  }

  private highlightedChoice(): PickItem | undefined {
    const {choices, highlighted} = this.state;
    return (
      choices.chips[highlighted] ??
      choices.list[highlighted - choices.chips.length]
    );
  }

  /** What a half-typed account stands for. Nothing is added to the chart without being asked for. */
  private typedChoice(): PickItem | undefined {
    const choice = this.state.query.trim()
      ? this.highlightedChoice()
      : undefined;
    return choice?.kind === 'newAccount' || choice?.kind === 'newSub'
      ? undefined
      : choice;
  }

  private withChoice(choice: PickItem): Draft {
    const {draft, cell} = this.state;
    const {line} = cell as Cell;
    return this.choosing.apply(this.around.books(), draft, line, choice);
  }

  private settled(): Draft {
    const {draft, cell} = this.state;
    const choice = this.typedChoice();
    if (cell?.field === 'amount') {
      return changeLine(draft, cell.line, {
        amount: settledAmount(draft.lines[cell.line].amount),
      });
    }
    return choice ? this.withChoice(choice) : draft;
  }

  private enterNext(draft: Draft, from: Cell): boolean {
    const next = nextCell(this.around.books(), draft, from);
    this.enter(
      draft,
      next ?? from,
      this.state.keyboard && next?.field !== 'amount',
    );
    return next !== null;
  }

  private enter(draft: Draft, wanted: Cell | null, keyboard = false): void {
    const cell = wanted && cellOf(draft, wanted);
    const picking = cell && cell.field !== 'amount' && cell.field !== 'date';
    this.chooser = picking
      ? chooserFor(
          this.situation(draft, cell.line),
          cell.field,
          cell.line === BAND,
        )
      : () => NO_ITEMS;
    const choices = this.chooser(
      cell?.field === 'description' ? draft.lines[cell.line].description : '',
    );
    this.update({
      draft,
      cell,
      revision: this.state.revision + 1,
      fresh: true,
      keyboard,
      query: '',
      choices,
      highlighted: choices.preferred,
      guiding: false,
      adding: null,
    });
  }
}
