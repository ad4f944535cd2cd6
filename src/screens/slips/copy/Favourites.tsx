import {useState, type ReactElement} from 'react';
import {IconButton} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import type {Books} from '@/domain/books';
import {favouritesOf} from '@/domain/copying/shortcuts';
import {yen} from '@/domain/money';
import type {Draft} from '@/domain/slips/draft';
import {totalOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useBooksPart, useChart, useGetBooks} from '@/store/hooks';
import {accountsOf, headlineOf} from '../list/listed';
import {Shelf} from './Shelf';
import {ShortcutCard} from './ShortcutCard';
import {useCopy, usePin} from './useSlipActions';

interface Props {
  onStart(draft: Draft): void;
}

function FavouriteCard({slip, onStart}: Props & {slip: Slip}): ReactElement {
  const words = useWords();
  const {t, language} = words;
  const chart = useChart();
  const copy = useCopy();
  const pin = usePin();
  return (
    <ShortcutCard
      testID="favourite"
      wording={headlineOf(words, slip)}
      lead={t(`slip.type.${slip.type}`)}
      detail={accountsOf(chart, slip.lines[0], language)}
      amount={yen(totalOf(slip))}
      onPress={() => onStart(copy(slip))}
      side={{
        icon: 'star',
        tone: 'warning',
        label: t('copy.unpin'),
        onPress: () => pin(slip, false),
      }}
    />
  );
}

const cardsOf = (books: Books, onStart: Props['onStart']): ReactElement[] =>
  favouritesOf(books).map(slip => (
    <FavouriteCard key={slip.id} slip={slip} onStart={onStart} />
  ));

export function Favourites({
  books,
  onStart,
}: Props & {books: Books}): ReactElement | null {
  const {t} = useWords();
  const cards = cardsOf(books, onStart);
  return cards.length > 0 ? (
    <Shelf title={t('copy.favourites')}>{cards}</Shelf>
  ) : null;
}

/** In place of the shelf, where that would push the slips out of view. */
export function FavouritesButton({onStart}: Props): ReactElement | null {
  const {t} = useWords();
  const getBooks = useGetBooks();
  const {favourites} = useBooksPart('shortcuts');
  const [open, setOpen] = useState(false);
  const start = (draft: Draft) => {
    setOpen(false);
    onStart(draft);
  };
  return favourites.length > 0 || open ? (
    <>
      <IconButton
        icon="star-outline"
        label={t('copy.favourites')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('copy.favourites')} onClose={() => setOpen(false)}>
          {cardsOf(getBooks(), start)}
        </Dialog>
      )}
    </>
  ) : null;
}
