import {storedMonths, unloaded} from '@/domain/books';
import {problemOf, type Problem} from '@/domain/problem';
import {
  findFiledBy,
  withoutReceipt,
  withReceipt,
  withRotation,
  type Filed,
} from '@/domain/receipts/gallery';
import {shownName} from '@/domain/receipts/importRules';
import type {Receipt, Rotation} from '@/domain/receipts/receipt';
import type {PickedFile} from '@/services/device/types';
import {
  hasIdenticalFile,
  receiptSizes,
  removeFiles,
  takeIn,
} from '@/services/receipts/receiptFiles';
import {nullIfDamaged} from '@/services/storage/values';
import {commit, loadMonths} from './commit';
import {selectBooks, type Thunk} from './state';

/** A file that is already in the books. It waits for `keepReceipt` or `dropReceipt`. */
export interface Duplicate {
  staged: Receipt;
  existing: Filed;
}

export interface Imported {
  added: Receipt[];
  refused: {name: string; problem: Problem}[];
  duplicates: Duplicate[];
}

export interface Progress {
  number: number;
  total: number;
}

/** Stores the file alone, for the user to see before `keepReceipt` or `dropReceipt`. */
export const stageReceipt =
  (file: PickedFile, source: Receipt['source']): Thunk<Promise<Receipt>> =>
  (_dispatch, _getState, {device, now}) =>
    takeIn(device, file, {source, capturedAt: now().toISOString()});

export const keepReceipt = (receipt: Receipt) =>
  commit(books => withReceipt(books, receipt));

export const dropReceipt =
  (receipt: Receipt): Thunk =>
  (_dispatch, _getState, {device}) =>
    removeFiles(device, receipt);

export const rotateReceipt = (id: string, rotation: Rotation) =>
  commit(books => withRotation(books, id, rotation));

/** Months are read from disk only when a file shows that one of them holds the same receipt. */
const findSameReceipt =
  (
    staged: Receipt,
    earlierFiles: ReadonlyMap<string, number>,
  ): Thunk<Promise<Filed | undefined>> =>
  async (dispatch, getState, {device}) => {
    const books = () => selectBooks(getState());
    const find = () =>
      findFiledBy(books(), ({sha256}) => sha256 === staged.sha256);
    let found = find();
    if (
      !found &&
      (await hasIdenticalFile(device.files, earlierFiles, staged))
    ) {
      const onDisk = unloaded(books(), storedMonths(books()));
      while (!found && onDisk.length > 0) {
        await dispatch(loadMonths(onDisk.splice(-1))).catch(nullIfDamaged);
        found = find();
      }
    }
    return found;
  };

/** Each file goes in, is refused, or is held back as a duplicate on its own. */
export const importScans =
  (
    files: readonly PickedFile[],
    onProgress?: (progress: Progress) => void,
  ): Thunk<Promise<Imported>> =>
  async (dispatch, _getState, {device}) => {
    const imported: Imported = {added: [], refused: [], duplicates: []};
    let earlierFiles: Map<string, number> | undefined;
    for (const [index, file] of files.entries()) {
      onProgress?.({number: index + 1, total: files.length});
      let staged: Receipt | undefined;
      try {
        earlierFiles ??= await receiptSizes(device.files);
        staged = await dispatch(stageReceipt(file, 'scan'));
        const existing = await dispatch(findSameReceipt(staged, earlierFiles));
        if (existing) {
          imported.duplicates.push({staged, existing});
        } else {
          await dispatch(keepReceipt(staged));
          imported.added.push(staged);
        }
      } catch (error) {
        if (staged) {
          await dispatch(dropReceipt(staged));
        }
        const name = shownName(file.name);
        imported.refused.push({name, problem: problemOf(error)});
      }
    }
    return imported;
  };

/** The record goes first, so that none is ever left without its file. */
export const deleteReceipt =
  (receipt: Receipt): Thunk =>
  async dispatch => {
    await dispatch(commit(books => withoutReceipt(books, receipt.id)));
    await dispatch(dropReceipt(receipt));
  };
