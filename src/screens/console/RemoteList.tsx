import type {ReactElement, ReactNode} from 'react';
import {FlatList, View} from 'react-native';
import {Banner} from '@/components/Banner';
import {Column} from '@/components/layout';
import {useWords} from '@/i18n/useWords';
import type {Remote} from '@/store/sessionHooks';
import {themedStyles} from '@/theme/styles';
import {RADIUS} from '@/theme/theme';
import {listPage} from '../firm/listPage';

interface Props<Item> {
  remote: Remote<unknown>;
  items: readonly Item[];
  keyOf(item: Item): string;
  renderRow(item: Item): ReactElement;
  header?: ReactNode;
  empty: ReactElement;
  footer?: ReactElement;
}

/** A centred list of what the server has given. It says so when reading it again has failed. */
export function RemoteList<Item>({
  remote: {problem, retry},
  items,
  keyOf,
  renderRow,
  header,
  empty,
  footer,
}: Props<Item>): ReactElement {
  const {t, explain} = useWords();
  const styles = useStyles();
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={20}
      refreshing={false}
      onRefresh={retry}
      contentContainerStyle={listPage}
      ListHeaderComponent={
        <Column gap={12} style={!!(problem || header) && styles.header}>
          {problem && (
            <Banner
              tone="warning"
              text={explain(problem)}
              action={{label: t('common.retry'), onPress: retry}}
            />
          )}
          {header}
        </Column>
      }
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      renderItem={({item}) => <View style={styles.row}>{renderRow(item)}</View>}
    />
  );
}

const useStyles = themedStyles(({colors}) => ({
  header: {paddingBottom: 4},
  row: {
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
