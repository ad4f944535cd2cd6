export const en = {
  short: 'The lines are {{amount}} short of the receipt’s total.',
  over: 'The lines are {{amount}} over the receipt’s total.',
  totalHint:
    'Type the total on the receipt. Rest then gives a line what is left.',
  restKey: 'Rest',
  nothingLeft: 'The other lines leave nothing of the receipt’s total.',
  rest: 'Rest {{amount}}',
  last: 'Last time {{amount}}',
  roundDown: 'Round down {{amount}}',
  roundUp: 'Round up {{amount}}',
  takeOff: 'Take it off line {{line}}',
  addTax: '+{{rate}}% tax',
};

export const ja: typeof en = {
  short: '明細が領収書の合計より{{amount}}少なくなっています。',
  over: '明細が領収書の合計より{{amount}}多くなっています。',
  totalHint:
    '領収書の合計を入力します。「残り」キーで、残額をその行に入れられます。',
  restKey: '残り',
  nothingLeft: 'ほかの行だけで領収書の合計に達しています。',
  rest: '残り {{amount}}',
  last: '前回 {{amount}}',
  roundDown: '切り捨て {{amount}}',
  roundUp: '切り上げ {{amount}}',
  takeOff: '{{line}}行目から差し引く',
  addTax: '+税{{rate}}%',
};
