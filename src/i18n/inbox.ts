export const en = {
  statusLabel: 'Status',
  status: {submitted: 'Waiting', accepted: 'Accepted', returned: 'Returned'},
  allClients: 'All clients',
  client: 'Client',
  empty: {
    submitted:
      'No batches are waiting. They appear here when clients send them.',
    accepted: 'No batches have been accepted.',
    returned: 'No batches have been returned.',
  },
  received: 'Received {{day}}',
  more: 'Show more',
  previous: 'Previous slip',
  next: 'Next slip',
  position: '{{at}} of {{total}}',
  includedTax: 'Tax included {{tax}}',
  guided: 'Guided: {{name}} (version {{version}})',
  outdated: 'The description was changed after these answers.',
  noImage: 'This slip has no receipt.',
  image: 'Image {{number}}',
  images: 'Images',
  accept: 'Accept',
  acceptTitle: 'Accept this batch?',
  acceptMessage:
    'Its slips stay read-only for the client. This cannot be undone.',
  return: 'Return',
  returnTitle: 'Return this batch',
  note: 'Note to the client',
  noteHint:
    'Say which slips to correct. The whole batch becomes editable and comes back as a new one.',
  returnedWith: 'Returned: {{note}}',
  decided: {accepted: 'Batch accepted', returned: 'Batch returned'},
  noteUnsent:
    'The batch has not been returned, so the client has not seen your note.',
  hasNote: 'See note',
  cameBack: {
    title: 'The firm returned a batch',
    toCorrect: 'Slips with a note: {{n}}. Open each, correct it and save.',
    all: 'All returned slips ({{n}})',
    send: 'Send again',
  },
};

export const ja: typeof en = {
  statusLabel: '状態',
  status: {submitted: '確認待ち', accepted: '受理済', returned: '差戻し'},
  allClients: 'すべての顧問先',
  client: '顧問先',
  empty: {
    submitted:
      '確認待ちの伝票はありません。顧問先が送信すると、ここに表示されます。',
    accepted: '受理した伝票はありません。',
    returned: '差し戻した伝票はありません。',
  },
  received: '{{day}} 受信',
  more: 'さらに表示',
  previous: '前の伝票',
  next: '次の伝票',
  position: '{{at}} / {{total}}',
  includedTax: '内消費税 {{tax}}',
  guided: 'ガイド入力: {{name}}（第{{version}}版）',
  outdated: '回答のあとで摘要が書き換えられています。',
  noImage: 'この伝票に証憑はありません。',
  image: '証憑 {{number}}',
  images: '証憑',
  accept: '受理',
  acceptTitle: '受理しますか？',
  acceptMessage:
    '顧問先はこれらの伝票を変更できなくなります。この操作は取り消せません。',
  return: '差し戻す',
  returnTitle: '差し戻し',
  note: '顧問先へのコメント',
  noteHint:
    '修正してほしい伝票を書いてください。この送信分の伝票はすべて編集可能に戻り、あらためて送信されます。',
  returnedWith: '差戻しの理由: {{note}}',
  decided: {accepted: '受理しました', returned: '差し戻しました'},
  noteUnsent: 'まだ差し戻していないため、コメントは顧問先に届いていません。',
  hasNote: '要確認',
  cameBack: {
    title: '会計事務所から差し戻されました',
    toCorrect:
      'コメントのある伝票が{{n}}枚あります。開いて修正し、保存してください。',
    all: '差戻しの伝票（{{n}}枚）',
    send: '再送信',
  },
};
