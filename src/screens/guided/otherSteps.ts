import {longestAnswer} from '@/domain/guided/answers';
import type {Effect} from '@/domain/guided/booking';
import {composed, descriptionOf} from '@/domain/guided/compose';
import {
  finish,
  goTo,
  resultOf,
  type Interview,
} from '@/domain/guided/interview';
import {answerRows} from '@/domain/guided/report';
import {
  promptOf,
  templateName,
  type GuidedAnswers,
} from '@/domain/guided/template';
import {DESCRIPTION_LIMIT} from '@/domain/text';
import type {Words} from '@/i18n/useWords';
import {effectValues} from './effectWords';
import type {Option, Step} from './step';
import type {InterviewControl} from './useInterview';

export interface StepSources {
  words: Words;
  control: InterviewControl;
  /** Whole interviews that can be repeated, the latest first. */
  recent: readonly GuidedAnswers[];
}

export const noneAction = ({words, control}: StepSources): Option => ({
  title: words.t('guided.none'),
  onPick: control.sayNone,
});

export const repeatOptions = ({control, recent}: StepSources): Option[] =>
  recent.map(earlier => ({
    title: descriptionOf(earlier),
    icon: 'history',
    onPick: () => control.repeat(earlier),
  }));

/** The templates that fit the line, each with what it will ask. */
export function chooserStep(sources: StepSources): Step {
  const {words, control} = sources;
  const {t, language} = words;
  const {offered, interview} = control;
  const templates = offered.map(template => ({
    title: templateName(template, language),
    detail: template.questions
      .slice(0, 3)
      .map(question => promptOf(question, language))
      .join(' / '),
    onPick: () => control.choose(template),
  }));
  return {
    key: 'chooser',
    caption: t('guided.title'),
    title: t('guided.choose'),
    options: [...templates, ...repeatOptions(sources)],
    tileWidth: 300,
    actions: offered.length ? [noneAction(sources)] : [],
    marked: Math.max(
      0,
      offered.findIndex(({id}) => id === interview?.template.id),
    ),
  };
}

/** Every answer at once: where Guided reopens, and where it warns of a cut. */
export function reviewStep(
  {words: {t, language}, control}: StepSources,
  interview: Interview,
  askToRemove: () => void,
): Step {
  const {template} = interview;
  const guided = resultOf(interview);
  const {truncated, lost} = composed(guided);
  const open = (index: number) => () => control.change(goTo(interview, index));
  const options = answerRows({guided}, language).map(
    ({index, question, answer, optional}): Option => ({
      title: answer || t(optional ? 'guided.skipped' : 'guided.unanswered'),
      detail: question,
      wrong: !answer && !optional,
      onPick: open(index),
    }),
  );
  const {newer} = control;
  const actions = [
    {title: t('guided.remove'), onPick: askToRemove},
    newer && {title: t('guided.newer'), onPick: () => control.choose(newer)},
    truncated && {
      title: t('guided.shorten'),
      onPick: open(longestAnswer(template, guided.answers)),
    },
    {
      title: t(truncated ? 'guided.useCut' : 'guided.use'),
      onPick: () => control.change(finish(interview)),
    },
  ].flatMap(action => action || []);
  return {
    key: `review/${template.version}`,
    caption: templateName(template, language),
    title: truncated
      ? t('guided.cut', {limit: DESCRIPTION_LIMIT})
      : t('guided.review'),
    warning: truncated ? t('guided.lost', {lost}) : undefined,
    options,
    tileWidth: 150,
    actions,
    marked: options.length + actions.length - (truncated ? 2 : 1),
  };
}

/** Asked when an answer would set a cell otherwise than the user chose. */
export function disagreementStep(
  {words, control}: StepSources,
  effect: Effect,
): Step {
  const {t} = words;
  const values = effectValues(words, control.slip.chart, control.line, effect);
  return {
    key: `disagreement/${effect.field}`,
    caption: t('guided.title'),
    title: t('guided.disagreement.title', values),
    help: t('guided.disagreement.help', values),
    options: [
      {title: t('guided.changeTo', values), onPick: () => control.settle(true)},
      {title: t('guided.keep', values), onPick: () => control.settle(false)},
    ],
    tileWidth: 200,
    actions: [],
    // Nothing is marked, so that a second Enter cannot answer this unseen.
    marked: -1,
  };
}
