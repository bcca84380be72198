import { writeDecimal } from './decimalText';
import type { NumberLocale } from './numberLocale';

/** A number written the English way that stands alone, so not `6.2.8`, `A1.2` or `1993-1-1`. */
const FIGURE = /(?<![\p{L}\d.,])(?:\d{1,3}(?:,\d{3})+(?:\.\d+)?|\d+\.\d+)(?![.,]?\d)/gu;

/** What goes before the number of a clause, which is a name and keeps its points. */
const REFERENCE =
  /(?:\b(?:clause|table|figure|section|equation|expression|eq\.)|§|\d-\d+,?)\s*\(?$/i;
const LONGEST_REFERENCE = 16;

/** English words from a model or the engine, with their figures written in the reader's way. */
export function withReadersMarks(sentences: string, locale: NumberLocale) {
  return sentences.replace(FIGURE, (figure, at: number) =>
    REFERENCE.test(sentences.slice(Math.max(0, at - LONGEST_REFERENCE), at))
      ? figure
      : writeDecimal(figure.replaceAll(',', ''), locale),
  );
}
