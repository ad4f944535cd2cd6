import {useEffect, useRef, useState, type Ref} from 'react';
import type {FlatList, FlatListProps, LayoutChangeEvent} from 'react-native';
import type {Slip} from '@/domain/slips/slip';
import {useRowHeight} from './SlipRow';
import type {Listing} from './useListing';

interface Places {
  listProps: Partial<FlatListProps<Slip>> & {ref: Ref<FlatList<Slip>>};
  onHeaderLayout(event: LayoutChangeEvent): void;
}

/** Tells the list where every row is, and scrolls when the one that matters is out of sight. */
export function useRowPlaces({slips, justSaved, view}: Listing): Places {
  const list = useRef<FlatList<Slip>>(null);
  const seen = useRef({top: 0, height: 0});
  const [header, setHeader] = useState(0);
  const rowHeight = useRowHeight();

  const savedAt = justSaved
    ? slips.findIndex(slip => slip.id === justSaved.id)
    : -1;
  const savedTop = savedAt < 0 ? null : header + savedAt * rowHeight;
  const shown = useRef({view, justSaved});
  useEffect(() => {
    const {top, height} = seen.current;
    const scrollTo = (offset: number) =>
      list.current?.scrollToOffset({
        offset: Math.max(offset, 0),
        animated: false,
      });
    if (
      savedTop !== null &&
      justSaved &&
      shown.current.justSaved !== justSaved
    ) {
      // After the screen is back in view and the header has taken its new height.
      const timer = setTimeout(() => {
        shown.current.justSaved = justSaved;
        const bottom = savedTop + rowHeight;
        if (savedTop < top || bottom > top + height) {
          scrollTo(bottom <= height ? 0 : savedTop - height / 2);
        }
      }, 50);
      shown.current.view = view;
      return () => clearTimeout(timer);
    }
    if (shown.current.view !== view && top > header) {
      scrollTo(0);
    }
    shown.current.view = view;
  }, [view, justSaved, savedTop, header, rowHeight]);

  // A screen that is out of view reports a height of nothing.
  return {
    onHeaderLayout: ({nativeEvent: {layout}}) =>
      layout.width && setHeader(layout.height),
    listProps: {
      ref: list,
      onLayout({nativeEvent: {layout}}) {
        seen.current.height = layout.height || seen.current.height;
      },
      onScroll({nativeEvent}) {
        seen.current.top = nativeEvent.contentOffset.y;
      },
      getItemLayout: (_, index) => ({
        index,
        offset: header + index * rowHeight,
        length: rowHeight,
      }),
    },
  };
}
