import type {Login, Registration, Session} from '@/domain/api/auth';
import {problem, Refusal} from '@/domain/problem';
import {isForOtherBooks} from '@/domain/sending/link';
import {FirmApiError, type FirmApi} from '@/services/firmApi/firmApi';
import {sessionExpired, signedIn, signedOut} from './sessionSlice';
import {holderOf, keepToken, readToken} from './sessionToken';
import type {Thunk} from './state';

/** A token that cannot be removed is still never read: it names a session that has ended. */
const clearToken =
  (): Thunk =>
  (_dispatch, _getState, {device}) =>
    device.keychain.clear().catch(() => {});

/** At start-up: the iOS keychain outlives an uninstall. */
export const dropStrayToken = (): Thunk => async (dispatch, getState) => {
  if (!getState().session.profile) {
    await dispatch(clearToken());
  }
};

/** The signed-in user's server. Throws `api.signInNeeded` when no one is signed in. */
export const firmApi =
  (): Thunk<FirmApi> =>
  (dispatch, getState, {createFirmApi, device}) => {
    const {session} = getState();
    if (!session.profile) {
      throw new Refusal('api.signInNeeded');
    }
    function expire(): void {
      if (holderOf(getState().session) === holderOf(session)) {
        dispatch(sessionExpired());
        void dispatch(clearToken());
      }
    }
    return createFirmApi({
      address: session.address,
      // An entry that cannot be read is of no more use than a token that has expired.
      token: () =>
        readToken(device.keychain, session).catch(() => {
          expire();
          throw new FirmApiError(problem('api.signInNeeded'), 401);
        }),
      onUnauthorized: expire,
    });
  };

/** Not awaited: signing out works offline, and the token expires by itself. */
const revoke =
  (address: string, token: string | null): Thunk<void> =>
  (_dispatch, _getState, {createFirmApi}) => {
    createFirmApi({address, token: () => token})
      .logout()
      .catch(() => {});
  };

const startSession =
  (address: string, ask: (api: FirmApi) => Promise<Session>): Thunk =>
  async (dispatch, getState, {createFirmApi, device}) => {
    const {accessToken, profile} = await ask(
      createFirmApi({address, token: () => null}),
    );
    const {books} = getState();
    if (
      profile.role === 'bookkeeper' &&
      (!books || isForOtherBooks(profile, books.business))
    ) {
      dispatch(revoke(address, accessToken));
      throw new Refusal(books ? 'api.otherBooks' : 'auth.booksFirst');
    }
    await keepToken(device.keychain, {address, profile}, accessToken);
    dispatch(signedIn({address, profile}));
  };

/** `address` is from `parseAddress`. */
export const signIn = (address: string, login: Login): Thunk =>
  startSession(address, api => api.login(login));

export const register =
  (address: string, registration: Registration): Thunk =>
  (dispatch, getState) => {
    const businessId = getState().books?.business.id;
    return dispatch(
      startSession(address, api => api.register({...registration, businessId})),
    );
  };

/** The books, their link and the send queue stay as they are. */
export const signOut =
  (): Thunk =>
  async (dispatch, getState, {device}) => {
    const {session} = getState();
    const token = await readToken(device.keychain, session).catch(() => null);
    dispatch(signedOut());
    await dispatch(clearToken());
    if (token) {
      dispatch(revoke(session.address, token));
    }
  };
