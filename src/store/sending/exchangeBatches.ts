import {problemOf} from '@/domain/problem';
import type {Thunk} from '../state';
import {readAnswers} from './readAnswers';
import type {Round} from './round';
import {sendQueued} from './sendQueued';

const TRIES = 3;

/** Reads, then sends. When another tablet's batch gets in between the two, it starts again. */
export const exchangeBatches =
  (round: Round, triesLeft = TRIES): Thunk =>
  async dispatch => {
    const latestBatchId = await dispatch(readAnswers(round));
    try {
      await dispatch(sendQueued(round, latestBatchId));
    } catch (error) {
      if (problemOf(error).code !== 'api.batchesUnseen' || triesLeft === 1) {
        throw error;
      }
      await dispatch(exchangeBatches(round, triesLeft - 1));
    }
  };
