import type {TemplateContent} from '@/domain/guided/template';
import type {TemplateDraft} from '@/domain/guided/templateDraft';

/** What each card of the editor is given. */
export interface Editing {
  draft: TemplateDraft;
  /** The draft as it would be published. */
  content: TemplateContent;
  /** Problems show only once Publish or Try it has been pressed. */
  checked: boolean;
  /** Whether the English wording is on show. */
  english: boolean;
  edit(change: (draft: TemplateDraft) => TemplateDraft): void;
}
