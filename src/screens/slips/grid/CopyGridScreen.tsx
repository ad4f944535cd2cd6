import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {Button} from '@/components/Button';
import {EmptyState, Pending} from '@/components/EmptyState';
import {Screen, useHeader} from '@/components/Screen';
import type {Books} from '@/domain/books';
import {monthOf, type Day, type Month} from '@/domain/calendar';
import {
  gridOfCopies,
  gridOfDues,
  likelyMonthFor,
} from '@/domain/copyGrid/building';
import {isEdited} from '@/domain/copyGrid/cells';
import type {CopyGrid} from '@/domain/copyGrid/grid';
import {entryWindow} from '@/domain/fiscalYear';
import {withOldSlips} from '@/domain/oldBooks/withOldSlips';
import type {Series} from '@/domain/recurring/period';
import {duesOf, periodsIn} from '@/domain/recurring/schedule';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppSelector, useGetBooks, useToday} from '@/store/hooks';
import {selectBooks} from '@/store/state';
import {useSchedule} from '../recurring/useSchedule';
import {GridEditor} from './GridEditor';

/** The whole due list, what is due of one earlier month, or slips to copy. */
type Start = 'due' | {dueIn: Month} | {sources: readonly Slip[]};

/** Without `start`, the grid that is stored. */
type Params = {start: Start} | undefined;

const isCopying = (start: Start) => start !== 'due' && 'sources' in start;

function newGrid(
  books: Books,
  schedule: readonly Series[],
  start: Start,
  today: Day,
): CopyGrid {
  if (isCopying(start)) {
    const month = likelyMonthFor(start.sources, today);
    return gridOfCopies(withOldSlips(books), schedule, start.sources, month);
  }
  const periods =
    start === 'due'
      ? duesOf(schedule, today)
      : periodsIn(schedule, start.dueIn);
  return gridOfDues(
    books,
    periods.filter(({state}) => state === 'due'),
  );
}

function BeforeGrid({
  start,
  children,
}: {
  start?: Start;
  children: ReactNode;
}): ReactElement {
  const {t} = useWords();
  useHeader(t(start && !isCopying(start) ? 'grid.dueTitle' : 'grid.copyTitle'));
  return <Screen>{children}</Screen>;
}

export function CopyGridScreen({
  route: {params},
}: StaticScreenProps<Params>): ReactElement {
  const {t} = useWords();
  const today = useToday();
  const getBooks = useGetBooks();
  // The grid's own writes change nothing here.
  const books = useAppSelector(
    selectBooks,
    (a, b) => a.summaries === b.summaries && a.recurring === b.recurring,
  );
  const lastDay = entryWindow(today, books.business.fiscalStartMonth).to;
  const schedule = useSchedule(books, monthOf(lastDay));
  const {series, upToDate} = schedule;
  const [stored] = useState(books.copyGrid);
  const start = params?.start;
  const [grid, setGrid] = useState(start ? null : stored);
  const [asking, setAsking] = useState(!!start && !!stored && isEdited(stored));
  if (start && !grid && !asking && series && upToDate) {
    setGrid(newGrid(getBooks(), series, start, today));
  }
  // Until then, the periods of months ahead are not known.
  const [ready, setReady] = useState(false);
  if (upToDate && !ready) {
    setReady(true);
  }

  if (asking) {
    return (
      <BeforeGrid start={start}>
        <EmptyState icon="table-edit" text={t('grid.replaceMessage')}>
          <Button
            title={t('grid.resumeEarlier')}
            onPress={() => {
              setGrid(stored);
              setAsking(false);
            }}
          />
          <Button
            kind="outline"
            danger
            title={t('grid.replace')}
            onPress={() => setAsking(false)}
          />
        </EmptyState>
      </BeforeGrid>
    );
  }
  return ready && series && grid?.rows.length ? (
    <GridEditor first={grid} schedule={series} upToDate={upToDate} />
  ) : (
    <BeforeGrid start={start}>
      {ready ? (
        <EmptyState icon="calendar-check-outline" text={t('grid.empty')} />
      ) : (
        <Pending {...schedule} />
      )}
    </BeforeGrid>
  );
}
