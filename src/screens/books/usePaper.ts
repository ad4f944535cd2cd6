import {useEffect, useState} from 'react';
import {problemOf, type Problem} from '@/domain/problem';
import type {ReportRequest} from '@/domain/reports/report';
import {useWords} from '@/i18n/useWords';
import {buildReport} from '@/services/reports/buildReport';
import {makePaper, type Paper} from '@/services/reports/paper';
import {useAppDispatch, useServices} from '@/store/hooks';
import {readBooks} from '@/store/reports';

interface Making {
  /** From 0 to 1. */
  done: number;
  paper?: Paper;
  problem?: Problem;
}

/** Makes the PDF once, from the books as they are now. Leaving stops the work and removes the file. */
export function usePaper(request: ReportRequest): Making & {retry(): void} {
  const words = useWords();
  const dispatch = useAppDispatch();
  const {device} = useServices();
  const [attempt, setAttempt] = useState(0);
  const [making, setMaking] = useState<Making>({done: 0});

  useEffect(() => {
    const stopper = new AbortController();
    const {signal} = stopper;
    const show = (state: Making) => signal.aborted || setMaking(state);
    show({done: 0});
    const made = dispatch(
      readBooks(books => buildReport(books, request, words)),
    ).then(report =>
      makePaper(device, report, {signal, onProgress: done => show({done})}),
    );
    made.then(
      paper => show({done: 1, paper}),
      error => show({done: 0, problem: problemOf(error)}),
    );
    return () => {
      stopper.abort();
      // A file that stays is cleared with the other scratch files at the next start.
      made.then(paper => paper.discard()).catch(() => {});
    };
  }, [attempt, request, device, dispatch, words]);

  return {...making, retry: () => setAttempt(attempt + 1)};
}
