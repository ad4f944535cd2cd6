import {memo} from 'react';
import {Banner} from '@/components/Banner';
import {answerStateOf} from '@/domain/guided/lineAnswers';
import {useWords} from '@/i18n/useWords';
import {useFormPart} from '../form/context';

/** Under a line that is written on: what there is to say about its Guided answers. */
export const GuidedNotes = memo(function Notes({line}: {line: number}) {
  const {t} = useWords();
  const outdated = useFormPart(
    state => answerStateOf(state.draft.lines[line]) === 'outdated',
  );
  return outdated ? (
    <Banner tone="warning" text={t('entry.answersOutdated')} />
  ) : null;
});
