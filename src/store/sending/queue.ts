import type {Books, Change} from '@/domain/books';
import type {Period} from '@/domain/calendar';
import {Refusal} from '@/domain/problem';
import type {Batch} from '@/domain/sending/batch';
import type {Answer} from '@/domain/sending/questions';
import {
  cancel,
  enqueue,
  queuedBatch,
  resume,
  withoutSpentFailures,
} from '@/domain/sending/queue';
import {resolve} from '@/domain/sending/resolving';
import {commit} from '../commit';
import {noteEdit} from '../edit';
import {syncWithFirm} from '../firmSync';
import type {Thunk} from '../state';
import {commitReadable} from './readable';
import {isUnreachable, startRound} from './round';
import {settle} from './settle';

/** Resolves once the change is on disk; the batch goes when it can. */
const queue =
  (recipe: (books: Books, now: string) => Change): Thunk =>
  async (dispatch, getState, {now}) => {
    await dispatch(
      commitReadable(books => {
        if (getState().firm.catchingUp) {
          throw new Refusal('firm.catchingUp');
        }
        return recipe(books, now().toISOString());
      }),
    );
    // The batch is queued whatever happens here, and each round does this too.
    await dispatch(commitReadable(withoutSpentFailures)).catch(() => {});
    void dispatch(syncWithFirm());
  };

export const sendPeriod = (period: Period): Thunk =>
  queue((books, now) => enqueue(books, period, now));

/** For batches that wait for the user. */
export const sendPaused =
  (batches: readonly Batch[]): Thunk =>
  async dispatch => {
    for (const {id} of batches) {
      await dispatch(queue((books, now) => resume(books, id, now)));
    }
  };

/** Works offline until the POST has been tried; after that the server must agree. */
export const cancelBatch =
  (id: string): Thunk =>
  async dispatch => {
    const after = await dispatch(
      commitReadable(books =>
        queuedBatch(books, id)?.tried ? {} : cancel(books, id),
      ),
    );
    if (!queuedBatch(after, id)) {
      return;
    }
    const {arrived} = await settle(dispatch(startRound()), id, books =>
      cancel(books, id),
    ).catch(error => {
      throw isUnreachable(error) ? new Refusal('firm.mayHaveArrived') : error;
    });
    if (arrived) {
      throw new Refusal('firm.arrived');
    }
  };

export const answerQuestion =
  (id: string, answer: Answer, reversalMark: string): Thunk =>
  async (dispatch, _getState, {now}) => {
    const stamp = {now: now().toISOString(), reversalMark};
    await dispatch(commitReadable(books => resolve(books, id, answer, stamp)));
    dispatch(noteEdit());
  };

export const dismissRecovery = () =>
  commit(({recovery}) => (recovery?.unfinished ? {} : {recovery: null}));

export const dismissRestored = () =>
  commit(({history}) => ({history: {...history, restored: undefined}}));
