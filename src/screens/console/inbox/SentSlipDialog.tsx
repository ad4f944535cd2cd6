import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconButton} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {grouped} from '@/domain/money';
import type {ReviewedSlip} from '@/domain/review/batchReview';
import {noteOn, type SlipNotes} from '@/domain/review/slipNotes';
import {useWords} from '@/i18n/useWords';
import {useKeyCommand} from '@/screens/useKeyCommand';
import type {Review} from './loadReview';
import {SentReceipts} from './SentReceipts';
import {SentSlipSheet} from './SentSlipSheet';
import {SlipNoteField} from './SlipNoteField';
import {SlipRemarks} from './SlipRemarks';

interface Props {
  review: Review;
  /** Those that the filter leaves, to step through. */
  slips: readonly ReviewedSlip[];
  index: number;
  /** Null closes it. */
  onChoose(index: number | null): void;
  slipNotes: SlipNotes | undefined;
  onNotes?(notes: SlipNotes): void;
}

function Steps({slips, index, onChoose}: Props): ReactElement {
  const {t} = useWords();
  const step = (by: number) => {
    if (slips[index + by]) {
      onChoose(index + by);
    }
  };
  useKeyCommand({left: () => step(-1), right: () => step(1)});
  return (
    <Row justify="center">
      <IconButton
        repeatable
        icon="chevron-left"
        label={t('inbox.previous')}
        disabled={index === 0}
        onPress={() => step(-1)}
      />
      <Text tone="muted" align="center" style={styles.position}>
        {t('inbox.position', {
          at: grouped(index + 1),
          total: grouped(slips.length),
        })}
      </Text>
      <IconButton
        repeatable
        icon="chevron-right"
        label={t('inbox.next')}
        disabled={index === slips.length - 1}
        onPress={() => step(1)}
      />
    </Row>
  );
}

/** One slip with its images, beside it in a wide window and otherwise below. */
export function SentSlipDialog(props: Props): ReactElement {
  const {review, slips, index, onChoose, slipNotes, onNotes} = props;
  const {t} = useWords();
  const {width, height} = useWindowDimensions();
  const reviewed = slips[index];
  const {slip} = reviewed;
  const writable = onNotes && reviewed.change !== 'deleted';
  return (
    <Dialog
      large
      title={review.batch.businessName}
      onClose={() => onChoose(null)}>
      <View
        key={slip.id}
        style={[styles.panes, width > height && styles.beside]}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.slip}
          contentContainerStyle={styles.stack}>
          <SlipRemarks
            reviewed={reviewed}
            chart={review.chart}
            note={writable ? undefined : noteOn({slipNotes}, slip.id)}
          />
          <SentSlipSheet slip={slip} review={review} />
          {writable && (
            <SlipNoteField
              slipId={slip.id}
              notes={slipNotes ?? []}
              onChange={onNotes}
            />
          )}
          {slip.receipts.length === 0 && (
            <Text size="small" tone="muted">
              {t('inbox.noImage')}
            </Text>
          )}
        </ScrollView>
        {slip.receipts.length > 0 && <SentReceipts receipts={slip.receipts} />}
      </View>
      <Steps {...props} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, gap: 12},
  beside: {flexDirection: 'row'},
  slip: {flex: 1},
  stack: {gap: 12},
  position: {minWidth: 120},
});
