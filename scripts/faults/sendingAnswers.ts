import assert from 'node:assert/strict';
import {batchesThatAre} from '@/domain/sending/batchLog';
import {
  questionOf,
  type Answer,
  type Question,
} from '@/domain/sending/questions';
import {answerQuestion, sendPaused} from '@/store/sending/queue';
import {commitReadable} from '@/store/sending/readable';
import {amountMeantBy, REVERSAL_MARK, spentIn} from './sendingChecks';
import {labelOf, type Tablet} from './sendingTablet';
import type {World} from './sendingWorld';

export const hasQuestions = ({app}: Tablet): boolean =>
  app.books().conflicts.length > 0;

export const pausedOn = ({app}: Tablet) =>
  batchesThatAre(app.books().history, 'queued').filter(batch => batch.paused);

export const sendWhatWaits = (tablet: Tablet): Promise<void> =>
  tablet.app.dispatch(sendPaused(pausedOn(tablet)));

/** The app must not ask what it could have known. */
export function noteQuestions({model}: World, tablet: Tablet): void {
  const slips = new Map(tablet.slips().map(slip => [slip.id, slip]));
  for (const {slip, kind, other} of tablet.app.books().conflicts) {
    const current = slips.get(slip.id);
    if (kind === 'ownAside' && current && other && model.isPlain(slip.id)) {
      assert.ok(
        !model.areInLine(slip.id, labelOf(current), labelOf(other)),
        `Asked about ${labelOf(current)} and ${labelOf(other)}, though one followed from the other`,
      );
    }
    model.noteQuestion(slip.id);
  }
}

async function someQuestion({pick}: World, {app}: Tablet): Promise<Question> {
  const conflict = pick(app.books().conflicts);
  let question!: Question;
  await app.dispatch(
    commitReadable(books => {
      question = questionOf(books, conflict);
      return {};
    }),
  );
  return question;
}

/** Takes either side of a question. The books' total must then move by just the difference. */
export async function answerOne(world: World, tablet: Tablet): Promise<void> {
  if (!hasQuestions(tablet)) {
    return;
  }
  const {model} = world;
  const {app} = tablet;
  const {id, slip, kind, current, other, held} = await someQuestion(
    world,
    tablet,
  );
  const answer: Answer =
    kind === 'lookAlike' ? 'books' : world.pick(['books', 'other']);
  const [wanted, rejected] =
    answer === 'books' ? [current, other] : [other, current];
  const spent = spentIn(app.books());
  const before = new Set(tablet.slips().map(each => each.id));
  await app.dispatch(answerQuestion(id, answer, REVERSAL_MARK));
  if (kind === 'lookAlike') {
    return;
  }
  const amountOf = (side: typeof wanted) =>
    side ? amountMeantBy(labelOf(side)) : 0;
  assert.equal(
    spentIn(app.books()),
    spent - amountOf(current) + amountOf(wanted),
  );
  const [wantedLabel, rejectedLabel] = [wanted, rejected].map(side =>
    side ? labelOf(side) : undefined,
  );
  if (held && held.side !== answer) {
    // The accepted slip stays, and the corrections are slips of their own.
    model.chose(slip.id, rejectedLabel, wantedLabel);
    for (const added of tablet
      .slips()
      .filter(each => each.id !== slip.id && !before.has(each.id))) {
      model.chose(added.id, labelOf(added));
      model.noteQuestion(added.id);
    }
  } else {
    model.chose(slip.id, wantedLabel, rejectedLabel);
  }
}
