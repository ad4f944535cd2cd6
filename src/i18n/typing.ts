export const en = {
  problem: {
    amountUnreadable:
      'Write the amount in digits, such as 12,000, 1万2千 or 500+300',
    amountCharacter:
      '“{{character}}” cannot be part of an amount. Write it as 12,000, 1万2千 or 500+300',
    amountSpaces:
      'There is a space inside the number. Remove it, or put + between two amounts',
    amountPointForComma: 'Group the digits with a comma, not a point: 1,000',
    amountTooLong: 'A calculation has at most {{limit}} characters',
    amountCommas: 'Commas must group the digits in threes',
    amountDecimal:
      'Yen have no decimals. A point works only in a calculation, or before 万 or 千',
    amountUnits:
      'This could mean more than one amount. Write it as 15,000 or 1万5千',
    amountPercent: 'Use % after × or ÷, as in 1,000×10%',
    amountFraction:
      'This leaves a fraction of a yen. Choose {{down}} or {{up}}',
    amountUnfinished: 'The calculation is missing a number',
    amountDivideByZero: 'Cannot divide by zero',
    dateMissing: 'Enter a date',
    dateUnreadable: 'Write the date as 5, 1/5, 2027/1/5 or R9.1.5',
    dateYear: 'Put the year first, as 2027/1/5 or R9.1.5',
    dateWeekday:
      '{{day}} falls on another day of the week. Check the date, or add its year',
    dateImpossible: 'The calendar has no such day',
  },
};

export const ja: typeof en = {
  problem: {
    amountUnreadable:
      '金額は 12,000、1万2千、500+300 のように数字で入力してください',
    amountCharacter:
      '「{{character}}」は金額に使えません。12,000、1万2千、500+300 のように入力してください',
    amountSpaces:
      '数字の間に空白があります。詰めるか、合計するときは + を入れてください',
    amountPointForComma:
      '桁区切りは 1,000 のように、ピリオドではなくカンマで入力してください',
    amountTooLong: '計算式は{{limit}}文字までです',
    amountCommas: 'カンマは3桁ごとに入れてください',
    amountDecimal: '小数点は計算式の中か、万・千の前でだけ使えます',
    amountUnits:
      '金額が一つに決まりません。15,000 や 1万5千 のように入力してください',
    amountPercent: '% は 1,000×10% のように、× か ÷ と一緒に使います',
    amountFraction:
      '1円未満の端数が出ます。{{down}} か {{up}} を選んでください',
    amountUnfinished: '計算式に数字が足りません',
    amountDivideByZero: '0では割れません',
    dateMissing: '日付を入力してください',
    dateUnreadable: '日付は 5、1/5、2027/1/5、R9.1.5 のように入力してください',
    dateYear:
      '年は 2027/1/5 や R9.1.5 のように、西暦4桁か令和で先頭に入力してください',
    dateWeekday:
      '{{day}}とは曜日が合いません。日付を確認するか、年も入力してください',
    dateImpossible: '存在しない日付です',
  },
};
