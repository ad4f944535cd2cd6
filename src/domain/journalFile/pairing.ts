import {addTo} from '../copying/steps';
import {TAX_RATES} from '../tax';
import type {JournalLine, Posting} from './entry';

interface Pair {
  debit: Posting;
  credit: Posting;
  amount: number;
}

/** Pairs each debit with a credit that has the same key, and returns the postings left over. */
function pairEquals(
  postings: readonly Posting[],
  keyOf: (posting: Posting) => string | number,
  pairs: Pair[],
): Posting[] {
  const credits = new Map<string | number, Posting[]>();
  const paired = new Set<Posting>();
  for (const posting of postings) {
    if (posting.side === 'credit') {
      addTo(credits, keyOf(posting), posting);
    }
  }
  for (const debit of postings) {
    const credit = debit.side === 'debit' && credits.get(keyOf(debit))?.shift();
    if (credit) {
      pairs.push({debit, credit, amount: debit.amount});
      paired.add(debit).add(credit);
    }
  }
  return postings.filter(posting => !paired.has(posting));
}

/** Sets debits against credits in the file's order, splitting the larger. */
function pairInOrder(postings: readonly Posting[], pairs: Pair[]): void {
  const credits = postings.filter(posting => posting.side === 'credit');
  let next = 0;
  let creditLeft = 0;
  for (const debit of postings.filter(posting => posting.side === 'debit')) {
    for (let debitLeft = debit.amount; debitLeft > 0;) {
      creditLeft ||= credits[next++].amount;
      const amount = Math.min(debitLeft, creditLeft);
      pairs.push({debit, credit: credits[next - 1], amount});
      debitLeft -= amount;
      creditLeft -= amount;
    }
  }
}

function pairsOf(postings: readonly Posting[]): Pair[] {
  const pairs: Pair[] = [];
  let rest = postings;
  if (postings.length > 2) {
    rest = pairEquals(rest, ({row, amount}) => `${row} ${amount}`, pairs);
    rest = pairEquals(rest, ({amount}) => amount, pairs);
  }
  pairInOrder(rest, pairs);
  const rowOf = ({debit, credit}: Pair) => Math.max(debit.row, credit.row);
  return pairs.sort((a, b) => rowOf(a) - rowOf(b));
}

/** A side that was split says less about the line than one that is whole in it. */
function descriptionOf({debit, credit, amount}: Pair): string {
  const creditFirst =
    debit.amount !== amount &&
    (credit.amount === amount || credit.row > debit.row);
  return creditFirst
    ? credit.description || debit.description
    : debit.description || credit.description;
}

function taxOf({debit, credit}: Pair): Posting['tax'] {
  const debitTaxed = TAX_RATES[debit.tax.category] > 0;
  return debitTaxed || credit.tax.category === 'outOfScope'
    ? debit.tax
    : credit.tax;
}

/** The lines of an entry that balances. Those without a description take the entry's. */
export const linesOf = (
  postings: readonly Posting[],
  description: string,
): JournalLine[] =>
  pairsOf(postings).map(pair => {
    const {category, noInvoice} = taxOf(pair);
    return {
      debit: pair.debit.names,
      credit: pair.credit.names,
      amount: pair.amount,
      taxCategory: category,
      description: descriptionOf(pair) || description,
      noInvoice,
    };
  });
