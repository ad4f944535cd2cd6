import {memo} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/Text';
import {useWords} from '@/i18n/useWords';
import {usePaperStyles} from './paperStyles';
import {fieldName} from './cellNames';
import {useSlipGrid} from './slipGrid';

/** The printed names of the columns. Each cell has its own name for screen readers. */
export const Heads = memo(function ColumnNames() {
  const {t} = useWords();
  const styles = usePaperStyles();
  const grid = useSlipGrid();
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.corner} />
      {grid.fields.map(field => (
        <View key={field} style={[styles.head, grid.columns[field], grid.rule]}>
          <Text
            size="small"
            bold
            align="center"
            color={grid.ink}
            numberOfLines={1}>
            {grid.twoSided && field.endsWith('SubId')
              ? t('entry.sub')
              : fieldName(t, field, grid.twoSided)}
          </Text>
        </View>
      ))}
    </View>
  );
});
