import assert from 'node:assert/strict';
import {plant} from '~/support/books/plant';
import {line, seedWith, slip} from '~/support/books/seeds';
import {memoryStore} from '~/support/standIns/memoryStore';
import {storedMonths} from '@/domain/books';
import {problemOf, Refusal} from '@/domain/problem';
import {loadMonths} from '@/store/commit';
import {linkToFirm} from '@/store/firmLink';
import {register} from '@/store/session';
import {createActions, type Action, type Actions} from './sendingActions';
import {hasQuestions, noteQuestions, pausedOn} from './sendingAnswers';
import {checkAgreement, EXPENSE, OLD_MONTH} from './sendingChecks';
import type {SimulatedFirm} from './sendingFirm';
import type {Tablet} from './sendingTablet';
import {LOGIN, World} from './sendingWorld';

const STEPS = 24;
type Weights = Partial<Record<Action, number>>;
const WORK: Weights = {
  add: 4,
  edit: 4,
  remove: 2,
  sendAll: 4,
  sendMonth: 1,
  sendWaiting: 1,
  cancel: 1,
  answer: 1,
  accept: 1,
  giveBack: 3,
};
const RESTORES: Weights = {backUp: 1, restore: 1, replace: 1};
const SERVER_RESTORES: Weights = {backUpServer: 2, restoreServer: 2};
const CLOCKS: Weights = {setClock: 2, setServerClock: 1};

/** Seeds take these in turn. One kind of trouble at a time makes a failure easy to read. */
const MIXES = {
  'tablet restores': {...WORK, ...RESTORES},
  'server restores': {
    ...WORK,
    ...SERVER_RESTORES,
    add: 2,
    accept: 3,
    giveBack: 4,
  },
  'two tablets': {...WORK, ...CLOCKS},
  'fiscal start': {
    add: 6,
    edit: 1,
    sendAll: 4,
    accept: 1,
    giveBack: 1,
    replace: 2,
    changeStart: 2,
  },
  'damaged month': {...WORK, ...RESTORES, damage: 1},
  everything: {
    ...WORK,
    ...RESTORES,
    ...SERVER_RESTORES,
    ...CLOCKS,
    changeStart: 1,
  },
} satisfies Record<string, Weights>;
type Mix = keyof typeof MIXES;

export function mixOf(seed: number): Mix {
  const names = Object.keys(MIXES) as Mix[];
  return names[seed % names.length];
}

/** These end the app's process, so they wait until it is not in a call. */
const RELAUNCHING: Action[] = ['replace', 'damage'];

class Schedule {
  private readonly actions: Actions;
  private readonly weighted: Action[];

  constructor(
    private readonly world: World,
    mix: Mix,
  ) {
    this.actions = createActions(world);
    this.weighted = Object.entries(MIXES[mix]).flatMap(([name, weight]) =>
      Array<Action>(weight).fill(name as Action),
    );
    world.interrupt = async caller => {
      const other = world.pick(world.tablets);
      await (other.busy
        ? this.act(
            caller,
            world.pick(
              this.weighted.filter(name => !RELAUNCHING.includes(name)),
            ),
          )
        : this.turn(other));
    };
  }

  async act(tablet: Tablet, action: Action): Promise<void> {
    const {world} = this;
    world.note(`${action} ${tablet.name}`);
    try {
      await this.actions[action](tablet);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
    }
    tablet.look();
  }

  /** Sending starts a round. It ends before the next turn, so that a seed repeats. */
  async turn(
    tablet: Tablet,
    action = this.world.pick(this.weighted),
  ): Promise<void> {
    const {world} = this;
    tablet.busy = true;
    await this.act(tablet, action);
    for (tablet.roundDue ||= world.random() < 0.25; tablet.roundDue;) {
      tablet.roundDue = false;
      await this.round(tablet);
    }
    if (tablet.process.over) {
      await tablet.sync();
      await tablet.launch();
      await world.signIn(tablet);
    } else if (!tablet.app.getState().session.profile && world.random() < 0.5) {
      await world.signIn(tablet);
    }
    tablet.busy = false;
  }

  /** With no more faults, the users answer and send and the firm accepts, until nothing is left to do. */
  async finish(): Promise<void> {
    const {world} = this;
    const {staff} = world.firm;
    world.faulty = false;
    for (const tablet of world.tablets) {
      await world.signIn(tablet);
    }
    for (let pass = 0, before = ''; ; pass++) {
      assert.ok(pass < 40, 'The tablets and the firm never came to rest');
      for (const tablet of world.tablets) {
        await this.clear(tablet);
      }
      for (const request of world.late.splice(0)) {
        await request();
      }
      const {items} = await staff.inbox({status: 'submitted'});
      for (const {id} of items) {
        await staff.acceptBatch(id);
      }
      const now = JSON.stringify(
        world.tablets.map(({app}) => app.books().history),
      );
      if (
        now === before &&
        !items.length &&
        !world.tablets.some(hasQuestions)
      ) {
        return;
      }
      before = now;
    }
  }

  private async round(tablet: Tablet): Promise<void> {
    this.world.note(`round ${tablet.name}`);
    await tablet.sync();
    tablet.look();
    noteQuestions(this.world, tablet);
  }

  private async clear(tablet: Tablet): Promise<void> {
    await this.round(tablet);
    assert.equal(tablet.app.getState().firm.problem, null);
    for (let tries = 0; tries < 10 && hasQuestions(tablet); tries++) {
      await this.act(tablet, 'answer');
    }
    const {summaries} = tablet.app.books();
    if (pausedOn(tablet).length) {
      await this.act(tablet, 'sendWaiting');
      await this.round(tablet);
    } else if (Object.values(summaries).some(({unsent}) => unsent > 0)) {
      await this.act(tablet, 'sendAll');
      await this.round(tablet);
    }
  }
}

/** One business's days of work under seeded faults. Throws unless all ends as its user meant. */
export async function runSchedule(
  firm: SimulatedFirm,
  seed: number,
  note: (event: string) => void,
): Promise<void> {
  firm.reset();
  const mix = mixOf(seed);
  const world = new World(firm, seed, note);
  const schedule = new Schedule(world, mix);
  const oldSlips = (mix === 'damaged month' ? [1, 2] : []).map(amount => {
    const date = `${OLD_MONTH}-1${amount}`;
    world.model.facts.set(`${amount}`, {date, amount, images: []});
    return slip('payment', date, [line(EXPENSE, 111, amount, `${amount}`)]);
  });
  const first = world.addTablet();
  await plant(memoryStore(first.stored), seedWith(oldSlips));
  await first.launch();
  const {inviteCode} = firm;
  await first.app.dispatch(register(firm.address, {...LOGIN, inviteCode}));
  await first.app.dispatch(linkToFirm(inviteCode));
  const opening: Action[] =
    mix === 'fiscal start'
      ? ['backUp', 'changeStart', 'add']
      : ['backUp', 'add', 'add', 'backUp'];
  for (const action of [...opening, 'backUpServer'] as Action[]) {
    await schedule.act(first, action);
  }
  if (mix === 'two tablets' || mix === 'everything') {
    await schedule.turn(world.addTablet(), 'replace');
  }

  world.faulty = true;
  for (let step = 0; step < STEPS; step++) {
    await schedule.turn(world.pick(world.tablets));
    if (world.random() < 0.3) {
      await world.late.shift()?.();
    }
  }
  await schedule.finish();
  for (const tablet of world.tablets) {
    await tablet.launch();
    for (const month of storedMonths(tablet.app.books())) {
      await tablet.app.dispatch(loadMonths([month])).catch(error => {
        assert.deepEqual(
          [month, problemOf(error).code],
          [OLD_MONTH, 'storage.corrupt'],
        );
      });
    }
  }
  await checkAgreement(
    world,
    oldSlips.map(({id}) => id),
  );
}
