import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {TOUCH} from '@/theme/theme';

/** With the paper's border. Any narrower, and the foot's notes would wrap to several lines. */
const FOOT = {width: 300, height: 52};
/** More than any line takes, so that a tall paper is not redrawn for each change of its height. */
const MOST_ROWS = 5;

/** The line being written, of this many rows, comes before the foot when the paper has no room for both. */
export function useRoomForFoot(lineRows: number): {
  fits: boolean;
  onLayout(event: LayoutChangeEvent): void;
} {
  const [rowsBeside, setRowsBeside] = useState(MOST_ROWS);
  return {
    fits: rowsBeside >= lineRows,
    onLayout({nativeEvent: {layout}}) {
      const rows = Math.floor((layout.height - FOOT.height) / TOUCH);
      setRowsBeside(layout.width < FOOT.width ? 0 : Math.min(rows, MOST_ROWS));
    },
  };
}
