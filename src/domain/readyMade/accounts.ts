import {
  accountsWithRole,
  findAccount,
  type Account,
  type Chart,
  type Role,
} from '../chart/account';
import {defaultAccountId} from '../chart/defaultChart';
import type {Field, PlannedSide, StandardSub} from './kind';

/** Codes of the default accounts that ready-made slips post to. */
export const CODES = {
  receivable: '151',
  cashOverAndShort: '179',
  drawings: '291',
  cardPayable: '312',
  withholdings: '315',
  travel: '726',
  charges: '735',
  interest: '821',
} as const;

/** Wages, directors' pay, casual pay and a family employee's pay. */
export const PAY_CODES = ['712', '711', '713', '715'];

export const side = (
  code: keyof typeof CODES,
  sub?: PlannedSide['sub'],
): PlannedSide => ({accountId: defaultAccountId(CODES[code]), sub});

/** A choice among the default accounts with these codes that the chart shows, the usual one first. */
export const accountField = (id: string, codes: string[]): Field => ({
  id,
  type: 'account',
  among: chart =>
    codes
      .map(code => findAccount(chart, defaultAccountId(code)))
      .filter((account): account is Account => account?.hidden === false),
});

export const moneyField = (id: string, roles: Role[]): Field => ({
  id,
  type: 'account',
  among: (chart: Chart) => roles.flatMap(role => accountsWithRole(chart, role)),
});

const withholding = (
  serial: number,
  [ja, reading, en, ...alsoCalled]: string[],
): StandardSub => ({
  id: defaultAccountId(`${CODES.withholdings}00${serial}`),
  name: {ja, en},
  reading,
  alsoCalled,
});

export const WITHHOLDINGS = {
  incomeTax: withholding(1, [
    '源泉所得税',
    'げんせんしょとくぜい',
    'Income tax',
    '源泉税',
    '所得税',
    '源泉',
  ]),
  socialInsurance: withholding(2, [
    '社会保険料',
    'しゃかいほけんりょう',
    'Social insurance',
    '社会保険',
    '社保',
  ]),
  residentTax: withholding(3, ['住民税', 'じゅうみんぜい', 'Resident tax']),
  employmentInsurance: withholding(4, [
    '雇用保険料',
    'こようほけんりょう',
    'Employment insurance',
    '雇用保険',
  ]),
};
