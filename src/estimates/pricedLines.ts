import type { FieldMessages } from '@quoin/contract/common';
import type { EstimateLine } from '@quoin/contract/estimateLines';
import type { Estimate } from '@quoin/contract/estimates';
import type { Line } from './content';

/**
 * Finds the server's figures for a line in its replies, of which a later one counts for more.
 * A reply about another item or quantity gives the line no total.
 */
export function figuresFrom(replies: Estimate[]) {
  const known = new Map<string, EstimateLine>();
  for (const { lines } of replies) for (const line of lines) known.set(line.id, line);

  return (line: Line) => {
    const found = known.get(line.id);
    const priced = found?.costItemId === line.costItemId ? found : undefined;
    return {
      rate: (priced ?? line).rate,
      rateDate: (priced ?? line).rateDate,
      bookChange: priced?.bookChange ?? undefined,
      lineTotal: priced?.quantity === line.quantity ? priced.lineTotal : undefined,
    };
  };
}

export type LineFigures = ReturnType<ReturnType<typeof figuresFrom>>;

/** A refusal's messages by line id, so that each stays with its line when others are removed. */
export function lineProblems(sent: Line[], fields: FieldMessages = {}) {
  return Object.entries(fields).flatMap(([field, message]) => {
    const line = sent[Number(/^lines\.(\d+)/.exec(field)?.[1])];
    return line ? [[line.id, message] as const] : [];
  });
}
