import type {Day} from './calendar';

/** The per cent of a purchase's tax that can be deducted without a qualified invoice, latest first. */
const SHARES: readonly {from: Day; share: number}[] = [
  {from: '2031-10-01', share: 0},
  {from: '2030-10-01', share: 30},
  {from: '2028-10-01', share: 50},
  {from: '2026-10-01', share: 70},
  {from: '2023-10-01', share: 80},
];

/** All of it before qualified invoices began. */
export const deductibleShare = (date: Day): number =>
  SHARES.find(({from}) => date >= from)?.share ?? 100;
