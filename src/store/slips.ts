import {findSlip, type Books, type Change} from '@/domain/books';
import {byId} from '@/domain/memo';
import type {Draft} from '@/domain/slips/draft';
import * as posting from '@/domain/slips/posting';
import type {Slip, SlipRef} from '@/domain/slips/slip';
import {commit} from './commit';
import {edit, noteEdit} from './edit';
import {refreshToday} from './opening';
import type {Thunk} from './state';

/** Further documents to replace in the same transaction. */
type Alongside = (books: Books, posted: posting.Posted) => Change;

/** All of them or none, in one transaction. Resolves to what `undoSaveSlips` needs. */
export const saveSlips =
  (
    drafts: readonly Draft[],
    alongside?: Alongside,
  ): Thunk<Promise<posting.Posted>> =>
  async (dispatch, _getState, {now}) => {
    const clock = {today: dispatch(refreshToday()), now: now().toISOString()};
    let posted: posting.Posted = {slips: [], replaced: [], drafts: []};
    await dispatch(
      commit(books => {
        const result = posting.postAll(books, drafts, clock);
        posted = result.posted;
        return {...result.change, ...alongside?.(books, posted)};
      }),
    );
    return posted;
  };

export const undoSaveSlips = (posted: posting.Posted, alongside?: Alongside) =>
  edit(books => ({
    ...posting.undoPosting(books, posted),
    ...alongside?.(books, posted),
  }));

/** Resolves once the slip is on disk. Saving the same draft twice makes one slip. */
export const saveSlip =
  (draft: Draft): Thunk<Promise<Slip>> =>
  async dispatch =>
    (await dispatch(saveSlips([draft]))).slips[0];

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
