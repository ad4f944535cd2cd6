import type {Books} from '@/domain/books';
import {documentsSchema} from '@/domain/documents';
import {areSlipsOf} from '@/domain/slips/storedSlip';
import type {BooksSource} from './booksSource';
import {FORMAT_1_DOCUMENTS, converted} from './formats';
import type {KeySet} from './keySet';
import {slipsName, summaryName} from './layout';
import {checkedSummary, readMonthList} from './reading';
import {corrupt, nullIfDamaged} from './values';

/** A device's books as format 1 kept them: each document and each month as one value. */
export async function readFormat1(set: KeySet): Promise<BooksSource> {
  const values = await set.read(FORMAT_1_DOCUMENTS);
  if (values.includes(undefined)) {
    throw corrupt(FORMAT_1_DOCUMENTS[values.indexOf(undefined)]);
  }
  const stored = FORMAT_1_DOCUMENTS.map((name, at) => [name, values[at]]);
  const {data: documents, error} = documentsSchema.safeParse(
    converted('documents', 1, Object.fromEntries(stored)),
  );
  if (error) {
    throw corrupt(String(error.issues[0].path[0]));
  }
  const list = await readMonthList(set);
  const summaries: Books['summaries'] = {};
  (await set.read(list.map(summaryName))).forEach((summary, at) => {
    const month = list[at];
    summaries[month] = checkedSummary(month, converted('summary', 1, summary));
  });
  return {
    documents,
    months: summaries,
    summaryOf: month => summaries[month],
    async slipsOf(kind, month) {
      const name = slipsName(kind, month);
      const slips = (await set.read([name]).catch(nullIfDamaged))?.[0];
      return areSlipsOf(kind, month, slips) &&
        slips.length === summaries[month].slips
        ? slips
        : null;
    },
  };
}
