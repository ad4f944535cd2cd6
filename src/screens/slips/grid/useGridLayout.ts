import {useWindowDimensions} from 'react-native';

export const PAD_WIDTH = 280;
/** The columns, with room for a short description. */
const NARROWEST_TABLE = 720;

export interface GridLayout {
  /** The keypad stands beside the rows and stays there. Below them it comes and goes. */
  padBeside: boolean;
  /** Each slip is a block of lines, as on a phone. */
  stacked: boolean;
  /** There is no room for the month while a cell is being typed in. */
  low: boolean;
}

export function useGridLayout(): GridLayout {
  const {width, height} = useWindowDimensions();
  const padBeside = width > height;
  return {
    padBeside,
    stacked: width - (padBeside ? PAD_WIDTH : 0) < NARROWEST_TABLE,
    low: height < 700,
  };
}
