import {useState} from 'react';
import {
  applyEffect,
  newDisagreements,
  type Effect,
  type SlipContext,
} from '@/domain/guided/booking';
import {back, repeat, type Interview} from '@/domain/guided/interview';
import {amountOf, withoutAnswers} from '@/domain/guided/lineAnswers';
import {
  currentTemplateOf,
  interviewWith,
  openingInterview,
  templatesToOffer,
  withInterview,
  withNoneOfThese,
} from '@/domain/guided/lineInterview';
import type {GuidedAnswers, Template} from '@/domain/guided/template';
import type {DraftLine} from '@/domain/slips/draft';

export interface InterviewProps {
  slip: SlipContext;
  line: DraftLine;
  /** All that the firm has published. */
  templates: readonly Template[];
  /** Called at every answer and keystroke, so closing the panel loses nothing. */
  onChange(line: DraftLine): void;
  /** `described` is false when it ends without answers, which leaves the description to the user. */
  onFinish(described: boolean): void;
  onClose(): void;
}

interface Shown {
  interview: Interview | undefined;
  choosing: boolean;
  /** Cells that the user chose, and that the latest answer would set otherwise. */
  disagreements: Effect[];
  /** Where Back leads from the question about them. */
  beforeAnswer?: Interview;
}

/** What is on show in a line's interview, and all that the user can do there. */
export interface InterviewControl extends Shown {
  slip: SlipContext;
  line: DraftLine;
  offered: readonly Template[];
  /** A later version of the interview's template. */
  newer: Template | undefined;
  change(next: Interview): void;
  choose(template: Template): void;
  repeat(earlier: GuidedAnswers): void;
  /** Settles the first disagreement, for the answer or against it. */
  settle(asAnswered: boolean): void;
  sayNone(): void;
  removeAnswers(): void;
  /** Absent at the first step. */
  back: (() => void) | undefined;
}

export function useInterview(props: InterviewProps): InterviewControl {
  const {slip, line, onChange, onFinish} = props;
  // As they were at the start: a refresh must not disturb the interview.
  const [{offered, current}] = useState(() => ({
    offered: templatesToOffer(line, props.templates),
    current: currentTemplateOf(line, props.templates),
  }));
  const [shown, setShown] = useState<Shown>(() => {
    const opening = openingInterview(line, props.templates);
    return {interview: opening, choosing: !opening, disagreements: []};
  });
  const {choosing, disagreements, beforeAnswer} = shown;
  const interview = shown.interview && {
    ...shown.interview,
    amount: amountOf(line),
  };

  const show = (next: Interview | undefined, open: Effect[] = []) =>
    next?.step === 'done' && open.length === 0
      ? onFinish(true)
      : setShown({
          interview: next,
          choosing: false,
          disagreements: open,
          beforeAnswer: disagreements.length ? beforeAnswer : interview,
        });

  const change = (next: Interview) => {
    if (next.problem) {
      return show(next);
    }
    const written = withInterview(slip, line, next);
    onChange(written);
    show(next, newDisagreements(slip, line, written));
  };

  function stepBack(): (() => void) | undefined {
    if (choosing || !interview) {
      return undefined;
    }
    if (disagreements.length > 0 && beforeAnswer) {
      return () => {
        onChange(withInterview(slip, line, beforeAnswer));
        show(beforeAnswer);
      };
    }
    const before = back(interview);
    if (before) {
      return () => change(before);
    }
    return offered.some(({id}) => id !== interview.template.id)
      ? () => setShown({...shown, choosing: true})
      : undefined;
  }

  const isNewer =
    current &&
    current.id === interview?.template.id &&
    current.version > interview.template.version;
  return {
    ...shown,
    interview,
    slip,
    line,
    offered,
    newer: isNewer ? current : undefined,
    change,
    back: stepBack(),
    choose(template) {
      const same =
        template.id === interview?.template.id &&
        template.version === interview.template.version;
      show(same ? interview : interviewWith(line, template));
    },
    repeat(earlier) {
      const template = offered.find(({id}) => id === earlier.template.id);
      change(repeat(template ?? earlier.template, earlier));
    },
    settle(asAnswered) {
      if (asAnswered) {
        onChange(applyEffect(slip.chart, line, disagreements[0]));
      }
      show(interview, disagreements.slice(1));
    },
    sayNone() {
      const template = (!choosing && interview?.template) || offered[0];
      onChange(withNoneOfThese(slip, line, template.accountId));
      onFinish(false);
    },
    removeAnswers() {
      onChange(withoutAnswers(line));
      onFinish(false);
    },
  };
}
