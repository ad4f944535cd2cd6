import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Badge} from '@/components/Badge';
import {Banner} from '@/components/Banner';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import type {BatchSummary} from '@/domain/api/batch';
import {grouped} from '@/domain/money';
import type {ReviewedSlip} from '@/domain/review/batchReview';
import {useWords} from '@/i18n/useWords';
import {BatchTitle} from '@/screens/firm/BatchTitle';
import {BATCH_TONES, dayText} from '@/screens/firm/batchWords';
import {ExportedBadge} from '@/screens/journalExport/BatchExport';
import type {Review} from './loadReview';

/** The batch's period and status, its return note, and those of the returns that led to it. */
export function BatchHead({review}: {review: Review}): ReactElement {
  const words = useWords();
  const {t} = words;
  const {batch, returns, slips} = review;
  const count = (change: ReviewedSlip['change']) =>
    grouped(slips.filter(each => each.change === change).length);
  const noteOf = (
    returned: BatchSummary,
    usual: 'inbox.returnedWith' | 'inbox.returnedBefore',
  ) =>
    t(returned.returnedByClient ? 'inbox.byClient.note' : usual, {
      day: dayText(words, returned.decidedAt ?? returned.submittedAt),
      note: returned.note,
    });
  return (
    <Column>
      <Row>
        <BatchTitle batch={batch} />
        <ExportedBadge batch={batch} />
        <Badge
          label={t(`inbox.status.${batch.status}`)}
          tone={BATCH_TONES[batch.status]}
        />
      </Row>
      {(batch.note || returns.length > 0) && (
        <ScrollView
          tabIndex={0}
          style={styles.notes}
          contentContainerStyle={styles.stack}>
          {batch.note && (
            <Banner
              tone="warning"
              icon="message-text-outline"
              text={noteOf(batch, 'inbox.returnedWith')}
            />
          )}
          {returns.map(earlier => (
            <Banner
              key={earlier.id}
              icon="history"
              text={noteOf(earlier, 'inbox.returnedBefore')}
            />
          ))}
        </ScrollView>
      )}
      {returns.length > 0 && (
        <Text bold>
          {t('inbox.sinceThen', {
            changed: count('changed'),
            added: count('added'),
            deleted: count('deleted'),
          })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notes: {maxHeight: 96, flexGrow: 0},
  stack: {gap: 4},
});
