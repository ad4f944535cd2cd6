import {
  accountsWithRole,
  findAccount,
  type Account,
  type Chart,
} from '../chart/account';
import {defaultAccountId} from '../chart/defaultChart';

export interface PaidFrom {
  way: 'pettyCash' | 'bank' | 'card' | 'owner';
  /** The credit side of the transfer slip. */
  account: Account;
}

/** A card is owed to its issuer (未払金), and the owner's money to the owner (役員借入金, 事業主借). */
const BY_CODE = [
  ['card', '312'],
  ['owner', '323'],
  ['owner', '391'],
] as const;

/** The ways to pay other than cash, for users who should not need to know debit from credit. */
export const waysToPay = (chart: Chart): PaidFrom[] => [
  ...(['pettyCash', 'bank'] as const).flatMap(way =>
    accountsWithRole(chart, way).map(account => ({way, account})),
  ),
  ...BY_CODE.flatMap(([way, code]) => {
    const account = findAccount(chart, defaultAccountId(code));
    return account && !account.hidden ? [{way, account}] : [];
  }),
];
