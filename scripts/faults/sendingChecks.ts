import assert from 'node:assert/strict';
import type {TestApp} from '~/support/standIns/testApp';
import type {BatchDetail, SentSlip} from '@/domain/api/batch';
import {allPages} from '@/domain/api/paging';
import {fiscalYearOf} from '@/domain/fiscalYear';
import {findBatch} from '@/domain/sending/batchLog';
import type {Slip} from '@/domain/slips/slip';
import type {FirmApi} from '@/services/firmApi/firmApi';
import {sha256Of} from '~/support/books/serverSamples';

/** What the user did, recorded apart from the app. Every Save has a description of its own: 1, 2, 3… */
export interface Diary {
  /** What each Save held, by description. */
  versions: Map<string, ReturnType<typeof factsOf>>;
  /** By slip id: the last Save that was acknowledged, as far as these books go back. */
  latest: Map<string, string>;
  /** Slips whose deletion was acknowledged, since the last restore. */
  deleted: Set<string>;
  restored: boolean;
}

const versionOf = (slip: {lines: {description: string}[]}): string =>
  slip.lines[0].description;

const factsOf = ({id, date, lines, receipts = []}: Slip | SentSlip) => ({
  id,
  date,
  amount: lines[0].amount,
  images: receipts.map(({sha256}) => sha256),
});

export const slipsOf = (app: TestApp): Slip[] =>
  Object.values(app.books().months).flat();

async function checkFirm(staff: FirmApi, batches: BatchDetail[], diary: Diary) {
  const numbers = new Map<string, string>();
  const keys = new Map<string, string>();
  for (const slip of batches.flatMap(batch => batch.slips)) {
    assert.deepEqual(factsOf(slip), diary.versions.get(versionOf(slip)));
    const place = `${fiscalYearOf(slip.date, 4)}/${slip.type}/${slip.number}`;
    assert.equal(numbers.get(place) ?? slip.id, slip.id, `${place} was reused`);
    numbers.set(place, slip.id);
    slip.receipts.forEach(({key, sha256}) => keys.set(key, sha256));
  }
  for (const [key, sha256] of keys) {
    assert.equal(sha256Of((await staff.media(key)).bytes), sha256);
  }
}

function checkDevice(app: TestApp, diary: Diary) {
  const {drafts, unlinkedReceipts} = app.books();
  const slips = slipsOf(app);
  for (const [id, version] of diary.latest) {
    const kept = [...slips, ...drafts].filter(each => each.id === id);
    assert.ok(
      kept.some(each => +versionOf(each) >= +version),
      `Save ${version} was lost`,
    );
  }
  if (!diary.restored) {
    assert.ok(
      !slips.some(({id}) => diary.deleted.has(id)),
      'A deletion was undone',
    );
  }
  const receipts = [
    ...unlinkedReceipts,
    ...slips.flatMap(slip => slip.receipts ?? []),
  ];
  assert.equal(new Set(receipts.map(({id}) => id)).size, receipts.length);
  for (const {localPath, sha256} of receipts) {
    const bytes = app.device.fake.disk.get(localPath);
    assert.equal(bytes && sha256Of(bytes), sha256);
  }
}

/** For books that have sent all that they have, with nothing left waiting. */
export async function checkAgreement(
  app: TestApp,
  staff: FirmApi,
  diary: Diary,
) {
  const {business, history} = app.books();
  const batches: BatchDetail[] = [];
  for (const {id} of await allPages(page =>
    staff.inbox({...page, businessId: business.id}),
  )) {
    batches.push(await staff.batch(id));
  }
  await checkFirm(staff, batches, diary);
  checkDevice(app, diary);

  const described = (slip: Slip | SentSlip, status: string, batchId?: string) =>
    JSON.stringify([
      factsOf(slip),
      slip.number,
      versionOf(slip),
      status,
      batchId,
    ]);
  assert.deepEqual(
    slipsOf(app)
      .map(slip => described(slip, slip.status, slip.batchId))
      .sort(),
    batches
      .filter(({status}) => status !== 'returned')
      .flatMap(({id, status, slips}) =>
        slips.map(slip =>
          described(slip, status === 'submitted' ? 'sent' : status, id),
        ),
      )
      .sort(),
    'The firm must hold each slip exactly once, as the books have it',
  );
  for (const {id, status, note} of batches) {
    const own = findBatch(history, id);
    assert.deepEqual([own?.status, own?.note], [status, note]);
  }
  assert.equal(
    history.batches.filter(({status}) => status !== 'failed').length,
    batches.length,
  );
  return batches;
}
