import {useEffect, useEffectEvent, useRef} from 'react';
import {AppState} from 'react-native';
import {useReported} from '@/components/useAttempt';
import type {CopyGrid} from '@/domain/copyGrid/grid';
import {keepGrid} from '@/store/copying';
import {useAppDispatch} from '@/store/hooks';

const DELAY_MS = 250;

/**
 * Stores the grid soon after each change, and at once when the screen or the
 * app is left. Returns the way to run a job after which it is stored no more.
 */
export function useGridKeeping(
  grid: CopyGrid,
): <Result>(job: () => Promise<Result>) => Promise<Result> {
  const dispatch = useAppDispatch();
  const reported = useReported();
  const stored = useRef<CopyGrid>(undefined);
  const stopped = useRef(false);
  const flush = useEffectEvent(() => {
    if (!stopped.current && stored.current !== grid) {
      stored.current = grid;
      void reported(() => dispatch(keepGrid(grid)));
    }
  });
  useEffect(() => {
    const timer = setTimeout(() => flush(), stored.current ? DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [grid]);
  useEffect(() => {
    const appState = AppState.addEventListener('change', () => flush());
    return () => {
      appState.remove();
      flush();
    };
  }, []);
  return async job => {
    stopped.current = true;
    try {
      return await job();
    } catch (error) {
      stopped.current = false;
      throw error;
    }
  };
}
