import type { ImportField, ImportOptions } from '@quoin/contract/imports';

import { oneOf } from '../cells/text';
import { unreadable } from '../refusals';
import { namesCompany } from './bidders';
import { ColumnPicker, type Fields } from './columnPicker';
import {
  hasFigures,
  haveSameCells,
  highest,
  isEmpty,
  isLikePrices,
  isNumeric,
  multiplies,
  wordiness,
} from './contents';
import type { Column, Grid } from './grid';
import { DOUBTFUL, NAMED, WORDED } from './headings';
import { offeredColumns } from './offers';
import { pickDescription, pickIdentifier, pickUnit } from './textColumns';

const isPence = oneOf('p, c, ct, cts, cents, ps, paise, fils');
/** Trying every pair of columns is kept to tables of a sensible width. */
const MAX_COLUMNS_PAIRED = 12;

function quantityColumn(picker: ColumnPicker) {
  const headed = picker.meaning('quantity', WORDED);
  const filled =
    headed.length > 0 ? headed.filter(hasFigures) : picker.surest('quantity', isNumeric);
  const [first = headed[0], ...others] = filled;
  // A tabulation may repeat the same quantities for each bidder.
  if (!first || others.every((column) => haveSameCells(column, first))) return first;
  const [rate] = picker.surest('rate', hasFigures);
  const [amount, ...otherAmounts] = picker.meaning('amount').filter(hasFigures);
  const proven =
    rate && amount && otherAmounts.length === 0
      ? filled.filter((quantity) => multiplies(quantity, rate, amount))
      : filled.filter(({ heading }) => /total/i.test(heading));
  if (proven.length === 1) return proven[0];
  throw picker.question('quantity', 'more than one column could be the quantity.', filled);
}

export const WORK_FIELDS = [
  'ref',
  'code',
  'section',
  'description',
  'unit',
  'per',
  'quantity',
] as const;

/** Picks the columns that describe the work, which bills and quotations share. */
export function pickWork(picker: ColumnPicker): void {
  pickDescription(picker);
  pickIdentifier(picker, 'ref');
  pickUnit(picker);
  picker.pick('quantity', () => quantityColumn(picker));
  // Figures after the quantity are prices, even under a name such as Element or Code Red.
  const isNoPrice = (column: Column) =>
    column.index < (picker.fields.quantity?.index ?? 0) || !isLikePrices(column);
  picker.pick('code', () => picker.meaning('code', WORDED).find(isNoPrice));
  picker.pick('section', () => highest(picker.surest('section', isNoPrice), wordiness));
}

/** The one pair of columns, whatever their headings, of which quantity × one gives the other. */
function provenPair(picker: ColumnPicker): [Column, Column] | undefined {
  const { quantity, rate, amount } = picker.fields;
  const numeric = picker.free().filter(isNumeric);
  if (!quantity || numeric.length > MAX_COLUMNS_PAIRED) return undefined;
  const pairs = (rate ? [rate] : numeric).flatMap((each) =>
    (amount ? [amount] : numeric)
      .filter((total) => total !== each && multiplies(quantity, each, total))
      .map((total): [Column, Column] => [each, total]),
  );
  return pairs.length === 1 ? pairs[0] : undefined;
}

function rateColumn(picker: ColumnPicker) {
  const headed = picker
    .meaning('rate', WORDED)
    .filter(({ parts }) => !namesCompany(parts.at(-1) ?? ''));
  const priced = headed.filter(hasFigures);
  const [only] = priced.length === 1 ? priced : [];
  if (only?.meanings.rate === NAMED) return only;
  const [proven = only] = provenPair(picker) ?? [];
  if (proven) return proven;
  if (priced.length > 1)
    throw picker.question('rate', 'more than one column could be the rate.', priced);
  if (headed.length > 0) return headed[0];

  // Several columns under firms' names are quotations, and leave the bill itself unpriced.
  const offered = offeredColumns(picker);
  const doubtful = picker.meaning('rate', DOUBTFUL).filter(({ heading }) => !namesCompany(heading));
  const hasUnheaded =
    offered.length === 0 && picker.free().some((column) => !column.heading && isNumeric(column));
  if (offered.length !== 1 && !doubtful.some(hasFigures) && !hasUnheaded) return undefined;
  throw picker.question('rate', 'no column is plainly the rate.', picker.free().filter(isNumeric));
}

function amountColumn(picker: ColumnPicker) {
  const { rate, quantity } = picker.fields;
  const offered = offeredColumns(picker);
  const headed = picker.meaning('amount').filter((column) => !offered.includes(column));
  const otherRates = picker.meaning('rate', WORDED);
  if (rate?.owner) {
    const end = otherRates.find(({ index }) => index > rate.index)?.index ?? Infinity;
    const own = headed.find(({ index }) => index > rate.index && index < end);
    if (own || headed.length > 1) return own;
  }
  // With the rates declined, the amounts that go with them are declined too.
  if (!rate && otherRates.some(hasFigures)) return undefined;

  const used = headed.filter(hasFigures);
  if (used.length === 0)
    return (
      (rate && provenPair(picker)?.[1]) ?? headed.find((column) => !isEmpty(column)) ?? headed[0]
    );
  const amount =
    used.length === 1
      ? used[0]
      : used.find((total) => rate && quantity && multiplies(quantity, rate, total));
  if (amount) return amount;
  throw picker.question('amount', 'more than one column could be the amount.', used);
}

function refuseSplitMoney(grid: Grid, { rate, amount }: Fields) {
  const pence = grid.columns.find(
    (column) =>
      [rate, amount].some((money) => money && Math.abs(column.index - money.index) <= 1) &&
      isPence(column.parts.at(-1) ?? '') &&
      hasFigures(column),
  );
  if (!pence) return;
  throw unreadable('money is split over two columns. Put each sum in one cell, such as 12.50.', {
    sheet: grid.sheet.name,
    row: grid.header.number,
    column: pence.label,
  });
}

export function billColumns(grid: Grid, given: ImportOptions['columns']): Fields {
  const picker = new ColumnPicker(grid, given, ['description']);
  picker.obey(WORK_FIELDS);
  // A heading that every bidder has means the first bidder who gave prices.
  picker.obey(['rate', 'amount'], (field: ImportField, columns) => {
    const start = field === 'amount' ? (picker.fields.rate?.index ?? 0) : 0;
    return columns.find((column) => column.index >= start && hasFigures(column));
  });
  pickWork(picker);
  picker.finish();
  if (picker.isOpen('quantity') && offeredColumns(picker).some(({ meanings }) => !meanings.rate)) {
    throw picker.question(
      'quantity',
      'no column was found for the quantity.',
      picker.free().filter(isNumeric),
    );
  }
  picker.pick('rate', () => rateColumn(picker));
  picker.pick('amount', () => amountColumn(picker));
  const { fields } = picker;
  if (!fields.quantity && !fields.amount && picker.isOpen('quantity')) {
    throw picker.question('quantity', 'no column was found for the quantity.');
  }
  refuseSplitMoney(grid, fields);
  return fields;
}
