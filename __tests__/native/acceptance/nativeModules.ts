import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {fileURLToPath} from 'node:url';
import {NativeModules, Platform} from 'react-native';
import {memoryStore} from '~/support/standIns/memoryStore';
import * as nativeFs from '../device/nativeFs';
import {cached} from '../device/onPlatforms';
import {Networking, radio} from './networking';

const ios = () => Platform.OS === 'ios';

/** What the system holds, what the user will do in its sheets, and what the app handed to it. */
const freshSystem = () => ({
  keyValues: memoryStore(),
  keychain: new Map(),
  keychainFails: false,
  cameraAllowed: true,
  /** The bytes of the next photo, or none to cancel. */
  photo: undefined,
  /** Files for the next pick, or none to cancel. */
  picks: [],
  cancelsSheets: false,
  hasPrinter: true,
  saved: [],
  shared: [],
  printed: [],
  focusMoves: [],
});
export const system = freshSystem();

export function resetSystem() {
  Object.assign(system, freshSystem());
  Object.assign(radio, {connected: true, hold: () => false});
  nativeFs.reset();
}

const cancelled = () =>
  Object.assign(new Error('user canceled'), {code: 'OPERATION_CANCELED'});
const fileAt = uri => ({
  name: basename(fileURLToPath(uri)),
  bytes: readFileSync(fileURLToPath(uri)),
});
const EMITTER = {addListener() {}, removeListeners() {}};
const typed = entry => ({...entry, type: entry.isFile() ? 0 : 1});

let savingAs;

// Each library's own JavaScript runs. These answer as its Kotlin, Swift or Objective-C does.
Object.assign(NativeModules, {
  Networking,
  KeyCommands: {
    ...EMITTER,
    moveFocus: forward => system.focusMoves.push(forward),
  },
  RNLocalize: {getLocales: () => [{languageCode: 'en'}]},
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNCNetInfo: {
    ...EMITTER,
    configure() {},
    getCurrentState: async () => ({
      type: radio.connected ? 'wifi' : 'none',
      isConnected: radio.connected,
    }),
  },
  RNAsyncStorage: {
    getValues: async (_name, keys) =>
      Object.entries(await system.keyValues.getMany(keys)).map(
        ([key, value]) => ({key, value}),
      ),
    setValues: (_name, entries) =>
      system.keyValues.setMany(
        Object.fromEntries(entries.map(({key, value}) => [key, value])),
      ),
    removeValues: (_name, keys) => system.keyValues.removeMany(keys),
    getKeys: () => system.keyValues.getAllKeys(),
  },
  ReactNativeFs: {
    ...nativeFs,
    getConstants: () => ({
      ...nativeFs,
      FileTypeRegular: 0,
      FileTypeDirectory: 1,
    }),
    readDir: async path => (await nativeFs.readDir(path)).map(typed),
    stat: async path => {
      const found = await nativeFs.stat(path);
      return typed({size: found.size, isFile: () => found.isFile()});
    },
  },
  RNPermissions: {
    getConstants: () => ({}),
    request: async () => (system.cameraAllowed ? 'granted' : 'blocked'),
  },
  ImagePicker: {
    launchCamera: (_options, done) =>
      done(
        system.photo
          ? {
              assets: [
                {
                  uri: cached('rn_image_picker_lib_temp.jpg', system.photo),
                  type: 'image/jpg',
                },
              ],
            }
          : {didCancel: true},
      ),
  },
  RNCImageEditor: {
    cropImage: async uri => ({
      uri: cached(
        `crop-${randomBytes(4).toString('hex')}.jpg`,
        fileAt(uri).bytes,
      ),
    }),
  },
  RNDocumentPicker: {
    async pick() {
      if (!system.picks.length) {
        throw cancelled();
      }
      return system.picks.splice(0).map(({name, bytes}) => ({
        uri: cached(`provider/${name}`, bytes),
        name,
        type: null,
        nativeType: null,
        size: ios() ? bytes.length : null,
      }));
    },
    keepLocalCopy: async ({files}) =>
      files.map(({uri, fileName}) => ({
        status: 'success',
        localUri: cached(
          `${randomBytes(4).toString('hex')}/${fileName}`,
          fileAt(uri).bytes,
        ),
      })),
    async saveDocument({sourceUris, fileName}) {
      if (system.cancelsSheets) {
        throw cancelled();
      }
      savingAs = {...fileAt(sourceUris[0]), name: fileName};
      return {uri: 'content://documents/1'};
    },
    async writeDocuments({sourceUris}) {
      if (system.cancelsSheets) {
        throw cancelled();
      }
      system.saved.push(ios() ? fileAt(sourceUris[0]) : savingAs);
      return [{uri: 'content://documents/1', error: null}];
    },
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    async open({url, urls}) {
      if (!system.cancelsSheets) {
        system.shared.push(fileAt(url ?? urls[0]));
      }
      return {success: !system.cancelsSheets, message: ''};
    },
  },
  RNPrint: {
    /** With no printer the user can only leave the system's dialog, and the call resolves to nothing. */
    async print({filePath, jobName}) {
      const bytes = readFileSync(filePath);
      if (system.hasPrinter) {
        system.printed.push({name: jobName, bytes});
      }
      return system.hasPrinter ? jobName : null;
    },
  },
  RNKeychainManager: {
    async setGenericPasswordForOptions({service}, username, password) {
      system.keychain.set(service, {service, username, password});
      return {service};
    },
    async getGenericPasswordForOptions({service}) {
      if (system.keychainFails) {
        throw new Error('Could not decrypt data with alias');
      }
      return system.keychain.get(service) ?? false;
    },
    resetGenericPasswordForOptions: async ({service}) =>
      system.keychain.delete(service),
  },
});

global.XMLHttpRequest =
  // eslint-disable-next-line @react-native/no-deep-imports -- the start-up code that Jest leaves out installs it from here
  require('react-native/Libraries/Network/XMLHttpRequest').default;
