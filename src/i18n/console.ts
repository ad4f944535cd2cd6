export const en = {
  title: 'Firm console',
  tabs: {inbox: 'Inbox', templates: 'Templates', clients: 'Clients'},
  inviteCode: 'Invite code',
  inviteHelp:
    'A client enters this code, with the server address {{address}}, on the app’s Firm tab.',
  share: 'Share',
  copied: 'Invitation copied',
  invitation:
    '{{firm}} invites you to Bookkeeping Voucher. Open the Firm tab and enter:\nServer address: {{address}}\nInvite code: {{code}}',
  changeCode: 'Change code',
  changeCodeTitle: 'Change the invite code?',
  changeCodeMessage:
    'The present code stops working at once. Clients who have linked stay linked.',
  searchClients: 'Search clients',
  noClients: 'No clients yet. Share the invite code to link the first.',
  noMatch: 'No client matches. Try part of a name or an email address.',
  waiting: '{{number}} waiting',
  lastSent: 'Last sent {{day}}',
  neverSent: 'Nothing sent yet',
  yearEnd: 'Year ends in {{month}}',
  showBatches: 'Show their batches',
  only: 'Only from {{name}}',
  showAll: 'Show all',
  resetPassword: 'Reset password',
  resetTitle: 'Reset the password of {{name}}?',
  resetMessage:
    'They are signed out on every device, and you get a new password to pass on. Their books are not touched.',
  newPassword: 'New password',
  newPasswordHelp:
    'For {{email}}. It is shown only this once, so pass it on now.',
  passwordCopied: 'Password copied',
  unlink: 'Unlink',
  unlinkTitle: 'Unlink {{name}}?',
  unlinkMessage:
    'They can no longer send slips or use your templates. You keep what they have sent. To stop them linking again, change the invite code too.',
  unlinked: '{{name}} unlinked',
};

export const ja: typeof en = {
  title: '事務所コンソール',
  tabs: {inbox: '受信箱', templates: 'テンプレート', clients: '顧問先'},
  inviteCode: '招待コード',
  inviteHelp:
    '顧問先は、アプリの「会計事務所」タブでサーバーアドレス（{{address}}）とこのコードを入力します。',
  share: '共有',
  copied: '招待文をコピーしました',
  invitation:
    '{{firm}}から「会計伝票」へのご招待です。アプリの「会計事務所」タブで次を入力してください。\nサーバーアドレス: {{address}}\n招待コード: {{code}}',
  changeCode: 'コードを変更',
  changeCodeTitle: '招待コードを変更しますか？',
  changeCodeMessage:
    '現在のコードはすぐに使えなくなります。連携済みの顧問先には影響しません。',
  searchClients: '顧問先を検索',
  noClients: '顧問先はまだありません。招待コードを共有してください。',
  noMatch:
    '該当する顧問先がありません。名前やメールアドレスの一部で検索できます。',
  waiting: '確認待ち {{number}}件',
  lastSent: '最終送信 {{day}}',
  neverSent: '送信なし',
  yearEnd: '{{month}}決算',
  showBatches: '受信した伝票を見る',
  only: '{{name}}のみ表示中',
  showAll: 'すべて表示',
  resetPassword: 'パスワードを再発行',
  resetTitle: '{{name}}のパスワードを再発行しますか？',
  resetMessage:
    'すべての端末でログアウトされ、新しいパスワードがここに表示されます。帳簿には影響しません。',
  newPassword: '新しいパスワード',
  newPasswordHelp:
    '{{email}} のパスワードです。表示は今回限りですので、すぐに伝えてください。',
  passwordCopied: 'パスワードをコピーしました',
  unlink: '連携を解除',
  unlinkTitle: '{{name}}との連携を解除しますか？',
  unlinkMessage:
    '伝票の送信とテンプレートの利用ができなくなります。受信済みの伝票は残ります。再連携を防ぐには、招待コードも変更してください。',
  unlinked: '{{name}}との連携を解除しました',
};
