import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Text} from '../../../../components/Text';
import {firstCell} from '../../../../domain/entry/cells';
import {MAX_LINES} from '../../../../domain/slips/slip';
import {useWords} from '../../../../i18n/useWords';
import {useSlipForm} from '../form/context';
import {PlaceRules} from './AmountDigits';
import {columnOf} from './columns';
import {usePaperStyles} from './paperStyles';
import {useSheet} from './sheet';

/** The unused lines, ruled as one piece: a tap anywhere on them starts the next line. */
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
  const ruling = (
    <>
      {Array.from({length: count}, (_, at) => (
        <View
          key={at}
          style={[styles.line, styles.row, {borderColor: sheet.rule}]}>
          <View style={styles.number}>
            <Text size="small" color={sheet.ink}>
              {from + at + 1}
            </Text>
          </View>
          {at === 0 && !form.readOnly && (
            <View style={styles.written}>
              <Text size="small" tone="muted">
                {`+ ${t('entry.addLine')}`}
              </Text>
            </View>
          )}
        </View>
      ))}
      {!sheet.stacked && (
        <View style={[StyleSheet.absoluteFill, styles.row]}>
          <View style={styles.number} />
          {sheet.fields.map(field => (
            <View
              key={field}
              style={[
                styles.cell,
                columnOf(field, sheet),
                {borderColor: sheet.rule},
              ]}>
              {field === 'amount' && <PlaceRules ink={sheet.ink} />}
            </View>
          ))}
        </View>
      )}
    </>
  );
  return form.readOnly ? (
    <View>{ruling}</View>
  ) : (
    <Pressable
      role="button"
      aria-label={t('entry.addLine')}
      onPress={() => form.moveTo(firstCell(form.state.draft, from))}>
      {ruling}
    </Pressable>
  );
});
