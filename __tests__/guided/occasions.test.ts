import {recentInterviews} from '@/domain/guided/earlierAnswers';
import {repeat, restAsLastTime} from '@/domain/guided/interview';
import {keepAnswers, withoutAnswers} from '@/domain/guided/lineAnswers';
import {
  asksAgain,
  needsAnswers,
  openingInterview,
  withNoneOfThese,
} from '@/domain/guided/lineInterview';
import {missingAnswers} from '@/domain/guided/report';
import {trialLine} from '@/domain/guided/trial';
import {copyOf, toDraftLine} from '@/domain/slips/draft';
import {
  ANSWERS,
  answeredLine,
  DESCRIPTION,
  firstStarters,
  STARTERS,
} from '~/support/books/guidedSamples';
import {account, line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {
  answered,
  answering,
  chart,
  FARES,
  MEETING,
  noteKinds,
  onPayment,
  PURCHASES,
  saveLine,
  step,
} from './support';

const copied = saved =>
  copyOf(chart, slip('payment', '2026-12-01', [saved]), TODAY).lines[0];
const lastMeeting = answeredLine(MEETING, ANSWERS);
const missing = saved =>
  missingAnswers(saved, STARTERS).map(({template, questions}) => [
    template.name,
    questions.length,
  ]);

describe('a copy', () => {
  test('keeps the description, and asks again what changes each time', () => {
    const copy = copied(lastMeeting);
    expect(copy.description).toBe(DESCRIPTION);
    expect(asksAgain(copy, STARTERS)).toBe(true);
    expect(openingInterview(copy, STARTERS)).toMatchObject({
      step: 1,
      lastTime: ANSWERS,
    });
    expect(
      answering(copy, STARTERS, ['鈴木様', '仕入先', '2', '']).description,
    ).toBe('喫茶みどり 鈴木様(仕入先) 計2名');
  });

  test('is answered as last time in one step', () => {
    const again = step(copied(lastMeeting), STARTERS, restAsLastTime);
    expect(again).toMatchObject({
      description: DESCRIPTION,
      guided: {answers: ANSWERS},
      interview: undefined,
    });
  });

  test('saved unanswered sends none of the other occasion’s answers, and is marked', async () => {
    const saved = await saveLine(
      await startApp({seed: seedWith()}),
      copied(lastMeeting),
    );
    expect(saved.guided.answers).toEqual(['喫茶みどり', '', '', '', '']);
    expect(missing(saved)).toEqual([['会議・打合せ', 3]]);
  });

  test('with a new description asks about its answers, and drops them unless told to keep them', async () => {
    const app = await startApp({seed: seedWith()});
    const old = {...MEETING, ...firstStarters()[0]};
    const retyped = {
      ...copied(answeredLine(old, ANSWERS)),
      description: '別の会食',
    };
    expect(noteKinds(retyped)).toEqual(['retyped']);
    expect((await saveLine(app, retyped)).guided).toBeUndefined();
    expect(noteKinds(keepAnswers(retyped))).toEqual([]);
    expect((await saveLine(app, keepAnswers(retyped))).guided.answers).toEqual(
      ANSWERS,
    );
  });

  test('of the first set’s answers offers them to the reworded questions, and books by them', () => {
    const old = {...PURCHASES, ...firstStarters()[6]};
    const copy = copied(
      answeredLine(old, ['青果店', '野菜', '食品(軽減)', 'インボイスあり']),
    );
    const newer = [{...PURCHASES, version: 2}];
    expect(openingInterview(copy, newer).step).toBe(0);
    expect(step(copy, newer, restAsLastTime)).toMatchObject({
      taxCategory: 'reduced8',
      description: '青果店 野菜 食品(軽減)',
    });
  });

  test('takes the new answer’s tax in place of last time’s, without a question', async () => {
    const app = await startApp({seed: seedWith()});
    const food = await saveLine(
      app,
      answered(PURCHASES, 1080, ['酒店', '水', '食品(軽減)', 'インボイスあり']),
    );
    const beer = answering(copied(food), STARTERS, ['ビール', '酒類']);
    expect(beer.taxCategory).toBe('taxable10');
    expect(noteKinds(beer)).not.toContain('disagrees');
  });
});

test('a meeting that was held before is repeated in two steps', () => {
  const books = seedWith([
    slip('payment', '2026-11-01', [lastMeeting]),
    slip('payment', '2026-12-01', [
      lastMeeting,
      answeredLine(MEETING, ['途中', '', '', '', '']),
    ]),
  ]);
  const recent = recentInterviews(books, [MEETING]);
  expect(recent).toHaveLength(1);
  const begun = step(trialLine(MEETING, '3300'), STARTERS, () =>
    repeat(MEETING, recent[0]),
  );
  expect(step(begun, STARTERS, restAsLastTime).description).toBe(DESCRIPTION);
});

test('answers are removed on their own', () => {
  const gone = withoutAnswers(
    answered(PURCHASES, 1, ['店', '米', '食品(軽減)', 'インボイスあり']),
  );
  expect(gone).toMatchObject({
    guided: undefined,
    description: '店 米 食品(軽減)',
    taxCategory: 'reduced8',
  });
});

test('a saved line opens on its own questions after its template is reworded or withdrawn', () => {
  const reworded = {...MEETING, version: 2, questions: [], pattern: '会議'};
  for (const templates of [[reworded], []]) {
    expect(openingInterview(toDraftLine(lastMeeting), templates)).toMatchObject(
      {template: MEETING, step: 'review', answers: ANSWERS},
    );
  }
});

describe('required answers', () => {
  test.each([
    [728, 99_999, []],
    [728, 100_000, [['消耗品', 4]]],
    [
      724,
      1,
      [
        ['接待飲食', 5],
        ['贈答・慶弔', 3],
      ],
    ],
    [612, 500_000, []],
  ])('a bare line on %i of %i yen lacks %j', (code, amount, expected) => {
    expect(missing(line(code, 111, amount))).toEqual(expected);
  });

  test('a refund is not asked about', () => {
    expect(missing(line(111, 725, 3300))).toEqual([]);
  });

  test('a line that a check has moved is not asked the other account’s questions', () => {
    expect(missing({...lastMeeting, debitAccountId: account(724)})).toEqual([]);
  });

  test('"None of these" is an answer, and is remembered for its description until taken back', async () => {
    const first = await startApp({seed: seedWith()});
    const described = description => ({
      ...trialLine(FARES, '800'),
      description,
    });
    const none = withNoneOfThese(onPayment, described(''), FARES.accountId);
    const parking = await saveLine(first, {
      ...none,
      description: '駐車場代 1/5',
    });
    expect(missing(parking)).toEqual([]);

    const app = await first.restart();
    const needs = each => needsAnswers(app.books(), each, STARTERS);
    expect(needs(described('駐車場代　１/12'))).toBe(false);
    expect(missing(await saveLine(app, described('駐車場代 1/6')))).toEqual([]);
    expect(needs(described('電車代'))).toBe(true);
    expect(needs({...toDraftLine(parking), description: '電車代'})).toBe(true);
    expect(needs({...copied(parking), description: '電車代'})).toBe(true);

    await saveLine(app, {...described('駐車場代 1/7'), noneOfThese: null});
    expect(needs(described('駐車場代 1/8'))).toBe(true);
  });
});
