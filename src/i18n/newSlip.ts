export const en = {
  title: 'New slip',
  use: {
    receipt: 'Cash came in',
    payment: 'Paid in cash',
    sales: 'Made a sale',
    purchase: 'Bought goods to sell',
    transfer: 'Any two accounts',
  },
  paidFrom: 'Through a bank, a card or another purse',
  card: 'Credit card',
  addCard: 'Add a card',
  cardName: 'Name of the card',
  owner: 'Owner’s pocket',
  copyPast: 'Copy a past slip',
};

export const ja: typeof en = {
  title: '新しい伝票',
  use: {
    receipt: '現金が入った',
    payment: '現金で払った',
    sales: '売上があった',
    purchase: '商品を仕入れた',
    transfer: 'そのほかの取引',
  },
  paidFrom: '通帳・カードなど、現金以外のとき',
  card: 'クレジットカード',
  addCard: 'カードを追加',
  cardName: 'カードの名前',
  owner: '個人のお金で立替',
  copyPast: '過去の伝票をコピー',
};
