import * as z from 'zod';
import type {Seed} from '../../preview/seed';
import {businessSchema, openingBalanceSchema} from '../../src/domain/business';
import {withSlips} from '../../src/domain/books';
import {accountSchema, subAccountSchema} from '../../src/domain/chart/account';
import {usualTax} from '../../src/domain/chart/editing';
import {emptyDocuments} from '../../src/domain/documents';
import {idSchema, newId} from '../../src/domain/id';
import {draftOf} from '../../src/domain/slips/draft';
import {countersAfter} from '../../src/domain/slips/numbering';
import {
  SLIP_STATUSES,
  slipContentSchema,
  slipLineSchema,
  type Slip,
} from '../../src/domain/slips/slip';
import {taxCategorySchema} from '../../src/domain/tax';

const LONG_AGO = '2000-01-01T00:00:00.000Z';
const id = idSchema.default(newId);
const none = idSchema.nullable().default(null);
const hidden = z.boolean().default(false);
const text = z.string().default('');

const lineSchema = slipLineSchema.partial({lineNo: true}).extend({
  id,
  debitSubId: none,
  creditSubId: none,
  taxCategory: taxCategorySchema.default('outOfScope'),
  description: text,
});

/** The specification's data model, in which most fields may be left out. */
const caseBooksSchema = z.object({
  business: businessSchema.extend({
    id,
    firmId: none,
    linkStatus: businessSchema.shape.linkStatus.default('none'),
    createdAt: z.string().default(LONG_AGO),
  }),
  accounts: z.array(
    accountSchema.partial({defaultTax: true}).extend({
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
        status: z.enum([...SLIP_STATUSES, 'draft']).default('saved'),
        copiedFromId: idSchema.nullish().transform(value => value ?? undefined),
        updatedAt: z.string().default(LONG_AGO),
        lines: z.array(lineSchema),
      }),
    )
    .default([]),
});

/** The `books` of a case file, as the app stores them. */
export function seedOf(books: unknown): Seed {
  const {slips: given, ...parts} = caseBooksSchema.parse(books);
  const accounts = parts.accounts.map(account => ({
    ...account,
    defaultTax: account.defaultTax ?? usualTax(account.category),
  }));
  const documents = {...emptyDocuments(), ...parts, accounts};
  const slips: Slip[] = [];
  for (const {status, lines, ...rest} of given) {
    const slip: Slip = {
      ...rest,
      status: status === 'draft' ? 'saved' : status,
      lines: lines
        .map((line, index) => ({...line, lineNo: line.lineNo ?? index + 1}))
        .sort((a, b) => a.lineNo - b.lineNo),
    };
    if (status === 'draft') {
      documents.drafts.push({
        ...draftOf(documents, slip),
        savedDate: undefined,
      });
    } else {
      slips.push(slip);
    }
  }
  documents.counters = countersAfter(documents, given);
  return {
    documents,
    months: withSlips({summaries: {}, months: {}}, {put: slips}),
  };
}
