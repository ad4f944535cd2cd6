import type {Books, Change} from '../books';
import {monthOf, type Day, type Month} from '../calendar';
import {byId, upsert} from '../memo';
import {type Slip} from '../slips/slip';
import type {Period} from './period';
import type {Decision, Recurring} from './recurring';
import type {Schedule} from './schedule';

/** What has to be stored of a schedule: what it learned, forgot or offered for the first time. */
export function keepSchedule(
  {recurring, shortcuts}: Pick<Books, 'recurring' | 'shortcuts'>,
  {series, usedSkips}: Schedule,
  today: Day,
): Pick<Books, 'recurring' | 'shortcuts'> {
  const current = monthOf(today);
  const kept = series.map(({recurring: each, periods}) =>
    each.offeredMonth !== current &&
    periods.some(({month, state}) => month === current && state === 'due')
      ? {...each, offeredMonth: current}
      : each,
  );
  const unchanged =
    kept.length === recurring.length &&
    kept.every(each => byId(recurring).get(each.id) === each);
  const skips = shortcuts.skips.filter(skip => !usedSkips.includes(skip));
  return {
    recurring: unchanged ? recurring : kept,
    shortcuts: usedSkips.length > 0 ? {...shortcuts, skips} : shortcuts,
  };
}

export type RecurringChange = (recurring: Recurring) => Recurring;

/** Changes the stored one, since a card may show it as it was a moment ago. */
export const changeRecurring = (
  {recurring}: Pick<Books, 'recurring'>,
  shown: Recurring,
  change: RecurringChange,
): Change => ({
  recurring: upsert(recurring, change(byId(recurring).get(shown.id) ?? shown)),
});

const decide =
  (month: Month, change: (decision: Decision) => Decision) =>
  (recurring: Recurring): Recurring => ({
    ...recurring,
    decisions: {
      ...recurring.decisions,
      [month]: change(recurring.decisions[month] ?? {}),
    },
  });

export const skipping = ({month}: Period, skipped: boolean) =>
  decide(month, decision => ({...decision, skipped}));

/** "This is it" */
export const accepting = ({month}: Period, slip: Slip) =>
  decide(month, decision => ({...decision, slipId: slip.id}));

/** "Not this one" */
export const rejecting = ({month}: Period, slip: Slip) =>
  decide(month, ({slipId, notSlipIds = [], ...rest}) => ({
    ...rest,
    slipId: slipId === slip.id ? undefined : slipId,
    notSlipIds: [...notSlipIds, slip.id],
  }));

export const endingFrom =
  (month: Month | null) =>
  (recurring: Recurring): Recurring => ({...recurring, endedFrom: month});

/** Undoes any of the decisions above. */
export const restoring = ({recurring, month}: Period) =>
  decide(month, () => recurring.decisions[month] ?? {});
