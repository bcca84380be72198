import Big from 'big.js';

import { lineTotal, toPlainDecimal } from '../../money';
import { isPercentage } from '../cells/numbers';
import { cellText, isErrorText } from '../cells/text';
import { isLumpSumUnit, isRemark, saysExcluded, standsForEmpty } from '../cells/words';
import { type Row, UNCALCULATED } from '../files/sheet';
import type { Column } from '../layout/grid';
import type { BillRowKind, WorkItem } from '../types';
import type { Line } from '../rows/line';
import { kindSaid } from '../rows/money';
import type { NumberField, PriceColumns, Table } from '../rows/table';

export interface Price {
  kind: BillRowKind;
  /** For one unit. */
  rate: string | null;
  /** The file's own. */
  amount: string | null;
  /** Words such as "No bid" stand in place of a price. */
  isExcluded?: boolean;
}

export function figure(table: Table, row: Row, field: NumberField, column: Column | undefined) {
  const value = table.number(row, field, column);
  if (value !== undefined) return value;
  const text = cellText(table.cell(row, column));
  if (standsForEmpty(text)) return null;
  if (!isRemark(text)) throw table.notANumber(row, column);
  table.findings.note(`Words in place of the ${field} were read as empty`, table.place(row));
  return null;
}

/** A quantity whose formula has no saved result follows from a rate and its amount. */
export function readQuantity({ table, row }: Line, [columns]: PriceColumns[]) {
  if (table.text(row, 'quantity') === UNCALCULATED) {
    const rate = table.number(row, 'rate', columns?.rate);
    const amount = table.number(row, 'amount', columns?.amount);
    if (amount && rate && rate !== '0') {
      return table.bounded(row, 'quantity', undefined, Big(amount).div(rate).toFixed());
    }
  }
  return figure(table, row, 'quantity', table.fields.quantity);
}

export function readPrice(
  line: Line,
  columns: PriceColumns,
  party: number,
  { unit, quantity }: WorkItem,
): Price {
  const { table, row } = line;
  const rateCell = table.cell(row, columns.rate);
  const amountCell = table.cell(row, columns.amount);
  const said = kindSaid(table, row, columns);
  // "10%" beside a sum of money says how that was reached, and is not its rate.
  const hasNoRate =
    (isPercentage(rateCell) && (quantity ?? '1') === '1') ||
    (rateCell === UNCALCULATED && table.rough(amountCell) !== undefined);
  let rate = hasNoRate ? null : figure(table, row, 'rate', columns.rate);

  // An amount's formula fails on a rate of "Incl", and says nothing that quantity and rate do not.
  const canDoWithout =
    said !== undefined ||
    (rate !== null && quantity !== null) ||
    (amountCell === UNCALCULATED && (rate ?? quantity) !== null);
  const hasNoAmount =
    isPercentage(amountCell) ||
    (canDoWithout && typeof amountCell === 'string' && isErrorText(amountCell));
  let amount = hasNoAmount ? null : figure(table, row, 'amount', columns.amount);

  if (rateCell === UNCALCULATED && amount && quantity && quantity !== '0') {
    rate = table.bounded(row, 'rate', undefined, Big(amount).div(quantity).toFixed());
  } else if (rate !== null) {
    const per = line.unitsPerRate?.[party] ?? 1;
    if (per > 1) {
      const each = Big(rate).div(per).toFixed();
      table.findings.note(`A rate per ${per} was turned into a rate for one`, table.place(row));
      amount ??= quantity && !said ? toPlainDecimal(lineTotal(quantity, each)) : null;
      rate = table.bounded(row, 'rate', columns.rate, each);
    }
  }

  const isOne = quantity === null || quantity === '1';
  const isOneSum = amount === null ? unit === '' && rate !== null : (rate ?? amount) === amount;
  const isLumpSum = (isOne && isLumpSumUnit(unit)) || (quantity === null && isOneSum);
  const price: Price = { kind: said ?? (isLumpSum ? 'lumpSum' : 'measured'), rate, amount };
  const isExcluded =
    !rate && !Number(amount) && [rateCell, amountCell].map(cellText).some(saysExcluded);
  return isExcluded ? { ...price, isExcluded } : price;
}

/** What a price adds to a total: its own amount, or else quantity × rate. */
export function amountOf({ kind, rate, amount }: Price, quantity: string | null): string | null {
  const count = quantity ?? (kind === 'lumpSum' ? '1' : null);
  const isSummed = kind === 'measured' || kind === 'lumpSum';
  if (amount !== null || rate === null || count === null || !isSummed) return amount;
  return toPlainDecimal(lineTotal(count, rate));
}
