import type {Language} from '@/domain/text';
import type {Device} from './device/types';
import type {FirmApi, FirmApiOptions} from './firmApi/firmApi';
import type {KeyValueStore} from './storage/keyValueStore';

/** Everything outside the app, so that tests and the preview can stand in for it. */
export interface Services {
  keyValues: KeyValueStore;
  /** False when another tab has the books open. */
  claimBooks(): Promise<boolean>;
  now(): Date;
  deviceLanguage(): Language;
  device: Device;
  createFirmApi(options: FirmApiOptions): FirmApi;
  /** Fills the sign-in form: the preview knows where its own server is. */
  suggestedServer?: string;
}
