import type {ReactElement} from 'react';

/** The library's types date from when every component took children. */
declare module 'react-native-swipe-list-view' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  interface IPropsSwipeRow<T> {
    children: [hidden: ReactElement, shown: ReactElement];
  }
}
