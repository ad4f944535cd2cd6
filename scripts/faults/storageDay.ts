import assert from 'node:assert/strict';
import {addPhoto, backUp, restore} from '~/support/standIns/backups';
import {line, seedWith, slip, TODAY, typedIn} from '~/support/books/seeds';
import {startApp, type TestApp} from '~/support/standIns/testApp';
import {seededRandom} from '~/support/books/sampleBooks';
import {findSlip} from '@/domain/books';
import {fiscalYearOf} from '@/domain/fiscalYear';
import {draftOf, type Draft} from '@/domain/slips/draft';
import type {Slip, SlipType} from '@/domain/slips/slip';
import {addPhraseList} from '@/store/chart';
import {setUpBusiness} from '@/store/opening';
import {preferencesChanged} from '@/store/preferencesSlice';
import {deleteReceipt} from '@/store/receipts';
import {deleteSlip, keepDraft, saveSlip} from '@/store/slips';

/** What is kept away from the device, and so outlives any fault. */
export interface Desk {
  backup: Uint8Array;
  /** The slip that each number was given to. */
  numbers: Map<string, string>;
}

/** One action of the user's, which changes the books once at most. */
export interface Step {
  name: string;
  run(app: TestApp, desk: Desk): Promise<unknown>;
}

const SIDES: [SlipType, number, number][] = [
  ['payment', 728, 111],
  ['payment', 726, 111],
  ['receipt', 111, 151],
  ['sales', 111, 511],
  ['purchase', 612, 111],
  ['transfer', 121, 111],
];
const DAYS = [TODAY, TODAY, '2026-12-31', '2026-04-01', '2026-03-31'];

async function save(app: TestApp, desk: Desk, draft: Draft): Promise<void> {
  const {id, type, date, number} = await app.dispatch(saveSlip(draft));
  const key = `${fiscalYearOf(date, 4)}/${type}/${number}`;
  assert.equal(desk.numbers.get(key) ?? id, id, `${key} was given twice`);
  desk.numbers.set(key, id);
  assert.equal(findSlip(app.books(), draft)?.number, number);
}

async function earlierBackup(): Promise<Uint8Array> {
  const slips = ['2019-05-01', '2026-03-02', '2026-12-01'].map(date =>
    slip('payment', date, [line(728, 111, 500, date)]),
  );
  const app = await startApp({seed: seedWith(slips)});
  await addPhoto(app, 'earlier');
  return backUp(app);
}

/** Setup, a restore of other books, work, a backup, more work, its restore, and work again. */
export async function planDay(seed: number, stint: number): Promise<Step[]> {
  const random = seededRandom(seed);
  const one = <T>(items: readonly T[]) =>
    items[Math.floor(random() * items.length)];
  const earlier = await earlierBackup();
  const {documents} = seedWith([], {name: '別の店'});
  const steps: Step[] = [];
  const step = (name: string, run: Step['run']) => steps.push({name, run});
  let saved: Slip[] = [];

  function enter(withReceipt: boolean) {
    const [type, debit, credit] = one(SIDES);
    const words = `伝票 ${steps.length}`;
    const wanted = slip(type, one(DAYS), [
      line(debit, credit, 1 + steps.length, words),
    ]);
    const draft = (app: TestApp) => ({
      ...typedIn(app.books(), wanted),
      receiptIds: withReceipt ? [app.books().unlinkedReceipts.at(-1)!.id] : [],
    });
    if (withReceipt) {
      step('import', app => addPhoto(app, words));
      step('keep a draft', app => app.dispatch(keepDraft(draft(app))));
    }
    step('save', (app, desk) => save(app, desk, draft(app)));
    saved.push(wanted);
  }
  const actions = [
    () => enter(true),
    () => {
      const before = saved.pop()!;
      const date = one(DAYS);
      saved.push({...before, date});
      step('move', (app, desk) => {
        const draft = draftOf(app.books(), findSlip(app.books(), before)!);
        return save(app, desk, {...draft, date});
      });
    },
    () => {
      const last = saved.pop()!;
      step('delete', app => app.dispatch(deleteSlip(last)));
    },
    () => {
      const words = `定型 ${steps.length}`;
      step('add a phrase', app =>
        app.dispatch(addPhraseList(null, [{text: words}])),
      );
      step('import', app => addPhoto(app, words));
      step('delete a receipt', app =>
        app.dispatch(deleteReceipt(app.books().unlinkedReceipts.at(-1)!)),
      );
    },
  ];
  function work() {
    enter(true);
    for (let done = 0; done < stint; done++) {
      enter(false);
      one(actions)();
    }
  }

  step('set up', app => app.dispatch(setUpBusiness(documents)));
  step('restore other books', app => restore(app, earlier));
  step('choose Japanese', async app =>
    app.dispatch(preferencesChanged({language: 'ja'})),
  );
  work();
  step('back up', async (app, desk) => (desk.backup = await backUp(app)));
  const backedUp = [...saved];
  work();
  step('restore', (app, desk) => restore(app, desk.backup));
  saved = backedUp;
  work();
  return steps;
}
