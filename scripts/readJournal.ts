import {readFileSync, statSync} from 'node:fs';
import {resolve} from 'node:path';
import {finish} from '@/domain/copying/steps';
import {printable} from '@/domain/journalFile/entry';
import {checkJournalSize, readJournal} from '@/domain/journalFile/readJournal';
import {Refusal, detailOf} from '@/domain/problem';
import {i18n, problemText} from '@/i18n';

/** The entries go to standard output, and those that cannot be read to standard error. */
function print(file: string): boolean {
  // npm runs a script in the project's root, wherever it was typed.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  checkJournalSize(statSync(path).size);
  const {entries, problems} = finish(readJournal(readFileSync(path)));
  for (const found of problems) {
    console.error(`Row ${found.row}: ${problemText(i18n.t, found)}`);
  }
  console.log(JSON.stringify(printable(entries), null, 1));
  return entries.length > 0;
}

try {
  const [file, ...more] = process.argv.slice(2);
  if (!file || more.length) {
    throw new Error('Usage: npm run -s read-journal -- FILE');
  }
  process.exitCode = print(file) ? 0 : 1;
} catch (error) {
  console.error(
    error instanceof Refusal ? problemText(i18n.t, error) : detailOf(error),
  );
  process.exitCode = 1;
}
