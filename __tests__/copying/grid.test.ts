import {gridOfCopies, gridOfDues, retargeted} from '@/domain/copyGrid/building';
import {cellInColumn, withText} from '@/domain/copyGrid/cells';
import {findLeftOut} from '@/domain/copyGrid/leftOut';
import {reversalOf} from '@/domain/copying/copies';
import {keepGrid, saveGrid, undoSaveGrid} from '@/store/copying';
import {line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {AUTUMN, bank, booksWith, rent, rents} from '../recurring/support';

const shown = grid =>
  grid.rows.map(
    ({draft}) =>
      `${draft.date} ${draft.lines[0].description} ${draft.lines[0].amount}`,
  );
const gridOf = (books, sources, month = '2027-01') => {
  const series = books.series('2027-03');
  return gridOfCopies(books.books, series, sources, month);
};
const reasons = (books, grid) => {
  const series = books.series('2027-03');
  return findLeftOut(books.books, series, grid).map(each => each?.reason);
};
const AMOUNT = {field: 'amount', line: 0} as const;
const DATE = {field: 'date', line: 0} as const;

test('copies keep their day, as far as the month goes, and their words and counters move', () => {
  const loans = AUTUMN.map((month, at) =>
    bank(`${month}-15`, 738, 9000, `返済 第${10 + at}回`),
  );
  const pay = bank('2026-12-31', 712, 200_000, '12月分 給与');
  expect(
    shown(gridOf(booksWith([...loans, pay]), [pay, loans[2]], '2027-02')),
  ).toEqual(['2027-02-15 返済 第14回 9,000', '2027-02-28 2月分 給与 200,000']);
});

test('each slip that is already in the month leaves out one row', () => {
  const sources = [
    bank('2026-12-10', 737, 11_000, '第1駐車場'),
    bank('2026-12-11', 737, 11_000, '第2駐車場'),
    bank('2026-12-20', 712, 200_000, '12月分 給与'),
    bank('2026-12-21', 712, 180_000, '12月分 給与'),
    bank('2026-12-22', 732, 8000, '電気代'),
    bank('2026-12-23', 728, 500, '電池', {status: 'sent'}),
  ];
  const books = booksWith(sources);
  const grid = gridOf(books, sources);
  expect(reasons(books, grid)).toEqual(Array(6).fill(undefined));
  books.add(
    bank(TODAY, 737, 11_000, '第2駐車場'),
    bank(TODAY, 712, 180_000, '1月分 給与'),
    bank(TODAY, 732, 9100, '電気代'),
  );
  books.save(reversalOf(books.books, sources[5], TODAY, '取消'));
  expect(reasons(books, grid)).toEqual([
    undefined,
    'entered',
    undefined,
    'entered',
    'entered',
    'reversed',
  ]);
});

test('a recurring slip is offered once, in a month that it is due, until it is entered', () => {
  const water = ['2026-08', '2026-10', '2026-12'].map(month =>
    bank(`${month}-16`, 732, 7000, '水道代'),
  );
  const slips = rents();
  const books = booksWith([...slips, ...water]);
  const grid = gridOf(books, [slips[1], slips[2], water[2]]);
  expect(reasons(books, grid)).toEqual(['twice', 'notDue', undefined]);
  books.save(grid.rows[2].draft);
  expect(books.cards()).toEqual([]);
  expect(reasons(books, grid)[2]).toBe('entered');
});

test('an amount that has varied asks to be confirmed, until it is typed', () => {
  const power = AUTUMN.map((month, at) =>
    bank(`${month}-10`, 732, 9000 + at, '電気代'),
  );
  const gas = ['2026-11-02', '2026-12-19'].map((day, at) =>
    bank(day, 732, 4000 + at, 'ガス代'),
  );
  const slips = rents();
  const books = booksWith([...slips, ...power, ...gas]);
  const {rows} = gridOf(books, [power[2], gas[1], slips[2]]);
  expect(rows.map(row => row.unconfirmed)).toEqual([true, true, false]);
  expect(
    gridOfDues(books.books, books.dues()).rows.map(row => row.unconfirmed),
  ).toEqual([true, false]);
  expect(withText(rows[0], AMOUNT, '9,500').unconfirmed).toBe(false);
});

test('what was typed stays when the month changes or the words are left', () => {
  const sources = [rent('2026-12', 10), rent('2026-12', 20)];
  const books = booksWith(sources);
  const grid = gridOf(books, sources);
  grid.rows[0] = withText(withText(grid.rows[0], AMOUNT, '13万'), DATE, '12');
  grid.rows[1] = withText(
    grid.rows[1],
    {field: 'description', line: 0},
    '更新料',
  );
  const to = (month, moveWords) =>
    shown(retargeted(books.books, [], grid, {month, moveWords}));
  expect(to('2027-02', true)).toEqual([
    '2027-02-12 2月分 家賃 13万',
    '2027-02-20 更新料 120,000',
  ]);
  expect(to('2027-01', false)).toEqual([
    '2027-01-12 12月分 家賃 13万',
    '2027-01-20 更新料 120,000',
  ]);
});

test('the column goes through every line of the rows that are ticked', () => {
  const two = slip('transfer', '2026-12-01', [
    line(737, 121, 1),
    line(732, 121, 2),
  ]);
  const sources = [two, rent('2026-12', 10), rent('2026-12', 20)];
  const grid = gridOf(booksWith(sources), sources);
  const from = (row, at, by) =>
    cellInColumn(
      grid,
      {field: 'amount', row, line: at},
      by,
      each => each !== 1,
    );
  expect([
    from(0, 0, 1),
    from(0, 1, 1),
    from(2, 0, -1),
    from(2, 0, 1),
  ]).toMatchObject([
    {row: 0, line: 1},
    {row: 2, line: 0},
    {row: 0, line: 1},
    undefined,
  ]);
});

test('a grid outlives a restart, is saved whole or not at all, and one Undo brings it back', async () => {
  const sources = [
    rent('2026-12', 10),
    bank('2026-12-20', 732, 8000, '電気代', {number: 2}),
  ];
  const first = await startApp({seed: seedWith(sources)});
  const grid = gridOfCopies(first.books(), [], sources, '2027-01');
  grid.rows[1] = withText(grid.rows[1], DATE, '1/32');
  await first.dispatch(keepGrid(grid));
  const app = await first.restart();
  const kept = app.books().copyGrid;
  expect(kept).toEqual(grid);
  await expect(
    app.dispatch(saveGrid(kept.rows.map(row => row.draft))),
  ).rejects.toThrow(/dateImpossible/);
  expect(app.books().summaries['2027-01']).toBeUndefined();

  const drafts = [kept.rows[0], withText(kept.rows[1], DATE, '21')].map(
    row => row.draft,
  );
  const posted = await app.dispatch(saveGrid(drafts));
  expect(posted.slips.map(({date, number}) => [date, number])).toEqual([
    ['2027-01-10', 3],
    ['2027-01-21', 4],
  ]);
  expect(app.books().copyGrid).toBeNull();
  await app.dispatch(undoSaveGrid(posted, kept));
  expect(app.books()).toMatchObject({copyGrid: kept, months: {'2027-01': []}});
});

test('more than 200 copies are refused', () => {
  expect(() => gridOf(booksWith([]), Array(201).fill(rent('2026-12')))).toThrow(
    /tooMany/,
  );
});
