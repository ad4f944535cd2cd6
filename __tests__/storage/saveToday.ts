// Opens the stored values on standard input at the given instant, saves a slip
// for today if there were none, and prints the outcome.
import {readFileSync} from 'node:fs';
import {memoryStore} from '~/support/standIns/memoryStore';
import {seedWith} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {payment, save} from './support';

async function main() {
  const values = new Map(JSON.parse(readFileSync(0, 'utf8')));
  const isNew = values.size === 0;
  const app = await startApp({
    seed: seedWith(),
    keyValues: memoryStore(values),
    now: () => new Date(process.argv[2]),
  });
  if (isNew) {
    await save(app, payment(app.getState().status.today));
  }
  const {months, counters} = app.books();
  const dates = months['2026-04'].map(slip => slip.date);
  console.log(JSON.stringify({dates, counters, values: [...values]}));
}

void main();
