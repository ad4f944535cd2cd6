import type {ReactElement} from 'react';
import {useWords} from '@/i18n/useWords';
import {ExportDialog} from '@/screens/journalExport/ExportDialog';
import {RowActions} from '../RowActions';
import type {ListedClient} from './ClientRow';
import {ResetDialog} from './ResetDialog';

interface Props {
  client: ListedClient;
  onShowBatches(): void;
  onChanged(): void;
}

export function ClientActions({
  client,
  onShowBatches,
  onChanged,
}: Props): ReactElement {
  const {t} = useWords();
  const {id, name} = client;
  const reset = (close: () => void) => (
    <ResetDialog client={client} onClose={close} />
  );
  const exporting = (close: () => void) => (
    <ExportDialog businessId={id} onClose={close} />
  );
  return (
    <RowActions
      title={name}
      items={[
        {
          icon: 'inbox-outline',
          label: t('console.showBatches'),
          onPress: onShowBatches,
        },
        {
          icon: 'tray-arrow-down',
          label: t('journalExport.export'),
          dialog: exporting,
        },
        {icon: 'key-outline', label: t('console.resetPassword'), dialog: reset},
      ]}
      removal={
        client.unlinked
          ? undefined
          : {
              icon: 'link-off',
              label: t('console.unlink'),
              question: t('console.unlinkTitle', {name}),
              consequence: t('console.unlinkMessage'),
              run: api => api.unlinkClient(id),
              done: t('console.unlinked', {name}),
            }
      }
      onChanged={onChanged}
    />
  );
}
