import {defaultAccountId} from '../chart/defaultChart';
import rows from './starterTemplates.json';
import {
  templateContentSchema,
  type Template,
  type TemplateContent,
} from './template';

export interface Starter {
  content: TemplateContent;
  /** The start of every id that it is published under. */
  family: string;
}

/** A starter's place in the file is in its id, so new ones go at the end. */
export const starters = (): Starter[] =>
  rows.map(({accountCode, ...row}, index) => ({
    content: templateContentSchema.parse({
      ...row,
      accountId: defaultAccountId(accountCode),
    }),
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
