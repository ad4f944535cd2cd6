import type {ReactElement} from 'react';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {storedMonths, type Books} from '@/domain/books';
import {addMonths, formatMonth} from '@/domain/calendar';
import {useWords} from '@/i18n/useWords';
import type {Filter} from './Filters';

interface Props {
  books: Books;
  filter: Filter;
  onChange(filter: Filter): void;
  /** Starts selecting slips to copy. */
  onSelect?(): void;
}

/** Says why the list is empty, and offers the way to the nearest slips. */
export function NoSlips({
  books,
  filter,
  onChange,
  onSelect,
}: Props): ReactElement {
  const {t, language} = useWords();
  const used = storedMonths(books).filter(
    month => books.summaries[month].slips,
  );
  const month = formatMonth(filter.month, language);
  if (used.length === 0) {
    return (
      <EmptyState icon="file-document-edit-outline" text={t('list.empty')} />
    );
  }
  if (used.includes(filter.month)) {
    return (
      <EmptyState icon="filter-outline" text={t('list.emptyType', {month})}>
        <Button
          kind="outline"
          title={t('list.showAllTypes')}
          onPress={() => onChange({...filter, type: null})}
        />
      </EmptyState>
    );
  }
  const nearest = used.filter(other => other < filter.month).at(-1) ?? used[0];
  const named = {month: formatMonth(nearest, language)};
  const show = () => onChange({...filter, month: nearest});
  return (
    <EmptyState
      icon="calendar-blank-outline"
      text={t('list.emptyMonth', {month})}>
      {onSelect && nearest === addMonths(filter.month, -1) && (
        <Button
          icon="content-copy"
          title={t('list.copyFrom', named)}
          onPress={() => {
            show();
            onSelect();
          }}
        />
      )}
      <Button kind="outline" title={t('list.goTo', named)} onPress={show} />
    </EmptyState>
  );
}
