import type {FirmAccount} from '@/domain/guided/firmAccounts';
import type {TemplateContent} from '@/domain/guided/template';
import type {TemplateDraft} from '@/domain/guided/templateDraft';
import type {Problem} from '@/domain/problem';

/** What each card of the editor is given. */
export interface Editing {
  draft: TemplateDraft;
  /** The draft as it would be published. */
  content: TemplateContent;
  accounts: readonly FirmAccount[];
  /** Whether the English wording is on show. */
  english: boolean;
  /** These problems in words, once Publish or Try it has been pressed. */
  errorsOf(problems: readonly Problem[]): string[];
  edit(change: (draft: TemplateDraft) => TemplateDraft): void;
}
