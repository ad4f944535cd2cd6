import {useState, type ReactElement} from 'react';
import {Confirm, Menu} from '../../../components/Dialog';
import {useToast} from '../../../components/Toast';
import {useReported} from '../../../components/useAttempt';
import type {Client} from '../../../domain/api/firm';
import {useWords} from '../../../i18n/useWords';
import {useGetFirmApi} from '../../../store/sessionHooks';
import {ResetDialog} from './ResetDialog';

interface Props {
  client: Client;
  onShowBatches(): void;
  onChanged(): void;
}

/** A client's menu and what it leads to. Mount it anew to open the menu again. */
export function ClientActions({
  client,
  onShowBatches,
  onChanged,
}: Props): ReactElement | null {
  const {t} = useWords();
  const getApi = useGetFirmApi();
  const report = useReported();
  const toast = useToast();
  const [shown, setShown] = useState<'menu' | 'reset' | 'unlink' | null>(
    'menu',
  );
  const close = () => setShown(null);
  const {name} = client;
  const unlink = () =>
    report(async () => {
      await getApi().unlinkClient(client.id);
      toast({text: t('console.unlinked', {name})});
    }).then(onChanged);

  switch (shown) {
    case 'menu':
      return (
        <Menu
          title={name}
          onClose={close}
          items={[
            {
              icon: 'inbox-outline',
              label: t('console.showBatches'),
              onPress: onShowBatches,
            },
            {
              icon: 'key-outline',
              label: t('console.resetPassword'),
              onPress: () => setShown('reset'),
            },
            {
              icon: 'link-off',
              label: t('console.unlink'),
              danger: true,
              onPress: () => setShown('unlink'),
            },
          ]}
        />
      );
    case 'reset':
      return <ResetDialog client={client} onClose={close} />;
    case 'unlink':
      return (
        <Confirm
          danger
          title={t('console.unlinkTitle', {name})}
          message={t('console.unlinkMessage')}
          action={t('console.unlink')}
          onConfirm={unlink}
          onClose={close}
        />
      );
    default:
      return null;
  }
}
