import * as fs from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';
import {Refusal} from '@/domain/problem';
import {
  absolute,
  erase,
  explainWrite,
  fromUri,
  moveIn,
  parentOf,
  toUri,
} from './disk';
import {safeFileName} from './fileName';
import {files} from './files';
import type {FileDialogs, Outcome, OutgoingFile, PickedFile} from './types';

async function unlessCancelled<T>(asking: Promise<T>): Promise<T | null> {
  try {
    return await asking;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

const toPicked = ({uri, name, size}: DocumentPickerResponse): PickedFile => ({
  name: name ?? uri.slice(uri.lastIndexOf('/') + 1),
  size,
  async copyTo(path) {
    const [copy] = await keepLocalCopy({
      files: [{uri, fileName: 'picked'}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'success') {
      const cached = fromUri(copy.localUri);
      return moveIn(cached, path).finally(() => erase(parentOf(cached)));
    }
    // Android reports an empty file as a failed copy.
    if (copy.copyError.startsWith('No data was copied')) {
      return files.write(path, new Uint8Array());
    }
    throw await explainWrite(
      new Refusal('device.unreadable', {detail: copy.copyError}),
    );
  },
});

/**
 * A copy under the name that the user is to see, in the one folder that Android
 * lets other apps read. It lasts until the next, since they read it in their own time.
 */
async function namedCopy({path, name}: OutgoingFile): Promise<string> {
  const folder = `${fs.CachesDirectoryPath}/outgoing`;
  const copy = `${folder}/${safeFileName(name)}`;
  try {
    await erase(folder);
    await fs.mkdir(folder);
    await fs.copyFile(absolute(path), copy);
  } catch (error) {
    throw await explainWrite(error);
  }
  return toUri(copy);
}

async function openShareSheet(options: ShareOptions): Promise<Outcome> {
  const {success} = await Share.open({...options, failOnCancel: false});
  return success ? 'done' : 'cancelled';
}

export const fileDialogs: FileDialogs = {
  async pickScans() {
    const chosen = await unlessCancelled(
      pick({type: [types.images, types.pdf], allowMultiSelection: true}),
    );
    return chosen?.map(toPicked) ?? [];
  },

  async pickFile() {
    const chosen = await unlessCancelled(pick());
    return chosen && toPicked(chosen[0]);
  },

  async save(file) {
    const source = await files.uri(file.path);
    // iOS ignores `fileName`; its copy is a clone that takes no space.
    const uri = Platform.OS === 'ios' ? await namedCopy(file) : source;
    const saved = await unlessCancelled(
      saveDocuments({
        sourceUris: [uri],
        fileName: safeFileName(file.name),
        mimeType: file.mime,
        copy: true,
      }),
    );
    if (saved?.[0].error) {
      throw new Refusal('device.notSaved', {detail: saved[0].error});
    }
    return saved ? 'done' : 'cancelled';
  },

  share: async file =>
    openShareSheet({url: await namedCopy(file), type: file.mime}),

  shareText: message => openShareSheet({message}),
};
