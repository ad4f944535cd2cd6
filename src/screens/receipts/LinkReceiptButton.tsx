import type {ReactElement} from 'react';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {RADIUS, TOUCH} from '@/theme/theme';

interface Props {
  tall: boolean;
  onPress(): void;
}

/** A dashed strip in the place where the receipt will be shown. */
export function LinkReceiptButton({tall, onPress}: Props): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('receipts.link')}
      onPress={onPress}
      style={[styles.strip, tall ? styles.tall : styles.wide]}>
      <Icon
        name="receipt-text-plus-outline"
        size={tall ? 32 : 22}
        tone="accent"
      />
      <Text bold tone="accent" align="center">
        {t('receipts.link')}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({colors}) => ({
  strip: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    margin: 8,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS,
    borderColor: colors.outline,
  },
  tall: {width: 108, marginLeft: 0},
  wide: {flexDirection: 'row', minHeight: TOUCH, marginBottom: 0},
}));
