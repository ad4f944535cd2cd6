import {everyDefaultAccount} from '../chart/defaultChart';
import {byId} from '../memo';
import type {Language} from '../text';
import {checkResults, type CheckResult} from './checks';
import {askedOf, unansweredOf} from './conditions';
import {
  fitsLine,
  hasAccount,
  templateLookup,
  type LineAccounts,
} from './lookup';
import {
  answerLabel,
  promptOf,
  type GuidedAnswers,
  type Question,
  type Template,
} from './template';

export {checkMessage} from './checks';

/** A line in the books or in a batch. The tablet and the firm read it with the same functions. */
export interface ReportedLine extends LineAccounts {
  amount: number;
  guided?: GuidedAnswers;
  noneOfThese?: string;
}

export interface AnswerRow {
  index: number;
  question: string;
  /** In full; empty where it was skipped or left unanswered. */
  answer: string;
  optional: boolean;
}

/** The questions that were asked, printed or not. */
export function answerRows(
  {guided}: Pick<ReportedLine, 'guided'>,
  language: Language,
): AnswerRow[] {
  if (!guided) {
    return [];
  }
  const {template, answers} = guided;
  const asked = askedOf(template, answers);
  return template.questions
    .map((question, index) => ({
      index,
      question: promptOf(question, language),
      answer: answerLabel(question, answers[index] ?? '', language),
      optional: !!question.optional,
    }))
    .filter(({index}) => asked[index]);
}

/** Every answer that was given, after its question, on one line. */
export const answersText = (
  line: Pick<ReportedLine, 'guided'>,
  language: Language,
): string =>
  answerRows(line, language)
    .filter(({answer}) => answer)
    .map(({question, answer}) => `${question} ${answer}`)
    .join(' / ');

export const exceededChecks = ({
  guided,
  amount,
}: Pick<ReportedLine, 'guided' | 'amount'>): CheckResult[] =>
  guided ? checkResults(guided, amount).filter(({exceeded}) => exceeded) : [];

export interface MissingAnswers {
  template: Template;
  questions: Question[];
}

const missingOf = (template: Template, answers: string[]): MissingAnswers => ({
  template,
  questions: unansweredOf(template, answers).map(at => template.questions[at]),
});

const DEFAULT_ACCOUNTS = byId(everyDefaultAccount());

/** A refund, a reversal or a household share lowers an expense or a revenue, and is no occasion of its own. */
function takesBack(line: LineAccounts, accountId: string): boolean {
  const category = DEFAULT_ACCOUNTS.get(accountId)?.category;
  return category === 'expense'
    ? line.debitAccountId !== accountId
    : category === 'revenue' && line.creditAccountId !== accountId;
}

/**
 * What the firm's published `templates` require of this line and it lacks. A
 * line without answers may list several templates, of which any one will do.
 */
export function missingAnswers(
  line: ReportedLine,
  templates: readonly Template[],
): MissingAnswers[] {
  const isRequired = (template?: Template) =>
    line.amount >= (template?.requiredFrom ?? Infinity);
  const required = templateLookup(templates)(line).filter(
    template => isRequired(template) && !takesBack(line, template.accountId),
  );
  if (line.guided && fitsLine(line.guided.template, line)) {
    const {template, answers} = line.guided;
    const needed =
      required.length > 0 || isRequired(byId(templates).get(template.id));
    const missing = needed ? [missingOf(template, answers)] : [];
    return missing.filter(({questions}) => questions.length > 0);
  }
  return hasAccount(line, line.noneOfThese)
    ? []
    : required
        .map(template => missingOf(template, []))
        .filter(({questions}) => questions.length > 0);
}

export const lacksAnswers = (
  {lines}: {lines: readonly ReportedLine[]},
  templates: readonly Template[],
): boolean => lines.some(line => missingAnswers(line, templates).length > 0);
