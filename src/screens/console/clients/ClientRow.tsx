import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {Column} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {Client} from '@/domain/api/firm';
import {formatDay, localDay, monthName} from '@/domain/calendar';
import {useWords} from '@/i18n/useWords';

/** An unlinked client stays listed, since only this firm can reset the password that links it again. */
export type ListedClient = Client & {unlinked: boolean};

interface Props {
  client: ListedClient;
  onPress(): void;
}

export function ClientRow({client, onPress}: Props): ReactElement {
  const {t, language} = useWords();
  const {name, email, entityType, fiscalStartMonth, waiting, lastSubmittedAt} =
    client;
  const facts = [
    t(`setup.${entityType}`),
    t('console.yearEnd', {
      month: monthName(fiscalStartMonth - 1 || 12, language),
    }),
    lastSubmittedAt
      ? t('console.lastSent', {
          day: formatDay(localDay(new Date(lastSubmittedAt)), language),
        })
      : t('console.neverSent'),
  ];
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Column gap={0} grow>
        <Text bold>{name}</Text>
        <Text size="small" tone="muted">
          {email}
        </Text>
        <Text size="small" tone="muted">
          {facts.join(' · ')}
        </Text>
      </Column>
      {client.unlinked && (
        <Badge tone="muted" label={t('auth.unlinkedClient')} />
      )}
      {waiting > 0 && (
        <Badge tone="warning" label={t('console.waiting', {number: waiting})} />
      )}
      <Icon name="dots-vertical" size={24} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
});
