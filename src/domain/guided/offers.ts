import {memo} from '../memo';
import {search, searchKey} from '../search/match';
import {parseAnswer} from './answers';
import type {Question} from './template';

/** A number is as quick to key in as to find among many. */
const OFFERS_SHOWN = {text: 12, number: 4, choice: 0};

const keyed = memo((answers: readonly string[]) =>
  answers.map(text => ({text, key: searchKey(text)})),
);

/** The earlier answers to show as chips, narrowed by what has been typed. */
export function offersFor(
  question: Question,
  earlier: readonly string[],
  typed: string,
): string[] {
  const matching = typed
    ? search(keyed(earlier), typed).map(({text}) => text)
    : earlier;
  const most = OFFERS_SHOWN[question.kind];
  const offers: string[] = [];
  for (let at = 0; at < matching.length && offers.length < most; at++) {
    // The same wording may have taken another kind of answer before.
    if (parseAnswer(question, matching[at]).value === matching[at]) {
      offers.push(matching[at]);
    }
  }
  return offers;
}
