import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {device} from './device';
import {claimBooks} from './device/exclusiveUse';
import {deviceLanguage} from './device/locale';
import {createFirmApi} from './firmApi/createFirmApi';
import type {Services} from './services';

export const realServices = (storageName = 'books'): Services => ({
  // A named instance: the default export is capped at 6 MB and not atomic on iOS.
  keyValues: createAsyncStorage(storageName),
  claimBooks: () => claimBooks(storageName),
  now: () => new Date(),
  deviceLanguage,
  device,
  createFirmApi,
});
