import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SERIES} from '@/domain/reports/drawing';
import {rowsOf, type Row, type Table} from '@/domain/reports/report';
import {themedStyles} from '@/theme/styles';
import {Text} from '../Text';

/** A graph's values. A screen reader says each row whole, with its column heads. */
export function ValueTable({table}: {table: Table}): ReactElement {
  const styles = useStyles();
  const {columns} = table;
  const cellsOf = ({cells, strong, series}: Row) =>
    columns.map(({label, width, figures}, index) => (
      <View key={label} style={[styles.cell, {width: `${width}%`}]}>
        {index === 0 && series !== undefined && (
          <View style={[styles.key, {backgroundColor: SERIES[series]}]} />
        )}
        <Text
          grow
          bold={strong}
          align={figures ? 'right' : undefined}
          style={styles.text}>
          {cells[index]}
        </Text>
      </View>
    ));
  const spoken = ({cells}: Row) =>
    cells
      .map((cell, index) =>
        index && cell ? `${columns[index].label} ${cell}` : cell,
      )
      .filter(Boolean)
      .join(', ');
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.strong]}>
        {cellsOf({cells: columns.map(column => column.label), strong: true})}
      </View>
      <View role="list">
        {rowsOf(table).map((row, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={spoken(row)}
            style={[styles.row, row.strong && styles.strong]}>
            {cellsOf(row)}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    paddingVertical: 5,
    paddingHorizontal: 4,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  strong: {backgroundColor: colors.input},
  cell: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2},
  key: {width: 14, height: 14, borderRadius: 3, marginRight: 6},
  text: {fontSize: 14},
}));
