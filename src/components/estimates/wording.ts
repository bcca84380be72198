import type { MarkupRequest } from '@quoin/contract/markups';
import type { Line } from '@/estimates/content';
import { formatDecimal, formatMoney, formatRate } from '@/lib/numbers';

export const RECALCULATING = 'recalculating';

/** A total that the server has not yet given is never guessed at. */
export function totalText(amount: string | undefined, currency: string) {
  return amount === undefined ? RECALCULATING : formatMoney(amount, currency);
}

export function quantityText({ quantity, unit }: Pick<Line, 'quantity' | 'unit'>) {
  return `${formatDecimal(quantity)} ${unit}`.trim();
}

export function rateText(rate: string, currency: string, unit = '') {
  return formatRate(rate, currency) + (unit && ` per ${unit}`);
}

export function percentText({ percent }: MarkupRequest) {
  return `${formatDecimal(percent)}%`;
}
