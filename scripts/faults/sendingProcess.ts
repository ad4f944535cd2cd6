import {simulateSending, type Seeds} from './sending';

const PROGRESS_EVERY = 250;
const seeds: Seeds = JSON.parse(process.argv[2]);
let named = 0;

/** A long run takes an hour, so a failed seed is named at once and can be run again meanwhile. */
function showProgress(seed: number, failures: readonly string[]): void {
  for (const failure of failures.slice(named)) {
    console.error(failure.split('\n')[0]);
  }
  named = failures.length;
  if (seed % PROGRESS_EVERY === 0) {
    console.error(`seeds ${seeds.firstSeed} to ${seed}: ${named} failed`);
  }
}

void simulateSending(seeds, showProgress).then(tally =>
  process.send?.(tally, () => process.disconnect()),
);
