import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '@/components/Badge';
import {Card, Column, Row} from '@/components/layout';
import {Heading, Text} from '@/components/Text';
import {formatDay} from '@/domain/calendar';
import {postingName} from '@/domain/chart/account';
import {yen} from '@/domain/money';
import type {Aside} from '@/domain/sending/conflict';
import {totalOf, type SlipLine} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import {markText} from './batchWords';

function Line({line}: {line: SlipLine}): ReactElement {
  const {t, language} = useWords();
  const chart = useChart();
  const facts = [
    t('firm.question.sides', {
      debit: postingName(chart, line.debitAccountId, line.debitSubId, language),
      credit: postingName(
        chart,
        line.creditAccountId,
        line.creditSubId,
        language,
      ),
    }),
    t(`slip.tax.${line.taxCategory}`),
    line.noInvoice && t('firm.question.noInvoice'),
    line.guided?.answers.filter(Boolean).join(' / '),
  ];
  return (
    <Row align="flex-start">
      <Column gap={0} grow>
        {!!line.description && <Text>{line.description}</Text>}
        <Text size="small" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Text bold>{yen(line.amount)}</Text>
    </Row>
  );
}

interface Props {
  title: string;
  /** Null where this side has no such slip. */
  slip: Aside | null;
  inBooks: boolean;
  /** The way to choose this side. */
  children: ReactNode;
}

/** One side of a question, in enough detail to tell it from the other. */
export function SlipSide({
  title,
  slip,
  inBooks,
  children,
}: Props): ReactElement {
  const words = useWords();
  const {t, language} = words;
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row wrap justify="space-between">
        <Heading size="body">{title}</Heading>
        {inBooks && <Badge tone="accent" label={t('firm.question.inBooks')} />}
      </Row>
      <Column style={styles.content}>
        {slip ? (
          <>
            <Text tone="muted">{`${formatDay(slip.date, language)}  ${markText(words, slip)}`}</Text>
            {slip.lines.map(line => (
              <Line key={line.lineNo} line={line} />
            ))}
            <Text size="small" tone="muted">
              {t('firm.question.total', {
                total: yen(totalOf(slip)),
                images: slip.receiptIds.length,
              })}
            </Text>
          </>
        ) : (
          <Text tone="muted">{t('firm.question.deleted')}</Text>
        )}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexShrink: 1, flexBasis: 260},
  content: {flexGrow: 1},
});
