import type {ReactElement} from 'react';
import {Button} from '@/components/Button';
import {useToast} from '@/components/Toast';
import {useAttempt, useReported} from '@/components/useAttempt';
import {storedMonthsIn} from '@/domain/books';
import type {Period} from '@/domain/calendar';
import {useWords} from '@/i18n/useWords';
import {saveOwnJournal} from '@/services/journalExport/saveOwnJournal';
import {loadMonths} from '@/store/commit';
import {useAppDispatch, useGetBooks, useServices} from '@/store/hooks';

/** Saves the journal of a period as the csv that the firm exports. */
export function SaveCsvButton({period}: {period: Period}): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  const {device} = useServices();
  const toast = useToast();
  const reported = useReported();
  const {run, busy} = useAttempt();
  async function save(): Promise<void> {
    await dispatch(loadMonths(storedMonthsIn(getBooks(), period)));
    if ((await saveOwnJournal(device, getBooks(), period)) === 'done') {
      toast({text: t('journalExport.csvSaved')});
    }
  }
  return (
    <Button
      kind="outline"
      icon="file-delimited-outline"
      title={t('journalExport.saveCsv')}
      busy={busy}
      onPress={() => run(() => reported(save))}
    />
  );
}
