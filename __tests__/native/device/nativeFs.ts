import {createHash} from 'node:crypto';
import * as disk from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Platform} from 'react-native';

/**
 * Stands in for @dr.pogodin/react-native-fs on a real folder, with the habits
 * of its Kotlin and Objective-C sources.
 */
export const root = disk.mkdtempSync(join(tmpdir(), 'voucher 端末 '));
export const DocumentDirectoryPath = join(root, 'Documents');
export const LibraryDirectoryPath = join(root, 'Library');
export const CachesDirectoryPath = join(root, 'Caches');
export const MainBundlePath = join(__dirname, '../../../src/assets/fonts');
export const state = {full: false, excludedFromBackup: new Set()};

export function reset() {
  state.full = false;
  state.excludedFromBackup.clear();
  for (const folder of [DocumentDirectoryPath, CachesDirectoryPath]) {
    disk.rmSync(folder, {recursive: true, force: true});
    disk.mkdirSync(folder);
  }
}

const ios = () => Platform.OS === 'ios';

const writing = write => async (path, base64) => {
  if (state.full) {
    throw new Error(
      ios()
        ? `ENOENT: no such file or directory, open '${path}'`
        : 'write failed: ENOSPC (No space left on device)',
    );
  }
  write(path, Buffer.from(base64, 'base64'));
};
export const writeFile = writing(disk.writeFileSync);
export const appendFile = writing(disk.appendFileSync);

const transferring = transfer => async (from, to) => {
  if (ios() && disk.existsSync(to)) {
    throw new Error('An item with the same name already exists');
  }
  transfer(from, to);
};
export const moveFile = transferring(disk.renameSync);
export const copyFile = transferring(disk.copyFileSync);

export async function read(path, length, position) {
  const bytes = disk.readFileSync(path);
  if (!ios() && length > 0 && position >= bytes.length) {
    throw new Error('NegativeArraySizeException');
  }
  const end = ios() && length === 0 ? undefined : position + length;
  return bytes.subarray(position, end).toString('base64');
}

export async function unlink(path) {
  disk.rmSync(path, {recursive: true});
}

export async function mkdir(path, options) {
  disk.mkdirSync(path, {recursive: true});
  const excluded = options?.NSURLIsExcludedFromBackupKey;
  if (ios() && excluded !== undefined) {
    state.excludedFromBackup[excluded ? 'add' : 'delete'](path);
  }
}

export const exists = async path => disk.existsSync(path);
export const stat = async path => disk.statSync(path);
export const readFile = async path => disk.readFileSync(path, 'base64');
export const readFileAssets = path =>
  readFile(join(MainBundlePath, '..', path));
export const getFSInfo = async () => ({
  freeSpace: state.full && ios() ? 4096 : 2 ** 33,
});

export const readDir = async path =>
  disk.readdirSync(path, {withFileTypes: true}).map(entry => ({
    name: entry.name,
    path: join(path, entry.name),
    size: disk.statSync(join(path, entry.name)).size,
    isFile: () => entry.isFile(),
  }));

export const hash = async (path, algorithm) =>
  createHash(algorithm).update(disk.readFileSync(path)).digest('hex');
