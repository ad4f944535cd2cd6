import {memo, useMemo, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Badge} from '@/components/Badge';
import {ListRow} from '@/components/ListRow';
import {formatDay} from '@/domain/calendar';
import {yen} from '@/domain/money';
import type {Series} from '@/domain/recurring/period';
import {
  exampleOf,
  nextProposal,
  planOf,
  standingOf,
} from '@/domain/recurring/plan';
import {totalOf} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useChart, useToday} from '@/store/hooks';
import {useTheme} from '@/theme/styles';
import {headlineOf} from '../list/listed';

const STANDINGS = ['active', 'paused', 'ended'];

interface Props {
  onOpen(series: Series): void;
}

const SeriesRow = memo(function Line({
  series,
  onOpen,
}: Props & {series: Series}) {
  const words = useWords();
  const {t, language} = words;
  const chart = useChart();
  const today = useToday();
  const standing = standingOf(series, today);
  const {slip} = exampleOf(series);
  const next =
    standing === 'active' && nextProposal(chart, series, planOf(series, today));
  const {day} = series.timing;
  const rhythm = `${t(`recurring.every.months${series.recurring.interval}`)} · ${
    day === 31 ? t('recurring.onLastDay') : t('recurring.onDay', {day})
  }`;
  return (
    <View testID="recurring-row">
      <ListRow
        title={headlineOf(words, next || slip)}
        detail={
          next
            ? `${rhythm} · ${t('recurring.next', {day: formatDay(next.date, language)})}`
            : rhythm
        }
        value={yen(totalOf(slip))}
        onPress={() => onOpen(series)}
        after={
          standing !== 'active' && (
            <Badge tone="muted" label={t(`recurring.standing.${standing}`)} />
          )
        }
      />
    </View>
  );
});

/** Every recurring slip by its day, with the paused and ended ones last. */
export function SeriesList({
  all,
  onOpen,
}: Props & {all: readonly Series[]}): ReactElement {
  const today = useToday();
  const {colors} = useTheme();
  const sorted = useMemo(() => {
    const rank = (series: Series) =>
      STANDINGS.indexOf(standingOf(series, today));
    return [...all].sort(
      (a, b) => rank(a) - rank(b) || a.timing.day - b.timing.day,
    );
  }, [all, today]);
  return (
    <FlatList
      data={sorted}
      keyExtractor={series => series.recurring.id}
      contentContainerStyle={[styles.page, {backgroundColor: colors.card}]}
      initialNumToRender={16}
      renderItem={({item}) => <SeriesRow series={item} onOpen={onOpen} />}
    />
  );
}

const styles = StyleSheet.create({
  page: {width: '100%', maxWidth: 760, alignSelf: 'center'},
});
