import type {SlipMark} from '@/domain/api/batch';
import {formatDay, monthName} from '@/domain/calendar';
import {grouped, yen} from '@/domain/money';
import type {Question} from '@/domain/sending/questions';
import {
  listed,
  type ListedSlip,
  type Recovery,
} from '@/domain/sending/recovery';
import type {Words} from '@/i18n/useWords';
import {markText} from './batchWords';

export interface Section {
  title: string;
  why: string;
  data: string[];
}

/** Each thing that catching up did, as a line of text under a heading that says why. */
export function recoverySections(
  words: Words,
  recovery: Recovery,
  questions: readonly Question[],
): Section[] {
  const {t, language} = words;
  const dated = (mark: SlipMark) =>
    `${formatDay(mark.date, language)}  ${markText(words, mark)}`;
  const described = (slip: ListedSlip) =>
    `${dated(slip)}  ${slip.description}  ${yen(slip.total)}`;
  const {changes, fiscalStartMonth} = recovery;
  const added = changes.flatMap(({before, after}) =>
    !before && after ? [described(after)] : [],
  );
  const unlisted = recovery.added - added.length;
  const lines = {
    fiscalStart: fiscalStartMonth
      ? [monthName(fiscalStartMonth, language)]
      : [],
    lookAlikes: questions.flatMap(({kind, current, other}) =>
      kind === 'lookAlike' && current && other
        ? [`${described(listed(current))}\n= ${described(listed(other))}`]
        : [],
    ),
    changed: changes.flatMap(({before, after}) =>
      before && after ? [`${described(before)}\n→ ${described(after)}`] : [],
    ),
    removed: changes.flatMap(({before, after}) =>
      before && !after ? [described(before)] : [],
    ),
    renumbered: recovery.renumbered.map(({type, date, number, oldNumber}) => {
      const values = {type: t(`slip.title.${type}`), number, oldNumber};
      return `${formatDay(date, language)}  ${t('firm.recovery.renumberedSlip', values)}`;
    }),
    setAside: recovery.setAside.map(dated),
    oldDrafts: recovery.oldDrafts.map(dated),
    unplaced: recovery.unplaced.map(described),
    accounts: recovery.accounts,
    added:
      unlisted > 0
        ? [...added, t('firm.recovery.more', {n: grouped(unlisted)})]
        : added,
  };
  return (Object.keys(lines) as (keyof typeof lines)[])
    .filter(name => lines[name].length > 0)
    .map(name => ({
      title: t(`firm.recovery.${name}.title`),
      why: t(`firm.recovery.${name}.why`),
      data: lines[name],
    }));
}
