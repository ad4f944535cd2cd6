import type {Seed} from './plant';
import {loadedMonths, withSlips} from '@/domain/books';
import {dayIn, dayNumberOf} from '@/domain/calendar';
import type {Account, SubAccount} from '@/domain/chart/account';
import {newId} from '@/domain/id';
import type {Slip, SlipLine} from '@/domain/slips/slip';

type Random = () => number;

const ACCOUNTS = 500;
const SUB_ACCOUNTS = 2000;
const PHRASES = 5000;
const MONTHS_IN_ONE = 5;

const KANA = [
  ...'あいうえおかきくけこさしすせそたちつてとなにのはまみもやよらりわんがごじだぶ',
];
const KANJI = [
  ...'山川田中本木林森村井上下大小高石原野松竹梅東西南北新古金銀水火花鳥風月光明安平和正長友久永幸福富吉佐藤加伊',
];

const pick = <Item>(random: Random, items: readonly Item[]): Item =>
  items[Math.floor(random() * items.length)];

const word = (random: Random, letters: readonly string[], length: number) =>
  Array.from({length}, () => pick(random, letters)).join('');

const anyName = (random: Random): string =>
  word(random, KANJI, 2) + word(random, KANA, 3);

const slipsOf = ({months}: Seed): Slip[] => Object.values(months).flat();

const withOnly = (seed: Seed, put: Slip[]): Seed => ({
  ...seed,
  months: withSlips({summaries: {}, months: {}}, {put}),
});

const withEachLine = (seed: Seed, change: (line: SlipLine) => SlipLine) =>
  withOnly(
    seed,
    slipsOf(seed).map(slip => ({...slip, lines: slip.lines.map(change)})),
  );

/**
 * Fills the lists up to 500 accounts, 2,000 sub-accounts and 5,000 phrases. The
 * new sub-accounts all belong to one account in use, which is the hardest case.
 */
export function withLongLists(seed: Seed, random: Random): Seed {
  const {documents} = seed;
  const lines = slipsOf(seed).flatMap(slip => slip.lines);
  const upTo = <Item>(
    items: Item[],
    count: number,
    make: (n: number) => Item,
  ) =>
    items.concat(Array.from({length: count - items.length}, (_, n) => make(n)));
  const accounts = upTo(documents.accounts, ACCOUNTS, (n): Account => ({
    id: newId(),
    code: String(7000 + n),
    name: `${word(random, KANJI, 4)}費`,
    reading: `${word(random, KANA, 8)}ひ`,
    englishName: '',
    category: 'expense',
    role: 'other',
    defaultTax: 'taxable10',
    hidden: false,
  }));
  const sale = slipsOf(seed).findLast(slip => slip.type === 'receipt');
  const accountId = sale?.lines[0].creditAccountId ?? accounts[0].id;
  const subAccounts = upTo(
    documents.subAccounts,
    SUB_ACCOUNTS,
    (): SubAccount => ({
      id: newId(),
      accountId,
      name: `${anyName(random)}商店`,
      hidden: false,
    }),
  );
  const phrases = upTo(documents.phrases, PHRASES, () => {
    const {debitAccountId, description} = pick(random, lines);
    return {
      id: newId(),
      accountId: random() < 0.2 ? null : debitAccountId,
      text: `${anyName(random)} ${description.split(' ').at(-1)}`,
    };
  });
  const subs = subAccounts.filter(sub => sub.accountId === accountId);
  return withEachLine(
    {...seed, documents: {...documents, accounts, subAccounts, phrases}},
    line =>
      line.creditAccountId === accountId
        ? {...line, creditSubId: line.creditSubId ?? pick(random, subs).id}
        : line,
  );
}

/** Kinds of books that load the app in different ways. */
export const SHAPES: Record<string, (seed: Seed, random: Random) => Seed> = {
  usual: seed => seed,
  /** Hardly any description comes twice. */
  unique: (seed, random) =>
    withEachLine(seed, line => ({
      ...line,
      description: `${line.description} ${anyName(random)}`,
    })),
  /** The last five months' slips, over 4,000, all fall in the last. */
  'busy-month': seed => {
    const months = loadedMonths(seed);
    const [from, last] = [months.at(-MONTHS_IN_ONE), months.at(-1)] as string[];
    return withOnly(
      seed,
      slipsOf(seed).map(slip =>
        slip.date < from
          ? slip
          : {...slip, date: dayIn(last, dayNumberOf(slip.date))},
      ),
    );
  },
};
