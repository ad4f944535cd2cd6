import {useCallback} from 'react';
import type {SlipForm} from './SlipForm';

/** Longer than a Save, and than the gap between the repeats of a held key. */
const REPEAT_MS = 400;

/** Outlives the form, since the key that saved one draft of a review is still down when the next appears. */
let heldUntil = 0;

/** Enter moves on, and saves on passing an empty line. Held down, it saves no slip after the first. */
export function useEnterKey(
  form: SlipForm,
  save: (then: 'leave') => void,
): () => void {
  return useCallback(() => {
    const now = performance.now();
    if (now < heldUntil && form.state.fresh) {
      heldUntil = now + REPEAT_MS;
    } else if (form.goOn()) {
      heldUntil = 0;
    } else {
      heldUntil = now + REPEAT_MS;
      save('leave');
    }
  }, [form, save]);
}
