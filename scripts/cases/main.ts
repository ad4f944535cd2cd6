import {readFileSync, readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {detailOf} from '../../src/domain/problem';
import {checker, type Kind} from './kind';
import * as kinds from './kinds';

const KINDS = new Map<string, Kind>(Object.entries(kinds));

const filesAt = (place: string): string[] =>
  statSync(place).isDirectory()
    ? readdirSync(place, {recursive: true, encoding: 'utf8'})
        .filter(name => name.endsWith('.json'))
        .sort()
        .map(name => path.join(place, name))
    : [place];

/** Whether every comparison in the file matched, and there was at least one. */
async function runFile(file: string): Promise<boolean> {
  const mismatches: string[] = [];
  const {check, count} = checker(text => mismatches.push(text));
  try {
    const content = JSON.parse(new TextDecoder().decode(readFileSync(file)));
    const run = KINDS.get(content.kind);
    if (!run) {
      throw new Error(`unknown kind "${content.kind}"`);
    }
    await run(content as never, check, file);
    if (count() === 0) {
      throw new Error('no case in this file');
    }
  } catch (error) {
    mismatches.push(detailOf(error));
  }
  console.log(
    `${mismatches.length ? 'FAIL' : 'ok  '} ${file} (${count()} checked)`,
  );
  mismatches.forEach(text => console.log(`     ${text}`));
  return mismatches.length === 0;
}

async function main(places: string[]): Promise<void> {
  const files = places.flatMap(filesAt);
  if (files.length === 0) {
    throw new Error(`No case files in ${places.join(', ')}`);
  }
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
