import * as fs from '@dr.pogodin/react-native-fs';
import {detailOf, Refusal} from '@/domain/problem';

/** With less than this left after a failed write, the cause is the disk. */
const LOW_SPACE_BYTES = 32 * 1024 * 1024;

/** Scratch files, thumbnails and the device's mark stay out of iCloud's backups; receipts go in. */
const REBUILT_FILES = /^(tmp|thumbnails|device)\//;

export const absolute = (path: string): string =>
  `${fs.DocumentDirectoryPath}/files/${path}`;

export const toUri = (absolutePath: string): string =>
  `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;

export const fromUri = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const parentOf = (path: string): string =>
  path.slice(0, path.lastIndexOf('/'));

export async function erase(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

/** iOS words a full disk in the user's language, or as "no such file", so the free space is asked too. */
export async function explainWrite(error: unknown): Promise<unknown> {
  const full =
    detailOf(error).includes('ENOSPC') ||
    (await fs.getFSInfo()).freeSpace < LOW_SPACE_BYTES;
  return full ? new Refusal('device.full') : error;
}

export async function writeTo(
  path: string,
  write: (absolutePath: string) => Promise<void>,
): Promise<void> {
  const target = absolute(path);
  try {
    await fs.mkdir(parentOf(target), {
      NSURLIsExcludedFromBackupKey: REBUILT_FILES.test(path),
    });
    await write(target);
  } catch (error) {
    throw await explainWrite(error);
  }
}

/** Moves a file from anywhere in the app's container into its own folder. */
export const moveIn = (absolutePath: string, path: string): Promise<void> =>
  writeTo(path, async target => {
    // iOS refuses to move onto a file.
    await erase(target);
    await fs.moveFile(absolutePath, target);
  });
