import {loadedMonths, type Books} from '../books';
import {memo} from '../memo';
import type {Slip} from '../slips/slip';
import {unansweredOf} from './conditions';
import {placesIn} from './sameQuestion';
import type {GuidedAnswers, Template} from './template';

/** Bounds the work for one question, however many slips there are. */
const INTERVIEWS_WEIGHED = 600;
const REPEATS_OFFERED = 3;

/** One month's interviews with one version of one template, oldest first. */
interface Run {
  template: Template;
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
          run = {template, interviews: []};
          runs.set(name, run);
        }
        run.interviews.push(answers);
      }
    }
  }
  return [...runs.values()].reverse();
});

const latestMonthsFirst = (books: Pick<Books, 'months'>) =>
  [...loadedMonths(books)].reverse().map(month => books.months[month]);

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
  const found = new Map<string, {fit: number; weight: number}>();
  // Counted apart, so that a busy template cannot crowd out a rare one.
  const seen = {own: 0, other: 0};

  function weigh({template: earlier, interviews}: Run): void {
    const places = placesIn(earlier, template);
    const at = places[question].index;
    const source = earlier.id === template.id ? 'own' : 'other';
    const clues = places
      .map(({index: place}, index) => ({index, place}))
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

  for (const slips of latestMonthsFirst(books)) {
    if (seen.own < INTERVIEWS_WEIGHED) {
      runsOf(slips).forEach(weigh);
    }
  }
  return Array.from(found, ([text, {fit, weight}]) => ({text, fit, weight}))
    .filter(({text}) => text)
    .sort((a, b) => b.fit - a.fit || b.weight - a.weight)
    .map(({text}) => text);
}

/** The latest whole interviews with any of these templates that differ, to be repeated. */
export function recentInterviews(
  books: Pick<Books, 'months'>,
  templates: readonly Template[],
): GuidedAnswers[] {
  const found = new Map<string, GuidedAnswers>();
  let seen = 0;
  for (const slips of latestMonthsFirst(books)) {
    for (const {template, interviews} of runsOf(slips)) {
      const fits = templates.some(({id}) => id === template.id);
      for (let at = interviews.length - 1; fits && at >= 0; at--) {
        const answers = interviews[at];
        const key = answers.join('\n');
        if (!found.has(key) && unansweredOf(template, answers).length === 0) {
          found.set(key, {template, answers});
        }
        if (found.size === REPEATS_OFFERED || ++seen === INTERVIEWS_WEIGHED) {
          return [...found.values()];
        }
      }
    }
  }
  return [...found.values()];
}
