import type { EstimateLine } from '@quoin/contract/estimateLines';
import { groupBySection, type Estimate } from '@quoin/contract/estimates';
import { isShownToClient } from '@quoin/contract/markups';
import type { Quote, QuoteLine } from '@quoin/contract/quotes';
import Big from 'big.js';
import { refusedFields } from '../http/errors';
import { lineTotal, toAmount } from '../money';
import { addMarkups, sumLines, withSubtotals } from './totals';

const RATE_DECIMALS = [2, 3, 4];
const TOLERANCE = '0.001';

type Quoted = Pick<
  Estimate,
  | 'name'
  | 'serverVersion'
  | 'updatedAt'
  | 'quote'
  | 'sections'
  | 'lines'
  | 'subtotal'
  | 'markups'
  | 'total'
>;

/** A guess could show the client a profit, or hide a tax. */
function requireKinds({ markups }: Quoted) {
  const faults = markups.flatMap(({ label, kind }, index): [string, string][] =>
    kind
      ? []
      : [
          [
            `markups.${index}.kind`,
            `Say whether ${label} is a mark-up, a margin, a discount or a tax.`,
          ],
        ],
  );
  if (faults.length > 0) throw refusedFields(faults);
}

/** Each line with its exact selling rate, which holds its waste and its share of the mark-ups. */
function spreadMarkups(estimate: Quoted) {
  const { lines, subtotal, markups } = estimate;
  const hidden = markups.filter((markup) => !isShownToClient(markup));
  const uplift = Big(addMarkups(subtotal, hidden).total).minus(subtotal);
  const firm = Big(sumLines(lines.filter(({ kind }) => kind !== 'provisional')));
  const bearsUplift = ({ kind }: EstimateLine) => kind !== 'provisional' || firm.lte(0);
  const bearing = firm.gt(0) ? firm : Big(subtotal);

  return groupBySection(estimate)
    .flatMap((group) => group.lines)
    .map((line) => {
      const cost = Big(line.rate).times(line.grossQuantity);
      const isAtFace = !bearsUplift(line);
      const exact =
        isAtFace || bearing.eq(0)
          ? cost.div(line.quantity)
          : cost.times(bearing.plus(uplift)).div(bearing.times(line.quantity));
      return { line, exact, isAtFace };
    });
}

function toQuoteLine(
  { line, exact, isAtFace }: ReturnType<typeof spreadMarkups>[number],
  decimals: number,
): QuoteLine {
  const { sectionId, kind, description, quantity, unit } = line;
  const rounded = (places: number) => exact.round(places, Big.roundHalfUp).toFixed(places);
  const keepsFace = (places: number) => lineTotal(quantity, rounded(places)) === line.lineTotal;
  const rate = rounded(isAtFace ? (RATE_DECIMALS.find(keepsFace) ?? 4) : decimals);
  return {
    sectionId,
    kind,
    description,
    quantity,
    unit,
    rate,
    lineTotal: lineTotal(quantity, rate),
  };
}

/**
 * An estimate as its client may see it. Every printed figure follows from the printed ones before
 * it, and rates have the fewest decimals that keep the total within 0.1% of the estimate's.
 */
export function toQuote(estimate: Quoted): Quote {
  requireKinds(estimate);
  const selling = spreadMarkups(estimate);
  const shown = estimate.markups.filter(isShownToClient);

  function priceTo([decimals, ...finer]: number[]): Pick<
    Quote,
    'lines' | 'subtotal' | 'markups' | 'total' | 'difference'
  > {
    const lines = selling.map((line) => toQuoteLine(line, decimals!));
    const subtotal = sumLines(lines);
    const { markups, total } = addMarkups(subtotal, shown);
    const difference = Big(total).minus(estimate.total);
    const isClose = difference.abs().lte(Big(estimate.total).abs().times(TOLERANCE));
    if (!isClose && finer.length > 0) return priceTo(finer);
    return { lines, subtotal, markups, total, difference: toAmount(difference) };
  }

  const prices = priceTo(RATE_DECIMALS);
  const used = new Set(prices.lines.map(({ sectionId }) => sectionId));
  const sections = estimate.sections
    .filter(({ id }) => used.has(id))
    .map(({ id, name }) => ({ id, name }));
  return {
    ...estimate.quote,
    name: estimate.name,
    version: estimate.serverVersion,
    date: estimate.updatedAt.slice(0, 10),
    sections: withSubtotals(sections, prices.lines),
    ...prices,
  };
}
