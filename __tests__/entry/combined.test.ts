import {accountsReplaced} from '@/domain/entry/changingType';
import {draftAfter} from '@/domain/entry/nextSlip';
import {passbookDraft} from '@/domain/entry/passbook';
import {holdsWork} from '@/domain/entry/resuming';
import {withRetypedAnswersRemoved} from '@/domain/guided/staleEffects';
import {copyOf} from '@/domain/slips/draft';
import {finishGuided, setGuidedLine} from '@/screens/slips/entry/form/guiding';
import {sameAsAbove} from '@/screens/slips/entry/form/lineActions';
import {
  changePayment,
  changeType,
  chooseDirection,
  takeKeysFrom,
} from '@/screens/slips/entry/form/slipActions';
import {account, line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {answering, GIFTS} from '../guided/support';
import {
  formOf,
  keyIn,
  keyInAt,
  lineOf,
  openForm,
  pickPastLine,
  reopen,
  saveForm,
} from './support';

const CONDOLENCE = ['香典', '山田様', '得意先'];
const SWEETS = [
  '手土産',
  '山田様',
  '得意先',
  '松屋',
  '食品(軽減)',
  'インボイスなし',
];

async function gift(answers) {
  const app = await startApp({seed: seedWith()});
  const form = openForm(app, 'payment');
  keyIn(form, '724');
  form.startGuiding(0);
  setGuidedLine(form, 0, answering(lineOf(form), [GIFTS], answers));
  finishGuided(form);
  keyIn(form, '5400');
  return {app, form};
}

describe('what Guided answers set', () => {
  test.each([
    [CONDOLENCE, 'お花 山田様', 'taxable10', undefined],
    [CONDOLENCE, '香典 山田様 通夜', 'outOfScope', undefined],
    [SWEETS, 'ご祝儀', 'outOfScope', undefined],
    [SWEETS, 'ゴルフ', 'taxable10', undefined],
    [SWEETS, '手土産 佐藤様 松屋 食品(軽減)', 'reduced8', true],
  ])(
    'goes with them, unless the new description says so too: %s, retyped %s',
    async (answers, retyped, tax, noInvoice) => {
      const {app, form} = await gift(answers);
      const saved = await saveForm(app, form);
      for (const again of [
        reopen(app, saved),
        formOf(app, copyOf(app.books(), saved, TODAY)),
      ]) {
        keyInAt(again, 'description', retyped);
        const removed = withRetypedAnswersRemoved(app.books(), lineOf(again));
        setGuidedLine(again, 0, removed);
        const [booked] = (await saveForm(app, again)).lines;
        expect([booked.taxCategory, booked.noInvoice]).toEqual([
          tax,
          noInvoice,
        ]);
      }
    },
  );

  test.each([
    [SWEETS, '717', 'reduced8'],
    [CONDOLENCE, '717', 'outOfScope'],
    [SWEETS, '172', 'outOfScope'],
  ])('%s, moved to account %s, is %s', async (answers, code, tax) => {
    const {app, form} = await gift(answers);
    const again = reopen(app, await saveForm(app, form));
    keyInAt(again, 'debitAccountId', code);
    expect((await saveForm(app, again)).lines[0].taxCategory).toBe(tax);
  });

  test('comes with "same as above" on the description', async () => {
    const {app, form} = await gift(SWEETS);
    keyIn(form, '724');
    sameAsAbove(form);
    keyIn(form, '1080');
    expect((await saveForm(app, form)).lines[1]).toMatchObject({
      taxCategory: 'reduced8',
      noInvoice: true,
    });
  });
});

describe('a passbook', () => {
  const open = async (slips = []) => {
    const app = await startApp({seed: seedWith(slips)});
    const draft = passbookDraft(app.books(), TODAY, account(121));
    return {app, form: formOf(app, draft)};
  };
  const sidesOf = form => [
    lineOf(form).debitAccountId,
    lineOf(form).creditAccountId,
  ];

  test.each([
    [151, 511, [121, 151]],
    [612, 311, [311, 121]],
    [111, 511, [121, 511]],
  ])(
    'books a past transfer of %d and %d once',
    async (debit, credit, sides) => {
      const {form} = await open([
        slip('transfer', '2026-12-01', [line(debit, credit, 900, '青木商事')]),
      ]);
      pickPastLine(form, '青木');
      expect(sidesOf(form)).toEqual(sides.map(account));
    },
  );

  test('takes what a customer owed as In, and the next slip starts as Out again', async () => {
    const {app, form} = await open();
    keyIn(form, 'Aoki', '151', '900');
    expect(sidesOf(form)).toEqual([account(121), account(151)]);
    const next = formOf(app, draftAfter(app.books(), form.state.draft));
    keyIn(next, 'Loan', '341');
    expect(sidesOf(next)).toEqual([account(341), account(121)]);
  });

  test('opens again as In or Out once saved', async () => {
    const {app, form} = await open();
    chooseDirection(form, 'debit');
    keyIn(form, 'Loan', '341', '900');
    const saved = await saveForm(app, form);
    const again = reopen(app, saved);
    expect(again.state.draft.passbook.bankSide).toBe('debit');
    expect(holdsWork(app.books(), again.state.draft, saved)).toBe(false);
    chooseDirection(again, 'credit');
    expect(sidesOf(again)).toEqual([account(341), account(121)]);
  });
});

describe('changing a transfer with tax withheld', () => {
  const open = async () => {
    const lines = [
      line(742, 315, 10_210, 'Tax'),
      line(742, 121, 99_790, 'Fee'),
    ];
    const saved = slip('transfer', TODAY, lines);
    return reopen(await startApp({seed: seedWith([saved])}), saved);
  };
  const creditsOf = form => [0, 1].map(at => lineOf(form, at).creditAccountId);

  test('to cash changes the line that was paid', async () => {
    const form = await open();
    changePayment(form, account(111), null);
    expect(creditsOf(form)).toEqual([account(315), account(111)]);
  });

  test('to a payment slip does not turn the tax into cash, and cannot be saved', async () => {
    const form = await open();
    const before = form.state.draft;
    changeType(form, 'payment');
    expect(creditsOf(form)).toEqual([account(315), account(111)]);
    expect(accountsReplaced(before, form.state.draft)).toEqual([account(121)]);
    expect(await form.submit()).toBeUndefined();
  });
});

describe('keys typed while Save and new stores a slip', () => {
  const typed = async () => {
    const app = await startApp({seed: seedWith()});
    const form = openForm(app, 'payment');
    keyIn(form, '728', 'Tape');
    form.type('500');
    return {app, form};
  };

  test('go to the next one', async () => {
    const {app, form} = await typed();
    await form.holdKeysDuring(async () => {
      keyIn(form, '726');
      form.type('B');
    });
    const next = openForm(app, 'payment');
    takeKeysFrom(next, form);
    expect(lineOf(form).amount).toBe('500');
    expect(lineOf(next)).toMatchObject({
      debitAccountId: account(726),
      description: 'B',
    });
  });

  test('leave the slip as it was when the write fails', async () => {
    const {form} = await typed();
    const failing = form.holdKeysDuring(async () => {
      form.type('7');
      throw new Error('full');
    });
    await expect(failing).rejects.toThrow('full');
    expect(form.state.text).toBe('500');
  });
});

test('a usual entry is offered once, for the slip’s own month, with its last amount', async () => {
  const rent = (date, words) =>
    slip('payment', date, [line(737, 111, 88_000, words)]);
  const app = await startApp({
    seed: seedWith([
      rent('2026-11-25', '11月分 家賃'),
      rent('2026-12-25', '12月分 家賃'),
    ]),
  });
  const form = openForm(app, 'payment');
  const usual = form.state.pickItems.chips.filter(
    item => item.suggestion?.line,
  );
  expect(usual.map(item => item.suggestion.line.description)).toEqual([
    '1月分 家賃',
  ]);
  form.choose(usual[0]);
  expect(form.state.pickItems.chips).toMatchObject([{amount: 88_000}]);
});
