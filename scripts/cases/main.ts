import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {detailOf} from '@/domain/problem';
import {faultOf, readCaseFile} from '~/support/cases/caseFile';
import {checker, type Kind} from './kind';
import * as kinds from './kinds';

const KINDS = new Map<string, Kind>(Object.entries(kinds));

function filesAt(place: string): string[] {
  if (!statSync(place).isDirectory()) {
    return [place];
  }
  const names = readdirSync(place, {recursive: true, encoding: 'utf8'}).filter(
    name => /\.json$/i.test(name),
  );
  if (names.length === 0) {
    throw new Error(`No case files in ${place}`);
  }
  return names.sort().map(name => path.join(place, name));
}

/** Whether every comparison in the file matched, and there was at least one. */
async function runFile(file: string): Promise<boolean> {
  const mismatches: string[] = [];
  const {check, count} = checker(text => mismatches.push(text));
  try {
    const content = readCaseFile(file);
    const run = KINDS.get(content?.kind);
    if (!run) {
      throw new Error(
        `unknown kind "${content?.kind ?? ''}": use ${[...KINDS.keys()].join(', ')}`,
      );
    }
    await run({rows: [], expect: [], ...content} as never, check, file);
    if (count() === 0) {
      throw new Error('no case in this file');
    }
  } catch (error) {
    mismatches.push(faultOf(error));
  }
  console.log(
    `${mismatches.length ? 'FAIL' : 'ok  '} ${file} (${count()} checked)`,
  );
  mismatches.forEach(text => console.log(`     ${text}`));
  return mismatches.length === 0;
}

async function main(places: string[]): Promise<void> {
  const files = places.flatMap(filesAt);
  let passed = 0;
  for (const file of files) {
    passed += (await runFile(file)) ? 1 : 0;
  }
  console.log(`cases: ${passed} passed, ${files.length - passed} failed`);
  process.exitCode = passed === files.length ? 0 : 1;
}

const given = process.argv.slice(2);
main(given.length ? given : ['cases']).catch(error => {
  console.error(detailOf(error));
  process.exitCode = 1;
});
