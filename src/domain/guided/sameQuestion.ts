import {memo} from '../memo';
import {fold} from '../search/match';
import type {Template} from './template';

/**
 * A question is known by its wording, which outlasts reordering and is shared
 * between templates. One that is asked twice is told apart by its turn.
 */
const questionKeys = memo(({questions}: Template): string[] => {
  const wordings = questions.map(({prompt}) =>
    fold(prompt).replace(/[\s?]/g, ''),
  );
  return wordings.map(
    (wording, index) =>
      `${wordings.slice(0, index).filter(other => other === wording).length}:${wording}`,
  );
});

export interface Place {
  /** The index in the earlier template; -1 for none. */
  index: number;
  /** Only its place and kind agree, so the earlier answer is offered and never taken unasked. */
  reworded: boolean;
}

/** Where each of a template's questions stood in an earlier one. */
export function placesIn(earlier: Template, template: Template): Place[] {
  const earlierKeys = questionKeys(earlier);
  const keys = questionKeys(template);
  return keys.map((key, index) => {
    const same = earlierKeys.indexOf(key);
    const reworded =
      same < 0 &&
      earlier.id === template.id &&
      earlier.questions[index]?.kind === template.questions[index].kind &&
      !keys.includes(earlierKeys[index]);
    return {index: reworded ? index : same, reworded};
  });
}
