import {defaultAccountId} from '../chart/defaultChart';
import type {ChoiceRule, Question, TemplateContent} from './template';

type More = Partial<Question>;

const text = (
  prompt: string,
  englishPrompt: string,
  more?: More,
): Question => ({prompt, englishPrompt, kind: 'text', choices: [], ...more});

const count = (prompt: string, englishPrompt: string, more?: More): Question =>
  text(prompt, englishPrompt, {kind: 'number', whole: true, min: 1, ...more});

const oneOf = (
  prompt: string,
  englishPrompt: string,
  choiceRules: ChoiceRule[],
  more?: More,
): Question =>
  text(prompt, englishPrompt, {
    kind: 'choice',
    choices: choiceRules.map(rule => rule.choice),
    choiceRules,
    ...more,
  });

const choice = (
  label: string,
  englishLabel: string,
  more?: Partial<ChoiceRule>,
): ChoiceRule => ({choice: label, englishLabel, ...more});

const EACH_TIME = {eachTime: true};
const STANDARD = {taxCategory: 'taxable10'} as const;
const EXEMPT = {taxCategory: 'exempt'} as const;
const OUT_OF_SCOPE = {taxCategory: 'outOfScope'} as const;

const OUTSIDERS = [
  choice('得意先', 'Customer'),
  choice('仕入先', 'Supplier'),
  choice('見込客', 'Prospect'),
];
const OTHER = choice('その他', 'Other');

const relationship = (last: ChoiceRule): Question =>
  oneOf(
    '相手とはどんな関係ですか？',
    'How do you know them?',
    [...OUTSIDERS, last],
    EACH_TIME,
  );

const HEAD_COUNT = count(
  '全部で何人でしたか？',
  'How many people were there?',
  {
    ...EACH_TIME,
    max: 999,
    help: '自社の人も数えます',
    englishHelp: 'Count your own people too',
  },
);

const foodOrNot = (more?: More): Question =>
  oneOf(
    '品物は食品ですか？',
    'Was it food?',
    [
      choice('食品(軽減)', 'Food or soft drinks', {taxCategory: 'reduced8'}),
      choice('酒類', 'Alcohol', STANDARD),
      choice('食品以外', 'Not food', {...STANDARD, prints: ''}),
    ],
    {
      help: '両方あるときは、税率ごとに行を分けます',
      englishHelp: 'For a mix, write one line for each rate',
      ...more,
    },
  );

const invoice = (more?: More): Question =>
  oneOf(
    '領収書に登録番号はありますか？',
    'Does the receipt have a registration number?',
    [
      choice('インボイスあり', 'Yes', {noInvoice: false}),
      choice('インボイスなし', 'No', {noInvoice: true}),
    ],
    {
      unprinted: true,
      help: '「T」で始まる13桁の番号です',
      englishHelp: 'It is a T and 13 digits',
      ...more,
    },
  );

const MEETING: TemplateContent = {
  accountId: defaultAccountId('725'),
  name: '会議・打合せ',
  englishName: 'Meeting',
  questions: [
    text('どこで打ち合わせましたか？', 'Where did you meet?'),
    text('相手は誰ですか？', 'Who did you meet?', {
      ...EACH_TIME,
      help: '会社名と氏名',
      englishHelp: 'Company and name',
    }),
    relationship(choice('社内', 'Colleague')),
    HEAD_COUNT,
    text('何の打合せでしたか？', 'What was it about?', {
      ...EACH_TIME,
      optional: true,
    }),
  ],
  pattern: '{1} {2}({3}) 計{4}名 {5}',
  checks: [
    {
      per: 4,
      limit: 10_000,
      when: {question: 3, choices: OUTSIDERS.map(rule => rule.choice)},
      message: '1人10,000円を超える飲食は、法人では交際費になります。',
      englishMessage:
        'For a company, a meal above 10,000 yen a head is entertainment.',
      accountId: defaultAccountId('724'),
    },
  ],
  requiredFrom: 0,
};

const DINING: TemplateContent = {
  accountId: defaultAccountId('724'),
  name: '接待飲食',
  englishName: 'Dining',
  questions: [
    text('どの店ですか？', 'Which restaurant was it?'),
    text('店はどこにありますか？', 'Where is the restaurant?', {
      unprinted: true,
      optional: true,
      help: '領収書に住所があれば省けます',
      englishHelp: 'Skip this if the receipt shows the address',
    }),
    text('誰を招きましたか？', 'Who were the guests?', {
      ...EACH_TIME,
      help: '会社名と氏名',
      englishHelp: 'Company and names',
    }),
    relationship(OTHER),
    HEAD_COUNT,
    invoice(),
  ],
  pattern: '飲食 計{5}名(1人{÷5}円) {3}({4}) {1}',
  checks: [
    {
      per: 5,
      limit: 10_000,
      message: '1人10,000円を超えるため、法人では交際費から除けません。',
      englishMessage:
        'Above 10,000 yen a head, a company cannot leave this out of entertainment.',
    },
  ],
  requiredFrom: 0,
};

const GOODS = {question: 1, choices: ['手土産', '中元', '歳暮']};

const GIFTS: TemplateContent = {
  accountId: defaultAccountId('724'),
  name: '贈答・慶弔',
  englishName: 'Gifts',
  questions: [
    oneOf('何を贈りましたか？', 'What kind of gift was it?', [
      choice('手土産', 'Visiting gift'),
      choice('中元', 'Summer gift'),
      choice('歳暮', 'Year-end gift'),
      choice('祝金', 'Cash for a celebration', OUT_OF_SCOPE),
      choice('香典', 'Condolence money', OUT_OF_SCOPE),
      choice('商品券', 'Gift voucher', EXEMPT),
    ]),
    text('誰に贈りましたか？', 'Who was it for?', EACH_TIME),
    relationship(OTHER),
    text('どの店で何を買いましたか？', 'What did you buy, and where?', {
      when: GOODS,
    }),
    foodOrNot({when: GOODS}),
    invoice({when: GOODS}),
  ],
  pattern: '{1} {2}({3}) {4} {5}',
  requiredFrom: 0,
};

const PURPOSE = text('用件は何でしたか？', 'What was the trip for?', {
  ...EACH_TIME,
  optional: true,
});

const FARES: TemplateContent = {
  accountId: defaultAccountId('726'),
  name: '電車・バス・船(3万円未満)',
  englishName: 'Train, bus or ferry under 30,000 yen',
  questions: [
    text('どの会社の便に乗りましたか？', 'Which operator did you use?'),
    text('どこから乗りましたか？', 'Where did you start?'),
    text('どこまで乗りましたか？', 'Where did you go?'),
    oneOf('片道ですか、往復ですか？', 'Was it one way or return?', [
      choice('片道', 'One way'),
      choice('往復', 'Return'),
    ]),
    PURPOSE,
  ],
  pattern: '公共交通機関特例 {1} {2}→{3} {4} {5}',
  checks: [
    {
      limit: 30_000,
      inclusive: true,
      message:
        '1回で30,000円以上の運賃にはインボイスが必要です。領収書を添付してください。',
      englishMessage:
        'A fare of 30,000 yen or more needs a qualified invoice. Attach the receipt.',
    },
  ],
  requiredFrom: 0,
};

const TRIP_MONEY: TemplateContent = {
  accountId: defaultAccountId('726'),
  name: '出張旅費',
  englishName: 'Trip money paid to staff',
  questions: [
    text('誰が出張しましたか？', 'Who travelled?'),
    text('行き先はどこですか？', 'Where did they go?', EACH_TIME),
    count('何日間でしたか？', 'How many days were they away?', {
      ...EACH_TIME,
      max: 366,
    }),
    oneOf('何の支給ですか？', 'What was the money for?', [
      choice('日当', 'Daily allowance'),
      choice('宿泊費', 'Lodging'),
      choice('交通費', 'Fares'),
    ]),
    PURPOSE,
  ],
  pattern: '出張旅費等 {1} {2} {3}日間 {4} {5}',
};

const ITEM = text('何を買いましたか？', 'What did you buy?', EACH_TIME);

const SUPPLIES: TemplateContent = {
  accountId: defaultAccountId('728'),
  name: '消耗品',
  englishName: 'Supplies',
  questions: [
    text('どの店で買いましたか？', 'Which shop was it?'),
    ITEM,
    count('いくつ買いましたか？', 'How many did you buy?', {
      ...EACH_TIME,
      help: '組で使うものは1組を1つと数えます',
      englishHelp: 'Things that work as a set count as one',
    }),
    oneOf(
      'どこで使いますか？',
      'Where will it be used?',
      [
        choice('店舗用', 'Shop'),
        choice('事務用', 'Office'),
        choice('厨房用', 'Kitchen'),
      ],
      {optional: true},
    ),
    invoice(),
  ],
  pattern: '{1} {2} {3}点 {4}',
  checks: [
    {
      per: 3,
      limit: 100_000,
      inclusive: true,
      message:
        '1点100,000円以上は備品になります。経費にできるかは事務所で判断します。',
      englishMessage:
        'From 100,000 yen an item it is equipment. The firm decides whether it can be an expense.',
      accountId: defaultAccountId('213'),
    },
  ],
  requiredFrom: 100_000,
};

const PURCHASES: TemplateContent = {
  accountId: defaultAccountId('612'),
  name: '仕入',
  englishName: 'Purchases',
  questions: [
    text('どこから仕入れましたか？', 'Who was the supplier?'),
    ITEM,
    foodOrNot(EACH_TIME),
    invoice(),
  ],
  pattern: '{1} {2} {3}',
};

const RENT: TemplateContent = {
  accountId: defaultAccountId('737'),
  name: '地代家賃',
  englishName: 'Rent',
  questions: [
    text('誰に支払いましたか？', 'Who is the landlord?'),
    text('どの物件ですか？', 'Which property is it?'),
    oneOf(
      '何として借りていますか？',
      'What is it rented as?',
      [
        choice('店舗', 'Shop', STANDARD),
        choice('事務所', 'Office', STANDARD),
        choice('駐車場', 'Car park', STANDARD),
        choice('住居', 'Home', EXEMPT),
        choice('土地', 'Land', EXEMPT),
      ],
      {
        help: '契約書にある用途を選びます',
        englishHelp: 'Pick the use that the lease names',
      },
    ),
    count('何月分ですか？', 'Which month is it for?', {max: 12}),
    invoice({
      prompt: '契約書か請求書に登録番号はありますか？',
      englishPrompt: 'Does the lease or bill have a registration number?',
      when: {question: 3, choices: ['店舗', '事務所', '駐車場']},
    }),
  ],
  pattern: '{1} {2} {3} {4}月分',
  requiredFrom: 0,
};

/**
 * Model-compiled from public articles; no tax accountant has reviewed it. A
 * starter's place is in its id, so new ones go at the end. Each keeps the first
 * set's questions in their places, so that earlier answers are still offered.
 */
export const STARTER_SET = [
  MEETING,
  DINING,
  GIFTS,
  FARES,
  TRIP_MONEY,
  SUPPLIES,
  PURCHASES,
  RENT,
];
