import {readFileSync} from 'node:fs';
import {detailOf} from '@/domain/problem';
import {seedOf} from '~/support/cases/caseBooks';
import {describeReplay, replayDue} from '~/support/books/dueScore';

const USAGE = 'Usage: npm run due-replay -- BOOKS_CASE.json';

try {
  const [file] = process.argv.slice(2);
  if (!file) {
    throw new Error(USAGE);
  }
  const {documents, months} = seedOf(
    JSON.parse(readFileSync(file, 'utf8')).books,
  );
  console.log(describeReplay(replayDue(documents, months, 1)));
} catch (error) {
  console.error(detailOf(error));
  process.exitCode = 1;
}
