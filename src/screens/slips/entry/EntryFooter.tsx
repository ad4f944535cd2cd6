import {useNavigation} from '@react-navigation/native';
import {memo, useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Menu} from '@/components/Dialog';
import {Fill} from '@/components/layout';
import {Text} from '@/components/Text';
import {useReported} from '@/components/useAttempt';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch} from '@/store/hooks';
import {discardDraft, keepDraft} from '@/store/slips';
import {useLayout} from '@/theme/styles';
import {useCopy} from '../copy/useSlipActions';
import {useSlipForm} from './form/context';
import type {Autosave} from './form/useAutosave';
import type {Saving} from './form/useSaving';
import type {EntryParams} from './params';

interface Props {
  saved: Slip | undefined;
  saving: Saving;
  autosave: Autosave;
  onDiscard(): void;
  /** More drafts wait after this one. */
  reviewing: boolean;
  show(params: EntryParams): void;
}

export const EntryFooter = memo(function Buttons({
  saved,
  saving,
  autosave,
  onDiscard,
  reviewing,
  show,
}: Props): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const copy = useCopy();
  const reported = useReported();
  const layout = useLayout();
  const form = useSlipForm();
  const [asking, setAsking] = useState(false);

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

  const cancel = () =>
    autosave.hasUnsavedWork() ? setAsking(true) : navigation.goBack();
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
              onPress: leaveAfter(() =>
                dispatch(keepDraft(form.draftToKeep())),
              ),
            },
            {
              icon: 'delete-outline',
              danger: true,
              label: t(saved ? 'entry.discardChanges' : 'entry.discard'),
              onPress: leaveAfter(async () => {
                await dispatch(discardDraft(form.state.draft.id));
                onDiscard();
              }),
            },
          ]}
        />
      )}
    </>
  );
});
