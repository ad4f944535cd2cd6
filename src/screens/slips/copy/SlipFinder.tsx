import {useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {FlatList, Keyboard, ScrollView, StyleSheet} from 'react-native';
import {Button} from '@/components/Button';
import {OptionChips} from '@/components/Chip';
import {Dialog} from '@/components/Dialog';
import {SearchBox} from '@/components/Field';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {formatDay} from '@/domain/calendar';
import type {Sought} from '@/domain/copying/search';
import {grouped, yen} from '@/domain/money';
import {totalOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useLayout} from '@/theme/styles';
import {useShownBooks} from '../list/useShownBooks';
import {RepeatRow} from './RepeatRow';
import {NothingFound, SearchProblem} from './SearchState';
import {useSearch} from './useSearch';

/** More than a year of a monthly slip; a search reaches the rest. */
const MOST_REPEATS = 14;

interface Props {
  title: string;
  /** Keep it stable. */
  only?: Sought['only'];
  renderPreview(slip: Slip): ReactNode;
  /** Below the preview of that slip. */
  renderAction(slip: Slip): ReactNode;
  onClose(): void;
}

/** Search, results and a preview: side by side on a tablet, one after the other on a phone. */
export function SlipFinder({
  title,
  only,
  renderPreview,
  renderAction,
  onClose,
}: Props): ReactElement {
  const {t, language} = useWords();
  const phone = useLayout() === 'phone';
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<{latest: Slip; slip: Slip}>();
  const search = useSearch(useShownBooks(), query, {only, groupsRepeats: true});
  const rows = search.repeats.slice(0, search.shown);
  const picked = rows.find(([latest]) => latest === chosen?.latest);
  const repeats = picked ?? (phone ? undefined : rows[0]);
  const slip = picked ? chosen?.slip : repeats?.[0];
  const choose = useCallback((latest: Slip) => {
    Keyboard.dismiss();
    setChosen({latest, slip: latest});
  }, []);

  return (
    <Dialog large title={title} onClose={onClose}>
      <SearchBox
        autoFocus={!phone}
        label={t('copy.search.label')}
        placeholder={t('copy.search.hint')}
        onChangeText={text => {
          setChosen(undefined);
          setQuery(text);
        }}
      />
      <SearchProblem search={search} />
      <Row gap={16} grow align="stretch">
        <FlatList
          data={rows}
          style={phone && slip ? styles.away : styles.results}
          keyExtractor={([latest]) => latest.id}
          keyboardShouldPersistTaps="handled"
          windowSize={5}
          onEndReached={search.showMore}
          ListEmptyComponent={
            <NothingFound
              search={search}
              text={query.trim() ? undefined : t('copy.search.noPast')}
            />
          }
          ListFooterComponent={
            rows.length && !search.done ? (
              <Text size="small" tone="muted" align="center">
                {t('copy.search.searching', {n: grouped(search.slips.length)})}
              </Text>
            ) : null
          }
          renderItem={({item}) => (
            <RepeatRow
              latest={item[0]}
              times={item.length}
              current={item === repeats}
              onPress={choose}
            />
          )}
        />
        {repeats && slip && (
          <Column grow>
            {phone && (
              <Button
                kind="clear"
                icon="arrow-left"
                title={t('copy.search.results')}
                onPress={() => setChosen(undefined)}
              />
            )}
            {repeats.length > 1 && (
              <OptionChips
                scroll
                label={t('copy.search.otherTimes')}
                options={repeats.slice(0, MOST_REPEATS).map(each => ({
                  value: each.id,
                  label: `${formatDay(each.date, language)}  ${yen(totalOf(each))}`,
                }))}
                value={slip.id}
                onChange={id =>
                  setChosen({
                    latest: repeats[0],
                    slip: repeats.find(each => each.id === id) ?? slip,
                  })
                }
              />
            )}
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              style={styles.preview}>
              {renderPreview(slip)}
            </ScrollView>
            {renderAction(slip)}
          </Column>
        )}
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  results: {flex: 1},
  away: {display: 'none'},
  preview: {flexGrow: 0},
});
