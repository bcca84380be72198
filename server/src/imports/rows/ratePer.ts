import { isPercentage } from '../cells/numbers';
import { perMeant, perSaid } from '../cells/per';
import type { Row } from '../files/sheet';
import type { PriceColumns, Table } from './table';

/** "Facing bricks (per 1000)". */
function perDescribed(description: string) {
  if (!description.includes('per ', description.length - 18)) return undefined;
  return perSaid(/(?:\(|\b(?:rate|priced?) )(per [^)]{2,12})\)?$/i.exec(description)?.[1] ?? '');
}

/** How many units a row's rate is for. Where there is an amount, it has the last word. */
export function unitsPerRate(table: Table, row: Row, { rate, amount }: PriceColumns): number {
  const cell = table.cell(row, rate);
  const unit = table.text(row, 'unit');
  const said =
    (typeof cell === 'string' && /[a-z/]/i.test(cell) ? perSaid(cell) : undefined) ??
    perMeant(table.text(row, 'per')) ??
    perSaid(unit) ??
    perDescribed(table.text(row, 'description')) ??
    perSaid(rate?.heading ?? '');
  const count = unit === '%' ? 100 : (said ?? perMeant(unit))?.count;
  if (!count) return 1;

  const quantity = table.cell(row, table.fields.quantity);
  const product = (table.rough(quantity) ?? 0) * (table.rough(cell) ?? 0);
  const sum = table.rough(table.cell(row, amount));
  if (product && sum) return Math.abs(product / sum) > Math.sqrt(count) ? count : 1;
  const isBarePercentage = unit === '%' && product !== 0 && ![quantity, cell].some(isPercentage);
  return said || isBarePercentage ? count : 1;
}

/** A row's unit, less any "per 1000" that its rates have been divided by. */
export function singleUnit(table: Table, row: Row, prices: PriceColumns[]): string {
  const unit = table.text(row, 'unit');
  const per = perMeant(unit);
  return per && prices.some((columns) => unitsPerRate(table, row, columns) > 1)
    ? per.rest || 'nr'
    : unit;
}
