import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/Icon';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {formatShortDay} from '@/domain/calendar';
import {postingName, type Chart} from '@/domain/chart/account';
import {grouped} from '@/domain/money';
import type {ReviewedSlip} from '@/domain/review/batchReview';
import type {SlipLine} from '@/domain/slips/slip';
import {taxByLine} from '@/domain/tax';
import {useWords} from '@/i18n/useWords';
import {themedStyles, useLayout} from '@/theme/styles';
import {SlipRemarks} from './SlipRemarks';

export function JournalHeads(): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const heads = [
    [t('books.slip'), styles.slip],
    [t('books.debitAccount'), styles.account],
    [t('books.creditAccount'), styles.account],
    [t('slip.description'), styles.description],
    [t('books.includedTax'), styles.figure],
    [t('slip.amount'), styles.figure],
  ] as const;
  return (
    <Row style={[styles.row, styles.heads]}>
      {heads.map(([label, style]) => (
        <Text key={label} bold size="small" tone="muted" style={style}>
          {label}
        </Text>
      ))}
    </Row>
  );
}

interface LineProps {
  line: SlipLine;
  tax: number;
  chart: Chart;
}

/** Columns on a tablet, two lines on a phone. */
function Line({line, tax, chart}: LineProps): ReactElement {
  const {t, language} = useWords();
  const styles = useStyles();
  const phone = useLayout() === 'phone';
  const {debitAccountId, debitSubId, creditAccountId, creditSubId} = line;
  const debit = postingName(chart, debitAccountId, debitSubId, language);
  const credit = postingName(chart, creditAccountId, creditSubId, language);
  const category = t(`slip.tax.${line.taxCategory}`);
  return phone ? (
    <Column gap={0}>
      <Row align="flex-start">
        <Text grow>{line.description}</Text>
        <Text bold>{grouped(line.amount)}</Text>
      </Row>
      <Row align="flex-start">
        <Text grow size="small" tone="muted">{`${debit} ｜ ${credit}`}</Text>
        <Text size="small" tone="muted">
          {tax ? `${category} (${grouped(tax)})` : category}
        </Text>
      </Row>
    </Column>
  ) : (
    <Row align="flex-start">
      <Text style={styles.account}>{debit}</Text>
      <Text style={styles.account}>{credit}</Text>
      <Text style={styles.description}>{line.description}</Text>
      <View>
        {tax > 0 && <Text style={styles.figure}>{grouped(tax)}</Text>}
        <Text size="small" tone="muted" style={styles.figure}>
          {category}
        </Text>
      </View>
      <Text bold style={styles.figure}>
        {grouped(line.amount)}
      </Text>
    </Row>
  );
}

interface Props {
  reviewed: ReviewedSlip;
  chart: Chart;
  note: string | undefined;
  index: number;
  onOpen(index: number): void;
}

/** One slip: a line of the table for each of its lines, then what staff should know of it. */
export const JournalRow = memo(function SlipLines({
  reviewed,
  chart,
  note,
  index,
  onOpen,
}: Props) {
  const {t, language} = useWords();
  const styles = useStyles();
  const phone = useLayout() === 'phone';
  const {slip} = reviewed;
  const taxes = taxByLine(slip.lines);
  return (
    <Touchable
      testID="sent-slip"
      onPress={() => onOpen(index)}
      style={[styles.row, !phone && styles.across]}>
      <View style={phone ? styles.across : styles.slip}>
        <Row gap={2}>
          <Text size={phone ? 'small' : 'body'}>
            {formatShortDay(slip.date, language)}
          </Text>
          {slip.receipts.length > 0 && (
            <View role="img" aria-label={t('list.hasReceipt')}>
              <Icon name="paperclip" size={16} tone="muted" />
            </View>
          )}
        </Row>
        <Text size="small" tone="muted">
          {`${t(`slip.type.${slip.type}`)} ${slip.number}`}
        </Text>
      </View>
      <Column gap={4} grow={!phone}>
        {slip.lines.map((line, at) => (
          <Line key={at} line={line} tax={taxes[at]} chart={chart} />
        ))}
        <SlipRemarks reviewed={reviewed} chart={chart} note={note} />
      </Column>
    </Touchable>
  );
});

const useStyles = themedStyles(({colors}) => ({
  row: {
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  heads: {backgroundColor: colors.input},
  across: {flexDirection: 'row', gap: 8},
  slip: {width: 96},
  account: {flex: 2},
  description: {flex: 3},
  figure: {minWidth: 96, textAlign: 'right'},
}));
