import {createHash, randomBytes} from 'node:crypto';
import type {Submission} from '@/domain/api/batch';
import {toSubmission} from '@/domain/api/batchRules';
import type {Chart} from '@/domain/chart/account';
import {defaultAccountId, defaultChart} from '@/domain/chart/defaultChart';
import {newId} from '@/domain/id';
import type {Receipt} from '@/domain/receipts/receipt';
import type {Slip, SlipLine} from '@/domain/slips/slip';

const CHART: Chart = {accounts: defaultChart('corporation'), subAccounts: []};
const INSTANT = '2026-05-12T03:00:00.000Z';

export const sha256Of = (bytes: Uint8Array): string =>
  createHash('sha256').update(bytes).digest('hex');

/** Fresh bytes that start as a JPEG does, ready for `uploadMedia` and for a slip. */
export function sampleFile(businessId: string, bytes = 2000) {
  const body = randomBytes(bytes);
  body.set([0xff, 0xd8, 0xff, 0xe0]);
  const facts = {sha256: sha256Of(body), mime: 'image/jpeg'};
  const receipt: Receipt = {
    ...facts,
    id: newId(),
    localPath: 'receipts/sample.jpg',
    remoteKey: null,
    source: 'camera',
    bytes,
    widthPx: 600,
    heightPx: 800,
    capturedAt: INSTANT,
  };
  return {...facts, businessId, body, receipt};
}

export const sampleLine = (changes?: Partial<SlipLine>): SlipLine => ({
  id: newId(),
  lineNo: 1,
  debitAccountId: defaultAccountId('725'),
  debitSubId: null,
  creditAccountId: defaultAccountId('111'),
  creditSubId: null,
  amount: 3300,
  taxCategory: 'taxable10',
  description: '喫茶みどり 山田商事(得意先) 計3名 納期の打合せ',
  ...changes,
});

export const sampleSlip = (changes?: Partial<Slip>): Slip => ({
  id: newId(),
  type: 'payment',
  number: 1,
  date: '2026-05-12',
  updatedAt: INSTANT,
  status: 'saved',
  lines: [sampleLine()],
  ...changes,
});

/** A third of them have a second line. */
export const sampleSlips = (count: number): Slip[] =>
  Array.from({length: count}, (_, at) =>
    sampleSlip({
      number: at + 1,
      lines: (at % 3 === 2 ? [1, 2] : [1]).map(lineNo => sampleLine({lineNo})),
    }),
  );

export const sampleBatch = (
  business: {id: string; name: string},
  slips: Slip[] = sampleSlips(2),
  chart = CHART,
): Submission =>
  toSubmission({
    id: newId(),
    business,
    period: {from: '2026-05-01', to: '2026-05-31'},
    chart,
    slips,
  });
