import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import App from '~/App';
import {plant} from '~/support/books/plant';
import {line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {fakeDevice} from '~/support/standIns/fakeDevice';
import {memoryStore} from '~/support/standIns/memoryStore';

jest.mock('@/domain/taxTable', () => ({
  TAX_TABLE: {
    ...jest.requireActual('@/domain/taxTable').TAX_TABLE,
    madeUp3: require('~/support/books/madeUpTax').MADE_UP_ROW,
  },
}));
jest.mock('@/services/realServices', () => ({}));
jest.mock('@/services/device/hardwareKeys', () => ({
  onKeyCommand: () => () => {},
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({asyncUtilTimeout: 60_000});
jest.setTimeout(240_000);

const press = async name =>
  fireEvent.press((await screen.findAllByRole('button', {name})).at(-1));

test('a new row of the tax table has a key on the keypad, and its tax on the slip', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const keyValues = memoryStore();
  await plant(
    keyValues,
    seedWith([slip('payment', '2026-12-01', [line(726, 111, 210, 'Bus')])]),
  );
  render(
    <App
      services={{
        keyValues,
        device: fakeDevice(),
        claimBooks: async () => true,
        now: () => new Date(`${TODAY}T12:00:00`),
        deviceLanguage: () => 'en',
      }}
    />,
  );
  for (const name of ['New', 'Payment slip', 'Bus', '1', '000', '+3% tax']) {
    await press(name);
  }
  expect(await screen.findByText(/Includes 3% tax ¥30/)).toBeOnTheScreen();
  await press('Save');
  await screen.findByText(/^Payment slip No. 2 saved/);
  expect([...keyValues.values.values()].join('')).toContain(
    '"amount":1030,"taxCategory":"madeUp3"',
  );
});
