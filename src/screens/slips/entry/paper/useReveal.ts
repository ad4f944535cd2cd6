import {useMemo, useRef, type RefObject} from 'react';
import type {ScrollView, ScrollViewProps, View} from 'react-native';

interface Revealing {
  reveal(view: View | null): void;
  content: RefObject<View | null>;
  scrollProps: ScrollViewProps & {ref: RefObject<ScrollView | null>};
}

/** Keeps the last revealed view in sight, also when a keyboard or a warning shrinks the window. */
export function useReveal(): Revealing {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  return useMemo(() => {
    let target: View | null = null;
    let [top, height] = [0, 0];
    const reveal = (view: View | null) => {
      target = view;
      if (view && content.current && height > 0) {
        view.measureLayout(content.current, (_x, y, _width, own) => {
          const wanted = Math.min(y, Math.max(top, y + own - height));
          if (wanted !== top) {
            scroll.current?.scrollTo({y: wanted, animated: false});
          }
        });
      }
    };
    return {
      reveal,
      content,
      scrollProps: {
        ref: scroll,
        scrollEventThrottle: 16,
        onScroll: event => {
          top = event.nativeEvent.contentOffset.y;
        },
        onLayout: event => {
          height = event.nativeEvent.layout.height;
          reveal(target);
        },
      },
    };
  }, []);
}
