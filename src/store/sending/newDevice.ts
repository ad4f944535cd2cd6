import {Refusal} from '@/domain/problem';
import {asRestored} from '@/domain/sending/restored';
import {sessionExpired} from '../sessionSlice';
import {readToken} from '../sessionToken';
import type {Thunk} from '../state';
import type {Round} from './round';

/** The system's backup brings the books and the login, but never the token. That is how its restore shows. */
export const noticeNewDevice =
  ({commit}: Round): Thunk =>
  async (dispatch, getState, {device}) => {
    const {session} = getState();
    const isMissing = await readToken(device.keychain, session).then(
      token => token === null,
      () => false,
    );
    if (isMissing && getState().session === session) {
      await commit(asRestored);
      dispatch(sessionExpired());
      throw new Refusal('api.signInNeeded');
    }
  };
