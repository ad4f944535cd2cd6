import type {DraftLine} from '../slips/draft';
import {defaultTaxOf} from '../slips/lineTax';
import {ACCOUNT_FIELD, type Side} from '../slips/slip';
import {
  canApply,
  canTakeAccount,
  disagreementsOn,
  effectsOn,
  valueOn,
  type Effect,
  type SlipContext,
} from './booking';
import {checkResults, type CheckResult} from './checks';
import {composed} from './compose';
import {amountOf, answerStateOf, isComposed, isRetyped} from './lineAnswers';
import {sideFor} from './lookup';
import {describingAnswers} from './rewording';

export interface AccountOffer {
  side: Side;
  accountId: string;
}

/** What the client is told about a line's answers. */
export type LineNote =
  | {kind: 'retyped' | 'askedAgain' | 'unfinished' | 'cut'}
  | {kind: 'changed' | 'disagrees' | 'accountUnusable'; effect: Effect}
  | {kind: 'exceeded'; result: CheckResult; offer?: AccountOffer}
  | {kind: 'withinLimit'; result: CheckResult; offer: AccountOffer};

function hasChangedLine(
  {chart}: SlipContext,
  line: DraftLine,
  effect: Effect,
): boolean {
  const before = line.beforeAnswers?.[effect.field];
  return (
    !!before &&
    valueOn(chart, line, effect) === effect.value &&
    (before.value ?? defaultTaxOf(chart, line)) !== effect.value
  );
}

const disagreementNotes = (slip: SlipContext, line: DraftLine): LineNote[] =>
  disagreementsOn(slip.chart, line).map(effect => ({
    kind: canApply(slip, effect) ? 'disagrees' : 'accountUnusable',
    effect,
  }));

const changeNotes = (slip: SlipContext, line: DraftLine): LineNote[] =>
  effectsOn(line, line.guided)
    .filter(effect => hasChangedLine(slip, line, effect))
    .map(effect => ({kind: 'changed', effect}));

/** An account is only ever offered: the one for above the limit, and the template's own once the line is within it again. */
function checkNotes(slip: SlipContext, line: DraftLine): LineNote[] {
  const guided = describingAnswers(line);
  const side = guided && sideFor(guided.template, line);
  if (!side) {
    return [];
  }
  const present = line[ACCOUNT_FIELD[side]];
  const offerOf = (accountId?: string) =>
    accountId && accountId !== present && canTakeAccount(slip, side, accountId)
      ? {side, accountId}
      : undefined;
  const results = checkResults(guided, amountOf(line));
  const exceeded = results.filter(result => result.exceeded);
  const movedBy = results.filter(({check}) => check.accountId === present);
  const answered = effectsOn(line, guided).find(e => e.field === 'accountId');
  const offer = offerOf(answered?.value ?? guided.template.accountId);
  const notes = exceeded.map((result): LineNote => ({
    kind: 'exceeded',
    result,
    offer: offerOf(result.check.accountId),
  }));
  return offer && movedBy.length && !movedBy.some(result => result.exceeded)
    ? [...notes, {kind: 'withinLimit', result: movedBy[0], offer}]
    : notes;
}

function progressNotes(line: DraftLine): LineNote[] {
  if (answerStateOf(line) === 'unfinished') {
    return [
      {kind: line.lastTime && !line.interview ? 'askedAgain' : 'unfinished'},
    ];
  }
  return line.guided && isComposed(line) && composed(line.guided).truncated
    ? [{kind: 'cut'}]
    : [];
}

/** While the interview is open, it shows its own progress and asks about disagreements itself. */
export function notesOn(
  slip: SlipContext,
  line: DraftLine,
  interviewing: boolean,
): LineNote[] {
  if (!line.guided) {
    return [];
  }
  if (isRetyped(line) && !interviewing) {
    return [{kind: 'retyped'}];
  }
  return [
    ...(interviewing
      ? []
      : [...progressNotes(line), ...disagreementNotes(slip, line)]),
    ...checkNotes(slip, line),
    ...changeNotes(slip, line),
  ];
}
