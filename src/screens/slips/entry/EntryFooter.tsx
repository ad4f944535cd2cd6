import {useNavigation} from '@react-navigation/native';
import {memo, useEffect, useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Menu} from '@/components/Dialog';
import {Fill} from '@/components/layout';
import {Text} from '@/components/Text';
import {useReported} from '@/components/useAttempt';
import {byId} from '@/domain/memo';
import type {Draft} from '@/domain/slips/draft';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useGetBooks} from '@/store/hooks';
import {discardDraft, keepDraft} from '@/store/slips';
import {useLayout} from '@/theme/styles';
import {useCopy} from '../copy/useSlipActions';
import {useSlipForm} from './form/context';
import {draftFingerprint, type Autosave} from './form/useAutosave';
import type {Saving} from './form/useSaving';
import type {EntryParams} from './params';

const DOUBLE_TAP_MS = 400;

interface Props {
  saved: Slip | undefined;
  saving: Saving;
  autosave: Autosave;
  isWork(draft: Draft): boolean;
  /** More drafts wait after this one. */
  reviewing: boolean;
  /** It has taken the place of another draft, under the finger that saved that one. */
  followsOn: boolean;
  show(params: EntryParams): void;
}

export const EntryFooter = memo(function Buttons({
  saved,
  saving,
  autosave,
  isWork,
  reviewing,
  followsOn,
  show,
}: Props): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  const copy = useCopy();
  const reported = useReported();
  const layout = useLayout();
  const form = useSlipForm();
  const [opened] = useState(() => draftFingerprint(form.state.draft));
  const [asking, setAsking] = useState(false);
  const [unseen, setUnseen] = useState(followsOn);
  useEffect(() => {
    if (unseen) {
      const timer = setTimeout(() => setUnseen(false), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [unseen]);

  if (saved && form.readOnly) {
    return (
      <>
        <Button
          kind="outline"
          title={t('common.close')}
          onPress={navigation.goBack}
        />
        <Fill />
        <Button
          icon="content-copy"
          title={t('entry.copy')}
          onPress={() => show({start: copy(saved)})}
        />
      </>
    );
  }

  const cancel = () => {
    const {draft} = form.state;
    const touched =
      draftFingerprint(draft) !== opened ||
      byId(getBooks().drafts).has(draft.id);
    return touched && isWork(draft) ? setAsking(true) : navigation.goBack();
  };
  const leaveAfter = (job: () => Promise<unknown>) => () =>
    reported(async () => {
      await autosave.finish(job);
      navigation.goBack();
    });
  return (
    <>
      <Button kind="outline" title={t('common.cancel')} onPress={cancel} />
      {layout === 'landscape' ? (
        <Text grow size="small" tone="muted" align="center" numberOfLines={2}>
          {t('entry.keys')}
        </Text>
      ) : (
        <Fill />
      )}
      {reviewing ? (
        <Button
          kind="outline"
          title={t('entry.later')}
          onPress={saving.leave}
        />
      ) : (
        <Button
          kind="outline"
          title={t('entry.saveAndNew')}
          onPress={() => saving.save('new')}
        />
      )}
      <Button
        disabled={unseen}
        wide={layout !== 'phone'}
        title={t('common.save')}
        onPress={() => saving.save('leave')}
      />
      {asking && (
        <Menu
          title={t('entry.notSaved')}
          onClose={() => setAsking(false)}
          items={[
            {
              icon: 'file-clock-outline',
              label: t('entry.keepDraft'),
              detail: t('entry.keepDraftHint'),
              onPress: leaveAfter(() => dispatch(keepDraft(form.state.draft))),
            },
            {
              icon: 'delete-outline',
              danger: true,
              label: t(saved ? 'entry.discardChanges' : 'entry.discard'),
              onPress: leaveAfter(() =>
                dispatch(discardDraft(form.state.draft.id)),
              ),
            },
          ]}
        />
      )}
    </>
  );
});
