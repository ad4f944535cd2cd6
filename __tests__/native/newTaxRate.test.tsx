import {launch, press, shown, system} from './acceptance/tablet';
import {line, seedWith, slip} from '~/support/books/seeds';

jest.mock('@/domain/taxTable', () => ({
  TAX_TABLE: {
    ...jest.requireActual('@/domain/taxTable').TAX_TABLE,
    madeUp3: require('~/support/books/madeUpTax').MADE_UP_ROW,
  },
}));

test('a new row of the tax table has a key on the keypad, and its tax on the slip', async () => {
  await launch(
    seedWith([slip('payment', '2026-12-01', [line(726, 111, 210, 'Bus')])]),
  );
  for (const name of ['New', 'Payment slip', 'Bus', '1', '000', '+3% tax']) {
    await press(name);
  }
  expect(await shown(/Includes 3% tax ¥30/)).toBeOnTheScreen();
  await press('Save');
  await shown(/^Payment slip No. 2 saved/);
  expect([...system.keyValues.values.values()].join('')).toContain(
    '"amount":1030,"taxCategory":"madeUp3"',
  );
});
