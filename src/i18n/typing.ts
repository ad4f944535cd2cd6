export const en = {
  problem: {
    amountUnreadable:
      'Write the amount in digits, such as 12,000, 1万2千 or 500+300',
    amountCommas: 'Commas must group the digits in threes',
    amountDecimal:
      'Yen have no decimals. A point works only in a calculation, or before 万 or 千',
    amountUnits:
      'This could mean more than one amount. Write it as 15,000 or 1万5千',
    amountUnfinished: 'The calculation is missing a number',
    amountDivideByZero: 'Cannot divide by zero',
    dateMissing: 'Enter a date',
    dateUnreadable: 'Write the date as 5, 1/5, 2027/1/5 or R9.1.5',
    dateImpossible: 'The calendar has no such day',
  },
};

export const ja: typeof en = {
  problem: {
    amountUnreadable:
      '金額は 12,000、1万2千、500+300 のように数字で入力してください',
    amountCommas: 'カンマは3桁ごとに入れてください',
    amountDecimal: '小数点は計算式の中か、万・千の前でだけ使えます',
    amountUnits:
      '金額が一つに決まりません。15,000 や 1万5千 のように入力してください',
    amountUnfinished: '計算式に数字が足りません',
    amountDivideByZero: '0では割れません',
    dateMissing: '日付を入力してください',
    dateUnreadable: '日付は 5、1/5、2027/1/5、R9.1.5 のように入力してください',
    dateImpossible: '暦にない日付です',
  },
};
