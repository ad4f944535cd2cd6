import {
  memo,
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type {FlatList} from 'react-native';
import DropDownPicker, {type ItemType} from 'react-native-dropdown-picker';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {useSlipForm} from '../form/context';
import {ChoiceRow} from './ChoiceRow';

const renderRow = ({value}: {value?: number}) => (
  <ChoiceRow at={value as number} />
);
const layoutOf = (_items: unknown, index: number) => ({
  length: TOUCH,
  offset: TOUCH * index,
  index,
});
const ignore = () => {};
const Nothing = () => null;

/** More than the tallest panel shows. */
const SCREENFUL = 15;
const PAUSE_MS = 500;

/**
 * A new length redraws the whole list, so it waits for a pause in the typing
 * unless rows would be missing. Until then a row past the end is hidden.
 */
function useRowCount(): number {
  const form = useSlipForm();
  const [count, setCount] = useState(form.state.choices.list.length);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const follow = () => {
      const wanted = form.state.choices.list.length;
      clearTimeout(timer);
      if (count < Math.min(wanted, form.state.highlighted + SCREENFUL)) {
        setCount(wanted);
      } else if (count !== wanted) {
        timer = setTimeout(
          () => startTransition(() => setCount(wanted)),
          PAUSE_MS,
        );
      }
    };
    follow();
    const stop = form.subscribe(follow);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [form, count]);
  return count;
}

/** The picker's open list. Its button and search box are not shown: the slip's cell is both. */
export const ChoiceList = memo(function Open() {
  const styles = useStyles();
  const form = useSlipForm();
  const list = useRef<FlatList<ItemType<number>>>(null);
  const count = useRowCount();
  const items = useMemo(
    () => Array.from({length: count}, (_, value) => ({value})),
    [count],
  );

  const follow = useCallback(() => {
    const {choices, highlighted} = form.state;
    list.current?.scrollToOffset({
      offset: Math.max(0, highlighted - choices.chips.length - 2) * TOUCH,
      animated: false,
    });
  }, [form]);
  useEffect(() => {
    let seen = form.state;
    return form.subscribe(() => {
      if (
        form.state.choices !== seen.choices ||
        form.state.highlighted !== seen.highlighted
      ) {
        seen = form.state;
        follow();
      }
    });
  }, [form, follow]);

  const flatListProps = useMemo(
    () => ({
      ref: list,
      tabIndex: 0 as const,
      getItemLayout: layoutOf,
      initialNumToRender: 5,
      windowSize: 2,
      keyboardShouldPersistTaps: 'always' as const,
    }),
    [],
  );
  return (
    <DropDownPicker
      open
      disableLocalSearch
      dropDownDirection="BOTTOM"
      listMode="FLATLIST"
      items={items}
      value={null}
      setOpen={ignore}
      setValue={ignore}
      showArrowIcon={false}
      renderListItem={renderRow}
      ListEmptyComponent={Nothing}
      flatListProps={flatListProps}
      style={styles.hidden}
      containerStyle={styles.container}
      dropDownContainerStyle={styles.list}
    />
  );
});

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
