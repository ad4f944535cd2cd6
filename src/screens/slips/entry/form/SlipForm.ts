import type {Books} from '@/domain/books';
import {withTaxShared} from '@/domain/entry/addedTax';
import {correctionItems} from '@/domain/entry/amounts';
import {
  textOfCell,
  withCellSettled,
  withCellText,
  withTypedDate,
} from '@/domain/entry/cellText';
import {
  BAND,
  cellOf,
  isAmountField,
  isSameCell,
  isSideField,
  nextCell,
  type Cell,
} from '@/domain/entry/cells';
import type {PickItem} from '@/domain/entry/pickItems';
import {withLines} from '@/domain/entry/edits';
import {
  withAmountsFollowed,
  withGuessesRenewed,
} from '@/domain/entry/following';
import {
  cellFilledBy,
  withPaymentFromAbove,
  withPicked,
} from '@/domain/entry/picking';
import {draftToKeep, openingCell} from '@/domain/entry/resuming';
import {TypedReadings} from '@/domain/search/typedReadings';
import {emptyLine, isEmptyLine, type Draft} from '@/domain/slips/draft';
import type {Situation} from '@/domain/suggestions/accounts';
import {cellList, isAddition, isMatch, type CellList} from './cellList';
import {draftValues, type DraftValues} from './draftValues';
import {
  IDLE,
  situationOf,
  type Editing,
  type FormSources,
  type FormState,
} from './formState';
import {cellProblems, shownProblems, type CellProblem} from './shownProblems';

export type {FormState} from './formState';

/**
 * The slip being written, and which cell is active. It draws nothing and stores nothing.
 * Views call its methods and the actions beside this file; only those actions call `edit`.
 */
export class SlipForm {
  state: FormState;
  /** The draft as the form opened, before any key. */
  readonly opened: Draft;
  /** Set while Save and new is storing this slip: the texts typed for the next one, each but the last ended by Enter. */
  typedAhead: string[] | undefined;
  readonly readings = new TypedReadings();
  private readonly values: DraftValues;
  private readonly listeners = new Set<() => void>();
  private list: CellList = () => IDLE;
  /** The draft as it was before the typing in the active cell. */
  private entered: Draft;

  constructor(
    {cursor, ...first}: Draft,
    private readonly sources: FormSources,
    readonly readOnly: boolean,
  ) {
    this.values = draftValues(withLines(first, first.lines), draft =>
      this.check(draft),
    );
    const draft = this.values.draft();
    this.entered = draft;
    this.state = {...IDLE, draft, problems: [], text: '', query: ''};
    if (!readOnly) {
      this.enter(draft, openingCell(draft, cursor), {
        guiding: !!cursor?.guiding,
      });
    }
    this.opened = this.state.draft;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  books(): Books {
    return this.sources.books();
  }

  situation(
    draft = this.state.draft,
    line = this.state.cell?.line ?? BAND,
  ): Situation {
    return situationOf(
      this.sources,
      draft,
      draft.lines[line] ?? emptyLine(draft.preset),
    );
  }

  draftToKeep(): Draft {
    const {draft, cell, guiding} = this.state;
    return draftToKeep(draft, cell, guiding);
  }

  /** Leaves the present cell, keeping what was typed in it. */
  moveTo(cell: Cell, keyboard = false): void {
    this.enter(this.settled(), cell, {keyboard});
  }

  /** The whole text of the active cell, as the user types it. */
  type(text: string): void {
    if (this.typedAhead) {
      this.typedAhead.splice(-1, 1, text);
      this.state = {...this.state, text};
      return;
    }
    this.readings.follow(this.state.text, text);
    this.takeText(text, this.state.revision);
  }

  /** The same from the keypad, so the input is given the text too. */
  write(text: string): void {
    this.takeText(text, this.state.revision + 1);
  }

  highlight(highlighted: number): void {
    this.update({highlighted});
  }

  moveHighlight(by: number): void {
    const {pickItems, highlighted} = this.state;
    const last = pickItems.chips.length + pickItems.list.length - 1;
    this.highlight(Math.max(-1, Math.min(last, highlighted + by)));
  }

  /** Takes an item of the active cell's list, and moves on. */
  choose = (item: PickItem): void => {
    const {cell} = this.state;
    if (isAddition(item)) {
      this.update({adding: item});
    } else if (cell && item.kind === 'amount' && !item.movesOn) {
      this.enter(this.withItem(item, cell), cell);
    } else if (cell) {
      const draft = this.withItem(item, cell);
      this.enterNext(draft, cellFilledBy(draft, cell, item));
    }
  };

  /** Enter: takes the highlighted item, or moves on. False on passing an empty line, which ends the slip. */
  goOn(): boolean {
    if (this.typedAhead) {
      this.typedAhead.push('');
      this.emptyInput();
      return true;
    }
    const {cell, draft} = this.state;
    const item = this.highlightedItem();
    if (item) {
      this.choose(item);
    } else if (
      cell?.field === 'amount' &&
      correctionItems(draft, cell.line).length > 0
    ) {
      this.highlight(0);
    } else if (
      cell?.field === 'description' &&
      cell.line > 0 &&
      isEmptyLine(draft.lines[cell.line], draft.preset)
    ) {
      return false;
    } else if (cell) {
      this.enterNext(this.settled(), cell);
    }
    return true;
  }

  showKeyboard(keyboard: boolean): void {
    this.update({keyboard, panelHidden: false});
    this.refocus();
  }

  hidePanel(panelHidden: boolean): void {
    this.update({panelHidden, keyboard: false});
  }

  startGuiding(line: number): void {
    this.enter(this.settled(), {line, field: 'description'}, {guiding: true});
  }

  stopAdding(): void {
    this.update({adding: null});
    this.refocus();
  }

  /** Gives the focus back to the active cell after a button has had it. */
  refocus(): void {
    this.update({revision: this.state.revision + 1});
  }

  /** For actions: a change after which the cell, the same one unless told otherwise, is entered anew. */
  edit(change: (draft: Draft) => Draft, cell = this.state.cell): void {
    this.enter(change(this.settled()), cell);
  }

  /** For actions: a change that leaves the typing, or Guided, as it is. */
  editInPlace(change: (draft: Draft) => Draft): void {
    const {draft, guiding, revision} = this.state;
    this.update({revision: guiding ? revision : revision + 1}, change(draft));
  }

  /** Resolves to the slip when it can be saved, and otherwise moves to its first problem. */
  async submit(): Promise<Draft | undefined> {
    this.enter(this.settled(), this.state.cell, {guiding: this.state.guiding});
    const valid = await this.values.submit();
    if (!valid) {
      this.moveTo(this.values.problems()[0]);
    }
    return valid;
  }

  /** Keeps for the next slip whatever is typed while `job` stores this one. */
  async holdKeysDuring<Result>(job: () => Promise<Result>): Promise<Result> {
    this.typedAhead = [''];
    this.emptyInput();
    try {
      return await job();
    } catch (error) {
      this.typedAhead = undefined;
      this.edit(draft => draft);
      throw error;
    }
  }

  private emptyInput(): void {
    this.update({text: '', revision: this.state.revision + 1});
  }

  private check(draft: Draft): CellProblem[] {
    const {books, saved, today} = this.sources;
    return cellProblems(books(), draft, saved(), today());
  }

  private update(changes: Partial<FormState>, changed?: Draft): void {
    if (changed && this.typedAhead) {
      return;
    }
    const state = {...this.state, ...changes};
    if (changed) {
      this.values.setDraft(withAmountsFollowed(state.draft, changed));
      state.draft = this.values.draft();
      const shown = shownProblems(this.check(state.draft), state.draft, {
        ...state,
        submitted: this.values.isSubmitted(),
      });
      state.problems = this.values.showProblems(shown);
      state.text = state.cell ? textOfCell(state.draft, state.cell) : '';
      state.query =
        state.cell && isSideField(state.cell.field) ? state.text : '';
    }
    this.state = state;
    this.listeners.forEach(listener => listener());
  }

  private takeText(text: string, revision: number): void {
    const {draft, cell, guiding} = this.state;
    if (cell && !guiding) {
      const typed =
        cell.field === 'date'
          ? withTypedDate(draft, text, this.entered.date)
          : withCellText(draft, cell, text);
      this.update(
        {...this.list(text, typed), fresh: false, panelHidden: false, revision},
        typed,
      );
    }
  }

  private highlightedItem(): PickItem | undefined {
    const {pickItems, highlighted} = this.state;
    return (
      pickItems.chips[highlighted] ??
      pickItems.list[highlighted - pickItems.chips.length]
    );
  }

  private withItem(item: PickItem, cell: Cell): Draft {
    const {draft, query} = this.state;
    const searched = query ? withCellText(draft, cell, '') : draft;
    return withPicked(this.books(), searched, cell.line, item);
  }

  /** The draft on leaving the active cell. A search stands for its highlighted match; without one its text stays. */
  private settled(): Draft {
    const {draft, cell, query} = this.state;
    if (!cell) {
      return draft;
    }
    const item = query ? this.highlightedItem() : undefined;
    return item && isMatch(item)
      ? this.withItem(item, cell)
      : withCellSettled(draft, cell);
  }

  private enterNext(draft: Draft, from: Cell): void {
    const next = nextCell(this.books(), draft, cellOf(draft, from));
    this.enter(draft, next, {
      keyboard: this.state.keyboard && !!next && !isAmountField(next.field),
    });
  }

  private enter(
    changed: Draft,
    wanted: Cell | null,
    how: Partial<Editing> = {},
  ): void {
    let draft = withGuessesRenewed(
      this.entered,
      withTaxShared(withLines(changed, changed.lines)),
      line => situationOf(this.sources, changed, line),
    );
    const placed = wanted && cellOf(draft, wanted);
    // The same object, so that entering a cell anew does not redraw its panel.
    const cell = isSameCell(placed, this.state.cell) ? this.state.cell : placed;
    if (cell && cell.line !== BAND) {
      draft = withPaymentFromAbove(this.books(), draft, cell.line);
    }
    this.list = cellList(cell, this.situation(draft, cell?.line ?? BAND));
    this.entered = draft;
    this.update(
      {
        ...IDLE,
        ...this.list(cell ? textOfCell(draft, cell) : '', draft),
        cell,
        revision: this.state.revision + 1,
        ...how,
      },
      draft,
    );
  }
}
