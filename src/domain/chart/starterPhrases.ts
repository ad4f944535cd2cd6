import {newId} from '../id';
import type {Phrase} from '../phrases';
import type {Language} from '../text';
import {defaultAccountId} from './defaultChart';

/** Account code, Japanese, English. */
const STARTERS = [
  ['726', '電車代', 'Train fare'],
  ['728', '日用品', 'Household goods'],
  ['725', '打合せ 飲食代', 'Meeting refreshments'],
  ['727', '切手代', 'Postage stamps'],
  ['736', 'ガソリン代', 'Fuel'],
  ['726', 'タクシー代', 'Taxi fare'],
  ['726', '駐車料金', 'Parking'],
  ['728', '文房具', 'Stationery'],
  ['724', '手土産', 'Gift for a client'],
  ['722', '宅配便', 'Parcel delivery'],
  ['727', '電話代', 'Telephone'],
  ['732', '電気代', 'Electricity'],
  ['732', '水道代', 'Water'],
  ['732', 'ガス代', 'Gas'],
  ['735', '振込手数料', 'Bank transfer fee'],
  ['737', '家賃', 'Rent'],
  ['741', '収入印紙', 'Revenue stamp'],
  ['151', '売掛金 回収', 'Invoice paid by customer'],
  ['511', '店頭売上', 'Shop sales'],
  ['612', '商品仕入', 'Goods for sale'],
];

export const starterPhrases = (language: Language): Phrase[] =>
  STARTERS.map(([code, japanese, english]) => ({
    id: newId(),
    accountId: defaultAccountId(code),
    text: language === 'ja' ? japanese : english,
  }));
