import {useWindowDimensions} from 'react-native';
import {useLayout, type Layout} from '@/theme/styles';

interface EntryLayout {
  /** The slip and the panel each have a phone's width, however it is held. */
  layout: Layout;
  /** A phone on its side, which has no height for a panel under the slip. */
  sideways: boolean;
}

/** A tablet is not taken for a phone when a keyboard shortens its window. */
export function useEntryLayout(): EntryLayout {
  const layout = useLayout();
  const {width, height} = useWindowDimensions();
  const sideways = layout !== 'landscape' && height < 480 && width > height;
  return {layout: sideways ? 'phone' : layout, sideways};
}
