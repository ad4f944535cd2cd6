import {useCallback, useMemo, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {Chip, Chips, OptionChips} from '@/components/Chip';
import {BACKSPACE, Keypad, type Key} from '@/components/Keypad';
import {Text} from '@/components/Text';
import {useToast} from '@/components/Toast';
import {BAND} from '@/domain/entry/cells';
import {lineAbove} from '@/domain/entry/edits';
import {taxCategoryOf} from '@/domain/slips/lineTax';
import {
  TAX_RATES,
  categoriesOn,
  taxedCategoriesOn,
  type TaxCategory,
} from '@/domain/tax';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import {themedStyles} from '@/theme/styles';
import {
  addTax,
  deleteBackwards,
  takeRest,
  typeKey,
} from '../form/amountActions';
import {useFormPart, useSlipForm} from '../form/context';
import {chooseTax, sameAsAbove} from '../form/lineActions';
import {useEntryLayout} from '../useEntryLayout';
import {AmountOffers} from './AmountOffers';
import {NoInvoiceChip} from './NoInvoiceChip';

const NEXT = 'next';
const REST = 'rest';

/** The keys stay in their places for the receipt's total, which has no tax or rest. */
function Keys({line}: {line: number}): ReactElement {
  const {t} = useWords();
  const form = useSlipForm();
  const toast = useToast();
  const date = useFormPart(state => state.draft.date);
  const rows = useMemo(() => {
    const disabled = line === BAND;
    const taxKeys = taxedCategoriesOn(date).map((value): Key => ({
      value,
      label: t('amounts.addTax', {rate: TAX_RATES[value]}),
      disabled,
    }));
    const moreTaxKeys = taxKeys.splice(2);
    return [
      ['7', '8', '9', '÷', '%', BACKSPACE],
      ['4', '5', '6', '×', ...taxKeys],
      [
        '1',
        '2',
        '3',
        '−',
        '.',
        {value: REST, label: t('amounts.restKey'), disabled},
      ],
      [
        ...['0', '00', '000', '+'],
        ...moreTaxKeys,
        {
          value: NEXT,
          label: t(disabled ? 'entry.next' : 'entry.nextLine'),
          primary: true,
          wide: moreTaxKeys.length === 0,
        },
      ],
    ];
  }, [date, line, t]);
  const press = useCallback(
    (key: string) => {
      if (key === NEXT) {
        form.goOn();
      } else if (key === BACKSPACE) {
        deleteBackwards(form);
      } else if (key in TAX_RATES) {
        addTax(form, key as TaxCategory);
      } else if (key !== REST) {
        typeKey(form, key);
      } else if (!takeRest(form, line)) {
        toast({text: t('amounts.nothingLeft')});
      }
    },
    [form, line, t, toast],
  );
  return <Keypad fill rows={rows} onKey={press} />;
}

function TaxChips({
  line,
  hideLabel,
}: {
  line: number;
  hideLabel: boolean;
}): ReactElement {
  const {t} = useWords();
  const form = useSlipForm();
  const chart = useChart();
  const date = useFormPart(state => state.draft.date);
  const category = useFormPart(state =>
    taxCategoryOf(chart, state.draft.lines[line]),
  );
  return (
    <OptionChips
      label={t('slip.taxCategory')}
      hideLabel={hideLabel}
      options={[...new Set([...categoriesOn(date), category])].map(value => ({
        value,
        label: t(`slip.tax.${value}`),
      }))}
      value={category}
      onChange={taxCategory => chooseTax(form, line, taxCategory)}
    />
  );
}

/** On a phone, one line that scrolls, with what matters most at its start. */
function PhoneChips({line}: {line: number}): ReactElement {
  const {t} = useWords();
  const form = useSlipForm();
  return (
    <Chips scroll>
      <AmountOffers />
      <NoInvoiceChip line={line} />
      {lineAbove(form.state.draft, line) && (
        <Chip
          label={t('entry.sameAsAbove')}
          onPress={() => sameAsAbove(form)}
        />
      )}
      <TaxChips hideLabel line={line} />
    </Chips>
  );
}

function LineTools({line}: {line: number}): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const phone = useEntryLayout().layout === 'phone';
  if (line === BAND) {
    return (
      <View style={phone ? styles.hint : styles.side}>
        <Text size="small" tone="muted">
          {t('amounts.totalHint')}
        </Text>
        {!phone && <AmountOffers />}
      </View>
    );
  }
  return phone ? (
    <PhoneChips line={line} />
  ) : (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.side}>
      <TaxChips hideLabel={false} line={line} />
      <Chips>
        <NoInvoiceChip line={line} />
      </Chips>
      <Chips>
        <AmountOffers />
      </Chips>
    </ScrollView>
  );
}

/** For a line's amount, or with `BAND` for the receipt's total. */
export function AmountPad({line}: {line: number}): ReactElement {
  const styles = useStyles();
  const {layout} = useEntryLayout();
  return (
    <View style={[styles.pad, layout !== 'phone' && styles.beside]}>
      <LineTools line={line} />
      <View style={[styles.keys, styles[layout]]}>
        <Keys line={line} />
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
  hint: {minHeight: 44, justifyContent: 'center'},
  // Held to the bottom at one size, so that no key moves under a finger when a warning appears.
  keys: {alignSelf: 'flex-end'},
  landscape: {width: 500, height: 188},
  portrait: {width: 500, height: 420, maxHeight: '100%'},
  phone: {width: '100%', height: 252, minHeight: 188, flexShrink: 1},
}));
