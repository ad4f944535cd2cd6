import {memo} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/Badge';
import {Fill} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {stateOf, type Filed} from '@/domain/receipts/gallery';
import type {Receipt} from '@/domain/receipts/receipt';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {RADIUS} from '@/theme/theme';
import {captionOf} from './captionOf';
import {Thumbnail} from './Thumbnail';

const TONES = {
  linked: 'success',
  unlinked: 'warning',
  draft: 'accent',
} as const;

interface Props extends Filed {
  width: number;
  onPress(receipt: Receipt): void;
}

export const ReceiptTile = memo(function Tile({
  width,
  onPress,
  ...filed
}: Props) {
  const words = useWords();
  const styles = useStyles();
  const {receipt} = filed;
  const state = stateOf(filed);
  const stateName = words.t(`receipts.state.${state}`);
  const caption = captionOf(filed, words);
  return (
    <Touchable
      aria-label={[stateName, caption, receipt.name].filter(Boolean).join(', ')}
      onPress={() => onPress(receipt)}
      style={[styles.tile, {width}]}>
      <Fill>
        <Thumbnail receipt={receipt} named />
        <View style={styles.badge}>
          <Badge label={stateName} tone={TONES[state]} />
        </View>
      </Fill>
      <Text size="small" numberOfLines={1} style={styles.caption}>
        {caption}
      </Text>
    </Touchable>
  );
});

const useStyles = themedStyles(({colors}) => ({
  tile: {
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  badge: {position: 'absolute', bottom: 6, left: 6},
  caption: {paddingHorizontal: 8, paddingVertical: 6},
}));
