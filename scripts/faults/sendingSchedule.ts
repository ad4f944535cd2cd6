import assert from 'node:assert/strict';
import {fakeDevice} from '~/support/standIns/fakeDevice';
import {memoryStore} from '~/support/standIns/memoryStore';
import {seedWith, TODAY} from '~/support/books/seeds';
import {startApp, type TestApp} from '~/support/standIns/testApp';
import {seededRandom} from '~/support/books/sampleBooks';
import {plant} from '~/support/books/plant';
import {Refusal} from '@/domain/problem';
import {sendableCount} from '@/domain/sending/unsent';
import {createFirmApi} from '@/services/firmApi/createFirmApi';
import {linkToFirm} from '@/store/firmLink';
import {syncWithFirm} from '@/store/firmSync';
import {register, signIn} from '@/store/session';
import {createActions, type Action} from './sendingActions';
import {checkAgreement, type Diary} from './sendingChecks';
import {FAULTS, withFaults, type Fault} from './sendingFaults';
import {PASSWORD, type SimulatedFirm} from './sendingFirm';

const STEPS = 24;
const WEIGHTS: Record<Action, number> = {
  add: 5,
  edit: 3,
  remove: 1,
  sendAll: 4,
  sendMonth: 1,
  cancel: 1,
  accept: 1,
  giveBack: 3,
  backUp: 1,
  restore: 1,
};
const weighted = (weights: Record<Action, number>) =>
  Object.entries(weights).flatMap(([name, weight]) =>
    Array<Action>(weight).fill(name as Action),
  );
/** Every other schedule restores often, and edits before it has caught up. */
const MIXES = [
  weighted(WEIGHTS),
  weighted({...WEIGHTS, edit: 6, backUp: 2, restore: 4}),
];

/** One business's days of work under seeded faults. Throws unless device and firm end in agreement. */
export async function runSchedule(
  firm: SimulatedFirm,
  seed: number,
  note: (event: string) => void,
): Promise<void> {
  const random = seededRandom(1 + ((seed * 2654435761) % 2147483646));
  const pick = <Item>(items: readonly Item[]) =>
    items[Math.floor(random() * items.length)];
  const login = {email: `client${seed}@example.com`, password: PASSWORD};
  const stored = new Map<string, string>();
  const late: (() => Promise<unknown>)[] = [];
  const diary: Diary = {
    versions: new Map(),
    latest: new Map(),
    deleted: new Set(),
    restored: false,
  };
  let clock = new Date(`${TODAY}T09:00:00`).getTime();
  let stormy = false;
  let roundDue = false;
  let app!: TestApp;
  let life = {over: false};

  function faultFor(call: string): Fault | undefined {
    const chance = call === 'submitBatch' ? 0.5 : 0.08;
    let fault = stormy && random() < chance ? pick(FAULTS) : undefined;
    // A restart takes as long as a whole schedule.
    if (fault === 'serverRestarted' && random() > 0.3) {
      fault = 'userActs';
    }
    if (fault) {
      note(`${fault} ${call}`);
    }
    return fault;
  }

  /** A new process on the same device. The old one can no longer reach anything. */
  async function launch() {
    life = {over: false};
    const own = life;
    const kill = (): never => {
      own.over = true;
      throw new Refusal('killed.app');
    };
    const mayDie = (call: string, isWrite: boolean) => {
      if (!own.over && isWrite && stormy && random() < 0.03) {
        note(`killed ${call}`);
        own.over = true;
      }
      return own.over && kill();
    };
    const keyValues = memoryStore(stored);
    const device = fakeDevice();
    app?.device.fake.disk.forEach((bytes, path) =>
      device.fake.disk.set(path, bytes),
    );
    // Settings are written on a timer, which no seed can repeat.
    keyValues.before = (call, [key]) =>
      mayDie(call, call === 'setMany' && key !== 'settings');
    device.fake.before = call => mayDie(call, /write|move/.test(call));
    app = await startApp({
      keyValues,
      device,
      now: () => new Date((clock += 1000)),
      createFirmApi: options =>
        withFaults(createFirmApi(options), {
          faultFor: call => (own.over ? 'killedBefore' : faultFor(call)),
          kill,
          delay: request => late.push(request),
          restartServer: firm.restart,
          interrupt: async () => (own.over ? undefined : act()),
        }),
    });
  }

  async function calmly(job: () => Promise<unknown>) {
    const before = stormy;
    stormy = false;
    await job().finally(() => (stormy = before));
  }

  const actions = createActions({
    app: () => app,
    staff: firm.staff,
    diary,
    pick,
    calmly,
  });

  async function act(action = pick(MIXES[seed % 2])) {
    note(action);
    try {
      await actions[action]();
      roundDue ||= action.startsWith('send');
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
    }
  }

  const sync = () => app.dispatch(syncWithFirm());

  const revive = () =>
    calmly(async () => {
      const killed = life.over;
      if (killed) {
        await sync();
        await launch();
      }
      if (killed || !app.getState().session.profile) {
        await app.dispatch(signIn(firm.address, login));
      }
    });

  await plant(memoryStore(stored), seedWith());
  await launch();
  const {inviteCode} = firm;
  await app.dispatch(register(firm.address, {...login, inviteCode}));
  await app.dispatch(linkToFirm(inviteCode));
  await act('add');
  await act('backUp');

  stormy = true;
  for (let step = 0; step < STEPS; step++) {
    await act();
    // Sending starts a round. It ends before the next step, so that a seed repeats.
    for (roundDue ||= random() < 0.25; roundDue;) {
      roundDue = false;
      await sync();
    }
    if (random() < 0.3) {
      await late.shift()?.();
    }
    await revive();
  }

  stormy = false;
  await sync();
  if (sendableCount(app.books())) {
    await actions.sendAll();
  }
  await sync();
  for (const request of late) {
    await request();
  }
  await sync();
  assert.equal(app.getState().firm.problem, null);
  life.over = true;
  await launch();
  await checkAgreement(app, firm.staff, diary);
}
