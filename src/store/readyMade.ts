import type {Period} from '@/domain/calendar';
import {without} from '@/domain/memo';
import {draftReadyMade, type LineWords} from '@/domain/readyMade/drafting';
import type {Given} from '@/domain/readyMade/memory';
import {rememberCard} from '@/domain/slips/paidFrom';
import type {SlipRef} from '@/domain/slips/slip';
import {edit} from './edit';
import type {Thunk} from './state';

/** Stores a draft for each set of figures, to be checked and saved. */
export const makeReadyMade =
  (
    sets: readonly Given[],
    period: Period,
    words: LineWords,
  ): Thunk<Promise<SlipRef[]>> =>
  async dispatch => {
    let refs: SlipRef[] = [];
    await dispatch(
      edit(books => {
        const {change, drafts} = draftReadyMade(books, sets, period, words);
        refs = drafts.map(({id, date}) => ({id, date}));
        return change;
      }),
    );
    return refs;
  };

export const forgetGiven = (id: string) =>
  edit(books => ({readyMade: without(books.readyMade, id)}));

export const addCard = (name: string) =>
  edit(books => rememberCard(books, name));
