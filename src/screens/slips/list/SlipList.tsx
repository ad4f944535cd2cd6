import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {FlatList, View} from 'react-native';
import {Menu} from '../../../components/Dialog';
import {byId} from '../../../domain/memo';
import type {Draft} from '../../../domain/slips/draft';
import type {Slip} from '../../../domain/slips/slip';
import {useWords} from '../../../i18n/useWords';
import {Drafts} from './Drafts';
import {nameOf, type Listed} from './listed';
import {useRowHeight} from './SlipRow';
import {SwipeSlip, type RowHandlers} from './SwipeSlip';
import {useRowActions} from './useRowActions';

interface Props {
  slips: readonly Slip[];
  drafts: readonly Draft[];
  /** Scrolls away above the drafts. */
  top: ReactNode;
  /** Between the drafts and the slips. */
  heading: ReactNode;
  empty: ReactElement;
  /** Lit, and brought into view. */
  justSaved?: Slip;
}

export function SlipList({
  slips,
  drafts,
  top,
  heading,
  empty,
  justSaved,
}: Props): ReactElement {
  const words = useWords();
  const list = useRef<FlatList<Slip>>(null);
  const [scrollEnabled, setScrollEnabled] = useState(true);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [menuOf, showMenu] = useState<Listed | null>(null);
  const actions = useRowActions();
  const latest = useRef(actions);
  useEffect(() => {
    latest.current = actions;
  });
  const closeOpenRow = useRef(() => {});
  const handlers = useMemo(
    (): RowHandlers => ({
      press: item => latest.current.open(item),
      swipeActions: item => latest.current.swipe(item),
      swipeBegan(close) {
        closeOpenRow.current();
        closeOpenRow.current = close;
      },
      showMenu,
      setScrollEnabled,
    }),
    [],
  );

  const heightOf = useRowHeight();
  const offsets = useMemo(() => {
    const tops = [0];
    slips.forEach((slip, at) => tops.push(tops[at] + heightOf(slip)));
    return tops;
  }, [slips, heightOf]);
  const savedAt = justSaved ? slips.indexOf(justSaved) : -1;
  useEffect(() => {
    if (savedAt >= 0) {
      list.current?.scrollToIndex({
        index: savedAt,
        viewPosition: 0.8,
        animated: false,
      });
    }
  }, [justSaved, savedAt]);

  const loose = drafts.filter(
    draft => !draft.savedDate || !byId(slips).has(draft.id),
  );
  return (
    <>
      <FlatList
        ref={list}
        data={slips}
        scrollEnabled={scrollEnabled}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={12}
        windowSize={5}
        onScrollBeginDrag={() => closeOpenRow.current()}
        getItemLayout={(_, index) => ({
          index,
          offset: headerHeight + offsets[index],
          length: offsets[index + 1] - offsets[index],
        })}
        ListHeaderComponent={
          <View
            onLayout={event =>
              setHeaderHeight(event.nativeEvent.layout.height)
            }>
            {top}
            {loose.length > 0 && <Drafts drafts={loose} handlers={handlers} />}
            {heading}
          </View>
        }
        ListEmptyComponent={empty}
        renderItem={({item}) => (
          <SwipeSlip
            item={item}
            handlers={handlers}
            edited={byId(drafts).has(item.id)}
            highlighted={item === justSaved}
          />
        )}
      />
      {menuOf && (
        <Menu
          title={nameOf(words, menuOf)}
          items={actions.menu(menuOf)}
          onClose={() => showMenu(null)}
        />
      )}
    </>
  );
}
