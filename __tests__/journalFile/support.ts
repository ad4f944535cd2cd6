import {readFileSync} from 'node:fs';
import {finish} from '@/domain/copying/steps';
import {printable} from '@/domain/journalFile/entry';
import {readJournal} from '@/domain/journalFile/readJournal';

export const sample = name => readFileSync(`${__dirname}/samples/${name}`);
export const sampleText = name =>
  new TextDecoder(name === 'freee.csv' ? 'utf-8' : 'shift_jis')
    .decode(sample(name))
    .replace(/\r?\n/g, '\r\n');

export const read = file =>
  finish(readJournal(typeof file === 'string' ? Buffer.from(file) : file));

export const entriesIn = file => printable(read(file).entries);

/** Each entry as `date debit[/sub] credit[/sub] amount tax description` lines. */
export const linesIn = file =>
  entriesIn(file).map(({date, lines}) =>
    lines.map(line =>
      [
        date,
        [line.debit, line.debitSub].filter(Boolean).join('/'),
        [line.credit, line.creditSub].filter(Boolean).join('/'),
        line.amount,
        line.taxCategory + (line.noInvoice ? '!' : ''),
        line.description,
      ]
        .join(' ')
        .trim(),
    ),
  );

export const problemsIn = file =>
  read(file).problems.map(({row, code}) => `${row} ${code.split('.')[1]}`);

/** A row of Yayoi's layout. A side is `account,tax,amount[,tax amount]`, or empty. */
export function yayoiRow(flag, date, debit, credit, description = '') {
  const side = text => {
    const [account = '', tax = '対象外', amount = 0, taxAmount = ''] = text
      ? text.split(',')
      : [];
    return [account, '', '', tax, amount, taxAmount];
  };
  const rest = ['', '', 3, '', '', 0, 0, 'no'];
  return `${[flag, '', '', date, ...side(debit), ...side(credit), description, ...rest]}\r\n`;
}
