import type {ReactElement} from 'react';
import {Badge} from '@/components/Badge';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import type {Chart} from '@/domain/chart/account';
import type {ReviewedSlip} from '@/domain/review/batchReview';
import {useWords} from '@/i18n/useWords';
import {differenceTexts} from './differenceTexts';

interface Props {
  reviewed: ReviewedSlip;
  chart: Chart;
  note?: string;
}

/** Why a slip needs a look, what staff wrote on it, and what the client changed. Nothing for most slips. */
export function SlipRemarks({
  reviewed,
  chart,
  note,
}: Props): ReactElement | null {
  const words = useWords();
  const {t} = words;
  const {slip, flags, change, before, earlierNotes} = reviewed;
  const badged = flags.length > 0 || !!change;
  if (!badged && !note && earlierNotes.length === 0) {
    return null;
  }
  return (
    <Column gap={2}>
      {badged && (
        <Row wrap gap={4}>
          {change && (
            <Badge
              label={t(`inbox.change.${change}`)}
              tone={change === 'deleted' ? 'danger' : 'accent'}
            />
          )}
          {flags.map(flag => (
            <Badge key={flag} label={t(`inbox.flag.${flag}`)} tone="warning" />
          ))}
        </Row>
      )}
      {earlierNotes.map((earlier, at) => (
        <Text key={at} size="small" tone="muted">
          {t('inbox.earlierNote', {note: earlier})}
        </Text>
      ))}
      {before &&
        differenceTexts(words, chart, before, slip).map((text, at) => (
          <Text key={at} size="small" tone="accent">
            {text}
          </Text>
        ))}
      {note ? (
        <Text size="small" tone="danger">
          {t('inbox.noteOnSlip', {note})}
        </Text>
      ) : null}
    </Column>
  );
}
