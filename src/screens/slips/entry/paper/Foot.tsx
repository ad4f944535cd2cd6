import {memo} from 'react';
import styled from 'styled-components/native';
import {Button, IconButton} from '@/components/Button';
import {Text} from '@/components/Text';
import {accountName} from '@/domain/chart/account';
import {TOTAL_CELL} from '@/domain/entry/cells';
import {balanceAfterSlip} from '@/domain/entry/warnings';
import {yen} from '@/domain/money';
import {draftTotal, filledLines} from '@/domain/slips/draft';
import {taxCategoryOf} from '@/domain/slips/lineTax';
import type {Slip} from '@/domain/slips/slip';
import {TAX_RATES, taxByCategory} from '@/domain/tax';
import {parseAmount} from '@/domain/typing/amount';
import {useWords} from '@/i18n/useWords';
import {useFigures, useSlipForm} from '../form/context';
import {AmountDigits} from './AmountDigits';
import {AMOUNT_WIDTH} from './columns';
import {useSlipGrid} from './slipGrid';

const Strip = styled.View<{$ink: string}>`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: 46px;
  padding-left: 12px;
  border-top-width: 2px;
  border-color: ${({$ink}) => $ink};
`;

const Notes = styled.View`
  flex: 1;
  flex-flow: row wrap;
  column-gap: 20px;
  padding: 2px 0;
`;

const Total = styled.View<{$ink: string; $width: number}>`
  min-width: ${({$width}) => $width}px;
  align-self: stretch;
  justify-content: center;
  padding: 0 8px;
  border-left-width: 1px;
  border-color: ${({$ink}) => $ink};
`;

const EnterTotal = memo(function ReceiptTotalButton() {
  const {t} = useWords();
  const form = useSlipForm();
  const label = t('entry.enterReceiptTotal');
  const enter = () => form.moveTo(TOTAL_CELL);
  return useSlipGrid().stacked ? (
    <IconButton
      icon="receipt-text-check-outline"
      label={label}
      onPress={enter}
    />
  ) : (
    <Button
      kind="clear"
      icon="receipt-text-check-outline"
      title={label}
      onPress={enter}
    />
  );
});

export const Foot = memo(function Totals({saved}: {saved: Slip | undefined}) {
  const {t, language} = useWords();
  const {ink, stacked} = useSlipGrid();
  const form = useSlipForm();
  const books = form.books();
  const draft = useFigures();
  const cash = balanceAfterSlip(books, draft, saved);
  const taxes = taxByCategory(
    filledLines(draft).map(line => ({
      amount: parseAmount(line.amount).value ?? 0,
      taxCategory: taxCategoryOf(books, line),
    })),
  );
  const label = (
    <Text bold size={stacked ? 'small' : 'body'} color={ink} align="right">
      {t('slip.total')}
    </Text>
  );
  return (
    <Strip $ink={ink}>
      <Notes>
        {cash && (
          <Text size="small" tone={cash.balance < 0 ? 'danger' : 'muted'}>
            {t('entry.cashAfter', {
              account: accountName(cash.account, language),
              balance: yen(cash.balance),
            })}
          </Text>
        )}
        {[...taxes]
          .filter(([, tax]) => tax > 0)
          .map(([category, tax]) => (
            <Text key={category} size="small" tone="muted">
              {t('entry.includedTax', {
                rate: TAX_RATES[category],
                tax: yen(tax),
              })}
            </Text>
          ))}
      </Notes>
      {!form.readOnly && draft.receiptTotal === undefined && <EnterTotal />}
      {!stacked && label}
      <Total $ink={ink} $width={stacked ? 0 : AMOUNT_WIDTH}>
        {stacked && label}
        <AmountDigits bold text={yen(draftTotal(draft))} />
      </Total>
    </Strip>
  );
});
