import {memo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Badge, StatusBadge, TypeBadge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {formatDay, formatShortDay, yearOf} from '@/domain/calendar';
import {yen} from '@/domain/money';
import {hasOpenNote} from '@/domain/review/slipNotes';
import {NO_SIDES} from '@/domain/slips/draft';
import {lockOf} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppSelector, useChart, useToday} from '@/store/hooks';
import {selectBooks} from '@/store/state';
import {useLayout} from '@/theme/styles';
import {AnswersMissingBadge} from '@/screens/guided/AnswersMissingBadge';
import {
  accountsOf,
  amountOf,
  hasReceipts,
  headlineOf,
  isSlip,
  type Listed,
} from './listed';

/** A known height lets the list jump to any of a thousand rows without drawing the rest. */
export function useRowHeight(): number {
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), 1.6);
  return Math.round(14 + 46 * scale);
}

function Status({item, edited}: Props): ReactElement {
  const {t} = useWords();
  if (!isSlip(item) ? item.savedDate : edited) {
    return <Badge tone="warning" label={t('list.edited')} />;
  }
  if (isSlip(item) && item.old) {
    return <Badge tone="muted" label={t('oldBooks.badge')} />;
  }
  if (isSlip(item) && hasOpenNote(item)) {
    return <Badge tone="danger" label={t('inbox.hasNote')} />;
  }
  return (
    <StatusBadge
      status={isSlip(item) ? (lockOf(item) ?? item.status) : 'draft'}
    />
  );
}

interface Props {
  item: Listed;
  /** A saved slip with unsaved changes beside it. */
  edited?: boolean;
  /** Something else stands in its place. */
  hideStatus?: boolean;
}

/** What a row shows: columns on a tablet, two lines on a phone. */
export const SlipRow = memo(function Summary({
  item,
  edited,
  hideStatus,
}: Props) {
  const words = useWords();
  const {t, language} = words;
  const chart = useChart();
  const thisYear = yearOf(item.date) === yearOf(useToday());
  const phone = useLayout() === 'phone';
  const day = formatShortDay(item.date, language);
  const number =
    isSlip(item) && !item.old ? t('slip.number', {number: item.number}) : '';
  const hasReceipt = useAppSelector(state =>
    hasReceipts(selectBooks(state), item),
  );
  const headline = (
    <Row gap={4} grow={phone}>
      <Text bold numberOfLines={1} style={styles.shrink}>
        {headlineOf(words, item)}
      </Text>
      {hasReceipt ? (
        <View role="img" aria-label={t('list.hasReceipt')}>
          <Icon name="paperclip" size={16} tone="muted" />
        </View>
      ) : null}
    </Row>
  );
  const amount = <Text bold>{yen(amountOf(item))}</Text>;
  const answers = isSlip(item) && <AnswersMissingBadge slip={item} />;
  if (phone) {
    return (
      <Column gap={1} grow>
        <Row>
          {headline}
          {amount}
        </Row>
        <Row gap={6}>
          <TypeBadge type={item.type} />
          <Text size="small" tone="muted" numberOfLines={1} grow>
            {`${thisYear ? day : formatDay(item.date, language)}  ${number}`}
          </Text>
          {answers}
          {!hideStatus && <Status item={item} edited={edited} />}
        </Row>
      </Column>
    );
  }
  return (
    <Row gap={12} grow>
      <View style={styles.date}>
        <Text>{day}</Text>
        {!thisYear && (
          <Text size="small" tone="muted">
            {yearOf(item.date)}
          </Text>
        )}
      </View>
      <View style={styles.type}>
        <TypeBadge type={item.type} />
        {number ? (
          <Text size="small" tone="muted">
            {number}
          </Text>
        ) : null}
      </View>
      <Column gap={0} grow>
        {headline}
        <Text size="small" tone="muted" numberOfLines={1}>
          {accountsOf(chart, item.lines[0] ?? NO_SIDES, language)}
        </Text>
      </Column>
      {answers}
      {amount}
      {!hideStatus && (
        <View style={styles.status}>
          <Status item={item} edited={edited} />
        </View>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  date: {minWidth: 68},
  type: {minWidth: 78, alignItems: 'flex-start'},
  status: {minWidth: 76, alignItems: 'flex-end'},
  shrink: {flexShrink: 1},
});
