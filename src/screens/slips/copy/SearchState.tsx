import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {EmptyState, Pending} from '@/components/EmptyState';
import {useWords} from '@/i18n/useWords';
import type {Search} from './useSearch';

/** In place of results. */
export function NothingFound({
  search,
  text,
}: {
  search: Search;
  text?: string;
}): ReactElement {
  const {t} = useWords();
  return search.done ? (
    <EmptyState icon="magnify" text={text ?? t('copy.search.nothing')} />
  ) : (
    <Pending />
  );
}

/** Above results that stop short of the oldest month. */
export function SearchProblem({search}: {search: Search}): ReactElement | null {
  const {t, explain} = useWords();
  return search.problem ? (
    <Banner
      tone="danger"
      text={explain(search.problem)}
      action={{label: t('common.retry'), onPress: search.retry}}
    />
  ) : null;
}
