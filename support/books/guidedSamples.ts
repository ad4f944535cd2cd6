import {defaultAccountId} from '@/domain/chart/defaultChart';
import {descriptionOf, withAmount} from '@/domain/guided/compose';
import {starterId, starters} from '@/domain/guided/starters';
import {
  templateContentSchema,
  type Question,
  type Template,
  type TemplateContent,
} from '@/domain/guided/template';
import {newId} from '@/domain/id';
import type {SlipLine} from '@/domain/slips/slip';
import firstRows from './firstStarters.json';
import {account, line} from './seeds';

const FIRM_ID = newId();

/** The starter set as 0.1.0 published it, under its ids. */
export const firstStarters = (): (TemplateContent & {id: string})[] =>
  firstRows.map(({accountCode, ...row}, index) => ({
    ...templateContentSchema.parse({
      ...row,
      accountId: defaultAccountId(accountCode),
    }),
    id: starterId(starters()[index], 0),
  }));

/** Today's starter set, as a firm that adopted it has it. */
export const STARTERS: Template[] = starters().map(starter => ({
  ...starter.content,
  id: starterId(starter, 0),
  firmId: FIRM_ID,
  version: 1,
}));

/** A template with no rules, as 0.1.0 had for meetings: where, with whom, relationship, how many, about what. */
export const meeting = (more: Partial<Template> = {}): Template => ({
  ...firstStarters()[0],
  id: account(9001),
  firmId: FIRM_ID,
  version: 1,
  ...more,
});

export const ANSWERS = [
  '喫茶みどり',
  '青葉商事 田中様',
  '得意先',
  '3',
  '納期打合せ',
];
export const DESCRIPTION =
  '喫茶みどり 青葉商事 田中様(得意先) 計3名 納期打合せ';

export const asking = (
  prompt: string,
  kind: Question['kind'] = 'text',
  choices: string[] = [],
): Question => ({prompt, kind, choices});

export function answeredLine(
  template: Template,
  answers: string[],
  amount = 3300,
): SlipLine {
  const guided = withAmount({template, answers}, amount);
  return line(725, 111, amount, descriptionOf(guided), {
    debitAccountId: template.accountId,
    guided,
  });
}
