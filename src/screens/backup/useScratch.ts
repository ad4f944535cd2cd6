import {useEffect, useState} from 'react';
import {problemOf, type Problem} from '@/domain/problem';
import type {Job} from '@/services/backup/job';
import {clearAway} from '@/store/backup';
import {useAppDispatch} from '@/store/hooks';
import type {Thunk} from '@/store/state';

/** Whole percents, so that the bar is redrawn a hundred times at most. */
export const toPercent = (fraction: number): number =>
  Math.floor(fraction * 100);

export interface Scratch<Result> {
  result?: Result;
  problem?: Problem;
  percent: number;
}

/**
 * Runs work that leaves a folder of files, for as long as its component is
 * mounted: leaving cancels the work and removes the files.
 */
export function useScratch<Result extends {folder: string}>(
  start: (job: Job) => Thunk<Promise<Result>>,
): Scratch<Result> {
  const dispatch = useAppDispatch();
  const [percent, setPercent] = useState(0);
  const [end, setEnd] = useState<Omit<Scratch<Result>, 'percent'>>({});
  useEffect(() => {
    const controller = new AbortController();
    const work = dispatch(
      start({
        signal: controller.signal,
        onProgress: fraction => setPercent(toPercent(fraction)),
      }),
    );
    work.then(
      result => setEnd({result}),
      error => setEnd({problem: problemOf(error)}),
    );
    return () => {
      controller.abort();
      work.then(
        result => dispatch(clearAway(result)),
        () => {},
      );
    };
  }, [dispatch, start]);
  return {...end, percent};
}
