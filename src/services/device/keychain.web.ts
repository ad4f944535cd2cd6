import type {Keychain} from './types';

const KEY = 'token';

export const keychain: Keychain = {
  get: async () => localStorage.getItem(KEY),
  set: async token => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
