import assert from 'node:assert/strict';
import {account} from '~/support/books/seeds';
import {sha256Of} from '~/support/books/serverSamples';
import type {BatchDetail, SentSlip} from '@/domain/api/batch';
import {allPages} from '@/domain/api/paging';
import type {Books} from '@/domain/books';
import {monthOf} from '@/domain/calendar';
import {fiscalYearOf} from '@/domain/fiscalYear';
import {sum} from '@/domain/money';
import type {Slip} from '@/domain/slips/slip';
import {saveAct} from './sendingModel';
import {labelOf, type Tablet} from './sendingTablet';
import type {World} from './sendingWorld';

/** Older than what start-up reads, so it can be damaged while the books still open. */
export const OLD_MONTH = '2024-06';
export const REVERSAL_MARK = 'minus';
export const EXPENSE = 728;

/** Save number 7 is labelled `7` and is for 7 yen; its reversal is labelled `minus 7`. */
export const amountMeantBy = (label: string): number =>
  label
    .split(' ')
    .reduceRight(
      (amount, word) => (word === REVERSAL_MARK ? -amount : +word),
      0,
    );

/** The expense account's balance, from the totals that the books are drawn from. */
export const spentIn = ({summaries}: Books, leftOut?: string): number =>
  sum(
    Object.entries(summaries)
      .filter(([month]) => month !== leftOut)
      .map(
        ([, {debits, credits}]) =>
          (debits[account(EXPENSE)] ?? 0) - (credits[account(EXPENSE)] ?? 0),
      ),
  );

const factsOf = ({date, lines, receipts = []}: Slip | SentSlip) => ({
  date,
  amount: lines[0].amount,
  images: receipts.map(({sha256}) => sha256),
});

function checkNumbers(
  slips: readonly (Slip | SentSlip)[],
  fiscalStart: number,
  where: string,
) {
  const owners = new Map<string, string>();
  for (const {id, date, type, number} of slips) {
    const place = `${fiscalYearOf(date, fiscalStart)}/${type}/${number}`;
    assert.equal(
      owners.get(place) ?? id,
      id,
      `A number is used twice ${where}: ${place}`,
    );
    owners.set(place, id);
  }
}

function checkReceipts({app}: Tablet, slips: readonly Slip[]) {
  const receipts = [
    ...app.books().unlinkedReceipts,
    ...slips.flatMap(slip => slip.receipts ?? []),
  ];
  assert.equal(new Set(receipts.map(({id}) => id)).size, receipts.length);
  for (const {localPath, sha256} of receipts) {
    const bytes = app.device.fake.disk.get(localPath);
    assert.equal(bytes && sha256Of(bytes), sha256);
  }
}

async function firmBatches({firm: {staff}}: World): Promise<BatchDetail[]> {
  const batches: BatchDetail[] = [];
  for (const {id} of await allPages(staff.inbox)) {
    batches.push(await staff.batch(id));
  }
  const receipts = batches.flatMap(({slips}) =>
    slips.flatMap(slip => slip.receipts),
  );
  for (const [key, sha256] of new Map(
    receipts.map(each => [each.key, each.sha256]),
  )) {
    assert.equal(sha256Of((await staff.media(key)).bytes), sha256);
  }
  return batches;
}

/** For tablets that have answered and sent all that they have, and a firm that has accepted it. */
export async function checkAgreement(
  world: World,
  oldSlipIds: string[],
): Promise<void> {
  const {model, damaged} = world;
  const counts = (slip: Slip | SentSlip) =>
    !damaged || monthOf(slip.date) !== OLD_MONTH;
  const heard = world
    .heard()
    .filter(act => !damaged || !oldSlipIds.some(id => act.startsWith(id)));
  const batches = await firmBatches(world);
  const described = (slip: Slip | SentSlip, status: string, batchId?: string) =>
    JSON.stringify([
      slip.id,
      labelOf(slip),
      slip.number,
      factsOf(slip),
      status,
      batchId,
    ]);
  const atFirm = batches
    .filter(({status}) => status !== 'returned')
    .flatMap(({id, status, slips}) =>
      slips.filter(counts).map(slip => described(slip, status, id)),
    );

  for (const tablet of world.tablets) {
    const books = tablet.app.books();
    const slips = tablet.slips().filter(counts);
    // Unsaved changes are in view, and so not lost.
    const inView = books.drafts.map(draft =>
      saveAct(draft.id, draft.lines[0].description),
    );
    model.check(
      heard.filter(act => !inView.includes(act)),
      new Map(slips.map(slip => [slip.id, labelOf(slip)])),
    );
    for (const slip of slips.filter(({id}) => model.isPlain(id))) {
      assert.deepEqual(factsOf(slip), model.facts.get(labelOf(slip)));
    }
    assert.equal(
      spentIn(books, damaged ? OLD_MONTH : undefined),
      sum(slips.map(slip => amountMeantBy(labelOf(slip)))),
    );
    const {fiscalStartMonth} = books.business;
    checkNumbers(slips, fiscalStartMonth, 'in the books');
    checkNumbers(
      batches.flatMap(batch => batch.slips).filter(counts),
      fiscalStartMonth,
      'at the firm',
    );
    assert.deepEqual(
      slips.map(slip => described(slip, slip.status, slip.batchId)).sort(),
      atFirm.sort(),
      'The firm must hold each slip exactly once, as the books have it',
    );
    checkReceipts(tablet, slips);
  }
}
