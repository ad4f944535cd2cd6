import type {Business} from '../business';
import {within, type Period} from '../calendar';
import type {Chart} from '../chart/account';
import type {EveryField} from '../everyField';
import {sum} from '../money';
import {problem, type Problem} from '../problem';
import type {Receipt} from '../receipts/receipt';
import {slipProblems} from '../slips/rules';
import {totalOf, type Slip, type SlipContent} from '../slips/slip';
import {lengthOf} from '../text';
import {
  slipMarkSchema,
  type SentReceipt,
  type SentSlip,
  type SlipMark,
  type Submission,
} from './batch';
import {isDefaultAccount} from './firm';
import {NOTE_LIMIT} from './limits';
import {mediaKey} from './media';

const toSentReceipt = (
  businessId: string,
  receipt: Receipt,
): EveryField<SentReceipt> => ({
  id: receipt.id,
  source: receipt.source,
  mime: receipt.mime,
  bytes: receipt.bytes,
  sha256: receipt.sha256,
  widthPx: receipt.widthPx,
  heightPx: receipt.heightPx,
  capturedAt: receipt.capturedAt,
  rotation: receipt.rotation,
  key: mediaKey(businessId, receipt.sha256),
});

/** A slip without what only the device, or only the firm, keeps on it. */
export const slipContentOf = (slip: SlipContent): EveryField<SlipContent> => ({
  id: slip.id,
  type: slip.type,
  number: slip.number,
  date: slip.date,
  copiedFromId: slip.copiedFromId,
  updatedAt: slip.updatedAt,
  revisions: slip.revisions,
  lines: slip.lines,
});

export const toSentSlip = (businessId: string, slip: Slip): SentSlip => ({
  ...slipContentOf(slip),
  receipts: (slip.receipts ?? []).map(each => toSentReceipt(businessId, each)),
  settles: slip.settles,
});

/** With the accounts that the slips use, and all that the business added. */
export function toSubmission(batch: {
  id: string;
  business: Pick<Business, 'id' | 'name'> & Partial<Business>;
  period: Period;
  chart: Chart;
  slips: readonly Slip[];
}): Submission {
  const {id, business, period, chart, slips} = batch;
  const used = new Set(
    slips.flatMap(slip =>
      slip.lines.flatMap(line => [
        line.debitAccountId,
        line.debitSubId,
        line.creditAccountId,
        line.creditSubId,
      ]),
    ),
  );
  return {
    id,
    businessId: business.id,
    businessName: business.name,
    fiscalStartMonth: business.fiscalStartMonth,
    periodFrom: period.from,
    periodTo: period.to,
    slips: slips.map(slip => toSentSlip(business.id, slip)),
    accounts: chart.accounts.filter(
      account => used.has(account.id) || !isDefaultAccount(account.id),
    ),
    subAccounts: chart.subAccounts.filter(sub => used.has(sub.id)),
  };
}

export const markOf = ({id, type, number, date}: SlipMark): SlipMark => ({
  id,
  type,
  number,
  date,
});

/** The values by which a refusal names the slip at fault. */
export const aboutSlip = ({id, type, number, date}: SlipMark) => ({
  slipId: id,
  slipType: type,
  slipNumber: number,
  slipDate: date,
});

/** The reverse of `aboutSlip`. */
export const slipAtFault = ({values = {}}: Problem): SlipMark | undefined =>
  slipMarkSchema.safeParse({
    id: values.slipId,
    type: values.slipType,
    number: values.slipNumber,
    date: values.slipDate,
  }).data;

export const imageKeysOf = (slips: readonly SentSlip[]): string[] => [
  ...new Set(slips.flatMap(slip => slip.receipts.map(({key}) => key))),
];

export const countsOf = (slips: readonly (Slip | SentSlip)[]) => ({
  slipCount: slips.length,
  imageCount: sum(slips.map(slip => slip.receipts?.length ?? 0)),
  total: sum(slips.map(totalOf)),
});

/** The first thing wrong with a batch in itself, by the device's own rules. */
export function submissionProblem(batch: Submission): Problem | undefined {
  const period = {from: batch.periodFrom, to: batch.periodTo};
  const seen = new Set<string>();
  for (const slip of batch.slips) {
    const found =
      (seen.has(slip.id) && problem('api.slipRepeated')) ||
      (!within(slip.date, period) && problem('api.slipOutsidePeriod')) ||
      (slip.receipts.some(
        ({key, sha256}) => key !== mediaKey(batch.businessId, sha256),
      ) &&
        problem('api.mediaMissing')) ||
      slipProblems(batch, slip)[0];
    if (found) {
      return problem(found.code, {...found.values, ...aboutSlip(slip)});
    }
    seen.add(slip.id);
  }
  return undefined;
}

export function missingImageProblem(
  slips: readonly SentSlip[],
  missingKeys: readonly string[],
): Problem | undefined {
  const missing = new Set(missingKeys);
  const slip = slips.find(each => each.receipts.some(r => missing.has(r.key)));
  return slip && problem('api.mediaMissing', aboutSlip(slip));
}

/** Both have been through `sentSlipSchema`, which puts the fields in one order. */
export const sameSlips = (a: readonly SentSlip[], b: readonly SentSlip[]) =>
  JSON.stringify(a) === JSON.stringify(b);

/** A return note may have several lines. */
export const cleanNote = (typed: string): string =>
  typed
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .trim();

export function noteProblem(typed: string): Problem | undefined {
  const length = lengthOf(typed);
  if (length === 0) {
    return problem('api.noteMissing');
  }
  return length > NOTE_LIMIT || typed.length > NOTE_LIMIT * 4
    ? problem('api.noteTooLong', {limit: NOTE_LIMIT})
    : undefined;
}
