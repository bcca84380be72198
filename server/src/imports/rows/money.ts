import { isPercentage } from '../cells/numbers';
import { cellText } from '../cells/text';
import { saysIncluded, saysRateOnly } from '../cells/words';
import type { Cell, Row } from '../files/sheet';
import { unitsPerRate } from './ratePer';
import type { PriceColumns, Table } from './table';

const isWorded = (cell: Cell): cell is string => typeof cell === 'string' && !/^\W*\d/.test(cell);

/** What words in place of a party's figures make of the row. */
export function kindSaid(table: Table, row: Row, { rate, amount }: PriceColumns) {
  const cells = [
    table.cell(row, table.fields.quantity),
    table.cell(row, rate),
    table.cell(row, amount),
  ];
  const words = cells.filter(isWorded);
  if (words.some(saysIncluded)) return 'included';
  const isDescribedSo =
    table.cell(row, amount) === undefined &&
    /\brate only\W*$/i.test(table.text(row, 'description').slice(-20));
  return isDescribedSo || words.some(saysRateOnly) ? 'rateOnly' : undefined;
}

/** One party's cells in a row, and their rough figures. */
export function figuresIn(table: Table, row: Row, columns: PriceColumns) {
  const rateCell = table.cell(row, columns.rate);
  const amountCell = table.cell(row, columns.amount);
  return {
    columns,
    rateCell,
    amountCell,
    rate: table.rough(rateCell),
    amount: table.rough(amountCell),
  };
}

const toCents = (sum: number) => Math.round(sum * 100) / 100;

/** What those figures come to. `quantity` is what a rate with no amount is multiplied by. */
export function moneyIn(
  table: Table,
  row: Row,
  figures: ReturnType<typeof figuresIn>,
  quantity: number,
) {
  const { columns, rateCell, amountCell, rate = 0 } = figures;
  const amount = isPercentage(amountCell) ? undefined : figures.amount;
  const isShare =
    !amount && (isPercentage(amountCell) || (quantity === 1 && isPercentage(rateCell)));
  const isExtended =
    amount !== undefined && Math.abs(rate * quantity - amount) < Math.abs(amount) / 2;
  const per = rate && !isExtended ? unitsPerRate(table, row, columns) : 1;
  const product = isShare ? 0 : (rate * quantity) / per;
  const isUnextended = amount === undefined && product !== 0;
  const worth = amount ?? toCents(product);
  // The file's totals may add up the exact products, or amounts that are rounded to the cent or the unit.
  const gap = isShare ? 0.005 : Math.abs(product - worth);
  const isToUnit = Number.isInteger(worth) && gap < 1;
  return {
    worth,
    per,
    percent: isShare ? figures.amount || rate : 0,
    rounding: (isToUnit ? gap : Math.min(gap, 0.005)) + Math.abs(worth - toCents(worth)),
    isRateOnly: isUnextended && !!kindSaid(table, row, columns),
    lacksAmount: isUnextended && !!columns.amount,
  };
}

/** A percentage that a row shows anywhere, as a fraction. */
export function shareIn(table: Table, { cells }: Row): number | undefined {
  const unit = table.fields.unit && cells[table.fields.unit.index];
  const texts =
    unit === '%'
      ? [...cells.map(cellText), `${cellText(cells[table.fields.quantity?.index ?? -1])}%`]
      : cells.map(cellText);
  const [, percent] = /(\d+(?:[.,]\d+)?) ?%/.exec(texts.join('|')) ?? [];
  return percent ? Number(percent.replace(',', '.')) / 100 : undefined;
}
