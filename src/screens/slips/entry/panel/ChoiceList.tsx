import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import {View, type FlatList} from 'react-native';
import DropDownPicker, {type ItemType} from 'react-native-dropdown-picker';
import {Icon} from '../../../../components/Icon';
import {Text} from '../../../../components/Text';
import {Touchable} from '../../../../components/Touchable';
import type {Choice} from '../../../../domain/entry/choices';
import {useWords} from '../../../../i18n/useWords';
import {useChart} from '../../../../store/hooks';
import {themedStyles} from '../../../../theme/styles';
import {TOUCH} from '../../../../theme/theme';
import {useFormPart, useSlipForm} from '../form/context';
import {choiceWords, groupName} from './choiceWords';

/**
 * A row reads its own choice from the form, by position. A keystroke then
 * redraws the rows whose words changed, and not the list around them.
 */
const ChoiceRow = memo(function Option({at}: {at: number}) {
  const words = useWords();
  const styles = useStyles();
  const form = useSlipForm();
  const chart = useChart();
  const choice = useFormPart(
    state => state.choices.list[at] as Choice | undefined,
  );
  const highlighted = useFormPart(
    state => state.highlighted === state.choices.chips.length + at,
  );
  if (!choice) {
    return <View style={styles.row} />;
  }
  const {label, detail, amount, icon} = choiceWords(words, chart, choice);
  const starts = form.state.choices.list[at - 1]?.group !== choice.group;
  return (
    <Touchable
      tabIndex={-1}
      onPress={() => form.choose(choice)}
      style={[
        styles.row,
        starts && styles.start,
        highlighted && styles.highlighted,
      ]}>
      <Text
        aria-hidden
        size="small"
        tone="muted"
        numberOfLines={2}
        style={styles.group}>
        {starts ? groupName(words, choice.group) : ''}
      </Text>
      {icon && choice.group === 'add' && <Icon name={icon} size={18} />}
      <Text
        grow
        numberOfLines={1}
        tone={choice.group === 'add' ? 'accent' : 'text'}
        bold={highlighted}>
        {label}
      </Text>
      <Text
        size="small"
        tone="muted"
        align="right"
        numberOfLines={2}
        style={styles.detail}>
        {[detail, amount].filter(Boolean).join('\n')}
      </Text>
    </Touchable>
  );
});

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

/** The picker's open list. Its button and search box are not shown: the slip's cell is both. */
export function ChoiceList(): ReactElement {
  const styles = useStyles();
  const form = useSlipForm();
  const list = useRef<FlatList<ItemType<number>>>(null);
  const count = useFormPart(state => state.choices.list.length);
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
  row: {
    height: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
  },
  start: {borderTopWidth: 1, borderColor: colors.border},
  highlighted: {backgroundColor: colors.accentTint},
  group: {width: 68},
  detail: {maxWidth: '34%'},
}));
