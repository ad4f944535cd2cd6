import {categoriesOn, taxByCategory} from '@/domain/tax';
import {i18n} from '@/i18n';
import {line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {startTestServer} from '~/support/standIns/testServer';
import {JANUARY, reportOn} from '../reports/support';
import {linkedApp} from '../sending/support';

jest.mock('@/domain/taxTable', () => ({
  TAX_TABLE: {
    ...jest.requireActual('@/domain/taxTable').TAX_TABLE,
    madeUp3: require('~/support/books/madeUpTax').MADE_UP_ROW,
  },
}));

const lunch = () =>
  slip('payment', TODAY, [
    line(725, 111, 1030, 'Lunch', {taxCategory: 'madeUp3'}),
    ...[1, 2, 3].map(() => line(728, 111, 505, 'Pens')),
  ]);

test('a new row is offered from its first day to its last', () => {
  const days = ['2027-01-05', '2027-01-06', '2027-02-28', '2027-03-01'];
  expect(days.map(day => categoriesOn(day).includes('madeUp3'))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('the journal names it, marks it and shows its tax, beside 137 for three lines of 505', async () => {
  const {report} = await reportOn(
    [lunch()],
    {kind: 'journalList', period: JANUARY},
    'ja',
  );
  const rows = [0, 1, 2, 3].map(at => report.table.row(at).cells);
  expect(rows[0]).toEqual(expect.arrayContaining(['※ Lunch', '架空3%', '30']));
  expect(rows.slice(1).map(cells => cells.at(-2))).toEqual(['45', '46', '46']);
});

test('the firm’s server takes it, and staff get the same tax', async () => {
  const server = await startTestServer();
  try {
    const app = await linkedApp(seedWith([lunch()]), server);
    const {slips} = await app.staff.batch((await app.send()).id);
    const named = [...taxByCategory(slips[0].lines)].map(([category, tax]) => [
      i18n.t(`slip.tax.${category}`),
      tax,
    ]);
    expect(named).toEqual([
      ['Made-up 3%', 30],
      ['Taxable 10%', 137],
    ]);
  } finally {
    await server.close();
  }
});
