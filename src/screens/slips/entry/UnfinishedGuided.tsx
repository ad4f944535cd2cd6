import type {ReactElement} from 'react';
import {Menu} from '@/components/Dialog';
import {useWords} from '@/i18n/useWords';
import {useSlipForm} from './form/context';
import {startGuided} from './form/guiding';
import type {Saving} from './form/useSaving';

/** Asked when Save would lose answers that have been typed. */
export function UnfinishedGuided({
  saving: {held, dismiss, save},
}: {
  saving: Saving;
}): ReactElement | null {
  const {t} = useWords();
  const form = useSlipForm();
  return (
    held && (
      <Menu
        title={t('entry.guidedUnfinished', {line: held.line + 1})}
        onClose={dismiss}
        items={[
          {
            icon: 'chat-question-outline',
            label: t('entry.goOnAnswering'),
            onPress: () => startGuided(form, held.line),
          },
          {
            icon: 'content-save-outline',
            label: t('entry.saveWithoutAnswers'),
            onPress: () => {
              form.interviews.forget(form.state.draft.lines[held.line]);
              form.edit(draft => draft);
              save(held.then);
            },
          },
        ]}
      />
    )
  );
}
