import {choose, guess} from '@/domain/entry/filling';
import {applyEffect, newDisagreements} from '@/domain/guided/booking';
import {checkResults} from '@/domain/guided/checks';
import {answer, back, finish, goTo} from '@/domain/guided/interview';
import {followAmount} from '@/domain/guided/lineAnswers';
import {notesOn} from '@/domain/guided/lineNotes';
import {answerRows, answersText} from '@/domain/guided/report';
import {trialLine} from '@/domain/guided/trial';
import {toDraftLine} from '@/domain/slips/draft';
import {taxCategoryOf} from '@/domain/slips/lineTax';
import {includedTax} from '@/domain/tax';
import {asking, meeting} from '~/support/books/guidedSamples';
import {account, seedWith} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {
  answered,
  answering,
  chart,
  DINING,
  GIFTS,
  MEETING,
  noteKinds,
  onPayment,
  PURCHASES,
  RENT,
  saveLine,
  step,
  SUPPLIES,
} from './support';

const YES = 'インボイスあり';
const GUESTS = ['喫茶みどり', '田中様', '得意先'];

describe('an answer books its line', () => {
  test.each([
    [
      PURCHASES,
      ['青果店', '野菜', '食品(軽減)', YES],
      'reduced8',
      800,
      '青果店 野菜 食品(軽減)',
    ],
    [
      PURCHASES,
      ['酒店', 'ビール', '酒類', YES],
      'taxable10',
      981,
      '酒店 ビール 酒類',
    ],
    [
      PURCHASES,
      ['まるや', '箸', '食品以外', YES],
      'taxable10',
      981,
      'まるや 箸',
    ],
    [
      GIFTS,
      ['香典', '田中様', '得意先'],
      'outOfScope',
      0,
      '香典 田中様(得意先)',
    ],
    [
      GIFTS,
      ['商品券', '田中様', '得意先'],
      'exempt',
      0,
      '商品券 田中様(得意先)',
    ],
    [
      GIFTS,
      ['手土産', '田中様', '得意先', '菓子', '食品(軽減)', YES],
      'reduced8',
      800,
      '手土産 田中様(得意先) 菓子 食品(軽減)',
    ],
    [
      RENT,
      ['港不動産', '101', '住居', '０１'],
      'exempt',
      0,
      '港不動産 101 住居 1月分',
    ],
    [
      RENT,
      ['港不動産', '裏', '土地', '12'],
      'exempt',
      0,
      '港不動産 裏 土地 12月分',
    ],
  ])(
    '%#: 10,800 yen',
    async (template, answers, category, tax, description) => {
      const app = await startApp({seed: seedWith()});
      const saved = await saveLine(app, answered(template, 10_800, answers));
      expect(saved).toMatchObject({taxCategory: category, description});
      expect(includedTax(saved.amount, saved.taxCategory)).toBe(tax);
      expect(saved.noInvoice).toBeUndefined();
    },
  );

  test('no invoice marks the line, and reaches the firm without being printed', async () => {
    const app = await startApp({seed: seedWith()});
    const line = answered(PURCHASES, 5000, [
      '農家',
      '米',
      '食品(軽減)',
      'インボイスなし',
    ]);
    expect(noteKinds(line)).toEqual(['changed', 'changed']);
    const saved = await saveLine(app, line);
    expect(saved).toMatchObject({
      noInvoice: true,
      description: '農家 米 食品(軽減)',
    });
    expect(answerRows(saved, 'en').at(-1).answer).toBe('No');
    expect(answersText(saved, 'ja')).toMatch(
      /登録番号はありますか？ インボイスなし$/,
    );
  });

  test('a later guess does not undo it', () => {
    const line = answered(GIFTS, 10_000, ['香典']);
    expect(guess(chart, line, {taxCategory: 'taxable10'}).taxCategory).toBe(
      'outOfScope',
    );
  });

  test('a tax that the user chose stays until they agree, and returns with Back', () => {
    const own = choose(chart, trialLine(GIFTS, '10000'), {
      taxCategory: 'exempt',
    });
    const asked = answering(own, [GIFTS], ['香典']);
    expect(asked.taxCategory).toBe('exempt');
    const [effect] = newDisagreements(onPayment, own, asked);
    expect(effect).toMatchObject({answer: '香典', value: 'outOfScope'});
    expect(noteKinds(asked)).toContain('disagrees');
    const agreed = applyEffect(chart, asked, effect);
    expect(agreed.taxCategory).toBe('outOfScope');
    expect(step(agreed, [GIFTS], back).taxCategory).toBe('exempt');
  });

  test('a tax changed by hand afterwards outlasts a change of another answer', () => {
    const line = choose(chart, answered(GIFTS, 1, ['香典', '甲', '得意先']), {
      taxCategory: 'exempt',
    });
    const changed = step(line, [GIFTS], open => answer(goTo(open, 1), '乙'));
    expect(changed.taxCategory).toBe('exempt');
    expect(newDisagreements(onPayment, line, changed)).toEqual([]);
  });

  test('on a reopened slip, a changed answer takes its tax with it', async () => {
    const app = await startApp({seed: seedWith()});
    const saved = await saveLine(
      app,
      answered(GIFTS, 1, ['香典', '甲', '得意先']),
    );
    const change = text =>
      step(toDraftLine(saved), [GIFTS], open => answer(goTo(open, 0), text));
    expect(change('商品券').taxCategory).toBe('exempt');
    expect(taxCategoryOf(chart, change('中元'))).toBe('taxable10');
  });

  describe('a choice that sets the account', () => {
    const moving = code =>
      meeting({
        pattern: '{1} {2}',
        questions: [
          {
            ...asking('種類', 'choice', ['会議', '別']),
            choiceRules: [{choice: '別', accountId: account(code)}],
          },
          asking('相手'),
        ],
      });

    test('brings that account’s tax, and the answers stay on the line', async () => {
      const app = await startApp({seed: seedWith()});
      expect(
        await saveLine(app, answered(moving(741), 200, ['別', '市役所'])),
      ).toMatchObject({
        debitAccountId: account(741),
        taxCategory: 'outOfScope',
        guided: {answers: ['別', '市役所']},
      });
    });

    test.each([
      ['the chart lacks it', 291, 'payment'],
      ['the side is fixed', 724, 'purchase'],
    ])('says so and leaves the account where %s', (_, code, type) => {
      const slip = {chart, type};
      const template = moving(code);
      const line = answering(
        trialLine(template, '1'),
        [template],
        ['別', '甲'],
        slip,
      );
      expect(line.debitAccountId).toBe(account(725));
      expect(noteKinds(line, slip)).toEqual(['accountUnusable']);
    });
  });
});

describe('checks', () => {
  const result = (template, answers, amount) => {
    const [{figure, exceeded}] = checkResults({template, answers}, amount);
    return [figure, exceeded];
  };

  test.each([
    [48_400, '4', 12_100, true],
    [40_000, '4', 10_000, false],
    [40_001, '4', 10_001, true],
    [10_000, '3', 3333, false],
    [11_000, '1.1', 10_000, false],
    [9_999_999_999, '999', 10_010_010, true],
  ])('%i yen for %s people is %i a head', (amount, people, figure, above) => {
    expect(result(MEETING, [...GUESTS, people, ''], amount)).toEqual([
      figure,
      above,
    ]);
  });

  test.each([
    [200_000, 100_000, true],
    [199_999, 99_999, false],
  ])('%i yen for two items is %i each', (amount, figure, equipment) => {
    expect(result(SUPPLIES, ['店', 'PC', '2'], amount)).toEqual([
      figure,
      equipment,
    ]);
  });

  test.each([
    [[...GUESTS, '0'], 50_000],
    [[...GUESTS, ''], 50_000],
    [[...GUESTS, '4'], undefined],
    [['会議室', '営業部', '社内', '4'], 50_000],
  ])('none applies to %j at %s', (answers, amount) => {
    expect(checkResults({template: MEETING, answers}, amount)).toEqual([]);
  });

  test('the other account is offered above the limit, and the first one again below it', () => {
    const line = answered(MEETING, 48_400, [...GUESTS, '4', '']);
    expect(line.debitAccountId).toBe(account(725));
    const offerOn = each =>
      notesOn(onPayment, each, false).map(({offer}) => offer?.accountId);
    expect(offerOn(line)).toEqual([account(724)]);
    const moved = choose(chart, line, {debitAccountId: account(724)});
    expect(offerOn(moved)).toEqual([undefined]);
    expect(offerOn({...moved, amount: '40,000'})).toEqual([account(725)]);
  });

  test('the figure in the description follows the amount, unless the user has rewritten it', async () => {
    const line = answered(DINING, '', [
      'さくら',
      '',
      '田中様',
      '得意先',
      '4',
      YES,
    ]);
    expect(line.description).toBe('飲食 計4名 田中様(得意先) さくら');
    const priced = followAmount({...line, amount: '48400'});
    expect(priced.description).toBe(
      '飲食 計4名(1人12,100円) 田中様(得意先) さくら',
    );
    const app = await startApp({seed: seedWith()});
    const saved = await saveLine(app, {...priced, amount: '4万'});
    expect(saved.description).toContain('(1人10,000円)');
    const own = {...priced, description: '会食', amount: '100'};
    expect(followAmount(own).description).toBe('会食');
    expect(step(followAmount(own), [DINING], finish).description).toContain(
      '(1人25円)',
    );
  });
});
