import RNPrint from 'react-native-print';
import {detailOf, Refusal} from '@/domain/problem';
import type {Printer} from './types';

export const printer: Printer = {
  async print({html, title, landscape = false}) {
    try {
      // iOS keeps the last job's orientation unless it is always given.
      await RNPrint.print({html, jobName: title, isLandscape: landscape});
    } catch (error) {
      throw new Refusal('device.cannotPrint', {detail: detailOf(error)});
    }
  },
};
