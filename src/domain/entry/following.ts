import {followAmount} from '../guided/lineAnswers';
import type {Draft} from '../slips/draft';

/** Works out again the Guided figures of each line that has changed. */
export const withAmountsFollowed = (before: Draft, after: Draft): Draft => ({
  ...after,
  lines: after.lines.map((line, at) =>
    line === before.lines[at] ? line : followAmount(line),
  ),
});
