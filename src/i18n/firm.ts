export const en = {
  yourFirm: 'Your accounting firm',
  status: {none: 'Not linked', pending: 'Link pending', linked: 'Linked'},
  intro:
    'Link to your accounting firm to send it slips with their receipts, and to use its Guided descriptions.',
  ended: '{{firm}} has ended the link. To link again, enter an invite code.',
  pendingCode: 'The code {{code}} goes to the server as soon as it answers.',
  link: 'Link',
  enterCode: 'Enter invite code',
  signInToSend: 'Sign in to send slips and to see the firm’s answers.',
  waiting: 'Waiting for connection',
  refresh: 'Refresh',
  send: 'Send',
  sendTitle: 'Send to the firm',
  sendTo: 'Send to {{firm}}',
  unsent: 'Slips to send: {{n}}',
  allSent: 'No slips to send',
  onlyPaused: 'No slips to send, apart from the batch below',
  counts: 'Slips: {{slips}} · Images: {{images}} · {{total}}',
  noneInPeriod: 'No unsent slips in this period. Choose another above.',
  draftsLeftOut: 'Drafts left out: {{n}}. Only saved slips are sent.',
  changesLeftOut:
    'Slips with unsaved changes: {{n}}. They go as last saved, without the changes.',
  readOnlyAfter: 'Sent slips are read-only unless the firm returns them.',
  history: 'History',
  noHistory: 'Nothing has been sent yet.',
  earlier: 'Show earlier batches',
  batch: {
    queued: 'Queued',
    uploading: 'Uploading',
    submitted: 'Submitted',
    accepted: 'Accepted',
    returned: 'Returned',
    failed: 'Failed',
  },
  progress: 'Images: {{done}} of {{total}}',
  cancelBatch: 'Cancel sending',
  note: 'From the firm: {{note}}',
  stillUnsent: 'Its slips can be edited and sent again.',
  openSlip: 'Open {{slip}}',
  paused: {restored: 'Not sent', lost: 'Lost'},
  whyPaused: {
    restored:
      'This batch was waiting to go when the backup was made, and you may have cancelled it since. It goes only if you send it.',
    lost: 'The firm’s server has lost this batch, most likely in a restore. Your books have not changed.',
  },
  sendNow: 'Send now',
  sendAgain: 'Send again',
  lostBanner:
    'The firm’s server has lost a batch that you sent (slips: {{n}}). Your books have not changed.',
  damagedLeftOut:
    'Slips of {{months}} are damaged and cannot be sent. The rest can.',
  questionsLeftOut:
    'Slips that wait for your answer to a question are left out.',
  catchingUp: 'Bringing in slips that the firm has and this tablet lacks',
  restored: {
    signIn:
      'Sign in before typing. Slips that you sent after this backup then come back from the firm.',
    connect:
      'Connect before typing. Slips that you sent after this backup then come back from the firm.',
    ifLinked:
      'If you sent slips to a firm after this backup, sign in before typing, on the Firm tab. They then come back.',
  },
  recovery: {
    banner:
      'Slips sent after your backup, or from another tablet, have been brought back.',
    unfinished:
      'Some slips that the firm has are not in these books yet. Do not type them again; they come when the connection does.',
    details: 'Details',
    title: 'Brought back from the firm',
    summary:
      'The firm had batches that these books did not know ({{batches}}). Slips put back into the books: {{added}}.',
    fiscalStart: {
      title: 'The fiscal year now starts in',
      why: 'The slips that the firm has are numbered by that year.',
    },
    lookAlikes: {
      title: 'Perhaps typed twice',
      why: 'Each of these unsent slips looks like one that came back. You are asked about each.',
    },
    changed: {
      title: 'Changed',
      why: 'The books now show these as they were sent.',
    },
    removed: {
      title: 'Taken out',
      why: 'These were deleted after your backup, or on another tablet.',
    },
    renumbered: {
      title: 'New numbers',
      why: 'Other slips already have the old numbers. Nothing else on these slips has changed.',
    },
    renumberedSlip: '{{type}} No. {{oldNumber}} is now No. {{number}}',
    setAside: {
      title: 'Drafts kept',
      why: 'This tablet had a draft of each, which may be older or newer. It is kept beside the slip as unsaved changes.',
    },
    oldDrafts: {
      title: 'Old drafts removed',
      why: 'The backup held a draft of each, from before the slip was finished.',
    },
    unplaced: {
      title: 'Not brought back',
      why: 'These belong in a damaged month. Restore a backup from before the damage to get them.',
    },
    accounts: {
      title: 'Accounts brought back',
      why: 'The firm does not have opening balances. Check theirs in Settings.',
    },
    added: {title: 'Brought back', why: 'These books did not have them.'},
    more: 'and {{n}} more',
    understood: 'Understood',
  },
  question: {
    banner:
      'Slips to check: {{n}}. They are not sent until you choose what is right.',
    answer: 'Choose',
    title: 'Which is right? ({{n}} left)',
    later: 'Decide later',
    reason: {
      changedTwice:
        'This tablet and the firm have different copies of this slip, and the app cannot tell which you meant.',
      changedAndDeleted:
        'This slip was deleted on one side and changed on the other.',
      firmHasEarlier:
        'The firm holds this slip as it was before you changed or deleted it on this tablet.',
      leftOut:
        'The firm returned this slip, and it was not sent again with the others. Most likely you deleted it.',
      lookAlike:
        'A slip that came back from the firm and an unsent one here have the same date and total, are the same month’s recurring slip, or reverse the same slip.',
    },
    own: {title: 'This tablet’s', choose: 'Use this tablet’s'},
    firm: {title: 'The firm’s', choose: 'Use the firm’s'},
    leftOut: {title: 'Deleted', choose: 'Leave it out'},
    putBack: {title: 'As it was returned', choose: 'Put it back'},
    typed: {title: 'Typed on this tablet', choose: 'They differ: keep both'},
    broughtBack: {title: 'Brought back', choose: 'The same: keep only this'},
    inBooks: 'In the books now',
    deleted: 'No slip',
    sides: 'Debit {{debit}}, credit {{credit}}',
    noInvoice: 'No invoice',
    total: 'Total {{total}} · Images: {{images}}',
    corrects:
      'The firm has accepted its copy, so that stays. New slips cancel it and book this instead; send them next.',
  },
  problem: {
    codeMissing: 'Enter the invite code that your firm gave you',
    nothingToSend: 'There are no unsent slips in this period',
    fileMissing:
      'A receipt file is missing from this device. Unlink it from the slip, or add it again',
    overtaken:
      'Stopped, because slips that this tablet lacked came in from the firm. Check the list, then send again',
    lost: 'The firm’s server has lost this batch. Check the list, then send again',
    monthDamaged: 'Some of its slips are in a damaged month and cannot be read',
    returnedDamaged:
      'Slips in a damaged month cannot be sent again ({{n}}). Tell your firm, or restore a backup from before the damage',
    catchingUp:
      'Slips are coming in from the firm. Send when that has finished',
    underReview:
      'The firm is reviewing its copy. Choose this once they have returned or accepted the batch',
    alreadyCorrected:
      'The firm’s copy has been reversed already. Use the firm’s, and edit the slip that corrects it',
    mayHaveArrived:
      'The firm may already have this batch. It can be cancelled only when the server answers',
    arrived: 'Too late to cancel: the firm already has this batch',
  },
};

export const ja: typeof en = {
  yourFirm: '会計事務所との連携',
  status: {none: '未連携', pending: '確認中', linked: '連携済み'},
  intro:
    '会計事務所と連携すると、伝票を証憑と一緒に送信でき、事務所が用意した摘要のガイド入力も使えます。',
  ended:
    '{{firm}}が連携を解除しました。もう一度連携するには招待コードを入力してください。',
  pendingCode: '招待コード {{code}} は、サーバーにつながり次第確認します。',
  link: '連携する',
  enterCode: '招待コードを入力',
  signInToSend: '伝票の送信と結果の確認には、ログインが必要です。',
  waiting: '接続を待っています',
  refresh: '更新',
  send: '送信',
  sendTitle: '会計事務所へ送信',
  sendTo: '{{firm}}へ送信',
  unsent: '未送信の伝票 {{n}}件',
  allSent: '送信する伝票はありません',
  onlyPaused: '下の送信分のほかに、送信する伝票はありません',
  counts: '伝票 {{slips}}件・証憑 {{images}}件・{{total}}',
  noneInPeriod: 'この期間に未送信の伝票はありません。期間を変えてください。',
  draftsLeftOut:
    '下書き{{n}}件は送信されません。送信するには先に保存してください。',
  changesLeftOut:
    '未保存の変更がある伝票が{{n}}件あります。最後に保存した内容で送信されます。',
  readOnlyAfter: '送信した伝票は、差し戻されるまで変更できません。',
  history: '送信履歴',
  noHistory: 'まだ何も送信していません。',
  earlier: '以前の履歴を表示',
  batch: {
    queued: '送信待ち',
    uploading: '送信中',
    submitted: '送信済',
    accepted: '受理済',
    returned: '差戻し',
    failed: '送信失敗',
  },
  progress: '証憑 {{done}} / {{total}}件',
  cancelBatch: '送信を取り消す',
  note: '会計事務所から: {{note}}',
  stillUnsent: '伝票は未送信に戻っています。',
  openSlip: '{{slip}} を開く',
  paused: {restored: '送信保留', lost: '要再送信'},
  whyPaused: {
    restored:
      'バックアップの時点で送信待ちだった伝票です。その後に取り消した可能性があるため、自動では送信しません。',
    lost: 'この送信分が会計事務所のサーバーから失われています（サーバーが復元された可能性があります）。帳簿の内容は変わっていません。',
  },
  sendNow: '今すぐ送信',
  sendAgain: '再送信',
  lostBanner:
    '送信済みの伝票{{n}}件が、会計事務所のサーバーから失われています。帳簿の内容は変わっていません。',
  damagedLeftOut:
    '{{months}}の伝票は破損しているため送信できません。ほかの月は送信できます。',
  questionsLeftOut: '確認待ちの伝票は送信されません。',
  catchingUp: 'この端末にない伝票を会計事務所から取り込んでいます',
  restored: {
    signIn:
      '入力の前にログインしてください。バックアップ後に送信した伝票を会計事務所から取り込みます。',
    connect:
      '入力の前にサーバーに接続してください。バックアップ後に送信した伝票を会計事務所から取り込みます。',
    ifLinked:
      'バックアップ後に会計事務所へ送信した伝票がある場合は、入力の前に「会計事務所」タブでログインしてください。',
  },
  recovery: {
    banner: 'バックアップ後や別の端末から送信した伝票を取り込みました。',
    unfinished:
      '会計事務所からの取り込みが終わっていません。残りはつながり次第取り込むので、入力し直さないでください。',
    details: '詳細',
    title: '会計事務所から取り込んだ伝票',
    summary:
      'この帳簿に記録のない送信が{{batches}}回あり、伝票{{added}}件を帳簿に戻しました。',
    fiscalStart: {
      title: '期首月を変更しました',
      why: '送信済みの伝票は、この期首月で番号が振られています。',
    },
    lookAlikes: {
      title: '二重入力の可能性がある伝票',
      why: '取り込んだ伝票とよく似た、未送信の伝票です。1件ずつ確認してください。',
    },
    changed: {
      title: '内容が変わった伝票',
      why: '帳簿を送信時の内容に合わせました。',
    },
    removed: {
      title: '帳簿から除いた伝票',
      why: 'バックアップ後、または別の端末で削除されています。',
    },
    renumbered: {
      title: '番号を振り直した伝票',
      why: '同じ番号の伝票がすでにあったため、番号だけを変更しました。',
    },
    renumberedSlip: '{{type}} No. {{oldNumber}} → No. {{number}}',
    setAside: {
      title: '下書きを残した伝票',
      why: 'この端末の下書きは、送信した内容より古いか新しいかが分かりません。未保存の変更として残してあります。',
    },
    oldDrafts: {
      title: '古い下書きを除いた伝票',
      why: 'バックアップに、伝票を仕上げる前の下書きが残っていました。',
    },
    unplaced: {
      title: '取り込めなかった伝票',
      why: '破損した月の伝票です。破損する前のバックアップを復元すると取り込めます。',
    },
    accounts: {
      title: '取り込んだ勘定科目',
      why: '開始残高は会計事務所に送信されていません。設定で確認してください。',
    },
    added: {title: '帳簿に戻した伝票', why: 'この帳簿になかった伝票です。'},
    more: 'ほか{{n}}件',
    understood: '確認しました',
  },
  question: {
    banner:
      '内容の食い違いや重複の可能性がある伝票が{{n}}件あります。確認するまで送信されません。',
    answer: '確認する',
    title: 'どちらが正しいですか（残り{{n}}件）',
    later: 'あとで決める',
    reason: {
      changedTwice:
        'この端末と会計事務所で伝票の内容が違い、どちらが正しいか判断できません。',
      changedAndDeleted:
        'この伝票は、一方で削除され、もう一方で変更されています。',
      firmHasEarlier:
        '会計事務所には、この端末で変更または削除する前の内容が届いています。',
      leftOut:
        '差し戻されたあと、ほかの伝票と一緒に再送信されていません。削除した伝票と思われます。',
      lookAlike:
        '会計事務所から取り込んだ伝票と未送信の伝票が、重複している可能性があります（日付・金額が同じ、同じ月の定期の伝票、または同じ伝票の取消）。',
    },
    own: {title: 'この端末', choose: 'この端末の内容にする'},
    firm: {title: '会計事務所', choose: '会計事務所の内容にする'},
    leftOut: {title: '削除済み', choose: '削除したままにする'},
    putBack: {title: '差し戻し時の内容', choose: '帳簿に戻す'},
    typed: {title: 'この端末で入力', choose: '別の取引なので両方残す'},
    broughtBack: {
      title: '取り込んだ伝票',
      choose: '同じ取引なのでこちらだけ残す',
    },
    inBooks: '現在の帳簿',
    deleted: '伝票なし',
    sides: '借方 {{debit}}／貸方 {{credit}}',
    noInvoice: 'インボイスなし',
    total: '合計 {{total}}・証憑 {{images}}件',
    corrects:
      '会計事務所が受理した伝票は残し、取消と訂正の伝票を新しく作ります。次の送信で届けてください。',
  },
  problem: {
    codeMissing: '会計事務所から案内された招待コードを入力してください',
    nothingToSend: 'この期間に未送信の伝票はありません',
    fileMissing:
      '証憑ファイルがこの端末にありません。伝票から外すか、取り込み直してください',
    overtaken:
      'この端末になかった伝票を取り込んだため、送信を止めました。一覧を確認してから送信し直してください',
    lost: 'この送信分がサーバーから失われています。一覧を確認してから送信し直してください',
    monthDamaged: '破損した月の伝票が含まれていて、読み込めません',
    returnedDamaged:
      '破損した月の伝票{{n}}件は再送信できません。会計事務所に連絡するか、破損する前のバックアップを復元してください',
    catchingUp:
      '会計事務所から伝票を取り込んでいます。終わってから送信してください',
    underReview: '会計事務所が確認中です。差し戻しか受理のあとで選べます',
    alreadyCorrected:
      'この伝票は取り消し済みです。会計事務所の内容を選び、訂正の伝票を編集してください',
    mayHaveArrived:
      'すでに会計事務所に届いている可能性があります。サーバーにつながってから取り消してください',
    arrived: 'すでに会計事務所に届いているため、取り消せません',
  },
};
