import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Fill, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import type {BatchDetail} from '@/domain/api/batch';
import {grouped} from '@/domain/money';
import {useWords} from '@/i18n/useWords';
import {useLayout} from '@/theme/styles';
import {SentReceipts} from './SentReceipts';
import {SentSlipSheet} from './SentSlipSheet';

interface Props {
  batch: BatchDetail;
  index: number;
  onChoose(index: number): void;
}

/** One slip with its images: beside it in landscape, and otherwise below. */
export function SentSlipPane({batch, index, onChoose}: Props): ReactElement {
  const {t} = useWords();
  const wide = useLayout() === 'landscape';
  const slip = batch.slips[index];
  const total = batch.slips.length;
  return (
    <Fill>
      <View style={wide ? styles.beside : styles.below}>
        <Fill>
          <SentSlipSheet slip={slip} chart={batch} />
        </Fill>
        {slip.receipts.length > 0 ? (
          <SentReceipts key={slip.id} receipts={slip.receipts} />
        ) : (
          wide && (
            <Fill>
              <EmptyState icon="image-off-outline" text={t('inbox.noImage')} />
            </Fill>
          )
        )}
      </View>
      <Row justify="center">
        <IconButton
          icon="chevron-left"
          label={t('inbox.previous')}
          disabled={index === 0}
          onPress={() => onChoose(index - 1)}
        />
        <Text tone="muted" align="center" style={styles.position}>
          {t('inbox.position', {at: grouped(index + 1), total: grouped(total)})}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('inbox.next')}
          disabled={index === total - 1}
          onPress={() => onChoose(index + 1)}
        />
      </Row>
    </Fill>
  );
}

const styles = StyleSheet.create({
  beside: {flex: 1, flexDirection: 'row'},
  below: {flex: 1},
  position: {minWidth: 120},
});
