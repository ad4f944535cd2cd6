import {resetSystem, system} from './nativeModules';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {rmSync} from 'node:fs';
import {AppState, DeviceEventEmitter, Dimensions, Image} from 'react-native';
import {realServices} from '@/services/realServices';
import {createStore} from '@/store/createStore';
import {AppOn} from '~/App';
import {plant} from '~/support/books/plant';
import {TODAY} from '~/support/books/seeds';
import {root} from '../device/nativeFs';
import {dropAll, radio} from './networking';

export {radio, system};

// These two are native views, which Jest cannot draw.
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native loads each component on first use, which is slow until Babel has cached it.
configure({asyncUtilTimeout: 60_000});
jest.setTimeout(300_000);

const TABLET = {width: 1180, height: 820, scale: 2, fontScale: 1};
const PHOTO = {width: 600, height: 800};

/** Background work that ends between two steps, an import of react-native-dropdown-picker's, and Jest's TextInput, which takes no commands. */
const EXPECTED =
  /not wrapped in act|not configured to support act|SafeAreaView has been deprecated|^dispatchCommand was called/;

let complaints;
const appStateListeners = new Set();

beforeEach(() => {
  resetSystem();
  Dimensions.set({window: TABLET, screen: TABLET});
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...words) => complaints.push(words.join(' ')));
  }
  jest.spyOn(Image, 'getSize').mockImplementation(async (_uri, done) => {
    done?.(PHOTO.width, PHOTO.height);
    return PHOTO;
  });
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});
afterEach(() => {
  dropAll();
  expect(complaints.filter(text => !EXPECTED.test(text))).toEqual([]);
});
afterAll(() => rmSync(root, {recursive: true}));

/** The app on its real services, on whatever the device holds. */
export async function launch(seed, today = TODAY) {
  if (seed) {
    await plant(system.keyValues, seed);
  }
  const now = () => new Date(`${today}T12:00:00`);
  render(<AppOn store={createStore({...realServices(), now})} />);
}

/** The system ends the process: nothing more is stored, and no screen gets to tidy up. */
export async function killAndLaunch() {
  const {values} = system.keyValues;
  const atKill = new Map(values);
  screen.unmount();
  dropAll();
  await act(() => new Promise(resolve => setTimeout(resolve, 300)));
  values.clear();
  atKill.forEach((value, key) => values.set(key, value));
  await launch();
}

export const moveApp = state =>
  act(async () => {
    AppState.currentState = state;
    [...appStateListeners].forEach(listener => listener(state));
    await new Promise(resolve => setImmediate(resolve));
  });

export const setConnected = isConnected =>
  act(async () => {
    radio.connected = isConnected;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      type: isConnected ? 'wifi' : 'none',
      isConnected,
    });
  });

/** As KeyCommands.swift and KeyCommands.kt send them. */
export const hardwareKey = command =>
  act(async () => DeviceEventEmitter.emit('keyCommand', command));

export const androidBack = () =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

export const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, {name})).at(-1));

export const pressLabel = async label =>
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));

export const shown = async words => (await screen.findAllByText(words)).at(-1);

export const gone = words =>
  waitFor(() => expect(screen.queryAllByText(words).length).toBe(0));

export const input = label =>
  waitFor(() => {
    const found = screen
      .getAllByLabelText(label)
      .find(each => each.type === 'TextInput');
    expect(found).toBeDefined();
    return found;
  });

export const fill = async (label, text) =>
  fireEvent.changeText(await input(label), text);

export const enter = async label =>
  fireEvent(await input(label), 'submitEditing', {nativeEvent: {}});

/** Jest lays nothing out, and a graph or a picture waits for its size. */
export function layOut() {
  const layout = {x: 0, y: 0, width: 800, height: 500};
  for (const view of screen.UNSAFE_root.findAll(
    each => each.type === 'View' && each.props.onLayout,
  )) {
    act(() => {
      view.props.onLayout({nativeEvent: {layout}, persist() {}});
    });
  }
}

export async function writeCell(name, text) {
  await pressLabel(new RegExp(`^${name}, line 1`));
  await fill(`${name}, line 1`, text);
}

export async function startPayment(account, amount) {
  await press('New');
  await press('Payment slip');
  await fill('Account, line 1', account);
  await enter('Account, line 1');
  await writeCell('Amount', amount);
}
