import {useMemo, useRef, type RefObject} from 'react';
import type {ScrollView, ScrollViewProps, View} from 'react-native';

/** Room for an error's line under the cell. */
const BELOW_CELL = 28;

interface Revealing {
  reveal(view: View | null): void;
  /** The same view, after the user has scrolled away from it. */
  revealAgain(): void;
  /** The active cell, which comes first when its line is taller than the window. */
  activeCell: RefObject<View | null>;
  content: RefObject<View | null>;
  scrollProps: ScrollViewProps & {ref: RefObject<ScrollView | null>};
}

/** Keeps the last revealed view in sight, also when a keyboard or a warning shrinks the window. */
export function useReveal(): Revealing {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const activeCell = useRef<View>(null);
  return useMemo(() => {
    let target: View | null = null;
    let [top, height] = [0, 0];
    const show = (y: number, size: number, from: number) => {
      const wanted = Math.min(y, Math.max(from, y + size - height));
      // Even if it seems to be there: `top` lags behind the last scroll.
      scroll.current?.scrollTo({y: wanted, animated: false});
    };
    const reveal = (view: View | null, from = top) => {
      target = view;
      const paper = content.current;
      if (view && paper && height > 0) {
        view.measureLayout(paper, (_x, y, _width, size) =>
          size > height && activeCell.current
            ? activeCell.current.measureLayout(
                paper,
                (_left, cellY, _wide, own) =>
                  show(cellY, own + BELOW_CELL, from),
              )
            : show(y, size, from),
        );
      }
    };
    return {
      reveal,
      revealAgain: () => reveal(target),
      activeCell,
      content,
      scrollProps: {
        ref: scroll,
        scrollEventThrottle: 16,
        onScroll: event => {
          top = event.nativeEvent.contentOffset.y;
        },
        onLayout: event => {
          height = event.nativeEvent.layout.height;
          // In a window of another size, as much of the slip's head as fits.
          reveal(target, 0);
        },
        onContentSizeChange: () => reveal(target),
      },
    };
  }, []);
}
