import fc from 'fast-check';
import {BAND, DATE_CELL, TOTAL_CELL, cellBeside} from '@/domain/entry/cells';
import {duplicateLine, moveLine, removeLine} from '@/domain/entry/edits';
import {draftAfter} from '@/domain/entry/nextSlip';
import {newId} from '@/domain/id';
import {filledLines} from '@/domain/slips/draft';
import {SLIP_TYPES} from '@/domain/slips/slip';
import {saveSlip} from '@/store/slips';
import {account, line, seedWith, slip} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {keyIn, lineOf, openForm, pickPastLine, activeCellOf} from './support';

const shop = {
  id: newId(),
  accountId: account(311),
  name: '青葉',
  hidden: false,
};
const start = () =>
  startApp({
    seed: seedWith(
      [
        slip('payment', '2026-12-01', [
          line(717, 111, 1080, '山田屋', {taxCategory: 'reduced8'}),
        ]),
        slip('purchase', '2026-12-02', [
          line(612, 311, 8000, '豆', {creditSubId: shop.id}),
        ]),
      ],
      {},
      {subAccounts: [shop]},
    ),
  });

test.each([
  ['payment', ['728', 'x', '5'], 'debitAccountId description amount'],
  [
    'receipt',
    ['311', '', 'x', '5'],
    'creditAccountId creditSubId description amount',
  ],
  ['sales', ['x', '5'], 'description amount'],
  [
    'transfer',
    ['728', 'x', '121', '5'],
    'debitAccountId description creditAccountId amount',
  ],
])(
  'Enter visits only the cells that a %s slip needs',
  async (type, texts, cells) => {
    const form = openForm(await start(), type);
    const visited = texts.map(text => {
      const {field} = form.state.cell;
      keyIn(form, text);
      return field;
    });
    expect(visited.join(' ')).toBe(cells);
    expect(form.state.cell.line).toBe(1);
  },
);

test('Tab visits every cell from the receipt’s total to the first spare line, and back', async () => {
  const form = openForm(await start(), 'payment');
  keyIn(form, '728');
  const walk = (cell, by) =>
    cell ? [cell, ...walk(cellBeside(form.state.draft, cell, by), by)] : [];
  const cells = walk(TOTAL_CELL, 1);
  expect(cells.map(cell => cell.line)).toEqual([
    BAND,
    BAND,
    BAND,
    BAND,
    0,
    0,
    0,
    0,
    0,
    1,
    1,
    1,
    1,
    1,
  ]);
  expect(walk(cells.at(-1), -1)).toEqual(cells.reverse());
});

test('a past entry fills what is empty or only a default', async () => {
  const app = await start();
  const payment = openForm(app, 'payment');
  pickPastLine(payment, '山田屋');
  expect(lineOf(payment)).toMatchObject({
    debitAccountId: account(717),
    taxCategory: 'reduced8',
    amount: '',
  });
  const purchase = openForm(app, 'purchase');
  pickPastLine(purchase, '豆');
  expect(lineOf(purchase)).toMatchObject({
    creditAccountId: account(311),
    creditSubId: shop.id,
  });
});

test('a past entry never overwrites what the user chose', async () => {
  const app = await start();
  const payment = openForm(app, 'payment');
  keyIn(payment, '725');
  pickPastLine(payment, '山田屋');
  expect(lineOf(payment)).toMatchObject({
    debitAccountId: account(725),
    taxCategory: null,
  });
  const purchase = openForm(app, 'purchase');
  purchase.moveTo({line: 0, field: 'creditAccountId'});
  keyIn(purchase, '111');
  pickPastLine(purchase, '豆');
  expect(lineOf(purchase)).toMatchObject({
    creditAccountId: account(111),
    creditSubId: null,
  });
});

describe('the fixed side', () => {
  const [inShop, byPost] = ['店頭', '通販'].map(name => ({
    id: newId(),
    accountId: account(511),
    name,
    hidden: false,
  }));
  const sold = (words, sub) =>
    slip('sales', '2026-12-01', [
      line(111, 511, 900, words, {creditSubId: sub.id}),
    ]);
  const open = async () =>
    openForm(
      await startApp({
        seed: seedWith(
          [sold('ランチ', inShop), sold('豆の発送', byPost)],
          {},
          {subAccounts: [inShop, byPost]},
        ),
      }),
      'sales',
    );
  const subsOf = form =>
    filledLines(form.state.draft).map(each => each.creditSubId);

  test('takes each past entry’s sub-account, and does not pass it to the next slip', async () => {
    const form = await open();
    pickPastLine(form, 'ランチ');
    pickPastLine(form, '豆の', 1);
    expect(subsOf(form)).toEqual([inShop.id, byPost.id]);
    expect(
      draftAfter(form.books(), form.state.draft).preset.creditSubId,
    ).toBeNull();
  });

  test('stays as the user chose it, for the next slip too', async () => {
    const form = await open();
    form.moveTo({line: BAND, field: 'creditSubId'});
    keyIn(form, '通販');
    pickPastLine(form, 'ランチ');
    expect(subsOf(form)).toEqual([byPost.id]);
    expect(draftAfter(form.books(), form.state.draft).preset.creditSubId).toBe(
      byPost.id,
    );
  });
});

test('an account without a reading is found by that of the default account in its name', async () => {
  const seed = seedWith();
  const own = {
    ...seed.documents.accounts[0],
    id: newId(),
    code: '9001',
    name: '海外買掛金',
    reading: '',
    englishName: '',
    role: 'other' as const,
  };
  seed.documents.accounts.push(own);
  const form = openForm(await startApp({seed}), 'payment');
  form.type('kaikake');
  expect(
    form.state.pickItems.list.flatMap(each => each.account?.name ?? []),
  ).toEqual(['買掛金', '海外買掛金']);
});

test('Save takes a half-typed account, and refuses one that matches nothing', async () => {
  const form = openForm(await start(), 'payment');
  form.moveTo({line: 0, field: 'description'});
  keyIn(form, 'x');
  form.moveTo({line: 0, field: 'amount'});
  form.type('５００');
  form.moveTo({line: 0, field: 'debitAccountId'});
  form.type('qqq');
  expect(await form.submit()).toBeUndefined();
  expect(form.state.problems).toMatchObject([{code: 'entry.notInChart'}]);
  form.type('しょうもう');
  expect((await form.submit()).lines[0]).toMatchObject({
    debitAccountId: account(728),
    amount: '500',
  });
});

test('text in the account box that is no account becomes the description', async () => {
  const form = openForm(await start(), 'payment');
  keyIn(form, '山本さんの件');
  expect(lineOf(form).description).toBe('山本さんの件');
  expect(activeCellOf(form)).toBe('1 debitAccountId');
  const known = openForm(await start(), 'payment');
  keyIn(known, 'コンビニで切手');
  expect(lineOf(known)).toMatchObject({
    description: 'コンビニで切手',
    debitAccountId: account(727),
  });
});

test('after any run of edits, Save stores what the form shows or points at a problem', async () => {
  const app = await start();
  const row = fc.integer({min: 0, max: 6});
  const action = fc.oneof(
    fc
      .constantFrom(
        '728',
        '121',
        '311',
        '青',
        '山田屋',
        '1200',
        '3+4',
        '1/5',
        '0',
        ' ',
      )
      .map(text => form => keyIn(form, text)),
    fc
      .constantFrom(-1, 1)
      .map(
        by => form =>
          form.moveTo(
            cellBeside(form.state.draft, form.state.cell ?? DATE_CELL, by) ??
              DATE_CELL,
          ),
      ),
    fc.nat(20).map(n => form => {
      const {chips, list} = form.state.pickItems;
      const choice = [...chips, ...list].filter(each => each.group !== 'add')[
        n
      ];
      return choice && form.choose(choice);
    }),
    row.map(at => form => {
      form.moveTo({line: at, field: 'amount'});
      form.type('900');
    }),
    row.map(at => form => form.edit(draft => removeLine(draft, at))),
    row.map(at => form => form.edit(draft => duplicateLine(draft, at))),
    fc.tuple(row, row).map(
      ([from, to]) =>
        form =>
          form.edit(draft => moveLine(draft, from, to)),
    ),
  );
  const outcomes = {saved: 0, refused: 0};
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...SLIP_TYPES),
      fc.array(action, {maxLength: 14}),
      async (type, actions) => {
        const form = openForm(app, type);
        actions.forEach(act => act(form));
        const submitted = await form.submit();
        const {draft, problems, cell} = form.state;
        expect(new Set(draft.lines.map(({id}) => id)).size).toBe(7);
        outcomes[submitted ? 'saved' : 'refused']++;
        if (!submitted) {
          expect(cell).toEqual({
            line: problems[0].line,
            field: problems[0].field,
          });
          return;
        }
        expect(submitted).toEqual(draft);
        const stored = await app.dispatch(saveSlip(submitted));
        expect(
          stored.lines.map(each => [
            each.id,
            each.debitAccountId,
            each.creditAccountId,
          ]),
        ).toEqual(
          filledLines(draft).map(each => [
            each.id,
            each.debitAccountId,
            each.creditAccountId,
          ]),
        );
      },
    ),
    {seed: 3, numRuns: 400},
  );
  expect(Math.min(outcomes.saved, outcomes.refused)).toBeGreaterThan(20);
});
