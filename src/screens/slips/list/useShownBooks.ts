import {useIsFocused} from '@react-navigation/native';
import type {Books} from '@/domain/books';
import {useAppSelector} from '@/store/hooks';
import {selectBooks} from '@/store/state';

/** The books as they were when this screen was last in view, so that it costs Save nothing. */
export function useShownBooks(): Books {
  const focused = useIsFocused();
  return useAppSelector(selectBooks, (a, b) => !focused || a === b);
}
