import {useCallback, useEffect, useState} from 'react';
import {findSlip, unloaded} from '@/domain/books';
import {monthOf} from '@/domain/calendar';
import {withOldSlips} from '@/domain/oldBooks/withOldSlips';
import {problemOf, type Problem} from '@/domain/problem';
import type {Slip, SlipRef} from '@/domain/slips/slip';
import {useAppDispatch, useAppSelector, type Loading} from '@/store/hooks';
import {loadPastMonths} from '@/store/oldBooks';
import {selectBooks, type State} from '@/store/state';

const pastBooks = (state: State) => withOldSlips(selectBooks(state));

/** A slip of these books or of the old ones, read from disk if need be. */
export function usePastSlip(
  ref: SlipRef,
): Loading & {source: Slip | undefined} {
  const dispatch = useAppDispatch();
  const month = monthOf(ref.date);
  const [problem, setProblem] = useState<Problem | null>(null);
  const ready = useAppSelector(
    state => unloaded(pastBooks(state), [month]).length === 0,
  );
  const source = useAppSelector(state =>
    ready ? findSlip(pastBooks(state), ref) : undefined,
  );
  const retry = useCallback(() => {
    setProblem(null);
    dispatch(loadPastMonths([month])).catch(error =>
      setProblem(problemOf(error)),
    );
  }, [dispatch, month]);
  useEffect(retry, [retry]);
  return {source, ready, problem, retry};
}
