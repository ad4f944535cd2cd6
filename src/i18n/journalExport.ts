export const en = {
  export: 'Export',
  title: 'Export: {{name}}',
  format: 'Format',
  formats: {yayoi: 'Yayoi', csv: 'CSV'},
  formatHints: {
    yayoi: 'Yayoi’s import layout, which Money Forward reads too.',
    csv: 'For Excel, with every field and the full Guided answers.',
  },
  whatComes: 'Accepted slips and their receipts come in one ZIP file.',
  thisBatch: 'This batch: {{period}}',
  exportedBefore: 'Slips that were exported before',
  leaveOut: 'Leave out',
  include: 'Export again',
  doubles: 'Importing a slip twice doubles it in your books.',
  names: 'Your names for accounts',
  namesDetail: 'As your own software calls them, for this client',
  searchNames: 'Search accounts and sub-accounts',
  nameFor: 'Name in your software',
  nameHint: 'Leave it empty to use the client’s name.',
  sameName: 'As the client calls it',
  making: 'Making the files…',
  counts:
    'Slips: {{slips}} · Receipts: {{receipts}} · Journal files: {{files}}',
  leftOut: 'Left out, because they were exported before: {{slips}}',
  includedAgain: 'Exported before, and included again: {{slips}}',
  waiting: 'Left out: batches that wait for a decision ({{batches}})',
  notices: 'Not written as the client wrote it ({{notices}})',
  noticesIn: 'The whole list is in {{file}}, inside the ZIP file.',
  onSlip: '{{notice}} ({{slip}})',
  onSlips: '{{notice}} ({{slip}} and {{others}} more)',
  back: 'Back',
  saveFile: 'Save file',
  notMarked:
    'The file was saved, but its slips are not yet marked as exported, so the next export would repeat them.',
  mark: 'Mark as exported',
  saved: 'Exported. Slips: {{slips}}',
  exportedOn: 'Exported {{day}}',
  partlyExportedOn: 'Part exported {{day}}',
  saveCsv: 'Save CSV',
  csvSaved: 'The journal was saved',
  problem: {
    nothing: 'There is no accepted slip in this period',
    allExported:
      'Every accepted slip here ({{slips}}) has been exported before',
    exportedMeanwhile:
      'Someone has exported some of these slips in the meantime. Go back and export again',
    tooLarge:
      'The receipts come to more than {{limit}} GB. Choose a shorter period',
    nameTaken:
      '{{other}} already goes by “{{name}}”. Two accounts cannot share a name',
    replaced:
      'Yayoi’s character set (CP932) lacks {{character}} ({{point}}). It is written as “{{standIn}}”',
    dropped:
      'Yayoi’s character set (CP932) lacks the mark {{point}}. It is left out',
    nameCut: '“{{name}}” is too long for Yayoi. It is written as “{{written}}”',
    numbered:
      '“{{name}}” would have the same name as another account. It is written as “{{written}}”',
    formula:
      '“{{text}}” has an apostrophe before it, so that no spreadsheet runs it',
    descriptionCut:
      '“{{text}}” is too long for 摘要, and is cut there. 仕訳メモ has all of it',
    memoCut: '“{{text}}” is too long for 摘要 and for 仕訳メモ, and is cut',
    numberTooLong:
      'A slip number of more than five digits is left blank. 仕訳メモ has it',
    amountTooLong:
      '¥{{amount}} has more than the nine digits that Yayoi’s cloud editions take',
    receiptMissing: 'The server no longer has the file for {{name}}',
  },
};

export const ja: typeof en = {
  export: '書き出す',
  title: '書き出し：{{name}}',
  format: '形式',
  formats: {yayoi: '弥生', csv: 'CSV'},
  formatHints: {
    yayoi: '弥生インポート形式です。マネーフォワードでも読み込めます。',
    csv: 'Excel用です。すべての項目とガイドの回答全文を含みます。',
  },
  whatComes: '受理済みの伝票と証憑を、1つのZIPファイルにまとめます。',
  thisBatch: 'この送信分：{{period}}',
  exportedBefore: '書き出し済みの伝票',
  leaveOut: '除く',
  include: 'もう一度書き出す',
  doubles: '同じ伝票を2回インポートすると、二重に計上されます。',
  names: '事務所での科目名',
  namesDetail: 'この顧問先について、事務所のソフトで使う名前',
  searchNames: '科目・補助科目を検索',
  nameFor: '事務所のソフトでの名前',
  nameHint: '空欄にすると、顧問先の名前を使います。',
  sameName: '顧問先と同じ名前',
  making: 'ファイルを作成しています…',
  counts: '伝票 {{slips}}枚・証憑 {{receipts}}件・仕訳ファイル {{files}}個',
  leftOut: '書き出し済みの{{slips}}枚は除きました',
  includedAgain: '書き出し済みの{{slips}}枚を含んでいます',
  waiting: '確認待ちの送信{{batches}}件は含みません',
  notices: '入力どおりに書き出せなかったもの（{{notices}}）',
  noticesIn: '全件はZIPファイル内の{{file}}にあります。',
  onSlip: '{{notice}}（{{slip}}）',
  onSlips: '{{notice}}（{{slip}} ほか{{others}}枚）',
  back: '戻る',
  saveFile: 'ファイルを保存',
  notMarked:
    'ファイルは保存しましたが、書き出し済みの記録がまだです。このままでは次回も同じ伝票が書き出されます。',
  mark: '書き出し済みにする',
  saved: '伝票{{slips}}枚を書き出しました',
  exportedOn: '{{day}} 書き出し済み',
  partlyExportedOn: '{{day}} 一部書き出し済み',
  saveCsv: 'CSVを保存',
  csvSaved: '仕訳帳を保存しました',
  problem: {
    nothing: 'この期間に受理済みの伝票はありません',
    allExported: '受理済みの{{slips}}枚は、すべて書き出し済みです',
    exportedMeanwhile:
      'この間に、ほかの担当者が一部の伝票を書き出しました。戻って書き出し直してください',
    tooLarge: '証憑の合計が{{limit}}GBを超えます。期間を短くしてください',
    nameTaken:
      '「{{name}}」は{{other}}の名前です。2つの科目に同じ名前は付けられません',
    replaced:
      '{{character}}（{{point}}）は弥生の文字コード（CP932）にないため、「{{standIn}}」にしました',
    dropped: '記号{{point}}は弥生の文字コード（CP932）にないため、除きました',
    nameCut: '「{{name}}」は弥生には長すぎるため、「{{written}}」にしました',
    numbered:
      '「{{name}}」はほかの科目と同じ名前になるため、「{{written}}」にしました',
    formula:
      '「{{text}}」は、表計算ソフトで数式にならないよう先頭にアポストロフィを付けました',
    descriptionCut:
      '「{{text}}」は摘要に収まらないため縮めました。全文は仕訳メモにあります',
    memoCut: '「{{text}}」は摘要にも仕訳メモにも収まらないため縮めました',
    numberTooLong: '5桁を超える伝票番号は空欄にしました。仕訳メモにあります',
    amountTooLong: '{{amount}}円は、弥生のクラウド版が受け付ける9桁を超えます',
    receiptMissing: '{{name}}のファイルがサーバーにありません',
  },
};
