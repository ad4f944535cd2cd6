import type {ReactElement} from 'react';
import {IconButton} from '@/components/Button';
import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import {useWords} from '@/i18n/useWords';
import {deleteFromChart} from '@/store/chart';
import {useAppDispatch} from '@/store/hooks';

/** Deletes an account or a sub-account, with Undo, or says what still uses it. */
export function DeleteFromChart({
  id,
  name,
}: {
  id: string;
  name: string;
}): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const reported = useReported();
  const toast = useToast();
  const remove = async () => {
    const undo = await dispatch(deleteFromChart(id));
    toast({
      text: t('settings.deleted', {name}),
      action: {label: t('common.undo'), onPress: () => reported(undo)},
    });
  };
  return (
    <IconButton
      icon="delete-outline"
      tone="muted"
      label={t('settings.delete', {name})}
      onPress={() => reported(remove)}
    />
  );
}
