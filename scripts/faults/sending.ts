import {openFirm} from './sendingFirm';
import {runSchedule} from './sendingSchedule';

export interface SendingRun {
  schedules: number;
  /** One line for each schedule that ended wrong, with its seed and what happened in it. */
  failures: string[];
  /** How often each action and each fault occurred. */
  events: Record<string, number>;
}

/** The real queue, storage, FirmApi and server, under seeded schedules of work and faults. */
export async function simulateSending({
  schedules = 1000,
  firstSeed = 1,
} = {}): Promise<SendingRun> {
  const run: SendingRun = {schedules, failures: [], events: {}};
  const firm = await openFirm();
  try {
    for (let seed = firstSeed; seed < firstSeed + schedules; seed++) {
      const story: string[] = [];
      await runSchedule(firm, seed, event => story.push(event)).catch(error =>
        run.failures.push(`seed ${seed}: ${error.stack}\n${story.join(', ')}`),
      );
      for (const [name] of story.map(event => event.split(' '))) {
        run.events[name] = (run.events[name] ?? 0) + 1;
      }
    }
  } finally {
    await firm.close();
  }
  return run;
}
