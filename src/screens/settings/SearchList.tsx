import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {SearchBox} from '@/components/Field';
import {Column, Fill, ListCard, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {useWords} from '@/i18n/useWords';

interface Props<Item> {
  /** Names the search box. */
  label: string;
  /** The items for a query. Keep it stable, and `row` too, so that typing redraws few rows. */
  find(query: string): readonly Item[];
  row(info: {item: Item}): ReactElement;
  /** Shown when there is nothing, even without a query. */
  empty?: ReactElement;
  onAdd?(): void;
  /** Beside the search box. */
  action?: ReactNode;
  pad?: number;
  /** A search stops at this many. */
  most?: number;
}

/** A search box over a card of rows, of which only those in view are drawn. */
export function SearchList<Item extends {id: string}>({
  label,
  find,
  row,
  empty,
  onAdd,
  action,
  pad = 12,
  most,
}: Props<Item>): ReactElement {
  const {t} = useWords();
  const list = useRef<FlatList<Item>>(null);
  const [query, setQuery] = useState('');
  const items = useMemo(() => find(query), [find, query]);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);
  return (
    <Column grow gap={12} pad={pad} style={styles.column}>
      <Row>
        <Fill>
          <SearchBox label={label} onChangeText={setQuery} />
        </Fill>
        {onAdd && (
          <Button icon="plus" title={t('common.add')} onPress={onAdd} />
        )}
        {action}
      </Row>
      {query.trim() !== '' && items.length === most && (
        <Text size="small" tone="muted">
          {t('settings.firstMatches', {most})}
        </Text>
      )}
      <ListCard style={styles.card}>
        <FlatList
          ref={list}
          data={items}
          renderItem={row}
          initialNumToRender={20}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            query.trim() ? (
              <EmptyState icon="magnify" text={t('settings.noMatch')} />
            ) : (
              empty
            )
          }
        />
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: {width: '100%', maxWidth: 760, alignSelf: 'center'},
  card: {flexShrink: 1},
});
