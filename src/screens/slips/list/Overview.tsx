import type {ReactElement} from 'react';
import type {Books} from '@/domain/books';
import type {Draft} from '@/domain/slips/draft';
import {BackupReminder} from '@/screens/backup/BackupReminder';
import {ReturnedSlips} from '@/screens/returned/ReturnedSlips';
import {Favourites} from '../copy/Favourites';
import {WaitingGrid} from '../grid/WaitingGrid';
import {DueShelf} from '../recurring/DueShelf';
import {TodayCard} from './TodayCard';

interface Props {
  books: Books;
  onStart(draft: Draft): void;
}

/** Home's cards, the most pressing first. Each draws nothing when it has nothing to say. */
export const Overview = ({books, onStart}: Props): ReactElement => (
  <>
    <ReturnedSlips books={books} />
    {books.copyGrid && <WaitingGrid grid={books.copyGrid} />}
    <TodayCard books={books} />
    <BackupReminder />
    <DueShelf books={books} />
    <Favourites books={books} onStart={onStart} />
  </>
);
