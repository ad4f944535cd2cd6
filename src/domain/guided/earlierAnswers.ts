import {loadedMonths, type Books} from '../books';
import {memo} from '../memo';
import type {Slip} from '../slips/slip';
import {questionKeys} from './answers';
import type {Template} from './template';

/** Bounds the work for one question, however many slips there are. */
const INTERVIEWS_WEIGHED = 2_000;

/** One month's interviews with one version of one template, oldest first. */
interface Run {
  templateId: string;
  keys: string[];
  interviews: string[][];
}

const runsOf = memo((slips: readonly Slip[]): Run[] => {
  const runs = new Map<string, Run>();
  for (const {lines} of slips) {
    for (const {guided} of lines) {
      if (guided) {
        const {template, answers} = guided;
        // Firms that adopt the starter set share its ids.
        const name = template.firmId + template.id + template.version;
        let run = runs.get(name);
        if (!run) {
          const keys = questionKeys(template);
          run = {templateId: template.id, keys, interviews: []};
          runs.set(name, run);
        }
        run.interviews.push(answers);
      }
    }
  }
  return [...runs.values()].reverse();
});

/**
 * What this business has answered to a question, most likely first: answers
 * from the interviews that agree most with `given`, then from this template
 * before others that ask the same, then the frequent and recent.
 */
export function earlierAnswers(
  books: Pick<Books, 'months'>,
  template: Template,
  question: number,
  given: readonly string[],
): string[] {
  const keys = questionKeys(template);
  const found = new Map<string, {fit: number; weight: number}>();
  // Counted apart, so that a busy template cannot crowd out a rare one.
  const seen = {own: 0, other: 0};

  function weigh({templateId, keys: asked, interviews}: Run): void {
    const at = asked.indexOf(keys[question]);
    const source = templateId === template.id ? 'own' : 'other';
    const clues = keys
      .map((key, index) => ({index, place: asked.indexOf(key)}))
      .filter(
        ({index, place}) => index !== question && place >= 0 && given[index],
      );
    let next = at < 0 ? 0 : interviews.length;
    while (next > 0 && seen[source] < INTERVIEWS_WEIGHED) {
      const answers = interviews[--next];
      const weight = 1 / (10 + seen[source]++);
      let fit = source === 'own' ? 1 : 0;
      for (const {index, place} of clues) {
        fit += answers[place] === given[index] ? 2 : 0;
      }
      const best = found.get(answers[at]);
      if (!best || fit > best.fit) {
        found.set(answers[at], {fit, weight});
      } else if (fit === best.fit) {
        best.weight += weight;
      }
    }
  }

  for (const month of [...loadedMonths(books)].reverse()) {
    if (seen.own < INTERVIEWS_WEIGHED) {
      runsOf(books.months[month]).forEach(weigh);
    }
  }
  return Array.from(found, ([text, {fit, weight}]) => ({text, fit, weight}))
    .filter(({text}) => text)
    .sort((a, b) => b.fit - a.fit || b.weight - a.weight)
    .map(({text}) => text);
}
