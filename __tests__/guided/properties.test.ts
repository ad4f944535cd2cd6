import fc from 'fast-check';
import {sentSlipSchema} from '@/domain/api/batch';
import {choose, guess} from '@/domain/entry/filling';
import {
  applyEffect,
  disagreementsOn,
  newDisagreements,
} from '@/domain/guided/booking';
import {descriptionOf} from '@/domain/guided/compose';
import {answer, back, finish} from '@/domain/guided/interview';
import {openingInterview} from '@/domain/guided/lineInterview';
import {notesOn} from '@/domain/guided/lineNotes';
import {
  answerRows,
  exceededChecks,
  missingAnswers,
} from '@/domain/guided/report';
import {sameTemplateContent} from '@/domain/guided/template';
import {templateDraft, templateFromDraft} from '@/domain/guided/templateDraft';
import {templateProblems} from '@/domain/guided/templateProblems';
import {trialLine} from '@/domain/guided/trial';
import {draftSchema, newDraft} from '@/domain/slips/draft';
import {taxCategoryOf} from '@/domain/slips/lineTax';
import {isChosen} from '@/domain/slips/origins';
import {TAX_CATEGORIES} from '@/domain/tax';
import {meeting} from '~/support/books/guidedSamples';
import {account, seedWith, slip, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {chart, onPayment, saveLine, step} from './support';

const CHOICES = ['甲', '乙', '丙'];
const maybe = arbitrary => fc.option(arbitrary, {nil: undefined, freq: 2});
const flag = maybe(fc.constant(true));
const tax = fc.constantFrom(...TAX_CATEGORIES);
const otherAccount = fc.constantFrom(724, 741, 213).map(account);

const rule = fc.record({
  prints: maybe(fc.constantFrom('', '別')),
  taxCategory: tax,
  accountId: maybe(otherAccount),
  noInvoice: maybe(fc.boolean()),
});
const plan = fc.record({
  kind: fc.constantFrom('text', 'number', 'choice', 'choice'),
  rules: fc.array(maybe(rule), {minLength: 3, maxLength: 3}),
  setsTax: fc.boolean(),
  optional: flag,
  unprinted: flag,
  eachTime: flag,
  after: maybe(fc.nat()),
  afterChoices: fc.subarray(CHOICES, {minLength: 1}),
  limit: maybe(fc.integer({min: 1, max: 20_000})),
  inclusive: flag,
  form: fc.constantFrom('§', '(§)', '計§名', '「§」'),
});

function questionOf(each, index, plans) {
  const {kind, optional, unprinted, eachTime, after} = each;
  const earlier = plans
    .slice(0, index)
    .flatMap((other, at) => (other.kind === 'choice' ? at + 1 : []));
  const choiceRules = each.rules.flatMap((one, at) =>
    one
      ? {
          ...one,
          choice: CHOICES[at],
          taxCategory: each.setsTax ? one.taxCategory : undefined,
          englishLabel: 'x',
        }
      : [],
  );
  return {
    prompt: `Q${index}`,
    kind,
    optional,
    unprinted,
    eachTime,
    choices: kind === 'choice' ? CHOICES : [],
    when:
      after !== undefined && earlier.length
        ? {
            question: earlier[after % earlier.length],
            choices: each.afterChoices,
          }
        : undefined,
    ...(kind === 'choice' && choiceRules.length && {choiceRules}),
    ...(kind === 'number' && {whole: true, min: 1, max: 12}),
  };
}

const templates = fc.array(plan, {minLength: 1, maxLength: 6}).map(plans => {
  const checks = plans.flatMap(({kind, limit, inclusive}, at) =>
    limit
      ? {
          per: kind === 'number' ? at + 1 : undefined,
          limit,
          inclusive,
          message: '超過',
        }
      : [],
  );
  const words = plans.flatMap(({kind, unprinted, form}, at) => [
    ...(unprinted ? [] : [form.replace('§', `{${at + 1}}`)]),
    ...(kind === 'number' ? [`(各{÷${at + 1}}円)`] : []),
  ]);
  return meeting({
    questions: plans.map(questionOf),
    pattern: ['件', ...words].join(' '),
    checks: checks.length ? checks : undefined,
    requiredFrom: 0,
  });
});

const lines = fc.record({
  amount: fc.integer({min: 1, max: 60_000}),
  cells: fc.record(
    {
      taxCategory: tax,
      noInvoice: fc.boolean(),
      debitAccountId: fc.constant(account(725)),
    },
    {requiredKeys: []},
  ),
  fill: fc.constantFrom(choose, guess),
});
const moves = fc.infiniteStream(
  fc.record({pick: fc.nat(11), agrees: fc.boolean(), goesBack: fc.boolean()}),
);

function textFor({kind, optional}, pick) {
  if (optional && pick % 4 === 0) {
    return '';
  }
  return {
    text: `語${pick}`,
    number: `０${pick + 1}`,
    choice: CHOICES[pick % 3],
  }[kind];
}

const CELLS = ['debitAccountId', 'taxCategory', 'noInvoice'];
const bookingOf = line => ({
  account: line.debitAccountId,
  tax: taxCategoryOf(chart, line),
  noInvoice: !!line.noInvoice,
  description: line.description,
});

const restarted = line =>
  draftSchema.parse(
    JSON.parse(
      JSON.stringify({...newDraft(chart, 'payment', TODAY), lines: [line]}),
    ),
  ).lines[0];

/** Answers to the end, with a restart after every answer and a step back now and then. */
function walk(template, {amount, cells, fill}, stream) {
  const first = fill(chart, trialLine(template, String(amount)), cells);
  let line = first;
  let agreed = false;
  for (let asked = 0; asked <= template.questions.length; asked++) {
    const open = openingInterview(line, [template]);
    if (open.step === 'review') {
      return step(line, [template], finish);
    }
    const {pick, agrees, goesBack} = stream.next().value;
    const text = textFor(template.questions[open.step], pick);
    let next = step(line, [template], now => answer(now, text));
    for (const effect of agrees
      ? newDisagreements(onPayment, line, next)
      : []) {
      next = applyEffect(chart, next, effect);
      agreed = true;
    }
    next = restarted(next);
    for (const cell of CELLS.filter(each => !agreed && isChosen(first, each))) {
      expect(next[cell] || null).toBe(first[cell] || null);
    }
    if (goesBack && typeof next.interview?.step === 'number') {
      expect(bookingOf(step(next, [template], back))).toEqual(bookingOf(line));
    }
    line = next;
  }
  throw new Error('The interview asked more than its questions');
}

test('any valid template ends, Back undoes an answer, and the firm reads what the tablet showed', async () => {
  const app = await startApp({seed: seedWith()});
  await fc.assert(
    fc.asyncProperty(
      templates,
      lines,
      moves,
      async (template, start, stream) => {
        expect(templateProblems(template)).toEqual([]);
        const line = walk(template, start, stream);
        expect(line.description).not.toMatch(/\(\)|「」|計名|各円| {2}|^ | $/);

        const content = slip('transfer', TODAY, [await saveLine(app, line)], {
          number: 1,
        });
        const [sent] = sentSlipSchema.parse(
          JSON.parse(JSON.stringify({...content, receipts: []})),
        ).lines;
        expect(bookingOf(sent)).toMatchObject({
          ...bookingOf(line),
          noInvoice: expect.anything(),
        });
        expect(descriptionOf(sent.guided)).toBe(line.description);
        expect(answerRows(sent, 'ja')).toEqual(answerRows(line, 'ja'));
        expect(disagreementsOn(chart, sent)).toEqual(
          disagreementsOn(chart, line),
        );
        expect(missingAnswers(sent, [template])).toEqual([]);

        const exceeded = (template.checks ?? []).filter(
          ({per, limit, inclusive}) => {
            const most =
              limit * (per ? Number(sent.guided.answers[per - 1]) : 1);
            return (
              most > 0 && (inclusive ? sent.amount >= most : sent.amount > most)
            );
          },
        );
        const shown = notesOn(onPayment, line, false).filter(
          ({kind}) => kind === 'exceeded',
        );
        expect(exceededChecks(sent).map(({check}) => check)).toEqual(exceeded);
        expect(shown.map(({result}) => result)).toEqual(exceededChecks(sent));
      },
    ),
    {seed: 15, numRuns: 300},
  );
});

test('the editor opens and publishes any valid template unchanged', () => {
  fc.assert(
    fc.property(templates, template =>
      sameTemplateContent(templateFromDraft(templateDraft(template)), template),
    ),
    {seed: 15},
  );
});
