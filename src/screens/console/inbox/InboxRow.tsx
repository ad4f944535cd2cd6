import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Badge} from '@/components/Badge';
import {ListRow} from '@/components/ListRow';
import type {BatchSummary} from '@/domain/api/batch';
import {formatPeriod} from '@/domain/calendar';
import {periodOf} from '@/domain/sending/batch';
import {useWords} from '@/i18n/useWords';
import {countsText, dayText} from '@/screens/firm/batchWords';
import {ExportedBadge} from '@/screens/journalExport/BatchExport';

export function InboxRow({batch}: {batch: BatchSummary}): ReactElement {
  const words = useWords();
  const {t, language} = words;
  const navigation = useNavigation();
  return (
    <ListRow
      title={batch.businessName}
      detail={[
        formatPeriod(periodOf(batch), language),
        countsText(words, batch),
        t('inbox.received', {day: dayText(words, batch.submittedAt)}),
      ].join('\n')}
      chevron
      after={
        batch.returnedByClient ? (
          <Badge label={t('inbox.byClient.badge')} tone="warning" />
        ) : (
          batch.exportedAt && <ExportedBadge batch={batch} />
        )
      }
      onPress={() => navigation.navigate('Batch', {id: batch.id})}
    />
  );
}
