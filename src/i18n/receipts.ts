export const en = {
  receipt: 'Receipt',
  capture: 'Capture',
  import: 'Import scan',
  importing: 'Importing {{number}} of {{total}}…',
  added: 'Receipts added: {{number}}',
  refused: 'Files not imported: {{number}}',
  duplicateOn: {
    linked: 'Already here, on {{type}} No. {{number}} of {{day}}',
    draft: 'Already here, in a draft of {{day}}',
    unlinked: 'Already here since {{day}}, not on a slip yet',
  },
  duplicateWarning: 'Entering the same receipt again would count it twice.',
  addAnyway: 'Add anyway',
  empty: 'No receipts yet. Photograph one, or import a scanned image or PDF.',
  noneRecent: 'No receipts in recent months.',
  earlier: 'Show earlier receipts',
  state: {linked: 'Linked', unlinked: 'Unlinked', draft: 'In a draft'},
  unlinkedHeading: 'Not on a slip yet ({{number}})',
  monthHeading: 'Slips of {{month}} ({{number}})',
  numbered: 'Receipt {{number}} of {{total}}',
  checkPhoto: 'Can you read the date and the amount?',
  usePhoto: 'Use photo',
  retake: 'Retake',
  denied:
    'The camera is used to photograph receipts, but access to it is turned off. Allow it in the device settings, or use Import scan.',
  deniedInBrowser:
    'The camera is used to photograph receipts, but access to it is turned off. Allow it in the browser’s site settings, beside the address, or use Import scan.',
  unavailable:
    'No camera is available. Use Import scan to add an image or PDF.',
  openSettings: 'Open settings',
  newSlip: 'New slip from this',
  openSlip: 'Open slip',
  openDraft: 'Open draft',
  deleteTitle: 'Delete this receipt?',
  deleteMessage: 'It is removed from this device, and cannot be brought back.',
  deleteFromDraft:
    'It is removed from this device and from the draft that shows it, and cannot be brought back.',
  deleted: 'Receipt deleted',
  link: 'Link receipt',
  noneFree: 'No unlinked receipts. Photograph one, or import a scan.',
  unlink: 'Unlink',
  enlarge: 'Enlarge',
  locked: {
    sent: 'Sent to the firm, so links cannot change',
    accepted: 'Accepted by the firm, so links cannot change',
    queued: 'Waiting to be sent, so links cannot change',
  },
  problem: {
    empty: 'The file is empty',
    tooLarge:
      'The file is {{megabytes}} MB; the limit is 20 MB. Scan it at a lower resolution',
    wrongKind: 'The file is neither an image nor a PDF',
    tiff: 'TIFF cannot be shown on every device. Scan it as PDF or JPEG',
    damaged: 'The file is damaged or incomplete. Scan or download it again',
    password:
      'This PDF needs a password, so neither the app nor the firm could open it. Open it with the password, save or print it as a PDF without one, and import that',
    cannotConvert:
      'This device cannot open the image. Save it as JPEG, then import that',
    tooManyPixels:
      'The image is too large to open ({{width}} × {{height}} pixels). Scan it at a lower resolution',
    linked: 'This receipt is linked to a slip. Unlink it there first',
    gone: 'This receipt has been deleted',
    fileMissing:
      'This receipt’s file is not on the device. A backup may still hold it',
  },
};

export const ja: typeof en = {
  receipt: '証憑',
  capture: '撮影',
  import: 'スキャンを取り込む',
  importing: '取り込み中… {{number}} / {{total}}',
  added: '証憑を{{number}}件追加しました',
  refused: '取り込まなかったファイル（{{number}}件）',
  duplicateOn: {
    linked: '取り込み済みです（{{day}}の{{type}} No. {{number}}に添付）',
    draft: '取り込み済みです（{{day}}の下書きに添付）',
    unlinked: '{{day}}に取り込み済みです（伝票には未添付）',
  },
  duplicateWarning: '同じ証憑をもう一度入力すると、二重計上になります。',
  addAnyway: 'それでも追加',
  empty:
    '証憑はまだありません。領収書を撮影するか、スキャンした画像やPDFを取り込んでください。',
  noneRecent: '最近の証憑はありません。',
  earlier: 'それ以前の証憑を表示',
  state: {linked: '添付済み', unlinked: '未添付', draft: '下書きに添付'},
  unlinkedHeading: '伝票に未添付（{{number}}件）',
  monthHeading: '{{month}}の伝票（{{number}}件）',
  numbered: '証憑 {{number}} / {{total}}',
  checkPhoto: '日付と金額は読み取れますか？',
  usePhoto: 'この写真を使う',
  retake: '撮り直す',
  denied:
    '領収書の撮影にカメラを使いますが、使用が許可されていません。端末の設定で許可するか、「スキャンを取り込む」をお使いください。',
  deniedInBrowser:
    '領収書の撮影にカメラを使いますが、使用が許可されていません。アドレス欄の横にあるサイトの設定で許可するか、「スキャンを取り込む」をお使いください。',
  unavailable:
    '使えるカメラがありません。「スキャンを取り込む」から画像やPDFを追加できます。',
  openSettings: '設定を開く',
  newSlip: 'この証憑から伝票を作成',
  openSlip: '伝票を開く',
  openDraft: '下書きを開く',
  deleteTitle: 'この証憑を削除しますか？',
  deleteMessage: 'この端末から削除され、元に戻せません。',
  deleteFromDraft:
    'この端末と、添付している下書きから削除され、元に戻せません。',
  deleted: '証憑を削除しました',
  link: '証憑を添付',
  noneFree:
    '未添付の証憑はありません。撮影するか、スキャンを取り込んでください。',
  unlink: '添付を外す',
  enlarge: '大きく表示',
  locked: {
    sent: '送信済みのため、添付は変更できません',
    accepted: '受理済みのため、添付は変更できません',
    queued: '送信待ちのため、添付は変更できません',
  },
  problem: {
    empty: 'ファイルが空です',
    tooLarge:
      '{{megabytes}} MBあり、上限の20 MBを超えています。解像度を下げてスキャンしてください',
    wrongKind: '画像でもPDFでもないファイルです',
    tiff: 'TIFFは表示できない端末があります。PDFかJPEGでスキャンしてください',
    damaged:
      'ファイルが壊れているか、途中で切れています。スキャンやダウンロードをやり直してください',
    password:
      'パスワードが必要なPDFのため、アプリでも会計事務所でも開けません。パスワードで開いてから、パスワードなしのPDFとして保存し直して取り込んでください',
    cannotConvert:
      'この端末では開けない画像です。JPEGで保存してから取り込んでください',
    tooManyPixels:
      '画像が大きすぎます（{{width}}×{{height}}ピクセル）。解像度を下げてスキャンしてください',
    linked: 'この証憑は伝票に添付されています。先に伝票から外してください',
    gone: 'この証憑は削除されています',
    fileMissing:
      'この証憑のファイルが端末にありません。バックアップには残っている可能性があります',
  },
};
