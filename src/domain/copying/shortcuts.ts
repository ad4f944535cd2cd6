import * as z from 'zod';
import {monthOf, monthSchema, type Month} from '../calendar';
import {byId, upsert, without} from '../memo';
import {slipContentSchema, type Slip} from '../slips/slip';

const skipSchema = z.object({
  /** The `id` of a `Due`. */
  series: z.string(),
  /** Null for good. */
  month: monthSchema.nullable(),
  /** What the card said, so that it can be recognised and brought back. */
  wording: z.string(),
});
export type Skip = z.infer<typeof skipSchema>;

export const shortcutsSchema = z.object({
  /** Whole slips, so that one from years ago needs no month in memory. */
  favourites: z.array(slipContentSchema),
  skips: z.array(skipSchema),
});
export type Shortcuts = z.infer<typeof shortcutsSchema>;

export const NO_SHORTCUTS: Shortcuts = {favourites: [], skips: []};

type Held = {shortcuts: Shortcuts};

export const isFavourite = ({shortcuts}: Held, id: string): boolean =>
  byId(shortcuts.favourites).has(id);

export const setFavourite = (
  {shortcuts}: Held,
  slip: Slip,
  pinned: boolean,
): Held => ({
  shortcuts: {
    ...shortcuts,
    favourites: pinned
      ? upsert(shortcuts.favourites, slipContentSchema.parse(slip))
      : without(shortcuts.favourites, slip.id),
  },
});

/** Each as it is now, or as it was pinned when its month is on disk or it has gone. */
export const favouritesOf = ({
  shortcuts,
  months,
}: Held & {months: Record<Month, readonly Slip[]>}): Slip[] =>
  shortcuts.favourites.map(
    pinned =>
      months[monthOf(pinned.date)]?.find(slip => slip.id === pinned.id) ?? {
        ...pinned,
        status: 'saved',
      },
  );

export function setSkip({shortcuts}: Held, skip: Skip, skipped: boolean): Held {
  const others = shortcuts.skips.filter(
    other => other.series !== skip.series || other.month !== skip.month,
  );
  return {
    shortcuts: {...shortcuts, skips: skipped ? [...others, skip] : others},
  };
}

export const skipsIn = ({shortcuts}: Held, month: Month): Skip[] =>
  shortcuts.skips.filter(skip => (skip.month ?? month) === month);
