import {memo} from 'react';
import {needsAnswers} from '@/domain/guided/lineInterview';
import {noneOfTheseOn} from '@/domain/guided/noneOfThese';
import {useWords} from '@/i18n/useWords';
import {AnswerNotes, Note} from '@/screens/guided/AnswerNotes';
import {useAppSelector} from '@/store/hooks';
import {selectTemplates} from '@/store/templates';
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
  const templates = useAppSelector(selectTemplates);
  // Once the rest is written, since until then Guided is the next thing to do anyway.
  const passedOver = useFormPart(({draft: {lines}}) => {
    const {guided, description, amount} = lines[at];
    return (
      !guided &&
      !!description &&
      !!amount &&
      needsAnswers(form.books(), lines[at], templates)
    );
  });
  if (passedOver && !interviewing && !form.readOnly) {
    return <Note text={t('guided.note.required')} />;
  }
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
