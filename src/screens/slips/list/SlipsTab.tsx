import {useNavigation} from '@react-navigation/native';
import {memo, useCallback, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '@/components/Button';
import {Pending} from '@/components/EmptyState';
import {Column, Fill, ListCard, Row} from '@/components/layout';
import {Screen} from '@/components/Screen';
import type {Books} from '@/domain/books';
import {formatMonth} from '@/domain/calendar';
import {grouped} from '@/domain/money';
import type {Draft} from '@/domain/slips/draft';
import {useWords} from '@/i18n/useWords';
import {useLayout} from '@/theme/styles';
import {SearchProblem} from '../copy/SearchState';
import {Filters} from './Filters';
import {NoMatches} from './NoMatches';
import {NoSlips} from './NoSlips';
import {Overview} from './Overview';
import {SectionBar} from './SectionBar';
import {SelectionBar, type Selection} from './SelectionBar';
import {SlipList} from './SlipList';
import {Toolbar} from './Toolbar';
import {useListing} from './useListing';
import {useShownBooks} from './useShownBooks';

/** The overview stands beside the list in landscape, and otherwise scrolls away above it. */
const Slips = memo(function Tab({books}: {books: Books}) {
  const {t, language} = useWords();
  const navigation = useNavigation();
  const wide = useLayout() === 'landscape';
  const listing = useListing(books);
  const {slips, filter, setFilter, search, loading} = listing;
  const [selection, setSelection] = useState<Selection | null>(null);
  const start = useCallback(
    (draft: Draft) => navigation.navigate('Entry', {start: draft}),
    [navigation],
  );
  const select = useCallback(() => setSelection(new Map()), []);

  const overview = <Overview books={books} onStart={start} />;
  const filters = (
    <Filters filter={filter} onChange={setFilter} hideMonth={!!search} />
  );
  const title = search
    ? t(search.done ? 'copy.search.found' : 'copy.search.searching', {
        n: grouped(search.slips.length),
      })
    : t('list.monthCount', {
        month: formatMonth(filter.month, language),
        n: grouped(slips.length),
      });
  const list = (
    <SlipList
      listing={listing}
      books={books}
      selection={selection}
      onSelect={setSelection}
      top={
        !wide && (
          <>
            {!search && !selection && (
              <Column style={styles.above}>{overview}</Column>
            )}
            {filters}
          </>
        )
      }
      heading={
        <>
          {search && <SearchProblem search={search} />}
          {slips.length > 0 && (
            <SectionBar title={title}>
              {!selection && (
                <Button
                  kind="clear"
                  title={t('copy.several.select')}
                  onPress={select}
                />
              )}
            </SectionBar>
          )}
        </>
      }
      empty={
        search ? (
          <NoMatches listing={listing} search={search} />
        ) : loading.ready ? (
          <NoSlips
            books={books}
            filter={filter}
            onChange={setFilter}
            onSelect={selection ? undefined : select}
          />
        ) : (
          <Pending {...loading} />
        )
      }
    />
  );
  return (
    <Screen
      within="tab"
      footer={
        selection && (
          <SelectionBar
            selection={selection}
            listed={search?.slips ?? slips}
            onChange={setSelection}
          />
        )
      }>
      <Row gap={0} grow align="stretch">
        <Fill>
          <Toolbar
            searchKey={listing.searchKey}
            onQuery={listing.setQuery}
            onStart={start}
            onCancel={selection ? () => setSelection(null) : undefined}
          />
          {/* One frame at every width, so that turning the tablet keeps the list's place. */}
          <ListCard style={wide ? styles.card : styles.bare}>
            {wide && filters}
            {list}
          </ListCard>
        </Fill>
        {wide && (
          <ScrollView style={styles.side} contentContainerStyle={styles.beside}>
            {overview}
          </ScrollView>
        )}
      </Row>
    </Screen>
  );
});

/** Leaving for a slip, and coming back with nothing saved, redraws nothing. */
export const SlipsTab = (): ReactElement => <Slips books={useShownBooks()} />;

const styles = StyleSheet.create({
  card: {flex: 1, marginHorizontal: 12, marginBottom: 12},
  bare: {
    flex: 1,
    borderWidth: 0,
    borderRadius: 0,
    backgroundColor: 'transparent',
  },
  above: {paddingHorizontal: 12, paddingBottom: 12},
  side: {width: '32%', maxWidth: 420, flexGrow: 0},
  beside: {gap: 12, paddingVertical: 12, paddingRight: 12},
});
