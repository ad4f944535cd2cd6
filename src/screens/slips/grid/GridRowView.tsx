import {memo} from 'react';
import {View} from 'react-native';
import {TypeBadge} from '@/components/Badge';
import {ErrorText} from '@/components/Field';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {postingName} from '@/domain/chart/account';
import type {GridRow} from '@/domain/copyGrid/grid';
import {isIncluded, type LeftOut} from '@/domain/copyGrid/leftOut';
import {draftProblems} from '@/domain/slips/draftCheck';
import {ACCOUNT_FIELD, SIDES, SUB_FIELD} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useChart, useGetBooks, useToday} from '@/store/hooks';
import {themedStyles} from '@/theme/styles';
import {CheckRow} from '../copy/CheckRow';
import {headlineOf} from '../list/listed';
import {GridCellView} from './GridCellView';
import {GridMark} from './GridMark';
import {COLUMNS} from './GridHeads';
import type {ActiveCell, GridActions} from './useGridEditing';
import {useGridLayout} from './useGridLayout';

interface Props {
  row: GridRow;
  index: number;
  leftOut: LeftOut | undefined;
  /** Given only when it is in this row. */
  active: ActiveCell | null;
  actions: GridActions;
  onEnter(): void;
}

export const GridRowView = memo(function Slip(props: Props) {
  const {row, index, leftOut, active, actions, onEnter} = props;
  const words = useWords();
  const {t, language, explain} = words;
  const styles = useStyles();
  const {stacked} = useGridLayout();
  const chart = useChart();
  const books = useGetBooks()();
  const today = useToday();
  const included = isIncluded(row, leftOut);
  const wording = headlineOf(words, row.draft);
  // A cell is not found wrong while it is being typed in.
  const problems = (
    included ? draftProblems(books, row.draft, undefined, today) : []
  ).filter(
    ({field, line = 0}) =>
      !active || active.fresh || active.field !== field || active.line !== line,
  );

  const shared = {row, index, active, actions, onEnter, included, problems};

  const head = (
    <>
      <CheckRow
        hideLabel
        label={t('grid.include', {wording})}
        checked={included}
        onChange={now => actions.changeRow(index, {included: now})}
      />
      <GridCellView {...shared} field="date" line={0} />
    </>
  );
  const lines = row.draft.lines.map((line, at) => (
    <Row key={at} gap={0} style={(stacked || at > 0) && styles.ruled}>
      {!stacked && (
        <View style={COLUMNS.accounts}>
          {SIDES.map(side => (
            <Text key={side} size="small" tone="muted" numberOfLines={1}>
              {postingName(
                chart,
                line[ACCOUNT_FIELD[side]],
                line[SUB_FIELD[side]],
                language,
              )}
            </Text>
          ))}
        </View>
      )}
      <GridCellView {...shared} field="description" line={at} />
      <GridCellView {...shared} field="amount" line={at} />
    </Row>
  ));
  return (
    <View
      testID="grid-row"
      style={[styles.row, stacked && styles.block, !included && styles.out]}>
      {stacked ? (
        <>
          <Row gap={0}>
            {head}
            <Row grow justify="space-between" style={styles.stackedMarks}>
              <TypeBadge type={row.draft.type} />
              <GridMark {...props} />
            </Row>
          </Row>
          {lines}
        </>
      ) : (
        <Row gap={0} align="flex-start">
          {head}
          <Column gap={0} grow>
            {lines}
          </Column>
          <View style={COLUMNS.mark}>
            <GridMark {...props} />
          </View>
        </Row>
      )}
      {problems.length > 0 && (
        <View style={styles.problem}>
          <ErrorText>{explain(problems[0])}</ErrorText>
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(({colors}) => ({
  row: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  block: {borderColor: colors.outline},
  out: {backgroundColor: colors.background},
  ruled: {borderTopWidth: 1, borderColor: colors.border},
  stackedMarks: {paddingLeft: 8, paddingRight: 4},
  problem: {paddingHorizontal: 12, paddingVertical: 4},
}));
