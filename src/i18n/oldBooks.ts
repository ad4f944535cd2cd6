export const en = {
  badge: 'Old books',
  title: 'Bring in past slips',
  settingsDetail: 'From Yayoi, Money Forward, freee or JDL',
  changingOver: 'Changing over from other software?',
  afterStart:
    'Start with the details above, and go on to choose a journal file of Yayoi, Money Forward, freee or JDL. You can also do it later, in Settings.',
  introTitle: 'Slips from your old software',
  intro:
    'Save the journal (仕訳帳) of Yayoi, Money Forward, freee or JDL as a CSV or text file, and choose it here. Its slips can then be searched and copied, and they teach the suggestions and the due list.',
  apart:
    'They stay out of your books: no balance or number changes, and none is sent to the firm.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  reading: 'Reading {{name}}…',
  writing: 'Bringing in the slips…',
  here: 'Brought in so far',
  slipCount: 'Slips: {{slips}}',
  months: '{{from}} – {{to}}',
  remove: 'Remove',
  removeTitle: 'Remove the past slips?',
  removeMessage:
    'All slips from your old software ({{slips}}) will go. Your own slips, your copies of these and the accounts that were added stay.',
  removed: 'The past slips were removed',
  newEntries: 'New entries: {{entries}}',
  alreadyHere: 'Already here, and not added again: {{entries}}',
  openings: 'Opening balances, which are left out: {{entries}}',
  nothingNew: 'This file has nothing new to bring in',
  unreadable: 'Entries that cannot be read: {{entries}}',
  unreadableTitle: 'Entries that cannot be read',
  unreadableHint:
    'These are left out. You can correct the file and bring it in again: nothing is added twice.',
  row: 'Row {{row}}',
  showMore: 'Show more',
  toSettle: 'Accounts that you do not have ({{accounts}})',
  toSettleHint: 'Check each one, and tap it to change it.',
  matched: 'Accounts that were matched ({{accounts}})',
  show: 'Show',
  hide: 'Hide',
  lineCount: 'Lines: {{lines}}',
  toAccount: '→ {{name}}',
  toNew: 'Add as a new account: {{kind}}',
  toNowhere: 'Leave its entries out',
  bank: 'Bank account',
  addAs: 'Or add it as a new account',
  subAccounts: 'Sub-accounts that you do not have',
  addSubAccounts: 'Add them',
  skipSubAccounts: 'Leave them blank',
  bringIn: 'Bring in',
  broughtIn:
    'Entries brought in: {{entries}}. Find them under New → Copy a past slip.',
  leftOut: 'Left out with their accounts: {{entries}}',
  shortened:
    'Entries with a description cut to {{limit}} characters: {{entries}}',
  problem: {
    cancelled: 'Cancelled. Nothing was brought in',
    tooLarge:
      'This file is over {{limit}} MB. Save a shorter period from your old software',
    empty: 'This file has no entries',
    workbook:
      'This is an Excel workbook or a ZIP file. Open it, and save the journal as CSV',
    picture: 'This is a PDF or a picture. Save the journal as CSV instead',
    notText:
      'This is not a text file in UTF-8 or Shift_JIS. Save the journal as CSV',
    notJournal:
      'This is not a journal of Yayoi, Money Forward, freee or JDL: it has no columns for a date, 借方 and 貸方. Save the journal (仕訳帳) as CSV',
    columnsMissing:
      'This journal lacks columns that are needed: {{names}}. Save it again with them',
    badQuotes: 'Its quotation marks (") do not pair up, or it is far too long',
    tooManyCells:
      'It has more cells than the header. A comma may be outside quotation marks',
    badDate: '“{{text}}” is not a date that exists, written like 2026/10/27',
    badAmount: '“{{text}}” is not an amount in whole yen, up to ten digits',
    noAccount: 'An amount has no account',
    noDate: 'It has no date',
    noAmount: 'It has no amount',
    noFirstRow: 'The first row of this entry is missing',
    noLastRow: 'The last row of this entry is missing',
    tooManyRows: 'The entry has more than {{limit}} rows',
    unbalanced: 'Debits and credits differ by ¥{{difference}}',
  },
};

export const ja: typeof en = {
  badge: '旧ソフト',
  title: '過去の伝票を取り込む',
  settingsDetail: '弥生、マネーフォワード、freee、JDLから',
  changingOver: 'ほかの会計ソフトから乗り換える方へ',
  afterStart:
    '上の内容で開始し、続けて弥生、マネーフォワード、freee、JDLの仕訳ファイルを選びます。あとで設定から取り込むこともできます。',
  introTitle: '以前の会計ソフトの伝票',
  intro:
    '弥生、マネーフォワード、freee、JDLの仕訳帳をCSVまたはテキストで保存し、ここで選んでください。取り込んだ伝票は検索やコピーに使え、入力候補や今月の予定にも反映されます。',
  apart:
    '帳簿には入りません。残高や伝票番号は変わらず、会計事務所にも送信されません。',
  choose: 'ファイルを選ぶ',
  chooseAnother: '別のファイルを選ぶ',
  reading: '{{name}}を読み込んでいます…',
  writing: '伝票を取り込んでいます…',
  here: '取り込み済み',
  slipCount: '伝票 {{slips}}枚',
  months: '{{from}}～{{to}}',
  remove: '削除',
  removeTitle: '過去の伝票を削除しますか？',
  removeMessage:
    '以前の会計ソフトから取り込んだ{{slips}}枚をすべて削除します。ご自分で入力・コピーした伝票と、追加した科目は残ります。',
  removed: '過去の伝票を削除しました',
  newEntries: '新しい仕訳 {{entries}}件',
  alreadyHere: '取り込み済みの{{entries}}件は追加しません',
  openings: '開始仕訳{{entries}}件は取り込みません',
  nothingNew: 'このファイルに新しく取り込める仕訳はありません',
  unreadable: '読み取れない仕訳 {{entries}}件',
  unreadableTitle: '読み取れない仕訳',
  unreadableHint:
    'これらは取り込みません。ファイルを直してもう一度取り込んでも、重複はしません。',
  row: '{{row}}行目',
  showMore: 'さらに表示',
  toSettle: 'このアプリにない科目（{{accounts}}）',
  toSettleHint: '扱いを確認してください。タップすると変更できます。',
  matched: '対応する科目が見つかったもの（{{accounts}}）',
  show: '表示',
  hide: '隠す',
  lineCount: '{{lines}}行',
  toAccount: '→ {{name}}',
  toNew: '新しい科目として追加：{{kind}}',
  toNowhere: 'この科目の仕訳は取り込まない',
  bank: '銀行口座',
  addAs: 'または、新しい科目として追加する',
  subAccounts: 'このアプリにない補助科目',
  addSubAccounts: '追加する',
  skipSubAccounts: '空欄にする',
  bringIn: '取り込む',
  broughtIn:
    '{{entries}}件の仕訳を取り込みました。「新規」の「過去の伝票をコピー」から使えます。',
  leftOut: '取り込まない科目を含む{{entries}}件は除きました',
  shortened: '{{entries}}件は摘要を{{limit}}文字に縮めました',
  problem: {
    cancelled: '中止しました。何も取り込んでいません',
    tooLarge:
      'ファイルが{{limit}}MBを超えています。期間を短くして保存し直してください',
    empty: 'このファイルには仕訳がありません',
    workbook:
      'ExcelブックまたはZIPファイルです。開いて、仕訳帳をCSVで保存してください',
    picture: 'PDFまたは画像です。仕訳帳をCSVで保存してください',
    notText:
      'UTF-8またはShift_JISのテキストではありません。仕訳帳をCSVで保存してください',
    notJournal:
      '弥生、マネーフォワード、freee、JDLの仕訳帳ではありません。日付・借方・貸方の列がありません。仕訳帳をCSVで保存してください',
    columnsMissing:
      '必要な列がありません：{{names}}。この列を含めて保存し直してください',
    badQuotes: '引用符（"）の対応が取れていないか、行が長すぎます',
    tooManyCells:
      '見出しより項目が多くなっています。引用符の外にカンマがあるかもしれません',
    badDate:
      '「{{text}}」を日付として読めません。実在する日付を2026/10/27の形で書いてください',
    badAmount: '「{{text}}」は、10桁までの円単位の金額ではありません',
    noAccount: '金額に対する科目がありません',
    noDate: '日付がありません',
    noAmount: '金額がありません',
    noFirstRow: 'この仕訳の最初の行がありません',
    noLastRow: 'この仕訳の最後の行がありません',
    tooManyRows: '1件の仕訳が{{limit}}行を超えています',
    unbalanced: '借方と貸方が{{difference}}円合いません',
  },
};
