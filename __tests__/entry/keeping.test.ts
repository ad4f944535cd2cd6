import {DATE_CELL, TOTAL_CELL} from '@/domain/entry/cells';
import {holdsWork} from '@/domain/entry/resuming';
import {newNumberOf} from '@/domain/entry/warnings';
import {newDraft} from '@/domain/slips/draft';
import {clearLine, restoreLines} from '@/screens/slips/entry/form/lineActions';
import {setDate} from '@/screens/slips/entry/form/slipActions';
import {account, line, seedWith, slip} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {
  activeCellOf,
  formOf,
  keyIn,
  lineOf,
  openForm,
  reopen,
  restarted,
} from './support';

const start = (...slips) => startApp({seed: seedWith(slips)});
const typeKeys = (form, text) =>
  [...text].forEach((_, at) => form.type(text.slice(0, at + 1)));

test.each([
  ['2026-12-20', '21', '2026-12-21'],
  ['2026-12-20', '12/3', '2026-12-03'],
  ['2026-12-20', '1/5', '2027-01-05'],
  ['2026-04-02', '3/31', '2026-03-31'],
  ['2026-04-02', '0415', '2026-04-15'],
])('on a slip of %s, the keys %s give %s', async (shown, keys, date) => {
  const app = await start();
  const form = formOf(app, newDraft(app.books(), 'payment', shown));
  form.moveTo(DATE_CELL);
  typeKeys(form, keys);
  form.goOn();
  expect(form.state.draft).toMatchObject({date});
  expect(form.state.problems).toEqual([]);
});

test('an impossible date leaves the slip’s own, not one passed on the way', async () => {
  const app = await start();
  const form = formOf(app, newDraft(app.books(), 'payment', '2026-11-20'));
  form.moveTo(DATE_CELL);
  typeKeys(form, '31');
  form.goOn();
  expect(form.state.draft.date).toBe('2026-11-20');
  expect(form.state.problems).toMatchObject([{code: 'typing.dateImpossible'}]);
});

test('a new number is foreseen only across fiscal years', async () => {
  const saved = slip('payment', '2026-04-02', [line(728, 111, 100)], {
    number: 8,
  });
  const app = await start(saved);
  const form = reopen(app, saved);
  const numberOn = day => {
    setDate(form, day);
    return newNumberOf(app.books(), form.state.draft, saved);
  };
  expect(['2026-12-01', '2026-03-31'].map(numberOn)).toEqual([undefined, 1]);
});

test.each([
  ['a tap on the amount', form => form.moveTo({line: 0, field: 'amount'})],
  ['Enter', form => form.goOn()],
])(
  'a new sub-account’s name is neither dropped nor added by %s',
  async (_, leave) => {
    const app = await start();
    const form = openForm(app, 'payment');
    keyIn(form, '728');
    form.moveTo({line: 0, field: 'debitSubId'});
    form.type('山田商店');
    leave(form);
    expect(form.state.adding).toBeNull();
    expect(restarted(app, form).state.problems).toMatchObject([
      {
        field: 'debitSubId',
        code: 'entry.notInChart',
        values: {name: '山田商店'},
      },
    ]);
  },
);

test('a draft reopens in the cell where work stopped, with its search', async () => {
  const app = await start();
  const form = openForm(app, 'payment');
  keyIn(form, '726', 'バス', '210');
  form.moveTo({line: 3, field: 'debitAccountId'});
  form.type('しょうもう');
  const resumed = restarted(app, form);
  expect(activeCellOf(resumed)).toBe('2 debitAccountId');
  expect(resumed.state).toMatchObject({text: 'しょうもう', problems: []});
  resumed.goOn();
  expect(lineOf(resumed, 1).debitAccountId).toBe(account(728));
});

test('a search or a receipt’s total alone is work to keep, and looking through a saved slip is none', async () => {
  const saved = slip('sales', '2027-01-05', [line(151, 511, 100, '納品')]);
  const app = await start(saved);
  for (const cell of [{line: 0, field: 'debitAccountId'}, TOTAL_CELL]) {
    const form = openForm(app, 'payment');
    form.moveTo(cell);
    form.type('7');
    expect(holdsWork(app.books(), form.state.draft, undefined)).toBe(true);
  }
  const form = reopen(app, saved);
  keyIn(form, '');
  form.moveTo({line: 0, field: 'description'});
  keyIn(form, '');
  expect(holdsWork(app.books(), form.state.draft, saved)).toBe(false);
});

test('Enter after the last line neither saves nor lets further typing into it', async () => {
  const form = openForm(await start(), 'sales');
  for (let at = 1; at <= 7; at++) {
    keyIn(form, `品${at}`, `${at}00`);
  }
  form.type('品8');
  expect(form.goOn()).toBe(true);
  expect(activeCellOf(form)).toBeNull();
  expect(lineOf(form, 6)).toMatchObject({description: '品7', amount: '700'});
});

test('lines cleared in a row all come back to their places, once', async () => {
  const form = openForm(await start(), 'sales');
  keyIn(form, 'a', '1', 'b', '2', 'c', '3', 'd', '4');
  const cleared = [clearLine(form, 1), clearLine(form, 2), clearLine(form, 0)];
  restoreLines(form, cleared);
  restoreLines(form, cleared);
  expect(form.state.draft.lines.map(each => each.description).join('')).toBe(
    'abcd',
  );
});
