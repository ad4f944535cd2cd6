import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {storedMonths, type Books} from '../../../domain/books';
import {formatMonth} from '../../../domain/calendar';
import {useWords} from '../../../i18n/useWords';
import type {Filter} from './Filters';

interface Props {
  books: Books;
  filter: Filter;
  onChange(filter: Filter): void;
}

/** Says why the list is empty, and offers the way to the nearest slips. */
export function NoSlips({books, filter, onChange}: Props): ReactElement {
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
  return (
    <EmptyState
      icon="calendar-blank-outline"
      text={t('list.emptyMonth', {month})}>
      <Button
        kind="outline"
        title={t('list.goTo', {month: formatMonth(nearest, language)})}
        onPress={() => onChange({...filter, month: nearest})}
      />
    </EmptyState>
  );
}
