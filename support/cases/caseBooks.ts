import * as z from 'zod';
import type {Seed} from '../books/plant';
import {
  businessSchema,
  openingBalanceSchema,
  USUAL_FISCAL_START,
} from '@/domain/business';
import {withSlips} from '@/domain/books';
import {
  accountSchema,
  findAccount,
  subAccountSchema,
} from '@/domain/chart/account';
import {usualTax} from '@/domain/chart/editing';
import {emptyDocuments, type Documents} from '@/domain/documents';
import {idSchema, newId} from '@/domain/id';
import {MAX_AMOUNT} from '@/domain/money';
import {draftOf} from '@/domain/slips/draft';
import {countersAfter, numberFor} from '@/domain/slips/numbering';
import {amountProblem} from '@/domain/slips/rules';
import {
  MAX_LINES,
  SLIP_STATUSES,
  slipContentSchema,
  slipLineSchema,
  type Slip,
} from '@/domain/slips/slip';
import {taxCategorySchema} from '@/domain/tax';

const LONG_AGO = '2000-01-01T00:00:00.000Z';
const id = idSchema.default(newId);
const none = idSchema.nullable().default(null);
const hidden = z.boolean().default(false);
const text = z.string().default('');
const instant = z.iso
  .datetime({offset: true, local: true})
  .default(LONG_AGO)
  .transform(at => new Date(at).toISOString());

const lineSchema = slipLineSchema.partial({lineNo: true}).extend({
  id,
  // A draft's line may lack its accounts and amount.
  debitAccountId: none,
  creditAccountId: none,
  amount: z
    .int()
    .nullish()
    .transform(amount => amount ?? 0),
  debitSubId: none,
  creditSubId: none,
  taxCategory: taxCategorySchema.default('outOfScope'),
  description: text,
});

/** The specification's data model, in which most fields may be left out. */
const caseBooksSchema = z.object({
  business: businessSchema.partial({fiscalStartMonth: true}).extend({
    id,
    entityType: businessSchema.shape.entityType.default('corporation'),
    firmId: none,
    linkStatus: businessSchema.shape.linkStatus.default('none'),
    createdAt: instant,
  }),
  accounts: z.array(
    accountSchema.partial({defaultTax: true}).extend({
      code: text,
      reading: text,
      englishName: text,
      role: accountSchema.shape.role.default('other'),
      hidden,
    }),
  ),
  subAccounts: z.array(subAccountSchema.extend({hidden})).default([]),
  openingBalances: z
    .array(openingBalanceSchema.extend({subAccountId: none}))
    .default([]),
  slips: z
    .array(
      slipContentSchema.extend({
        id,
        number: slipContentSchema.shape.number.nullish(),
        status: z.enum([...SLIP_STATUSES, 'draft']).default('saved'),
        copiedFromId: idSchema.nullish().transform(value => value ?? undefined),
        updatedAt: instant,
        lines: z.array(lineSchema).max(MAX_LINES).default([]),
      }),
    )
    .default([]),
});

/** What would leave money out of a report, or count it twice. */
function checkPostings(documents: Documents, slips: readonly Slip[]): void {
  const ids = new Set<string>();
  for (const slip of slips) {
    const unknown = slip.lines
      .flatMap(line => [line.debitAccountId, line.creditAccountId])
      .find(accountId => !findAccount(documents, accountId));
    const fault =
      (ids.has(slip.id) && `repeats the id ${slip.id}`) ||
      (slip.lines.length === 0 && 'has no line') ||
      (unknown !== undefined &&
        `names the account ${unknown}, which is not in the chart`) ||
      (slip.lines.some(line => amountProblem(line.amount)) &&
        `needs amounts from 1 to ${MAX_AMOUNT}`);
    if (fault) {
      throw new Error(
        `the ${slip.type} slip No. ${slip.number} of ${slip.date} ${fault}`,
      );
    }
    ids.add(slip.id);
  }
  for (const {accountId} of documents.openingBalances) {
    if (!findAccount(documents, accountId)) {
      throw new Error(
        `an opening balance names the account ${accountId}, which is not in the chart`,
      );
    }
  }
}

/** The `books` of a case file, as the app stores them. */
export function seedOf(books: unknown): Seed {
  const {
    slips: given,
    business,
    accounts,
    ...parts
  } = caseBooksSchema.parse(books);
  const documents: Documents = {
    ...emptyDocuments(),
    ...parts,
    business: {
      ...business,
      fiscalStartMonth:
        business.fiscalStartMonth ?? USUAL_FISCAL_START[business.entityType],
    },
    accounts: accounts.map(account => ({
      ...account,
      defaultTax: account.defaultTax ?? usualTax(account.category),
    })),
  };
  documents.counters = countersAfter(
    documents,
    given.flatMap(({number, ...rest}) => (number ? {...rest, number} : [])),
  );
  const slips: Slip[] = [];
  for (const {status, number, lines, ...rest} of given) {
    const slip = {
      ...rest,
      status,
      number: number ?? numberFor(documents, rest.type, rest.date),
      lines: lines
        .map((line, index) => ({...line, lineNo: line.lineNo ?? index + 1}))
        .sort((a, b) => a.lineNo - b.lineNo),
    } as Slip;
    if (status === 'draft') {
      documents.drafts.push({
        ...draftOf(documents, slip),
        savedDate: undefined,
      });
    } else {
      slips.push(slip);
      documents.counters = countersAfter(documents, [slip]);
    }
  }
  checkPostings(documents, slips);
  return {
    documents,
    months: withSlips({summaries: {}, months: {}}, {put: slips}),
  };
}
