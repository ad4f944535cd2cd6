/** Long work that may be paused at each `yield`, or made to wait for a promise. */
export type Steps<Result = void> = Generator<
  Promise<void> | void,
  Result,
  void
>;

/** Runs work that waits for nothing straight through. */
export function finish<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Slips to handle between pauses: about a millisecond's work without a JIT. */
export const SLIPS_A_STEP = 50;

export function addTo<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
): void {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
}
