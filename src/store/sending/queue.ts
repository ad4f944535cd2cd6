import type {Period} from '@/domain/calendar';
import {Refusal} from '@/domain/problem';
import {cancel, enqueue, queuedBatch} from '@/domain/sending/queue';
import {commit} from '../commit';
import {syncWithFirm} from '../firmSync';
import type {Thunk} from '../state';
import {isUnreachable, startRound} from './round';
import {settle} from './settle';

/** Resolves once the batch is queued on disk; it goes when it can. */
export const sendPeriod =
  (period: Period): Thunk =>
  async (dispatch, getState, {now}) => {
    await dispatch(
      commit(books => {
        if (getState().firm.catchingUp) {
          throw new Refusal('firm.catchingUp');
        }
        return enqueue(books, period, now().toISOString());
      }),
    );
    void dispatch(syncWithFirm());
  };

/** Works offline until the POST has been tried; after that the server must agree. */
export const cancelBatch =
  (id: string): Thunk =>
  async dispatch => {
    const after = await dispatch(
      commit(books => (queuedBatch(books, id)?.tried ? {} : cancel(books, id))),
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

export const dismissRecovery = () => commit(() => ({recovery: null}));
