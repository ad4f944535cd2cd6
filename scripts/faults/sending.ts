import {fork} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {openFirm} from './sendingFirm';
import {mixOf, runSchedule} from './sendingSchedule';

export interface Seeds {
  schedules: number;
  firstSeed: number;
}

interface Tally {
  /** How often each action and fault occurred. */
  counts: Record<string, number>;
  /** The seed and the story of every schedule that ended wrong. */
  failures: string[];
}

/** The real queue, storage, backups, FirmApi and server, under seeded schedules of work and faults. */
export async function simulateSending(
  {schedules, firstSeed}: Seeds,
  onSchedule: (seed: number, failures: readonly string[]) => void = () => {},
): Promise<Tally> {
  const counts: Tally['counts'] = {schedules};
  const failures: string[] = [];
  const firm = await openFirm();
  try {
    for (let seed = firstSeed; seed < firstSeed + schedules; seed++) {
      const story: string[] = [];
      await runSchedule(firm, seed, event => story.push(event)).catch(error =>
        failures.push(
          `seed ${seed} (${mixOf(seed)}): ${error.stack}\n${story.join(', ')}`,
        ),
      );
      for (const [name] of story.map(event => event.split(' '))) {
        counts[name] = (counts[name] ?? 0) + 1;
      }
      onSchedule(seed, failures);
    }
  } finally {
    await firm.close();
  }
  return {counts, failures};
}

async function inProcess(seeds: Seeds): Promise<Tally> {
  const child = fork(join(__dirname, 'sendingProcess.ts'), [
    JSON.stringify(seeds),
  ]);
  let tally: Tally | undefined;
  child.on('message', message => (tally = message as Tally));
  const [code] = await once(child, 'close');
  return (
    tally ?? {
      counts: {},
      failures: [`seeds from ${seeds.firstSeed}: exit code ${code}`],
    }
  );
}

/** Shares the seeds among processes. Resolves to the counts, or throws with every failure. */
export async function simulateInProcesses(
  {schedules, firstSeed}: Seeds,
  jobs: number,
): Promise<Tally['counts']> {
  const share = Math.ceil(schedules / jobs);
  const tallies = await Promise.all(
    Array.from({length: Math.ceil(schedules / share)}, (_, at) =>
      inProcess({
        firstSeed: firstSeed + at * share,
        schedules: Math.min(share, schedules - at * share),
      }),
    ),
  );
  const failures = tallies.flatMap(tally => tally.failures);
  if (failures.length) {
    throw new Error(
      [`${failures.length} schedules failed`, ...failures].join('\n\n'),
    );
  }
  const counts: Tally['counts'] = {};
  for (const [name, count] of tallies.flatMap(each =>
    Object.entries(each.counts),
  )) {
    counts[name] = (counts[name] ?? 0) + count;
  }
  return counts;
}
