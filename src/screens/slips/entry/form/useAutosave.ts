import {useEffect, useMemo} from 'react';
import {AppState} from 'react-native';
import {useReported} from '@/components/useAttempt';
import {filledLines, type Draft} from '@/domain/slips/draft';
import {useAppDispatch} from '@/store/hooks';
import {discardDraft, keepDraft} from '@/store/slips';
import type {SlipForm} from './SlipForm';

const DELAY_MS = 250;

export const draftFingerprint = (draft: Draft): string =>
  JSON.stringify([
    draft.date,
    draft.typedDate,
    filledLines(draft),
    draft.receiptIds,
  ]);

export interface Autosave {
  /** Runs Save or a removal. No draft is written during it, nor after it has succeeded. */
  finish<Result>(job: () => Promise<Result>): Promise<Result>;
}

/** Keeps the form as a stored draft for as long as `isWork` says that there is something to lose. */
export function useAutosave(
  form: SlipForm,
  isWork: (draft: Draft) => boolean,
): Autosave {
  const dispatch = useAppDispatch();
  const reported = useReported();
  const autosave = useMemo(() => {
    let stored: string | undefined = draftFingerprint(form.state.draft);
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = form.readOnly;
    const flush = () => {
      clearTimeout(timer);
      timer = undefined;
      const {draft} = form.state;
      if (!stopped && draftFingerprint(draft) !== stored) {
        stored = draftFingerprint(draft);
        void reported(() =>
          dispatch(
            isWork(draft) ? keepDraft(draft) : discardDraft(draft.id),
          ).catch(error => {
            stored = undefined;
            throw error;
          }),
        );
      }
    };
    const finish: Autosave['finish'] = async job => {
      stopped = true;
      try {
        return await job();
      } catch (error) {
        stopped = false;
        throw error;
      }
    };
    return {
      flush,
      finish,
      schedule: () => (timer ??= setTimeout(flush, DELAY_MS)),
    };
  }, [form, isWork, dispatch, reported]);

  useEffect(() => {
    const stop = form.subscribe(autosave.schedule);
    const appState = AppState.addEventListener('change', autosave.flush);
    return () => {
      stop();
      appState.remove();
      autosave.flush();
    };
  }, [form, autosave]);
  return autosave;
}
