import assert from 'node:assert/strict';
import {wholeBooks} from '~/support/standIns/backups';
import {fakeDevice} from '~/support/standIns/fakeDevice';
import {memoryStore} from '~/support/standIns/memoryStore';
import {startApp, type TestApp} from '~/support/standIns/testApp';
import type {Receipt} from '@/domain/receipts/receipt';

/** Calls that need space, and those that only move or free it. */
const GROWING =
  /^(setMany|files\.(write|append)|picked\.copyTo|images\.toJpeg)$/;
const OTHER_WRITES = /^(removeMany|files\.(move|remove))$/;

export const needsSpace = (call: string): boolean => GROWING.test(call);
export const isWrite = (call: string): boolean =>
  needsSpace(call) || OTHER_WRITES.test(call);

/** A new process on a copy of what is stored, which the old one cannot reach. */
export async function boot(
  from?: TestApp,
  before: (call: string) => unknown = () => {},
): Promise<TestApp> {
  const keyValues = memoryStore(new Map(from?.keyValues.values));
  const device = fakeDevice();
  from?.device.fake.disk.forEach((bytes, path) =>
    device.fake.disk.set(path, bytes),
  );
  const app = await startApp({keyValues, device});
  keyValues.before = device.fake.before = before;
  assert.equal(app.getState().status.openProblem, null);
  return app;
}

/** All that the user would find after a restart, without the ids that differ from run to run. */
export async function storedOn(tablet: TestApp): Promise<string> {
  const app = await boot(tablet);
  if (!app.getState().books) {
    return 'no books';
  }
  const books = await wholeBooks(app);
  const slips = Object.keys(books.months)
    .sort()
    .flatMap(month => books.months[month]);
  const receipts: Receipt[] = [
    ...books.unlinkedReceipts,
    ...slips.flatMap(slip => slip.receipts ?? []),
  ];
  for (const {localPath, sha256} of receipts) {
    assert.equal(await app.device.files.sha256(localPath), sha256);
  }
  return JSON.stringify({
    business: books.business,
    counters: books.counters,
    phrases: books.phrases.map(phrase => phrase.text),
    drafts: books.drafts.map(draft => draft.id),
    receipts: receipts.map(receipt => receipt.sha256),
    slips: slips.map(slip => ({
      ...slip,
      receipts: slip.receipts?.length,
      revisions: slip.revisions?.length,
    })),
  });
}

/** The keys and files that take up space. */
export const footprint = ({keyValues, device}: TestApp): string[] =>
  [...keyValues.values.keys(), ...device.fake.disk.keys()]
    .filter(name => !['books', 'settings'].includes(name))
    .sort();
