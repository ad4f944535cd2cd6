import type {ReactElement} from 'react';
import {Column} from '@/components/layout';
import {Text} from '@/components/Text';
import type {BatchSummary} from '@/domain/api/batch';
import {formatPeriod} from '@/domain/calendar';
import {periodOf, type Batch} from '@/domain/sending/batch';
import {useWords} from '@/i18n/useWords';
import {countsText} from './batchWords';

/** Its period over its counts, the same for the client and for the firm. */
export function BatchTitle({
  batch,
}: {
  batch: Batch | BatchSummary;
}): ReactElement {
  const words = useWords();
  return (
    <Column gap={0} grow>
      <Text bold>{formatPeriod(periodOf(batch), words.language)}</Text>
      <Text size="small" tone="muted">
        {countsText(words, batch)}
      </Text>
    </Column>
  );
}
