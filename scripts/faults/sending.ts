import {openFirm} from './sendingFirm';
import {runSchedule} from './sendingSchedule';

/**
 * The real queue, storage, FirmApi and server, under seeded schedules of work
 * and faults. Resolves to how often each action and fault occurred; throws with
 * the seed and the story of every schedule that ended wrong.
 */
export async function simulateSending({
  schedules = 1000,
  firstSeed = 1,
} = {}): Promise<Record<string, number>> {
  const counts: Record<string, number> = {schedules};
  const failures: string[] = [];
  const firm = await openFirm();
  try {
    for (let seed = firstSeed; seed < firstSeed + schedules; seed++) {
      const story: string[] = [];
      await runSchedule(firm, seed, event => story.push(event)).catch(error =>
        failures.push(`seed ${seed}: ${error.stack}\n${story.join(', ')}`),
      );
      for (const [name] of story.map(event => event.split(' '))) {
        counts[name] = (counts[name] ?? 0) + 1;
      }
    }
  } finally {
    await firm.close();
  }
  if (failures.length) {
    throw new Error(
      [`${failures.length} schedules failed`, ...failures].join('\n\n'),
    );
  }
  return counts;
}
