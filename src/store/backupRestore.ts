import {keepingNumbers} from '@/domain/backup/contents';
import {asRestored} from '@/domain/sending/restored';
import {reached, stretchOf, type Job} from '@/services/backup/job';
import {ReceiptSwap} from '@/services/backup/receiptSwap';
import {
  stageBackup,
  stagedBooks,
  type StagedBackup,
} from '@/services/backup/stageBackup';
import type {PickedFile} from '@/services/device/types';
import {copyMonths} from '@/services/storage/booksSource';
import type {MonthsWriter} from '@/services/storage/newBooks';
import {clearAway, inScratchFolder} from './backup';
import {backupNoted, editNoted} from './backupSlice';
import {replaceBooks} from './opening';
import type {Thunk} from './state';

/** Checks the whole file and changes nothing. Follow it with `restoreBackup` or `clearAway`. */
export const examineBackup =
  (picked: PickedFile, job: Job = {}): Thunk<Promise<StagedBackup>> =>
  (dispatch, _getState, {device}) =>
    dispatch(
      inScratchFolder(folder => stageBackup(device.files, picked, folder, job)),
    );

/** All or nothing. Either way it uses the staged files up. */
export const restoreBackup =
  (backup: StagedBackup, job: Job = {}): Thunk =>
  async (dispatch, _getState, {device: {files}, storage, now}) => {
    const receipts = new ReceiptSwap(files, backup);
    const fill = async (next: MonthsWriter) => {
      const present = await storage.salvageNumbering();
      const source = {
        ...stagedBooks(files, backup),
        documents: keepingNumbers(backup.documents, present),
      };
      const documents = await copyMonths(source, next, fraction =>
        reached(stretchOf(job, 0, 0.7), fraction, 1),
      );
      await receipts.bringIn(stretchOf(job, 0.7, 1));
      return {...documents, ...asRestored(documents)};
    };
    try {
      await dispatch(replaceBooks(fill, () => receipts.settle()));
      // The books are the backup's at this moment, even if its clock was fast.
      const [at] = [backup.createdAt, now().toISOString()].sort();
      dispatch(backupNoted({businessId: backup.outline.businessId, at}));
      dispatch(editNoted(null));
    } catch (error) {
      await receipts.takeBack().catch(() => {});
      throw error;
    } finally {
      await dispatch(clearAway(backup));
    }
  };
