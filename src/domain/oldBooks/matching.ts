import {
  findAccount,
  type Account,
  type Category,
  type Chart,
  type Role,
} from '../chart/account';
import {isCalled, nameKey} from '../chart/editing';
import {matchAccount} from '../chart/matchAccount';
import type {JournalLine, Names} from '../journalFile/entry';
import type {Side} from '../slips/slip';
import type {TaxCategory} from '../tax';
import type {OldBooks} from './oldBooks';

/** Other software keeps each bank as a sub-account of these; here each is an account. */
const DEPOSIT = /^(普通|当座|通常)(預金|貯金)$/;
const BANK_NAME = /銀行|信金|信用金庫|信用組合|ゆうちょ/;
/** Marks a manufacturing cost. */
const FACTORY = /^[[［(（]製[\]］)）]\s*/;
/** As in the formal names 旅費及び交通費 and 工具、器具及び備品. */
const AND = /及び|および|[、・]/g;

/** A name of the old software that needs an account here. */
export interface OldAccount {
  /** `sourceKey` of its lines. */
  id: string;
  account: string;
  /** The sub-account of a deposit; otherwise empty. */
  bank: string;
  lineCount: number;
  /** Of the first line that has it. */
  side: Side;
  taxCategory: TaxCategory;
}

export type NewKind = Category | 'bank';
export type Assignment =
  | {to: 'account'; accountId: string}
  | {to: 'new'; kind: NewKind}
  | {to: 'nowhere'};
/** By `OldAccount.id`. */
export type Assignments = ReadonlyMap<string, Assignment>;

const bankOf = ({account, sub}: Names): string =>
  sub && DEPOSIT.test(account) ? sub : '';

export const sourceKey = (names: Names): string =>
  bankOf(names) ? `${names.account} / ${names.sub}` : names.account;

export function countUse(
  found: Map<string, OldAccount>,
  line: JournalLine,
  side: Side,
): void {
  const names = line[side];
  const id = sourceKey(names);
  const known = found.get(id);
  if (known) {
    known.lineCount++;
  } else {
    const bank = bankOf(names);
    found.set(id, {
      id,
      account: names.account,
      bank,
      lineCount: 1,
      side,
      taxCategory: line.taxCategory,
    });
  }
}

/** The one bank account whose name holds the old one, or is held in it. */
function bankCalled(chart: Chart, name: string): Account | undefined {
  const key = nameKey(name);
  const alike = chart.accounts.filter(({role, name: own}) => {
    const ownKey = nameKey(own);
    return (
      role === 'bank' &&
      !DEPOSIT.test(own) &&
      (ownKey.includes(key) || key.includes(ownKey))
    );
  });
  const exact = alike.find(account => isCalled(account, key));
  return exact ?? (alike.length === 1 ? alike[0] : undefined);
}

/** What the user settled before, or else a sure match by name or everyday word. */
function matchOf(
  chart: Chart,
  matches: OldBooks['matches'],
  {id, account, bank}: OldAccount,
): Account | undefined {
  const settled = findAccount(chart, matches[id] ?? null);
  if (settled) {
    return settled;
  }
  // As an everyday word, one bank's name would mean any bank account.
  if (bank || BANK_NAME.test(account)) {
    const key = nameKey(account);
    return (
      bankCalled(chart, bank || account) ??
      chart.accounts.find(each => isCalled(each, key))
    );
  }
  return (
    matchAccount(chart, account) ??
    matchAccount(chart, account.replace(FACTORY, '').replace(AND, ''))
  );
}

/** Model-compiled from the usual names of Japanese accounts. The first that fits counts. */
const KINDS: [RegExp, NewKind][] = [
  [/^(普通|当座|通常)(預金|貯金)/, 'bank'],
  [/事業主|資本|元入|剰余金|準備金|^損益$/, 'equity'],
  [/売上(値引|戻|返品|割戻)/, 'revenue'],
  [/繰入|償却費?$|[却価]損$|(棚|たな)卸高$/, 'expense'],
  [
    /^(未払|前受|仮受|預り|長期未払)|借入|買掛|支払手形|引当金$|債務|カード/,
    'liability',
  ],
  [
    /^(未収|前払|前渡|仮払|立替|長期前払)|預金|積金|積立|貸付|売掛|受取手形|保証金|敷金|出資|証券|債権|預け|累計/,
    'asset',
  ],
  [
    /^(建物|土地|機械|構築物|車両運搬|ソフトウ|貯蔵品|製品$|原材料$|仕掛品|開業費|創立費)|資産$|備品$|権$/,
    'asset',
  ],
  [/^(売上|受取)(?!原価)|収入|収益|益$|戻入|[助補]成?助?金/, 'revenue'],
  [/[費料代賃損税給与]$|手当|仕入|報酬|損失/, 'expense'],
  [BANK_NAME, 'bank'],
];

/** What kind of account a name probably is, for the user to confirm. */
export function likelyKind({account, side}: OldAccount): NewKind {
  const [, kind] = KINDS.find(([words]) => words.test(account)) ?? [];
  return kind ?? (side === 'debit' ? 'expense' : 'revenue');
}

/** What the screen shows until the user chooses otherwise. */
export function proposalFor(
  books: Chart & {oldBooks: OldBooks},
  source: OldAccount,
): Assignment {
  const {matches} = books.oldBooks;
  if (matches[source.id] === null) {
    return {to: 'nowhere'};
  }
  const accountId = matchOf(books, matches, source)?.id;
  return accountId
    ? {to: 'account', accountId}
    : {to: 'new', kind: likelyKind(source)};
}

export function roleOf(kind: NewKind, name: string): Role {
  if (kind === 'revenue' && /売上高?$/.test(name)) {
    return 'sales';
  }
  if (kind === 'expense' && /仕入高?$/.test(name)) {
    return 'purchase';
  }
  return kind === 'bank' ? 'bank' : 'other';
}
