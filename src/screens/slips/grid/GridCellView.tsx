import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '@/components/Text';
import {cellName, textIn, type GridCell} from '@/domain/copyGrid/cells';
import type {GridRow} from '@/domain/copyGrid/grid';
import {settledAmount} from '@/domain/entry/keypad';
import type {SlipProblem} from '@/domain/slips/rules';
import {useWords} from '@/i18n/useWords';
import {COLUMNS} from './GridHeads';
import {GridInput} from './GridInput';
import type {ActiveCell, GridActions} from './useGridEditing';
import {useGridLayout} from './useGridLayout';

interface Props extends Omit<GridCell, 'row'> {
  row: GridRow;
  index: number;
  /** A row that is left out cannot be typed in. */
  included: boolean;
  active: ActiveCell | null;
  problems: readonly SlipProblem[];
  actions: GridActions;
  onEnter(): void;
}

export function GridCellView({
  row,
  index,
  field,
  line,
  included,
  active,
  problems,
  actions,
  onEnter,
}: Props): ReactElement {
  const {t} = useWords();
  const {stacked} = useGridLayout();
  const cell = {row: index, field, line};
  const isAmount = field === 'amount';
  const own = active && cellName(active) === cellName(cell) ? active : null;
  const kept = isAmount ? settledAmount(textIn(row, cell)) : textIn(row, cell);
  const wrong = problems.some(
    each => each.field === field && (each.line ?? 0) === line,
  );
  const place = {column: t(`slip.${field}`), row: index + 1, line: line + 1};
  return (
    <View style={stacked && isAmount ? styles.narrow : COLUMNS[field]}>
      {included ? (
        <GridInput
          cell={cell}
          label={t(line > 0 ? 'grid.laterCell' : 'grid.cell', place)}
          text={own && !own.fresh ? own.text : kept}
          active={!!own}
          fresh={own?.fresh ?? true}
          wrong={wrong}
          unconfirmed={isAmount && row.unconfirmed}
          actions={actions}
          onEnter={onEnter}
        />
      ) : (
        <Text
          tone="muted"
          numberOfLines={1}
          style={[styles.still, isAmount && styles.right]}>
          {kept}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  narrow: {width: 112},
  still: {paddingHorizontal: 9, paddingVertical: 11},
  right: {textAlign: 'right'},
});
