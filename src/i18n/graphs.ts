export const en = {
  title: {
    daily: 'Daily sales and cash spending',
    monthlySales: 'Monthly sales',
    expenseComposition: 'Expense composition',
  },
  tab: {
    daily: 'Daily',
    monthlySales: 'Monthly sales',
    expenseComposition: 'Expenses',
  },
  sales: 'Sales',
  cashSpending: 'Cash spending',
  month: 'Month',
  share: 'Per cent',
  other: 'Other',
  salesNote: 'Sales are before refunds.',
  cashNote:
    'Cash spending includes petty cash, and leaves out money moved between the two.',
  expenseNote:
    'Expenses are net of refunds. Stock-taking, and any account at or below zero, is left out.',
  tieNote:
    'This total {{total}} + stock-taking {{stockTaking}} + accounts below zero {{belowZero}} = {{expenses}}, the total expenses under Revenue and expenses.',
  picture: '{{title}}, {{period}}. The values are in the table that follows.',
  empty: {
    daily:
      'No sales or cash spending in this month. Choose another month, or enter a slip.',
    monthlySales:
      'No sales in this fiscal year. Choose another year, or enter a sales slip.',
    expenseComposition:
      'No expenses in this period. Choose another period, or enter a slip.',
  },
};

export const ja: typeof en = {
  title: {
    daily: '日別の売上と現金支出',
    monthlySales: '月別売上',
    expenseComposition: '費用の内訳',
  },
  tab: {
    daily: '日別',
    monthlySales: '月別売上',
    expenseComposition: '費用の内訳',
  },
  sales: '売上',
  cashSpending: '現金支出',
  month: '月',
  share: '構成比',
  other: 'その他',
  salesNote: '売上は返品・値引を差し引く前の金額です。',
  cashNote: '現金支出は小口現金を含み、現金と小口現金の間の移動は含みません。',
  expenseNote:
    '費用は返金を差し引いた金額です。期首・期末の商品棚卸高と、0円以下の科目は含みません。',
  tieNote:
    'この合計 {{total}} ＋ 棚卸高の差額 {{stockTaking}} ＋ マイナスの科目 {{belowZero}} ＝ 収支表の費用合計 {{expenses}}',
  picture: '{{title}}、{{period}}。金額は下の表にあります。',
  empty: {
    daily:
      'この月の売上と現金支出はありません。月を変えるか、伝票を入力してください。',
    monthlySales:
      'この年度の売上はありません。年度を変えるか、売上伝票を入力してください。',
    expenseComposition:
      'この期間の費用はありません。期間を変えるか、伝票を入力してください。',
  },
};
