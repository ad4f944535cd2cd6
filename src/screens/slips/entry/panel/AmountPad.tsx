import {useCallback, useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Chip, Chips, ChoiceChips} from '@/components/Chip';
import {BACKSPACE, Keypad} from '@/components/Keypad';
import {Text} from '@/components/Text';
import {BAND} from '@/domain/entry/cells';
import {lineAbove} from '@/domain/entry/edits';
import {afterBackspace, afterKey, settledAmount} from '@/domain/entry/keypad';
import {grouped, yen} from '@/domain/money';
import {taxCategoryOf} from '@/domain/slips/draftCheck';
import {lastAmount} from '@/domain/suggestions/descriptions';
import {TAX_CATEGORIES, TAX_RATES, type TaxCategory} from '@/domain/tax';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import {themedStyles} from '@/theme/styles';
import {useFormPart, useSlipForm} from '../form/context';
import {useEntryLayout} from '../useEntryLayout';
import type {SlipForm} from '../form/SlipForm';
import {addTax, setAmount} from '../form/amountActions';
import {chooseTax, sameAsAbove} from '../form/lineActions';
import {NoInvoiceChip} from './NoInvoiceChip';

const NEXT = 'next';

function press(form: SlipForm, line: number, key: string): void {
  const {text, fresh} = form.state;
  if (key === NEXT) {
    form.goOn();
  } else if (!(key in TAX_RATES)) {
    form.write(
      key === BACKSPACE ? afterBackspace(text) : afterKey(text, key, fresh),
    );
  } else if (line !== BAND) {
    addTax(form, line, key as TaxCategory);
  }
}

/** The result of a calculation, or the last amount of this description. */
function Offers({line}: {line: number}): ReactElement | null {
  const {t} = useWords();
  const styles = useStyles();
  const form = useSlipForm();
  const result = useFormPart(({text}) =>
    /^[\d,]*$/.test(text) || settledAmount(text) === text
      ? undefined
      : settledAmount(text),
  );
  const description = useFormPart(
    state => state.draft.lines[line]?.description,
  );
  const last = useMemo(
    () => (description ? lastAmount(form.situation()) : undefined),
    [form, description],
  );
  const taken = useFormPart(state => !!last && state.text === grouped(last));
  if (result) {
    return <Text size="title" bold style={styles.result}>{`= ${result}`}</Text>;
  }
  return last && !taken ? (
    <Chips>
      <Chip
        icon="history"
        label={t('entry.lastAmount', {amount: yen(last)})}
        onPress={() => setAmount(form, line, grouped(last))}
      />
    </Chips>
  ) : null;
}

export function AmountPad({line}: {line: number}): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const layout = useEntryLayout().layout;
  const form = useSlipForm();
  const chart = useChart();
  const category = useFormPart(state =>
    line === BAND ? undefined : taxCategoryOf(chart, state.draft.lines[line]),
  );
  const onKey = useCallback(
    (key: string) => press(form, line, key),
    [form, line],
  );
  const rows = useMemo(() => {
    const tax = (value: TaxCategory) => ({
      value,
      label: t('entry.addTax', {rate: TAX_RATES[value]}),
    });
    return [
      ['7', '8', '9', '÷', BACKSPACE],
      ['4', '5', '6', '×', tax('taxable10')],
      ['1', '2', '3', '−', tax('reduced8')],
      [
        '0',
        '00',
        '000',
        '+',
        {value: NEXT, label: t('entry.nextLine'), primary: true},
      ],
    ];
  }, [t]);
  const above = lineAbove(form.state.draft, line);
  const taxChips = category && (
    <ChoiceChips
      label={t('slip.taxCategory')}
      hideLabel={layout === 'phone'}
      options={TAX_CATEGORIES.map(value => ({
        value,
        label: t(`slip.tax.${value}`),
      }))}
      value={category}
      onChange={taxCategory => chooseTax(form, line, taxCategory)}
    />
  );
  return (
    <View style={[styles.pad, layout !== 'phone' && styles.beside]}>
      {layout === 'phone' ? (
        <Chips scroll>
          <Offers line={line} />
          {above && (
            <Chip
              label={t('entry.sameAsAbove')}
              onPress={() => sameAsAbove(form)}
            />
          )}
          {taxChips}
          <NoInvoiceChip line={line} />
        </Chips>
      ) : (
        <View style={styles.side}>
          {taxChips}
          <Chips>
            <NoInvoiceChip line={line} />
          </Chips>
          <Offers line={line} />
        </View>
      )}
      <View style={[styles.keys, styles[layout]]}>
        <Keypad fill rows={rows} onKey={onKey} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  pad: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: 8,
    paddingBottom: 6,
  },
  beside: {flexDirection: 'row', gap: 16},
  side: {flex: 1, gap: 6, paddingLeft: 4},
  result: {paddingVertical: 7},
  // Held to the bottom at one size, so that no key moves under a finger when a warning appears.
  keys: {alignSelf: 'flex-end'},
  landscape: {width: 480, height: 188},
  portrait: {width: 500, height: 420, maxHeight: '100%'},
  phone: {width: '100%', height: 252, minHeight: 188, flexShrink: 1},
}));
