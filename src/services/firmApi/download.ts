import {newId} from '@/domain/id';
import {TEMP_FOLDER, type Files} from '../device/types';
import type {FirmApi} from './firmApi';

/** Stores a receipt file from the server, whole or not at all. */
export async function downloadTo(
  api: FirmApi,
  files: Files,
  key: string,
  path: string,
  signal?: AbortSignal,
): Promise<void> {
  const staged = `${TEMP_FOLDER}/${newId()}`;
  await files.write(staged, (await api.media(key, signal)).bytes);
  await files.move(staged, path);
}
