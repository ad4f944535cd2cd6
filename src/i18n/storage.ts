export const en = {
  recoveryTitle: 'The books could not be opened',
  untouched: 'Nothing has been changed or erased.',
  resetSettings: 'Reset the settings and open the books',
  problem: {
    settingsCorrupt:
      'The books are sound, but this device’s settings (language, dark mode, sign-in) are damaged',
    readFailed: 'The device’s storage could not be read ({{detail}})',
    writeFailed:
      'Not saved: the device’s storage refused the write. Free some space and try again ({{detail}})',
    slow: 'Reading the books is taking longer than it should',
    corrupt: 'Part of the stored books is damaged ({{key}})',
    newer:
      'These books were saved by a newer version. Update the app to open them',
    openElsewhere:
      'These books are open in another tab. Close that tab, then try again',
    notOpen: 'The books are not open',
    businessExists: 'This device already holds a business',
  },
};

export const ja: typeof en = {
  recoveryTitle: '帳簿を開けませんでした',
  untouched: 'データは変更も消去もしていません。',
  resetSettings: '設定を初期化して帳簿を開く',
  problem: {
    settingsCorrupt:
      '帳簿は無事ですが、この端末の設定（言語・ダークモード・ログイン）が壊れています',
    readFailed: '端末の保存領域を読み込めませんでした（{{detail}}）',
    writeFailed:
      '保存できませんでした。端末の空き容量を確かめて、もう一度お試しください（{{detail}}）',
    slow: '帳簿の読み込みに時間がかかっています',
    corrupt: '保存された帳簿の一部が壊れています（{{key}}）',
    newer: '新しいバージョンで保存された帳簿です。アプリを更新してください',
    openElsewhere:
      'この帳簿は別のタブで開いています。そのタブを閉じてから再試行してください',
    notOpen: '帳簿が開いていません',
    businessExists: 'この端末にはすでに事業者が登録されています',
  },
};
