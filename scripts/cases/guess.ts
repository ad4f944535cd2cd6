import path from 'node:path';
import {loadedMonths, type Months} from '@/domain/books';
import {emptyLine, newDraft} from '@/domain/slips/draft';
import {ACCOUNT_FIELD, freeSides} from '@/domain/slips/slip';
import {likelyAccounts} from '@/domain/suggestions/accounts';
import {HabitIndex} from '@/domain/suggestions/habitIndex';
import {seedOf} from '~/support/cases/caseBooks';
import {readCaseFile} from '~/support/cases/caseFile';
import type {Kind} from './kind';

interface GuessCase {
  booksCase: string;
  from: string;
  lines: number;
  atLeast: number;
}

/** Replays the cash slips, asking before each one is known. */
export const guess: Kind<GuessCase> = (
  {booksCase, from, lines, atLeast},
  check,
  file,
) => {
  const seed = seedOf(
    readCaseFile(path.resolve(path.dirname(file), booksCase)).books,
  );
  const books = seed.documents;
  const habitIndex = new HabitIndex();
  let known: Months = {};
  let [asked, right] = [0, 0];
  for (const month of loadedMonths(seed)) {
    seed.months[month].forEach(
      ({type, date, lines: slipLines}, index, slips) => {
        if ((type === 'payment' || type === 'receipt') && date >= from) {
          const [side] = freeSides(type);
          const blank = emptyLine(newDraft(books, type, date).preset);
          habitIndex.follow({months: known});
          for (const real of slipLines) {
            const [first] = likelyAccounts(
              {
                books,
                habitIndex,
                type,
                line: {...blank, description: real.description},
              },
              side,
            );
            asked++;
            right += first?.id === real[ACCOUNT_FIELD[side]] ? 1 : 0;
          }
        }
        known = {...known, [month]: slips.slice(0, index + 1)};
      },
    );
  }
  const share = right / asked;
  console.log(
    `     first suggestion right for ${right} of ${asked} lines (${(share * 100).toFixed(1)}%)`,
  );
  check('lines replayed', asked, lines);
  check('share guessed right', Math.min(share, atLeast), atLeast);
};
