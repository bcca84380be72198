import type { Change } from '@quoin/contract/changes';
import { COST_KINDS } from '@quoin/contract/estimates';
import { estimateKind, estimateSummaryKind } from '@quoin/contract/records';
import { z } from 'zod';
import { UNMARKED } from './markWrite';

// Releases 1.0 and 1.1 stored estimates whose every line was a book's item at the book's rate.

const summarySchema = z.looseObject({ subtotal: z.string() });
const wholeSchema = summarySchema.extend({
  lines: z.array(z.looseObject({ quantity: z.string(), rate: z.string(), rateDate: z.string() })),
});

const PLAIN_LINE = {
  edition: null,
  sectionId: null,
  kind: 'measured',
  ownRate: null,
  dimensions: [],
  wastePercent: null,
  buildUp: [],
  // It named no edition to take. The next contact with the server brings it back.
  bookChange: null,
};

/** Leaves anything but an estimate of the first format as it is. */
export function fromFirstFormat(record: unknown) {
  const old = wholeSchema.safeParse(record).data;
  if (!old || 'sections' in old) return record;
  const nothing = Object.fromEntries(COST_KINDS.map((kind) => [kind, '0.00']));
  return {
    ...old,
    ...UNMARKED,
    sections: [],
    lines: old.lines.map((line) => ({
      ...line,
      ...PLAIN_LINE,
      bookRate: line.rate,
      grossQuantity: line.quantity,
    })),
    split: { ...nothing, other: old.subtotal },
    oldestRateDate: old.lines.map(({ rateDate }) => rateDate).sort()[0] ?? null,
    resources: [],
    quote: {},
  };
}

type Stored = Pick<Change, 'id' | 'record'>;

export const upgradeEstimate = ({ id, record }: Stored): Change[] => [
  { type: estimateKind.type, id, record: fromFirstFormat(record) },
];

export const upgradeSummary = ({ id, record }: Stored): Change[] => [
  {
    type: estimateSummaryKind.type,
    id,
    record: { ...summarySchema.parse(record), ...UNMARKED, oldestRateDate: null },
  },
];
