import type {ReactElement} from 'react';
import {Menu} from '@/components/Dialog';
import {keepAnswers} from '@/domain/guided/lineAnswers';
import {withRetypedAnswersRemoved} from '@/domain/guided/staleEffects';
import type {DraftLine} from '@/domain/slips/draft';
import {useWords} from '@/i18n/useWords';
import {useSlipForm} from './form/context';
import {setGuidedLine} from './form/guiding';
import type {Saving} from './form/useSaving';

/** Asked at Save when a line's description was retyped, and its answers may be another occasion's. */
export function RetypedAnswers({
  saving: {held, dismiss, save},
}: {
  saving: Saving;
}): ReactElement | null {
  const {t} = useWords();
  const form = useSlipForm();
  if (!held) {
    return null;
  }
  const saveWith = (change: (line: DraftLine) => DraftLine) => () => {
    setGuidedLine(form, held.line, change(form.state.draft.lines[held.line]));
    save(held.then);
  };
  return (
    <Menu
      title={t('guided.retyped.title', {line: held.line + 1})}
      onClose={dismiss}
      items={[
        {
          icon: 'comment-remove-outline',
          label: t('guided.retyped.remove'),
          onPress: saveWith(line =>
            withRetypedAnswersRemoved(form.books(), line),
          ),
        },
        {
          icon: 'comment-check-outline',
          label: t('guided.retyped.keep'),
          onPress: saveWith(keepAnswers),
        },
      ]}
    />
  );
}
