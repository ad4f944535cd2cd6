export const en = {
  title: 'Backup',
  make: 'Back up now',
  last: 'Last backup: {{when}}',
  none: 'No backup yet',
  making: 'Making the backup',
  keepOpen: 'Keep the app open until this ends.',
  ready: 'Ready to save',
  saveFile: 'Save the file',
  advice:
    'Keep the file off this device: on a cloud drive, a computer or a USB stick. Anyone who has it can read the books.',
  saved: 'Backup saved',
  slips: 'Slips: {{number}}',
  month: ' ({{from}})',
  span: ' ({{from}} – {{to}})',
  receipts: 'Receipts: {{number}}',
  missingReceipts:
    'Receipts left out because their files were lost: {{number}}',
  lostMonths:
    'The slips of {{months}} were damaged on the device, so this backup has their totals but not those slips or their receipts. Keep your earlier backups.',
  lostOldMonths:
    'The past slips brought in for {{months}} are damaged and are left out. No balance depends on them; bring their file in again to get them back.',
  damagedReceipts:
    'Receipts that are damaged in this backup: {{number}}. Every slip and every other receipt can be restored.',
  receiptOnSlip: '{{name}} ({{slip}} No. {{number}}, {{day}})',
  receiptUnlinked: '{{name}} (unlinked)',
  photoOf: 'Photo of {{day}}',
  more: 'and {{number}} more',
  restore: 'Restore from a backup',
  restoreDetail: 'Replaces the books on this device',
  checking: 'Checking the file',
  madeAt: 'The backup of {{when}}',
  present: 'On this device now',
  replacesSame:
    'Slips and receipts entered since this backup will be erased from this device. If you may need them, cancel and back up first.',
  replacesOther:
    'This backup is of another business. All the books and receipts on this device will be erased. If you may need them, cancel and back up first.',
  replacesUnreadable:
    'The books on this device, which could not be opened, will be erased, with anything entered since this backup.',
  confirm: 'Restore',
  replace: 'Replace the books',
  restoring: 'Restoring',
  restored: 'Books restored',
  remind: 'These books have no backup yet.',
  remindSince: 'Work since {{day}} is in no backup.',
  remindMisdated:
    'The last backup is dated {{day}}, ahead of this device’s clock, so newer work may be in no backup.',
  later: 'Tomorrow',
  problem: {
    foreign:
      'This file is not a Bookkeeping Voucher backup. Choose the .tar file that the app saved',
    compressed:
      'This is a {{format}} file. Unpack it in the Files app or on a computer, and choose the .tar file inside. If a folder comes out instead, pack it on a computer with “tar -cf backup.tar FOLDER” and choose backup.tar',
    loose:
      'This is one file out of an unpacked backup. Choose the .tar file itself. If only the folder is left, pack it on a computer with “tar -cf backup.tar FOLDER” and choose backup.tar',
    truncated:
      'This file is cut short. Copy or download it again, or choose another backup',
    damaged: 'Part of the backup is damaged ({{part}}). Choose another copy',
    newer:
      'This backup was made by a newer version. Update the app to restore it',
    tooLarge:
      'A backup holds at most {{files}} files, each of at most {{megabytes}} MB',
    cancelled: 'Cancelled',
  },
};

export const ja: typeof en = {
  title: 'バックアップ',
  make: 'バックアップする',
  last: '前回: {{when}}',
  none: 'まだバックアップがありません',
  making: 'バックアップを作成しています',
  keepOpen: '終わるまでアプリを開いたままにしてください。',
  ready: '保存する内容',
  saveFile: 'ファイルを保存',
  advice:
    'ファイルは、クラウド・パソコン・USBメモリなど、この端末の外に保存してください。ファイルがあれば誰でも帳簿を読めるため、保管にご注意ください。',
  saved: 'バックアップを保存しました',
  slips: '伝票 {{number}}件',
  month: '（{{from}}）',
  span: '（{{from}}～{{to}}）',
  receipts: '証憑 {{number}}件',
  missingReceipts: 'ファイルが失われていた証憑{{number}}件は含まれていません',
  lostMonths:
    '{{months}}の伝票は端末上で壊れていたため、合計額だけが入っています。その伝票と証憑は含まれないので、以前のバックアップも残しておいてください。',
  lostOldMonths:
    '取り込んだ過去の伝票のうち{{months}}分は壊れているため、含まれていません。残高には影響しません。元のファイルをもう一度取り込むと戻ります。',
  damagedReceipts:
    'このバックアップの証憑{{number}}件が壊れています。伝票とほかの証憑はすべて復元できます。',
  receiptOnSlip: '{{name}}（{{day}} {{slip}} No. {{number}}）',
  receiptUnlinked: '{{name}}（伝票なし）',
  photoOf: '{{day}}撮影の写真',
  more: 'ほか{{number}}件',
  restore: 'バックアップから復元',
  restoreDetail: 'この端末の帳簿を置き換えます',
  checking: 'ファイルを確認しています',
  madeAt: '{{when}} のバックアップ',
  present: '現在この端末にある帳簿',
  replacesSame:
    'このバックアップより後に入力した伝票と証憑は、この端末から消えます。必要なら、キャンセルして先にバックアップしてください。',
  replacesOther:
    '別の事業者のバックアップです。この端末の帳簿と証憑はすべて消えます。必要なら、キャンセルして先にバックアップしてください。',
  replacesUnreadable:
    '開けなかったこの端末の帳簿は、このバックアップより後の入力も含めて消えます。',
  confirm: '復元する',
  replace: '置き換える',
  restoring: '復元しています',
  restored: '帳簿を復元しました',
  remind: 'まだバックアップがありません。',
  remindSince: '{{day}}以降の入力がバックアップされていません。',
  remindMisdated:
    '前回のバックアップの日付（{{day}}）が端末の時計より進んでいたため、その後の入力が含まれていないおそれがあります。',
  later: '明日にする',
  problem: {
    foreign:
      '会計伝票のバックアップではありません。アプリで保存した .tar ファイルを選んでください',
    compressed:
      '{{format}}形式のファイルです。「ファイル」アプリかパソコンで展開し、中の .tar ファイルを選んでください。フォルダが出てきた場合は、パソコンで「tar -cf backup.tar フォルダ名」を実行し、できた backup.tar を選んでください',
    loose:
      '展開されたバックアップの中のファイルです。元の .tar ファイルを選んでください。フォルダしか残っていない場合は、パソコンで「tar -cf backup.tar フォルダ名」を実行し、できた backup.tar を選んでください',
    truncated:
      'ファイルが途中で切れています。コピーかダウンロードをやり直すか、別のバックアップを選んでください',
    damaged:
      'バックアップの一部が壊れています（{{part}}）。別のファイルを選んでください',
    newer:
      '新しいバージョンで作られたバックアップです。アプリを更新してください',
    tooLarge:
      'バックアップに入るのは{{files}}ファイルまで、1ファイル{{megabytes}} MBまでです',
    cancelled: '中止しました',
  },
};
