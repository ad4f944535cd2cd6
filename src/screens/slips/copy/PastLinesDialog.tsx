import type {ReactElement} from 'react';
import type {DraftLine} from '../../../domain/slips/draft';
import type {SlipType} from '../../../domain/slips/slip';

interface Props {
  type: SlipType;
  /** How many lines the open slip still has free. */
  room: number;
  /** The chosen lines, with new ids. */
  onAdd(lines: DraftLine[]): void;
  onClose(): void;
}

export const PastLinesDialog = (_props: Props): ReactElement | null => null;
