import {
  Fragment,
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {isSideField} from '@/domain/entry/cells';
import {isEmptyLine} from '@/domain/slips/draft';
import {hasNoInvoice, taxCategoryOf} from '@/domain/slips/lineTax';
import type {LineField} from '@/domain/slips/rules';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import {useTemplatesFor} from '@/screens/guided/useTemplatesFor';
import {useFormPart, useSlipForm} from '../form/context';
import {endOfRow, nameIn} from './columns';
import {GuidedButton} from './GuidedButton';
import {GuidedNotes} from './GuidedNotes';
import {LineCell} from './LineCell';
import {LineMenu} from './LineMenu';
import {NoInvoiceNote} from './NoInvoiceNote';
import {usePaperStyles} from './paperStyles';
import {Problems} from './Problems';
import {useSlipGrid} from './slipGrid';

const LineNumber = memo(function LineButton({
  index,
  filled,
}: {
  index: number;
  filled: boolean;
}) {
  const {t} = useWords();
  const {ink} = useSlipGrid();
  const styles = usePaperStyles();
  const [menu, setMenu] = useState(false);
  const number = (
    <Text size="small" color={ink}>
      {index + 1}
    </Text>
  );
  if (useSlipForm().readOnly || !filled) {
    return <View style={styles.number}>{number}</View>;
  }
  return (
    <>
      <Touchable
        aria-label={t('entry.lineActions', {line: index + 1})}
        onPress={() => setMenu(true)}
        style={styles.number}>
        {number}
        <Icon name="menu-down" size={18} color={ink} />
      </Touchable>
      {menu && <LineMenu line={index} onClose={() => setMenu(false)} />}
    </>
  );
});

export const Line = memo(function SlipLine({
  index,
}: {
  index: number;
}): ReactElement {
  const {t, language} = useWords();
  const styles = usePaperStyles();
  const grid = useSlipGrid();
  const form = useSlipForm();
  const chart = useChart();
  const templatesFor = useTemplatesFor();
  const view = useRef<View>(null);
  const line = useFormPart(state => state.draft.lines[index]);
  const isActiveLine = useFormPart(state => state.cell?.line === index);
  const active = useFormPart(state =>
    state.cell?.line === index && !state.guiding ? state.cell.field : undefined,
  );
  const problems = useFormPart(state => state.problems).filter(
    problem => problem.line === index,
  );
  const filled = !isEmptyLine(line, form.state.draft.preset);
  const shown = filled || isActiveLine;
  const {reveal} = grid;
  useEffect(
    () => (isActiveLine ? reveal(view.current) : undefined),
    [isActiveLine, active, problems.length, reveal],
  );

  const guided =
    !!line.guided || (shown && !form.readOnly && templatesFor(line).length > 0);
  const guidedButton = useMemo(
    () => guided && <GuidedButton line={index} />,
    [guided, index],
  );

  function textOf(field: LineField): string {
    if (isSideField(field)) {
      const typed = field === active ? undefined : line.typed?.[field];
      return typed ?? nameIn(chart, line, field, language);
    }
    if (field === 'taxCategory') {
      const known =
        line.taxCategory || (line.debitAccountId && line.creditAccountId);
      return filled && known ? t(`slip.tax.${taxCategoryOf(chart, line)}`) : '';
    }
    // The input holds its own text, so a keystroke need not redraw the cell around it.
    return field === active ? '' : line[field as 'description' | 'amount'];
  }

  return (
    <View
      ref={view}
      testID={`line-${index + 1}`}
      style={[styles.line, grid.stacked ? {borderColor: grid.ink} : grid.rule]}>
      <View style={styles.row}>
        <LineNumber index={index} filled={filled} />
        <View style={[styles.cells, grid.stacked && styles.wrap]}>
          {grid.fields.map(field => (
            <Fragment key={field}>
              <LineCell
                line={index}
                field={field}
                text={shown ? textOf(field) : ''}
                active={field === active}
                marked={isActiveLine && !active && field === 'description'}
                wrong={problems.some(problem => problem.field === field)}>
                {field === 'description' && guidedButton}
              </LineCell>
              {grid.stacked && (
                <Problems
                  problems={problems.filter(
                    problem => endOfRow(problem.field) === field,
                  )}
                />
              )}
            </Fragment>
          ))}
        </View>
      </View>
      {!grid.stacked && <Problems problems={problems} />}
      {filled && hasNoInvoice(chart, line) && <NoInvoiceNote />}
      {filled && <GuidedNotes line={index} />}
    </View>
  );
});
