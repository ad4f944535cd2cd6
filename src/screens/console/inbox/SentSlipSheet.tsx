import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import type {SentSlip} from '@/domain/api/batch';
import {formatDay} from '@/domain/calendar';
import type {Chart} from '@/domain/chart/account';
import {sum, yen} from '@/domain/money';
import {totalOf} from '@/domain/slips/slip';
import {taxByCategory} from '@/domain/tax';
import {useWords} from '@/i18n/useWords';
import {useTheme} from '@/theme/styles';
import {markText} from '@/screens/firm/batchWords';
import {SentLine} from './SentLine';

export function SentSlipSheet({
  slip,
  chart,
}: {
  slip: SentSlip;
  chart: Chart;
}): ReactElement {
  const words = useWords();
  const {t, language} = words;
  const {bands, inks, colors} = useTheme();
  const tax = sum([...taxByCategory(slip.lines).values()]);
  return (
    <ScrollView key={slip.id} tabIndex={0} contentContainerStyle={styles.desk}>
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
          <Text role="heading" bold tone="onPrimary">
            {markText(words, slip)}
          </Text>
          <Text tone="onPrimary">{formatDay(slip.date, language)}</Text>
        </Row>
        {slip.lines.map((line, at) => (
          <SentLine key={at} line={line} chart={chart} />
        ))}
        <Row pad={12}>
          <Text bold>{t('slip.total')}</Text>
          <Text size="small" tone="muted" align="right" grow>
            {t('inbox.includedTax', {tax: yen(tax)})}
          </Text>
          <Text bold size="large">
            {yen(totalOf(slip))}
          </Text>
        </Row>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  desk: {padding: 12},
  sheet: {borderWidth: 1, borderRadius: 4, overflow: 'hidden'},
});
