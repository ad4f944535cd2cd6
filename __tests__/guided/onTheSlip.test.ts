import {movedCopy} from '@/domain/copying/copies';
import {referenceOffer, wordsOffer} from '@/domain/copying/help';
import {changeLine, moveLine} from '@/domain/entry/edits';
import {begin} from '@/domain/guided/interview';
import {answerStateOf} from '@/domain/guided/lineAnswers';
import {copyOf} from '@/domain/slips/draft';
import {settleGuided, startGuided} from '@/screens/slips/entry/form/guiding';
import {saveSlip} from '@/store/slips';
import {keyIn, openForm} from '../entry/support';
import {account, seedWith, slip, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {
  ANSWERS,
  answeredLine,
  asking,
  DESCRIPTION,
  meeting,
} from '~/support/books/guidedSamples';

const chart = seedWith().documents;

function december(pattern, answers, choices?) {
  const questions = answers.map((text, at) =>
    choices
      ? asking(`Q${at}`, 'choice', choices)
      : asking(`Q${at}`, /^\d+$/.test(text) ? 'number' : 'text'),
  );
  return slip('payment', '2026-12-25', [
    answeredLine(meeting({pattern, questions}), answers),
  ]);
}

describe('a copy’s answers', () => {
  test.each([
    ['{1} {2}月分', ['港ビル(3階)', '12'], ['港ビル(3階)', '1']],
    ['{2} {1}', ['12月分', '家賃'], ['1月分', '家賃']],
    ['{1}年{2}月分 計{3}名', ['2026', '12', '12'], ['2027', '1', '12']],
    ['Rent for {1}', ['December'], ['January']],
    ['{1}月分 {2}', ['12', '青'.repeat(40)], ['1', '青'.repeat(40)]],
  ])('move with the period words of %s', (pattern, answers, moved) => {
    const source = december(pattern, answers);
    for (const {lines} of [
      movedCopy(chart, source, TODAY, 1),
      wordsOffer(copyOf(chart, source, TODAY), source).draft,
    ]) {
      expect(lines[0].guided.answers).toEqual(moved);
      expect(answerStateOf(lines[0])).toBe('answered');
    }
    expect(source.lines[0].guided.answers).toEqual(answers);
  });

  test('lose an old invoice number with the description', () => {
    const source = december('{1} {2}', ['請求書 No.322', '青葉商事']);
    const {draft} = referenceOffer(copyOf(chart, source, TODAY), source);
    expect(draft.lines[0].guided.answers).toEqual(['請求書', '青葉商事']);
  });

  test('are out of date where the firm offers no such choice', () => {
    const source = december('{1} 賞与', ['12月分'], ['6月分', '12月分']);
    const [copied] = movedCopy(chart, source, TODAY, 1).lines;
    expect(copied.description).toBe('1月分 賞与');
    expect(answerStateOf(copied)).toBe('outdated');
  });
});

test.each([
  [725, 'by hand', 'outdated', ANSWERS],
  [728, DESCRIPTION, 'unanswered', ANSWERS],
  [728, 'by hand', 'unanswered', undefined],
])(
  'a meeting’s line moved to account %i and described as %s is %s',
  async (code, description, state, kept) => {
    const app = await startApp({seed: seedWith()});
    const source = slip('payment', TODAY, [answeredLine(meeting(), ANSWERS)]);
    const draft = changeLine(copyOf(chart, source, TODAY), 0, {
      debitAccountId: account(code),
      description,
    });
    expect(answerStateOf(draft.lines[0])).toBe(state);
    const saved = await app.dispatch(saveSlip(draft));
    expect(saved.lines[0].guided?.answers).toEqual(kept);
  },
);

describe('Save in mid-interview', () => {
  async function answering(typed) {
    const form = openForm(await startApp({seed: seedWith()}), 'payment');
    keyIn(form, '725', '', '3300');
    startGuided(form, 0);
    form.interviews.keep(form.state.draft.lines[0], {
      ...begin(meeting()),
      typed,
    });
    return form;
  }
  const TWO = [...ANSWERS.slice(0, 2), '', '', ''];

  test('takes the last answer, which is still being typed', async () => {
    const form = await answering(ANSWERS);
    expect(settleGuided(form)).toBe(-1);
    expect((await form.submit()).lines[0]).toMatchObject({
      description: DESCRIPTION,
      guided: {answers: ANSWERS},
    });
  });

  test.each([
    ['answers are missing', TWO],
    ['the description would be cut', ['青'.repeat(50), ...ANSWERS.slice(1)]],
  ])('asks first when %s, wherever the line has gone', async (_, typed) => {
    const form = await answering(typed);
    expect(settleGuided(form)).toBe(0);
    form.edit(draft => moveLine(draft, 0, 2));
    expect(settleGuided(form)).toBe(2);
    expect(form.state.draft.lines[2].description).toBe('');
  });

  test.each([
    [['', '', '', '', ''], {}],
    [TWO, {description: 'by hand'}],
    [TWO, {debitAccountId: account(728)}],
  ])('has nothing to ask of %j after %j', async (typed, fields) => {
    const form = await answering(typed);
    form.edit(draft => changeLine(draft, 0, fields));
    expect(settleGuided(form)).toBe(-1);
  });
});
