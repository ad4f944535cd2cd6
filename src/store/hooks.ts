import {useCallback, useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {storedMonthsIn, unloaded, type Books} from '@/domain/books';
import type {Day, Period} from '@/domain/calendar';
import type {Chart} from '@/domain/chart/account';
import {problemOf, type Problem} from '@/domain/problem';
import type {Services} from '@/services/services';
import {loadMonths} from './commit';
import {selectBooks, type Dispatch, type State} from './state';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();

/** One part of the books; the component redraws only when that part is replaced. */
export const useBooksPart = <Name extends keyof Books>(
  name: Name,
): Books[Name] => useAppSelector(state => selectBooks(state)[name]);

export const useToday = (): Day => useAppSelector(state => state.status.today);

export function useChart(): Chart {
  const accounts = useBooksPart('accounts');
  const subAccounts = useBooksPart('subAccounts');
  return useMemo(() => ({accounts, subAccounts}), [accounts, subAccounts]);
}

/** For handlers: the latest books, without redrawing when they change. */
export function useGetBooks(): () => Books {
  const store = useStore<State>();
  return useCallback(() => selectBooks(store.getState()), [store]);
}

export function useServices(): Services {
  const dispatch = useAppDispatch();
  return useMemo(
    () => dispatch((_dispatch, _getState, context) => context),
    [dispatch],
  );
}

export interface Loading {
  ready: boolean;
  problem: Problem | null;
  retry(): void;
}

/** Loads the months of a period that are still on disk. */
export function useMonthsLoaded(period: Period): Loading {
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  const [problem, setProblem] = useState<Problem | null>(null);
  const {from, to} = period;
  const ready = useAppSelector(state => {
    const books = selectBooks(state);
    return unloaded(books, storedMonthsIn(books, period)).length === 0;
  });
  const retry = useCallback(() => {
    setProblem(null);
    dispatch(loadMonths(storedMonthsIn(getBooks(), {from, to}))).catch(error =>
      setProblem(problemOf(error)),
    );
  }, [dispatch, getBooks, from, to]);
  useEffect(retry, [retry, ready]);
  return {ready, problem, retry};
}
