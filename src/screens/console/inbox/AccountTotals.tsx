import {memo} from 'react';
import {ValueTable} from '@/components/graphs/ValueTable';
import {Column} from '@/components/layout';
import {Heading} from '@/components/Text';
import type {BatchDetail} from '@/domain/api/batch';
import {accountName} from '@/domain/chart/account';
import {grouped} from '@/domain/money';
import {tableOf} from '@/domain/reports/report';
import {totalsByAccount} from '@/domain/review/batchReview';
import {useWords} from '@/i18n/useWords';

/** Of the whole batch, whatever the filter leaves. */
export const AccountTotals = memo(function Totals({
  batch,
}: {
  batch: BatchDetail;
}) {
  const {t, language} = useWords();
  const total = grouped(batch.total);
  const table = tableOf(
    [
      {label: t('slip.account'), width: 38},
      {label: t('slip.side.debit'), width: 31, figures: true},
      {label: t('slip.side.credit'), width: 31, figures: true},
    ],
    [
      ...totalsByAccount(batch).map(({account, debit, credit}) => ({
        cells: [
          accountName(account, language),
          debit ? grouped(debit) : '',
          credit ? grouped(credit) : '',
        ],
      })),
      {cells: [t('slip.total'), total, total], strong: true},
    ],
  );
  return (
    <Column pad={8} testID="account-totals">
      <Heading size="body">{t('inbox.totals')}</Heading>
      <ValueTable table={table} />
    </Column>
  );
});
