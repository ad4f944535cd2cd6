import type {MenuItem} from '../../../components/Dialog';
import type {Draft} from '../../../domain/slips/draft';
import type {Slip} from '../../../domain/slips/slip';

/** Copy, favourite and Reverse, for the list's menu and an open slip's. `open` shows a new draft. */
export const useSlipActions =
  (_open: (draft: Draft) => void): ((slip: Slip) => MenuItem[]) =>
  () => [];
