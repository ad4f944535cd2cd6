export const en = {
  camera: 'Camera',
  shutter: 'Take photo',
  problem: {
    full: 'The device is out of space. Free some, then try again',
    missing: 'A file is missing from this device ({{path}})',
    unreadable:
      'The file could not be read. If it is on a cloud drive, download it first ({{detail}})',
    notSaved:
      'The file could not be saved there. Choose another place ({{detail}})',
    cannotPrint: 'Printing failed. You can still save a PDF ({{detail}})',
  },
};

export const ja: typeof en = {
  camera: 'カメラ',
  shutter: '撮影する',
  problem: {
    full: '端末の空き容量が足りません。空きを作ってからやり直してください',
    missing: 'この端末にファイルが見つかりません（{{path}}）',
    unreadable:
      'ファイルを読み込めませんでした。クラウド上のファイルは先にダウンロードしてください（{{detail}}）',
    notSaved:
      'その場所には保存できませんでした。別の場所を選んでください（{{detail}}）',
    cannotPrint:
      '印刷できませんでした。PDFとして保存することはできます（{{detail}}）',
  },
};
