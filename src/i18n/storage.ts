export const en = {
  recoveryTitle: 'The books could not be opened',
  untouched: 'Nothing has been changed or erased.',
  upgrading: 'Updating the books for this version',
  upgradeIsSafe:
    'This happens once. If it is interrupted, nothing is lost and it starts again.',
  resetSettings: 'Reset the settings and open the books',
  problem: {
    settingsCorrupt:
      'The books are sound, but this device’s settings (language, dark mode, sign-in) are damaged',
    readFailed: 'The device’s storage could not be read ({{detail}})',
    writeFailed:
      'Not saved: the device’s storage refused the write. Free some space and try again ({{detail}})',
    upgradeFailed:
      'Updating the books for this version needs as much free space again as the slips take. Free some space, without removing this app, and try again ({{detail}})',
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
  upgrading: '帳簿を更新しています',
  upgradeIsSafe:
    '新しいバージョンに合わせる、初回だけの作業です。途中で止まってもデータは失われず、次回やり直します。',
  resetSettings: '設定を初期化して帳簿を開く',
  problem: {
    settingsCorrupt:
      '帳簿は無事ですが、この端末の設定（言語・ダークモード・ログイン）が壊れています',
    readFailed: '端末の保存領域を読み込めませんでした（{{detail}}）',
    writeFailed:
      '保存できませんでした。端末の空き容量を確かめて、もう一度お試しください（{{detail}}）',
    upgradeFailed:
      '帳簿の更新には、伝票のデータと同じだけの空き容量が必要です。このアプリは削除せずに空き容量を増やして、再試行してください（{{detail}}）',
    slow: '帳簿の読み込みに時間がかかっています',
    corrupt: '保存された帳簿の一部が壊れています（{{key}}）',
    newer: '新しいバージョンで保存された帳簿です。アプリを更新してください',
    openElsewhere:
      'この帳簿は別のタブで開いています。そのタブを閉じてから再試行してください',
    notOpen: '帳簿が開いていません',
    businessExists: 'この端末にはすでに事業者が登録されています',
  },
};
