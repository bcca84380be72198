import { type ImportOptions, MAX_FILE_SUPPLIERS, NO_COLUMN } from '@quoin/contract/imports';

import { folded } from '../cells/text';
import { quoted, unreadable } from '../refusals';
import {
  isRateColumn,
  namesCompany,
  namesEstimate,
  namesStatistic,
  withoutMoneyUnit,
} from './bidders';
import { columnChoice, type ColumnPicker, columnsCalled } from './columnPicker';
import { hasFigures, isNumeric, multiplies } from './contents';
import type { Column, Grid } from './grid';
import { NAMED } from './headings';

/** A column of rates, and whose they are. */
export interface Offer {
  rate: Column;
  amount?: Column;
  name: string | null;
  isEstimate: boolean;
}

export type QuotationOptions = ImportOptions & { supplierName?: string };

function isBareName(column: Column): boolean {
  const { heading, meanings } = column;
  const isUnknown = heading !== '' && Object.keys(meanings).length === 0;
  return isUnknown && isNumeric(column) && !namesStatistic(heading);
}

/** "Total Roofing" is a supplier, where "Total Acme" after "Rate Acme" is an amount. */
function isFirmNamedTotal({ heading, index }: Column, { columns }: Grid): boolean {
  const [, rest] = /^total (.+)/i.exec(heading) ?? [];
  const rates = columns.filter(isRateColumn);
  if (!rest || rates.some((rate) => rate.label.includes(rest))) return false;
  if (rates.length === 0 || namesCompany(rest)) return true;
  return (
    !rates.some((rate) => rate.index === index - 1) &&
    columns.some((other) => Math.abs(other.index - index) === 1 && isBareName(other))
  );
}

function isAmount(column: Column, { grid, fields }: ColumnPicker): boolean {
  const { quantity } = fields;
  const before = grid.columns.find(({ index }) => index === column.index - 1);
  if (quantity && before && before !== quantity) {
    const couldBe = !!column.meanings.amount || !column.heading || isRateColumn(before);
    if (couldBe && multiplies(quantity, before, column)) return true;
  }
  const { amount } = column.meanings;
  return amount === NAMED || (!!amount && !isFirmNamedTotal(column, grid));
}

/** Every free column that could hold somebody's rates. */
export function findOffers(picker: ColumnPicker): Offer[] {
  const free = picker.free();
  const amounts = free.filter((column) => isAmount(column, picker));
  const rates = free.filter((column) => {
    if (amounts.includes(column)) return false;
    const { ref, code, quantity, rateDate } = column.meanings;
    const isOtherField = (ref ?? code ?? quantity ?? rateDate) && !namesCompany(column.heading);
    return isRateColumn(column) || (hasFigures(column) && !isOtherField);
  });
  return rates.map((rate, at) => {
    const end = rates[at + 1]?.index ?? Infinity;
    const amount = amounts.find(({ index }) => index > rate.index && index < end);
    const isPlainRate =
      rate.meanings.rate === NAMED ||
      (!!rate.meanings.rate && !namesCompany(rate.heading) && (rates.length === 1 || !!amount));
    const name = rate.owner ?? ((!isPlainRate && withoutMoneyUnit(rate.heading)) || null);
    return {
      rate,
      amount,
      name,
      isEstimate: namesEstimate(name ?? rate.heading),
    };
  });
}

function isBid({ rate, amount, name, isEstimate }: Offer): boolean {
  const isPriced =
    (hasFigures(rate) && (isRateColumn(rate) || isNumeric(rate))) ||
    (!!amount && hasFigures(amount));
  return isPriced && !isEstimate && !(name && namesStatistic(name));
}

/** The free columns of figures that stand under a name of some kind. */
export function offeredColumns(picker: ColumnPicker): Column[] {
  return findOffers(picker)
    .filter((offer) => isBid(offer) && offer.rate.heading)
    .map(({ rate }) => rate);
}

function askSuppliers(grid: Grid, cause: string, offers: Offer[]) {
  const columns = offers.length > 0 ? offers.map(({ rate }) => rate) : grid.columns;
  const labels = columns.map(({ label }) => label);
  return unreadable(
    `${cause} Choose the suppliers' columns from ${labels.map(quoted).join(', ')}.`,
    { sheet: grid.sheet.name, row: grid.header.number },
    {
      option: 'columns',
      field: 'suppliers',
      prompt: "Which columns hold suppliers' rates?",
      choices: columns.map(columnChoice),
    },
  );
}

function usualSuppliers(offers: Offer[], supplierName?: string): Offer[] {
  const bids = offers.filter(isBid);
  const unnamed = bids.filter(({ name, rate }) => name === null && rate.heading);
  // "First Rate Roofing" is a bare name like any other, though it reads as a heading of rates.
  const owned = bids.filter(({ rate }) => rate.owner && rate.owner !== rate.heading);
  const named = bids.filter(
    ({ name, rate }) => name && (owned.length < 2 || rate.owner || namesCompany(name)),
  );
  // Beside named bidders, a plain Rate column is the bill's own.
  return named.length === 0 || (supplierName && unnamed.length === 1 && named.length < 2)
    ? unnamed
    : named;
}

function givenSuppliers(grid: Grid, offers: Offer[], { columns }: QuotationOptions) {
  const offerOf = (rate: Column): Offer =>
    offers.find((offer) => offer.rate === rate) ?? {
      rate,
      name: rate.heading || null,
      isEstimate: false,
    };
  if (columns?.suppliers) {
    return columns.suppliers.map(({ column, name }) => {
      const [rate, other] = columnsCalled(grid, column);
      if (rate && !other) return { ...offerOf(rate), ...(name && { name }) };
      const cause = `${rate ? 'several columns are' : 'no column is'} headed ${quoted(column)}.`;
      throw askSuppliers(grid, cause, offers);
    });
  }
  if (columns?.rate === undefined || columns.rate === NO_COLUMN) return undefined;
  const headed = columnsCalled(grid, columns.rate).map(offerOf);
  return headed.length > 1 ? headed.filter(isBid) : headed;
}

/** The offers that are suppliers' bids, each with a name of its own. */
export function chooseSuppliers(grid: Grid, offers: Offer[], options: QuotationOptions) {
  const { supplierName } = options;
  const chosen = givenSuppliers(grid, offers, options) ?? usualSuppliers(offers, supplierName);
  if (chosen.length === 0) throw askSuppliers(grid, "no supplier's rates were found.", offers);
  if (chosen.length > MAX_FILE_SUPPLIERS) {
    throw askSuppliers(grid, `there are more than ${MAX_FILE_SUPPLIERS} suppliers.`, offers);
  }
  const seen = new Set<string>();
  return chosen.map((offer) => {
    const name = (chosen.length === 1 && supplierName) || offer.name;
    if (!name && chosen.length === 1) {
      const prompt = 'Whose quotation is this?';
      throw unreadable(
        "the file does not say whose rates these are. Give the supplier's name.",
        { sheet: grid.sheet.name, row: grid.header.number, column: offer.rate.label },
        { option: 'supplierName', prompt, choices: [] },
      );
    }
    const label = name ?? offer.rate.label;
    if (seen.has(folded(label))) {
      throw askSuppliers(grid, `two columns hold rates of ${quoted(label)}.`, offers);
    }
    if (!name && !options.columns?.suppliers) {
      throw askSuppliers(grid, 'the file does not say whose each column of rates is.', offers);
    }
    seen.add(folded(label));
    return { ...offer, name: label };
  });
}
