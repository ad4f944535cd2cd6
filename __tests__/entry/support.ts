import {newDraft} from '@/domain/slips/draft';
import {SlipForm} from '@/screens/slips/entry/form/SlipForm';
import {currentHistory} from '@/store/history';
import {TODAY} from '~/support/books/seeds';

export const openForm = (app, type, preset?) =>
  new SlipForm(
    newDraft(app.books(), type, TODAY, preset),
    {
      books: app.books,
      history: () => app.dispatch(currentHistory()),
      today: () => TODAY,
      saved: () => undefined,
    },
    false,
  );

/** Types each text, with Enter after it. */
export function keyIn(form, ...texts) {
  for (const text of texts) {
    if (text) {
      form.type(text);
    }
    form.goOn();
  }
}

export const penOf = ({state: {cell}}) => `${cell.line + 1} ${cell.field}`;
