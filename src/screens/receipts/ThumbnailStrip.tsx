import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {Receipt} from '@/domain/receipts/receipt';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {Thumbnail} from './Thumbnail';

interface Props {
  receipts: readonly Receipt[];
  current: Receipt;
  horizontal: boolean;
  onSelect(id: string): void;
  /** Left out on a read-only slip. */
  onAdd?(): void;
}

export function ThumbnailStrip({
  receipts,
  current,
  horizontal,
  onSelect,
  onAdd,
}: Props): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal={horizontal}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.tiles}>
      {onAdd && (
        <Touchable
          aria-label={t('receipts.link')}
          onPress={onAdd}
          style={[styles.tile, styles.add]}>
          <Icon name="plus" size={20} />
          <Text
            size="small"
            tone="accent"
            align="center"
            maxFontSizeMultiplier={1}>
            {t('receipts.link')}
          </Text>
        </Touchable>
      )}
      {receipts.map((receipt, index) => (
        <Touchable
          key={receipt.id}
          role="radio"
          aria-checked={receipt === current}
          aria-label={t('receipts.numbered', {
            number: index + 1,
            total: receipts.length,
          })}
          onPress={() => onSelect(receipt.id)}
          style={[styles.tile, receipt === current && styles.current]}>
          <Thumbnail receipt={receipt} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({colors}) => ({
  strip: {flexGrow: 0, flexShrink: 0},
  tiles: {gap: 6, padding: 6},
  tile: {
    width: 72,
    height: 64,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  current: {borderWidth: 3, borderColor: colors.primary},
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
}));
