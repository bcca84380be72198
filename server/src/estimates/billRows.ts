import type { EstimateLine } from '@quoin/contract/estimateLines';
import Big from 'big.js';
import { lineTotal } from '../money';
import type { GivenRow } from '../procurement/billRevision';

type Priced = Pick<EstimateLine, 'quantity' | 'rate' | 'lineTotal'>;

const MOST_RATE_PLACES = 16;

/** A bill measures net, so waste goes into the rate, with as many decimals as keep the amount. */
export function rateWithWaste({ quantity, rate, lineTotal: amount }: Priced) {
  const exact = Big(amount).div(quantity);
  let nearest = rate;
  for (let places = 2; places <= MOST_RATE_PLACES; places++) {
    if (lineTotal(quantity, nearest) === amount) break;
    nearest = exact.round(places).toFixed();
  }
  return nearest;
}

export function toBillRow(line: EstimateLine, ref: string, section: string | null): GivenRow {
  const { description, unit, quantity, lineTotal: amount } = line;
  const kind = line.kind === 'measured' ? 'measured' : 'lumpSum';
  return { ref, section, description, kind, quantity, unit, rate: rateWithWaste(line), amount };
}
