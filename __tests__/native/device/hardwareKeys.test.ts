import {readFileSync} from 'node:fs';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {onKeyCommand} from '@/services/device/hardwareKeys';

test('keys are heard until the listener stops', () => {
  NativeModules.KeyCommands = {addListener() {}, removeListeners() {}};
  const heard = [];
  const stop = onKeyCommand(command => heard.push(command));
  DeviceEventEmitter.emit('keyCommand', 'save');
  stop();
  DeviceEventEmitter.emit('keyCommand', 'up');
  expect(heard).toEqual(['save']);
});

test('the latest listener is asked first, and a Tab that none takes moves the focus', () => {
  const moveFocus = jest.fn();
  NativeModules.KeyCommands = {
    addListener() {},
    removeListeners() {},
    moveFocus,
  };
  const heard = [];
  const stops = [
    onKeyCommand(command => {
      heard.push(command);
      return false;
    }),
    onKeyCommand(command => command === 'escape'),
  ];
  DeviceEventEmitter.emit('keyCommand', 'escape');
  DeviceEventEmitter.emit('keyCommand', 'nextCell');
  stops.forEach(stop => stop());
  expect(heard).toEqual(['nextCell']);
  expect(moveFocus.mock.calls).toEqual([[true]]);
});

test.each([
  'ios/BookkeepingVoucher/KeyCommands.swift',
  'android/app/src/main/java/jp/bookkeepingvoucher/app/KeyCommands.kt',
])('%s sends every command that the app knows', file => {
  const adapter = readFileSync('src/services/device/keyCommands.ts', 'utf8');
  const names = adapter.match(/type KeyCommand =([^;]+);/)[1].match(/\w+/g);
  const source = readFileSync(file, 'utf8');
  expect(names.filter(name => !source.includes(`"${name}"`))).toEqual([]);
});
