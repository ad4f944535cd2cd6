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
  problem: {
    codeMissing: 'Enter the invite code that your firm gave you',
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
  problem: {
    codeMissing: '会計事務所から案内された招待コードを入力してください',
  },
};
