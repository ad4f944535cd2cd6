import {accountKey} from '../domain/chart/accountSearch';
import {memo} from '../domain/memo';
import {phraseWordings} from '../domain/suggestions/descriptions';
import {History} from '../domain/suggestions/history';
import {selectBooks, type Context, type Thunk} from './state';

const PAUSE_MS = 30;
/** What an entry form opened right after start-up waits for. */
const MONTHS_AT_ONCE = 1;

const historyOf = memo((_context: Context) => new History());

export const currentHistory =
  (): Thunk<History> => (_dispatch, getState, context) => {
    const history = historyOf(context);
    history.follow(selectBooks(getState()), MONTHS_AT_ONCE);
    return history;
  };

/** Reads the history a month at a time after start-up, leaving the frames between to the user. */
export const learnHistory =
  (): Thunk<() => void> => (_dispatch, getState, context) => {
    let timer = setTimeout(step, PAUSE_MS);
    function step(): void {
      const {books} = getState();
      if (books && historyOf(context).follow(books, 1)) {
        historyOf(context).likeliest();
        phraseWordings(books.phrases);
        books.accounts.forEach(account => accountKey(account));
      } else if (books) {
        timer = setTimeout(step, PAUSE_MS);
      }
    }
    return () => clearTimeout(timer);
  };
