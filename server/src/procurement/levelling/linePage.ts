import { filterLines, lineComparer, type LineFilter } from '@quoin/contract/lineComparison';
import type { PackageLines } from '@quoin/contract/packages';
import type { QuotationPrices } from '@quoin/contract/quotations';

/** A package's sheets, as they are stored. */
export interface SheetTexts {
  lines: string;
  /** In the package's order. */
  quotations: { prices: string; isSetAside: boolean }[];
}

export function openSheets(texts: SheetTexts) {
  const lines = JSON.parse(texts.lines) as PackageLines;
  const quotations = texts.quotations.map(({ prices, isSetAside }) => ({
    prices: JSON.parse(prices) as QuotationPrices,
    isSetAside,
  }));
  return { ...lines, compare: lineComparer(lines, quotations) };
}

export interface LinePageRequest extends LineFilter {
  start: number;
  count: number;
  /** Asks for this line alone. */
  lineId?: string;
}

export function pickLines(texts: SheetTexts, request: LinePageRequest) {
  const { start, count, lineId } = request;
  const { lines, alternateLines, compare } = openSheets(texts);
  const found = lineId
    ? lines.filter(({ id }) => id === lineId)
    : filterLines(lines.concat(alternateLines), compare, request);
  return {
    items: found.slice(start, start + count).map((line) => ({ ...line, ...compare(line) })),
    hasMore: start + count < found.length,
  };
}
