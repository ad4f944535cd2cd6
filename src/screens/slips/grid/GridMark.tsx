import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {formatShortDay} from '@/domain/calendar';
import type {GridRow} from '@/domain/copyGrid/grid';
import {isIncluded, type LeftOut} from '@/domain/copyGrid/leftOut';
import {yen} from '@/domain/money';
import {totalOf} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {TOUCH} from '@/theme/theme';
import {headlineOf} from '../list/listed';
import type {GridActions} from './useGridEditing';

interface Props {
  row: GridRow;
  index: number;
  leftOut: LeftOut | undefined;
  actions: GridActions;
}

/** Why the row is left out, or the button that confirms its amount. */
export function GridMark({
  row,
  index,
  leftOut,
  actions,
}: Props): ReactElement | null {
  const words = useWords();
  const {t, language} = words;
  if (row.unconfirmed && isIncluded(row, leftOut)) {
    return (
      <Touchable
        aria-label={t('grid.confirmFor', {
          wording: headlineOf(words, row.draft),
        })}
        onPress={() => actions.changeRow(index, {unconfirmed: false})}
        style={styles.confirm}>
        <Icon name="check-circle-outline" size={20} tone="warning" />
        <Text size="small" bold tone="warning">
          {t('grid.confirm')}
        </Text>
      </Touchable>
    );
  }
  const slip = leftOut?.slip;
  return leftOut ? (
    <View style={styles.leftOut}>
      <Badge
        tone={leftOut.reason === 'entered' ? 'success' : 'warning'}
        label={t(`grid.leftOut.${leftOut.reason}`)}
      />
      {slip && (
        <Text size="small" tone="muted" numberOfLines={1}>
          {`${formatShortDay(slip.date, language)} ${yen(totalOf(slip))}`}
        </Text>
      )}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  confirm: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH,
    paddingHorizontal: 8,
  },
  leftOut: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    minHeight: TOUCH,
    paddingHorizontal: 4,
  },
});
