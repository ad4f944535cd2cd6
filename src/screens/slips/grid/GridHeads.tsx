import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';

export const COLUMNS = StyleSheet.create({
  date: {width: 106},
  accounts: {width: 164, paddingHorizontal: 8},
  description: {flex: 1},
  amount: {width: 124},
  mark: {width: 140},
});

export function GridHeads(): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const heads = [
    ['date', t('slip.date')],
    ['accounts', t('grid.accounts')],
    ['description', t('slip.description')],
    ['amount', t('slip.amount')],
  ] as const;
  return (
    <Row gap={0} style={styles.heads}>
      {heads.map(([column, title]) => (
        <Text
          key={column}
          size="small"
          bold
          tone="muted"
          align={column === 'amount' ? 'right' : undefined}
          style={[COLUMNS[column], styles.head]}>
          {title}
        </Text>
      ))}
      <View style={COLUMNS.mark} />
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  heads: {
    paddingLeft: TOUCH,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  head: {paddingHorizontal: 8, paddingVertical: 6},
}));
