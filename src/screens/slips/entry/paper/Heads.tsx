import {memo} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/Text';
import {useWords} from '@/i18n/useWords';
import {usePaperStyles} from './paperStyles';
import {fieldName, useSheet} from './sheet';

/** The printed names of the columns. Each cell has its own name for screen readers. */
export const Heads = memo(function ColumnNames() {
  const {t} = useWords();
  const styles = usePaperStyles();
  const sheet = useSheet();
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.corner} />
      {sheet.fields.map(field => (
        <View
          key={field}
          style={[styles.head, sheet.columns[field], sheet.rule]}>
          <Text
            size="small"
            bold
            align="center"
            color={sheet.ink}
            numberOfLines={1}>
            {sheet.twoSided && field.endsWith('SubId')
              ? t('entry.sub')
              : fieldName(t, field, sheet.twoSided)}
          </Text>
        </View>
      ))}
    </View>
  );
});
