import type { PackageLine, PackageLines } from './packages';
import type { Doubt, Price, QuotationPrices, Settlement } from './quotations';
import { searchRows, searchTextOf } from './rowSearch';

// How the offers on one line stand against each other. It only chooses among the server's figures,
// so the phone can mark a line for itself, and a decision need not send it the rates again.

/** A rate is far from the others' when most of them are this many times higher, or lower. */
export const FAR_FACTOR = 3;

/** What one supplier says of one line. */
export interface Offer {
  price: Price | undefined;
  isExcluded: boolean;
  settlement: Settlement | undefined;
  isSetAside: boolean;
}

export interface ComparedOffer extends Offer {
  isLowest: boolean;
  /** A rate far above the others' is worth a look, but can add nothing to the total. */
  doubt: Doubt | 'farAbove' | undefined;
}

/** Gives the function that finds a quotation's offer on a line. */
export function offerFinder(prices: QuotationPrices, isSetAside: boolean) {
  const byRef = <Item extends { boqRef: string }>(items: Item[]) =>
    new Map(items.map((item) => [item.boqRef, item]));
  const priced = byRef(prices.lines.concat(prices.alternateLines));
  const settled = byRef(prices.settlements);
  const excluded = new Set(prices.excludedRefs);
  return ({ boqRef }: PackageLine): Offer => ({
    price: priced.get(boqRef),
    isExcluded: excluded.has(boqRef),
    settlement: settled.get(boqRef),
    isSetAside,
  });
}

/** A flagged line has two readings, and is levelled on this one. */
export function dearerAmount({ amount, expectedAmount }: Price) {
  return expectedAmount && Number(expectedAmount) > Number(amount) ? expectedAmount : amount;
}

const isZero = ({ rate, amount }: Price) => Number(rate) === 0 && Number(amount) === 0;

function dearestOf(line: PackageLine, prices: Price[]) {
  // On an omission, whose quantity is below 0, the highest rate would be the kindest.
  const sign = line.quantity?.startsWith('-') ? -1 : 1;
  let dearest = prices[0];
  for (const price of prices) {
    if (sign * (Number(price.rate) - Number(dearest?.rate)) > 0) dearest = price;
  }
  return dearest && { rate: dearest.rate, amount: dearerAmount(dearest) };
}

/** `rates` are in order, and hold this one. With one rival only, the bill has a say too. */
function distanceOf(rate: number, rates: number[], billRate: number) {
  if (rate <= 0 || rates.length < 2) return undefined;
  const place = rates.indexOf(rate);
  const other = (index: number) => rates[index < place ? index : index + 1] ?? rate;
  const middle = (rates.length - 2) / 2;
  const usual = [other(Math.floor(middle)), other(Math.ceil(middle))];
  if (rates.length === 2 && billRate > 0) usual.push(billRate);
  if (rate * FAR_FACTOR < Math.min(...usual)) return 'farBelow';
  return rate > FAR_FACTOR * Math.max(...usual) ? 'farAbove' : undefined;
}

/** A line that is not counted belongs to an alternate that is left out. */
export function compareLine(line: PackageLine, offers: Offer[], isCounted: boolean) {
  const rivals = offers.flatMap(({ price, isSetAside }) => (price && !isSetAside ? price : []));
  const plain = rivals.filter(({ flag }) => !flag);
  const rates = plain
    .map(({ rate }) => Number(rate))
    .filter(Boolean)
    .sort((a, b) => a - b);
  const charges = rates.filter((rate) => rate > 0);

  function doubtOf({ price, isSetAside }: Offer) {
    if (!isCounted || line.basis === 'rateOnly') return undefined;
    if (!price) return 'gap';
    if (price.flag) return price.flag;
    if (isZero(price)) return price.isIncluded ? undefined : 'zero';
    return isSetAside ? undefined : distanceOf(Number(price.rate), charges, Number(line.billRate));
  }

  const inBill = { rate: line.billRate ?? '0', amount: line.billAmount };
  const { rate, amount } = dearestOf(line, plain.length > 0 ? plain : rivals) ?? inBill;
  return {
    isCounted,
    /** What stands in for a gap: the dearest rival's price, or else the bill's. */
    filler: { rate, amount: isCounted ? amount : null },
    offers: offers.map((offer): ComparedOffer => {
      const { price, isExcluded, settlement, isSetAside } = offer;
      const isLowest = !isSetAside && !price?.flag && Number(price?.rate) === rates[0];
      return { price, isExcluded, settlement, isSetAside, isLowest, doubt: doubtOf(offer) };
    }),
  };
}

export type ComparedLine = ReturnType<typeof compareLine>;

/** Gives the function that compares these quotations, in this order, on any line of a package. */
export function lineComparer(
  { alternateLines }: PackageLines,
  quotations: { prices: QuotationPrices; isSetAside: boolean }[],
) {
  const leftOut = new Set(alternateLines.map(({ id }) => id));
  const finders = quotations.map(({ prices, isSetAside }) => offerFinder(prices, isSetAside));
  return (line: PackageLine) => {
    const offers = finders.map((offerOn) => offerOn(line));
    return compareLine(line, offers, !leftOut.has(line.id));
  };
}

export const LINE_VIEWS = ['all', 'gaps', 'flags'] as const;

export interface LineFilter {
  search: string;
  view: (typeof LINE_VIEWS)[number];
}

/** The view that a doubt puts its line in. A zero may be a gap in disguise, so it goes with those. */
export function viewOf(doubt: NonNullable<ComparedOffer['doubt']>) {
  return doubt === 'gap' || doubt === 'zero' ? 'gaps' : 'flags';
}

export function filterLines(
  lines: PackageLine[],
  compare: (line: PackageLine) => ComparedLine,
  { search, view }: LineFilter,
) {
  const textOf = (line: PackageLine) => searchTextOf({ ...line, ref: line.boqRef });
  const { exact, loose } = searchRows(lines, search, textOf);
  const isInView = ({ doubt, isSetAside }: ComparedOffer) =>
    doubt && !isSetAside && viewOf(doubt) === view;
  return exact
    .concat(loose)
    .filter((line) => view === 'all' || compare(line).offers.some(isInView));
}
