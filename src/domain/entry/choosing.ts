import type {Chart} from '../chart/account';
import type {Draft} from '../slips/draft';
import {ACCOUNT_FIELD, SUB_FIELD} from '../slips/slip';
import type {Choice} from './choices';
import {changeLine, setPosting, withWording} from './edits';

/** The slip after a choice made on one of its lines, or in its band. */
export function withChoice(
  chart: Chart,
  draft: Draft,
  at: number,
  choice: Choice,
  accountsAreDefaults: boolean,
): Draft {
  const line = draft.lines[at] ?? draft.preset;
  switch (choice.kind) {
    case 'account': {
      const {side, account} = choice;
      // A sub-account belongs to its account, and goes when that changes.
      const subId =
        account.id === line[ACCOUNT_FIELD[side]] ? line[SUB_FIELD[side]] : null;
      return setPosting(draft, at, side, account.id, subId);
    }
    case 'sub':
      return setPosting(
        draft,
        at,
        choice.side,
        line[ACCOUNT_FIELD[choice.side]],
        choice.sub?.id ?? null,
      );
    case 'wording':
      return withWording(chart, draft, at, choice.wording, accountsAreDefaults);
    case 'asDescription':
      return changeLine(draft, at, {description: choice.text});
    case 'tax':
      return changeLine(draft, at, {taxCategory: choice.category});
    default:
      return draft;
  }
}
