import type {ReactElement} from 'react';
import {Fill} from '../../components/layout';
import type {Receipt} from '../../domain/receipts/receipt';
import type {Lock} from '../../domain/slips/slip';

interface Props {
  /** What the form shows now: some of `own`, and some unlinked receipts. */
  receiptIds: readonly string[];
  /** The receipts of the slip as it is saved. */
  own: readonly Receipt[];
  lock: Lock | null;
  onChange(receiptIds: string[]): void;
}

/** Fills its parent: about 330×700 beside the slip, or 800×280 and 390×240 above it. */
export const ReceiptPane = (_props: Props): ReactElement => <Fill />;
