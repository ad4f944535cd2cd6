import {useState, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {ProgressBar} from '@/components/ProgressBar';
import {Text} from '@/components/Text';
import {useToast} from '@/components/Toast';
import type {ExportPlan} from '@/domain/journalExport/plan';
import {usualPeriod} from '@/domain/journalExport/usualPeriod';
import {grouped} from '@/domain/money';
import {useWords} from '@/i18n/useWords';
import {useToday} from '@/store/hooks';
import {ExportForm} from './ExportForm';
import {ExportSummary} from './ExportSummary';
import {NamesDialog} from './NamesDialog';
import {useExport, type Request} from './useExport';

interface Props {
  businessId: string;
  batchId?: string;
  plan: ExportPlan;
  onPlan(plan: ExportPlan): void;
  onExported?(): void;
  onClose(): void;
}

/** Choose what to export; read what the files hold; save them. */
export function ExportSteps(props: Props): ReactElement {
  const {businessId, batchId, plan, onPlan, onExported, onClose} = props;
  const {t} = useWords();
  const toast = useToast();
  const today = useToday();
  const [naming, setNaming] = useState(false);
  const [request, setRequest] = useState<Request>({
    format: 'yayoi',
    period: usualPeriod(plan, today, batchId),
    batchId,
    again: false,
  });
  const {running, made, saved, busy, error, make, cancel, discard, save} =
    useExport(businessId, slips => {
      toast({text: t('journalExport.saved', {slips: grouped(slips)})});
      onClose();
      onExported?.();
    });
  const unmarked = saved && error !== undefined;

  const footer = made ? (
    <>
      {!saved && (
        <Button
          kind="outline"
          title={t('journalExport.back')}
          onPress={discard}
        />
      )}
      <Button
        title={t(unmarked ? 'journalExport.mark' : 'journalExport.saveFile')}
        busy={busy}
        onPress={() => save(made)}
      />
    </>
  ) : (
    <>
      <Button
        kind="outline"
        title={t('common.cancel')}
        onPress={running ? cancel : onClose}
      />
      <Button
        title={t('journalExport.export')}
        busy={busy}
        onPress={() => make(request)}
      />
    </>
  );
  return (
    <Dialog
      title={t('journalExport.title', {name: plan.business.name})}
      footer={footer}
      onClose={onClose}>
      {error && <Banner tone="danger" text={error} />}
      {unmarked && (
        <Banner tone="warning" text={t('journalExport.notMarked')} />
      )}
      {running && (
        <>
          <Text>{running.label}</Text>
          <ProgressBar {...running} />
        </>
      )}
      {!running && made && (
        <ExportSummary report={made.report} again={request.again} />
      )}
      {!running && !made && (
        <ExportForm
          plan={plan}
          request={request}
          onChange={changed => {
            discard();
            setRequest(changed);
          }}
          onNames={() => setNaming(true)}
        />
      )}
      {naming && (
        <NamesDialog
          businessId={businessId}
          plan={plan}
          onPlan={onPlan}
          onClose={() => setNaming(false)}
        />
      )}
    </Dialog>
  );
}
