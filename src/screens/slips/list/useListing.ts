import {useCallback, useMemo, useState} from 'react';
import {NO_SLIPS, type Books} from '@/domain/books';
import {monthOf, monthPeriod} from '@/domain/calendar';
import {draftsFoundBy, isFoundBy} from '@/domain/copying/search';
import {byId} from '@/domain/memo';
import type {Draft} from '@/domain/slips/draft';
import type {Slip} from '@/domain/slips/slip';
import {useMonthsLoaded, useToday, type Loading} from '@/store/hooks';
import {useReversalsLoaded} from '../copy/useReversalsLoaded';
import {useSearch, type Search} from '../copy/useSearch';
import type {Filter} from './Filters';
import {savedBetween} from './listed';

export interface Listing {
  /** Newest first: the month's, or with a query those found so far. */
  slips: readonly Slip[];
  /** Those that have no slip's row to be marked on; with a query, those that it finds. */
  drafts: readonly Draft[];
  filter: Filter;
  setFilter(filter: Filter): void;
  setQuery(query: string): void;
  /** Changes when the query has been dropped for the user. */
  searchKey: number;
  /** Null with no query. */
  search: Search | null;
  loading: Loading;
  justSaved?: Slip;
  /** Changes when the list is another list, which starts from its top. */
  view: string;
}

/** What the list shows. After a Save it goes to wherever that slip is. */
export function useListing(books: Books): Listing {
  const today = useToday();
  const [filter, setFilter] = useState<Filter>({
    month: monthOf(today),
    type: null,
  });
  const [query, setQuery] = useState('');
  const [searchKey, setSearchKey] = useState(0);
  const [justSaved, setJustSaved] = useState<Slip>();
  const [seen, setSeen] = useState({books, today});
  const {month, type} = filter;
  if (seen.books !== books || seen.today !== today) {
    setSeen({books, today});
    const saved = savedBetween(seen.books, books);
    if (saved) {
      setJustSaved(saved);
      if (monthOf(saved.date) !== month || (type && type !== saved.type)) {
        setFilter({
          month: monthOf(saved.date),
          type: type === saved.type ? type : null,
        });
      }
      if (query && !isFoundBy(books, query, saved)) {
        setQuery('');
        setSearchKey(searchKey + 1);
      }
    } else if (month === monthOf(seen.today) && month !== monthOf(today)) {
      setFilter({month: monthOf(today), type});
    }
  }

  const searching = query.trim() !== '';
  const ofType = useCallback((slip: Slip) => slip.type === type, [type]);
  const search = useSearch(books, searching ? query : null, {
    only: type ? ofType : undefined,
  });
  const loading = useMonthsLoaded(monthPeriod(month));
  useReversalsLoaded(month);
  const stored = books.months[month] ?? NO_SLIPS;
  const ofMonth = useMemo(
    () => stored.filter(slip => !type || ofType(slip)).reverse(),
    [stored, type, ofType],
  );
  const rows = Math.min(search.slips.length, search.shown);
  const found = useMemo(
    () => search.slips.slice(0, rows),
    [search.slips, rows],
  );
  const slips = searching ? found : ofMonth;
  const {accounts, subAccounts} = books;
  const drafts = useMemo(
    () =>
      searching
        ? draftsFoundBy({accounts, subAccounts}, query, books.drafts)
        : books.drafts,
    [searching, accounts, subAccounts, query, books.drafts],
  );
  const setters = useMemo(
    () => ({
      setFilter(next: Filter) {
        setJustSaved(undefined);
        setFilter(next);
      },
      setQuery(next: string) {
        setJustSaved(undefined);
        setQuery(next);
      },
    }),
    [],
  );
  return {
    slips,
    drafts: drafts.filter(
      draft => !draft.savedDate || !byId(slips).has(draft.id),
    ),
    filter,
    ...setters,
    searchKey,
    search: searching ? search : null,
    loading,
    justSaved,
    view: searching ? `${type} ${query}` : `${type} ${month}`,
  };
}
