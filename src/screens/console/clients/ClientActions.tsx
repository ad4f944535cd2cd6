import type {ReactElement} from 'react';
import type {Client} from '@/domain/api/firm';
import {useWords} from '@/i18n/useWords';
import {RowActions} from '../RowActions';
import {ResetDialog} from './ResetDialog';

interface Props {
  client: Client;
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
  return (
    <RowActions
      title={name}
      items={[
        {
          icon: 'inbox-outline',
          label: t('console.showBatches'),
          onPress: onShowBatches,
        },
        {icon: 'key-outline', label: t('console.resetPassword'), dialog: reset},
      ]}
      removal={{
        icon: 'link-off',
        label: t('console.unlink'),
        question: t('console.unlinkTitle', {name}),
        consequence: t('console.unlinkMessage'),
        run: api => api.unlinkClient(id),
        done: t('console.unlinked', {name}),
      }}
      onChanged={onChanged}
    />
  );
}
