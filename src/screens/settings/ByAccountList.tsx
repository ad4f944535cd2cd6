import {
  useCallback,
  useMemo,
  type ComponentProps,
  type ComponentType,
  type ReactElement,
} from 'react';
import {postingName} from '@/domain/chart/account';
import {
  MOST_FOUND,
  type Finder,
  type OfAccount,
} from '@/domain/settings/listing';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import {SearchList} from './SearchList';

export interface RowProps<Item> {
  item: Item;
  /** Its account's name; empty when it has none. */
  account: string;
  onEdit(item: Item): void;
}

interface Props<Item> extends Pick<
  ComponentProps<typeof SearchList>,
  'label' | 'empty' | 'onAdd'
> {
  items: readonly Item[];
  /** Keep these three stable, so that typing redraws few rows. */
  finder: Finder<Item>;
  Row: ComponentType<RowProps<Item>>;
  onEdit(item: Item): void;
}

/** Sub-accounts or phrases, each over the name of its account. */
export function ByAccountList<Item extends OfAccount & {id: string}>({
  items,
  finder,
  Row,
  onEdit,
  ...list
}: Props<Item>): ReactElement {
  const {language} = useWords();
  const chart = useChart();
  const find = useMemo(
    () => finder(items, chart.accounts),
    [finder, items, chart],
  );
  const row = useCallback(
    ({item}: {item: Item}) => (
      <Row
        item={item}
        account={postingName(chart, item.accountId, null, language)}
        onEdit={onEdit}
      />
    ),
    [Row, chart, language, onEdit],
  );
  return <SearchList {...list} most={MOST_FOUND} find={find} row={row} />;
}
