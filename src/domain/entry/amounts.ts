import {MAX_AMOUNT, grouped} from '../money';
import {draftTotal, emptyLine, isEmptyLine, type Draft} from '../slips/draft';
import {ACCOUNT_FIELD, SIDES} from '../slips/slip';
import type {Situation} from '../suggestions/accounts';
import {lastAmount} from '../suggestions/descriptions';
import type {TaxCategory} from '../tax';
import {evaluateAmount, parseAmount, parseBalance} from '../typing/amount';
import {withTaxAdded} from './addedTax';
import type {PickItem, PickItems} from './pickItems';

type Action =
  | {action: 'rest' | 'roundDown' | 'roundUp' | 'last'; amount: number}
  /** `amount` is what line `target` becomes. */
  | {action: 'takeOff'; target: number; amount: number}
  | {action: 'addTax'; category: TaxCategory};

export type AmountOffer = Action & {kind: 'amount'; movesOn: boolean};
export type AmountItem = Extract<PickItem, {kind: 'amount'}>;

export const amountItem = (action: Action, movesOn = false): AmountItem => ({
  ...action,
  kind: 'amount',
  group: 'amounts',
  movesOn,
});

/** The receipt's total less the lines. Undefined when no total was given, or they agree. */
export function totalDifference(draft: Draft): number | undefined {
  const total = draft.receiptTotal && parseAmount(draft.receiptTotal).value;
  return (total && total - draftTotal(draft)) || undefined;
}

/** What the other lines leave of the receipt's total, if anything. */
export function restFor(draft: Draft, at: number): number | undefined {
  const others = draft.lines.filter((_, index) => index !== at);
  const rest = totalDifference({...draft, lines: others}) ?? 0;
  return rest > 0 ? rest : undefined;
}

/** For a negative amount: the nearest line above that has the same accounts and is large enough. */
function takeOffItem(draft: Draft, at: number): AmountItem | undefined {
  const line = draft.lines[at];
  const discount = -(parseBalance(line.amount).value ?? 0);
  for (let target = at - 1; discount > 0 && target >= 0; target--) {
    const above = draft.lines[target];
    const amount = (parseAmount(above.amount).value ?? 0) - discount;
    const sameAccounts = SIDES.map(side => ACCOUNT_FIELD[side]).every(
      field => !line[field] || line[field] === above[field],
    );
    if (sameAccounts && amount > 0) {
      return amountItem({action: 'takeOff', target, amount});
    }
  }
  return undefined;
}

/** For a calculation that leaves a fraction of a yen. */
function roundingItems(typed: string): AmountItem[] {
  const {down = 0, up = 0} = evaluateAmount(typed).value ?? {};
  const actions = [
    {action: 'roundDown', amount: down},
    {action: 'roundUp', amount: up},
  ] as const;
  return actions
    .filter(
      ({amount}) => down !== up && amount && Math.abs(amount) <= MAX_AMOUNT,
    )
    .map(action => amountItem(action));
}

/** The ways to put right a line's amount that would be refused. */
export function correctionItems(draft: Draft, at: number): AmountItem[] {
  const takeOff = takeOffItem(draft, at);
  return takeOff ? [takeOff] : roundingItems(draft.lines[at].amount);
}

/** What is offered beside the keypad for this line's amount as it is typed now. */
export function amountItems(
  situation: Situation,
  draft: Draft,
  at: number,
): PickItems {
  const line = draft.lines[at];
  const corrections = correctionItems(draft, at);
  if (corrections.length) {
    return {chips: corrections, list: [], preferred: -1};
  }
  const typed = parseAmount(line.amount).value;
  const [rest, last] = [restFor(draft, at), lastAmount(situation)];
  const chips = [
    ...(rest && rest !== typed
      ? [amountItem({action: 'rest', amount: rest})]
      : []),
    ...(last && last !== typed
      ? [amountItem({action: 'last', amount: last})]
      : []),
  ];
  const takesRest = rest && !line.amount && !isEmptyLine(line, draft.preset);
  return {chips, list: [], preferred: takesRest ? 0 : -1};
}

export function withAmountItem(
  draft: Draft,
  at: number,
  item: AmountOffer,
): Draft {
  if (item.action === 'addTax') {
    return withTaxAdded(draft, at, item.category);
  }
  const amount = grouped(item.amount);
  const lines = draft.lines.slice();
  if (item.action !== 'takeOff') {
    lines[at] = {...lines[at], amount, addedTax: undefined};
    return {...draft, lines};
  }
  lines[item.target] = {...lines[item.target], amount};
  lines[at] = emptyLine(draft.preset);
  // The slip's total must fall by exactly the discount, so no tax is shared out again.
  return {
    ...draft,
    lines: lines.map(line =>
      line.addedTax ? {...line, addedTax: undefined} : line,
    ),
  };
}
