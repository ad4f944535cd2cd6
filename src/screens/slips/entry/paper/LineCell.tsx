import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {isAccountField, sideOfField} from '@/domain/entry/cells';
import type {LineField} from '@/domain/slips/rules';
import {useWords} from '@/i18n/useWords';
import {useSlipForm} from '../form/context';
import {AmountDigits, PlaceRules} from './AmountDigits';
import {isLongName} from './columns';
import {InputSlot} from './InputSlot';
import {usePaperStyles} from './paperStyles';
import {cellName, fieldName} from './cellNames';
import {useSlipGrid} from './slipGrid';

interface Props {
  line: number;
  field: LineField;
  text: string;
  active: boolean;
  /** Guided is writing it. */
  marked: boolean;
  wrong: boolean;
  /** After the text, in the same cell. */
  children?: ReactNode;
}

/** Past this a description is set smaller, so that 60 characters take three rows at most. */
const LONG_TEXT = 18;

export const LineCell = memo(function Cell({
  line,
  field,
  text,
  active,
  marked,
  wrong,
  children,
}: Props) {
  const {t} = useWords();
  const form = useSlipForm();
  const grid = useSlipGrid();
  const styles = usePaperStyles();
  const name = cellName(t, {line, field}, grid.twoSided);
  // A stacked line has no column heads to tell its two accounts apart.
  const side =
    grid.stacked &&
    grid.twoSided &&
    isAccountField(field) &&
    sideOfField(field);
  const small =
    field === 'taxCategory' ||
    (field === 'description' ? text.length > LONG_TEXT : isLongName(text));
  const written =
    field === 'amount' && text ? (
      <AmountDigits text={text} />
    ) : (
      <Text
        size={small || !text ? 'small' : 'body'}
        tone={text ? 'text' : 'muted'}>
        {text || (grid.stacked ? fieldName(t, field, grid.twoSided) : '')}
      </Text>
    );
  return (
    <View
      ref={active ? grid.activeCell : undefined}
      style={[
        styles.cell,
        grid.columns[field],
        grid.rule,
        grid.stacked && styles.stackedCell,
        (active || marked) && styles.active,
      ]}>
      {field === 'amount' && <PlaceRules ink={grid.ink} />}
      {side && text ? (
        <View aria-hidden style={styles.side}>
          <Text size="small" bold color={grid.ink}>
            {t(`slip.side.${side}`)}
          </Text>
        </View>
      ) : null}
      <View style={[styles.content, !!children && styles.shared]}>
        {active ? (
          <InputSlot
            wraps={field === 'description'}
            label={name}
            placeholder={
              text ||
              (field === 'amount'
                ? ''
                : t(
                    field === 'description'
                      ? 'entry.typeOrPick'
                      : 'common.search',
                  ))
            }
          />
        ) : form.readOnly ? (
          <View style={styles.written}>{written}</View>
        ) : (
          <Touchable
            aria-label={text ? `${name}: ${text}` : name}
            onPress={() => form.moveTo({line, field}, field === 'description')}
            style={styles.written}>
            {written}
          </Touchable>
        )}
      </View>
      {children}
      {(active || marked || wrong) && (
        <View style={[styles.frame, wrong && styles.wrongFrame]} />
      )}
    </View>
  );
});
