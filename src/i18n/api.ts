export const en = {
  problem: {
    addressMissing: 'Enter the server address that your firm gave you',
    addressInvalid:
      'This is not a server address. It looks like books.example.jp',
    addressInsecure:
      'The address must start with https://, so that your password and books travel encrypted',
    unreachable:
      'The server did not answer. Check the connection and the server address',
    timeout: 'The server took too long to answer. Try again',
    notOurServer:
      'Something other than a Bookkeeping Voucher server answered ({{status}}). Check the server address',
    serverError: 'The server has a problem. Try again in a while',
    diskFull: 'The server’s disk is full. Contact your firm',
    serverOutdated:
      'This app needs a newer version of the firm’s server. Ask whoever runs the server to upgrade it',
    batchesUnseen: 'Another tablet has just sent slips from these books',
    cancelled: 'Cancelled',
    malformed: 'The server could not read the request: {{detail}}',
    tooLarge: 'This is larger than the server accepts',
    notFound: 'The server does not have this',
    tooManyAttempts: 'Too many attempts. Try again in {{minutes}} min',
    signInNeeded: 'Please sign in again',
    wrongLogin: 'The email address or password is wrong',
    wrongPassword: 'The current password is wrong',
    wrongRole: 'This login is not allowed to do that',
    emailInvalid: 'Enter an email address, like name@example.jp',
    emailTaken: 'This email address is already registered. Sign in with it',
    passwordTooShort: 'The password needs at least {{limit}} characters',
    passwordTooLong: 'The password can have at most {{limit}} characters',
    codeUnknown: 'Code not recognised',
    notLinked: 'This business is not linked to a firm. Enter an invite code',
    otherBooks:
      'This login belongs to other books. Sign in with the login for these books, or register a new one',
    booksTaken:
      'These books belong to another login. Sign in with that one. The firm that you last linked to can tell you its email address and reset its password',
    alreadyLinked:
      'This business is linked to {{firm}}. Ask them to unlink it first',
    accountUnknown: 'No linked client has this account. Choose another',
    tooManyAccounts: 'A business can add at most {{limit}} accounts',
    tooManyTemplates:
      'A firm can publish at most {{limit}} templates. Withdraw one first',
    templateConflict:
      'Someone else has changed or withdrawn this template since you opened it',
    mediaType: 'A receipt file is not an image or PDF of the stated type',
    mediaDamaged: 'A receipt file no longer matches the one that was saved',
    mediaMissing:
      'A receipt of slip No. {{slipNumber}} ({{slipDate}}) has not reached the server. Send again',
    storageFull:
      'The storage for this business on the server is full. Contact your firm',
    slipRepeated:
      'Slip No. {{slipNumber}} ({{slipDate}}) is in the batch twice',
    slipOutsidePeriod:
      'Slip No. {{slipNumber}} ({{slipDate}}) is outside the period',
    slipAlreadySent:
      'The firm already has slip No. {{slipNumber}} ({{slipDate}})',
    batchChanged: 'The firm already has this batch with other slips in it',
    batchCancelled: 'This batch was cancelled',
    alreadyDecided: 'This batch has already been accepted or returned',
    noteMissing: 'Write a note that tells the client what to correct',
    noteTooLong: 'The note can have at most {{limit}} characters',
  },
};

export const ja: typeof en = {
  problem: {
    addressMissing:
      '会計事務所から案内されたサーバーアドレスを入力してください',
    addressInvalid:
      'サーバーアドレスの形式が正しくありません（例: books.example.jp）',
    addressInsecure:
      'パスワードと帳簿を暗号化して送るため、https:// で始まるアドレスを入力してください',
    unreachable:
      'サーバーに接続できません。通信状態とサーバーアドレスを確認してください',
    timeout: 'サーバーから応答がありません。もう一度お試しください',
    notOurServer:
      'このアプリのサーバー以外から応答がありました（{{status}}）。サーバーアドレスを確認してください',
    serverError: 'サーバーで問題が発生しました。しばらくしてからお試しください',
    diskFull: 'サーバーのディスクがいっぱいです。会計事務所にご連絡ください',
    serverOutdated:
      '会計事務所のサーバーが古いため、このアプリからは送信できません。サーバーの管理者に更新を依頼してください',
    batchesUnseen: '別の端末から、この帳簿の伝票が送信されました',
    cancelled: '中止しました',
    malformed: 'サーバーが送信内容を読み取れませんでした: {{detail}}',
    tooLarge: 'サーバーの上限サイズを超えています',
    notFound: 'サーバーに見つかりません',
    tooManyAttempts:
      '試行回数が多すぎます。{{minutes}}分後にもう一度お試しください',
    signInNeeded: 'もう一度ログインしてください',
    wrongLogin: 'メールアドレスまたはパスワードが違います',
    wrongPassword: '現在のパスワードが違います',
    wrongRole: 'このアカウントではこの操作はできません',
    emailInvalid: 'メールアドレスを入力してください（例: name@example.jp）',
    emailTaken: 'このメールアドレスは登録済みです。ログインしてください',
    passwordTooShort: 'パスワードは{{limit}}文字以上にしてください',
    passwordTooLong: 'パスワードは{{limit}}文字以内にしてください',
    codeUnknown: '招待コードが見つかりません',
    notLinked: '会計事務所と連携していません。招待コードを入力してください',
    otherBooks:
      'このアカウントは別の帳簿で使われています。この帳簿のアカウントでログインするか、新しく登録してください',
    booksTaken:
      'この帳簿は別のアカウントで連携されています。そのアカウントでログインしてください（メールアドレスの確認とパスワードの再発行は、最後に連携した会計事務所でできます）',
    alreadyLinked:
      'すでに{{firm}}と連携しています。先に連携の解除を依頼してください',
    accountUnknown:
      'この勘定科目を使っている顧問先がありません。別の科目を選んでください',
    tooManyAccounts: '追加できる勘定科目は{{limit}}件までです',
    tooManyTemplates:
      '公開できるテンプレートは{{limit}}件までです。不要なものを取り下げてください',
    templateConflict:
      '編集中に、ほかの担当者がこのテンプレートを変更または取り下げました',
    mediaType: '証憑ファイルの形式が正しくありません（画像またはPDFのみ）',
    mediaDamaged: '証憑ファイルの内容が保存時と一致しません',
    mediaMissing:
      '伝票 No. {{slipNumber}}（{{slipDate}}）の証憑がサーバーに届いていません。もう一度送信してください',
    storageFull: 'サーバーの保存容量がいっぱいです。会計事務所にご連絡ください',
    slipRepeated: '伝票 No. {{slipNumber}}（{{slipDate}}）が重複しています',
    slipOutsidePeriod:
      '伝票 No. {{slipNumber}}（{{slipDate}}）は対象期間外です',
    slipAlreadySent: '伝票 No. {{slipNumber}}（{{slipDate}}）は送信済みです',
    batchChanged: 'この送信分は、別の内容ですでに会計事務所に届いています',
    batchCancelled: 'この送信は取り消されています',
    alreadyDecided: 'この送信分はすでに受理済みか、差戻し済みです',
    noteMissing: '修正してほしい内容を入力してください',
    noteTooLong: 'コメントは{{limit}}文字以内にしてください',
  },
};
