export const MAX_AMOUNT = 9_999_999_999;

/** 1234567 as "1,234,567". Intl.NumberFormat is too slow on Hermes for a book. */
export const grouped = (amount: number | string): string =>
  String(amount).replace(/\B(?=(\d{3})+$)/g, ',');

export const yen = (amount: number): string =>
  amount < 0 ? `-¥${grouped(-amount)}` : `¥${grouped(amount)}`;

export const sum = (amounts: readonly number[]): number =>
  amounts.reduce((total, amount) => total + amount, 0);
