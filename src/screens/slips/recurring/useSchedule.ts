import {useEffect, useState} from 'react';
import type {Books} from '@/domain/books';
import {monthOf, type Month} from '@/domain/calendar';
import {problemOf, type Problem} from '@/domain/problem';
import type {Series} from '@/domain/recurring/period';
import {useAppDispatch, useToday} from '@/store/hooks';
import {isUpToDate, lastSchedule, workOutSchedule} from '@/store/recurring';

export interface ScheduleState {
  /** Undefined until it has first been worked out. */
  series: readonly Series[] | undefined;
  /** False for a moment after a change, while `series` is still as it was before. */
  upToDate: boolean;
  problem: Problem | null;
  retry(): void;
}

/** The recurring slips and their periods, worked out again between frames whenever a slip or the day changes. */
export function useSchedule(
  {summaries, recurring, oldBooks}: Books,
  lastMonth?: Month,
): ScheduleState {
  const dispatch = useAppDispatch();
  const today = useToday();
  const through = lastMonth ?? monthOf(today);
  const [known, setKnown] = useState(() => {
    const last = dispatch(lastSchedule());
    return last?.books.recurring === recurring ? last : undefined;
  });
  const [problem, setProblem] = useState<Problem | null>(null);
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    const last = dispatch(lastSchedule());
    const books = {summaries, recurring, oldBooks};
    setProblem(null);
    return last && isUpToDate(last, {books, today, through})
      ? setKnown(last)
      : dispatch(
          workOutSchedule(through, {
            done: setKnown,
            failed: error => setProblem(problemOf(error)),
          }),
        );
  }, [dispatch, summaries, recurring, oldBooks, today, through, attempt]);
  const books = {summaries, recurring, oldBooks};
  return {
    series: known?.series,
    upToDate: !!known && isUpToDate(known, {books, today, through}),
    problem,
    retry: () => setAttempt(attempt + 1),
  };
}
