export const en = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  rotate: 'Rotate',
  fit: '{{percent}}%, fit to frame',
  page: 'Page {{page}} of {{pages}}',
  cannotShow: 'This file cannot be shown. It may be damaged or need a password',
};

export const ja: typeof en = {
  zoomIn: '拡大',
  zoomOut: '縮小',
  rotate: '回転',
  fit: '{{percent}}%、枠に合わせる',
  page: '{{pages}}ページ中 {{page}}ページ目',
  cannotShow:
    'このファイルは表示できません。壊れているか、パスワードが必要な可能性があります',
};
