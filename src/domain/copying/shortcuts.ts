import * as z from 'zod';
import {
  NO_SLIPS,
  loadedMonths,
  recent,
  slipWithId,
  type Months,
} from '../books';
import {monthOf, monthSchema} from '../calendar';
import {byId, upsert, without} from '../memo';
import {slipContentSchema, type Slip} from '../slips/slip';

/** As version 0.1.0 stored it. No new ones are made: see recurring/earlierSkips.ts. */
const skipSchema = z.object({
  series: z.string(),
  /** Null for good. */
  month: monthSchema.nullable(),
  /** What the card said. */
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

/** Each as it is now, in whichever month, or as it was last seen when it is on disk or has gone. */
export const favouritesOf = (books: Held & {months: Months}): Slip[] =>
  books.shortcuts.favourites.map(pinned => {
    for (const month of [
      monthOf(pinned.date),
      ...recent(loadedMonths(books)),
    ]) {
      const slip = slipWithId(books.months[month] ?? NO_SLIPS, pinned.id);
      if (slip) {
        return slip;
      }
    }
    return {...pinned, status: 'saved'};
  });

/** With the stored favourites brought up to date, for when their months are on disk again. */
export function refreshFavourites(books: Held & {months: Months}): Held {
  const {shortcuts} = books;
  const changed = favouritesOf(books).filter(
    (slip, at) => slip.updatedAt !== shortcuts.favourites[at].updatedAt,
  );
  return changed.reduce<Held>((held, slip) => setFavourite(held, slip, true), {
    shortcuts,
  });
}
