import {cleanInviteCode} from '@/domain/api/inviteCode';
import {awaitingLink} from '@/domain/sending/link';
import {commit} from './commit';
import {firmChanged} from './firmSlice';
import {syncWithFirm} from './firmSync';
import type {Thunk} from './state';

/** The link is pending until the server answers; a refusal is left in `state.firm.linkProblem`. */
export const linkToFirm =
  (typedCode: string): Thunk =>
  async dispatch => {
    dispatch(firmChanged({linkProblem: null}));
    await dispatch(
      commit(books => awaitingLink(books, cleanInviteCode(typedCode))),
    );
    await dispatch(syncWithFirm());
  };
