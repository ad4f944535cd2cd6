import type {KeyValueStore} from '../storage/keyValueStore';

/** A browser has no backup that a page could join. */
export const includeInSystemBackup: (
  store: KeyValueStore,
  storageName: string,
) => Promise<void> = async () => {};
