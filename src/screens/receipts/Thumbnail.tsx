import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {rotatedBy} from '@/components/viewers/rotatedBox';
import {isPdf} from '@/domain/receipts/importRules';
import type {Receipt} from '@/domain/receipts/receipt';
import {themedStyles} from '@/theme/styles';
import {useReceiptUri} from './useReceiptUri';

/** Fills its parent, which carries the accessible name. */
export function Thumbnail({
  receipt,
  named,
}: {
  receipt: Receipt;
  named?: boolean;
}): ReactElement {
  const styles = useStyles();
  const uri = useReceiptUri(receipt, 'thumbnail');
  const pdf = isPdf(receipt);
  return (
    <View aria-hidden style={styles.frame}>
      {uri ? (
        <Image
          source={{uri}}
          resizeMode="contain"
          style={[StyleSheet.absoluteFill, rotatedBy(receipt.rotation)]}
        />
      ) : null}
      {uri === null && (
        <Icon
          name={pdf ? 'file-pdf-box' : 'image-off-outline'}
          size={named ? 44 : 32}
          tone={pdf ? 'danger' : 'muted'}
        />
      )}
      {uri === null && named && (
        <Text size="small" align="center" numberOfLines={2} style={styles.name}>
          {receipt.name}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.input,
  },
  name: {alignSelf: 'stretch', paddingHorizontal: 6},
}));
