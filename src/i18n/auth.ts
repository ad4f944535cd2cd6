export const en = {
  signIn: 'Sign in',
  register: 'Register',
  signOut: 'Sign out',
  title: 'Firm sign-in',
  haveLogin: 'I have a login',
  newLogin: 'First time, with an invite code',
  address: 'Server address',
  addressHint: 'Your accounting firm gives you this, like books.example.jp',
  email: 'Email address',
  password: 'Password',
  newPasswordHint: 'Choose one of at least {{limit}} characters',
  forgotten: 'Forgotten it? Your firm can give you a new one',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  inviteCode: 'Invite code',
  expired: 'Please sign in again. Nothing on this device has been lost.',
  whySignIn: 'Needed only to link to your firm and to send slips',
  signOutMessage:
    'Your books stay on this device. Sending waits until you sign in again.',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  passwordChanged: 'Password changed',
  resetUnanswered:
    'The password may have been reset all the same. Reset it again to get one that works.',
  unlinkedClient: 'Unlinked',
  problem: {
    passwordMissing: 'Enter your password',
    booksFirst:
      'This is a bookkeeper’s login. Restore your backup first, then sign in from the Firm tab',
  },
};

export const ja: typeof en = {
  signIn: 'ログイン',
  register: '登録',
  signOut: 'ログアウト',
  title: '会計事務所へのログイン',
  haveLogin: '登録済みの方',
  newLogin: 'はじめての方（招待コード）',
  address: 'サーバーアドレス',
  addressHint: '会計事務所から案内されたアドレス（例: books.example.jp）',
  email: 'メールアドレス',
  password: 'パスワード',
  newPasswordHint: '{{limit}}文字以上で決めてください',
  forgotten: '忘れた場合は会計事務所で再発行できます',
  showPassword: 'パスワードを表示',
  hidePassword: 'パスワードを隠す',
  inviteCode: '招待コード',
  expired: 'もう一度ログインしてください。端末のデータはそのまま残っています。',
  whySignIn: '会計事務所との連携と伝票の送信にだけ必要です',
  signOutMessage:
    '帳簿はこの端末に残ります。送信は、次にログインするまで行われません。',
  changePassword: 'パスワードを変更',
  currentPassword: '現在のパスワード',
  newPassword: '新しいパスワード',
  passwordChanged: 'パスワードを変更しました',
  resetUnanswered:
    'パスワードはすでに変更されている可能性があります。もう一度再発行してください。',
  unlinkedClient: '連携解除済み',
  problem: {
    passwordMissing: 'パスワードを入力してください',
    booksFirst:
      'これは顧問先用のアカウントです。先にバックアップを復元してから、「会計事務所」タブでログインしてください',
  },
};
