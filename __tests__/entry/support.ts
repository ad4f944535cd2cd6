import {draftOf, draftSchema, newDraft} from '@/domain/slips/draft';
import {SlipForm} from '@/screens/slips/entry/form/SlipForm';
import {currentHabits} from '@/store/habits';
import {saveSlip} from '@/store/slips';
import {selectFirmPhrases} from '@/store/templates';
import {TODAY} from '~/support/books/seeds';

export const formOf = (app, draft, saved?) =>
  new SlipForm(
    draft,
    {
      books: app.books,
      habitIndex: () => app.dispatch(currentHabits()),
      today: () => TODAY,
      firmPhrases: () => selectFirmPhrases(app.getState()),
      saved: () => saved,
    },
    false,
  );

export const openForm = (app, type, preset?) =>
  formOf(app, newDraft(app.books(), type, TODAY, preset));

export const reopen = (app, saved) =>
  formOf(app, draftOf(app.books(), saved), saved);

/** The form as it comes back from the stored draft. */
export const restarted = (app, form) =>
  formOf(
    app,
    draftSchema.parse(JSON.parse(JSON.stringify(form.draftToKeep()))),
  );

export async function saveForm(app, form) {
  const draft = await form.submit();
  expect(form.state.problems).toEqual([]);
  return app.dispatch(saveSlip(draft));
}

/** Types each text, with Enter after it. */
export function keyIn(form, ...texts) {
  for (const text of texts) {
    if (text) {
      form.type(text);
    }
    form.goOn();
  }
}

export function keyInAt(form, field, text, line = 0) {
  form.moveTo({line, field});
  keyIn(form, text);
}

/** Searches the descriptions and takes the first line that was entered before. */
export function pickPastLine(form, text, line = 0) {
  form.moveTo({line, field: 'description'});
  form.type(text);
  form.choose(
    form.state.pickItems.list.find(({suggestion}) => suggestion?.line),
  );
}

export const lineOf = (form, at = 0) => form.state.draft.lines[at];

export const activeCellOf = ({state: {cell}}) =>
  cell && `${cell.line + 1} ${cell.field}`;
