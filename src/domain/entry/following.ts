import {followAmount} from '../guided/lineAnswers';
import {withAnsweredTaxFollowed} from '../guided/staleEffects';
import {
  isEmptyLine,
  sameSides,
  type Draft,
  type DraftLine,
} from '../slips/draft';
import {isChosen, type GuessableCells} from '../slips/origins';
import type {Situation} from '../suggestions/accounts';
import {guessNoInvoice, guessTax} from '../suggestions/lineGuesses';
import {sharesWords} from '../text';
import {guess} from './filling';

/** Works out again the Guided figures of each line that has changed. */
export const withAmountsFollowed = (before: Draft, after: Draft): Draft => ({
  ...after,
  lines: after.lines.map((line, at) =>
    line === before.lines[at] ? line : followAmount(line),
  ),
});

/**
 * A guess is made again only when its reason has changed. An added word is no
 * reason to drop one: お茶 来客用 is still at the reduced rate.
 */
function withLineGuessed(before: Situation, after: Situation): DraftLine {
  const {books, line} = after;
  const reasonGone =
    !sameSides(before.line, line) ||
    !sharesWords(before.line.description, line.description);
  const cells: Partial<GuessableCells> = {};

  const justPicked =
    !!line.taxCategory && line.taxCategory !== before.line.taxCategory;
  if (!isChosen(line, 'taxCategory') && !justPicked) {
    const tax = guessTax(after);
    if (tax && (!line.taxCategory || tax !== guessTax(before))) {
      cells.taxCategory = tax;
    } else if (
      !tax &&
      line.taxCategory &&
      reasonGone &&
      line.taxCategory === guessTax(before)
    ) {
      cells.taxCategory = null;
    }
  }
  if (!isChosen(line, 'noInvoice')) {
    if (guessNoInvoice(after)) {
      cells.noInvoice = true;
    } else if (before.line.noInvoice && reasonGone && guessNoInvoice(before)) {
      cells.noInvoice = undefined;
    }
  }
  return Object.keys(cells).length ? guess(books, line, cells) : line;
}

/** Guesses the tax and the no-invoice mark of each line whose description or accounts have changed, or whose answers have gone. Guided's answers know better. */
export function withGuessesRenewed(
  before: Draft,
  after: Draft,
  situationOf: (line: DraftLine) => Situation,
): Draft {
  const lines = after.lines.map(line => {
    const old = before.lines.find(({id}) => id === line.id);
    if (!old) {
      return line;
    }
    if (line.guided) {
      return withAnsweredTaxFollowed(situationOf(line).books, old, line);
    }
    const changed =
      old.guided ||
      old.description !== line.description ||
      !sameSides(old, line);
    return changed && !isEmptyLine(line, after.preset)
      ? withLineGuessed(situationOf(old), situationOf(line))
      : line;
  });
  return {...after, lines};
}
