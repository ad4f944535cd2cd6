import type {SystemSettings} from './types';

export const settings: SystemSettings = {
  canOpen: false,
  open: () => Promise.reject(new Error('A page cannot open its own settings')),
};
