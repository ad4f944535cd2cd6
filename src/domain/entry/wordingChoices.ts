import type {Matcher} from '../search/match';
import {Searcher} from '../search/searcher';
import {withShortCode} from '../search/shortCodes';
import type {Situation} from '../suggestions/accounts';
import {
  accountIdOf,
  isCurrent,
  phraseWording,
  textOf,
  wordingsFor,
  type Wording,
  type Wordings,
} from '../suggestions/descriptions';
import {CHIPS, LISTED, type PickItem, type Group} from './choices';

const FEW_CHIPS = 6;
const LISTED_UNSEARCHED = 100;

/** The phrases and earlier lines on offer for one cell. */
export class WordingLists {
  private readonly lists: Wordings;
  private readonly searchers: Partial<
    Record<keyof Wordings, Searcher<Wording>>
  > = {};

  constructor(private readonly situation: Situation) {
    this.lists = wordingsFor(situation);
  }

  /** Phrases only make up a short row, so that they do not push the accounts out of sight. */
  usual(): PickItem[] {
    const {past, accountPhrases} = this.lists;
    return this.itemsOf([
      ['usual', past.slice(0, CHIPS * 3)],
      ['usual', accountPhrases.slice(0, Math.max(0, FEW_CHIPS - past.length))],
    ]).slice(0, CHIPS);
  }

  /** What matches in each of these lists, after any phrase whose short code was typed. */
  find(
    typed: string,
    found: Matcher | null,
    order: (keyof Wordings)[],
  ): PickItem[] {
    const coded = withShortCode(this.situation.books.phrases, typed);
    return this.itemsOf([
      ['shortCode', coded.map(phraseWording)],
      ...order.map((name): [Group, readonly Wording[]] => {
        const searcher = (this.searchers[name] ??= new Searcher(
          this.lists[name],
        ));
        return [name, searcher.find(found, found ? LISTED : LISTED_UNSEARCHED)];
      }),
    ]);
  }

  /** No text twice for one account: the first list that has it wins. */
  private itemsOf(lists: [Group, readonly Wording[]][]): PickItem[] {
    const {books} = this.situation;
    const seen = new Set<string>();
    const items: PickItem[] = [];
    for (const [group, wordings] of lists) {
      for (const wording of wordings) {
        const name = `${accountIdOf(books, wording)}${textOf(wording)}`;
        if (!seen.has(name) && isCurrent(books, wording)) {
          seen.add(name);
          items.push({kind: 'wording', wording, group});
        }
      }
    }
    return items;
  }
}
