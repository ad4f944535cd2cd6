import {
  checkFirmPhrases,
  type FirmPhrases,
  type PhrasePublication,
} from '../guided/firmPhrases';
import {sameTemplateContent, type Template} from '../guided/template';
import {templateProblems} from '../guided/templateProblems';
import {Refusal} from '../problem';
import {refuse} from './errors';
import type {Publication} from './firm';
import {MAX_TEMPLATES} from './limits';

export interface StoredTemplate {
  template: Template;
  withdrawn: boolean;
}

/** The template to store for a publication, given what the firm has now. */
export function published(
  {baseVersion, ...template}: Publication,
  firm: {
    id: string;
    stored?: StoredTemplate;
    templateCount: number;
    /** Every account that the template names is a default one, or a client's. */
    knowsAccount: boolean;
  },
): Template {
  refuse(templateProblems(template)[0]);
  const {stored} = firm;
  const version = stored?.template.version ?? 0;
  const repeated =
    version === baseVersion + 1 &&
    sameTemplateContent(stored?.template, template);
  if (stored?.withdrawn || (version !== baseVersion && !repeated)) {
    throw new Refusal('api.templateConflict', {version});
  }
  if (!firm.knowsAccount) {
    throw new Refusal('api.accountUnknown');
  }
  if (!stored && firm.templateCount >= MAX_TEMPLATES) {
    throw new Refusal('api.tooManyTemplates', {limit: MAX_TEMPLATES});
  }
  return {...template, firmId: firm.id, version: baseVersion + 1};
}

/** Withdrawing the same version twice is harmless. */
export function checkWithdrawal(
  stored: StoredTemplate | undefined,
  version: number,
): asserts stored {
  if (!stored) {
    throw new Refusal('api.notFound');
  }
  if (stored.template.version !== version) {
    throw new Refusal('api.templateConflict', {
      version: stored.template.version,
    });
  }
}

/** The phrases to store for a publication. Repeating it is harmless. */
export function publishedPhrases(
  {baseVersion, phrases}: PhrasePublication,
  {firmId, version, phrases: stored}: FirmPhrases,
): FirmPhrases {
  checkFirmPhrases(phrases);
  const repeated =
    version === baseVersion + 1 &&
    JSON.stringify(stored) === JSON.stringify(phrases);
  if (version !== baseVersion && !repeated) {
    throw new Refusal('api.templateConflict', {version});
  }
  return {firmId, version: baseVersion + 1, phrases};
}
