import type {Draft} from '@/domain/slips/draft';
import type {SlipRef} from '@/domain/slips/slip';

export type EntryParams = (
  | {
      /** A new slip, a copy or a proposal. Nothing is stored until it is touched. */
      start: Draft;
    }
  | {
      /** A saved slip or a stored draft. */
      open: SlipRef;
    }
) & {
  /** Drafts to review after this one: Save opens the next. */
  next?: SlipRef[];
  /** The line on which Guided opens at once. */
  guide?: number;
  /** The editor that is on screen and goes on to this slip, so that its text input stays mounted. */
  editorKey?: string;
};

/** Puts another slip in this one's place. */
export type Show = (params: EntryParams, where?: 'sameEditor') => void;
