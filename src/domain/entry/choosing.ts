import type {Chart} from '../chart/account';
import {filledLines, newDraft, sameSides, type Draft} from '../slips/draft';
import {hiddenProblems} from '../slips/draftCheck';
import type {Sides} from '../slips/rules';
import {ACCOUNT_FIELD, FIXED_SIDE, SUB_FIELD} from '../slips/slip';
import type {Wording} from '../suggestions/descriptions';
import {BAND} from './cells';
import type {PickItem} from './choices';
import {changeLine, setPosting, withWording} from './edits';

/** A past entry's own till or kind of sale: for the whole slip, unless other lines are written already. */
function withFixedSide(
  chart: Chart,
  draft: Draft,
  at: number,
  wording: Wording,
): Draft {
  const side = FIXED_SIDE[draft.type]?.side;
  if (!side || !wording.line || wording.type !== draft.type) {
    return draft;
  }
  const [account, sub] = [ACCOUNT_FIELD[side], SUB_FIELD[side]];
  const hidden = hiddenProblems(chart, wording.line);
  return hidden[account] || hidden[sub]
    ? draft
    : setPosting(
        draft,
        filledLines(draft).length > 1 ? at : BAND,
        side,
        wording.line[account],
        wording.line[sub],
      );
}

/** Applies choices to one slip. It remembers what the user chose, which no suggestion may overwrite. */
export class Choosing {
  /** Lines whose accounts were chosen or saved, as against defaults. */
  private readonly lines: Set<string>;
  private fixedSide: boolean;

  constructor(
    chart: Chart,
    private readonly first: Draft,
  ) {
    const usual = newDraft(chart, first.type, first.date).preset;
    this.lines = new Set(first.lines.map(line => line.id));
    this.fixedSide = first.lines.length > 0 || !sameSides(usual, first.preset);
  }

  /** The slip after a choice made on one of its lines, or in its band. */
  apply(chart: Chart, draft: Draft, at: number, choice: PickItem): Draft {
    const line = draft.lines[at] ?? draft.preset;
    if ('side' in choice && choice.side === FIXED_SIDE[draft.type]?.side) {
      this.fixedSide = true;
    }
    switch (choice.kind) {
      case 'account': {
        const {side, account} = choice;
        this.lines.add(line.id);
        // A sub-account belongs to its account, and goes when that changes.
        const same = account.id === line[ACCOUNT_FIELD[side]];
        const subId = same ? line[SUB_FIELD[side]] : null;
        return setPosting(draft, at, side, account.id, subId);
      }
      case 'sub': {
        const {side, sub} = choice;
        this.lines.add(line.id);
        const accountId = line[ACCOUNT_FIELD[side]];
        return setPosting(draft, at, side, accountId, sub?.id ?? null);
      }
      case 'wording': {
        const {wording} = choice;
        const usual = !this.lines.has(line.id);
        const written = withWording(chart, draft, at, wording, usual);
        return this.fixedSide
          ? written
          : withFixedSide(chart, written, at, wording);
      }
      case 'asDescription':
        return changeLine(draft, at, {description: choice.text});
      case 'tax':
        return changeLine(draft, at, {taxCategory: choice.category});
      default:
        return draft;
    }
  }

  /** What the next slip starts with: a fixed side that the user chose, but not one that an entry brought. */
  presetAfter(draft: Draft): Sides {
    return (this.fixedSide ? draft : this.first).preset;
  }
}
