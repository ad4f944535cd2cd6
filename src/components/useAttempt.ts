import {useCallback, useRef, useState} from 'react';
import {useWords} from '../i18n/useWords';
import {useToast} from './Toast';

export interface Attempt {
  /** Runs the job unless one is running, so a double tap does it once. */
  run(job: () => unknown): Promise<void>;
  busy: boolean;
  /** Why the last job failed, in words. */
  error: string | undefined;
}

/** For a form: the failure is the caller's to show beside what was typed. */
export function useAttempt(): Attempt {
  const {explain} = useWords();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const run = useCallback(async (job: () => unknown) => {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      await job();
    } catch (error) {
      setFailure(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }, []);
  return {
    run,
    busy,
    error: failure === undefined ? undefined : explain(failure),
  };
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
