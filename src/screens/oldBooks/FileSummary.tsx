import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Card, Column} from '@/components/layout';
import {ListRow} from '@/components/ListRow';
import {RowsCard} from '@/components/RowsCard';
import {Heading, Text} from '@/components/Text';
import type {RowProblem} from '@/domain/journalFile/entry';
import {grouped} from '@/domain/money';
import {useWords} from '@/i18n/useWords';
import type {OldFile} from '@/store/oldBooksImport';
import {monthSpan} from './BroughtIn';
import {PagedRows} from './PagedRows';

export function FileSummary({file}: {file: OldFile}): ReactElement {
  const words = useWords();
  const {t} = words;
  const {count, alreadyHere, byMonth} = file.entries;
  const others = [
    ['oldBooks.alreadyHere', alreadyHere],
    ['oldBooks.openings', file.openings],
    ['oldBooks.unreadable', file.problems.length],
  ] as const;
  return (
    <Card>
      <Heading>{file.name}</Heading>
      {count ? (
        <Column gap={0}>
          <Text bold>
            {t('oldBooks.newEntries', {entries: grouped(count)})}
          </Text>
          <Text tone="muted">{monthSpan([...byMonth.keys()], words)}</Text>
        </Column>
      ) : (
        <Banner text={t('oldBooks.nothingNew')} />
      )}
      {others.map(
        ([key, entries]) =>
          entries > 0 && (
            <Text
              key={key}
              tone={key === 'oldBooks.unreadable' ? 'warning' : 'muted'}>
              {t(key, {entries: grouped(entries)})}
            </Text>
          ),
      )}
    </Card>
  );
}

export function UnreadableEntries({
  problems,
}: {
  problems: readonly RowProblem[];
}): ReactElement | null {
  const {t, explain} = useWords();
  const row = (found: RowProblem) => (
    <ListRow
      key={found.row}
      title={t('oldBooks.row', {row: found.row})}
      detail={explain(found)}
    />
  );
  if (!problems.length) {
    return null;
  }
  return (
    <RowsCard title={t('oldBooks.unreadableTitle')}>
      <Column pad={12}>
        <Text tone="muted">{t('oldBooks.unreadableHint')}</Text>
      </Column>
      <PagedRows items={problems} row={row} />
    </RowsCard>
  );
}
