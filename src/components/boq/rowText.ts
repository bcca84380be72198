import type { BoqRow } from '@quoin/contract/boq';
import { formatDecimal, formatMoney, formatRate } from '@/lib/numbers';

export function quantityText({ quantity, unit }: Pick<BoqRow, 'quantity' | 'unit'>) {
  return [quantity && formatDecimal(quantity), unit].filter(Boolean).join('\u00a0');
}

/** 2,140 m³ × £9.85, or as much of that as the bill gives. */
export function measureText(row: BoqRow, currency: string) {
  const parts = [quantityText(row), row.rate && formatRate(row.rate, currency)];
  return parts.filter(Boolean).join(row.quantity ? ' ×\u00a0' : ' at\u00a0');
}

export function amountText({ kind, amount }: BoqRow, currency: string) {
  if (amount) return formatMoney(amount, currency);
  if (kind === 'included') return 'Included';
  return kind === 'rateOnly' ? 'Rate only' : 'No amount';
}

export function flagText({ expectedAmount }: BoqRow, currency: string) {
  return expectedAmount
    ? `Quantity × rate is ${formatMoney(expectedAmount, currency)}`
    : 'Unpriced';
}
