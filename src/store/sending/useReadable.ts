import {useEffect, useMemo, useState} from 'react';
import type {Books} from '@/domain/books';
import {problemOf, type Problem} from '@/domain/problem';
import {readablePart} from '@/domain/sending/readable';
import {useAppDispatch, useAppSelector} from '../hooks';
import {tryReading} from '../reports';
import {loadReadable} from './readable';

/** Works something out from the books without their damaged months. Keep `read` stable. */
export function useReadable<Result>(
  books: Books,
  read: (readable: Books) => Result,
): {result?: Result; problem: Problem | null; retry(): void} {
  const dispatch = useAppDispatch();
  const damagedMonths = useAppSelector(state => state.firm.damagedMonths);
  const [problem, setProblem] = useState<Problem | null>(null);
  const {result, missing} = useMemo(
    () => tryReading(readablePart(books, damagedMonths).readable, read),
    [books, damagedMonths, read],
  );
  useEffect(() => {
    if (missing && !problem) {
      dispatch(loadReadable(missing)).catch(error =>
        setProblem(problemOf(error)),
      );
    }
  }, [dispatch, missing, problem]);
  return {result, problem, retry: () => setProblem(null)};
}
