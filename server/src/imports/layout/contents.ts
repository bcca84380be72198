import { isDeepStrictEqual } from 'node:util';

import { figureMeant, isNumber } from '../cells/numbers';
import { cellText, isErrorText } from '../cells/text';
import { isUnit, standsForEmpty } from '../cells/words';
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
  return column.figures.some(Boolean);
}

export function hasFiguresOrSlips(column: Column): boolean {
  return column.sample.some(figureMeant);
}

const isStandIn = (text: string) => standsForEmpty(text) || isErrorText(text);

/** Whether most cells pass, leaving aside what people write in place of a number. */
function isMostly(column: Column, test: (cell: Cell) => boolean): boolean {
  const passed = share(column, test);
  const standIns = share(column, (cell) => isStandIn(cellText(cell)));
  return passed > 0 && passed >= (1 - standIns) / 2;
}

export function isNumeric(column: Column): boolean {
  return isMostly(column, isNumber);
}

/** Mostly numbers, or slips for numbers. "2 Drainage" is neither. */
export function isLikePrices(column: Column): boolean {
  const isSlip = (cell: Cell) => !!figureMeant(cell) && !/\p{L}{3}/u.test(cellText(cell));
  return isMostly(column, (cell) => isNumber(cell) || isSlip(cell));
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

export function haveSameCells(a: Column, b: Column): boolean {
  return isDeepStrictEqual(a.sample, b.sample);
}

/** Whether count × rate gives the amount in most rows that have all three. */
function isProduct(counts: (number | undefined)[], rate: Column, amount: Column): boolean {
  let balance = 0;
  counts.forEach((count, row) => {
    const [each, total] = [rate.figures[row], amount.figures[row]];
    if (!count || !each || !total) return;
    balance += Math.abs(count * each - total) <= Math.abs(total) / 200 ? 1 : -1;
  });
  return balance > 0;
}

/** Whether the rows prove that quantity × rate gives the amount. A quantity of 1 proves nothing. */
export function multiplies(quantity: Column, rate: Column, amount: Column): boolean {
  const counts = quantity.figures.map((count) => (count === 1 ? undefined : count));
  return isProduct(counts, rate, amount);
}

/** Whether the amounts fit the rates, taking a missing quantity as 1. */
export function extendsRate(quantity: Column | undefined, rate: Column, amount: Column): boolean {
  const counts = rate.figures.map((_, row) => quantity?.figures[row] ?? 1);
  return isProduct(counts, rate, amount);
}

/** Bids for the same work are seldom further apart than this many times. */
const WIDEST_SPREAD = 3;

/** Whether most of a column's figures are too large or too small to compete with these rates. */
export function isOutOfScale(column: Column, rates: Column[]): boolean {
  let balance = 0;
  column.sample.forEach((cell, row) => {
    const figure = figureMeant(cell);
    const rivals = rates.flatMap(
      ({ figures, sample }) => (figures[row] ?? figureMeant(sample[row])) || [],
    );
    if (!figure || rivals.length === 0) return;
    const ratios = rivals.map((rival) => figure / rival);
    balance += ratios.some((ratio) => ratio >= 1 / WIDEST_SPREAD && ratio <= WIDEST_SPREAD)
      ? -1
      : 1;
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
