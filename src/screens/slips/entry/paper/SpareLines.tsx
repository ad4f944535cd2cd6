import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {firstCell} from '@/domain/entry/cells';
import {MAX_LINES} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useSlipForm} from '../form/context';
import {PlaceRules} from './AmountDigits';
import {usePaperStyles} from './paperStyles';
import {cellName, useSheet} from './sheet';

/** The unused lines, ruled as one piece: a tap anywhere in a column starts the next line there. */
export const SpareLines = memo(function Spare({from}: {from: number}) {
  const {t} = useWords();
  const form = useSlipForm();
  const sheet = useSheet();
  const styles = usePaperStyles();
  const count = Math.min(
    MAX_LINES - from,
    sheet.stacked ? Number(!form.readOnly) : MAX_LINES,
  );
  if (count === 0) {
    return null;
  }
  const columns = sheet.stacked ? sheet.fields.slice(0, 1) : sheet.fields;
  return (
    <View>
      {Array.from({length: count}, (_, at) => (
        <View key={at} style={[styles.line, sheet.rule]}>
          <View style={styles.number}>
            <Text size="small" color={sheet.ink}>
              {from + at + 1}
            </Text>
          </View>
        </View>
      ))}
      <View style={[StyleSheet.absoluteFill, styles.row]}>
        <View style={styles.corner} />
        {columns.map((field, at) => {
          const cell = {line: from, field};
          const style = [
            styles.spare,
            sheet.stacked ? styles.content : sheet.columns[field],
            sheet.rule,
          ];
          const rules = field === 'amount' && <PlaceRules ink={sheet.ink} />;
          return form.readOnly ? (
            <View key={field} style={style}>
              {rules}
            </View>
          ) : (
            <Touchable
              key={field}
              aria-label={
                at ? cellName(t, cell, sheet.twoSided) : t('entry.addLine')
              }
              tabIndex={at ? -1 : 0}
              onPress={() =>
                at
                  ? form.moveTo(cell, field === 'description')
                  : form.moveTo(firstCell(form.state.draft, from))
              }
              style={style}>
              {rules}
              {at === 0 && (
                <Text
                  size="small"
                  tone="muted"
                  numberOfLines={1}
                  style={styles.invitation}>
                  {`+ ${t('entry.addLine')}`}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
});
