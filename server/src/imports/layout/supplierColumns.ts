import { MAX_FILE_SUPPLIERS, NO_COLUMN } from '@quoin/contract/imports';

import { folded } from '../cells/text';
import { quoted, quotedList, unreadable } from '../refusals';
import type { QuotationOptions } from '../types';
import { namesCompany } from './bidders';
import { columnChoice, type ColumnPicker, columnsCalled } from './columnPicker';
import { doubtfulColumns } from './doubts';
import { type Column, type Grid, topOf } from './grid';
import { type Offer, unlikelyOffer } from './offers';

function askSuppliers(grid: Grid, cause: string, offers: Offer[], others: Column[] = []) {
  const likely = [...offers.map(({ rate }) => rate), ...others];
  const columns = grid.columns.filter((column) => likely.length === 0 || likely.includes(column));
  const labels = columns.map(({ label }) => label);
  return unreadable(
    `${cause} Choose the suppliers' columns from ${quotedList(labels)}.`,
    topOf(grid),
    {
      option: 'columns',
      field: 'suppliers',
      prompt: "Which columns hold suppliers' rates?",
      choices: columns.map(columnChoice),
    },
  );
}

/** The bids as the headings tell them, unless the figures say that there may be another. */
function usualSuppliers(picker: ColumnPicker, offers: Offer[], supplierName?: string): Offer[] {
  const bids = offers.filter(({ isBid }) => isBid);
  const unnamed = bids.filter(({ name, rate }) => name === null && rate.heading);
  // "First Rate Roofing" is a bare name like any other, though it reads as a heading of rates.
  const owned = bids.filter(({ rate }) => rate.owner && rate.owner !== rate.heading);
  const named = bids.filter(
    ({ name, rate }) => name && (owned.length < 2 || rate.owner || namesCompany(name)),
  );
  if (supplierName && unnamed.length === 1 && named.length < 2) return unnamed;

  // Beside named bidders, a plain Rate column is the bill's own.
  const usual = named.length > 0 ? named : unnamed;
  const doubtful = doubtfulColumns(picker, offers, usual);
  if (doubtful.length === 0) return usual;
  const labels = doubtful.map(({ label }) => quoted(label)).join(' or ');
  const cause = `it is not clear whether ${labels} holds a supplier's rates.`;
  throw askSuppliers(picker.grid, cause, offers, doubtful);
}

function givenSuppliers(grid: Grid, offers: Offer[], { columns }: QuotationOptions) {
  const offerOf = (rate: Column) =>
    offers.find((offer) => offer.rate === rate) ?? unlikelyOffer(rate);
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
  return headed.length > 1 ? headed.filter(({ isBid }) => isBid) : headed;
}

/** The offers that are suppliers' bids, each with a name of its own. */
export function chooseSuppliers(picker: ColumnPicker, offers: Offer[], options: QuotationOptions) {
  const { grid } = picker;
  const { supplierName } = options;
  const chosen =
    givenSuppliers(grid, offers, options) ?? usualSuppliers(picker, offers, supplierName);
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
        { ...topOf(grid), column: offer.rate.label },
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
