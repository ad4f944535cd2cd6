import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {useToast} from '@/components/Toast';
import {useAttempt} from '@/components/useAttempt';
import {useWords} from '@/i18n/useWords';
import {useGetFirmApi} from '@/store/sessionHooks';
import {PasswordField} from './PasswordField';

const FIELDS = ['currentPassword', 'newPassword'] as const;

export function PasswordDialog({onClose}: {onClose(): void}): ReactElement {
  const {t} = useWords();
  const getApi = useGetFirmApi();
  const toast = useToast();
  const {run, busy, error} = useAttempt();
  const {control, handleSubmit} = useForm({
    defaultValues: {currentPassword: '', newPassword: ''},
  });
  const submit = handleSubmit(change =>
    run(async () => {
      await getApi().changePassword(change);
      toast({text: t('auth.passwordChanged')});
      onClose();
    }),
  );
  return (
    <Dialog
      title={t('auth.changePassword')}
      onClose={onClose}
      footer={<Button title={t('common.save')} busy={busy} onPress={submit} />}>
      {FIELDS.map(name => (
        <PasswordField
          key={name}
          control={control}
          name={name}
          label={t(`auth.${name}`)}
          isNew={name === 'newPassword'}
          onSubmit={submit}
        />
      ))}
      {error && <Banner tone="danger" text={error} />}
    </Dialog>
  );
}
