import {memo, useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {TOTAL_CELL, isSameCell} from '@/domain/entry/cells';
import {useWords} from '@/i18n/useWords';
import {useFormPart, useSlipForm} from '../form/context';
import {AmountDigits} from './AmountDigits';
import {InputSlot} from './InputSlot';
import {usePaperStyles} from './paperStyles';
import {Problems} from './Problems';
import {useSlipGrid} from './slipGrid';

function Row({active}: {active: boolean}): ReactElement {
  const {t} = useWords();
  const form = useSlipForm();
  const paper = usePaperStyles();
  const {ink, rule, columns, reveal} = useSlipGrid();
  const view = useRef<View>(null);
  const total = useFormPart(state => (active ? '' : state.draft.receiptTotal));
  const problems = useFormPart(state => state.problems).filter(problem =>
    isSameCell(problem, TOTAL_CELL),
  );
  useEffect(
    () => (active ? reveal(view.current) : undefined),
    [active, reveal],
  );
  const label = t('entry.receiptTotal');
  return (
    <View ref={view} style={[styles.row, rule]}>
      <View style={paper.row}>
        <View aria-hidden style={styles.label}>
          <Text size="small" bold align="right" color={ink}>
            {label}
          </Text>
        </View>
        <View
          style={[paper.cell, columns.amount, rule, active && paper.active]}>
          <View style={paper.content}>
            {active ? (
              <InputSlot label={label} />
            ) : (
              <Touchable
                aria-label={`${label}: ${total}`}
                onPress={() => form.moveTo(TOTAL_CELL)}
                style={paper.written}>
                <AmountDigits text={total ?? ''} />
              </Touchable>
            )}
          </View>
          {active && <View style={paper.frame} />}
        </View>
      </View>
      <Problems problems={problems} />
    </View>
  );
}

/** The total that the receipt shows, above the lines that must add up to it. It is drawn only once it is wanted. */
export const TotalRow = memo(function ReceiptTotal() {
  const active = useFormPart(state => isSameCell(state.cell, TOTAL_CELL));
  const given = useFormPart(state => state.draft.receiptTotal !== undefined);
  return active || given ? <Row active={active} /> : null;
});

const styles = StyleSheet.create({
  row: {borderBottomWidth: 1},
  label: {flex: 1, justifyContent: 'center', paddingHorizontal: 10},
});
