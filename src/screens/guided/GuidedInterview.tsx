import type {ReactElement} from 'react';
import {Fill} from '../../components/layout';
import type {GuidedAnswers, Template} from '../../domain/guided/template';

interface Props {
  /** Those that fit the line; several give a chooser. */
  templates: readonly Template[];
  /** The line's answers, to start from. */
  previous?: GuidedAnswers;
  onDone(description: string, guided: GuidedAnswers): void;
  onCancel(): void;
}

/** Fills its parent: the panel under the slip, about 820×250, 800×420 or 390×290. */
export const GuidedInterview = (_props: Props): ReactElement => <Fill />;
