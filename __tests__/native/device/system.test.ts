import NetInfo from '@react-native-community/netinfo';
import * as Keychain from 'react-native-keychain';
import RNPrint from 'react-native-print';
import {keychain} from '@/services/device/keychain';
import {network} from '@/services/device/network';
import {printer} from '@/services/device/printer';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
}));
jest.mock('react-native-print', () => ({print: jest.fn()}));
jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
    getGenericPassword: async ({service}) => entries.get(service) ?? false,
    resetGenericPassword: async ({service}) => entries.delete(service),
    setGenericPassword: jest.fn(async (username, password, {service}) => {
      entries.set(service, {username, password});
      return {service};
    }),
  };
});

test('the token is kept until it is cleared', async () => {
  expect(await keychain.get()).toBeNull();
  await keychain.set('secret');
  expect(await keychain.get()).toBe('secret');
  await keychain.clear();
  expect(await keychain.get()).toBeNull();
});

test('a keychain that answers false has not stored the token', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(keychain.set('secret')).rejects.toThrow('did not store');
});

test('no outside address is probed', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('a network counts as connected until it is known not to be', () => {
  const heard = [];
  network.subscribe(connected => heard.push(connected));
  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, false, true]) {
    report({isConnected, isInternetReachable: false});
  }
  expect(heard).toEqual([true, false, true]);
});

test('a PDF is printed by its plain path, the only form that both platforms read', async () => {
  await printer.print({path: 'tmp/帳簿.pdf', title: '現金出納帳'});
  expect(RNPrint.print).toHaveBeenLastCalledWith({
    filePath: '/Documents/files/tmp/帳簿.pdf',
    jobName: '現金出納帳',
  });
});

test('a failed print is a refusal that the user can read', async () => {
  RNPrint.print.mockRejectedValueOnce(new Error('No printer'));
  await expect(printer.print({path: '', title: ''})).rejects.toMatchObject({
    code: 'device.cannotPrint',
  });
});
