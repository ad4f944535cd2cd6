import {keepingNumbers} from '@/domain/backup/contents';
import {countersAfter} from '@/domain/slips/numbering';
import {reached, stretchOf, type Job} from '@/services/backup/job';
import {ReceiptSwap} from '@/services/backup/receiptSwap';
import {
  stageBackup,
  stagedSlips,
  type StagedBackup,
} from '@/services/backup/stageBackup';
import type {PickedFile} from '@/services/device/types';
import type {MonthsWriter} from '@/services/storage/bookStorage';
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
  async (dispatch, _getState, {device: {files}, storage}) => {
    const {folder, months, outline, createdAt} = backup;
    const receipts = new ReceiptSwap(files, backup);
    const fill = async (next: MonthsWriter) => {
      const present = await storage.salvageNumbering();
      const documents = {...keepingNumbers(backup.documents, present)};
      for (const [at, month] of months.entries()) {
        const slips = await stagedSlips(files, folder, month);
        await next.addMonths({[month]: slips});
        documents.counters = countersAfter(documents, slips);
        reached(stretchOf(job, 0, 0.7), at + 1, months.length);
      }
      await next.addSummaries(backup.lostMonths);
      await receipts.bringIn(stretchOf(job, 0.7, 1));
      return documents;
    };
    try {
      await dispatch(replaceBooks(fill, () => receipts.settle()));
      dispatch(backupNoted({businessId: outline.businessId, at: createdAt}));
      dispatch(editNoted(null));
    } catch (error) {
      await receipts.takeBack().catch(() => {});
      throw error;
    } finally {
      await dispatch(clearAway(backup));
    }
  };
