import type {ClaimBooks} from './exclusiveUse';

/** Long enough for the page before a reload to let go. */
const WAIT_MS = 1000;
const held = new Set<string>();

/** The lock is held until the tab closes. */
export const claimBooks: ClaimBooks = async name =>
  held.has(name) ||
  new Promise(resolve => {
    navigator.locks
      .request(name, {signal: AbortSignal.timeout(WAIT_MS)}, () => {
        held.add(name);
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
