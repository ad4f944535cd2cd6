import {findAccount, type Chart} from '../chart/account';
import {choose, sideCells} from '../entry/filling';
import type {DraftLine} from '../slips/draft';
import {isTaxedPurchase, taxCategoryOf} from '../slips/lineTax';
import {isChosen, withCells, type GuessableCells} from '../slips/origins';
import {fitsSide} from '../slips/rules';
import {
  ACCOUNT_FIELD,
  SUB_FIELD,
  type Side,
  type SlipType,
} from '../slips/slip';
import type {TaxCategory} from '../tax';
import {sideFor} from './lookup';
import {ruleOf, type GuidedAnswers, type Question} from './template';

/** The slip that a line is on, which decides the accounts that it can take. */
export interface SlipContext {
  chart: Chart;
  type: SlipType;
}

/** What one answer sets on its line. */
export type Effect = {question: Question; answer: string; side: Side} & (
  | {field: 'accountId'; value: string}
  | {field: 'taxCategory'; value: TaxCategory}
  | {field: 'noInvoice'; value: boolean}
);

/** The account first, since a change of account may change the tax. */
const FIELDS = ['accountId', 'taxCategory', 'noInvoice'] as const;

/** Where two answers set one cell, the later question wins. */
export function effectsOn(
  line: GuessableCells,
  guided: GuidedAnswers | undefined,
): Effect[] {
  const side = guided && sideFor(guided.template, line);
  if (!side) {
    return [];
  }
  return FIELDS.flatMap(field =>
    guided.template.questions
      .flatMap((question, index) => {
        const answer = guided.answers[index];
        const value = ruleOf(question, answer)?.[field];
        return value === undefined
          ? []
          : ({question, answer, side, field, value} as Effect);
      })
      .slice(-1),
  );
}

const cellOf = ({field, side}: Effect) =>
  field === 'accountId' ? ACCOUNT_FIELD[side] : field;

/** What the line has in the cell that this effect sets. */
export function valueOn(
  chart: Chart,
  line: GuessableCells,
  effect: Effect,
): Effect['value'] | null {
  switch (effect.field) {
    case 'accountId':
      return line[ACCOUNT_FIELD[effect.side]];
    case 'taxCategory':
      return taxCategoryOf(chart, line);
    case 'noInvoice':
      return !!line.noInvoice;
  }
}

/** A client's chart may lack or hide an account, and a slip's fixed side takes only its own kind. */
export const canTakeAccount = (
  {chart, type}: SlipContext,
  side: Side,
  accountId: string,
): boolean =>
  findAccount(chart, accountId)?.hidden === false &&
  fitsSide(chart, type, side, accountId);

export const canApply = (slip: SlipContext, effect: Effect): boolean =>
  effect.field !== 'accountId' ||
  canTakeAccount(slip, effect.side, effect.value);

function recordOf(line: DraftLine, effect: Effect) {
  const chosen = isChosen(line, cellOf(effect));
  switch (effect.field) {
    case 'accountId':
      return {
        value: line[ACCOUNT_FIELD[effect.side]],
        chosen,
        subId: line[SUB_FIELD[effect.side]],
        subChosen: isChosen(line, SUB_FIELD[effect.side]),
        taxCategory: isChosen(line, 'taxCategory') ? null : line.taxCategory,
      };
    case 'taxCategory':
      return {value: line.taxCategory, chosen};
    case 'noInvoice':
      return {value: !!line.noInvoice, chosen};
  }
}

/** The values that have replaced what the cell holds now. */
function agreedValues(chart: Chart, line: DraftLine, effect: Effect) {
  const before = line.beforeAnswers?.[effect.field];
  return before?.value === valueOn(chart, line, effect)
    ? before.replacedBy
    : [];
}

/**
 * Sets the cell whoever filled it, and notes what it held. An answer is the
 * user's word, so no later guess replaces what it sets.
 */
export const applyEffect = (
  chart: Chart,
  line: DraftLine,
  effect: Effect,
): DraftLine => ({
  ...choose(chart, line, {[cellOf(effect)]: effect.value}),
  beforeAnswers: {
    ...line.beforeAnswers,
    [effect.field]: {
      ...recordOf(line, effect),
      replacedBy: [
        ...new Set([...agreedValues(chart, line, effect), effect.value]),
      ],
    },
  },
});

const originOf = (chosen = false) => (chosen ? 'user' : 'app');

function restoreAccount(
  chart: Chart,
  line: DraftLine,
  side: Side,
  templateAccountId: string,
): DraftLine {
  const before = line.beforeAnswers?.accountId;
  const accountId = before?.value ?? templateAccountId;
  let restored = choose(chart, line, sideCells(side, accountId, null));
  restored = withCells(
    restored,
    {[ACCOUNT_FIELD[side]]: accountId},
    originOf(before?.chosen),
  );
  restored = withCells(
    restored,
    {[SUB_FIELD[side]]: before?.subId ?? null},
    originOf(before?.subChosen),
  );
  return before && !isChosen(restored, 'taxCategory')
    ? withCells(restored, {taxCategory: before.taxCategory}, 'app')
    : restored;
}

/** A saved slip keeps no record of what the cell held, so there it returns to its default. */
function restoreCell(
  chart: Chart,
  line: DraftLine,
  {field, side}: Effect,
  templateAccountId: string,
): DraftLine {
  const {taxCategory, noInvoice} = line.beforeAnswers ?? {};
  switch (field) {
    case 'accountId':
      return restoreAccount(chart, line, side, templateAccountId);
    case 'taxCategory':
      return withCells(
        line,
        {taxCategory: taxCategory?.value ?? null},
        originOf(taxCategory?.chosen),
      );
    case 'noInvoice':
      return withCells(
        line,
        {noInvoice: noInvoice?.value || undefined},
        originOf(noInvoice?.chosen),
      );
  }
}

/** The cell still has what this effect put there. */
const isSetBy = (chart: Chart, line: DraftLine, effect: Effect): boolean =>
  valueOn(chart, line, effect) === effect.value &&
  (line.beforeAnswers?.[effect.field]?.replacedBy.includes(effect.value) ??
    true);

/** Hands the tax or the mark that this answer set back to whoever had it, and drops a guess that stood there. */
export function releaseEffect(
  chart: Chart,
  line: DraftLine,
  effect: Effect & {field: 'taxCategory' | 'noInvoice'},
): DraftLine {
  if (!isSetBy(chart, line, effect)) {
    return line;
  }
  const {field} = effect;
  const before = line.beforeAnswers?.[field];
  const open = field === 'taxCategory' ? null : undefined;
  return {
    ...withCells(
      line,
      {[field]: before?.chosen ? before.value : open},
      originOf(before?.chosen),
    ),
    beforeAnswers: {...line.beforeAnswers, [field]: undefined},
  };
}

const needsConsent = (chart: Chart, line: DraftLine, effect: Effect): boolean =>
  isChosen(line, cellOf(effect)) &&
  valueOn(chart, line, effect) !== effect.value &&
  !agreedValues(chart, line, effect).includes(effect.value);

const sameEffect = (a: Effect, b: Effect): boolean =>
  a.field === b.field && a.value === b.value;

const changesBetween = (effects: Effect[], others: Effect[]): Effect[] =>
  effects.filter(effect => !others.some(other => sameEffect(effect, other)));

/**
 * Books a line by its new answers: undoes what only the old ones set, and sets
 * what only the new ones do. A cell that the user chose stays, as a disagreement.
 */
export function rebook(
  slip: SlipContext,
  line: DraftLine,
  before: GuidedAnswers | undefined,
  after: GuidedAnswers | undefined,
): DraftLine {
  if (before === after) {
    return line;
  }
  const {chart} = slip;
  const [old, wanted] = [effectsOn(line, before), effectsOn(line, after)];
  const added = changesBetween(wanted, old).filter(e => canApply(slip, e));
  // Another account's template was reached through the account that the old answers set.
  const keepsAccount =
    !!after && after.template.accountId !== before?.template.accountId;
  let booked = line;
  for (const effect of changesBetween(old, wanted).reverse()) {
    const {field} = effect;
    const stays = field === 'accountId' && keepsAccount;
    if (before && !stays && isSetBy(chart, booked, effect)) {
      booked = restoreCell(chart, booked, effect, before.template.accountId);
    }
    if (!wanted.some(next => next.field === field)) {
      const beforeAnswers = {...booked.beforeAnswers, [field]: undefined};
      booked = {...booked, beforeAnswers};
    }
  }
  for (const effect of added) {
    if (!needsConsent(chart, booked, effect)) {
      booked = applyEffect(chart, booked, effect);
    }
  }
  return booked;
}

/** The effects that the line does not have. The no-invoice mark counts on a taxed purchase alone. */
export const disagreementsOn = (
  chart: Chart,
  line: GuessableCells & {guided?: GuidedAnswers},
): Effect[] =>
  effectsOn(line, line.guided).filter(
    effect =>
      valueOn(chart, line, effect) !== effect.value &&
      (effect.field !== 'noInvoice' || isTaxedPurchase(chart, line)),
  );

/** The disagreements that a change of answers has just brought, and that the user is asked about. */
export const newDisagreements = (
  slip: SlipContext,
  before: DraftLine,
  after: DraftLine,
): Effect[] =>
  changesBetween(
    disagreementsOn(slip.chart, after),
    disagreementsOn(slip.chart, before),
  ).filter(effect => canApply(slip, effect));
