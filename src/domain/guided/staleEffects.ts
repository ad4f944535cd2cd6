import type {Chart} from '../chart/account';
import type {DraftLine} from '../slips/draft';
import {defaultTaxOf} from '../slips/lineTax';
import {TAX_RATES} from '../tax';
import {sharesWords} from '../text';
import {effectsOn, releaseEffect} from './booking';
import {descriptionOf} from './compose';
import {withoutAnswers} from './lineAnswers';
import {fitsLine} from './lookup';
import {describingAnswers} from './rewording';

/**
 * Removes the answers of a line that was retyped, and the tax and mark that they set
 * unless the new description still says so: 手土産 in place of 香典 is taxed again.
 */
export function withRetypedAnswersRemoved(
  chart: Chart,
  line: DraftLine,
): DraftLine {
  const guided = describingAnswers(line);
  const written = guided ? descriptionOf(guided) : '';
  let released = line;
  for (const effect of effectsOn(line, guided)) {
    const stillSaid = written.includes(effect.answer)
      ? line.description.includes(effect.answer)
      : sharesWords(written, line.description);
    if (effect.field !== 'accountId' && !stillSaid) {
      released = releaseEffect(chart, released, effect);
    }
  }
  return withoutAnswers(released);
}

/**
 * An answer is about what was bought, so its tax goes with the line to another account.
 * It is released only on an account that bears no tax, such as a deposit or drawings.
 */
export function withAnsweredTaxFollowed(
  chart: Chart,
  before: DraftLine,
  line: DraftLine,
): DraftLine {
  if (
    !line.guided ||
    fitsLine(line.guided.template, line) ||
    TAX_RATES[defaultTaxOf(chart, line)] > 0
  ) {
    return line;
  }
  const effect = effectsOn(before, describingAnswers(line)).find(
    each => each.field === 'taxCategory',
  );
  return effect && TAX_RATES[effect.value] > 0
    ? releaseEffect(chart, line, effect)
    : line;
}
