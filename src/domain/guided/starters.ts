import {STARTER_SET} from './starterSet';
import type {Template, TemplateContent} from './template';

export interface Starter {
  content: TemplateContent;
  /** The start of every id that it is published under. */
  family: string;
}

export const starters = (): Starter[] =>
  STARTER_SET.map((content, index) => ({
    content,
    family: `00000000-0000-4000-9000-${String(index).padStart(4, '0')}`,
  }));

/**
 * Fixed, so that two staff who adopt the set at once publish the same
 * templates. A withdrawn id is spent: the next generation replaces it.
 */
export const starterId = ({family}: Starter, generation: number): string =>
  family + String(generation).padStart(8, '0');

/** Those that the firm has neither adopted, edited or not, nor written itself. */
export const missingStarters = (templates: readonly Template[]): Starter[] =>
  starters().filter(
    ({family, content}) =>
      !templates.some(
        ({id, accountId, name}) =>
          id.startsWith(family) ||
          (accountId === content.accountId && name === content.name),
      ),
  );

/** The first set's templates had these fields alone, and every newer starter has more. */
const FIRST_SET_FIELDS = ['prompt', 'englishPrompt', 'kind', 'choices'];

const isOfFirstSet = ({questions, checks, requiredFrom}: Template): boolean =>
  !checks &&
  requiredFrom === undefined &&
  questions.every(question =>
    Object.keys(question).every(field => FIRST_SET_FIELDS.includes(field)),
  );

export interface StarterUpgrade {
  starter: Starter;
  /** What the firm has now. */
  template: Template;
  /** Then the new version can only be added beside it. */
  edited: boolean;
}

/** The first set's templates for which the firm has no newer version. */
export const starterUpgrades = (
  templates: readonly Template[],
): StarterUpgrade[] =>
  starters().flatMap(starter => {
    const adopted = templates.filter(({id}) => id.startsWith(starter.family));
    const [template] = adopted;
    return template && adopted.every(isOfFirstSet)
      ? {starter, template, edited: template.version > 1}
      : [];
  });

/** Named so that clients can tell it from the firm's edited template. */
export const besideEdited = ({content, family}: Starter): Starter => ({
  family,
  content: {
    ...content,
    name: `${content.name}(新版)`,
    englishName: `${content.englishName} (new)`,
  },
});
