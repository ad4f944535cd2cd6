import type {Chart} from '../chart/account';
import {
  filledLines,
  isEmptyLine,
  type Draft,
  type DraftLine,
} from '../slips/draft';
import {hiddenProblems} from '../slips/draftCheck';
import {taxAccountOf} from '../slips/lineTax';
import type {Sides} from '../slips/rules';
import {
  ACCOUNT_FIELD,
  FIXED_SIDE,
  SUB_FIELD,
  freeSides,
  opposite,
} from '../slips/slip';
import {broughtBy, textOf, type Suggestion} from '../suggestions/descriptions';
import {withAmountItem} from './amounts';
import {BAND, type Cell} from './cells';
import type {PickItem} from './pickItems';
import {changeLine, changeSides, lineAbove} from './edits';
import {cellsOfSide, choose, guess} from './filling';
import {turnedForAccount, withPassbookSuggestion} from './passbook';

/** A past line speaks for every free side, so what it does not bring goes back to how lines start. */
function withBroughtAccounts(
  chart: Chart,
  draft: Draft,
  at: number,
  suggestion: Suggestion,
): Draft {
  const brought = broughtBy(chart, draft.type, suggestion);
  const cells: Partial<Sides> = {};
  if (suggestion.line && Object.keys(brought).length > 0) {
    for (const side of freeSides(draft.type)) {
      Object.assign(cells, cellsOfSide(draft.preset, side));
    }
  }
  return changeSides(draft, at, line =>
    guess(chart, line, {...cells, ...brought}),
  );
}

/** A past line's own till or kind of sale: for the whole slip, unless other lines are written already. */
function withFixedSide(
  chart: Chart,
  draft: Draft,
  at: number,
  suggestion: Suggestion,
): Draft {
  const side = FIXED_SIDE[draft.type]?.side;
  if (!side || !suggestion.line || suggestion.type !== draft.type) {
    return draft;
  }
  const hidden = hiddenProblems(chart, suggestion.line);
  if (hidden[ACCOUNT_FIELD[side]] || hidden[SUB_FIELD[side]]) {
    return draft;
  }
  const cells = cellsOfSide(suggestion.line, side);
  const where = filledLines(draft).length > 1 ? at : BAND;
  return changeSides(draft, where, line => guess(chart, line, cells));
}

/** The tax and the mark of another account's line would be wrong ones. */
function withPastTax(
  chart: Chart,
  line: DraftLine,
  suggestion: Suggestion,
): DraftLine {
  const past =
    suggestion.line &&
    taxAccountOf(chart, suggestion.line) === taxAccountOf(chart, line)
      ? suggestion.line
      : undefined;
  return guess(chart, line, {
    taxCategory: past?.taxCategory ?? null,
    noInvoice: past?.noInvoice,
  });
}

/** Writes a phrase or a past description, and guesses from it every cell that the user has not chosen. */
function withSuggestion(
  chart: Chart,
  before: Draft,
  at: number,
  suggestion: Suggestion,
): Draft {
  let draft = changeLine(before, at, {description: textOf(suggestion)});
  draft = draft.passbook
    ? withPassbookSuggestion(chart, draft, at, suggestion)
    : withBroughtAccounts(chart, draft, at, suggestion);
  draft = withFixedSide(chart, draft, at, suggestion);
  return changeLine(draft, at, withPastTax(chart, draft.lines[at], suggestion));
}

/** The slip after an item is picked on one of its lines, or in its band. */
export function withPicked(
  chart: Chart,
  draft: Draft,
  at: number,
  item: PickItem,
): Draft {
  switch (item.kind) {
    case 'account': {
      const cells = {[ACCOUNT_FIELD[item.side]]: item.account.id};
      const described = item.description
        ? changeLine(draft, at, {description: item.description})
        : draft;
      const picked = changeSides(described, at, line =>
        choose(chart, line, cells),
      );
      return at === BAND ? picked : turnedForAccount(picked, at, item.account);
    }
    case 'sub': {
      const cells = {[SUB_FIELD[item.side]]: item.sub?.id ?? null};
      return changeSides(draft, at, line => choose(chart, line, cells));
    }
    case 'amount':
      return withAmountItem(draft, at, item);
    case 'suggestion':
      return withSuggestion(chart, draft, at, item.suggestion);
    case 'asDescription':
      return changeLine(draft, at, {description: item.text});
    case 'tax':
      return changeSides(draft, at, line =>
        choose(chart, line, {taxCategory: item.category}),
      );
    default:
      return draft;
  }
}

/** Where an item that was picked in this cell has gone. A passbook's account may have turned to the other side. */
export function cellFilledBy(draft: Draft, cell: Cell, item: PickItem): Cell {
  if (item.kind === 'suggestion' || item.kind === 'asDescription') {
    return {line: cell.line, field: 'description'};
  }
  if (item.kind !== 'account') {
    return cell;
  }
  const sides = draft.lines[cell.line] ?? draft.preset;
  const turned = sides[ACCOUNT_FIELD[item.side]] !== item.account.id;
  const side = turned ? opposite(item.side) : item.side;
  return {line: cell.line, field: ACCOUNT_FIELD[side]};
}

/** A new line of a sale or a purchase is paid as the line above it was. */
export function withPaymentFromAbove(
  chart: Chart,
  draft: Draft,
  at: number,
): Draft {
  const fixed = FIXED_SIDE[draft.type];
  const line = draft.lines[at];
  if (!fixed || fixed.role === 'cash' || !isEmptyLine(line, draft.preset)) {
    return draft;
  }
  const above = lineAbove(draft, at);
  const side = opposite(fixed.side);
  const cells = cellsOfSide(above ?? draft.preset, side);
  const hidden = above ? hiddenProblems(chart, above) : {};
  return hidden[ACCOUNT_FIELD[side]] || hidden[SUB_FIELD[side]]
    ? draft
    : changeLine(draft, at, guess(chart, line, cells));
}
