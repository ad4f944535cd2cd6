import fc from 'fast-check';
import {publicationSchema} from '@/domain/api/firm';
import {fill} from '@/domain/guided/compose';
import {estimatedLength, withPlaceholder} from '@/domain/guided/pattern';
import {starters} from '@/domain/guided/starters';
import {templateProblems} from '@/domain/guided/templateProblems';
import {
  changeQuestion,
  templateFromDraft,
  draftProblems,
  moveQuestion,
  removeQuestion,
  templateDraft,
} from '@/domain/guided/templateDraft';
import {i18n, problemText} from '@/i18n';
import {asking, meeting} from '~/support/books/guidedSamples';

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
        choices: ' \n',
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
      changeQuestion(draft, draft.questions[0].key, {kind: 'choice', choices}),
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
          choices,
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
