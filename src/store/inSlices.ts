import type {Steps} from '@/domain/copying/steps';

/** With the step that overruns it, this leaves half of a frame for drawing. */
const SLICE_MS = 6;
/** The first slice holds up the keystroke that starts the work. */
const FIRST_SLICE_MS = 1;

export interface Watcher<Result> {
  /** Each time the work gives way to the screen. */
  paused?(): void;
  done(result: Result): void;
  failed(error: unknown): void;
}

/** Does the first slice at once and the rest between frames. Returns the way to stop it. */
export function runInSlices<Result>(
  steps: Steps<Result>,
  watcher: Watcher<Result>,
): () => void {
  let stopped = false;
  async function run(): Promise<void> {
    for (let slice = FIRST_SLICE_MS; !stopped; slice = SLICE_MS) {
      const until = performance.now() + slice;
      let step = steps.next();
      while (!step.done && !step.value && performance.now() < until) {
        step = steps.next();
      }
      if (step.done) {
        return watcher.done(step.value);
      }
      watcher.paused?.();
      await step.value;
      await new Promise<void>(resolve => setTimeout(resolve));
    }
  }
  run().catch(error => stopped || watcher.failed(error));
  return () => {
    stopped = true;
  };
}
