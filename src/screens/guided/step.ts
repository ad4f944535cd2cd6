import type {IconName} from '@/components/Icon';

export interface Option {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Given only for one of a question's choices. */
  checked?: boolean;
  /** An answer that is still missing. */
  wrong?: boolean;
  onPick(): void;
}

/** The field of a text or number question. */
export interface TypedField {
  isNumber: boolean;
  text: string;
  placeholder: string;
  /** On the button that takes the text. */
  button: string;
  onType(text: string): void;
  onTake(): void;
}

/** One screenful of an interview, as data, so that one frame and one text input serve them all. */
export interface Step {
  /** Differs from the step before, which starts the field and the marked option afresh. */
  key: string;
  caption: string;
  title: string;
  help?: string;
  error?: string;
  warning?: string;
  /** For each question that is asked, whether it has been reached. */
  progress?: boolean[];
  field?: TypedField;
  options: Option[];
  /** Options with a line of detail each, sharing their rows; otherwise they are pills. */
  tileWidth?: number;
  /** Buttons, which stay in view. */
  actions: Option[];
  /** What Enter takes at first, counted through the options and then the actions; -1 for none. */
  marked: number;
  /** Enter with nothing marked. */
  onEnter?(): void;
}
