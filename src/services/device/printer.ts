import RNPrint from 'react-native-print';
import {detailOf, Refusal} from '@/domain/problem';
import {absolute} from './disk';
import type {Printer} from './types';

export const printer: Printer = {
  async print({path, title}) {
    try {
      // A plain path: Android would fetch a file URI over HTTP, and iOS would not find it.
      await RNPrint.print({filePath: absolute(path), jobName: title});
    } catch (error) {
      throw new Refusal('device.cannotPrint', {detail: detailOf(error)});
    }
  },
};
