import type {ReactElement} from 'react';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {grouped} from '@/domain/money';
import {useWords} from '@/i18n/useWords';
import {NothingFound} from '../copy/SearchState';
import type {Search} from '../copy/useSearch';
import type {Listing} from './useListing';

interface Props {
  listing: Listing;
  search: Search;
}

/** In place of the slips that a search has not found. Says so when it is the type filter that hides them. */
export function NoMatches({listing, search}: Props): ReactElement | null {
  const {t} = useWords();
  const {filter, setFilter, drafts} = listing;
  if (filter.type && search.hidden > 0) {
    const values = {
      type: t(`slip.type.${filter.type}`),
      n: grouped(search.hidden),
    };
    return (
      <EmptyState
        icon="filter-outline"
        text={t('copy.search.hiddenByType', values)}>
        <Button
          kind="outline"
          title={t('list.showAllTypes')}
          onPress={() => setFilter({...filter, type: null})}
        />
      </EmptyState>
    );
  }
  return drafts.length > 0 ? null : <NothingFound search={search} />;
}
