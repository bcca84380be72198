import leven from 'leven';
import { folded } from '../imports/cells/text';

const MOST_TYPOS = 3;

/** Each list spells one unit. A ton is not a tonne, and a rate for one must not price the other. */
const UNIT_SPELLINGS = [
  'm lm linm rm rmt mtr metre metres meter meters',
  'm2 sqm',
  'm3 cum cbm',
  'nr no nos number ea each pc pcs',
  't tonne tonnes',
  'kg kgs',
  'h hr hrs hour hours',
  'day days',
  'wk wks week weeks',
  'item sum ls lumpsum',
].map((spellings) => spellings.split(' '));

function unitOf(text: string) {
  const plain = folded(text).replaceAll(' ', '');
  return UNIT_SPELLINGS.find((spellings) => spellings.includes(plain))?.[0] ?? plain;
}

export const isSameUnit = (one: string, other: string) =>
  one === other || unitOf(one) === unitOf(other);

const lettersOf = (word: string) => [...word].sort().join('');

function isMisspelling(one: string, other: string) {
  const shortest = Math.min(one.length, other.length);
  const distance = leven(one, other);
  if (distance === 1) return shortest >= 4;
  if (distance > 2 || shortest < 3) return false;
  // Two letters at the start turn a word round: internal and external, reinforced and unreinforced.
  return lettersOf(one) === lettersOf(other) || (shortest >= 8 && one[0] === other[0]);
}

const numbersIn = (text: string) => (text.match(/\p{N}+([.,]\p{N}+)*|[<>≤≥]/gu) ?? []).join(' ');

/** Whether two texts say the same but for typos, case and punctuation. A figure is never a typo. */
export function isSameWording(one: string, other: string) {
  if (one === other) return true;
  if (numbersIn(one.normalize('NFKC')) !== numbersIn(other.normalize('NFKC'))) return false;
  const [words = [], others = []] = [one, other].map((text) =>
    folded(text)
      .split(/[ \p{N}]+/u)
      .filter(Boolean),
  );
  if (words.join('') === others.join('')) return true;
  if (words.length !== others.length) return false;
  const differing = words.flatMap((word, index) => {
    const partner = others[index] ?? '';
    return word === partner ? [] : { word, partner };
  });
  return (
    differing.length <= MOST_TYPOS &&
    differing.every(({ word, partner }) => isMisspelling(word, partner))
  );
}

type Work = Record<'description' | 'unit', string>;

/**
 * Whether a supplier's row is plainly in another measure than the bill's. Two units that are not
 * known here may be one unit abbreviated in two ways, so the words must differ too.
 */
export function isOtherMeasure(own: Work, inBill: Work) {
  if (!own.unit || !inBill.unit || isSameUnit(own.unit, inBill.unit)) return false;
  const isKnown = ({ unit }: Work) => UNIT_SPELLINGS.some(([name]) => name === unitOf(unit));
  if (isKnown(own) && isKnown(inBill)) return true;
  return own.description !== '' && !isSameWording(own.description, inBill.description);
}
