import {parseAnswer} from './answers';
import {descriptionParts, isOutdated, joined} from './compose';
import type {GuidedDraftFields} from './lineFields';
import type {GuidedAnswers} from './template';

const literal = (text: string): string =>
  text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Read back from the changed whole, since the 12 of "{4}月分" is a month only beside the pattern's words. */
function changedAnswers(
  guided: GuidedAnswers,
  change: (text: string) => string,
): string[] {
  const parts = descriptionParts(guided);
  const shape = parts.map(({text, placeholder}) => {
    if (!placeholder) {
      return `(${literal(text)})`;
    }
    const anyDigits = literal(text).replace(/[\d０-９]+/g, '[\\d０-９]+');
    return `(${change(text) === text ? anyDigits : literal(change(text))})`;
  });
  const found = new RegExp(`^${shape.join('')}$`).exec(change(joined(parts)));
  return guided.answers.map((old, index) => {
    const at = parts.findIndex(
      ({placeholder}) =>
        placeholder?.question === index && !placeholder.divides,
    );
    if (!found || at < 0 || found[at + 1] === parts[at].text) {
      return old;
    }
    const question = guided.template.questions[index];
    return parseAnswer(question, found[at + 1]).value ?? old;
  });
}

/** The answers that wrote a line's description: on a copy, last time's until a new one is given. */
export const describingAnswers = ({
  guided,
  lastTime,
  interview,
}: GuidedDraftFields): GuidedAnswers | undefined =>
  guided && lastTime && !interview ? {...guided, answers: lastTime} : guided;

/** Changes a description together with its answers. Answers that cannot follow stay, and show as out of date. */
export function reworded<
  Line extends GuidedDraftFields & {description: string},
>(line: Line, change: (text: string) => string): Line {
  const description = change(line.description);
  const before = describingAnswers(line);
  if (!line.guided || !before || description === line.description) {
    return {...line, description};
  }
  const answers = changedAnswers(before, change);
  if (isOutdated({description, guided: {...before, answers}})) {
    return {...line, description, answeredFor: description};
  }
  const follow = <Old extends string | null>(old: Old, index: number) =>
    old && old === before.answers[index] ? answers[index] : old;
  const {guided, lastTime, interview} = line;
  return {
    ...line,
    description,
    guided: {...guided, answers: guided.answers.map(follow)},
    lastTime: lastTime?.map(follow),
    interview: interview && {
      ...interview,
      typed: interview.typed.map(follow),
      answers: interview.answers.map(follow),
    },
  };
}
