import {randomBytes, randomUUID} from 'node:crypto';
import {
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {splitMediaKey} from '@/domain/api/media';

export type MediaFolder = Awaited<ReturnType<typeof openMediaFolder>>;

/** As large as a receipt, and random, since a file system may compress. */
const TRIAL_BYTES = randomBytes(256 * 1024);

/** Makes a rename outlive a power cut. Windows cannot open a folder for this. */
async function syncFolder(path: string): Promise<void> {
  if (process.platform !== 'win32') {
    const folder = await open(path, 'r');
    await folder.sync().finally(() => folder.close());
  }
}

const statOf = (path: string) =>
  stat(path).catch(error => {
    if (error.code !== 'ENOENT') {
      throw error;
    }
  });

/**
 * Files stand at `BUSINESS-ID/SHA-256`. Each is written under `incoming/` and
 * renamed once whole, so it is complete or absent. Processes may share the folder.
 */
export async function openMediaFolder(root: string) {
  const incoming = join(root, 'incoming');
  await mkdir(incoming, {recursive: true, mode: 0o700});

  function pathOf(key: string): string {
    const {businessId, sha256} = splitMediaKey(key);
    return join(root, businessId, sha256);
  }

  return {
    /** Undefined when there is no such file. */
    sizeOf: async (key: string) => (await statOf(pathOf(key)))?.size,

    read: async (key: string) => (await open(pathOf(key))).createReadStream(),

    /** Writes `chunks` aside, and lets `decide` give them a key. Keeps nothing otherwise. */
    async receive(
      chunks: AsyncIterable<Uint8Array>,
      decide: (keepAs: (key: string) => Promise<void>) => Promise<void>,
    ): Promise<void> {
      const partial = join(incoming, randomUUID());
      try {
        const file = await open(partial, 'wx', 0o600);
        await writeFile(file, chunks)
          .then(() => file.sync())
          .finally(() => file.close());
        await decide(async key => {
          const path = pathOf(key);
          await mkdir(dirname(path), {recursive: true, mode: 0o700});
          await rename(partial, path);
          await Promise.all([dirname(path), root].map(syncFolder));
        });
      } finally {
        await rm(partial, {force: true});
      }
    },

    /** Rejects when the disk is full, over its quota or read-only. */
    async tryWriting(): Promise<void> {
      const trial = join(incoming, randomUUID());
      await writeFile(trial, TRIAL_BYTES).finally(() =>
        rm(trial, {force: true}),
      );
    },

    /** Removes what killed processes left behind. */
    async sweep(before: number): Promise<void> {
      for (const name of await readdir(incoming)) {
        const path = join(incoming, name);
        if (((await statOf(path))?.mtimeMs ?? before) < before) {
          await rm(path, {force: true});
        }
      }
    },
  };
}
