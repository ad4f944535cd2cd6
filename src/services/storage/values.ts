import {Refusal, detailOf, problemOf} from '@/domain/problem';
import type {KeyValueStore} from './keyValueStore';

/**
 * Android cannot read back a value over about 2 MB, so a long one is stored in
 * parts: "3\n…" under its key, the rest under key#1 and key#2. A UTF-16 unit
 * takes at most 3 bytes, which keeps every part under 500 KB.
 */
const PART_LENGTH = 160_000;
/** Older SQLite binds at most 999 values to one statement. */
const KEYS_AT_ONCE = 500;

const partKey = (key: string, part: number) => (part ? `${key}#${part}` : key);

function split(text: string): string[] {
  const parts = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    // Half a surrogate pair would not survive the trip through UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) {
      end--;
    }
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

async function inGroups(
  keys: string[],
  run: (group: string[]) => Promise<unknown>,
) {
  for (let at = 0; at < keys.length; at += KEYS_AT_ONCE) {
    await run(keys.slice(at, at + KEYS_AT_ONCE));
  }
}

async function failingAs<T>(code: string, run: () => Promise<T>): Promise<T> {
  try {
    return await run();
  } catch (error) {
    throw new Refusal(code, {detail: detailOf(error)});
  }
}

async function getAll(store: KeyValueStore, keys: string[]) {
  const texts: Record<string, string | null> = {};
  await failingAs('storage.readFailed', () =>
    inGroups(keys, async group =>
      Object.assign(texts, await store.getMany(group)),
    ),
  );
  return texts;
}

/** Names the value or list at fault, without its set or page. */
export const corrupt = (key: string): Refusal =>
  new Refusal('storage.corrupt', {key: key.replace(/^.*:|@.*$/g, '')});

/** For a `catch`. A read that only failed may succeed next time, so it is not damage. */
export function nullIfDamaged(error: unknown): null {
  if (problemOf(error).code !== 'storage.corrupt') {
    throw error;
  }
  return null;
}

export const listKeys = (store: KeyValueStore): Promise<string[]> =>
  failingAs('storage.readFailed', () => store.getAllKeys());

export const removeKeys = (
  store: KeyValueStore,
  keys: string[],
): Promise<void> => inGroups(keys, group => store.removeMany(group));

/** In the keys' order; undefined for a key that holds nothing. */
export async function readValues(
  store: KeyValueStore,
  keys: string[],
): Promise<unknown[]> {
  const heads = await getAll(store, keys);
  const laterParts = keys.map(key => {
    const start = heads[key]?.slice(0, 6) ?? '';
    const count = Number(/^(\d{1,5})\n/.exec(start)?.[1] ?? 1);
    return Array.from({length: count - 1}, (_, at) => partKey(key, at + 1));
  });
  const tails = await getAll(store, laterParts.flat());
  return keys.map((key, index) => {
    const head = heads[key];
    if (head === null || head === undefined) {
      return undefined;
    }
    const parts = laterParts[index].map(part => tails[part]);
    try {
      if (!parts.every(Boolean)) {
        throw corrupt(key);
      }
      return JSON.parse(head.slice(head.indexOf('\n') + 1) + parts.join(''));
    } catch {
      throw corrupt(key);
    }
  });
}

/** All of them or none. */
export function writeValues(
  store: KeyValueStore,
  values: Record<string, unknown>,
): Promise<void> {
  const entries: Record<string, string> = {};
  for (const [key, value] of Object.entries(values)) {
    const parts = split(JSON.stringify(value));
    parts.forEach((part, at) => {
      entries[partKey(key, at)] = at ? part : `${parts.length}\n${part}`;
    });
  }
  return failingAs('storage.writeFailed', () => store.setMany(entries));
}
