/** Both keep text well inside what a PostgreSQL index entry can hold. */
const LONGEST_WORD = 40;
const LONGEST_KEY = 400;

const PLAIN_ASCII = /^[ -~]*$/;

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel signs, and invisible characters. */
const IGNORED = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f]|\u0640|\p{Cf}/gu;

/** Letters and signs that Unicode does not take apart. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '×': 'x',
  '⁄': '/',
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Text without its accents, letter case or typography: "Béton m²" is "beton m2". */
function fold(text: string) {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[\p{Cc}\p{Surrogate}™]|(?<!\p{L})[øφ](?= ?\d)/giu, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(NOT_PLAIN, (sign) => PLAIN_FORMS[sign] ?? sign)
    .normalize('NFC');
}

export function clip(text: string, characters: number) {
  return text.length > characters ? [...text].slice(0, characters).join('') : text;
}

/** The form in which two codes, units or categories are compared. */
export function toKey(text: string) {
  return clip(fold(text).replace(/\s+/g, ' ').trim(), LONGEST_KEY);
}

/** "Sq.m.", "sq m" and "Sqm" are one unit. */
export function plainUnit(unit: string) {
  return unit.replace(/\s|\.(?!\d)/g, '');
}

/**
 * A key that names its book too. A query by it needs no `book_id`, which would tempt the planner
 * to read a whole book that is newer than its statistics.
 */
export function bookKey(bookNumber: number, text: string) {
  return `${bookNumber}:${toKey(text)}`;
}

/** A letter of a script that puts no spaces between its words. Each counts as a word. */
const UNSPACED = String.raw`(?=\p{L})[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
const AREA_OR_VOLUME = String.raw`(?:[cdkm]?m|ft|yd)[23](?![.,]?\d)`;
const NUMBER = String.raw`\p{Nd}+(?:[.,/:]\p{Nd}+)*`;
const LETTERS = String.raw`(?:[a-z]|(?!${UNSPACED})\p{L}\p{M}*)+`;
const WORD = new RegExp(`${AREA_OR_VOLUME}|${NUMBER}|${LETTERS}|${UNSPACED}\\p{M}*`, 'gu');

/** One spelling for each size: 1,200 is 1200, 12,50 is 12.5 and 1:3 is 1/3. */
function tidy(word: string) {
  if (word === 'inch' || word === 'inches') return 'in';
  if (!/[.,:]/.test(word)) return clip(word, LONGEST_WORD);
  const isGrouped = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(word);
  const number = word.replaceAll(',', isGrouped ? '' : '.').replaceAll(':', '/');
  return clip(/^\d+\.\d\d?$/.test(number) ? number.replace(/\.?0+$/, '') : number, LONGEST_WORD);
}

/** Closes up initials and ratios, so that "G.I." and "1 : 3" are one word each. */
function closeUp(text: string) {
  return text.replace(/(?<=\b[a-z])\.(?=[a-z]\b)/g, '').replace(/(?<=\d) : ?(?=\d)/g, ':');
}

/** The words of a description or a query. Digits part from letters: "16mm" is "16" and "mm". */
export function toWords(text: string) {
  return (closeUp(fold(text)).match(WORD) ?? []).map(tidy);
}

export interface TypedWord {
  text: string;
  /** Nothing stands between it and the word before, as with the 30 of "C30". */
  touches: boolean;
}

export function toTypedWords(text: string): TypedWord[] {
  let end = -1;
  return [...closeUp(fold(text)).matchAll(WORD)].map(({ 0: word, index }) => {
    const touches = index === end;
    end = index + word.length;
    return { text: tidy(word), touches };
  });
}
