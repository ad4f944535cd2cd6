import fc from 'fast-check';
import {publicationSchema} from '@/domain/api/firm';
import {retypedChoices} from '@/domain/guided/choiceDrafts';
import {fill} from '@/domain/guided/compose';
import {estimatedLength, withPlaceholder} from '@/domain/guided/pattern';
import {starters} from '@/domain/guided/starters';
import {templateProblems} from '@/domain/guided/templateProblems';
import {
  templateFromDraft,
  draftProblems,
  templateDraft,
} from '@/domain/guided/templateDraft';
import {
  addCheck,
  changeQuestion,
  moveQuestion,
  removeQuestion,
  setUnprinted,
} from '@/domain/guided/templateEdits';
import {i18n, problemText} from '@/i18n';
import {asking, meeting} from '~/support/books/guidedSamples';
import {GIFTS, MEETING, RENT} from './support';

const draftOf = (pattern, prompts = ['A', 'B', 'C']) =>
  templateDraft(
    meeting({pattern, questions: prompts.map(each => asking(each))}),
  );
const reading = ({pattern, questions}) =>
  fill(
    pattern,
    questions.map(({prompt}) => prompt),
  );
const causes = draft =>
  draftProblems(draft).map(each => problemText(i18n.t, each));

test('however questions are moved and deleted, each placeholder keeps its question', () => {
  const letters = [...'ABCDEFGHIJKL'];
  const edits = fc.array(fc.tuple(fc.nat(), fc.constantFrom(-1, 1, 'delete')));
  const numbers = fc.array(fc.integer({min: 1, max: letters.length}));
  fc.assert(
    fc.property(numbers, edits, (used, steps) => {
      let draft = draftOf(used.map(n => `{${n}}`).join('/'), letters);
      let expected = reading(draft);
      for (const [at, edit] of steps) {
        const {key, prompt} = draft.questions[at % draft.questions.length];
        if (edit === 'delete') {
          draft = removeQuestion(draft, key);
          expected = expected.replaceAll(prompt, '');
        } else {
          draft = moveQuestion(draft, key, edit);
        }
        expect(reading(draft)).toBe(expected);
      }
    }),
    {seed: 5},
  );
});

test.each([
  ['{1} {2} {3}', 0, '{1} {2}'],
  ['{1} {2} {3}', 1, '{1} {2}'],
  ['{1} {2} {3}', 2, '{1} {2}'],
  ['{1} {2}→{3}', 1, '{1} →{2}'],
  ['｛３｝ ｛１｝ { 2 }', 0, '{2} {1}'],
  ['{1} {2} {3} {4}', 0, '{1} {2} {4}'],
])('%s without the question at %i is %s', (pattern, at, expected) => {
  const draft = draftOf(pattern);
  expect(removeQuestion(draft, draft.questions[at].key).pattern).toBe(expected);
});

test.each([
  ['', undefined, '{2}'],
  ['{1}', undefined, '{1} {2}'],
  ['{1} 計名', 5, '{1} 計{2}名'],
  ['{10}円', 2, '{10} {2}円'],
  ['{1}', 0, '{2} {1}'],
])('a chip tapped in %j at %j gives %j', (pattern, caret, expected) => {
  expect(
    withPlaceholder(pattern, {question: 1, divides: false}, caret).pattern,
  ).toBe(expected);
});

test('each refusal names its cause', () => {
  const draft = draftOf('{1} {4} {店名} {3}');
  expect(
    causes(
      changeQuestion(draft, draft.questions[2].key, {
        kind: 'choice',
        choices: retypedChoices([], ' \n'),
      }),
    ),
  ).toEqual([
    'Question 3 needs at least one choice',
    'The pattern does not use question 2',
    'The pattern has { 4 }, which is not the number of a question',
    'The pattern has { 店名 }, which is not the number of a question',
  ]);
  expect(causes(templateDraft()).slice(0, 3)).toEqual([
    'Choose the account that this template is for',
    'Give the template a name',
    'Question 1 has no wording',
  ]);
});

test('wide placeholders, blank lines and repeated choices publish as the clean form', () => {
  const draft = draftOf(' ｛１｝ ', ['区分']);
  const choices = '片道\r\n\n 往復\t片道\n';
  expect(
    templateFromDraft(
      changeQuestion(draft, draft.questions[0].key, {
        kind: 'choice',
        choices: retypedChoices([], choices),
      }),
    ),
  ).toMatchObject({pattern: '{1}', questions: [{choices: ['片道', '往復']}]});
});

test('whatever the editor lets through, the server’s schema accepts', () => {
  const text = fc.oneof(
    fc.constant('語'),
    fc.integer({min: 55, max: 410}).map(length => '𠮷'.repeat(length)),
  );
  const many = fc
    .nat(35)
    .map(n => Array.from({length: n}, (_, i) => i).join('\n'));
  fc.assert(
    fc.property(
      text,
      text,
      text,
      fc.oneof(text, many),
      (name, prompt, tail, choices) => {
        const start = {...draftOf(`{1}${tail}`, [prompt]), englishName: name};
        const draft = changeQuestion(start, start.questions[0].key, {
          kind: 'choice',
          choices: retypedChoices([], choices),
        });
        const sent = {
          ...templateFromDraft(draft),
          id: draft.id,
          baseVersion: 1,
        };
        expect(draftProblems(draft).length === 0).toBe(
          publicationSchema.safeParse(sent).success && choices !== '',
        );
      },
    ),
    {seed: 5},
  );
});

test('the estimate counts fixed words, usual answers and the longest choice', () => {
  expect(estimatedLength(meeting())).toBe(7 + 3 * 10 + 3 + 2);
});

test('every starter can be published and is likely to fit', () => {
  for (const {content} of starters()) {
    expect(templateProblems(content)).toEqual([]);
    expect(estimatedLength(content)).toBeLessThanOrEqual(60);
  }
});

describe('rules in the editor', () => {
  const retyped = (draft, at, ...texts) =>
    changeQuestion(draft, draft.questions[at].key, {
      choices: texts.reduce(retypedChoices, draft.questions[at].choices),
    });
  const changed = (draft, at, fields) =>
    changeQuestion(draft, draft.questions[at].key, fields);
  const uses = RENT.questions[2].choices;
  const lines = (...labels) => labels.join('\n');

  test('a choice keeps its settings and dependants when it is erased and retyped, or cut and pasted', () => {
    const {questions} = templateFromDraft(
      retyped(
        templateDraft(RENT),
        2,
        lines('', ...uses.slice(1)),
        lines('売', ...uses.slice(1)),
        lines('売場', ...uses.slice(1)),
        lines('売場', '事務所', '駐車場', '土地'),
        lines('', '売場', '事務所', '駐車場', '土地'),
        lines('住居', '売場', '事務所', '駐車場', '土地'),
        lines('住居', '売場', '倉庫', '事務所', '駐車場', '土地'),
      ),
    );
    expect(
      questions[2].choiceRules.map(
        rule => `${rule.choice} ${rule.taxCategory}`,
      ),
    ).toEqual([
      '住居 exempt',
      '売場 taxable10',
      '事務所 taxable10',
      '駐車場 taxable10',
      '土地 exempt',
    ]);
    expect(questions[4].when.choices).toEqual(['売場', '事務所', '駐車場']);
  });

  test('a check and a condition follow their questions as these move', () => {
    const draft = templateDraft(MEETING);
    const moved = moveQuestion(draft, draft.questions[3].key, -1);
    expect(templateFromDraft(moved).checks).toMatchObject([
      {per: 3, when: {question: 4}},
    ]);
  });

  test('keeping an answer for the firm takes it out of the pattern, with its unit', () => {
    const draft = templateDraft(MEETING);
    const hidden = setUnprinted(draft, draft.questions[3].key, true);
    expect(hidden.pattern).toBe('{1} {2}({3}) {5}');
    expect(causes(hidden)).toEqual([]);
  });

  const rent = templateDraft(RENT);
  const gifts = templateDraft(GIFTS);
  const meetings = templateDraft(MEETING);
  const keyOf = ({questions}, at) => questions[at].key;
  test.each([
    [
      moveQuestion(moveQuestion(rent, keyOf(rent, 4), -1), keyOf(rent, 4), -1),
      /^Question 3 depends on question 4/,
    ],
    [removeQuestion(rent, keyOf(rent, 2)), /^Question 4 would never be asked/],
    [changed(gifts, 0, {kind: 'text'}), /^Question 4 would never be asked/],
    [retyped(rent, 2, '住居\n土地'), /^Question 5 would never be asked/],
    [changed(rent, 3, {min: '13'}), /^No answer to question 4/],
    [changed(rent, 3, {min: '1.2', max: '1.8'}), /^No answer to question 4/],
    [changed(rent, 3, {max: '十二'}), /^Write the range of question 4/],
    [changed(rent, 0, {unprinted: true}), /^Question 1 is for the firm only/],
    [{...rent, pattern: `${rent.pattern} ｛／１｝`}, /divides by question 1/],
    [{...rent, required: 'fromAmount'}, /^Give the amount/],
    [addCheck(rent), /^Give check 1 its limit/],
    [removeQuestion(meetings, keyOf(meetings, 3)), /^Check 1 must divide/],
  ])('refusal %# names its place', (draft, cause) => {
    expect(causes(draft)[0]).toMatch(cause);
  });

  test('two questions that wait for each other are refused', () => {
    const waiting = question => ({
      ...asking('Q', 'choice', ['a']),
      when: {question, choices: ['a']},
    });
    expect(
      templateProblems(
        meeting({pattern: '{1}{2}', questions: [waiting(2), waiting(1)]}),
      ),
    ).toEqual([
      {code: 'template.conditionLater', values: {number: 1, other: 2}},
    ]);
  });
});
