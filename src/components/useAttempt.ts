import {useCallback, useRef, useState} from 'react';
import {useWords} from '@/i18n/useWords';
import {useToast} from './Toast';

export interface Attempt {
  /** Runs the job unless one is running, so a double tap does it once. */
  run(job: () => unknown): Promise<void>;
  /** Why the last job failed, in words. */
  error: string | undefined;
}

/** For a job too quick for a spinner: it redraws its user only if it fails. */
export function useQuickAttempt(): Attempt {
  const {explain} = useWords();
  const running = useRef(false);
  const [failure, setFailure] = useState<unknown>();
  const run = useCallback(async (job: () => unknown) => {
    if (running.current) {
      return;
    }
    running.current = true;
    setFailure(undefined);
    try {
      await job();
    } catch (error) {
      // A 401 brings up the sign-in form, which says so itself. Kept here, the words would outlive their cause.
      const {code, status} = (error ?? {}) as {code?: string; status?: number};
      if (code !== 'api.signInNeeded' || status !== 401) {
        setFailure(error);
      }
    } finally {
      running.current = false;
    }
  }, []);
  return {run, error: failure === undefined ? undefined : explain(failure)};
}

/** For a form: the failure is the caller's to show beside what was typed. */
export function useAttempt(): Attempt & {busy: boolean} {
  const {run: once, error} = useQuickAttempt();
  const [busy, setBusy] = useState(false);
  const run = useCallback(
    (job: () => unknown) =>
      once(async () => {
        setBusy(true);
        try {
          await job();
        } finally {
          setBusy(false);
        }
      }),
    [once],
  );
  return {run, busy, error};
}

/** For a one-tap action: a failure is shown as a toast. */
export function useReported(): (job: () => unknown) => Promise<void> {
  const {explain} = useWords();
  const toast = useToast();
  return useCallback(
    async job => {
      try {
        await job();
      } catch (error) {
        toast({text: explain(error), failed: true});
      }
    },
    [explain, toast],
  );
}
