import {memo} from 'react';
import styled from 'styled-components/native';
import {Text} from '@/components/Text';
import {accountName} from '@/domain/chart/account';
import {cashAfter} from '@/domain/entry/warnings';
import {yen} from '@/domain/money';
import {draftTotal, filledLines} from '@/domain/slips/draft';
import {taxCategoryOf} from '@/domain/slips/draftCheck';
import type {Slip} from '@/domain/slips/slip';
import {TAX_RATES, taxByCategory} from '@/domain/tax';
import {parseAmount} from '@/domain/typing/amount';
import {useWords} from '@/i18n/useWords';
import {useGetBooks} from '@/store/hooks';
import {useFigures} from '../form/context';
import {AmountDigits} from './AmountDigits';
import {AMOUNT_WIDTH} from './columns';
import {useSheet} from './sheet';

const Strip = styled.View<{$ink: string}>`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: 40px;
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

const Total = styled.View<{$ink: string}>`
  min-width: ${AMOUNT_WIDTH}px;
  align-self: stretch;
  justify-content: center;
  padding: 0 8px;
  border-left-width: 1px;
  border-color: ${({$ink}) => $ink};
`;

export const Foot = memo(function Totals({saved}: {saved: Slip | undefined}) {
  const {t, language} = useWords();
  const {ink, stacked} = useSheet();
  const books = useGetBooks()();
  const draft = useFigures();
  const cash = cashAfter(books, draft, saved);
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
      {!stacked && label}
      <Total $ink={ink}>
        {stacked && label}
        <AmountDigits bold text={yen(draftTotal(draft))} />
      </Total>
    </Strip>
  );
});
