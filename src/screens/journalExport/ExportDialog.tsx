import {useCallback, type ReactElement} from 'react';
import {Dialog} from '@/components/Dialog';
import {Pending} from '@/components/EmptyState';
import {useWords} from '@/i18n/useWords';
import {useRemote} from '@/store/sessionHooks';
import {ExportSteps} from './ExportSteps';

interface Props {
  businessId: string;
  /** Without one, staff choose a period. */
  batchId?: string;
  onExported?(): void;
  onClose(): void;
}

export function ExportDialog(props: Props): ReactElement {
  const {businessId, onClose} = props;
  const {t} = useWords();
  const remote = useRemote(
    useCallback(api => api.exportPlan(businessId), [businessId]),
  );
  return remote.data ? (
    <ExportSteps {...props} plan={remote.data} onPlan={remote.setData} />
  ) : (
    <Dialog title={t('journalExport.export')} onClose={onClose}>
      <Pending {...remote} />
    </Dialog>
  );
}
