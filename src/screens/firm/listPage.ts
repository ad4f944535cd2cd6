import type {ViewStyle} from 'react-native';

/** The centred column of a scrolling `Screen`, for a list of batches that scrolls by itself. */
export const listPage: ViewStyle = {
  width: '100%',
  maxWidth: 760,
  alignSelf: 'center',
  padding: 12,
  gap: 8,
};
