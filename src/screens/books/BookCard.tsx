import styled from 'styled-components/native';
import {ListCard} from '@/components/layout';

/** Holds a book, in all the room that its controls leave. */
export const BookCard = styled(ListCard)`
  flex: 1;
  margin: 0 8px 8px;
`;
