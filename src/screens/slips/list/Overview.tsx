import {memo, useDeferredValue, type ReactElement} from 'react';
import type {Books} from '@/domain/books';
import {monthsWithReturns} from '@/domain/review/returnedSlips';
import type {Draft} from '@/domain/slips/draft';
import {BackupReminder} from '@/screens/backup/BackupReminder';
import {ReturnedSlips} from '@/screens/returned/ReturnedSlips';
import {Favourites} from '../copy/Favourites';
import {WaitingGrid} from '../grid/WaitingGrid';
import {DueShelf} from '../recurring/DueShelf';
import {TodayCard} from './TodayCard';
import {useOverviewRoom} from './useOverviewRoom';

interface Props {
  books: Books;
  onStart(draft: Draft): void;
}

/** Home's cards, the most pressing first. Each draws nothing when it has nothing to say. */
const Cards = memo(function HomeCards({books, onStart}: Props) {
  const room = useOverviewRoom();
  const hasNotice = !!books.copyGrid || monthsWithReturns(books).length > 0;
  return (
    <>
      <ReturnedSlips books={books} />
      {books.copyGrid && <WaitingGrid grid={books.copyGrid} />}
      <TodayCard books={books} />
      {/* With little room it waits for the notices above to be dealt with. */}
      {!(room === 'little' && hasNotice) && <BackupReminder />}
      <DueShelf books={books} />
      {room === 'ample' && <Favourites books={books} onStart={onStart} />}
    </>
  );
});

/** After a Save the list is drawn first, and the cards follow it. */
export function Overview({books, onStart}: Props): ReactElement {
  return <Cards books={useDeferredValue(books)} onStart={onStart} />;
}
