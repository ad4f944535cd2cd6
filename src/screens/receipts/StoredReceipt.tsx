import type {ReactElement, ReactNode} from 'react';
import {Pending} from '@/components/EmptyState';
import {Fill, Row} from '@/components/layout';
import {useReported} from '@/components/useAttempt';
import {ReceiptView} from '@/components/viewers/ReceiptView';
import {problem} from '@/domain/problem';
import type {Receipt, Rotation} from '@/domain/receipts/receipt';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch} from '@/store/hooks';
import {rotateReceipt} from '@/store/receipts';
import {useReceiptUri} from './useReceiptUri';

interface Props {
  receipt: Receipt;
  fitsWidth?: boolean;
  actions?: ReactNode;
  low?: boolean;
  /** In place of storing the turn, for a photo that is not in the books yet. */
  onRotate?(rotation: Rotation): void;
}

/** The viewer, on a file of this device. */
export function StoredReceipt({
  receipt,
  fitsWidth,
  actions,
  low,
  onRotate,
}: Props): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const reported = useReported();
  const store = (rotation: Rotation) =>
    reported(() => dispatch(rotateReceipt(receipt.id, rotation)));
  const uri = useReceiptUri(receipt, 'full');
  return uri ? (
    <ReceiptView
      uri={uri}
      mime={receipt.mime}
      label={t('receipts.receipt')}
      fitsWidth={fitsWidth}
      rotatable
      rotation={receipt.rotation}
      onRotate={onRotate ?? store}
      actions={actions}
      low={low}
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
