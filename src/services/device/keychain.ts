import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Keychain} from './types';

const service = 'jp.bookkeepingvoucher.token';

export const keychain: Keychain = {
  async get() {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },

  async set(token) {
    const stored = await setGenericPassword('token', token, {
      service,
      // Readable while a send finishes behind the lock screen, and never copied to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!stored) {
      throw new Error('The keychain did not store the token');
    }
  },

  async clear() {
    await resetGenericPassword({service});
  },
};
