import { DIMENSIONS, type DimensionRow } from '@quoin/contract/dimensions';
import type { LineKind } from '@quoin/contract/estimateLines';
import type { EstimateSummary } from '@quoin/contract/estimates';
import type { MarkupKind, MarkupRequest } from '@quoin/contract/markups';
import type { QuoteDetails } from '@quoin/contract/quotes';
import type { Line, Part } from '@/estimates/line';
import { formatDate, formatDateTime } from '@/lib/dates';
import { joined } from '@/lib/joined';
import { formatDecimal, formatMoney, formatRate } from '@/lib/numbers';

export const RECALCULATING = 'recalculating';

export const LINE_KIND_NAMES: Record<LineKind, string> = {
  measured: 'Measured',
  lump: 'Lump sum',
  provisional: 'Provisional',
};

export const MARKUP_KIND_NAMES: Record<MarkupKind, string> = {
  markup: 'Mark-up',
  margin: 'Margin',
  discount: 'Discount',
  tax: 'Tax',
};

export const QUOTE_DETAIL_NAMES: Record<keyof QuoteDetails, string> = {
  client: 'Client',
  reference: 'Reference',
  validUntil: 'Valid until',
  exclusions: 'Exclusions',
  terms: 'Terms',
  detail: 'Level of detail',
};

export function quoteDetailText(field: string, text: string) {
  return field === 'validUntil' ? formatDate(text) : text;
}

export function optionsOf<Value extends string>(
  names: Record<Value, string>,
  only?: readonly Value[],
) {
  return (only ?? (Object.keys(names) as Value[])).map((value) => ({ value, label: names[value] }));
}

/** A total that the server has not yet given is never guessed at. */
export function totalText(amount: string | undefined, currency: string) {
  return amount === undefined ? RECALCULATING : formatMoney(amount, currency);
}

export function differenceText(amount: string, currency: string) {
  return (Number(amount) > 0 ? '+' : '') + formatMoney(amount, currency);
}

export function quantityText({ quantity, unit }: Pick<Line, 'quantity' | 'unit'>) {
  return `${formatDecimal(quantity)} ${unit}`.trim();
}

export function rateText(rate: string, currency: string, unit = '') {
  return formatRate(rate, currency) + (unit && ` per ${unit}`);
}

/** "5% discount" says by its word what a minus would. */
export function percentText({ percent, kind }: MarkupRequest) {
  if (!kind) return `${formatDecimal(percent)}%`;
  return `${formatDecimal(percent.replace('-', ''))}% ${MARKUP_KIND_NAMES[kind].toLowerCase()}`;
}

export function wasteText({ wastePercent }: Line) {
  return wastePercent && `${formatDecimal(wastePercent)}% waste`;
}

/** "2 × 4.5 × 0.6" */
export function rowText(row: DimensionRow) {
  const { measured: quantity, measuredUnit } = row;
  const figures = DIMENSIONS.flatMap((name) => row[name] ?? []).map(formatDecimal);
  return joined(
    [quantity && quantityText({ quantity, unit: measuredUnit ?? '' }), ...figures],
    ' × ',
  );
}

export function partText(part: Part, currency: string) {
  return `${quantityText(part)} × ${rateText(part.ownRate ?? part.rate ?? '0', currency)}`;
}

export function savedText({ updatedByName, updatedAt }: EstimateSummary) {
  return `${updatedByName} · ${formatDateTime(updatedAt)}`;
}

/** How much of one item an estimate has. */
export function heldText([first, ...rest]: Line[]) {
  return first && rest.length === 0 ? quantityText(first) : `${rest.length + 1} lines`;
}
