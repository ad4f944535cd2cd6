import {Linking} from 'react-native';
import type {SystemSettings} from './types';

export const settings: SystemSettings = {
  canOpen: true,
  open: () => Linking.openSettings(),
};
