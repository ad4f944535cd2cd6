import type {ClaimBooks} from './exclusiveUse';

/** Long enough for the page before a reload to let go. */
const WAIT_MS = 1000;
const claims = new Map<string, Promise<boolean>>();

/** The lock is held until the tab closes. */
const request: ClaimBooks = name =>
  new Promise(resolve => {
    navigator.locks
      .request(name, {signal: AbortSignal.timeout(WAIT_MS)}, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => {
        claims.delete(name);
        resolve(false);
      });
  });

/** Callers share one request, or a tab would wait on itself. */
export const claimBooks: ClaimBooks = name => {
  const claim = claims.get(name) ?? request(name);
  claims.set(name, claim);
  return claim;
};
