import { isNumber } from './wordKinds';

/** So many are tried by name. A list holds one more only to show that there are others. */
export const FEW_COMPLETIONS = 5;

function groupBy(words: string[], keyOf: (word: string) => string) {
  const groups = new Map<string, string[]>();
  for (const word of words) {
    const group = groups.get(keyOf(word));
    if (group) group.push(word);
    else groups.set(keyOf(word), [word]);
  }
  return (word: string) => groups.get(keyOf(word)) ?? [];
}

/** What a search asks of a book's words, which are given commonest first and hold no numbers. */
export function toVocabulary(words: string[]) {
  const places = new Map(words.map((word, place) => [word, place]));
  const withSameStart = groupBy(words, (word) => word.slice(0, 1));
  const withSameEnd = groupBy(words, (word) => word.slice(-2));

  return {
    size: words.length,

    /** Whether the book uses each word of a name. */
    has: (name: string) => name.split(' ').every((word) => isNumber(word) || places.has(word)),

    /** 0 for the commonest word, and highest for one that the book lacks. */
    rarity: (word: string) => places.get(word) ?? words.length,

    /** The words that start with a typed one: itself first, then the commonest. */
    complete(typed: string) {
      const found = places.has(typed) ? [typed] : [];
      for (const word of withSameStart(typed)) {
        if (found.length > FEW_COMPLETIONS) break;
        if (word.length > typed.length && word.startsWith(typed)) found.push(word);
      }
      return found;
    },

    /** The words that share a typed one's first letter or its last two. */
    resemble: (typed: string) => withSameStart(typed).concat(withSameEnd(typed)),
  };
}

export type Vocabulary = ReturnType<typeof toVocabulary>;
