import {account, TODAY} from '~/support/books/seeds';
import {sampleFile} from '~/support/books/serverSamples';
import {backUp, restore} from '~/support/standIns/backups';
import {monthOf, monthPeriod} from '@/domain/calendar';
import {batchesThatAre} from '@/domain/sending/batchLog';
import {unsentPeriod} from '@/domain/sending/unsent';
import {draftOf, emptyLine, newDraft, type Draft} from '@/domain/slips/draft';
import {lockOf, type Slip} from '@/domain/slips/slip';
import {keepReceipt} from '@/store/receipts';
import {cancelBatch, sendPeriod} from '@/store/sending/queue';
import {saveBusiness} from '@/store/settings';
import {deleteSlip, saveSlip} from '@/store/slips';
import {answerOne, sendWhatWaits} from './sendingAnswers';
import {EXPENSE, OLD_MONTH} from './sendingChecks';
import type {Heard} from './sendingModel';
import {labelOf, type Tablet} from './sendingTablet';
import type {World} from './sendingWorld';

/** Which fiscal year each is in depends on the fiscal start. */
const DAYS = ['2026-03-30', '2026-12-01', '2026-12-24', TODAY];
const HOUR_MS = 3_600_000;

/** What the bookkeeper, the firm and the operator can do. Each may be refused or killed. */
export function createActions(world: World) {
  const {model, pick, firm} = world;
  const backups: {file: Uint8Array; heard: Heard}[] = [];
  const serverBackups: {putBack(): void; heard: Heard}[] = [];
  const editable = (tablet: Tablet): Slip | undefined =>
    pick(
      tablet.slips().filter(slip => !lockOf(slip) && slip.type === 'payment'),
    );

  async function save(tablet: Tablet, draft: Draft, seen?: Slip) {
    const {books, device, dispatch} = tablet.app;
    const receiptIds = [...draft.receiptIds];
    const images = seen?.receipts?.map(({sha256}) => sha256) ?? [];
    if (world.random() < 0.2) {
      const {body, receipt} = sampleFile(books().business.id, 300);
      const localPath = `receipts/${receipt.id}.jpg`;
      device.fake.disk.set(localPath, body);
      await dispatch(keepReceipt({...receipt, localPath}));
      receiptIds.push(receipt.id);
      images.push(receipt.sha256);
    }
    const amount = model.facts.size + 1;
    const label = String(amount);
    const date = monthOf(draft.date) === OLD_MONTH ? draft.date : pick(DAYS);
    model.facts.set(label, {date, amount, images});
    const line = {
      ...emptyLine(draft.preset),
      debitAccountId: account(EXPENSE),
      amount: label,
      description: label,
    };
    await dispatch(saveSlip({...draft, date, receiptIds, lines: [line]}));
    tablet.heard.add(model.saved(draft.id, label, seen && labelOf(seen)));
  }

  async function decide(
    tablet: Tablet,
    decision: (id: string) => Promise<unknown>,
  ) {
    const {items} = await firm.staff.inbox({status: 'submitted'});
    if (items.length > 0) {
      await decision(pick(items).id);
      tablet.roundDue ||= world.random() < 0.7;
    }
  }

  async function queue(tablet: Tablet, sending: Promise<void>) {
    tablet.roundDue = true;
    await sending.finally(() => world.noteQueued(tablet));
  }

  const restoreOn = (tablet: Tablet, blank: boolean) =>
    world.withoutFaults(async () => {
      const {file, heard} = pick(backups.slice(-2));
      if (blank) {
        await tablet.launch({blank});
      }
      await restore(tablet.app, file);
      tablet.heard = new Set(heard);
      const queued = batchesThatAre(tablet.app.books().history, 'queued');
      tablet.restoredQueue = new Set(queued.map(({id}) => id));
    });

  return {
    add: tablet => save(tablet, newDraft(tablet.app.books(), 'payment', TODAY)),
    async edit(tablet) {
      const slip = editable(tablet);
      return slip && save(tablet, draftOf(tablet.app.books(), slip), slip);
    },
    async remove(tablet) {
      const slip = editable(tablet);
      if (slip) {
        await tablet.app.dispatch(deleteSlip(slip));
        tablet.heard.add(model.deleted(slip.id, labelOf(slip)));
      }
    },
    sendAll: tablet =>
      queue(
        tablet,
        tablet.app.dispatch(
          sendPeriod(unsentPeriod(tablet.app.books(), TODAY)),
        ),
      ),
    sendMonth: tablet =>
      queue(
        tablet,
        tablet.app.dispatch(sendPeriod(monthPeriod(monthOf(pick(DAYS))))),
      ),
    sendWaiting: tablet => queue(tablet, sendWhatWaits(tablet)),
    async cancel({app}) {
      const batch = pick(batchesThatAre(app.books().history, 'queued'));
      return batch && app.dispatch(cancelBatch(batch.id));
    },
    answer: tablet => answerOne(world, tablet),
    accept: tablet => decide(tablet, firm.staff.acceptBatch),
    giveBack: tablet =>
      decide(tablet, id =>
        firm.staff.returnBatch(id, `確認してください ${id}`),
      ),
    async changeStart({app}) {
      const {name} = app.books().business;
      await app.dispatch(
        saveBusiness({name, fiscalStartMonth: pick([1, 4, 10])}),
      );
    },
    async setClock(tablet) {
      tablet.clockOffsetMs = pick([-50, -1, 0, 1, 50]) * HOUR_MS;
    },
    async setServerClock() {
      firm.clock.offsetMs = pick([-50, 0, 50]) * HOUR_MS;
    },
    backUp: tablet =>
      world.withoutFaults(async () => {
        backups.push({
          file: await backUp(tablet.app),
          heard: new Set(tablet.heard),
        });
      }),
    restore: tablet => restoreOn(tablet, false),
    /** A backup on a new device, in place of this one. */
    replace: tablet => restoreOn(tablet, true),
    async backUpServer() {
      serverBackups.push({
        putBack: firm.backUp(),
        heard: new Set(world.serverHeard),
      });
    },
    async restoreServer() {
      const {putBack, heard} = pick(serverBackups.slice(-2));
      putBack();
      world.serverHeard = new Set(heard);
    },
    async damage(tablet) {
      world.damaged = true;
      const keys = [...tablet.stored.keys()];
      keys
        .filter(key => key.includes(`slips/${OLD_MONTH}`))
        .forEach(key => tablet.stored.set(key, 'damaged'));
      tablet.process.over = true;
    },
  } satisfies Record<string, (tablet: Tablet) => Promise<unknown>>;
}

export type Actions = ReturnType<typeof createActions>;
export type Action = keyof Actions;
