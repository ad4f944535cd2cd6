import {movedCopy} from '@/domain/copying/copies';
import {referenceOffer, wordsOffer} from '@/domain/copying/help';
import {changeLine} from '@/domain/entry/edits';
import {answer, typeAnswer} from '@/domain/guided/interview';
import {answerStateOf} from '@/domain/guided/lineAnswers';
import {copyOf, draftOf} from '@/domain/slips/draft';
import {setGuidedLine, settleGuided} from '@/screens/slips/entry/form/guiding';
import {saveSlip} from '@/store/slips';
import {
  keyIn,
  keyInAt,
  lineOf,
  openForm,
  restarted,
  saveForm,
} from '../entry/support';
import {account, seedWith, slip, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {
  ANSWERS,
  answeredLine,
  asking,
  DESCRIPTION,
  meeting,
} from '~/support/books/guidedSamples';
import {chart, DINING, MEETING, step} from './support';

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
    const draft = changeLine(draftOf(chart, source), 0, {
      debitAccountId: account(code),
      description,
    });
    expect(answerStateOf(draft.lines[0])).toBe(state);
    const saved = await app.dispatch(saveSlip(draft));
    expect(saved.lines[0].guided?.answers).toEqual(kept);
  },
);

describe('in the form', () => {
  async function answering(template, code, answers, typing = '') {
    const app = await startApp({seed: seedWith()});
    const form = openForm(app, 'payment');
    keyIn(form, code, '', '3300');
    form.startGuiding(0);
    const act = change =>
      setGuidedLine(form, 0, step(lineOf(form), [template], change));
    answers.forEach(text => act(open => answer(open, text)));
    if (typing) {
      act(open => typeAnswer(open, typing));
    }
    return {app, form};
  }

  test('a restart keeps the answers, the text being typed and the place', async () => {
    const {app, form} = await answering(MEETING, '725', [ANSWERS[0]], '青葉');
    const again = restarted(app, form);
    expect(again.state.guiding).toBe(true);
    expect(lineOf(again)).toMatchObject({
      description: ANSWERS[0],
      interview: {step: 1, typed: [ANSWERS[0], '青葉', '', '', '']},
    });
  });

  test.each([
    [4, DESCRIPTION, ANSWERS],
    [1, '喫茶みどり 青葉商事 田中様', [...ANSWERS.slice(0, 2), '', '', '']],
  ])(
    'Save after %i answers is not held up, and takes the one being typed',
    async (count, description, answers) => {
      const {app, form} = await answering(
        MEETING,
        '725',
        ANSWERS.slice(0, count),
        ANSWERS[count],
      );
      expect(settleGuided(form)).toBe(-1);
      expect((await saveForm(app, form)).lines[0]).toMatchObject({
        description,
        guided: {answers},
      });
    },
  );

  test('Save asks about the answers of a retyped description', async () => {
    const {form} = await answering(MEETING, '725', ANSWERS);
    keyInAt(form, 'description', '別の会食');
    expect(settleGuided(form)).toBe(0);
  });

  test('typing the amount works the figure out again', async () => {
    const {form} = await answering(DINING, '724', [
      '店',
      '',
      '甲',
      '得意先',
      '4',
      'インボイスあり',
    ]);
    keyInAt(form, 'amount', '48400');
    expect(lineOf(form).description).toContain('1人12,100円');
    expect(settleGuided(form)).toBe(-1);
  });
});
