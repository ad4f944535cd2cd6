export const en = {
  category: {
    asset: 'Assets',
    liability: 'Liabilities',
    equity: 'Equity',
    revenue: 'Revenue',
    expense: 'Expenses',
  },
  role: {
    cash: 'Cash',
    pettyCash: 'Petty cash',
    bank: 'Bank account',
    sales: 'Sales',
    purchase: 'Purchases',
    other: 'Ordinary',
  },
  newAccount: 'New account',
  editAccount: 'Edit account',
  name: 'Name',
  reading: 'Reading (kana)',
  readAs: 'Reading: {{reading}}',
  shortCode: 'Short code',
  optional: 'Optional',
  code: 'Code',
  whatIsIt: 'What is it?',
  plainly: {
    expense: 'Something we spend money on',
    revenue: 'Money we earn',
    asset: 'Something we have, or are owed',
    liability: 'Money we owe',
    equity: 'The owners’ own money',
  },
  examples: {
    expense: 'Training, fuel, goods to sell',
    revenue: 'Sales, commission, rent received',
    asset: 'A bank account, e-money, equipment',
    liability: 'A credit card, a loan, an unpaid bill',
    equity: 'Capital put into the business',
  },
  roleLabel: 'Used as',
  defaultTax: 'Usual tax category',
  problem: {
    nameMissing: 'Enter a name',
    nameTooLong: 'A name has at most {{limit}} characters',
    nameTaken: '{{name}} already exists',
    nameHidden:
      '{{name}} already exists but is hidden. Show it again in Settings',
    codeLength: 'A code has 1 to {{limit}} characters',
    codeTaken: '{{name}} already has this code',
    categoryMissing: 'Choose what this account is',
    readingTooLong: 'A reading has at most {{limit}} characters',
    shortCodeLength:
      'A short code has at most {{limit}} characters, and no spaces',
    lastOfRole:
      'The last cash, sales or purchase account cannot be hidden, deleted or made another kind',
    roleInUse:
      'Slips use {{name}} as their cash, sales or purchase account, so it must stay one',
    hasOpeningBalance:
      '{{name}} has an opening balance. Set that to 0 first, under Opening balances',
    usedOnSlips:
      '{{name}} is on a slip, so it cannot be deleted. You can hide it',
    usedInDraft: '{{name}} is on a draft. Change or delete the draft first',
    usedElsewhere:
      '{{name}} is still used by a favourite, a recurring or ready-made slip, or another record. You can hide it',
    tooManyAccounts: 'A chart has at most {{limit}} accounts',
    tooManySubAccounts: 'A chart has at most {{limit}} sub-accounts',
    phraseEmpty: 'Enter a phrase',
    phraseTooLong:
      '“{{text}}” has {{length}} characters; the limit is {{limit}}',
    tooManyPhrases: 'At most {{limit}} phrases can be kept',
  },
};

export const ja: typeof en = {
  category: {
    asset: '資産',
    liability: '負債',
    equity: '純資産',
    revenue: '収益',
    expense: '費用',
  },
  role: {
    cash: '現金',
    pettyCash: '小口現金',
    bank: '預金口座',
    sales: '売上',
    purchase: '仕入',
    other: '通常',
  },
  newAccount: '勘定科目を追加',
  editAccount: '勘定科目を編集',
  name: '名前',
  reading: 'よみがな',
  readAs: 'よみ: {{reading}}',
  shortCode: '短縮コード',
  optional: '省略できます',
  code: 'コード',
  whatIsIt: 'これは何の科目ですか？',
  plainly: {
    expense: 'お金の使いみち',
    revenue: '稼いだお金',
    asset: '持ちもの・受け取るお金',
    liability: 'あとで払うお金',
    equity: '事業の元手',
  },
  examples: {
    expense: '研修、燃料、商品の仕入など',
    revenue: '売上、手数料収入、家賃収入など',
    asset: '預金口座、電子マネー、設備など',
    liability: 'クレジットカード、借入、未払いの請求など',
    equity: '出資したお金など',
  },
  roleLabel: '用途',
  defaultTax: '既定の税区分',
  problem: {
    nameMissing: '名前を入力してください',
    nameTooLong: '名前は{{limit}}文字までです',
    nameTaken: '「{{name}}」はすでにあります',
    nameHidden: '「{{name}}」は非表示になっています。設定で表示に戻せます',
    codeLength: 'コードは1～{{limit}}文字で入力してください',
    codeTaken: 'このコードは「{{name}}」が使っています',
    categoryMissing: '何の科目かを選んでください',
    readingTooLong: 'よみがなは{{limit}}文字までです',
    shortCodeLength: '短縮コードは空白なしの{{limit}}文字までです',
    lastOfRole:
      '現金・売上・仕入の最後の科目は、非表示・削除・種類の変更ができません',
    roleInUse:
      '「{{name}}」は現金・売上・仕入の科目として伝票で使われているため、種類を変更できません',
    hasOpeningBalance:
      '「{{name}}」には開始残高があります。先に「開始残高」で0にしてください',
    usedOnSlips:
      '「{{name}}」は伝票で使われているため削除できません。非表示にはできます',
    usedInDraft:
      '「{{name}}」は下書きで使われています。先に下書きを直すか削除してください',
    usedElsewhere:
      '「{{name}}」はお気に入り、定期の伝票、定型伝票などで使われています。非表示にはできます',
    tooManyAccounts: '勘定科目は{{limit}}件までです',
    tooManySubAccounts: '補助科目は{{limit}}件までです',
    phraseEmpty: '定型文を入力してください',
    phraseTooLong:
      '「{{text}}」は{{length}}文字あります。{{limit}}文字までです',
    tooManyPhrases: '定型文は{{limit}}件までです',
  },
};
