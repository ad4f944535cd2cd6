export const en = {
  title: 'Firm console',
  tabs: {
    inbox: 'Inbox',
    templates: 'Templates',
    phrases: 'Phrases',
    clients: 'Clients',
  },
  phrases: {
    empty:
      'Phrases that you publish here appear in every client’s description list, marked as the firm’s.',
    forAccount: 'Add for an account',
    forAnyAccount: 'Add for any account',
    anyAccount: 'Any account',
    lines: 'Phrases, one to a line',
    linesHint:
      'A reading for searching can follow a bar: 電車代 | でんしゃだい',
    published: 'Phrases published',
  },
  upgrade: {
    offer: 'Starter templates with a new version: {{number}}',
    see: 'Review',
    title: 'New starter templates',
    help: 'The new versions set the tax and the invoice mark from the answers, check amounts, and mark slips that lack answers. No tax accountant has reviewed them, so try each one first.',
    replaces: 'Replaces the present version, which you have not edited',
    beside:
      'You have edited this one. It stays, and the new version is added beside it',
    done: 'New versions published: {{number}}',
  },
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
  tabs: {
    inbox: '受信箱',
    templates: 'テンプレート',
    phrases: '定型文',
    clients: '顧問先',
  },
  phrases: {
    empty:
      'ここで公開した定型文は、事務所の定型文として顧問先の摘要一覧に表示されます。',
    forAccount: '科目別に追加',
    forAnyAccount: '全科目共通で追加',
    anyAccount: '全科目共通',
    lines: '定型文（1行に1つ）',
    linesHint: '縦線のあとに検索用の読みを書けます。例: 電車代 | でんしゃだい',
    published: '定型文を公開しました',
  },
  upgrade: {
    offer: '標準テンプレート{{number}}件に新しい版があります',
    see: '確認する',
    title: '標準テンプレートの新しい版',
    help: '新しい版は、回答から税区分とインボイスの有無を設定し、金額をチェックし、未回答の伝票に印を付けます。税理士の確認は受けていないため、公開前にお試しください。',
    replaces: '未編集のため、現在の版を置き換えます',
    beside: '編集済みのため、そのまま残して新しい版を別に追加します',
    done: '新しい版を{{number}}件公開しました',
  },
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
