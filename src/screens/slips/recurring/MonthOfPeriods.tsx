import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {Button} from '@/components/Button';
import {ListCard} from '@/components/layout';
import {ListRow} from '@/components/ListRow';
import {MonthStepper} from '@/components/MonthStepper';
import {Heading, Text} from '@/components/Text';
import {formatShortDay} from '@/domain/calendar';
import {yen} from '@/domain/money';
import type {Due} from '@/domain/recurring/period';
import {draftFor, proposalOf} from '@/domain/recurring/schedule';
import type {Draft} from '@/domain/slips/draft';
import {refOf, totalOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import {headlineOf, nameOf} from '../list/listed';
import {DueCard} from './DueCard';
import {useDueActions} from './useDueActions';
import type {ShownMonth} from './useShownMonth';

function EnteredRow({due, slip}: {due: Due; slip: Slip}): ReactElement {
  const words = useWords();
  const navigation = useNavigation();
  const {reject} = useDueActions();
  const day = formatShortDay(slip.date, words.language);
  const open = () => navigation.navigate('Entry', {open: refOf(slip)});
  return (
    <ListRow
      title={headlineOf(words, slip)}
      detail={`${day}  ${nameOf(words, slip)}  ${yen(totalOf(slip))}`}
      onPress={slip.old ? undefined : open}
      after={
        <Button
          kind="clear"
          title={words.t('recurring.notThis')}
          onPress={() => reject(due, slip)}
        />
      }
    />
  );
}

function SkippedRow({due}: {due: Due}): ReactElement {
  const words = useWords();
  const chart = useChart();
  const {offerAgain} = useDueActions();
  return (
    <ListRow
      title={headlineOf(words, proposalOf(chart, due))}
      detail={formatShortDay(due.date, words.language)}
      after={
        <Button
          kind="clear"
          title={words.t('recurring.offerAgain')}
          onPress={() => offerAgain(due)}
        />
      }
    />
  );
}

interface Props {
  shown: ShownMonth;
  drafts: readonly Draft[];
}

/** What is due, what has been entered and what was skipped, each in date order. */
export function MonthOfPeriods({shown, drafts}: Props): ReactElement {
  const {t} = useWords();
  const {month, periods, open} = shown;
  const section = (
    key: 'toEnter' | 'entered' | 'skipped',
    data: readonly Due[],
  ) => ({
    key,
    title: t(`recurring.${key}`, {n: data.length}),
    data,
  });
  const sections = [
    section('toEnter', open),
    section(
      'entered',
      periods.filter(({state}) => state === 'entered'),
    ),
    section(
      'skipped',
      periods.filter(({state}) => state === 'skipped'),
    ),
  ].filter(({key, data}) => key === 'toEnter' || data.length > 0);
  return (
    <SectionList
      sections={sections}
      contentContainerStyle={styles.page}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      ListHeaderComponent={<MonthStepper month={month} onChange={shown.goTo} />}
      renderSectionHeader={({section: {title, data}}) => (
        <View style={styles.heading}>
          <Heading size="body">{title}</Heading>
          {data.length === 0 && (
            <Text tone="muted">{t('recurring.nothingDue')}</Text>
          )}
        </View>
      )}
      renderItem={({item}) =>
        item.state === 'due' ? (
          <DueCard due={item} begun={!!draftFor(drafts, item)} />
        ) : (
          <ListCard testID={item.state}>
            <View style={styles.row}>
              {item.slip ? (
                <EnteredRow due={item} slip={item.slip} />
              ) : (
                <SkippedRow due={item} />
              )}
            </View>
          </ListCard>
        )
      }
      ItemSeparatorComponent={Gap}
    />
  );
}

const Gap = (): ReactElement => <View style={styles.gap} />;

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: 760,
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingBottom: 12,
  },
  heading: {gap: 4, paddingTop: 14, paddingBottom: 6},
  // The row's own rule goes under the card's edge.
  row: {marginBottom: -1},
  gap: {height: 6},
});
