import {useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {ErrorText} from '@/components/Field';
import {Text} from '@/components/Text';
import {useAttempt} from '@/components/useAttempt';
import type {Client} from '@/domain/api/firm';
import {useWords} from '@/i18n/useWords';
import {useServices} from '@/store/hooks';
import {useGetFirmApi} from '@/store/sessionHooks';

interface Props {
  client: Client;
  onClose(): void;
}

/** Asks, then shows the new password: the server tells it only once. */
export function ResetDialog({client, onClose}: Props): ReactElement {
  const {t} = useWords();
  const {device} = useServices();
  const getApi = useGetFirmApi();
  const {run, busy, error} = useAttempt();
  const [password, setPassword] = useState('');
  const [copied, setCopied] = useState(false);
  const reset = () =>
    run(async () => setPassword(await getApi().resetClientPassword(client.id)));
  // The call cannot be taken back, and its answer is the only sight of the password.
  const close = () => !busy && onClose();
  const share = () =>
    run(async () =>
      setCopied((await device.fileDialogs.shareText(password)) === 'copied'),
    );
  return (
    <Dialog
      title={
        password
          ? t('console.newPassword')
          : t('console.resetTitle', {name: client.name})
      }
      onClose={close}
      footer={
        <>
          <Button
            kind="outline"
            title={t(password ? 'common.done' : 'common.cancel')}
            disabled={busy}
            onPress={onClose}
          />
          <Button
            title={t(password ? 'console.share' : 'console.resetPassword')}
            busy={busy}
            onPress={password ? share : reset}
          />
        </>
      }>
      {password ? (
        <>
          <Text selectable size="title" bold align="center">
            {password}
          </Text>
          <Text>{t('console.newPasswordHelp', {email: client.email})}</Text>
        </>
      ) : (
        <Text>{t('console.resetMessage')}</Text>
      )}
      {copied && (
        <Text role="status" tone="success">
          {t('console.passwordCopied')}
        </Text>
      )}
      {error && <ErrorText>{error}</ErrorText>}
      {error && !password && <Text>{t('auth.resetUnanswered')}</Text>}
    </Dialog>
  );
}
