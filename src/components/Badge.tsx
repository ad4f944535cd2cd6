import {Badge as ElementsBadge} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {SlipStatus, SlipType} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useTheme} from '@/theme/styles';
import {Text} from './Text';

export type BadgeTone = 'muted' | 'accent' | 'success' | 'warning' | 'danger';

export function Badge({
  label,
  tone,
}: {
  label: string;
  tone: BadgeTone;
}): ReactElement {
  const {colors} = useTheme();
  const backgroundColor =
    tone === 'muted' ? colors.input : colors[`${tone}Tint`];
  return (
    <ElementsBadge
      badgeStyle={[styles.badge, {backgroundColor}]}
      value={
        <Text size="small" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      }
    />
  );
}

export type ShownStatus = SlipStatus | 'draft' | 'queued';

const STATUS_TONES: Record<ShownStatus, BadgeTone> = {
  draft: 'warning',
  saved: 'muted',
  queued: 'warning',
  sent: 'accent',
  accepted: 'success',
  returned: 'warning',
};

export function StatusBadge({status}: {status: ShownStatus}): ReactElement {
  const {t} = useWords();
  return (
    <Badge label={t(`slip.status.${status}`)} tone={STATUS_TONES[status]} />
  );
}

export function TypeBadge({type}: {type: SlipType}): ReactElement {
  const {t} = useWords();
  const {bands} = useTheme();
  return (
    <ElementsBadge
      badgeStyle={[styles.badge, styles.type, {backgroundColor: bands[type]}]}
      value={
        <Text size="small" tone="onPrimary" bold numberOfLines={1}>
          {t(`slip.type.${type}`)}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    height: 'auto',
    maxWidth: '100%',
    borderWidth: 0,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 11,
  },
  type: {borderRadius: 4},
});
