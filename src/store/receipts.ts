import {problemOf, type Problem} from '@/domain/problem';
import {withoutReceipt, withReceipt} from '@/domain/receipts/gallery';
import {shownName} from '@/domain/receipts/importRules';
import type {Receipt} from '@/domain/receipts/receipt';
import type {PickedFile} from '@/services/device/types';
import {removeFiles, takeIn} from '@/services/receipts/receiptFiles';
import {commit} from './commit';
import type {Thunk} from './state';

export interface Imported {
  added: Receipt[];
  refused: {name: string; problem: Problem}[];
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

const importScan =
  (file: PickedFile): Thunk<Promise<Receipt>> =>
  async dispatch => {
    const receipt = await dispatch(stageReceipt(file, 'scan'));
    try {
      await dispatch(keepReceipt(receipt));
    } catch (error) {
      await dispatch(dropReceipt(receipt));
      throw error;
    }
    return receipt;
  };

/** Each file goes in or is refused on its own. */
export const importScans =
  (
    files: readonly PickedFile[],
    onProgress?: (progress: Progress) => void,
  ): Thunk<Promise<Imported>> =>
  async dispatch => {
    const {added, refused}: Imported = {added: [], refused: []};
    for (const [index, file] of files.entries()) {
      onProgress?.({number: index + 1, total: files.length});
      try {
        added.push(await dispatch(importScan(file)));
      } catch (error) {
        refused.push({name: shownName(file.name), problem: problemOf(error)});
      }
    }
    return {added, refused};
  };

/** The record goes first, so that none is ever left without its file. */
export const deleteReceipt =
  (receipt: Receipt): Thunk =>
  async dispatch => {
    await dispatch(commit(books => withoutReceipt(books, receipt.id)));
    await dispatch(dropReceipt(receipt));
  };
