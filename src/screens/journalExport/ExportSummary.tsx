import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Column} from '@/components/layout';
import {Heading, Text} from '@/components/Text';
import type {ExportReport} from '@/domain/journalExport/exportJournal';
import {grouped} from '@/domain/money';
import {useWords} from '@/i18n/useWords';
import {noticeText} from '@/services/journalExport/wording';

const NOTICES_SHOWN = 50;

/** What the files hold, what was left out, and what had to be changed. */
export function ExportSummary({
  report,
  again,
}: {
  report: ExportReport;
  again: boolean;
}): ReactElement {
  const {t} = useWords();
  const {exportedBefore, waiting, notices, notesFile} = report;
  const slips = grouped(exportedBefore);
  return (
    <>
      <Text bold>
        {t('journalExport.counts', {
          slips: grouped(report.slipCount),
          receipts: grouped(report.receiptCount),
          files: grouped(report.files.length),
        })}
      </Text>
      {exportedBefore > 0 &&
        (again ? (
          <Banner
            tone="warning"
            text={t('journalExport.includedAgain', {slips})}
          />
        ) : (
          <Banner text={t('journalExport.leftOut', {slips})} />
        ))}
      {waiting > 0 && (
        <Banner text={t('journalExport.waiting', {batches: waiting})} />
      )}
      {notesFile && (
        <Column>
          <Heading size="body" tone="warning">
            {t('journalExport.notices', {notices: grouped(notices.length)})}
          </Heading>
          {notices.slice(0, NOTICES_SHOWN).map((notice, at) => (
            <Text key={at} size="small">
              {noticeText(t, notice)}
            </Text>
          ))}
          <Text size="small" tone="muted">
            {t('journalExport.noticesIn', {file: notesFile})}
          </Text>
        </Column>
      )}
    </>
  );
}
