import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {device} from './device';
import {claimBooks} from './device/exclusiveUse';
import {deviceLanguage} from './device/locale';
import {includeInSystemBackup} from './device/systemBackup';
import {createFirmApi} from './firmApi/createFirmApi';
import type {Services} from './services';

export function realServices(storageName = 'books'): Services {
  // A named instance: the default export is capped at 6 MB and not atomic on iOS.
  const keyValues = createAsyncStorage(storageName);
  // The books open whether or not this works, and each start tries again.
  includeInSystemBackup(keyValues, storageName).catch(() => {});
  return {
    keyValues,
    claimBooks: () => claimBooks(storageName),
    now: () => new Date(),
    deviceLanguage,
    device,
    createFirmApi,
  };
}
