import {memo} from 'react';
import {noneOfTheseOn} from '@/domain/guided/noneOfThese';
import {useWords} from '@/i18n/useWords';
import {AnswerNotes, Note} from '@/screens/guided/AnswerNotes';
import {useFormPart, useSlipForm} from '../form/context';
import {setGuidedLine, slipContextOf} from '../form/guiding';

/** Under a line that is written on: what there is to say about its Guided answers. */
export const GuidedNotes = memo(function Notes({line: at}: {line: number}) {
  const {t} = useWords();
  const form = useSlipForm();
  const answered = useFormPart(({draft: {lines}}) =>
    lines[at].guided ? lines[at] : undefined,
  );
  const none = useFormPart(({draft: {lines}}) =>
    form.readOnly
      ? lines[at].noneOfThese
      : noneOfTheseOn(form.books(), lines[at]),
  );
  const interviewing = useFormPart(
    state => state.guiding && state.cell?.line === at,
  );
  if (none) {
    const takeBack = {
      label: t('guided.button.forget'),
      onPress: () =>
        setGuidedLine(form, at, {
          ...form.state.draft.lines[at],
          noneOfThese: null,
        }),
    };
    return (
      <Note
        calm
        text={t('guided.note.none')}
        actions={form.readOnly ? [] : [takeBack]}
      />
    );
  }
  // A read-only slip has these with its answers.
  return answered && !form.readOnly ? (
    <AnswerNotes
      slip={slipContextOf(form)}
      line={answered}
      interviewing={interviewing}
      onChange={line => setGuidedLine(form, at, line)}
      onAnswer={() => form.startGuiding(at)}
    />
  ) : null;
});
