import {starters} from '@/domain/guided/starters';
import type {Question, Template} from '@/domain/guided/template';
import {account, line} from './seeds';
import {compose} from '@/domain/guided/compose';
import {newId} from '@/domain/id';
import type {SlipLine} from '@/domain/slips/slip';

const FIRM_ID = newId();

/** The starter for meetings: where, with whom, relationship, how many, about what. */
export const meeting = (more: Partial<Template> = {}): Template => ({
  ...starters()[0].content,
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

export const answeredLine = (template: Template, answers: string[]): SlipLine =>
  line(725, 111, 3300, compose(template.pattern, answers).text, {
    guided: {template, answers},
  });
