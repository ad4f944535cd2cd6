import {startTransition, useEffect, useState} from 'react';
import type {Books} from '@/domain/books';
import type {Sought} from '@/domain/copying/search';
import {searchSlips, type Found} from '@/store/copying';
import {useAppDispatch} from '@/store/hooks';

const PAGE = 100;
const SCREENFUL = 15;
const REDRAW_MS = 200;
const NOTHING_YET: Found = {slips: [], repeats: [], hidden: 0, done: false};

export interface Search extends Found {
  /** How many rows to give the list. */
  shown: number;
  showMore(): void;
  retry(): void;
}

/**
 * Follows the query and the books; null searches nothing. The last results
 * stay until the next fill a screen, so that typing does not flicker.
 */
export function useSearch(
  {summaries, oldBooks, accounts, subAccounts}: Books,
  query: string | null,
  {only, groupsRepeats}: Omit<Sought, 'query'>,
): Search {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState(NOTHING_YET);
  const [pages, setPages] = useState({query, n: 1});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    if (query === null) {
      return setFound(NOTHING_YET);
    }
    let drawn = performance.now();
    let filled = false;
    return dispatch(
      searchSlips({query, only, groupsRepeats}, next => {
        const fills = next.slips.length >= SCREENFUL;
        if (
          next.done ||
          fills !== filled ||
          performance.now() - drawn > REDRAW_MS
        ) {
          [drawn, filled] = [performance.now(), fills];
          startTransition(() => setFound(next));
        }
      }),
    );
  }, [
    dispatch,
    query,
    only,
    groupsRepeats,
    summaries,
    oldBooks,
    accounts,
    subAccounts,
    attempt,
  ]);
  const n = pages.query === query ? pages.n : 1;
  return {
    ...found,
    shown: n * PAGE,
    showMore: () =>
      found.slips.length > n * PAGE && setPages({query, n: n + 1}),
    retry: () => setAttempt(attempt + 1),
  };
}
