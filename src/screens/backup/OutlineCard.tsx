import moment from 'moment';
import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Card, Column} from '@/components/layout';
import {Text} from '@/components/Text';
import type {Outline} from '@/domain/backup/contents';
import {formatDay, formatMonth, localDay} from '@/domain/calendar';
import {grouped} from '@/domain/money';
import type {Language} from '@/domain/text';
import {useWords} from '@/i18n/useWords';
import type {DamagedReceipt} from '@/services/backup/stageBackup';
import type {Holdings} from '@/services/backup/writeBackup';
import {DamagedReceipts} from './DamagedReceipts';

export const formatInstant = (at: string, language: Language): string =>
  `${formatDay(localDay(new Date(at)), language)} ${moment(at).format('H:mm')}`;

interface Props extends Partial<Holdings> {
  title: string;
  outline: Outline;
  damagedReceipts?: DamagedReceipt[];
}

/** Whose books these are and how much they hold. */
export function OutlineCard({
  title,
  outline: {name, slips, span},
  receipts,
  missingReceipts,
  lostMonths = {},
  lostOldMonths = [],
  damagedReceipts = [],
}: Props): ReactElement {
  const {t, language} = useWords();
  const [from, to] = span?.map(month => formatMonth(month, language)) ?? [];
  const listed = (months: string[]) => ({
    months: months
      .map(month => formatMonth(month, language))
      .join(language === 'ja' ? '、' : ', '),
  });
  const lost = Object.keys(lostMonths);
  return (
    <Card>
      <Column gap={2}>
        <Text size="small" tone="muted" bold>
          {title}
        </Text>
        <Text size="large" bold>
          {name}
        </Text>
        <Text>
          {t('backup.slips', {number: grouped(slips)})}
          {span && t(from === to ? 'backup.month' : 'backup.span', {from, to})}
        </Text>
        {receipts !== undefined && (
          <Text>{t('backup.receipts', {number: grouped(receipts)})}</Text>
        )}
      </Column>
      {lost.length > 0 && (
        <Banner tone="warning" text={t('backup.lostMonths', listed(lost))} />
      )}
      {lostOldMonths.length > 0 && (
        <Banner
          tone="warning"
          text={t('backup.lostOldMonths', listed(lostOldMonths))}
        />
      )}
      {damagedReceipts.length > 0 && (
        <DamagedReceipts receipts={damagedReceipts} />
      )}
      {!!missingReceipts && (
        <Banner
          tone="warning"
          text={t('backup.missingReceipts', {number: grouped(missingReceipts)})}
        />
      )}
    </Card>
  );
}
