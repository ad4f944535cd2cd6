import {newId} from '@/domain/id';
import {checkJournalSize, layoutOf} from '@/domain/journalFile/readJournal';
import {TEMP_FOLDER, type Files, type PickedFile} from './device/types';

const READ_BYTES = 512 * 1024;

/** Refuses a file that is too large, or of another kind, before reading much of it. */
export async function readPickedJournal(
  files: Files,
  picked: PickedFile,
  stopIfCancelled: () => void,
): Promise<Uint8Array> {
  checkJournalSize(picked.size ?? 0);
  const path = `${TEMP_FOLDER}/${newId()}`;
  try {
    await picked.copyTo(path);
    const size = (await files.size(path)) ?? 0;
    checkJournalSize(size);
    const bytes = new Uint8Array(size);
    for (let at = 0; at < size; at += READ_BYTES) {
      stopIfCancelled();
      const part = await files.read(path, at, READ_BYTES);
      if (at === 0) {
        layoutOf(part);
      }
      bytes.set(part, at);
    }
    return bytes;
  } finally {
    await files.remove(path);
  }
}
