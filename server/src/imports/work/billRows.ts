import type { FileBillRow } from '../types';
import { amountOf, type Price } from './prices';
import type { WorkRow } from './workRows';

export function billRow({ line: { table, row }, item }: WorkRow, price: Price): FileBillRow {
  const amount = amountOf(price, item.quantity);
  if (amount !== price.amount && table.fields.amount) {
    table.findings.note('A missing amount was worked out as quantity × rate', item);
  }
  const { kind, rate } = price;
  const { sheet, ref, section, description, unit, quantity } = item;
  if (amount) table.bounded(row, 'amount', undefined, amount);
  return { kind, rate, amount, sheet, row: row.number, ref, section, description, unit, quantity };
}
