import {useEffect, useMemo} from 'react';
import {AppState} from 'react-native';
import {useReported} from '@/components/useAttempt';
import {draftFingerprint, holdsWork} from '@/domain/entry/resuming';
import {byId} from '@/domain/memo';
import type {Slip} from '@/domain/slips/slip';
import {useAppDispatch} from '@/store/hooks';
import {discardDraft, keepDraft} from '@/store/slips';
import type {SlipForm} from './SlipForm';

const DELAY_MS = 250;

export interface Autosave {
  /** Whether there is something that Save has not stored and that the user has worked on. */
  hasUnsavedWork(): boolean;
  /** Runs Save or a removal. No draft is written during it, nor after it has succeeded. */
  finish<Result>(job: () => Promise<Result>): Promise<Result>;
}

/** Keeps the form as a stored draft for as long as there is something to lose. A form that was only looked at leaves nothing. */
export function useAutosave(form: SlipForm, saved: Slip | undefined): Autosave {
  const dispatch = useAppDispatch();
  const reported = useReported();
  const autosave = useMemo(() => {
    const {opened} = form;
    let touched = byId(form.books().drafts).has(opened.id);
    let written =
      opened === form.state.draft
        ? JSON.stringify(form.draftToKeep())
        : undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = form.readOnly;

    const isTouched = () => {
      touched ||=
        draftFingerprint(form.state.draft) !== draftFingerprint(opened);
      return touched;
    };
    const hasUnsavedWork = () =>
      isTouched() && holdsWork(form.books(), form.state.draft, saved);

    const flush = () => {
      clearTimeout(timer);
      timer = undefined;
      if (stopped || !isTouched()) {
        return;
      }
      const draft = form.draftToKeep();
      const text = JSON.stringify(draft);
      if (text !== written) {
        written = text;
        const write = hasUnsavedWork()
          ? keepDraft(draft)
          : discardDraft(draft.id);
        void reported(() =>
          dispatch(write).catch(error => {
            written = undefined;
            throw error;
          }),
        );
      }
    };
    const schedule = () => {
      timer ??= setTimeout(flush, DELAY_MS);
    };
    const finish: Autosave['finish'] = async job => {
      stopped = true;
      try {
        return await job();
      } catch (error) {
        stopped = false;
        schedule();
        throw error;
      }
    };
    return {flush, schedule, finish, hasUnsavedWork};
  }, [form, saved, dispatch, reported]);

  useEffect(() => {
    const stop = form.subscribe(autosave.schedule);
    // For the keys that were typed ahead.
    autosave.schedule();
    const appState = AppState.addEventListener('change', autosave.flush);
    return () => {
      stop();
      appState.remove();
      autosave.flush();
    };
  }, [form, autosave]);
  return autosave;
}
