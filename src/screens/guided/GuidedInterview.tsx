import {useCallback, type ReactElement} from 'react';
import {earlierAnswers} from '@/domain/guided/earlierAnswers';
import {useGetBooks} from '@/store/hooks';
import {InterviewPanel, type InterviewProps} from './InterviewPanel';
import type {Recall} from './QuestionStep';

/** Fills its parent, the panel under the slip, and offers this business's earlier answers. */
export function GuidedInterview(props: InterviewProps): ReactElement {
  const getBooks = useGetBooks();
  const recall = useCallback<Recall>(
    (...asked) => earlierAnswers(getBooks(), ...asked),
    [getBooks],
  );
  return <InterviewPanel {...props} recall={recall} />;
}
