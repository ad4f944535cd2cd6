import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import type {Books} from '../../domain/books';
import {useAppSelector} from '../../store/hooks';
import {selectBooks} from '../../store/state';

/** The books as this screen last saw them: while it is covered, a Save costs it nothing. */
export function useBooksWhileFocused(): Books {
  const focused = useIsFocused();
  const seen = useRef<Books>(null);
  const books = useAppSelector(
    state => (focused ? null : seen.current) ?? selectBooks(state),
  );
  seen.current = books;
  return books;
}
