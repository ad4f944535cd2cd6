import {findAccounts} from '@/domain/chart/accountSearch';
import {defaultChart, everyDefaultAccount} from '@/domain/chart/defaultChart';
import {newAccount} from '@/domain/chart/editing';
import {matchAccount} from '@/domain/chart/matchAccount';
import {starterPhrases} from '@/domain/chart/starterPhrases';
import {entriesIn, everydayWords} from '@/domain/everydayWords/dictionary';
import {GOODS} from '@/domain/everydayWords/goods';
import {fullReading, knownReading} from '@/domain/everydayWords/knownReading';
import {MONEY} from '@/domain/everydayWords/money';
import {PEOPLE} from '@/domain/everydayWords/people';
import {RUNNING_COSTS} from '@/domain/everydayWords/runningCosts';
import {startBooks} from '@/domain/setup';
import {guessAccounts} from '@/domain/suggestions/accounts';
import {guessTax} from '@/domain/suggestions/lineGuesses';
import {account} from '~/support/books/seeds';
import {paid, situationAfter} from '../suggestions/support';

const GROUPS = [GOODS, MONEY, PEOPLE, RUNNING_COSTS].flat();

test('each word is listed once, has a reading if it has kanji, and names real accounts', () => {
  const words = GROUPS.flatMap(group => entriesIn(group.words)).map(
    each => each.word,
  );
  expect(words.filter((word, at) => words.indexOf(word) !== at)).toEqual([]);
  expect(
    everydayWords().filter(({word, reading}) =>
      reading ? !/^[ぁ-んー]+$/.test(reading) : /\p{Script=Han}/u.test(word),
    ),
  ).toEqual([]);
  const codes = ['bank', ...everyDefaultAccount().map(each => each.code)];
  expect(
    GROUPS.flatMap(group => group.accounts.split(/[ |]/)).filter(
      code => !codes.includes(code),
    ),
  ).toEqual([]);
});

const found = (typed, accounts = defaultChart('corporation')) =>
  findAccounts(accounts, typed).map(each =>
    [each.account.code, each.word].join(' ').trim(),
  );

test.each([
  ['源泉', '315 源泉'],
  ['げんせん', '315 源泉'],
  ['gensen', '315 源泉'],
  ['社会保険', '716 社会保険'],
  ['住民税', '315 住民税'],
  ['カード', '312 カード'],
  ['ＥＴＣ', '726 ETC'],
  ['ｶﾞｿﾘ', '736 ガソリン'],
  ['12月分 電気料金', '732 電気'],
  ['接待交際費', '724 接待交際費'],
  ['家賃', '737'],
])('“%s” finds %s first', (typed, first) => {
  expect(found(typed)[0]).toBe(first);
});

test('a sole proprietor’s words lead to that chart’s accounts', () => {
  const first = typed => found(typed, defaultChart('sole'))[0].slice(0, 3);
  expect(['国民年金', 'ボーナス', '文房具', '借り入れ'].map(first)).toEqual([
    '291',
    '712',
    '728',
    '322',
  ]);
});

test('a bank named in Setup is still 普通預金, and is found by the reading of its name', () => {
  const banks = ['三井住友銀行', '城南信用金庫'].map(name => ({
    name,
    balance: 0,
  }));
  const {accounts} = startBooks(
    {
      name: '店',
      entityType: 'sole',
      fiscalStartMonth: 1,
      cash: 0,
      pettyCash: 0,
      banks,
    },
    'ja',
    '2027-01-06T00:00:00.000Z',
  );
  expect(found('普通預金', accounts).slice(0, 2)).toEqual([
    '121 普通預金',
    '122 普通預金',
  ]);
  expect([found('みつい', accounts)[0], found('jounan', accounts)[0]]).toEqual([
    '121',
    '122',
  ]);
});

test('a text without a reading is read by the words that the app knows', () => {
  expect(['電車代', '東京商工会議所', '珊瑚'].map(knownReading)).toEqual([
    'でんしゃだい',
    'とうきょうしょうこうかいぎしょ',
    '',
  ]);
});

test('every built-in phrase has a whole reading, also where it was stored without one', () => {
  expect(starterPhrases('ja').filter(({text}) => !fullReading(text))).toEqual(
    [],
  );
});

function guessed(description, slips = [], type = 'payment', documents = {}) {
  const situation = situationAfter(slips, type, {description}, documents);
  const side = type === 'receipt' ? 'credit' : 'debit';
  const first = guessAccounts(situation, side)[0]?.account;
  const line = {...situation.line, [`${side}AccountId`]: first?.id};
  return [first?.code, guessTax({...situation, line})].join(' ').trim();
}

test.each([
  ['山田様 ご香典', '724 outOfScope'],
  ['従業員 結婚祝い金', '717 outOfScope'],
  ['日経新聞 1月分', '733 reduced8'],
  ['日経新聞 電子版', '733 taxable10'],
  ['新聞折込チラシ', '723'],
  ['手土産 お菓子', '724 reduced8'],
  ['お歳暮 ビール', '724 taxable10'],
  ['お中元 商品券', '724 exempt'],
  ['会議用のお弁当', '725 reduced8'],
  ['コンビニで切手を購入', '727'],
  ['Amazon 本代', '733'],
  ['打合せ 電車代', '726'],
  ['エアコン修理', '731'],
  ['家賃 振込手数料', '735'],
  ['ﾌﾘｺﾐﾃｽｳﾘﾖｳ', '735'],
  ['でんしゃだい', '726'],
  ['社宅 家賃', '737 exempt'],
  ['修理 パソコン', '731'],
  ['ドメイン更新料', '727'],
  ['森林環境税', '741'],
  ['軽自動車税', '741'],
  ['バスタオル', '728'],
  ['Taxi to the airport', '726'],
  ['日本 3本 auto ジャパン', ''],
])('a new business’s “%s” is %s', (description, guess) => {
  expect(guessed(description)).toBe(guess);
});

test('money coming in is not taken for an expense', () => {
  const texts = ['利息', '持続化補助金', '売掛金の入金', '電気代'];
  expect(texts.map(text => guessed(text, [], 'receipt'))).toEqual([
    '811',
    '812 outOfScope',
    '151',
    '',
  ]);
});

test('the business’s own habit beats a word, and a word beats a chance likeness', () => {
  const slips = () => [
    paid('2026-12-01', 726, 'ガソリン代'),
    paid('2026-12-02', 725, '山田商事 打合せ'),
  ];
  expect(guessed('ガソリン 出光 横浜北店', slips())).toBe('726');
  expect(guessed('山田商事 香典', slips())).toBe('724 outOfScope');
  expect(guessed('切手代', slips())).toBe('727');
});

test('an account that the user added for the purpose comes first', () => {
  const chart = defaultChart('corporation');
  const accounts = [
    ...chart,
    {...newAccount(chart, 'expense'), name: '研修費'},
  ];
  expect(guessed('簿記セミナー', [], 'payment', {accounts})).toBe('751');
});

test.each([
  ['売上', 511],
  ['仕入', 612],
  ['交際費', 724],
  ['給与手当', 712],
  ['ｶﾞｿﾘﾝ', 736],
  ['社会保険料', undefined],
  ['電話加入権', undefined],
  ['', undefined],
])('another program’s “%s” is account %s', (name, code) => {
  expect(matchAccount({accounts: defaultChart('sole')}, name)?.id).toBe(
    code && account(code),
  );
});
