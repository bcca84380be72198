import { createRequire } from 'node:module';
import type { FontName } from './fonts';
import { canDraw, openFont, type OpenFont } from './openFont';

// Fontsource cuts each family into slices of a few hundred characters, so a document opens
// only the slices that its text needs.

const HAN_FAMILIES = ['jp', 'sc', 'tc', 'kr'] as const;
/** Each has its whole script in the slice of the same name. */
const ALPHABETS = ['arabic', 'hebrew', 'devanagari', 'thai'] as const;

/** Each region draws the same Han character in its own way. */
export type HanFamily = (typeof HAN_FAMILIES)[number];
type Family = HanFamily | (typeof ALPHABETS)[number];

const HAN_BY_CURRENCY: Record<string, HanFamily> = {
  CNY: 'sc',
  SGD: 'sc',
  TWD: 'tc',
  HKD: 'tc',
  MOP: 'tc',
  KRW: 'kr',
};

/** A project has no language, but its currency says where it is. */
export const hanFamilyOf = (currency: string) => HAN_BY_CURRENCY[currency] ?? 'jp';

const load = createRequire(import.meta.url);

/** Noto's Arabic shares a glyph between letters that differ by their dots, so its text copies wrongly. */
const idOf = (family: Family) => (family === 'arabic' ? 'vazirmatn' : `noto-sans-${family}`);
const packageOf = (family: Family) => `@fontsource-variable/${idOf(family)}`;

function readSlices(family: Family) {
  const listed = load(`${packageOf(family)}/unicode.json`) as Record<string, string>;
  const slices = new Map<number, string>();
  for (const [name, ranges] of Object.entries(listed)) {
    const slice = name === family ? name : /\d+/.exec(name)?.[0];
    if (!slice) continue;
    for (const [, first = '', last = first] of ranges.matchAll(/U\+(\w+)(?:-(\w+))?/g)) {
      const end = parseInt(last, 16);
      for (let code = parseInt(first, 16); code <= end; code += 1) slices.set(code, slice);
    }
  }
  return slices;
}

const slicesByCode: Partial<Record<Family, Map<number, string>>> = {};

function sliceOf(family: Family, letter: string) {
  return (slicesByCode[family] ??= readSlices(family)).get(letter.codePointAt(0)!);
}

/** Held weakly, so that a slice's memory is freed once no document is using it. */
const opened = new Map<string, WeakRef<OpenFont>>();

function openSlice(family: Family, slice: string, weight: number) {
  const name = `${idOf(family)}-${slice}-${weight}`;
  let font = opened.get(name)?.deref();
  if (!font) {
    const file = `${packageOf(family)}/files/${idOf(family)}-${slice}-wght-normal.woff2`;
    const isRightToLeft = family === 'arabic' || family === 'hebrew';
    font = openFont(load.resolve(file), { instance: { name, weight }, isRightToLeft });
    opened.set(name, new WeakRef(font));
  }
  return font;
}

function hanFamilyFor(text: string, usual: HanFamily) {
  if (/[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text)) return 'jp';
  if (/\p{sc=Hangul}/u.test(text)) return 'kr';
  const han = text.match(/\p{sc=Han}/gu) ?? [];
  const hasAll = (family: HanFamily) => han.every((letter) => sliceOf(family, letter));
  return [usual, ...HAN_FAMILIES].find(hasAll) ?? usual;
}

/** Gives a function that finds the font, if there is one, for a letter of `text` with its marks. */
export function scriptFontFinder(text: string, wanted: FontName, usual: HanFamily) {
  const families = new Set([...ALPHABETS, hanFamilyFor(text, usual), ...HAN_FAMILIES]);
  const weight = wanted === 'semibold' ? 600 : 400;
  return (letter: string) => {
    for (const family of families) {
      const slice = sliceOf(family, letter);
      const font = slice && openSlice(family, slice, weight);
      if (font && canDraw(font, letter)) return font;
    }
    return undefined;
  };
}
