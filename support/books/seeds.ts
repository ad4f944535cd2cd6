import type {Seed} from './plant';
import {withSlips} from '@/domain/books';
import type {Day} from '@/domain/calendar';
import {defaultAccountId} from '@/domain/chart/defaultChart';
import type {Documents} from '@/domain/documents';
import {newId} from '@/domain/id';
import {startBooks, type SetupAnswers} from '@/domain/setup';
import {draftOf, type Draft} from '@/domain/slips/draft';
import {countersAfter, numberFor} from '@/domain/slips/numbering';
import type {Slip, SlipLine, SlipType} from '@/domain/slips/slip';

export const TODAY = '2027-01-06';
const NOW = `${TODAY}T00:00:00.000Z`;

/** A default account's id, by its code: 111 cash, 121 bank, 511 sales, 612 purchases, 728 supplies. */
export const account = (code: number): string => defaultAccountId(String(code));

export const line = (
  debit: number,
  credit: number,
  amount: number,
  description = '',
  more: Partial<SlipLine> = {},
): SlipLine => ({
  id: newId(),
  lineNo: 1,
  debitAccountId: account(debit),
  debitSubId: null,
  creditAccountId: account(credit),
  creditSubId: null,
  amount,
  taxCategory: 'taxable10',
  description,
  ...more,
});

/** Numbered by `seedWith`, unless `more` gives a number. */
export const slip = (
  type: SlipType,
  date: Day,
  lines: SlipLine[],
  more: Partial<Slip> = {},
): Slip => ({
  id: newId(),
  type,
  number: 0,
  date,
  status: 'saved',
  updatedAt: NOW,
  lines: lines.map((each, index) => ({...each, lineNo: index + 1})),
  ...more,
});

/** The form as it would be after typing that slip in. */
export const typedIn = (documents: Documents, wanted: Slip): Draft => ({
  ...draftOf(documents, wanted),
  savedDate: undefined,
});

/** A corporation with an April start and 100,000 yen in cash, unless told otherwise. */
export function seedWith(
  slips: Slip[] = [],
  answers: Partial<SetupAnswers> = {},
  more: Partial<Documents> = {},
): Seed {
  const documents = {
    ...startBooks(
      {
        name: '喫茶みどり',
        entityType: 'corporation',
        fiscalStartMonth: 4,
        cash: 100_000,
        pettyCash: 0,
        banks: [],
        ...answers,
      },
      'ja',
      NOW,
    ),
    ...more,
  };
  for (const each of slips) {
    each.number ||= numberFor(documents, each.type, each.date);
    documents.counters = countersAfter(documents, [each]);
  }
  return {
    documents,
    months: withSlips({summaries: {}, months: {}}, {put: slips}),
  };
}
