import * as fs from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import type {KeyValueStore} from '../storage/keyValueStore';

/**
 * Puts the books into iCloud's backups and into a transfer to a new device.
 * AsyncStorage tries to take its folder out of them whenever it opens the
 * database, so this opens it first. Android's rules are in `res/xml`.
 */
export async function includeInSystemBackup(
  store: KeyValueStore,
  storageName: string,
): Promise<void> {
  if (Platform.OS !== 'ios') {
    return;
  }
  await store.getMany(['']);
  const support = `${fs.LibraryDirectoryPath}/Application Support`;
  // The folder between is named after the bundle, which whoever signs the app may rename.
  for (const {path} of await fs.readDir(support)) {
    const folder = `${path}/async-storage/databases/${storageName}`;
    if (await fs.exists(folder)) {
      await fs.mkdir(folder, {NSURLIsExcludedFromBackupKey: false});
    }
  }
}
