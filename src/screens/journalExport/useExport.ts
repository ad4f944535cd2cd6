import {useEffect, useState} from 'react';
import {useAttempt} from '@/components/useAttempt';
import type {ExportPlan} from '@/domain/journalExport/plan';
import type {ExportRequest} from '@/domain/journalExport/exportJournal';
import {Refusal} from '@/domain/problem';
import {useWords} from '@/i18n/useWords';
import {makeExport, type MadeExport} from '@/services/journalExport/makeExport';
import {useServices} from '@/store/hooks';
import {useGetFirmApi} from '@/store/sessionHooks';
import {useJob, type Running} from '../useJob';

export type Request = Omit<ExportRequest, 'stem'>;

interface Made extends MadeExport {
  /** As it stood when the files were made. */
  plan: ExportPlan;
}

interface Exporting {
  running: Running | undefined;
  made: Made | undefined;
  /** The file is with the user, and only the mark is still to do. */
  saved: boolean;
  busy: boolean;
  error: string | undefined;
  make(request: Request): void;
  cancel(): void;
  /** Drops the files, or the failure, of the last attempt. */
  discard(): void;
  save(made: Made): void;
}

const marksOf = ({batches}: ExportPlan, ids: readonly string[]): string =>
  JSON.stringify(batches.filter(batch => ids.includes(batch.id)));

/** Slips are marked only once their file is saved: a mark without a file would lose them. */
export function useExport(
  businessId: string,
  onDone: (slipCount: number) => void,
): Exporting {
  const {t} = useWords();
  const getApi = useGetFirmApi();
  const {files, fileDialogs} = useServices().device;
  const {run, busy, error} = useAttempt();
  const {running, start, cancel} = useJob();
  const [made, setMade] = useState<Made>();
  const [saved, setSaved] = useState(false);
  // A file that stays is cleared with the other scratch files at the next start.
  useEffect(
    () => () => {
      if (made) {
        files.remove(made.file.path).catch(() => {});
      }
    },
    [files, made],
  );

  const make = (request: Request) =>
    run(() =>
      start(t('journalExport.making'), async job => {
        const api = getApi();
        const plan = await api.exportPlan(businessId);
        const making = {api, files, t, ...job};
        setMade({plan, ...(await makeExport(plan, request, making))});
      }),
    );

  const save = ({plan, report, file}: Made) =>
    run(async () => {
      const {batchIds} = report.mark;
      if (!saved) {
        const latest = await getApi().exportPlan(businessId);
        if (marksOf(latest, batchIds) !== marksOf(plan, batchIds)) {
          throw new Refusal('journalExport.exportedMeanwhile');
        }
        if ((await fileDialogs.save(file)) === 'cancelled') {
          return;
        }
        setSaved(true);
      }
      await getApi().markExported(businessId, report.mark);
      onDone(report.slipCount);
    });

  const discard = () => run(() => setMade(undefined));
  return {running, made, saved, busy, error, make, cancel, discard, save};
}
