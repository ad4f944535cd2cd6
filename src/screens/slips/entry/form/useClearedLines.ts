import {useEffect, useMemo, useRef} from 'react';
import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import {
  freeLineCount,
  withLinesRestored,
  type ClearedLine,
} from '@/domain/entry/edits';
import {holdsWork} from '@/domain/entry/resuming';
import {byId} from '@/domain/memo';
import type {Draft} from '@/domain/slips/draft';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch} from '@/store/hooks';
import {discardDraft, keepDraft} from '@/store/slips';
import {clearLine, restoreLines} from './lineActions';
import type {SlipForm} from './SlipForm';

/** By slip. An Undo outlives the form that offered it, and the slip may be open again by then. */
const openForms = new Map<string, SlipForm>();

export interface ClearedLines {
  clear(line: number): void;
  /** For when the work that the lines belong to is discarded. */
  withdrawUndo(): void;
}

interface Run {
  cleared: ClearedLine[];
  type: Draft['type'];
  dismiss(): void;
}

const canRestore = (draft: Draft, {cleared, type}: Run): boolean =>
  draft.type === type && freeLineCount(draft) >= cleared.length;

/** Clears a line, and offers one Undo for all that were cleared in a row, also after the form is left. */
export function useClearedLines(
  form: SlipForm,
  saved: Slip | undefined,
): ClearedLines {
  const {t} = useWords();
  const toast = useToast();
  const reported = useReported();
  const dispatch = useAppDispatch();
  const run = useRef<Run>(undefined);
  const {id} = form.state.draft;

  useEffect(() => {
    openForms.set(id, form);
    const stop = form.subscribe(() => {
      if (run.current && !canRestore(form.state.draft, run.current)) {
        run.current.dismiss();
      }
    });
    return () => {
      stop();
      run.current = undefined;
      if (openForms.get(id) === form) {
        openForms.delete(id);
      }
    };
  }, [form, id]);

  return useMemo(() => {
    const undo = async (cleared: ClearedLine[]) => {
      const open = openForms.get(id);
      if (open) {
        restoreLines(open, cleared);
        return;
      }
      const left = byId(form.books().drafts).get(id) ?? form.draftToKeep();
      const draft = withLinesRestored(left, cleared);
      const differs = holdsWork(form.books(), draft, saved);
      await dispatch(differs ? keepDraft(draft) : discardDraft(id));
    };
    const clear = (line: number) => {
      const cleared = [...(run.current?.cleared ?? []), clearLine(form, line)];
      const n = cleared.length;
      const dismiss = toast({
        text: t(n > 1 ? 'entry.linesCleared' : 'entry.lineCleared', {n}),
        action: {
          label: t('common.undo'),
          onPress: () => reported(() => undo(cleared)),
        },
        onGone() {
          if (run.current?.cleared === cleared) {
            run.current = undefined;
          }
        },
      });
      run.current = {cleared, type: form.state.draft.type, dismiss};
    };
    return {clear, withdrawUndo: () => run.current?.dismiss()};
  }, [dispatch, form, id, reported, saved, t, toast]);
}
