import type {ReactElement} from 'react';
import type {Draft} from '../../../domain/slips/draft';

interface Props {
  /** The form as it stands, with `copiedFrom`. Its lines may include empty ones. */
  draft: Draft;
  onChange(draft: Draft): void;
}

/** One scrolling line of chips above a copy: its source, and the one-tap changes. */
export const CopyHelp = (_props: Props): ReactElement | null => null;
