import {useEffect, useRef, useState} from 'react';

export interface Running {
  label: string;
  /** From 0 to 1. */
  done: number;
}

interface Job {
  signal: AbortSignal;
  onProgress(done: number): void;
}

/** Long work with a progress bar and Cancel. Leaving the screen cancels it too. */
export function useJob(): {
  running: Running | undefined;
  start<Result>(
    label: string,
    work: (job: Job) => Promise<Result>,
  ): Promise<Result>;
  cancel(): void;
} {
  const stopper = useRef<AbortController>(undefined);
  const [label, setLabel] = useState<string>();
  // Whole per cents, so that most reports redraw nothing.
  const [percent, setPercent] = useState(0);
  useEffect(() => () => stopper.current?.abort(), []);
  return {
    running: label === undefined ? undefined : {label, done: percent / 100},
    start(shown, work) {
      stopper.current = new AbortController();
      setLabel(shown);
      setPercent(0);
      return work({
        signal: stopper.current.signal,
        onProgress: done => setPercent(Math.floor(done * 100)),
      }).finally(() => setLabel(undefined));
    },
    cancel: () => stopper.current?.abort(),
  };
}
