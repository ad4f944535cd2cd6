import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {FlatList, Keyboard, StyleSheet, View} from 'react-native';
import {Fill, Row} from '@/components/layout';
import {MonthStepper} from '@/components/MonthStepper';
import {Screen, useHeader} from '@/components/Screen';
import {retargeted} from '@/domain/copyGrid/building';
import {cellInColumn, type GridCell} from '@/domain/copyGrid/cells';
import type {CopyGrid, GridRow} from '@/domain/copyGrid/grid';
import {findLeftOut, isIncluded} from '@/domain/copyGrid/leftOut';
import {withOldSlips} from '@/domain/oldBooks/withOldSlips';
import type {Series} from '@/domain/recurring/period';
import {useWords} from '@/i18n/useWords';
import {useGetBooks} from '@/store/hooks';
import {useTheme} from '@/theme/styles';
import {useKeyCommand} from '@/screens/useKeyCommand';
import {CheckRow} from '../copy/CheckRow';
import {GridFooter} from './GridFooter';
import {GridHeads} from './GridHeads';
import {GridPad} from './GridPad';
import {GridRowView} from './GridRowView';
import {useGridEditing} from './useGridEditing';
import {useGridLayout} from './useGridLayout';

interface Props {
  first: CopyGrid;
  schedule: readonly Series[];
  upToDate: boolean;
}

export function GridEditor({first, schedule, upToDate}: Props): ReactElement {
  const {t} = useWords();
  const {colors} = useTheme();
  const getBooks = useGetBooks();
  const {padBeside, stacked, low} = useGridLayout();
  const [{grid, active}, actions] = useGridEditing(first);
  // What is already entered depends on the rows and their month, and not on what is typed.
  const [untyped, setUntyped] = useState(first);
  const leftOut = useMemo(
    () => findLeftOut(withOldSlips(getBooks()), schedule, untyped),
    [getBooks, schedule, untyped],
  );
  const isOpen = (row: number) => isIncluded(grid.rows[row], leftOut[row]);
  useHeader(t(grid.month ? 'grid.copyTitle' : 'grid.dueTitle'));

  const list = useRef<FlatList<GridRow>>(null);
  const reveal = (index: number) =>
    list.current?.scrollToIndex({index, viewPosition: 0.5, animated: false});
  const show = (cell: GridCell) => {
    actions.moveTo(cell);
    reveal(cell.row);
  };
  /** False at the end of the column. */
  function step(by: 1 | -1): boolean {
    const cell = active && cellInColumn(grid, active, by, isOpen);
    if (cell) {
      show(cell);
    }
    return !!cell;
  }
  const leaveCell = () => {
    Keyboard.dismiss();
    actions.moveTo(null);
  };
  /** Enter on an amount says that it is right. */
  function enter(): void {
    if (active?.field === 'amount') {
      actions.changeRow(active.row, {unconfirmed: false});
    }
    if (!step(1)) {
      leaveCell();
    }
  }
  const latestEnter = useRef(enter);
  useEffect(() => {
    latestEnter.current = enter;
  });
  const onEnter = useCallback(() => latestEnter.current(), []);
  useKeyCommand({
    up: () => step(-1),
    down: () => step(1),
    escape: () => !!active && leaveCell(),
  });

  const retarget = (month: string, moveWords: boolean) => {
    const next = retargeted(withOldSlips(getBooks()), schedule, grid, {
      month,
      moveWords,
    });
    actions.replace(next);
    setUntyped(next);
  };
  const {month, moveWords} = grid;
  return (
    <Screen
      footer={
        <GridFooter
          grid={grid}
          included={grid.rows.filter((_, row) => isOpen(row))}
          waiting={!upToDate}
          onShow={show}
        />
      }>
      <View style={padBeside ? styles.beside : styles.above}>
        <Fill>
          {month && !(low && active) && (
            <Row
              wrap
              gap={0}
              justify="space-between"
              style={{backgroundColor: colors.card}}>
              <MonthStepper
                month={month}
                onChange={to => retarget(to, moveWords)}
              />
              <CheckRow
                label={t('grid.moveWords')}
                checked={moveWords}
                onChange={moves => retarget(month, moves)}
              />
            </Row>
          )}
          {!stacked && <GridHeads />}
          <FlatList
            ref={list}
            data={grid.rows}
            keyExtractor={row => row.source.id + (month ?? row.draft.id)}
            keyboardShouldPersistTaps="handled"
            initialNumToRender={16}
            windowSize={5}
            // The keypad or the keyboard has come up, and must not cover the cell.
            onLayout={() => active && reveal(active.row)}
            onScrollToIndexFailed={({index, averageItemLength}) =>
              list.current?.scrollToOffset({
                offset: index * averageItemLength,
                animated: false,
              })
            }
            renderItem={({item, index}) => (
              <GridRowView
                row={item}
                index={index}
                leftOut={leftOut[index]}
                active={active?.row === index ? active : null}
                actions={actions}
                onEnter={onEnter}
              />
            )}
          />
        </Fill>
        <GridPad
          field={active?.field}
          beside={padBeside}
          actions={actions}
          onEnter={onEnter}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  beside: {flex: 1, flexDirection: 'row'},
  above: {flex: 1},
});
