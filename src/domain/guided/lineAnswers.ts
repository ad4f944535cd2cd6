import {parseAnswer} from './answers';
import {fill, isOutdated, piecesOf} from './compose';
import {fitsLine, type LineAccounts} from './lookup';
import type {GuidedAnswers} from './template';

interface Described {
  description: string;
  guided?: GuidedAnswers;
}

/** Answers to another account's questions stay only while the description is still theirs. */
export const answersOn = (
  line: Described & LineAccounts,
): GuidedAnswers | undefined =>
  line.guided && (fitsLine(line.guided.template, line) || !isOutdated(line))
    ? line.guided
    : undefined;

export const answerStateOf = (line: Described & LineAccounts) =>
  !line.guided || !fitsLine(line.guided.template, line)
    ? 'unanswered'
    : isOutdated(line)
      ? 'outdated'
      : 'answered';

const literal = (text: string): string =>
  text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Read back from the changed whole, since the 12 of "{4}月分" is a month only beside the pattern's words. */
function changedAnswers(
  {template, answers}: GuidedAnswers,
  change: (text: string) => string,
): string[] {
  const pieces = piecesOf(template.pattern);
  const shape = pieces.map(piece => {
    if ('text' in piece) {
      return `(${literal(piece.text)})`;
    }
    const old = answers[piece.question] ?? '';
    const anyDigits = literal(old).replace(/[\d０-９]+/g, '[\\d０-９]+');
    return `(${change(old) === old ? anyDigits : literal(change(old))})`;
  });
  const found = new RegExp(`^${shape.join('')}$`).exec(
    change(fill(template.pattern, answers)),
  );
  return answers.map((old, index) => {
    const at = pieces.findIndex(
      piece => 'question' in piece && piece.question === index,
    );
    const text = found?.[at + 1] ?? old;
    return parseAnswer(template.questions[index], text).value ?? old;
  });
}

/** Changes a description together with its answers. Answers that cannot follow stay, and show as out of date. */
export function reworded<Line extends Described>(
  line: Line,
  change: (text: string) => string,
): Line {
  const changed = {...line, description: change(line.description)};
  if (!line.guided || changed.description === line.description) {
    return changed;
  }
  const answers = changedAnswers(line.guided, change);
  const followed = {...changed, guided: {...line.guided, answers}};
  return isOutdated(followed) ? changed : followed;
}
