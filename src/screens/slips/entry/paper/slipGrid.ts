import {createContext, useContext, type RefObject} from 'react';
import type {View, ViewStyle} from 'react-native';
import type {LineField} from '@/domain/slips/rules';
import type {Columns} from './columns';
import type {SlipInputHandle, Slot} from './SlipInput';

/** What every cell of one slip shares. */
export interface SlipGrid {
  ink: string;
  /** The ink, thinned for the rules between cells. */
  rule: ViewStyle;
  /** Left to right. */
  fields: readonly LineField[];
  columns: Columns;
  /** Both sides are in the lines, so accounts are named by their side. */
  twoSided: boolean;
  /** On a phone a line is a block of rows. */
  stacked: boolean;
  input: RefObject<SlipInputHandle | null>;
  slot: RefObject<Slot | null>;
  clearLine(line: number): void;
  /** Scrolls the slip until this view can be seen. */
  reveal(view: View | null): void;
  /** For the active cell. */
  activeCell: RefObject<View | null>;
}

export const SlipGridContext = createContext<SlipGrid | null>(null);
export const useSlipGrid = (): SlipGrid =>
  useContext(SlipGridContext) as SlipGrid;
