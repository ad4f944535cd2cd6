import {ownName} from './storageName.web';
import type {Keychain} from './types';

const key = () => ownName('token');

export const keychain: Keychain = {
  get: async () => localStorage.getItem(key()),
  set: async token => localStorage.setItem(key(), token),
  clear: async () => localStorage.removeItem(key()),
};
