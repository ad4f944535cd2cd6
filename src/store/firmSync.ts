import {memo} from '@/domain/memo';
import {problemOf} from '@/domain/problem';
import {firmChanged, type FirmState} from './firmSlice';
import {checkLink} from './sending/checkLink';
import {exchangeBatches} from './sending/exchangeBatches';
import {noticeNewDevice, noticeSystemRestore} from './sending/newDevice';
import {isUnreachable, startRound, type Round} from './sending/round';
import {dropStrayToken} from './session';
import type {Context, State, Thunk} from './state';
import {refreshTemplates} from './templates';

/** A round's steps, in order. One that throws ends the round, which is tried again later. */
const STEPS: ((round: Round) => Thunk<Promise<unknown>>)[] = [
  noticeNewDevice,
  checkLink,
  refreshTemplates,
  exchangeBatches,
];

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 300_000;

const retryDelay = (failures: number): number =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);

interface Runner {
  last: Promise<void>;
  /** A round that has been asked for and has not begun. */
  next?: Promise<void>;
  failures: number;
  /** Whether failed rounds are retried. */
  following: boolean;
  timer?: ReturnType<typeof setTimeout>;
}

const runnerOf = memo<Context, Runner>(() => ({
  last: Promise.resolve(),
  failures: 0,
  following: false,
}));

const canSync = ({status, books, session}: State): boolean =>
  status.open && !!books && session.profile?.role === 'bookkeeper';

const runRound = (): Thunk => async (dispatch, getState, context) => {
  const runner = runnerOf(context);
  clearTimeout(runner.timer);
  if (!canSync(getState())) {
    return;
  }
  const {generation} = getState().firm;
  let outcome: Pick<FirmState, 'problem' | 'waiting'> = {
    problem: null,
    waiting: false,
  };
  try {
    const round = dispatch(startRound());
    for (const step of STEPS) {
      await dispatch(step(round));
    }
    runner.failures = 0;
  } catch (error) {
    outcome = {problem: problemOf(error), waiting: isUnreachable(error)};
    if (runner.following) {
      runner.timer = setTimeout(
        () => dispatch(syncWithFirm()),
        retryDelay(++runner.failures),
      );
    }
  }
  if (getState().firm.generation === generation) {
    dispatch(firmChanged({...outcome, catchingUp: false, transfer: null}));
  }
};

/**
 * Rounds run one at a time. Resolves after one that began later than this call,
 * and never rejects: the outcome is in `state.firm`.
 */
export const syncWithFirm = (): Thunk => (dispatch, _getState, context) => {
  const runner = runnerOf(context);
  if (!runner.next) {
    runner.last = runner.last.then(() => {
      runner.next = undefined;
      return dispatch(runRound());
    });
    runner.next = runner.last;
  }
  return runner.next;
};

/** A round at start-up, on reconnecting, and with back-off after one that failed. */
export const followFirm =
  (): Thunk<() => void> => (dispatch, _getState, context) => {
    const runner = runnerOf(context);
    runner.following = true;
    void dispatch(dropStrayToken());
    // Before any round. A disk that fails here is tried again at the next start.
    runner.last = runner.last
      .then(() => dispatch(noticeSystemRestore()))
      .catch(() => {});
    void dispatch(syncWithFirm());
    const unsubscribe = context.device.network.subscribe(connected => {
      if (connected) {
        runner.failures = 0;
        void dispatch(syncWithFirm());
      }
    });
    return () => {
      runner.following = false;
      clearTimeout(runner.timer);
      unsubscribe();
    };
  };
