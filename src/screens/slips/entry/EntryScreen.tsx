import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useCallback, useMemo, type ReactElement} from 'react';
import {EmptyState, Pending} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {findSlip, type Books} from '@/domain/books';
import {monthOf, monthPeriod} from '@/domain/calendar';
import {byId} from '@/domain/memo';
import {draftOf, type Draft} from '@/domain/slips/draft';
import {lockOf, type Slip, type SlipRef} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppSelector, useGetBooks, useMonthsLoaded} from '@/store/hooks';
import {selectBooks} from '@/store/state';
import {EntryHeader} from './EntryHeader';
import type {EntryParams, Show} from './params';
import {SlipEditor} from './SlipEditor';

/** Where the saved slip is, if there is one: its unsaved changes may carry another date. */
function placeOf(books: Books, params: EntryParams): SlipRef {
  const {id, date} = 'open' in params ? params.open : params.start;
  return {id, date: byId(books.drafts).get(id)?.savedDate ?? date};
}

/** Work that was left unfinished comes back, except on a slip that can no longer change. */
function firstDraft(
  books: Books,
  params: EntryParams,
  id: string,
  saved: Slip | undefined,
): Draft | undefined {
  const kept = saved && lockOf(saved) ? undefined : byId(books.drafts).get(id);
  if (kept || saved) {
    return kept ?? draftOf(books, saved as Slip);
  }
  return 'start' in params ? asStarted(params.start) : undefined;
}

const asStarted = (draft: Draft): Draft =>
  draft.receiptIds.length > 0 ? {...draft, fromReceipt: true} : draft;

/** One form for a new slip, a saved one and a copy. */
export function EntryScreen({
  route: {params},
}: StaticScreenProps<EntryParams>): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  const getBooks = useGetBooks();
  const place = useMemo(() => placeOf(getBooks(), params), [getBooks, params]);
  const loading = useMonthsLoaded(monthPeriod(monthOf(place.date)));
  const {ready} = loading;
  const lock = useAppSelector(state => {
    const slip = ready && findSlip(selectBooks(state), place);
    return (slip && lockOf(slip)) || null;
  });
  // Taken once, so that this form's own Save does not redraw it on its way out.
  const opened = useMemo(() => {
    const saved = ready ? findSlip(getBooks(), place) : undefined;
    return {
      saved,
      lock,
      first: ready
        ? firstDraft(getBooks(), params, place.id, saved)
        : undefined,
    };
  }, [getBooks, params, place, ready, lock]);
  const editorKey = params.editorKey ?? place.id;
  const show = useCallback<Show>(
    (other, where) =>
      navigation.navigate('Entry', where ? {...other, editorKey} : other),
    [editorKey, navigation],
  );

  return opened.first ? (
    <SlipEditor
      key={`${editorKey}${lock}`}
      first={opened.first}
      saved={opened.saved}
      next={params.next}
      guide={params.guide}
      show={show}
    />
  ) : (
    <>
      <EntryHeader title="" />
      <Screen>
        {ready ? (
          <EmptyState icon="file-hidden" text={t('entry.gone')} />
        ) : (
          <Pending {...loading} />
        )}
      </Screen>
    </>
  );
}
