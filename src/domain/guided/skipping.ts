import type {Part} from './patternParts';

const OPENING = '(（「『【[［〈《<＜“';
const CLOSING = ')）」』】]］〉》>＞”';
const SEPARATORS = '\\s,，、;；/／|｜・→⇒↔⇔~～〜\\-－–—&＆';
const BRACKETS = (OPENING + CLOSING).replace(/[[\]]/g, '\\$&');
/** A label's colon keeps the space after it, so that the label stays with its answer. */
const TOKEN = new RegExp(
  `([${SEPARATORS}]+)|[${BRACKETS}]|[^${SEPARATORS}${BRACKETS}]*[:：] ?|[^${SEPARATORS}${BRACKETS}]+`,
  'g',
);
/** Between two answers these join them, and belong to neither. */
const JOINER = /^(の|と|や|及び|および)$/;
/** At the end of the words between two answers, these introduce the second. */
const PREFIX = /(合計|計|全|約|第|他|於|[@＠¥￥#＃×]|No\.?)$/;
/** These belong to the answer that a space parts them from. */
const WORD_BEFORE = /^(for|with|at|to|from|in|on|about|by|of|計|合計)$/i;
const WORD_AFTER =
  /^(people|persons?|guests?|items?|days?|nights?|yen|each|pcs|an?|per|head|[名人個点台件枚本泊円様]|名様|御中|日間?|月分?)$/i;

interface Token extends Part {
  kind: 'answer' | 'word' | 'separator' | 'opening' | 'closing';
  dropped?: boolean;
}

function tokensOfWords(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN), ([token, separator]): Token => {
    if (separator) {
      return {text: token, kind: 'separator'};
    }
    if (OPENING.includes(token)) {
      return {text: token, kind: 'opening'};
    }
    return {text: token, kind: CLOSING.includes(token) ? 'closing' : 'word'};
  });
}

/** Words between two answers are the first one's unit, but for a joiner or a prefix. */
function markBetween(before: Token, word: Token, after: Token): Token[] {
  if (JOINER.test(word.text)) {
    return [{...word, kind: 'separator'}];
  }
  const prefix = /[:：] ?$/.test(word.text)
    ? word.text
    : (PREFIX.exec(word.text)?.[0] ?? '');
  const unit = word.text.slice(0, word.text.length - prefix.length);
  return [
    {text: unit, kind: 'word', dropped: before.dropped},
    {text: prefix, kind: 'word', dropped: after.dropped},
  ];
}

function markAttachedWords(tokens: Token[]): Token[] {
  return tokens.flatMap((token, at) => {
    const [before, after] = [tokens[at - 1], tokens[at + 1]].map(next =>
      next?.kind === 'answer' ? next : undefined,
    );
    if (token.kind !== 'word') {
      return token;
    }
    return before && after
      ? markBetween(before, token, after)
      : {...token, dropped: (before ?? after)?.dropped};
  });
}

/** From an empty answer outwards, over single spaces, while the words are of this kind. */
function markSpacedWords(tokens: Token[], step: 1 | -1, words: RegExp): void {
  tokens.forEach((token, start) => {
    if (token.kind !== 'answer' || !token.dropped) {
      return;
    }
    let at = start;
    while (
      tokens[at + step]?.text.trim() === '' &&
      tokens[at + 2 * step]?.kind === 'word' &&
      tokens[at + 3 * step]?.kind !== 'answer' &&
      words.test(tokens[at + 2 * step].text)
    ) {
      at += 2 * step;
      tokens[at].dropped = true;
    }
  });
}

/** A bracket whose answers are all empty goes, with all that it holds. */
function markEmptyBrackets(tokens: Token[]): void {
  const open: number[] = [];
  tokens.forEach(({kind}, at) => {
    if (kind === 'opening') {
      open.push(at);
    } else if (kind === 'closing' && open.length) {
      const held = tokens.slice(open.pop(), at + 1);
      const answers = held.filter(token => token.kind === 'answer');
      if (answers.length && answers.every(token => token.dropped)) {
        held.forEach(token => (token.dropped = true));
      }
    }
  });
}

/** What stays of the separators and dropped tokens between two that are kept. */
function closeGap(gap: Token[], before?: Token, after?: Token): Token[] {
  if (!gap.some(token => token.dropped)) {
    return gap;
  }
  if (!before || !after || before.kind === 'opening') {
    return [];
  }
  const separators = gap.filter(token => !token.dropped);
  const kept =
    separators.find(({text}) => /[,，、;；]/.test(text)) ??
    separators.find(({text}) => !text.trim()) ??
    separators[0];
  return kept && after.kind !== 'closing' ? [kept] : [];
}

/**
 * Takes out each empty answer with the words that only make sense beside it:
 * its brackets, its unit, its label, and the separator that would be doubled.
 */
export function withoutEmptyAnswers(parts: readonly Part[]): Part[] {
  const tokens = markAttachedWords(
    parts.flatMap((part): Token[] =>
      part.placeholder
        ? [{...part, kind: 'answer', dropped: part.text === ''}]
        : tokensOfWords(part.text),
    ),
  ).filter(token => token.text || token.dropped);
  markSpacedWords(tokens, -1, WORD_BEFORE);
  markSpacedWords(tokens, 1, WORD_AFTER);
  markEmptyBrackets(tokens);

  const kept: Token[] = [];
  let gap: Token[] = [];
  for (const token of tokens) {
    if (token.dropped || token.kind === 'separator') {
      gap.push(token);
    } else {
      kept.push(...closeGap(gap, kept.at(-1), token), token);
      gap = [];
    }
  }
  return [...kept, ...closeGap(gap, kept.at(-1))];
}
