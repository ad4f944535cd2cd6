import {useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {useWords} from '@/i18n/useWords';

const PAGE = 30;

/** Rows in a page that scrolls, drawn a few at a time, since a file can give thousands. */
export function PagedRows<Item>({
  items,
  row,
}: {
  items: readonly Item[];
  row(item: Item): ReactElement;
}): ReactElement {
  const {t} = useWords();
  const [shown, setShown] = useState(PAGE);
  return (
    <>
      {items.slice(0, shown).map(row)}
      {items.length > shown && (
        <Button
          kind="clear"
          title={t('oldBooks.showMore')}
          onPress={() => setShown(shown * 2)}
        />
      )}
    </>
  );
}
