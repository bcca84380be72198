import type { ImportField } from '@quoin/contract/imports';

import { CURRENCY } from '../cells/currency';
import { anyPhrase, folded, phrases } from '../cells/text';
import type { Cell } from '../files/sheet';
import { HEADING_NAMES, HEADING_WORDS, LOOSE_HEADINGS, NOT_THE_RATE } from './vocabulary';

/** How surely a heading means a field. */
export const NAMED = 4;
export const WORDED = 3;
export const LOOSE = 2;
export const DOUBTFUL = 1;

export type Meanings = Partial<Record<ImportField, number>>;

const MAX_HEADING_LENGTH = 120;
const CURRENCY_WORD = new RegExp(`(?<=^|[ (\\[/_])(in |en |em )?${CURRENCY}(?=[ .)\\]/]|$)`, 'giu');
const WORDS = HEADING_WORDS.map(([field, list]) => [field, anyPhrase(list)] as const);
const PART_OF_RATE = anyPhrase(NOT_THE_RATE);

const WHOLE_HEADINGS = new Map<string, Meanings>();
for (const [table, strength] of [
  [LOOSE_HEADINGS, LOOSE],
  [HEADING_NAMES, NAMED],
] as const) {
  for (const [field, list] of Object.entries(table)) {
    for (const key of phrases(list).map((phrase) => phrase.replaceAll(' ', ''))) {
      WHOLE_HEADINGS.set(key, { ...WHOLE_HEADINGS.get(key), [field]: strength });
    }
  }
}

export function withoutCurrency(heading: string): string {
  return heading.replace(CURRENCY_WORD, ' ');
}

export function meaningsOf(heading: string): Meanings {
  if (heading.length > MAX_HEADING_LENGTH) return {};
  const words = folded(withoutCurrency(heading.replace(/(?<=\p{Ll}{2})(?=\p{Lu})/gu, ' ')));
  const whole = WHOLE_HEADINGS.get(words.replaceAll(' ', ''));
  if (whole) return whole;
  const [field] = WORDS.find(([, pattern]) => pattern.test(words)) ?? [];
  if (field) return { [field]: field === 'rate' && PART_OF_RATE.test(words) ? DOUBTFUL : WORDED };
  const unbracketed = heading.replace(/\(.*\)|\[.*\]/, '');
  return unbracketed === heading ? {} : meaningsOf(unbracketed);
}

const CORE_FIELDS = ['ref', 'code', 'description', 'quantity', 'unit', 'rate', 'amount'] as const;

/** How many of a table's main fields these cells name, each cell counting once. */
export function headerScore(cells: readonly Cell[], atLeast = DOUBTFUL): number {
  const found = new Set<ImportField>();
  for (const cell of cells) {
    if (typeof cell !== 'string') continue;
    const meanings = meaningsOf(cell);
    const [field] = CORE_FIELDS.filter(
      (core) => (meanings[core] ?? 0) >= atLeast && !found.has(core),
    ).sort((a, b) => (meanings[b] ?? 0) - (meanings[a] ?? 0));
    if (field) found.add(field);
  }
  return found.size;
}
