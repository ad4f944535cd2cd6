import {useState} from 'react';
import {lineAskedAgain} from '@/domain/guided/lineInterview';
import type {Draft} from '@/domain/slips/draft';
import {lockOf, type Slip} from '@/domain/slips/slip';
import {currentHabits} from '@/store/habits';
import {useAppDispatch, useAppSelector, useGetBooks} from '@/store/hooks';
import {refreshToday} from '@/store/opening';
import {selectFirmPhrases, selectTemplates} from '@/store/templates';
import {takeKeysFrom} from './slipActions';
import {SlipForm} from './SlipForm';

/** The form for this slip. After Save and new it is another one, which starts with the keys typed meanwhile. */
export function useOpenedForm(
  first: Draft,
  saved: Slip | undefined,
  guide: number | undefined,
): SlipForm {
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  const templates = useAppSelector(selectTemplates);
  const open = () => {
    const opened = new SlipForm(
      first,
      {
        books: getBooks,
        habitIndex: () => dispatch(currentHabits()),
        today: () => dispatch(refreshToday()),
        firmPhrases: () =>
          dispatch((_, getState) => selectFirmPhrases(getState())),
        saved: () => saved,
      },
      !!saved && !!lockOf(saved),
    );
    const asked = guide ?? lineAskedAgain(first, templates);
    if (asked !== undefined && !opened.readOnly) {
      opened.startGuiding(asked);
    }
    return opened;
  };
  const [form, setForm] = useState(open);
  if (form.opened.id === first.id) {
    return form;
  }
  const next = open();
  takeKeysFrom(next, form);
  setForm(next);
  return next;
}
