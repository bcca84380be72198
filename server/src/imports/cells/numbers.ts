import type { DecimalMark } from '@quoin/contract/imports';
import Big from 'big.js';

import type { Cell, FormattedNumber } from '../files/sheet';
import { CURRENCY } from './currency';
import { remembered } from './remembered';

const CURRENCY_BEFORE = new RegExp(
  `^([-+(]? ?)${CURRENCY}(?:(?<=\\p{L})\\.)? ?(?=[-+(.,\\d])`,
  'iu',
);
const CURRENCY_AFTER = new RegExp(`(?<=[\\d)-]) ?${CURRENCY}\\.?(?=\\)?$)`, 'iu');
const SHAPE = /^([-+(]?) ?([\d.,][\d.,' ]*?)(e[-+]?\d{1,2})? ?(%?)([-)]?)$/i;
const MAX_LENGTH = 60;

/** Groups of three, or of two and then three as in 12,34,567, with one separator throughout. */
function digitsPattern(mark: string, separator: string) {
  const groups = `[1-9]\\d{0,2}([${separator}' ])(?:(?:\\d{3}\\2)*|(?<!\\d{3}.)(?:\\d{2}\\2)+)\\d{3}`;
  return new RegExp(`^(\\d*|${groups})(?:[${mark}](\\d*))?$`);
}
const DIGITS = { '.': digitsPattern('.', ','), ',': digitsPattern(',', '.') };
const BARE = {
  '.': /^(0|[1-9]\d{0,30})(?:\.(\d{1,30}))?$/,
  ',': /^(0|[1-9]\d{0,30})(?:,(\d{1,30}))?$/,
};

const couldBeNumber = (text: string) => text.length <= MAX_LENGTH && /\p{Nd}/u.test(text);

function withoutDressing(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replaceAll('’', "'")
    .replace(/^'|(?<=\d) ?(\/[-=]|[.,]--?)/g, '')
    .replace(CURRENCY_BEFORE, '$1')
    .replace(CURRENCY_AFTER, '');
}

function parseDressed(text: string, mark: DecimalMark): string | undefined {
  const [, before, body = '', exponent = '', percent, after] =
    SHAPE.exec(withoutDressing(text)) ?? [];
  const [, whole = '', , fraction = ''] = DIGITS[mark].exec(body) ?? [];
  const sign = `${before}${after}`;
  if (!(whole || fraction) || !['', '+', '-', '()'].includes(sign)) return undefined;
  return Big(`0${whole.replace(/\D/g, '')}.${fraction}0${exponent}`)
    .times(sign === '-' || sign === '()' ? -1 : 1)
    .times(percent ? '0.01' : 1)
    .toFixed();
}

const DRESSED = {
  '.': remembered((text) => parseDressed(text, '.')),
  ',': remembered((text) => parseDressed(text, ',')),
};

/** The plain decimal that text such as `(£1,055.00)` stands for, if it is one under this mark. */
export function parseNumber(text: string, mark: DecimalMark): string | undefined {
  const bare = BARE[mark].exec(text);
  if (bare) {
    const fraction = bare[2]?.replace(/0+$/, '');
    return fraction ? `${bare[1]}.${fraction}` : bare[1];
  }
  return couldBeNumber(text) ? DRESSED[mark](text) : undefined;
}

/** The decimal mark that this text proves; `either` for 1,250, which is a number both ways. */
export function markShown(text: string): DecimalMark | 'either' | undefined {
  if (!/[.,]/.test(text)) return undefined;
  const withPoint = parseNumber(text, '.');
  const withComma = parseNumber(text, ',');
  if (withPoint === withComma) return undefined;
  if (withPoint && withComma) return 'either';
  return withPoint ? '.' : ',';
}

/** The number that a formatted cell shows: 36 for 36:00, and none for a date. */
export function numberShown({ value, format: { kind } }: FormattedNumber): number | undefined {
  return kind === 'date' ? undefined : kind === 'hours' ? value * 24 : value;
}

/** 36.5 for the text 36:30. */
export function hoursIn(cell: Cell): number | undefined {
  const time = typeof cell === 'string' && /^(\d+):([0-5]\d)(?::([0-5]\d))?$/.exec(cell);
  return time ? Number(time[1]) + Number(time[2]) / 60 + Number(time[3] ?? 0) / 3600 : undefined;
}

export function isPercentage(cell: Cell): boolean {
  if (typeof cell === 'string') return cell.includes('%') && /\d ?%\)?$/.test(cell);
  return typeof cell === 'object' && cell.format.kind === 'percent';
}

/** A cell's size under either mark, for telling what a column holds. Never for money. */
export function roughNumberWith(likelier: DecimalMark, cell: Cell): number | undefined {
  if (typeof cell === 'object') return numberShown(cell);
  if (typeof cell !== 'string') return cell;
  if (likelier === '.' && BARE['.'].test(cell)) return Number(cell);
  const plain = parseNumber(cell, likelier) ?? parseNumber(cell, likelier === '.' ? ',' : '.');
  return plain === undefined ? undefined : Number(plain);
}

export const roughNumber = (cell: Cell) => roughNumberWith('.', cell);

export function isNumber(cell: Cell): boolean {
  return roughNumber(cell) !== undefined;
}

const LIKE_A_FIGURE = new RegExp(`^${CURRENCY}?[\\P{L}OolI]{0,6}[1-9][^%]{0,20}$`, 'u');

/** As `roughNumber`, but also for a slip such as 12O.5, 12..5 or £12/m. Text for 0 gives none. */
export function figureMeant(cell: Cell): number | undefined {
  if (typeof cell !== 'string') return roughNumber(cell);
  if (!couldBeNumber(cell) || !LIKE_A_FIGURE.test(cell)) return undefined;
  const digits = cell.replace(/o/gi, '0').replace(/[lI](?=[\d.,])/g, '1');
  return roughNumber(cell) ?? roughNumber(/\d+([.,]\d+)?/.exec(digits)?.[0]);
}
