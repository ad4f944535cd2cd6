import type {ReactElement, ReactNode} from 'react';
import {Pending} from '@/components/EmptyState';
import {Fill, Row} from '@/components/layout';
import {ReceiptView} from '@/components/viewers/ReceiptView';
import {problem} from '@/domain/problem';
import type {Receipt} from '@/domain/receipts/receipt';
import {useWords} from '@/i18n/useWords';
import {useReceiptUri} from './useReceiptUri';

interface Props {
  receipt: Receipt;
  actions?: ReactNode;
}

/** The viewer, on a file of this device. */
export function StoredReceipt({receipt, actions}: Props): ReactElement {
  const {t} = useWords();
  const uri = useReceiptUri(receipt, 'full');
  return uri ? (
    <ReceiptView
      uri={uri}
      mime={receipt.mime}
      label={t('receipts.receipt')}
      actions={actions}
    />
  ) : (
    <Fill>
      <Pending
        problem={uri === null ? problem('receipts.fileMissing') : null}
      />
      <Row gap={0} justify="flex-end">
        {actions}
      </Row>
    </Fill>
  );
}
