import {answer} from '@/domain/guided/interview';
import {amountOf} from '@/domain/guided/lineAnswers';
import {openingInterview, withInterview} from '@/domain/guided/lineInterview';
import {notesOn} from '@/domain/guided/lineNotes';
import {trialLine} from '@/domain/guided/trial';
import {newDraft} from '@/domain/slips/draft';
import {saveSlip} from '@/store/slips';
import {STARTERS} from '~/support/books/guidedSamples';
import {seedWith, TODAY} from '~/support/books/seeds';

export const [MEETING, DINING, GIFTS, FARES, , SUPPLIES, PURCHASES, RENT] =
  STARTERS;

export const chart = seedWith().documents;
export const onPayment = {chart, type: 'payment'};

/** Takes one step in the line's interview, as the panel does. */
export const step = (line, templates, act, slip = onPayment) =>
  withInterview(
    slip,
    line,
    act({...openingInterview(line, templates), amount: amountOf(line)}),
  );

export const answering = (line, templates, answers, slip = onPayment) =>
  answers.reduce(
    (now, text) => step(now, templates, open => answer(open, text), slip),
    line,
  );

export const answered = (template, amount, answers) =>
  answering(trialLine(template, String(amount)), [template], answers);

export const noteKinds = (line, slip = onPayment) =>
  notesOn(slip, line, false).map(({kind}) => kind);

export const saveLine = async (app, line) =>
  (
    await app.dispatch(
      saveSlip({...newDraft(app.books(), 'transfer', TODAY), lines: [line]}),
    )
  ).lines[0];
