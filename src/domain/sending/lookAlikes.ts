import {recent, requireMonths, storedMonths, type Books} from '../books';
import {addTo} from '../copying/steps';
import {reverses, sourceOf} from '../slips/reversal';
import {totalOf, type Slip} from '../slips/slip';

/** Two slips with the same key may be one entry, made twice. */
type KeyOf = (slip: Slip) => string | undefined;

const periodKey: KeyOf = ({settles}) =>
  settles && `${settles.recurringId} ${settles.month}`;

const dateAndTotalKey: KeyOf = slip => `${slip.date} ${totalOf(slip)}`;

const transferSources = (slips: readonly Slip[]) =>
  new Set(
    slips.flatMap(({type, copiedFromId}) =>
      type === 'transfer' && copiedFromId ? [copiedFromId] : [],
    ),
  );

/** A source is looked up only if both sides have made a transfer from it, since that reads months. */
function reversalKeys(
  books: Books,
  unsent: readonly Slip[],
  arrived: readonly Slip[],
): KeyOf {
  const [here, there] = [unsent, arrived].map(transferSources);
  return slip => {
    const id = slip.copiedFromId ?? '';
    if (!here.has(id) || !there.has(id)) {
      return undefined;
    }
    requireMonths(books, recent(storedMonths(books)));
    const source = sourceOf(books, slip);
    return source && reverses(slip, source) ? id : undefined;
  };
}

/**
 * Pairs unsent slips with the arrived ones that they may repeat, each slip once.
 * A slip that was entered again has an id of its own, and often another date.
 */
export function lookAlikes(
  books: Books,
  unsent: readonly Slip[],
  arrived: readonly Slip[],
): Map<Slip, Slip> {
  const pairs = new Map<Slip, Slip>();
  const unpaired = new Set(arrived);
  const reversalKey = reversalKeys(books, unsent, arrived);
  for (const keyOf of [periodKey, reversalKey, dateAndTotalKey]) {
    const byKey = new Map<string, Slip[]>();
    for (const slip of unpaired) {
      const key = keyOf(slip);
      if (key) {
        addTo(byKey, key, slip);
      }
    }
    for (const own of unsent.filter(slip => !pairs.has(slip))) {
      const twin = byKey.get(keyOf(own) ?? '')?.shift();
      if (twin) {
        pairs.set(own, twin);
        unpaired.delete(twin);
      }
    }
  }
  return pairs;
}
