import type {ReactElement} from 'react';
import type {Books} from '@/domain/books';
import {favouritesOf} from '@/domain/copying/shortcuts';
import {yen} from '@/domain/money';
import type {Draft} from '@/domain/slips/draft';
import {totalOf} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {accountsOf, headlineOf} from '../list/listed';
import {Shelf} from './Shelf';
import {ShortcutCard} from './ShortcutCard';
import {useCopy, usePin} from './useSlipActions';

interface Props {
  books: Books;
  onStart(draft: Draft): void;
}

export function Favourites({books, onStart}: Props): ReactElement | null {
  const words = useWords();
  const {t, language} = words;
  const copy = useCopy();
  const pin = usePin();
  const favourites = favouritesOf(books);
  return favourites.length === 0 ? null : (
    <Shelf title={t('copy.favourites')} foldsBelow={1000}>
      {favourites.map(slip => (
        <ShortcutCard
          key={slip.id}
          testID="favourite"
          wording={headlineOf(words, slip)}
          lead={t(`slip.type.${slip.type}`)}
          detail={accountsOf(books, slip.lines[0], language)}
          amount={yen(totalOf(slip))}
          onPress={() => onStart(copy(slip))}
          side={{
            icon: 'star',
            tone: 'warning',
            label: t('copy.unpin'),
            onPress: () => pin(slip, false),
          }}
        />
      ))}
    </Shelf>
  );
}
