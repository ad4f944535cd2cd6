import {Refusal} from '@/domain/problem';
import {asRestored} from '@/domain/sending/restored';
import {DEVICE_MARK} from '@/services/device/deviceMark';
import {commit} from '../commit';
import {deviceWasMarked, sessionExpired} from '../sessionSlice';
import {readToken} from '../sessionToken';
import type {Thunk} from '../state';
import type {Round} from './round';

/** At start-up, signed in or not. The mark is written last, so a kill loses no sign of the restore. */
export const noticeSystemRestore =
  (): Thunk =>
  async (dispatch, getState, {device: {files}}) => {
    if ((await files.size(DEVICE_MARK)) === null) {
      const {books, session} = getState();
      if (books && session.deviceMarked) {
        await dispatch(commit(asRestored));
      }
      await files.write(DEVICE_MARK, Uint8Array.of(1));
    }
    dispatch(deviceWasMarked());
  };

/** The system's backup brings the login but never the token. This shows even one that 0.1.0, which left no mark, was in. */
export const noticeNewDevice =
  (round: Round): Thunk =>
  async (dispatch, getState, {device}) => {
    const {session} = getState();
    const isMissing = await readToken(device.keychain, session).then(
      token => token === null,
      () => false,
    );
    if (isMissing && getState().session === session) {
      await round.commit(asRestored);
      dispatch(sessionExpired());
      throw new Refusal('api.signInNeeded');
    }
  };
