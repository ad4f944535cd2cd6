export const en = {
  badge: 'Old books',
};

export const ja: typeof en = {
  badge: '旧ソフト',
};
