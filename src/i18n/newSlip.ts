export const en = {
  title: 'New slip',
  use: {
    receipt: 'Cash came in',
    payment: 'Paid in cash',
    sales: 'Made a sale',
    purchase: 'Bought goods to sell',
    transfer: 'Any two accounts',
  },
  paidFrom: 'Paid, but not in cash?',
  card: 'Credit card',
  owner: 'Owner’s pocket',
  copyPast: 'Copy a past slip',
};

export const ja: typeof en = {
  title: '新しい伝票',
  use: {
    receipt: '現金を受け取った',
    payment: '現金で支払った',
    sales: '売上があった',
    purchase: '商品を仕入れた',
    transfer: '借方・貸方を自由に',
  },
  paidFrom: '現金以外で支払ったとき',
  card: 'クレジットカード',
  owner: '個人のお金で立替',
  copyPast: '過去の伝票をコピー',
};
