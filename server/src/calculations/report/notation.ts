import { splitSubscripts } from '@quoin/contract/calcTrace';
import type { Span } from '../../pdf/typesetter';

/** Without it, a multiplication dot is lost against a subscript. */
const HAIR_SPACE = '\u200A';

/** A symbol or formula, with its subscripts set below the line. */
export function notation(text: string, style?: Omit<Span, 'text'>): Span[] {
  const spaced = text.replaceAll('·', `${HAIR_SPACE}·${HAIR_SPACE}`);
  return splitSubscripts(spaced).map((run) => ({ ...run, ...style }));
}

/** A figure with a true minus sign. */
export const signed = (figure: string) => figure.replace(/^-/, '−');

/** So that no line ends between a figure and its unit. */
export const unitsKept = (text: string) => text.replace(/(?<=\d) /g, '\u00a0');
