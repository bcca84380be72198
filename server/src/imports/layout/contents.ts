import { isNumber, roughNumber } from '../cells/numbers';
import { cellText, isErrorText } from '../cells/text';
import { isLumpSumUnit, isUnit, saysIncluded, saysNothing, saysRateOnly } from '../cells/words';
import type { Cell } from '../files/sheet';
import type { Column } from './grid';

// What a column's cells say of it, where its heading leaves doubt.

function filled({ sample }: Column): Cell[] {
  return sample.filter((cell) => cell !== undefined);
}

function share(column: Column, test: (cell: Cell) => boolean): number {
  const cells = filled(column);
  return cells.length > 0 ? cells.filter(test).length / cells.length : 0;
}

export function isEmpty(column: Column): boolean {
  return filled(column).length === 0;
}

export function hasFigures(column: Column): boolean {
  return column.sample.some(roughNumber);
}

const IN_PLACE_OF_NUMBER = [saysNothing, saysIncluded, saysRateOnly, isLumpSumUnit, isErrorText];

/** Mostly numbers, leaving aside what people write in place of one. */
export function isNumeric(column: Column): boolean {
  const numbers = share(column, isNumber);
  const standIns = share(column, (cell) => IN_PLACE_OF_NUMBER.some((says) => says(cellText(cell))));
  return numbers > 0 && numbers >= (1 - standIns) / 2;
}

export function unitShare(column: Column): number {
  return share(column, (cell) => isUnit(cellText(cell)));
}

/** Letters for each row: a description has the most. */
export function wordiness({ sample }: Column): number {
  const letters = sample.map((cell) => cellText(cell).slice(0, 200).replace(/\P{L}/gu, '').length);
  return letters.reduce((sum, count) => sum + count, 0) / Math.max(1, sample.length);
}

export function variety(column: Column): number {
  return new Set(filled(column).map(cellText)).size;
}

/** Whether quantity × rate gives the amount in most rows that could show it. */
export function multiplies(quantity: Column, rate: Column, amount: Column): boolean {
  let balance = 0;
  quantity.sample.forEach((cell, row) => {
    const [count, each, total] = [cell, rate.sample[row], amount.sample[row]].map(roughNumber);
    if (!count || !each || !total || count === 1) return;
    balance += Math.abs(count * each - total) <= Math.abs(total) / 200 ? 1 : -1;
  });
  return balance > 0;
}

/** The first of the items that measure highest. */
export function highest<Item>(
  items: readonly Item[],
  measure: (item: Item) => number,
): Item | undefined {
  const measures = items.map(measure);
  return items[measures.indexOf(Math.max(...measures))];
}
