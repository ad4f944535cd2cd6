import {useCallback, useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Chip, Chips, ChoiceChips} from '@/components/Chip';
import {BACKSPACE, Keypad} from '@/components/Keypad';
import {Text} from '@/components/Text';
import {changeLine, fromAbove} from '@/domain/entry/edits';
import {
  afterBackspace,
  afterKey,
  settledAmount,
  taxAdded,
} from '@/domain/entry/keypad';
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
import {sameAsAbove} from '../form/useKeyCommands';

const NEXT = 'next';

function press(form: SlipForm, line: number, key: string): void {
  const {draft, fresh} = form.state;
  const {amount} = draft.lines[line];
  if (key === NEXT) {
    form.goOn();
  } else if (key in TAX_RATES) {
    const taxCategory = key as TaxCategory;
    const added = taxAdded(amount, taxCategory);
    form.edit(now =>
      added ? changeLine(now, line, {amount: added, taxCategory}) : now,
    );
  } else {
    form.type(
      key === BACKSPACE ? afterBackspace(amount) : afterKey(amount, key, fresh),
      true,
    );
  }
}

/** The result of a calculation, or the last amount of this description. */
function Offers({line}: {line: number}): ReactElement | null {
  const {t} = useWords();
  const styles = useStyles();
  const form = useSlipForm();
  const result = useFormPart(({draft}) => {
    const {amount} = draft.lines[line];
    return /^[\d,]*$/.test(amount) || settledAmount(amount) === amount
      ? undefined
      : settledAmount(amount);
  });
  const description = useFormPart(state => state.draft.lines[line].description);
  const last = useMemo(
    () => (description ? lastAmount(form.situation()) : undefined),
    [form, description],
  );
  const taken = useFormPart(
    state => !!last && state.draft.lines[line].amount === grouped(last),
  );
  if (result) {
    return <Text size="title" bold style={styles.result}>{`= ${result}`}</Text>;
  }
  return last && !taken ? (
    <Chips>
      <Chip
        icon="history"
        label={t('entry.lastAmount', {amount: yen(last)})}
        onPress={() =>
          form.edit(draft => changeLine(draft, line, {amount: grouped(last)}))
        }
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
    taxCategoryOf(chart, state.draft.lines[line]),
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
  const above = fromAbove(form.state.draft, line, 'amount');
  const taxChips = (
    <ChoiceChips
      label={t('slip.taxCategory')}
      hideLabel={layout === 'phone'}
      options={TAX_CATEGORIES.map(value => ({
        value,
        label: t(`slip.tax.${value}`),
      }))}
      value={category}
      onChange={taxCategory =>
        // The amount stays as it is being keyed, but its input takes the focus back.
        form.update({
          draft: changeLine(form.state.draft, line, {taxCategory}),
          revision: form.state.revision + 1,
        })
      }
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
        </Chips>
      ) : (
        <View style={styles.side}>
          {taxChips}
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
