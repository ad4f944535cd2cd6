import {
  answer,
  askedQuestions,
  goTo,
  openQuestions,
  restAsLastTime,
  typeAnswer,
  type Interview,
} from '@/domain/guided/interview';
import {offersFor} from '@/domain/guided/offers';
import {
  answerLabel,
  helpOf,
  promptOf,
  templateName,
} from '@/domain/guided/template';
import {tidy} from '@/domain/text';
import {noneAction, repeatOptions, type StepSources} from './otherSteps';
import type {Option, Step} from './step';

interface Sources extends StepSources {
  interview: Interview;
  index: number;
  /** Earlier answers to this question, most likely first. */
  earlier: readonly string[];
  /** Something has been typed since the question came up, which narrows them. */
  touched: boolean;
}

type Answering = Pick<Step, 'options' | 'marked' | 'field' | 'onEnter'>;

/** In the firm's order, so that the thumb learns them. */
function choiceAnswering({
  words: {t, language},
  control,
  interview,
  index,
}: Sources): Answering {
  const question = interview.template.questions[index];
  const choices = question.choices.map(tidy);
  const given = interview.typed[index];
  const last = interview.lastTime?.[index];
  const take = (text: string) => control.change(answer(interview, text));
  return {
    options: choices.map(choice => {
      const title = answerLabel(question, choice, language);
      const details = [
        title !== choice && choice,
        choice === last && t('guided.lastTime'),
      ];
      return {
        title,
        detail: details.filter(Boolean).join(' · '),
        checked: choice === given,
        onPick: () => take(choice),
      };
    }),
    marked: choices.indexOf(given || (last ?? '')),
    onEnter: () => take(''),
  };
}

function typedAnswering(sources: Sources): Answering {
  const {words, control, interview, index, earlier, touched} = sources;
  const {t} = words;
  const question = interview.template.questions[index];
  const isNumber = question.kind === 'number';
  const text = interview.typed[index];
  const last = !touched && interview.lastTime?.[index];
  const take = (taken: string) => control.change(answer(interview, taken));
  const offers = offersFor(question, earlier, touched ? text : '');
  const options = [...new Set(last ? [last, ...offers] : offers)].map(
    (title): Option => ({
      title,
      detail: title === last ? t('guided.lastTime') : undefined,
      onPick: () => take(title),
    }),
  );
  const ends =
    !interview.reviewed && openQuestions(interview).every(at => at === index);
  const skips = question.optional && !text.trim();
  const hint = options.length ? 'guided.typeOrPick' : 'guided.typeAnswer';
  return {
    options,
    marked: last && !text ? 0 : -1,
    onEnter: () => take(text),
    field: {
      isNumber,
      text,
      placeholder: t(isNumber ? 'guided.number' : hint),
      button: t(skips ? 'guided.skip' : ends ? 'guided.finish' : 'guided.next'),
      onType: typed => control.change(typeAnswer(interview, typed)),
      onTake: () => take(text),
    },
  };
}

function actionsOf(sources: Sources, unbegun: boolean): Option[] {
  const {words, control, interview, index} = sources;
  const {t} = words;
  const {kind, optional} = interview.template.questions[index];
  const repeating = !!interview.lastTime && !interview.reviewed;
  const hasLast = optional || !!interview.lastTime?.[index];
  const actions: (Option | false | undefined)[] = [
    repeating &&
      hasLast && {
        title: t('guided.asLastTime'),
        icon: 'history',
        onPick: () => control.change(restAsLastTime(interview)),
      },
    repeating && {
      title: t('guided.allAnswers'),
      onPick: () => control.change(goTo(interview, 'review')),
    },
    kind === 'choice' &&
      optional && {
        title: t('guided.skip'),
        onPick: () => control.change(answer(interview, '')),
      },
    unbegun && control.offered.length === 1 && noneAction(sources),
  ];
  return actions.flatMap(action => action || []);
}

export function questionStep(sources: Sources): Step {
  const {words, control, interview, index, touched} = sources;
  const {t, language, explain} = words;
  const {template, answers, problem, lastTime} = interview;
  const question = template.questions[index];
  const asked = askedQuestions(interview);
  const unbegun = !lastTime && answers.every(given => given === null);
  const answering =
    question.kind === 'choice'
      ? choiceAnswering(sources)
      : typedAnswering(sources);
  // With several templates, the chooser has offered these.
  const repeats =
    unbegun && !touched && control.offered.length === 1
      ? repeatOptions(sources)
      : [];
  const progress = t('guided.progress', {
    number: asked.indexOf(index) + 1,
    total: asked.length,
  });
  const caption = [
    progress,
    question.optional && t('guided.optional'),
    question.unprinted && t('guided.unprinted'),
    templateName(template, language),
  ];
  return {
    ...answering,
    key: `${template.id}/${template.version}/${index}`,
    caption: caption.filter(Boolean).join(' · '),
    title: promptOf(question, language),
    help: helpOf(question, language),
    error: problem && explain(problem),
    progress: asked.map(at => at === index || answers[at] !== null),
    // Choices keep their places and their numbers.
    options: answering.field
      ? [...repeats, ...answering.options]
      : [...answering.options, ...repeats],
    actions: actionsOf(sources, unbegun),
  };
}
