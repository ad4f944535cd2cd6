import {isDeepStrictEqual} from 'node:util';

/** Records one comparison. */
export type Check = (what: string, actual: unknown, expected: unknown) => void;

/** Runs one case file, given its parsed content and its path. */
export type Kind<File = never> = (
  file: File,
  check: Check,
  path: string,
) => void | Promise<void>;

export function checker(onMismatch: (text: string) => void): {
  check: Check;
  count(): number;
} {
  let count = 0;
  return {
    count: () => count,
    check(what, actual, expected) {
      count++;
      if (!isDeepStrictEqual(actual, expected)) {
        onMismatch(
          `${what}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`,
        );
      }
    },
  };
}
