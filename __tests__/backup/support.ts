import {createHash} from 'node:crypto';
import {
  BLOCK,
  END_LENGTH,
  fromHeader,
  paddingAfter,
  toHeader,
} from '@/domain/backup/tar';
import {asRestored} from '@/domain/sending/restored';
import {keepDraft, saveSlip} from '@/store/slips';
import {payment, settled, threeSlips} from '../storage/support';
import {addPhoto} from '~/support/standIns/backups';
import {TODAY, typedIn} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';

/** Four slips over seven years, a draft, a linked receipt and an unlinked one. */
export async function workingApp() {
  const app = await startApp({seed: threeSlips()});
  const linked = await addPhoto(app, 'linked');
  const unlinked = await addPhoto(app, 'unlinked');
  const draft = typedIn(app.books(), payment(TODAY, '𠮷野家 "並"'));
  await app.dispatch(saveSlip({...draft, receiptIds: [linked.id]}));
  await app.dispatch(keepDraft(typedIn(app.books(), payment(TODAY, '途中'))));
  await settled();
  return {app, linked, unlinked};
}

export const plain = value => JSON.parse(JSON.stringify(value));

/** The books as a restore gives them back: marked, so that their queue waits. */
export const onceRestored = books => plain({...books, ...asRestored(books)});

/** Every stored value and file. */
export const everything = app => ({
  values: new Map(app.keyValues.values),
  files: new Map(app.device.fake.disk),
});

/** [name, bytes] */
export function entriesOf(file) {
  const entries = [];
  for (let at = 0; at < file.length - END_LENGTH;) {
    const {name, size} = fromHeader(file.subarray(at, (at += BLOCK)));
    entries.push([name, file.subarray(at, at + size)]);
    at += size + paddingAfter(size);
  }
  return entries;
}

export const tarOf = entries =>
  Buffer.concat([
    ...entries.flatMap(([name, content]) => {
      const size = Buffer.byteLength(content);
      return [
        toHeader({name, size}, new Date(0)),
        Buffer.from(content),
        Buffer.alloc(paddingAfter(size)),
      ];
    }),
    Buffer.alloc(END_LENGTH),
  ]);

/** The backup with its entries changed, and sums that agree with the change. */
export function edited(file, change) {
  const entries = change(entriesOf(file).slice(0, -1));
  const sums = entries.map(
    ([name, content]) =>
      `${createHash('sha256').update(content).digest('hex')}  ${name}\n`,
  );
  return tarOf([...entries, ['SHA256SUMS', sums.join('')]]);
}

export const withText = (file, wanted, from, to) =>
  edited(file, entries =>
    entries.map(([name, bytes]) => [
      name,
      name === wanted ? `${bytes}`.replace(from, to) : bytes,
    ]),
  );
