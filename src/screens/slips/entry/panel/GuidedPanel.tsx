import type {ReactElement} from 'react';
import {asksAgain} from '@/domain/guided/lineInterview';
import {InterviewPanel} from '@/screens/guided/InterviewPanel';
import {useAppSelector} from '@/store/hooks';
import {selectTemplates} from '@/store/templates';
import {useFormPart, useSlipForm} from '../form/context';
import {
  closeGuided,
  finishGuided,
  setGuidedLine,
  slipContextOf,
} from '../form/guiding';

export function GuidedPanel({line: at}: {line: number}): ReactElement {
  const form = useSlipForm();
  const templates = useAppSelector(selectTemplates);
  const line = useFormPart(state => state.draft.lines[at]);
  const finish = (described: boolean) => {
    const next = form.state.draft.lines.findIndex(
      (other, index) => index > at && asksAgain(other, templates),
    );
    if (next >= 0) {
      form.startGuiding(next);
    } else if (described) {
      finishGuided(form);
    } else {
      closeGuided(form);
    }
  };
  return (
    <InterviewPanel
      books={form.books()}
      slip={slipContextOf(form)}
      line={line}
      templates={templates}
      onChange={next => setGuidedLine(form, at, next)}
      onFinish={finish}
      onClose={() => closeGuided(form)}
    />
  );
}
