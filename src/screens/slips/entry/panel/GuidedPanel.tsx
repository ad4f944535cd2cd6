import {useState, type ReactElement} from 'react';
import {changeLine} from '@/domain/entry/edits';
import {GuidedInterview} from '@/screens/guided/GuidedInterview';
import {useTemplatesFor} from '@/screens/guided/useTemplatesFor';
import {useSlipForm} from '../form/context';

export function GuidedPanel({line}: {line: number}): ReactElement {
  const form = useSlipForm();
  const templatesFor = useTemplatesFor();
  const written = form.state.draft.lines[line];
  const {interviews} = form;
  // As they were when it began: a new version must not disturb an interview.
  const [templates] = useState(() => templatesFor(written));
  return (
    <GuidedInterview
      templates={templates}
      previous={written.guided}
      resumed={interviews.on(written)}
      onProgress={interview => interviews.keep(written, interview)}
      onDone={(description, guided) => {
        interviews.forget(written);
        form.edit(draft => changeLine(draft, line, {description, guided}));
        form.goOn();
      }}
      onCancel={() => {
        interviews.forget(written);
        form.edit(draft => draft);
      }}
    />
  );
}
