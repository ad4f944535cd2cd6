import {availableParallelism} from 'node:os';
import {parseArgs} from 'node:util';
import {simulateInProcesses} from './sending';
import {killServers} from './serverKills';
import {fillDisk, killApp} from './storageFaults';

/** Throws at a loss; resolves to what it counted. */
type Suite = () => Promise<object>;

const clusterUrl = process.env.TEST_DATABASE_URL;

const {values: flags, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    schedules: {type: 'string', default: '1000'},
    'first-seed': {type: 'string', default: '1'},
    jobs: {type: 'string', default: String(availableParallelism())},
  },
});

function wholeNumber(flag: keyof typeof flags): number {
  if (!/^[1-9]\d*$/.test(flags[flag])) {
    throw new Error(`--${flag} needs a whole number from 1`);
  }
  return Number(flags[flag]);
}

const SUITES: Record<string, Suite> = {
  'app killed at every write': () => killApp(),
  'disk full at every write': () => fillDisk(),
  'sending under faults': () =>
    simulateInProcesses(
      {
        schedules: wholeNumber('schedules'),
        firstSeed: wholeNumber('first-seed'),
      },
      wholeNumber('jobs'),
    ),
  'server killed, on SQLite': () => killServers(),
  ...(clusterUrl && {
    'server killed, on PostgreSQL': () => killServers({clusterUrl}),
  }),
};

/** With words as arguments, only the suites whose names have one of them. */
async function main(words: string[]): Promise<void> {
  const chosen = Object.entries(SUITES).filter(
    ([name]) => !words.length || words.some(word => name.includes(word)),
  );
  let failed = 0;
  for (const [name, suite] of chosen) {
    try {
      const counts = Object.entries(await suite()).map(pair => pair.join(' '));
      console.log(`ok    ${name}: ${counts.join(', ')}`);
    } catch (error) {
      failed++;
      console.log(`FAIL  ${name}:`, error);
    }
  }
  console.log(`faults: ${chosen.length - failed} passed, ${failed} failed`);
  process.exitCode = failed || !chosen.length ? 1 : 0;
}

void main(positionals);
