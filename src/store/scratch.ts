import {memo} from '@/domain/memo';
import {TEMP_FOLDER} from '@/services/device/types';
import type {Context, Thunk} from './state';

// Once for a store: Android can mount the app again while an import or a backup runs.
const clearOnce = memo(async ({claimBooks, device}: Context) => {
  // In a second tab, the scratch files are the first tab's work in progress.
  if (await claimBooks()) {
    await device.files.remove(TEMP_FOLDER);
  }
});

/** Removes what an earlier run left behind, which may be a backup of gigabytes. */
export const clearScratch = (): Thunk => (_dispatch, _getState, context) =>
  clearOnce(context).catch(() => {});
