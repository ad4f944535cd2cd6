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
  catchingUp: 'Bringing back what was sent after this backup was made',
  recovery: {
    banner: 'Slips sent after your backup have been brought back.',
    details: 'Details',
    title: 'Brought back from the firm',
    summary:
      'The firm had batches that these books did not know ({{batches}}). Slips put back into the books: {{added}}. If you have typed any of them in again, delete your copy before you send.',
    renumbered: 'New numbers',
    whyRenumbered:
      'The firm already has slips with the old numbers. Nothing else on these slips has changed.',
    renumberedSlip: '{{type}} No. {{oldNumber}} is now No. {{number}}',
    setAside: 'Changes that the firm does not have',
    whySetAside:
      'The books now show these slips as they were sent. Your version is kept beside each as unsaved changes.',
    understood: 'Understood',
  },
  problem: {
    codeMissing: 'Enter the invite code that your firm gave you',
    nothingToSend: 'There are no unsent slips in this period',
    fileMissing:
      'A receipt file is missing from this device. Unlink it from the slip, or add it again',
    overtaken:
      'Stopped, because slips sent after your backup were brought back. Check the list, then send again',
    lost: 'The server does not have this batch',
    catchingUp:
      'Slips sent after your backup are being brought back. Send when that has finished',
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
  catchingUp: 'バックアップ後に送信した伝票を取り込んでいます',
  recovery: {
    banner: 'バックアップ後に送信した伝票を取り込みました。',
    details: '詳細',
    title: '会計事務所から取り込んだ伝票',
    summary:
      'この帳簿に記録のない送信が{{batches}}回あり、伝票{{added}}件を帳簿に戻しました。同じ伝票を入力し直していた場合は、送信する前にそちらを削除してください。',
    renumbered: '番号を振り直した伝票',
    whyRenumbered:
      '同じ番号の伝票がすでに送信されていたため、番号だけを変更しました。',
    renumberedSlip: '{{type}} No. {{oldNumber}} → No. {{number}}',
    setAside: '会計事務所に届いていない変更',
    whySetAside:
      '帳簿は送信時の内容に合わせました。この端末での内容は、未保存の変更として残してあります。',
    understood: '確認しました',
  },
  problem: {
    codeMissing: '会計事務所から案内された招待コードを入力してください',
    nothingToSend: 'この期間に未送信の伝票はありません',
    fileMissing:
      '証憑ファイルがこの端末にありません。伝票から外すか、取り込み直してください',
    overtaken:
      'バックアップ後に送信した伝票を取り込んだため、送信を止めました。一覧を確認してから送信し直してください',
    lost: 'この送信分がサーバーに見つかりません',
    catchingUp:
      'バックアップ後に送信した伝票を取り込んでいます。終わってから送信してください',
    mayHaveArrived:
      'すでに会計事務所に届いている可能性があります。サーバーにつながってから取り消してください',
    arrived: 'すでに会計事務所に届いているため、取り消せません',
  },
};
