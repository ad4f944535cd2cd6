import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import type {SentSlip} from '@/domain/api/batch';
import {formatDay} from '@/domain/calendar';
import {yen} from '@/domain/money';
import {totalOf} from '@/domain/slips/slip';
import {taxByCategory} from '@/domain/tax';
import {useWords} from '@/i18n/useWords';
import {useTheme} from '@/theme/styles';
import {markText} from '@/screens/firm/batchWords';
import type {Review} from './loadReview';
import {SentLine} from './SentLine';

export function SentSlipSheet({
  slip,
  review,
}: {
  slip: SentSlip;
  review: Review;
}): ReactElement {
  const words = useWords();
  const {t, language} = words;
  const {bands, inks, colors} = useTheme();
  const taxes = [...taxByCategory(slip.lines)].map(([category, tax]) =>
    t('inbox.includedTax', {
      category: t(`slip.tax.${category}`),
      tax: yen(tax),
    }),
  );
  return (
    <Column
      gap={0}
      testID="sent-sheet"
      style={[
        styles.sheet,
        {borderColor: inks[slip.type], backgroundColor: colors.paper},
      ]}>
      <Row
        wrap
        pad={10}
        justify="space-between"
        style={{backgroundColor: bands[slip.type]}}>
        <Text bold tone="onPrimary">
          {markText(words, slip)}
        </Text>
        <Text tone="onPrimary">{formatDay(slip.date, language)}</Text>
      </Row>
      {slip.lines.map((line, at) => (
        <SentLine key={at} line={line} date={slip.date} review={review} />
      ))}
      <Row pad={12}>
        <Text bold>{t('slip.total')}</Text>
        <Text size="small" tone="muted" align="right" grow>
          {taxes.join('\n')}
        </Text>
        <Text bold size="large">
          {yen(totalOf(slip))}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  sheet: {borderWidth: 1, borderRadius: 4, overflow: 'hidden'},
});
