import type { Wording } from '../wording';

/** A number written the English way that stands alone, so not `6.2.8`, `A1.2` or `1993-1-1`. */
const FIGURE = /(?<![\p{L}\d.,])(?:\d{1,3}(?:,\d{3})+(?:\.\d+)?|\d+\.\d+)(?![.,]?\d)/gu;

/** What goes before the number of a clause, which is a name and keeps its points. */
const REFERENCE =
  /(?:\b(?:clause|table|figure|section|equation|expression|eq\.)|§|\d-\d+,?)\s*\(?$/i;
const LONGEST_REFERENCE = 16;

/** A model's sentences, with the figures that it quotes written as the reader's cards write them. */
export function withReadersMarks(sentences: string, { decimal }: Pick<Wording, 'decimal'>) {
  return sentences.replace(FIGURE, (figure, at: number) =>
    REFERENCE.test(sentences.slice(Math.max(0, at - LONGEST_REFERENCE), at))
      ? figure
      : decimal(figure.replaceAll(',', '')),
  );
}
