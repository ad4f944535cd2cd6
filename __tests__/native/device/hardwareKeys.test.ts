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

test.each([
  'ios/BookkeepingVoucher/KeyCommands.swift',
  'android/app/src/main/java/jp/bookkeepingvoucher/app/KeyCommands.kt',
])('%s sends every command that the app knows', file => {
  const adapter = readFileSync('src/services/device/hardwareKeys.ts', 'utf8');
  const names = adapter.match(/type KeyCommand =([^;]+);/)[1].match(/\w+/g);
  const source = readFileSync(file, 'utf8');
  expect(names.filter(name => !source.includes(`"${name}"`))).toEqual([]);
});
