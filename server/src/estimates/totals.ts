import { bookPricedItems, type EstimateLine } from '@quoin/contract/estimateLines';
import {
  COST_KINDS,
  groupBySection,
  type CostKind,
  type EstimatePrices,
  type Resource,
  type SectionRequest,
} from '@quoin/contract/estimates';
import type { Markup, MarkupRequest } from '@quoin/contract/markups';
import Big from 'big.js';
import { lineTotal, sumAmounts, toAmount } from '../money';

export const sumLines = (lines: { lineTotal: string }[]) =>
  sumAmounts(lines.map((line) => line.lineTotal));

/** Each applies to the subtotal and the mark-ups before it. */
export function addMarkups(subtotal: string, requested: MarkupRequest[]) {
  let total = subtotal;
  const markups = requested.map(({ label, kind, percent: typed }): Markup => {
    const percent = kind === 'discount' ? Big(0).minus(Big(typed).abs()) : Big(typed);
    const base = kind === 'margin' ? Big(100).minus(percent) : 100;
    const amount = toAmount(percent.times(total).div(base));
    total = sumAmounts([total, amount]);
    return { label, percent: percent.toFixed(), amount, ...(kind && { kind }) };
  });
  return { markups, total };
}

export function withSubtotals<Head extends { id: string }>(
  sections: Head[],
  lines: { sectionId: string | null; lineTotal: string }[],
) {
  return groupBySection({ sections, lines }).flatMap(({ section, lines: own }) =>
    section ? [{ ...section, subtotal: sumLines(own) }] : [],
  );
}

/** What each part of a build-up comes to. The largest takes the odd cents, so they add up. */
function shareOut(line: EstimateLine) {
  const shares = line.buildUp.map((part) => {
    const quantity = Big(part.quantity).times(line.grossQuantity);
    return { part, quantity, amount: Big(lineTotal(quantity, part.rate)) };
  });
  const [largest] = shares.toSorted((a, b) => b.amount.abs().cmp(a.amount.abs()));
  if (largest) {
    const odd = Big(line.lineTotal).minus(sumAmounts(shares.map(({ amount }) => amount)));
    largest.amount = largest.amount.plus(odd);
  }
  return shares;
}

function splitByKind(lines: EstimateLine[]) {
  const amounts = lines.flatMap((line): [CostKind, Big.BigSource][] => {
    if (line.kind === 'provisional') return [['provisional', line.lineTotal]];
    if (line.buildUp.length === 0) return [['other', line.lineTotal]];
    return shareOut(line).map(({ part, amount }) => [part.kind, amount]);
  });
  const sumOf = (wanted: CostKind) =>
    sumAmounts(amounts.filter(([kind]) => kind === wanted).map(([, amount]) => amount));
  return Object.fromEntries(
    COST_KINDS.map((kind) => [kind, sumOf(kind)]),
  ) as EstimatePrices['split'];
}

/** What the build-ups call for, by kind and then dearest first. */
export function listResources(lines: EstimateLine[]): Resource[] {
  const sums = new Map<string, ReturnType<typeof shareOut>[number]>();
  for (const share of lines.filter(({ kind }) => kind !== 'provisional').flatMap(shareOut)) {
    const { kind, code, description, unit } = share.part;
    const key = JSON.stringify([kind, code, description.toLowerCase(), unit.toLowerCase()]);
    const { quantity = 0, amount = 0, part = share.part } = sums.get(key) ?? {};
    sums.set(key, {
      part,
      quantity: share.quantity.plus(quantity),
      amount: share.amount.plus(amount),
    });
  }
  const place = (kind: CostKind) => COST_KINDS.indexOf(kind);
  return [...sums.values()]
    .sort((a, b) => place(a.part.kind) - place(b.part.kind) || b.amount.cmp(a.amount))
    .map(({ part: { kind, code, description, unit }, quantity, amount }) => ({
      kind,
      code,
      description,
      unit,
      quantity: quantity.round(3, Big.roundHalfUp).toFixed(),
      amount: toAmount(amount),
    }));
}

export function addUp(
  lines: EstimateLine[],
  { sections, markups }: { sections?: SectionRequest[] | null; markups?: MarkupRequest[] | null },
): Omit<EstimatePrices, 'lines'> {
  const subtotal = sumLines(lines);
  const heads = (sections ?? []).map(({ id, name, costCode = null }) => ({ id, name, costCode }));
  const dates = lines.flatMap(bookPricedItems).flatMap(({ rateDate }) => rateDate ?? []);
  return {
    sections: withSubtotals(heads, lines),
    subtotal,
    split: splitByKind(lines),
    ...addMarkups(subtotal, markups ?? []),
    oldestRateDate: [...new Set(dates)].sort()[0] ?? null,
  };
}
