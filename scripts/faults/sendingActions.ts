import type {TestApp} from '~/support/standIns/testApp';
import {account, TODAY} from '~/support/books/seeds';
import {monthOf, monthPeriod} from '@/domain/calendar';
import {documentsSchema} from '@/domain/documents';
import {batchesThatAre} from '@/domain/sending/batchLog';
import {unsentPeriod} from '@/domain/sending/unsent';
import {draftOf, emptyLine, newDraft, type Draft} from '@/domain/slips/draft';
import {lockOf} from '@/domain/slips/slip';
import type {FirmApi} from '@/services/firmApi/firmApi';
import {replaceBooks} from '@/store/opening';
import {keepReceipt} from '@/store/receipts';
import {cancelBatch, sendPeriod} from '@/store/sending/queue';
import {deleteSlip, saveSlip} from '@/store/slips';
import {slipsOf, type Diary} from './sendingChecks';
import {sampleFile} from '~/support/books/serverSamples';

/** In three months of two fiscal years. */
const DAYS = ['2026-03-30', '2026-12-01', '2026-12-24', TODAY];

export interface Stage {
  app(): TestApp;
  staff: FirmApi;
  diary: Diary;
  pick<Item>(items: readonly Item[]): Item;
  /** Runs a job with no faults. */
  calmly(job: () => Promise<unknown>): Promise<void>;
}

/** What the bookkeeper and the firm can do. Each may be refused or killed. */
export function createActions({app, staff, diary, pick, calmly}: Stage) {
  let restoreBackup: (() => Promise<void>) | undefined;
  const editable = () => pick(slipsOf(app()).filter(slip => !lockOf(slip)));

  async function save(draft: Draft, images: string[]) {
    const {books, device, dispatch} = app();
    const receiptIds = [...draft.receiptIds];
    if (pick([true, false])) {
      const {body, receipt} = sampleFile(books().business.id, 300);
      const localPath = `receipts/${receipt.id}.jpg`;
      device.fake.disk.set(localPath, body);
      await dispatch(keepReceipt({...receipt, localPath}));
      receiptIds.push(receipt.id);
      images.push(receipt.sha256);
    }
    const {id} = draft;
    const amount = diary.versions.size + 1;
    const description = String(amount);
    const date = pick(DAYS);
    diary.versions.set(description, {id, date, amount, images});
    const line = {
      ...emptyLine(draft.preset),
      debitAccountId: account(728),
      amount: description,
      description,
    };
    await dispatch(saveSlip({...draft, date, receiptIds, lines: [line]}));
    diary.latest.set(id, description);
  }

  async function decide(decision: (id: string) => Promise<unknown>) {
    const businessId = app().books().business.id;
    const {items} = await staff.inbox({businessId, status: 'submitted'});
    return items.length && decision(pick(items).id);
  }

  return {
    add: () => save(newDraft(app().books(), 'payment', TODAY), []),
    async edit() {
      const slip = editable();
      const images = slip?.receipts?.map(({sha256}) => sha256) ?? [];
      return slip && save(draftOf(app().books(), slip), images);
    },
    async remove() {
      const slip = editable();
      if (slip) {
        await app().dispatch(deleteSlip(slip));
        diary.latest.delete(slip.id);
        diary.deleted.add(slip.id);
      }
    },
    sendAll: () =>
      app().dispatch(sendPeriod(unsentPeriod(app().books(), TODAY))),
    sendMonth: () =>
      app().dispatch(sendPeriod(monthPeriod(monthOf(pick(DAYS))))),
    async cancel() {
      const batch = pick(batchesThatAre(app().books().history, 'queued'));
      return batch && app().dispatch(cancelBatch(batch.id));
    },
    accept: () => decide(staff.acceptBatch),
    giveBack: () =>
      decide(id => staff.returnBatch(id, `確認してください ${id}`)),
    async backUp() {
      const books = app().books();
      const files = new Map(app().device.fake.disk);
      const latest = new Map(diary.latest);
      restoreBackup = async () => {
        await app().dispatch(
          replaceBooks(async next => {
            await next.addMonths(books.months);
            return documentsSchema.parse(books);
          }),
        );
        const {disk} = app().device.fake;
        disk.clear();
        files.forEach((bytes, path) => disk.set(path, bytes));
        Object.assign(diary, {latest: new Map(latest), restored: true});
      };
    },
    restore: () => calmly(async () => restoreBackup?.()),
  };
}

export type Action = keyof ReturnType<typeof createActions>;
