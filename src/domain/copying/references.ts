import {reworded} from '../guided/lineAnswers';
import type {Draft} from '../slips/draft';

/** An invoice or order number: "No322", "No. 12-A", "#1043", "№5". */
const REFERENCE =
  / ?(?<![a-zａ-ｚ])((?:[nｎ][oｏ][.．]? ?|[#＃№])[\d０-９][-\w０-９]*) ?/gi;

/** The document numbers on a slip, which a copy is unlikely to share. */
export const referencesOn = (slip: {
  lines: readonly {description: string}[];
}): string[] =>
  slip.lines.flatMap(line =>
    Array.from(line.description.matchAll(REFERENCE), found => found[1]),
  );

export const withoutReferences = (
  draft: Draft,
  stale: readonly string[],
): Draft => ({
  ...draft,
  lines: draft.lines.map(line =>
    reworded(line, text =>
      text
        .replace(REFERENCE, (spaced, found) =>
          stale.includes(found) ? ' ' : spaced,
        )
        .trim(),
    ),
  ),
});
