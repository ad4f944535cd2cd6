import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import App from '~/App';
import {plant} from '~/support/books/plant';
import {fakeDevice} from '~/support/standIns/fakeDevice';
import {memoryStore} from '~/support/standIns/memoryStore';
import {line, seedWith, slip, TODAY} from '~/support/books/seeds';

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

// React Native loads each component on first use, which is slow until Babel has cached it.
configure({asyncUtilTimeout: 60_000});
jest.setTimeout(240_000);

/** Background work that ends between two steps, and an import of react-native-dropdown-picker's. */
const EXPECTED = /not wrapped in act|SafeAreaView has been deprecated/;

const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, {name})).at(-1));

// The browser tests draw with react-native-web. This runs React Native's own components and styles.
test('a slip is entered and every tab opens, with no warning from React Native', async () => {
  const complaints = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation(text => complaints.push(String(text)));
  }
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
  await press('New');
  await press('Payment slip');
  await press('Bus');
  await press('4');
  await press('00');
  await press(/^Date:/);
  await press(/^Yesterday/);
  const description = screen.getByLabelText('Description, line 1');
  fireEvent.changeText(description, 'Bus and back');
  // Either one breaks Japanese composition on iOS.
  expect(description.props.value).toBeUndefined();
  expect(description.props.maxLength).toBeUndefined();
  await press('Save');
  expect(
    await screen.findByText('Payment slip No. 2 saved.'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Bus and back')).toBeOnTheScreen();

  for (const [tab, words] of [
    ['Receipts', 'Import scan'],
    ['Books', 'Cash book'],
    ['Graphs', 'Monthly sales'],
    ['Firm', 'Enter invite code'],
  ]) {
    fireEvent.press(screen.getByLabelText(tab));
    expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();
  }
  await press('Settings');
  expect(await screen.findByText('Phrases')).toBeOnTheScreen();
  expect(complaints.filter(text => !EXPECTED.test(text))).toEqual([]);
});
