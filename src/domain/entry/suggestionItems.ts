import {monthOf, monthsBetween} from '../calendar';
import {movePeriodWords} from '../copying/periodWords';
import type {Phrase} from '../phrases';
import type {Matcher} from '../search/match';
import {withShortCode} from '../search/shortCodes';
import type {Situation} from '../suggestions/accounts';
import {
  descriptionLists,
  type DescriptionLists,
} from '../suggestions/descriptionLists';
import {
  accountIdOf,
  isCurrent,
  textOf,
  type Suggestion,
} from '../suggestions/descriptions';
import type {Habit} from '../suggestions/habits';
import {CHIPS, LISTED, type PickItem, type Group} from './pickItems';

const FEW_CHIPS = 6;
const LISTED_UNSEARCHED = 100;

export type ListName = keyof DescriptionLists;

const GROUPS: Record<ListName, Group> = {
  firmPhrases: 'firmPhrases',
  accountPhrases: 'accountPhrases',
  generalPhrases: 'generalPhrases',
  past: 'past',
  shared: 'past',
  otherFirmPhrases: 'firmPhrases',
  otherPast: 'rest',
  otherPhrases: 'rest',
};

/** The phrases and earlier lines on offer for one cell. */
export class SuggestionItems {
  private readonly lists: DescriptionLists;

  constructor(private readonly situation: Situation) {
    this.lists = descriptionLists(situation);
  }

  /** Phrases only make up a short row, so that they do not push the accounts out of sight. */
  usual(): PickItem[] {
    const {past, shared, accountPhrases} = this.lists;
    const own = past.first(CHIPS * 3);
    const lines = own.concat(shared.first(CHIPS * 3 - own.length));
    return this.itemsOf(
      [
        ['usual', lines],
        ['usual', accountPhrases.first(FEW_CHIPS - lines.length)],
      ],
      CHIPS,
    );
  }

  /** What matches in each of these lists, after any phrase whose short code was typed. */
  find(
    typed: string,
    found: Matcher | null,
    order: readonly ListName[],
  ): PickItem[] {
    const lists: [Group, readonly (Phrase | Habit)[]][] = [
      [
        'shortCode',
        typed ? withShortCode(this.situation.books.phrases, typed) : [],
      ],
    ];
    // Lists that show under one heading share its rows.
    const counts: Partial<Record<Group, number>> = {};
    for (const name of order) {
      const group = GROUPS[name];
      const count = counts[group] ?? 0;
      const room = (found ? LISTED : LISTED_UNSEARCHED) - count;
      const offers = room > 0 ? this.lists[name].find(found, room) : [];
      counts[group] = count + offers.length;
      lists.push([group, offers]);
    }
    return this.itemsOf(lists);
  }

  /** A usual entry is for the slip's own month: 11月分 家賃 is offered in December as 12月分 家賃. */
  private lineOf({line, slip}: Habit, group: Group): Habit['line'] {
    const {date} = this.situation;
    if (group !== 'usual' || !date) {
      return line;
    }
    const months = monthsBetween(monthOf(slip.date), monthOf(date));
    const description = movePeriodWords(line.description, slip.date, months);
    return description === line.description ? line : {...line, description};
  }

  /** No text twice for one account: the first list that has it wins. */
  private itemsOf(
    lists: [Group, readonly (Phrase | Habit)[]][],
    most = Infinity,
  ): PickItem[] {
    const {books} = this.situation;
    const seen = new Set<string>();
    const items: PickItem[] = [];
    for (const [group, offers] of lists) {
      for (const offer of offers) {
        if (items.length === most) {
          return items;
        }
        const suggestion: Suggestion =
          'line' in offer
            ? {line: this.lineOf(offer, group), type: offer.type}
            : {phrase: offer};
        const name = `${accountIdOf(books, suggestion)}${textOf(suggestion)}`;
        if (!seen.has(name) && isCurrent(books, suggestion)) {
          seen.add(name);
          items.push({kind: 'suggestion', suggestion, group});
        }
      }
    }
    return items;
  }
}
