import assert from 'node:assert/strict';
import {setTimeout as sleep} from 'node:timers/promises';
import {Refusal} from '@/domain/problem';
import {planDay, type Desk, type Step} from './storageDay';
import {boot, footprint, isWrite, needsSpace, storedOn} from './storageTablet';

interface Day {
  steps: Step[];
  /** What is stored before each step, and at the end, when nothing goes wrong. */
  states: string[];
}

const newDesk = (): Desk => ({backup: new Uint8Array(), numbers: new Map()});

async function rehearse(steps: Step[]): Promise<Day> {
  const app = await boot();
  const desk = newDesk();
  const states = [await storedOn(app)];
  for (const step of steps) {
    await step.run(app, desk);
    states.push(await storedOn(app));
  }
  return {steps, states};
}

/** Resolves to false when the day has fewer writes than `nth`. */
type Trial = (day: Day, nth: number) => Promise<boolean>;

/** From that write on nothing answers, so the app has no chance to tidy up. */
const killAt: Trial = async ({steps, states}, nth) => {
  let writes = 0;
  let died: (dead: true) => void;
  const death = new Promise<true>(resolve => (died = resolve));
  let app = await boot(undefined, call => {
    if ((writes += +isWrite(call)) >= nth) {
      died(true);
      return new Promise(() => {});
    }
  });
  const desk = newDesk();
  let at = 0;
  // The pause is for the device's settings, which are written on a timer.
  const done = () => steps[at].run(app, desk).then(() => sleep(0));
  while (at < steps.length && !(await Promise.race([death, done()]))) {
    at++;
  }
  if (at === steps.length) {
    return false;
  }
  const found = await storedOn(app);
  assert(
    found === states[at] || found === states[at + 1],
    `Killed in "${steps[at].name}", the books are neither as before it nor as after it`,
  );
  app = await boot(app);
  for (const step of steps.slice(found === states[at] ? at : at + 1)) {
    await step.run(app, desk);
  }
  assert.equal(await storedOn(app), states.at(-1));
  return true;
};

/** From that write on there is no space, until the user has seen the step fail. */
const fillAt: Trial = async ({steps, states}, nth) => {
  let writes = 0;
  let full = false;
  const app = await boot(undefined, call => {
    if (needsSpace(call) && (full ||= ++writes === nth)) {
      throw call === 'setMany'
        ? new Error('SQLITE_FULL')
        : new Refusal('device.full');
    }
  });
  const desk = newDesk();
  for (const [at, step] of steps.entries()) {
    const before = footprint(app);
    const failure = await step.run(app, desk).then(
      () => null,
      error => error,
    );
    await sleep(0);
    if (failure) {
      assert(full, failure);
      assert.match(`${failure.code}`, /^(device\.full|storage\.writeFailed)$/);
      assert.equal(
        await storedOn(app),
        states[at],
        `"${step.name}" failed, yet changed the books`,
      );
      assert.deepEqual(footprint(app), before);
    }
    full = false;
    if (failure) {
      await step.run(app, desk);
    }
  }
  assert.equal(await storedOn(app), states.at(-1));
  return writes >= nth;
};

export interface Options {
  seed?: number;
  /** How many rounds of entry come before the backup, after it, and after the restore. */
  stint?: number;
}

/**
 * Repeats a day's work with the fault at each write in turn. Throws unless
 * every acknowledged step stands, no number is given twice, and the day then
 * ends as it would have without the fault. Resolves to the number of faults.
 */
const atEveryWrite =
  (trial: Trial) =>
  async ({seed = 20270106, stint = 5}: Options = {}): Promise<{
    faults: number;
  }> => {
    const day = await rehearse(await planDay(seed, stint));
    let faults = 0;
    while (await trial(day, faults + 1)) {
      faults++;
    }
    return {faults};
  };

export const killApp = atEveryWrite(killAt);
export const fillDisk = atEveryWrite(fillAt);
