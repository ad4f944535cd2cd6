import {camera} from './camera';
import {fileDialogs} from './fileDialogs';
import {files} from './files';
import {fonts} from './fonts';
import {images} from './images';
import {keychain} from './keychain';
import {network} from './network';
import {printer} from './printer';
import {settings} from './settings';
import type {Device} from './types';

/** Each part has a `.web` twin, which the browser preview takes in its place. */
export const device: Device = {
  files,
  fileDialogs,
  camera,
  images,
  printer,
  fonts,
  keychain,
  network,
  settings,
};
