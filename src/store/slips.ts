import {findSlip} from '@/domain/books';
import {byId} from '@/domain/memo';
import type {Draft} from '@/domain/slips/draft';
import * as posting from '@/domain/slips/posting';
import type {Slip, SlipRef} from '@/domain/slips/slip';
import {commit} from './commit';
import {noteEdit} from './edit';
import {refreshToday} from './opening';
import type {Thunk} from './state';

/** Resolves once the slip is on disk. Saving the same draft twice makes one slip. */
export const saveSlip =
  (draft: Draft): Thunk<Promise<Slip>> =>
  async (dispatch, _getState, {now}) => {
    const clock = {today: dispatch(refreshToday()), now: now().toISOString()};
    const books = await dispatch(
      commit(before => posting.post(before, draft, clock)),
    );
    return findSlip(books, draft) as Slip;
  };

export const keepDraft = (draft: Draft) =>
  commit(books => posting.keepDraft(books, draft));

export const discardDraft = (id: string) =>
  commit(books => posting.discardDraft(books, id));

/** Deletes a draft, or an unsent slip with its unsaved changes. */
export const deleteSlip =
  (ref: SlipRef): Thunk<Promise<posting.Deleted>> =>
  async dispatch => {
    let deleted: posting.Deleted = {};
    await dispatch(
      commit(books => {
        const draft = byId(books.drafts).get(ref.id);
        deleted = {
          draft,
          slip: draft
            ? posting.savedSlipOf(books, draft)
            : findSlip(books, ref),
        };
        return posting.remove(books, deleted);
      }),
    );
    if (deleted.slip) {
      dispatch(noteEdit());
    }
    return deleted;
  };

export const undoDelete = (deleted: posting.Deleted) =>
  commit(books => posting.undoRemoval(books, deleted));
