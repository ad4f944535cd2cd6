import {longestAnswer, parseAnswer} from '@/domain/guided/answers';
import {descriptionOf} from '@/domain/guided/compose';
import {
  answer,
  back,
  begin,
  finish,
  goTo,
  resultOf,
  typeAnswer,
} from '@/domain/guided/interview';
import {guidedAnswersSchema} from '@/domain/guided/template';
import {
  ANSWERS,
  asking,
  DESCRIPTION,
  meeting,
} from '~/support/books/guidedSamples';
import {GIFTS, MEETING, RENT} from './support';

const template = meeting();
const previous = {template, answers: ANSWERS};
const described = interview => descriptionOf(resultOf(interview));
const answering = (answers, from = begin(template)) =>
  answers.reduce((interview, text) => answer(interview, text), from);

test('the last answer ends the interview, with nothing more to tap', () => {
  const interview = answering(ANSWERS);
  expect(interview.step).toBe('done');
  expect(resultOf(interview)).toEqual(previous);
  expect(described(interview)).toBe(DESCRIPTION);
});

test.each([
  [[], '　 ', 'guided.answerMissing'],
  [[], 'あ'.repeat(201), 'guided.answerTooLong'],
  [ANSWERS.slice(0, 2), '友人', 'guided.choiceMissing'],
  [ANSWERS.slice(0, 3), '3万', 'guided.notANumber'],
])('after %j, %j is refused and stays as typed', (before, text, code) => {
  const interview = answering([...before, text]);
  expect(interview).toMatchObject({step: before.length, problem: {code}});
  expect(interview.typed[before.length]).toBe(text);
});

test.each([
  ['３', '3'],
  [' １，２００ ', '1200'],
  ['1。5', '1.5'],
  ['0', '0'],
  ['1,2', undefined],
  ['1.', undefined],
  ['-1', undefined],
  ['三', undefined],
  ['1 2', undefined],
])('the number %j reads as %j', (typed, value) => {
  expect(parseAnswer(asking('人数', 'number'), typed).value).toBe(value);
});

test('a number typed with the pattern’s own unit does not repeat it', () => {
  expect(described(answering(ANSWERS.with(3, '３ 名')))).toBe(DESCRIPTION);
});

test('the longest answer that is accepted can be stored', () => {
  const guided = resultOf(
    finish(answering(['𠮷'.repeat(200), ...ANSWERS.slice(1)])),
  );
  expect(guidedAnswersSchema.parse(guided).answers[0]).toHaveLength(400);
});

test('Back keeps what was typed on both questions', () => {
  const interview = back(typeAnswer(answering(['喫茶みどり']), '青葉'));
  expect(interview.step).toBe(0);
  expect(interview.typed.slice(0, 2)).toEqual(['喫茶みどり', '青葉']);
  expect(back(interview)).toBeUndefined();
});

test('a cut stops at the list of answers, and the full answers are kept', () => {
  const answers = ANSWERS.with(1, '青'.repeat(50));
  const interview = answering(answers);
  expect(interview.step).toBe('review');
  expect(longestAnswer(template, answers)).toBe(1);
  const guided = resultOf(finish(interview));
  expect(descriptionOf(guided)).toBe(`喫茶みどり ${'青'.repeat(50)}(得意先`);
  expect(guided.answers).toEqual(answers);
});

test('the answer to shorten is one that was typed, however long a choice is', () => {
  expect(
    longestAnswer(template, ['店', '田中様', '得'.repeat(40), '3', '件']),
  ).toBe(1);
});

test('reopening lists the answers, and a changed one leads back to the list', () => {
  const opened = begin(template, previous);
  expect(opened.step).toBe('review');
  const changed = answer(goTo(opened, 3), '４');
  expect(changed.step).toBe('review');
  expect(described(finish(changed))).toContain('計4名');
});

test('a listed answer that was emptied and left stands as it was', () => {
  const left = back(typeAnswer(goTo(begin(template, previous), 1), ''));
  expect(left.typed).toEqual(ANSWERS);
  expect(resultOf(finish(left))).toEqual(previous);
});

test('a new version keeps the answers whose questions are still there', () => {
  const [where, whom, relation, people] = template.questions;
  const newer = meeting({
    version: 2,
    questions: [
      people,
      asking('部門'),
      whom,
      {...relation, choices: ['顧客']},
      where,
    ],
  });
  const interview = begin(newer, previous);
  expect(interview.typed).toEqual(['3', '', ANSWERS[1], '', ANSWERS[0]]);
  expect(interview.step).toBe(1);
  expect(answer(interview, '営業').step).toBe(3);
});

test('two questions with one wording keep their own answers', () => {
  const twice = meeting({questions: [asking('駅'), asking('駅')]});
  const answers = ['横浜', '新宿'];
  expect(begin(twice, {template: twice, answers}).typed).toEqual(answers);
});

test.each([
  [MEETING.questions[3], '007', '7'],
  [MEETING.questions[3], '４．０', '4'],
  [MEETING.questions[3], '007.50', 'guided.notWhole'],
  [MEETING.questions[3], '0', 'guided.outOfRange'],
  [RENT.questions[3], '13', 'guided.outOfRange'],
  [RENT.questions[3], '12', '12'],
  [{kind: 'number', min: 0.5}, '00.50', '0.5'],
  [{kind: 'number', min: 0.5}, '0.4', 'guided.belowMin'],
  [{kind: 'number', max: 100}, '100.01', 'guided.aboveMax'],
  [{kind: 'number', max: 100}, '100', '100'],
  [{kind: 'number'}, '007', '007'],
  [{kind: 'number', optional: true, min: 1}, ' ', ''],
])('number rule %#: %j gives %j', (question, typed, expected) => {
  const {value, problem} = parseAnswer(question, typed);
  expect(value ?? problem.code).toBe(expected);
});

test('a question that is no longer asked loses its answer, and has it again when it is', () => {
  const goods = [
    '手土産',
    '田中様',
    '得意先',
    '菓子',
    '食品(軽減)',
    'インボイスあり',
  ];
  const listed = begin(GIFTS, {template: GIFTS, answers: goods});
  const cash = answer(goTo(listed, 0), '香典');
  expect(resultOf(cash).answers).toEqual([
    '香典',
    '田中様',
    '得意先',
    '',
    '',
    '',
  ]);
  expect(resultOf(answer(goTo(cash, 0), '手土産')).answers).toEqual(goods);
});

test('Back passes over a question that was not asked', () => {
  const [kind, whom, , item] = GIFTS.questions;
  const gift = meeting({questions: [kind, item, whom], pattern: '{1}{2}{3}'});
  const interview = answer(begin(gift), '香典');
  expect([interview.step, back(interview).step]).toEqual([2, 0]);
});
