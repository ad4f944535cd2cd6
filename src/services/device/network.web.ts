import type {Network} from './types';

export const network: Network = {
  isConnected: async () => navigator.onLine,
  subscribe(listener) {
    const stop = new AbortController();
    for (const event of ['online', 'offline']) {
      addEventListener(event, () => listener(navigator.onLine), {
        signal: stop.signal,
      });
    }
    return () => stop.abort();
  },
};
