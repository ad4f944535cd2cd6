import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {outlineOf, type Outline} from '@/domain/backup/contents';
import {useWords} from '@/i18n/useWords';
import {useAppSelector} from '@/store/hooks';
import {OutlineCard} from './OutlineCard';

/** What restoring these books would take the place of; nothing on a new device. */
export function Replaced({by}: {by: Outline}): ReactElement | null {
  const {t} = useWords();
  const open = useAppSelector(state => state.status.open);
  const books = useAppSelector(state => state.books);
  if (!open) {
    return <Banner tone="warning" text={t('backup.replacesUnreadable')} />;
  }
  if (!books) {
    return null;
  }
  const present = outlineOf(books.business, books.summaries);
  return (
    <>
      <OutlineCard title={t('backup.present')} outline={present} />
      <Banner
        tone="warning"
        text={t(
          present.businessId === by.businessId
            ? 'backup.replacesSame'
            : 'backup.replacesOther',
        )}
      />
    </>
  );
}
