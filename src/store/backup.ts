import {outlineOf, type Outline} from '@/domain/backup/contents';
import {isBackupDue} from '@/domain/backup/reminder';
import {localDay, type Month} from '@/domain/calendar';
import {newId} from '@/domain/id';
import type {SlipKind} from '@/domain/slips/storedSlip';
import {cut} from '@/domain/text';
import type {Job} from '@/services/backup/job';
import {writeBackup, type Holdings} from '@/services/backup/writeBackup';
import {TEMP_FOLDER, type Outcome} from '@/services/device/types';
import {nullIfDamaged} from '@/services/storage/values';
import {backupNoted} from './backupSlice';
import {selectBooks, type State, type Thunk} from './state';

/** When the latest backup of these books was made, if there is one. */
export const selectLastBackup = ({backup, books}: State): string | undefined =>
  backup.last?.businessId === books?.business.id ? backup.last?.at : undefined;

/** The latest backup's time was ahead of the clock, so it cannot tell what that backup holds. */
export const selectBackupMisdated = (state: State): boolean =>
  !!selectLastBackup(state) && !!state.backup.last?.misdated;

export const selectBackupDue = (state: State): boolean =>
  state.backup.putOffOn !== state.status.today &&
  isBackupDue(
    selectBooks(state),
    {
      backedUpAt: selectBackupMisdated(state)
        ? undefined
        : selectLastBackup(state),
      editedAt: state.backup.editedAt,
    },
    state.status.today,
  );

/** Removes a backup's working files. Any that are left go at the next start. */
export const clearAway =
  ({folder}: {folder: string}): Thunk =>
  (_dispatch, _getState, {device}) =>
    device.files.remove(folder).catch(() => {});

/** Gives the work a folder of its own, which stays only if the work succeeds. */
export const inScratchFolder =
  <Result>(work: (folder: string) => Promise<Result>): Thunk<Promise<Result>> =>
  async dispatch => {
    const folder = `${TEMP_FOLDER}/${newId()}`;
    try {
      return await work(folder);
    } catch (error) {
      await dispatch(clearAway({folder}));
      throw error;
    }
  };

/** A backup file in the app's own folder, where a lost device takes it along. */
export interface MadeBackup extends Holdings {
  folder: string;
  createdAt: string;
  outline: Outline;
}

const fileIn = (folder: string) => `${folder}/backup.tar`;

/** No change runs meanwhile, so the file holds the books of one moment. */
export const makeBackup =
  (job: Job = {}): Thunk<Promise<MadeBackup>> =>
  (dispatch, getState, {inTurn, storage, device, now}) => {
    const write = async (folder: string): Promise<MadeBackup> => {
      const books = selectBooks(getState());
      const time = now();
      const slipsOf = async (kind: SlipKind, month: Month) =>
        kind === 'own'
          ? (books.months[month] ??
            storage.readMonth(books, month).catch(nullIfDamaged))
          : (books.oldMonths?.[month] ??
            storage.readOldMonth(month).catch(nullIfDamaged));
      const source = {books, slipsOf, time};
      const held = await writeBackup(device.files, fileIn(folder), source, job);
      const counts = Object.entries(books.summaries).filter(
        ([month]) => !held.lostMonths[month],
      );
      return {
        ...held,
        folder,
        createdAt: time.toISOString(),
        outline: outlineOf(books.business, Object.fromEntries(counts)),
      };
    };
    return inTurn(() => dispatch(inScratchFolder(write)));
  };

/** It counts as a backup only once the user has put it somewhere. */
export const saveBackup =
  ({folder, createdAt, outline}: MadeBackup): Thunk<Promise<Outcome>> =>
  async (dispatch, _getState, {device}) => {
    const day = localDay(new Date(createdAt));
    const outcome = await device.fileDialogs.save({
      path: fileIn(folder),
      name: `${cut(outline.name, 40).kept}_backup_${day}.tar`,
      mime: 'application/x-tar',
    });
    if (outcome === 'done') {
      dispatch(backupNoted({businessId: outline.businessId, at: createdAt}));
    }
    return outcome;
  };
