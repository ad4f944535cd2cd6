import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/Badge';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {findAccount, postingName} from '@/domain/chart/account';
import {amountOf} from '@/domain/guided/lineAnswers';
import {yen} from '@/domain/money';
import {hasNoInvoice, holdsMoney, taxCategoryOf} from '@/domain/slips/lineTax';
import {ACCOUNT_FIELD, SIDES, SUB_FIELD} from '@/domain/slips/slip';
import {includedTax} from '@/domain/tax';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {AnswerNotes, type NotesProps} from './AnswerNotes';

/** A line as it would be booked, with its notes: for an interview that has no slip form beside it. */
export function LineSummary(props: NotesProps): ReactElement {
  const {t, language} = useWords();
  const styles = useStyles();
  const {line} = props;
  const {chart} = props.slip;
  const amount = amountOf(line) ?? 0;
  const category = taxCategoryOf(chart, line);
  const tax = includedTax(amount, category);
  const accounts = SIDES.filter(
    side => !holdsMoney(findAccount(chart, line[ACCOUNT_FIELD[side]])),
  ).map(side =>
    postingName(
      chart,
      line[ACCOUNT_FIELD[side]],
      line[SUB_FIELD[side]],
      language,
    ),
  );
  return (
    <View role="group" aria-label={t('guided.line')} style={styles.paper}>
      <Column gap={2} style={styles.cells}>
        <Row wrap style={styles.booking}>
          <Text bold>{accounts.join(' / ')}</Text>
          <Badge tone="muted" label={t(`slip.tax.${category}`)} />
          {hasNoInvoice(chart, line) && (
            <Badge tone="warning" label={t('guided.noInvoice')} />
          )}
          <Text bold style={styles.amount}>
            {yen(amount)}
          </Text>
          {tax > 0 && (
            <Text size="small" tone="muted">
              {t('guided.includedTax', {tax: yen(tax)})}
            </Text>
          )}
        </Row>
        <Text tone={line.description ? 'text' : 'muted'}>
          {line.description || t('guided.noDescription')}
        </Text>
      </Column>
      <AnswerNotes {...props} />
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  paper: {
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.border,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  cells: {paddingHorizontal: 10, paddingVertical: 6},
  booking: {rowGap: 0},
  amount: {marginLeft: 'auto'},
}));
