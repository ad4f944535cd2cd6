import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@/components/Icon';
import {ListCard, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {totalsOn} from '@/domain/balances';
import {unsentCount, type Books} from '@/domain/books';
import {formatShortDay, weekdayOf} from '@/domain/calendar';
import {grouped, yen} from '@/domain/money';
import {useWords} from '@/i18n/useWords';
import {useToday} from '@/store/hooks';
import {useLayout, useTheme} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';

/** Each total takes the colour of the slip that mostly makes it. */
const FIGURES = [
  ['cashIn', 'receipt'],
  ['cashOut', 'payment'],
  ['sales', 'sales'],
  ['purchases', 'purchase'],
] as const;

export function TodayCard({books}: {books: Books}): ReactElement {
  const {t, language} = useWords();
  const {inks} = useTheme();
  const navigation = useNavigation();
  const layout = useLayout();
  const today = useToday();
  const totals = totalsOn(books, today);
  return (
    <ListCard>
      <Row wrap gap={0} justify="space-between" style={styles.head}>
        <Text role="heading" bold>
          {t('list.today', {
            day: formatShortDay(today, language),
            weekday: weekdayOf(today, language),
          })}
        </Text>
        <Touchable
          style={styles.unsent}
          onPress={() => navigation.navigate('Home', {screen: 'firm'})}>
          <Text size="small" tone="accent">
            {t('list.unsent', {n: grouped(unsentCount(books))})}
          </Text>
          <Icon name="chevron-right" size={18} />
        </Touchable>
      </Row>
      <Row wrap gap={6} style={styles.figures}>
        {FIGURES.map(([name, type]) => (
          <View
            key={name}
            accessible
            testID={`total-${name}`}
            style={layout === 'landscape' ? styles.half : styles.quarter}>
            <Text size="small" tone="muted">
              {t(`list.totals.${name}`)}
            </Text>
            <Text
              size={layout === 'phone' ? 'body' : 'large'}
              bold
              color={inks[type]}>
              {yen(totals[name])}
            </Text>
          </View>
        ))}
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  head: {paddingLeft: 12, paddingRight: 6},
  unsent: {flexDirection: 'row', alignItems: 'center', minHeight: TOUCH},
  figures: {paddingHorizontal: 12, paddingBottom: 10},
  half: {flexGrow: 1, flexBasis: '45%'},
  // As wide as its figure at least, so that a long one moves down whole.
  quarter: {flexGrow: 1, minWidth: '20%'},
});
