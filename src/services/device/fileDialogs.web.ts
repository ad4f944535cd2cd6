import {detailOf, Refusal} from '@/domain/problem';
import {blobAt} from './blobStore.web';
import {safeFileName} from './fileName';
import {writeBlob} from './files.web';
import type {FileDialogs, Outcome, OutgoingFile, PickedFile} from './types';

/** A download goes on reading its URL after the click. */
const DOWNLOAD_GRACE_MS = 10 * 60 * 1000;

export const toPicked = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  copyTo: path =>
    // A slice is stored as bytes, where a File could stay a link to the original.
    writeBlob(path, file.slice()).catch(error => {
      throw error instanceof Refusal
        ? error
        : new Refusal('device.unreadable', {detail: detailOf(error)});
    }),
});

function choose(options: {accept?: string; multiple?: boolean}) {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', hidden: true, ...options});
  document.body.append(input);
  return new Promise<PickedFile[]>(resolve => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(toPicked));
      input.remove();
    };
    input.click();
  });
}

async function download({path, name, mime}: OutgoingFile): Promise<Outcome> {
  const href = URL.createObjectURL(
    new Blob([await blobAt(path)], {type: mime}),
  );
  const link = document.createElement('a');
  Object.assign(link, {href, download: safeFileName(name)}).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  return 'done';
}

export const fileDialogs: FileDialogs = {
  pickScans: () =>
    choose({accept: 'image/*,.heic,.heif,application/pdf', multiple: true}),
  pickFile: async () => (await choose({}))[0] ?? null,
  save: download,
  share: download,
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
