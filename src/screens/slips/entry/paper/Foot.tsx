import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../../components/Text';
import {accountName} from '../../../../domain/chart/account';
import {cashAfter} from '../../../../domain/entry/warnings';
import {yen} from '../../../../domain/money';
import {draftTotal, filledLines} from '../../../../domain/slips/draft';
import {taxCategoryOf} from '../../../../domain/slips/draftCheck';
import type {Slip} from '../../../../domain/slips/slip';
import {TAX_RATES, taxByCategory} from '../../../../domain/tax';
import {parseAmount} from '../../../../domain/typing/amount';
import {useWords} from '../../../../i18n/useWords';
import {useGetBooks} from '../../../../store/hooks';
import {useFigures} from '../form/context';
import {AmountDigits} from './AmountDigits';
import {AMOUNT_WIDTH} from './columns';
import {useSheet} from './sheet';

export const Foot = memo(function Totals({saved}: {saved: Slip | undefined}) {
  const {t, language} = useWords();
  const {ink} = useSheet();
  const books = useGetBooks()();
  const draft = useFigures();
  const cash = cashAfter(books, draft, saved);
  const taxes = taxByCategory(
    filledLines(draft).map(line => ({
      amount: parseAmount(line.amount).value ?? 0,
      taxCategory: taxCategoryOf(books, line),
    })),
  );
  return (
    <View style={[styles.foot, {borderColor: ink}]}>
      <View style={styles.notes}>
        {cash && (
          <Text size="small" tone={cash.balance < 0 ? 'danger' : 'muted'}>
            {t('entry.cashAfter', {
              account: accountName(cash.account, language),
              balance: yen(cash.balance),
            })}
          </Text>
        )}
        {[...taxes].map(([category, tax]) => (
          <Text key={category} size="small" tone="muted">
            {t('entry.includedTax', {rate: TAX_RATES[category], tax: yen(tax)})}
          </Text>
        ))}
      </View>
      <Text bold color={ink}>
        {t('slip.total')}
      </Text>
      <View style={[styles.total, {borderColor: ink}]}>
        <AmountDigits bold text={yen(draftTotal(draft))} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 40,
    paddingLeft: 12,
    borderTopWidth: 2,
  },
  notes: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    paddingVertical: 2,
  },
  total: {
    minWidth: AMOUNT_WIDTH,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderLeftWidth: 1,
  },
});
