import { createRequire } from 'node:module';
import type { Bidi } from 'bidi-js';

// Unicode's bidirectional algorithm gives each character a level. An odd one runs right to left.

let loaded: Bidi | undefined;

/** Like the fonts, it is loaded by the first document that needs it. */
const bidi = () => (loaded ??= (createRequire(import.meta.url)('bidi-js') as () => Bidi)());

export const runsRightToLeft = (level: number) => level % 2 === 1;

/** A level for each code unit. Each paragraph takes its direction from its first letter. */
export function levelsOf(text: string) {
  return /[\p{sc=Arabic}\p{sc=Hebrew}]/u.test(text)
    ? bidi().getEmbeddingLevels(text).levels
    : new Uint8Array(text.length);
}

/** In right-to-left text, an opening bracket faces the other way. */
export function facing(letter: string, level: number) {
  return (runsRightToLeft(level) && bidi().getMirroredCharacter(letter)) || letter;
}

/** From the levels of a line's parts as they are read, their indexes from left to right. */
export function leftToRight(levels: number[]) {
  if (levels.length === 1) return [0];
  const paragraphs = [{ start: 0, end: levels.length - 1, level: 0 }];
  // The library orders characters, so one letter stands for each part.
  return bidi().getReorderedIndices('x'.repeat(levels.length), {
    levels: Uint8Array.from(levels),
    paragraphs,
  });
}
