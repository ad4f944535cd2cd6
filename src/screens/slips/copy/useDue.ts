import {useEffect, useState} from 'react';
import {useToast} from '@/components/Toast';
import type {Books} from '@/domain/books';
import type {Due} from '@/domain/copying/due';
import {useWords} from '@/i18n/useWords';
import {workOutDue} from '@/store/copying';
import {useAppDispatch, useToday} from '@/store/hooks';

/** Worked out again, between frames, whenever a slip or the day changes. */
export function useDue({summaries}: Books): readonly Due[] {
  const {explain} = useWords();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const today = useToday();
  const [dues, setDues] = useState<Due[]>([]);
  useEffect(
    () =>
      dispatch(
        workOutDue({
          // Most slips change nothing here, and then nothing is redrawn.
          done: found =>
            setDues(shown =>
              JSON.stringify(shown) === JSON.stringify(found) ? shown : found,
            ),
          failed: error => toast({text: explain(error), failed: true}),
        }),
      ),
    [dispatch, explain, toast, summaries, today],
  );
  return dues;
}
