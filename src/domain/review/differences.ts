import type {SentSlip} from '../api/batch';
import type {SlipLine} from '../slips/slip';

/** What staff can see of a slip and of a line, each as a value that compares with `===`. */
const SLIP_PARTS = {
  date: slip => slip.date,
  number: slip => `${slip.type} ${slip.number}`,
  receipts: slip => slip.receipts.map(({sha256}) => sha256).join(),
} satisfies Record<string, (slip: SentSlip) => unknown>;

const LINE_PARTS = {
  debit: line => `${line.debitAccountId} ${line.debitSubId}`,
  credit: line => `${line.creditAccountId} ${line.creditSubId}`,
  description: line => line.description,
  amount: line => line.amount,
  tax: line => `${line.taxCategory} ${!!line.noInvoice}`,
  answers: line => JSON.stringify(line.guided?.answers),
} satisfies Record<string, (line: SlipLine) => unknown>;

export type SlipPart = keyof typeof SLIP_PARTS;
export type LinePart = keyof typeof LINE_PARTS;

export type Difference =
  | {part: SlipPart}
  | {part: LinePart; before: SlipLine; now: SlipLine}
  | {part: 'lineAdded' | 'lineRemoved'; line: SlipLine};

const differing = <Item, Part extends string>(
  parts: Record<Part, (item: Item) => unknown>,
  before: Item,
  now: Item,
): Part[] =>
  (Object.keys(parts) as Part[]).filter(
    part => parts[part](before) !== parts[part](now),
  );

/** Empty for a slip that was only saved again. Lines are paired by id. */
export function differences(before: SentSlip, now: SentSlip): Difference[] {
  const sameLine = (line: SlipLine, slip: SentSlip) =>
    slip.lines.find(other => other.id === line.id);
  return [
    ...differing(SLIP_PARTS, before, now).map(part => ({part})),
    ...now.lines.flatMap((line): Difference[] => {
      const was = sameLine(line, before);
      return was
        ? differing(LINE_PARTS, was, line).map(part => ({
            part,
            before: was,
            now: line,
          }))
        : [{part: 'lineAdded', line}];
    }),
    ...before.lines
      .filter(line => !sameLine(line, now))
      .map((line): Difference => ({part: 'lineRemoved', line})),
  ];
}
