import {useWindowDimensions} from 'react-native';

/** A phone on its side, where a book's controls share one line and the rest goes to its rows. */
export const useShortWindow = (): boolean =>
  useWindowDimensions().height <= 500;
