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
import {cellName} from './cellNames';
import {useSlipGrid} from './slipGrid';

/** The unused lines, ruled as one piece: a tap anywhere in a column starts the next line there. */
export const SpareLines = memo(function UnusedLines({from}: {from: number}) {
  const {t} = useWords();
  const form = useSlipForm();
  const grid = useSlipGrid();
  const styles = usePaperStyles();
  const count = Math.min(
    MAX_LINES - from,
    grid.stacked ? Number(!form.readOnly) : MAX_LINES,
  );
  if (count === 0) {
    return null;
  }
  const columns = grid.stacked ? grid.fields.slice(0, 1) : grid.fields;
  return (
    <View>
      {Array.from({length: count}, (_, at) => (
        <View key={at} style={[styles.line, grid.rule]}>
          <View style={styles.number}>
            <Text size="small" color={grid.ink}>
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
            grid.stacked ? styles.content : grid.columns[field],
            grid.rule,
          ];
          const rules = field === 'amount' && <PlaceRules ink={grid.ink} />;
          return form.readOnly ? (
            <View key={field} style={style}>
              {rules}
            </View>
          ) : (
            <Touchable
              key={field}
              aria-label={
                at ? cellName(t, cell, grid.twoSided) : t('entry.addLine')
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
