import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {FlatList, Keyboard, View} from 'react-native';
import {Menu} from '@/components/Dialog';
import type {Books} from '@/domain/books';
import {byId} from '@/domain/memo';
import {isOld} from '@/domain/oldBooks/ids';
import {findReversal} from '@/domain/slips/reversal';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {Drafts} from './Drafts';
import {isSlip, nameOf, type Listed} from './listed';
import {OldSlipDialog} from './OldSlipDialog';
import type {Selection} from './SelectionBar';
import {SwipeSlip, type RowHandlers} from './SwipeSlip';
import type {Listing} from './useListing';
import {useRowActions} from './useRowActions';
import {useRowPlaces} from './useRowPlaces';

interface Props {
  listing: Listing;
  books: Books;
  /** Null unless slips are being selected. */
  selection: Selection | null;
  onSelect(selection: Selection): void;
  /** Scrolls away above the drafts. */
  top: ReactNode;
  /** Between the drafts and the slips. */
  heading: ReactNode;
  empty: ReactElement;
}

function toggled(selection: Selection | null, slip: Slip): Selection {
  const next = new Map(selection);
  return next.delete(slip.id) ? next : next.set(slip.id, slip);
}

export function SlipList({
  listing,
  books,
  selection,
  onSelect,
  top,
  heading,
  empty,
}: Props): ReactElement {
  const {slips, search, justSaved} = listing;
  const words = useWords();
  const {listProps, onHeaderLayout} = useRowPlaces(listing);
  const [scrollEnabled, setScrollEnabled] = useState(true);
  const [menuOf, showMenu] = useState<Listed | null>(null);
  const actions = useRowActions();
  const select = (item: Listed) =>
    isSlip(item) && onSelect(toggled(selection, item));
  // A slip of the old books has no form to open.
  const open = (item: Listed) =>
    isOld(item) ? showMenu(item) : actions.open(item);
  const current = {
    ...actions,
    select,
    press: selection ? select : open,
  };
  const latest = useRef(current);
  useEffect(() => {
    latest.current = current;
  });
  const closeOpenRow = useRef<() => void>(undefined);
  const handlers = useMemo(
    (): RowHandlers => ({
      press: item => latest.current.press(item),
      open: item => latest.current.open(item),
      select: item => latest.current.select(item),
      swipeActions: item => latest.current.swipe(item),
      swipeBegan(close) {
        if (closeOpenRow.current !== close) {
          closeOpenRow.current?.();
        }
        closeOpenRow.current = close;
      },
      showMenu,
      setScrollEnabled,
    }),
    [],
  );

  const loose = selection ? [] : listing.drafts;
  return (
    <>
      <FlatList
        {...listProps}
        data={slips}
        scrollEnabled={scrollEnabled}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        windowSize={3}
        onScrollBeginDrag={() => {
          // Not `keyboardDismissMode`, which in a browser also answers a scroll that typing caused.
          Keyboard.dismiss();
          closeOpenRow.current?.();
        }}
        onEndReached={search?.showMore}
        ListHeaderComponent={
          <View onLayout={onHeaderLayout}>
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
            edited={byId(books.drafts).has(item.id)}
            reversal={findReversal(books.months, item)}
            highlighted={!selection && item.id === justSaved?.id}
            selected={selection?.has(item.id)}
          />
        )}
      />
      {menuOf && isSlip(menuOf) && isOld(menuOf) ? (
        <OldSlipDialog
          slip={menuOf}
          actions={actions.menu(menuOf)}
          onClose={() => showMenu(null)}
        />
      ) : (
        menuOf && (
          <Menu
            title={nameOf(words, menuOf)}
            items={actions.menu(menuOf)}
            onClose={() => showMenu(null)}
          />
        )
      )}
    </>
  );
}
