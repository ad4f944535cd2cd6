import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Bar} from 'react-native-progress';
import {Column} from '../../components/layout';
import {Text} from '../../components/Text';
import {useWords} from '../../i18n/useWords';
import {useAppSelector} from '../../store/hooks';
import {useTheme} from '../../theme/styles';

/** The only part of the tab that redraws as bytes move. */
export function TransferBar(): ReactElement | null {
  const {t} = useWords();
  const {colors} = useTheme();
  const transfer = useAppSelector(state => state.firm.transfer);
  if (!transfer?.total) {
    return null;
  }
  const {done, total} = transfer;
  const label = t('firm.progress', {done: Math.floor(done), total});
  return (
    <Column gap={4}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={Math.round((done / total) * 100)}>
        <Bar
          progress={done / total}
          width={null}
          color={colors.accent}
          unfilledColor={colors.border}
          borderWidth={0}
        />
      </View>
      <Text size="small" tone="muted">
        {label}
      </Text>
    </Column>
  );
}
