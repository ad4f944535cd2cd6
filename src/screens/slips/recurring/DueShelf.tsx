import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import type {Books} from '@/domain/books';
import {draftFor, mostPressing} from '@/domain/recurring/schedule';
import {useWords} from '@/i18n/useWords';
import {useToday} from '@/store/hooks';
import {Shelf} from '../copy/Shelf';
import {DueCard} from './DueCard';
import {useDues} from './useDues';

const FEW = 4;

/** On Home, once there is any recurring slip. */
export function DueShelf({books}: {books: Books}): ReactElement | null {
  const {t, explain} = useWords();
  const navigation = useNavigation();
  const today = useToday();
  const {series, open, problem, retry} = useDues(books);
  if (problem) {
    const action = {label: t('common.retry'), onPress: retry};
    return <Banner tone="danger" text={explain(problem)} action={action} />;
  }
  return series?.length ? (
    <Shelf
      title={t('recurring.due', {n: open.length})}
      link={{
        label: t('recurring.showAll'),
        onPress: () => navigation.navigate('Recurring'),
      }}
      action={
        open.length > 1
          ? {
              label: t('recurring.enterAll'),
              onPress: () => navigation.navigate('CopyGrid', {start: 'due'}),
            }
          : undefined
      }>
      {mostPressing(open, today)
        .slice(0, FEW)
        .map(due => (
          <DueCard
            key={due.id}
            due={due}
            begun={!!draftFor(books.drafts, due)}
          />
        ))}
    </Shelf>
  ) : null;
}
