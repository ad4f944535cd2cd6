import {useWindowDimensions} from 'react-native';
import {useLayout} from '@/theme/styles';

/** How much of the overview fits above the list while the first slip stays in view. Beside the list, all of it does. */
export function useOverviewRoom(): 'ample' | 'some' | 'little' {
  const {height} = useWindowDimensions();
  if (useLayout() === 'landscape' || height >= 1000) {
    return 'ample';
  }
  return height >= 760 ? 'some' : 'little';
}
