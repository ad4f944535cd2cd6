import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import type {FlatList} from 'react-native';
import DropDownPicker, {type ItemType} from 'react-native-dropdown-picker';
import {isSideField} from '@/domain/entry/cells';
import {itemId, type PickItem} from '@/domain/entry/pickItems';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {useFormPart, useSlipForm} from '../form/context';
import type {FormState} from '../form/SlipForm';
import {ItemRow, type PickerItem} from './ItemRow';
import {itemLabel} from './itemWords';

const layoutOf = (_items: unknown, index: number) => ({
  length: TOUCH,
  offset: TOUCH * index,
  index,
});
/** By position, so that a keystroke changes the words of the rows and mounts none. */
const keyOf = (_item: unknown, index: number) => String(index);
const Nothing = () => null;
/** The list is open for as long as its cell is active, and the form holds the cell's value. */
const heldByForm = () => {};

const OBJECT_PROPS = `schema translation itemProps itemLabelProps textStyle tickIconStyle
  tickIconContainerStyle iconContainerStyle listItemContainerStyle listItemLabelStyle
  listChildContainerStyle listChildLabelStyle listParentContainerStyle listParentLabelStyle
  selectedItemContainerStyle selectedItemLabelStyle disabledItemContainerStyle
  disabledItemLabelStyle customItemContainerStyle customItemLabelStyle
  listMessageContainerStyle listMessageTextStyle itemSeparatorStyle`;

/**
 * The picker renders again after each change of its items, and makes these
 * defaults anew each time, which would redraw its whole list for nothing.
 */
const CONSTANT_DEFAULTS = {
  ...Object.fromEntries(OBJECT_PROPS.split(/\s+/).map(name => [name, {}])),
  setItems: heldByForm,
  onClose: heldByForm,
};

/** The account or sub-account that the active cell has now. */
function valueInCell({cell, draft}: FormState): string | null {
  return cell && isSideField(cell.field)
    ? (draft.lines[cell.line] ?? draft.preset)[cell.field]
    : null;
}

interface Props {
  list: readonly PickItem[];
  value: string | null;
}

const Picker = memo(function OpenPicker({list, value}: Props) {
  const words = useWords();
  const styles = useStyles();
  const form = useSlipForm();
  const rows = useRef<FlatList<ItemType<string>>>(null);
  const items = useMemo(
    () =>
      list.map((pickItem, index): PickerItem => ({
        value: itemId(pickItem),
        label: itemLabel(words, pickItem),
        pickItem,
        index,
        startsGroup: pickItem.group !== list[index - 1]?.group,
      })),
    [list, words],
  );
  const select = useCallback(
    (item: ItemType<string>) => form.choose((item as PickerItem).pickItem),
    [form],
  );

  useEffect(() => {
    let shown: number | undefined;
    const showHighlighted = () => {
      const {pickItems, highlighted} = form.state;
      if (highlighted !== shown) {
        shown = highlighted;
        rows.current?.scrollToOffset({
          offset: Math.max(0, highlighted - pickItems.chips.length - 2) * TOUCH,
          animated: false,
        });
      }
    };
    showHighlighted();
    return form.subscribe(showHighlighted);
  }, [form, list]);

  const flatListProps = useMemo(
    () => ({
      ref: rows,
      tabIndex: 0 as const,
      keyExtractor: keyOf,
      getItemLayout: layoutOf,
      initialNumToRender: 5,
      windowSize: 2,
      keyboardShouldPersistTaps: 'always' as const,
    }),
    [],
  );
  return (
    <DropDownPicker
      {...CONSTANT_DEFAULTS}
      open
      disableLocalSearch
      closeAfterSelecting={false}
      dropDownDirection="BOTTOM"
      listMode="FLATLIST"
      items={items}
      value={value}
      onSelectItem={select}
      setOpen={heldByForm}
      setValue={heldByForm}
      showArrowIcon={false}
      renderListItem={ItemRow}
      ListEmptyComponent={Nothing}
      flatListProps={flatListProps}
      style={styles.hidden}
      containerStyle={styles.container}
      dropDownContainerStyle={styles.list}
    />
  );
});

/** The picker's open list. Its button and search box are not shown: the slip's cell is both. */
export function ItemList(): ReactElement {
  // The cell shows a keystroke first, and the list follows it.
  const list = useDeferredValue(useFormPart(state => state.pickItems.list));
  const value = useDeferredValue(useFormPart(valueInCell));
  return <Picker list={list} value={value} />;
}

const useStyles = themedStyles(({colors}) => ({
  hidden: {display: 'none'},
  container: {flex: 1, width: 'auto', minWidth: 0},
  list: {
    position: 'relative',
    top: 0,
    flex: 1,
    maxHeight: '100%',
    borderWidth: 0,
    borderRadius: 0,
    backgroundColor: colors.card,
  },
}));
