export const MAX_AMOUNT = 9_999_999_999;

/** 1234567 as "1,234,567". Intl and regular expressions are too slow on Hermes for a book. */
export function grouped(amount: number | string): string {
  const digits = `${amount}`;
  const first = digits[0] === '-' ? 1 : 0;
  const point = digits.indexOf('.');
  let end = point < 0 ? digits.length : point;
  let groups = digits.slice(end);
  for (; end - 3 > first; end -= 3) {
    groups = ',' + digits.slice(end - 3, end) + groups;
  }
  return digits.slice(0, end) + groups;
}

export const yen = (amount: number): string =>
  amount < 0 ? `-¥${grouped(-amount)}` : `¥${grouped(amount)}`;

export const sum = (amounts: readonly number[]): number =>
  amounts.reduce((total, amount) => total + amount, 0);
