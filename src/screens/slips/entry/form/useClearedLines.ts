import {useCallback, useEffect, useRef} from 'react';
import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import {withLinesRestored, type ClearedLine} from '@/domain/entry/edits';
import {draftFingerprint, holdsWork} from '@/domain/entry/resuming';
import {byId} from '@/domain/memo';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch} from '@/store/hooks';
import {discardDraft, keepDraft} from '@/store/slips';
import {clearLine, restoreLines} from './lineActions';
import type {SlipForm} from './SlipForm';

/** By slip. An Undo outlives the form that offered it, and the slip may be open again by then. */
const openForms = new Map<string, SlipForm>();

/** Clears a line, and offers one Undo for all that were cleared in a row, also after the form is left. */
export function useClearedLines(
  form: SlipForm,
  saved: Slip | undefined,
): (line: number) => void {
  const {t} = useWords();
  const toast = useToast();
  const reported = useReported();
  const dispatch = useAppDispatch();
  const run = useRef({cleared: [] as ClearedLine[], fingerprint: ''});
  const {id} = form.state.draft;

  useEffect(() => {
    openForms.set(id, form);
    return () => {
      if (openForms.get(id) === form) {
        openForms.delete(id);
      }
    };
  }, [form, id]);

  return useCallback(
    line => {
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
      const inARow =
        run.current.fingerprint === draftFingerprint(form.state.draft);
      const cleared = [
        ...(inARow ? run.current.cleared : []),
        clearLine(form, line),
      ];
      run.current = {cleared, fingerprint: draftFingerprint(form.state.draft)};
      toast({
        text: t(
          cleared.length > 1 ? 'entry.linesCleared' : 'entry.lineCleared',
          {n: cleared.length},
        ),
        action: {
          label: t('common.undo'),
          onPress: () => reported(() => undo(cleared)),
        },
      });
    },
    [dispatch, form, id, reported, saved, t, toast],
  );
}
