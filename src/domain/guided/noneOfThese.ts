import {memo} from '../memo';
import {fold} from '../search/match';
import type {GuidedDraftFields} from './lineFields';
import {hasAccount, type LineAccounts} from './lookup';

/** Beyond this the oldest are forgotten, since the list is stored as one value. */
const MOST_REMEMBERED = 2_000;

export interface NoneMemory {
  noneOfThese: string[];
}
type Line = LineAccounts & {description: string} & GuidedDraftFields;

/** Without digits and spaces: parking on the 5th is parking on the 6th. */
const wordsOf = ({description}: {description: string}): string =>
  fold(description).replace(/[\d\s]/g, '');

const setOf = memo((keys: string[]) => new Set(keys));

const keysOf = (line: Line): string[] =>
  [line.debitAccountId, line.creditAccountId].map(id => id + wordsOf(line));

/** Said of this description, or before there was one: it does not carry over to a retyped one. */
function saidNone(line: Line): string | undefined {
  const {noneOfThese, answeredFor, guided} = line;
  const retyped =
    !!answeredFor && wordsOf({description: answeredFor}) !== wordsOf(line);
  return noneOfThese && !guided && !retyped && hasAccount(line, noneOfThese)
    ? noneOfThese
    : undefined;
}

/** The account for which this line's answer is "None of these", given now or remembered. */
export function noneOfTheseOn(
  {noneOfThese: remembered}: NoneMemory,
  line: Line,
): string | undefined {
  if (line.guided || line.noneOfThese === null) {
    return undefined;
  }
  const said = saidNone(line);
  if (said || remembered.length === 0) {
    return said;
  }
  const at = keysOf(line).findIndex(key => setOf(remembered).has(key));
  return [line.debitAccountId, line.creditAccountId][at] ?? undefined;
}

/** What saving these lines adds to the memory, or takes out of it. */
export function rememberNone(
  memory: NoneMemory,
  lines: readonly Line[],
): Partial<NoneMemory> {
  const said = lines.filter(
    line => line.noneOfThese !== undefined && wordsOf(line),
  );
  if (said.length === 0) {
    return {};
  }
  const keys = new Set(memory.noneOfThese);
  for (const line of said) {
    if (line.noneOfThese === null) {
      keysOf(line).forEach(key => keys.delete(key));
    } else if (saidNone(line)) {
      keys.add(line.noneOfThese + wordsOf(line));
    }
  }
  return {noneOfThese: [...keys].slice(-MOST_REMEMBERED)};
}
