/**
 * Why something was refused. `code` is `area.name`; its wording stands under
 * `problem.name` in that area's file in src/i18n.
 */
export interface Problem {
  code: string;
  values?: Record<string, string | number>;
}

export const problem = (code: string, values?: Problem['values']): Problem =>
  values ? {code, values} : {code};

/** A problem as an exception: the user can read it, and nothing has changed. */
export class Refusal extends Error implements Problem {
  constructor(
    readonly code: string,
    readonly values?: Problem['values'],
  ) {
    super(values ? `${code} ${JSON.stringify(values)}` : code);
  }
}

/** Throws the problem, if there is one. */
export function refuse(found: Problem | undefined): void {
  if (found) {
    throw new Refusal(found.code, found.values);
  }
}

export type Parsed<T> =
  {value: T; problem?: undefined} | {value?: undefined; problem: Problem};

export function problemOf(error: unknown): Problem {
  return error instanceof Refusal
    ? problem(error.code, error.values)
    : problem('common.unexpected', {detail: detailOf(error)});
}

/** A browser's full storage, for one, throws with a name and no message. */
export const detailOf = (error: unknown): string =>
  error instanceof Error ? error.message || error.name : String(error);
