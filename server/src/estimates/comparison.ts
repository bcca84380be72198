import type { EstimateLine } from '@quoin/contract/estimateLines';
import type { EstimateSummary, VersionComparison } from '@quoin/contract/estimates';
import Big from 'big.js';
import { lineTotal, sumAmounts, toAmount } from '../money';

export interface ComparedVersion {
  summary: EstimateSummary;
  lines: EstimateLine[];
}

const less = (amount = '0', other = '0') => toAmount(Big(amount).minus(other));

function side(line?: EstimateLine) {
  if (!line) return null;
  const { description, unit, grossQuantity, rate, lineTotal: total } = line;
  return { description, unit, grossQuantity, rate, lineTotal: total };
}

/**
 * A new quantity counts at the old rate, and the rest of a line's change is its rate's. A line
 * whose unit has changed was removed and added, since its quantities cannot be compared.
 */
export function compareVersions(from: ComparedVersion, to: ComparedVersion): VersionComparison {
  const pairs = new Map<string, { was?: EstimateLine; now?: EstimateLine }>();
  for (const was of from.lines) pairs.set(was.id, { was });
  for (const now of to.lines) pairs.set(now.id, { ...pairs.get(now.id), now });

  const [quantities, rates, added, removed]: [string[], string[], string[], string[]] = [
    [],
    [],
    [],
    [],
  ];
  const lines: VersionComparison['lines'] = [];
  for (const [id, { was, now }] of pairs) {
    const change = { id, from: side(was), to: side(now) };
    if (JSON.stringify(change.from) === JSON.stringify(change.to)) continue;
    lines.push({ ...change, difference: less(now?.lineTotal, was?.lineTotal) });
    if (was && now && was.unit === now.unit) {
      const remeasured = lineTotal(now.grossQuantity, was.rate);
      quantities.push(less(remeasured, was.lineTotal));
      rates.push(less(now.lineTotal, remeasured));
    } else {
      added.push(now?.lineTotal ?? '0');
      removed.push(less('0', was?.lineTotal));
    }
  }

  const markedUp = ({ summary }: ComparedVersion) => less(summary.total, summary.subtotal);
  return {
    from: from.summary,
    to: to.summary,
    difference: less(to.summary.total, from.summary.total),
    causes: {
      quantities: sumAmounts(quantities),
      rates: sumAmounts(rates),
      added: sumAmounts(added),
      removed: sumAmounts(removed),
      markups: less(markedUp(to), markedUp(from)),
    },
    lines: lines.sort((a, b) => Big(b.difference).abs().cmp(Big(a.difference).abs())),
  };
}
