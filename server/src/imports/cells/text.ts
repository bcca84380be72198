import Big from 'big.js';
import { format } from 'numfmt';

import type { Cell } from '../files/sheet';
import { remembered } from './remembered';

/** A spreadsheet shows 15 digits; those after them are the noise of binary arithmetic. */
export function plainNumber(value: number): string {
  const text = String(value);
  return text.length <= 15 && !text.includes('e') ? text : Big(value.toPrecision(15)).toFixed();
}

/** A cell as its sheet shows it, with the zeros of its format: 0010, 2.10. */
export function shownText(cell: Cell): string {
  if (cell === undefined || typeof cell === 'string') return cell ?? '';
  if (typeof cell === 'number') return plainNumber(cell);
  const plain = plainNumber(cell.value);
  if (cell.format.kind === 'money') return plain;
  if (cell.format.kind === 'percent') return `${plainNumber(cell.value * 100)}%`;
  const shown = format(cell.format.pattern, cell.value, {
    throws: false,
    invalid: plain,
    nbsp: false,
  });
  const hidesDigits = /^\d+(\.\d+)?$/.test(shown) && Math.abs(Number(shown) - cell.value) < 1;
  return hidesDigits && Number(shown) !== Number(plain) ? plain : shown;
}

const ISO_DATE = { kind: 'date', pattern: 'yyyy-mm-dd' } as const;

/** As `shownText`, with every date in one form. */
export function cellText(cell: Cell): string {
  const isDate = typeof cell === 'object' && cell.format.kind === 'date';
  return shownText(isDate ? { value: cell.value, format: ISO_DATE } : cell);
}

/** Lower-case words without accents or punctuation, for comparing text. */
export const folded = remembered((text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}%#]+/gu, ' ')
    .trim(),
);

/** The folded phrases of a comma-separated list. */
export function phrases(list: string): string[] {
  return list.split(',').map(folded).filter(Boolean);
}

/** Finds any phrase of a comma-separated list, as whole words, in folded text. */
export function anyPhrase(list: string): RegExp {
  const longestFirst = phrases(list).sort((a, b) => b.length - a.length);
  return new RegExp(`(?<=^| )(?:${longestFirst.join('|')})(?= |$)`, 'u');
}

/** Tests whether text is one of a comma-separated list, however it is spaced or punctuated. */
export function oneOf(list: string): (text: string) => boolean {
  const known = new Set(phrases(list).map((phrase) => phrase.replaceAll(' ', '')));
  return remembered((text) => text.length < 60 && known.has(folded(text).replaceAll(' ', '')));
}

export function isCapitals(text: string): boolean {
  return /\p{Lu}{2}/u.test(text) && !/\p{Ll}{3}/u.test(text);
}

export function startsLowerCase(text: string): boolean {
  return /^\p{Ll}{2,}\b/u.test(text);
}

export function isErrorText(text: string): boolean {
  return /^#(N\/[ADV]|NV|[¡¿]?[\p{Lu}/0]+[!?])$|^Err:\d+$/u.test(text);
}
