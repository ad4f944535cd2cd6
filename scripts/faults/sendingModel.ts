import assert from 'node:assert/strict';

/** What one Save held. Its description is its label, which no other Save has. */
export interface Facts {
  date: string;
  amount: number;
  images: string[];
}

/** `SLIP-ID LABEL` for a Save, `SLIP-ID deleted N` for a deletion. */
type Act = string;
const slipOf = (act: Act): string => act.split(' ')[0];
const isDeletion = (act: Act): boolean => act.includes(' deleted ');

/** The acts that one copy of the books, or the server, is sure to have heard of. */
export type Heard = Set<Act>;

export const saveAct = (slipId: string, label: string): Act =>
  `${slipId} ${label}`;
export const deletionsIn = (heard: Heard): Act[] =>
  [...heard].filter(isDeletion);

/**
 * What the user meant, from what they saw and did. It uses none of the app's
 * rules and no clock: an act replaces what the user was looking at, or chose against.
 */
export class Model {
  readonly facts = new Map<string, Facts>();
  private readonly replaces = new Map<Act, Set<Act>>();
  private readonly questioned = new Set<string>();

  /** `seen` is the label that the slip showed before. */
  saved(slipId: string, label: string, seen?: string): Act {
    return this.add(
      saveAct(slipId, label),
      seen ? [saveAct(slipId, seen)] : [],
    );
  }

  deleted(slipId: string, seen: string): Act {
    const act = `${slipId} deleted ${this.replaces.size}`;
    return this.add(act, [saveAct(slipId, seen)]);
  }

  /** An answer to a question. An absent label is the side on which the slip is deleted. */
  chose(slipId: string, wanted?: string, rejected?: string): void {
    if (wanted) {
      const against = rejected
        ? [saveAct(slipId, rejected)]
        : this.deletionsOf(slipId);
      this.add(saveAct(slipId, wanted), against);
    } else if (rejected) {
      this.deleted(slipId, rejected);
    }
  }

  noteQuestion(slipId: string): void {
    this.questioned.add(slipId);
  }

  /** Whether nothing but plain Saves and deletions have happened to it. */
  isPlain(slipId: string): boolean {
    return !this.questioned.has(slipId);
  }

  /** Whether one side followed from the other, so that there was nothing to ask. */
  areInLine(slipId: string, a: string, b: string): boolean {
    const [first, second] = [saveAct(slipId, a), saveAct(slipId, b)];
    return this.behind([first]).has(second) || this.behind([second]).has(first);
  }

  /** What stands must replace every act on its slip that anyone has heard of. */
  check(heard: Iterable<Act>, labels: Map<string, string>): void {
    for (const act of heard) {
      const slipId = slipOf(act);
      const label = labels.get(slipId);
      const stands = label
        ? [saveAct(slipId, label)]
        : this.deletionsOf(slipId);
      assert.ok(
        this.behind(stands).has(act),
        isDeletion(act)
          ? `A deleted slip is back, as ${label}`
          : `A Save was lost: ${act.slice(slipId.length + 1)} gave way to ${label ?? 'nothing'}`,
      );
    }
  }

  private add(act: Act, replaced: Act[]): Act {
    this.replaces.set(
      act,
      new Set([...(this.replaces.get(act) ?? []), ...replaced]),
    );
    return act;
  }

  private deletionsOf(slipId: string): Act[] {
    return [...this.replaces.keys()].filter(
      act => isDeletion(act) && slipOf(act) === slipId,
    );
  }

  /** These acts, and all that they replace, however indirectly. */
  private behind(acts: Act[]): Set<Act> {
    const found = new Set(acts);
    for (const act of found) {
      this.replaces.get(act)?.forEach(earlier => found.add(earlier));
    }
    return found;
  }
}
