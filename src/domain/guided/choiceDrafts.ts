import {newId} from '../id';
import {tidy} from '../text';
import {ruleOf, type ChoiceRule, type Question} from './template';

export type ChoiceSettings = Omit<ChoiceRule, 'choice'>;

/** One line of the editor's list of choices, which may be blank or repeated. */
export interface ChoiceDraft {
  /** Follows the choice as it is reworded or moved. */
  key: string;
  label: string;
  settings: ChoiceSettings;
  /** Its line has been deleted. It comes back with its settings if its words do, as after cut and paste. */
  deleted?: boolean;
}

export const choiceDrafts = (question: Question): ChoiceDraft[] =>
  question.choices.map(tidy).map(label => ({
    key: newId(),
    label,
    settings: ruleOf(question, label) ?? {},
  }));

/** The choices that would be published. */
export const listedChoices = (choices: ChoiceDraft[]): ChoiceDraft[] =>
  choices
    .filter(({label, deleted}) => label && !deleted)
    .filter(
      ({label}, at, all) => all.findIndex(each => each.label === label) === at,
    );

/**
 * The choices after their text has changed, one to a line. Tabs part them too,
 * since a row pasted from a spreadsheet has them. While the number of lines
 * stays and one has changed, that choice is being reworded and keeps its settings.
 */
export function retypedChoices(
  before: ChoiceDraft[],
  typed: string,
): ChoiceDraft[] {
  const labels = typed.split(/\r\n|[\r\n\t]/).map(tidy);
  const shown = before.filter(({deleted}) => !deleted);
  const changed = labels.filter((label, at) => label !== shown[at]?.label);
  const rewording = labels.length === shown.length && changed.length <= 1;
  const unused = new Set(before);
  const choices = labels.map((label, at) => {
    const same = rewording
      ? shown[at]
      : [...unused].find(old => old.label === label);
    const blank = rewording && !shown[at].label;
    const returned = [...unused].find(
      old => blank && old.deleted && old.label === label,
    );
    const choice = returned ?? same ?? {key: newId(), label, settings: {}};
    unused.delete(choice);
    return {...choice, label, deleted: false};
  });
  const gone = [...unused].filter(({label}) => label);
  return [...choices, ...gone.map(choice => ({...choice, deleted: true}))];
}

export function choiceRulesOf(choices: ChoiceDraft[]): ChoiceRule[] {
  return listedChoices(choices)
    .map(({label, settings}) => ({
      choice: label,
      englishLabel: tidy(settings.englishLabel ?? '') || undefined,
      prints: settings.prints && tidy(settings.prints),
      taxCategory: settings.taxCategory,
      accountId: settings.accountId,
      noInvoice: settings.noInvoice,
    }))
    .filter(({choice: _, ...settings}) =>
      Object.values(settings).some(value => value !== undefined),
    );
}
