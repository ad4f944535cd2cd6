import type {ReactElement} from 'react';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import type {Day} from '@/domain/calendar';
import {findAccount, postingName} from '@/domain/chart/account';
import {deductibleShare} from '@/domain/invoice';
import {yen} from '@/domain/money';
import {
  ACCOUNT_FIELD,
  SIDES,
  SUB_FIELD,
  type SlipLine,
} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {LineAnswers} from '@/screens/guided/LineAnswers';
import {themedStyles} from '@/theme/styles';
import type {Review} from './loadReview';

/** One line, under the client's own account names and codes. */
export function SentLine({
  line,
  date,
  review: {chart, templates},
}: {
  line: SlipLine;
  date: Day;
  review: Review;
}): ReactElement {
  const {t, language} = useWords();
  const styles = useStyles();
  return (
    <Column gap={4} style={styles.line}>
      <Row align="flex-start">
        <Text grow selectable tone={line.description ? 'text' : 'muted'}>
          {line.description || t('list.noDescription')}
        </Text>
        <Column gap={0}>
          <Text bold align="right">
            {yen(line.amount)}
          </Text>
          <Text size="small" tone="muted" align="right">
            {t(`slip.tax.${line.taxCategory}`)}
          </Text>
        </Column>
      </Row>
      <Row align="flex-start">
        {SIDES.map(side => {
          const accountId = line[ACCOUNT_FIELD[side]];
          const subId = line[SUB_FIELD[side]];
          return (
            <Column key={side} gap={0} grow>
              <Text size="small" tone="muted">
                {`${t(`slip.side.${side}`)}  ${findAccount(chart, accountId)?.code}`}
              </Text>
              <Text bold>{postingName(chart, accountId, subId, language)}</Text>
            </Column>
          );
        })}
      </Row>
      {line.noInvoice && (
        <Text size="small" tone="warning">
          {t('inbox.noInvoice', {share: deductibleShare(date)})}
        </Text>
      )}
      <LineAnswers line={line} chart={chart} templates={templates} />
    </Column>
  );
}

const useStyles = themedStyles(({colors}) => ({
  line: {padding: 12, borderBottomWidth: 1, borderColor: colors.border},
}));
