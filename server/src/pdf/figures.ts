import { writeDecimal } from '@quoin/contract/decimalText';
import { numberLocale } from '@quoin/contract/numberLocale';
import type { Pages } from './pages';
import { COLOURS, SIZES } from './style';
import { drawTable, type Row } from './table';
import type { Span, Text } from './typesetter';

const DIGIT_WIDTH = 0.6 * SIZES.body;
const CELL_MARGIN = 10;
/** Anything longer would leave the descriptions no room. */
const LONGEST_FIGURE = 21;
const UNIT_WIDTH = { least: 40, most: 56 };
const SUM_ROW_HEIGHT = 20;

const LOCALE = numberLocale('en-GB');

export const grouped = (decimal: string) => writeDecimal(decimal, LOCALE);

export const figure = (decimal: string): Span => ({ text: grouped(decimal), font: 'mono' });

/** As wide as its longest figure, since a figure that wraps could be misread. */
export function figureColumn(title: string, decimals: string[], leastWidth: number) {
  const longest = decimals.reduce((most, decimal) => Math.max(most, grouped(decimal).length), 0);
  const width = Math.max(leastWidth, Math.min(longest, LONGEST_FIGURE) * DIGIT_WIDTH + CELL_MARGIN);
  return { title, width, align: 'right' } as const;
}

export function unitColumn({ typesetter }: Pages, units: string[]) {
  const lines = [...new Set(units)].flatMap((unit) => typesetter.lines(unit, Infinity));
  const widest = Math.max(UNIT_WIDTH.least, ...lines.map(({ width }) => width + CELL_MARGIN));
  return { title: 'Unit', width: Math.min(widest, UNIT_WIDTH.most) };
}

type Printed = Partial<Record<'quantity' | 'unit' | 'rate' | 'amount', string | null>>;

/** The last four columns of a table of priced work. */
export function pricedColumns(pages: Pages, rows: Printed[], currency: string) {
  const all = (field: keyof Printed) => rows.flatMap((row) => row[field] ?? []);
  return [
    figureColumn('Quantity', all('quantity'), 52),
    unitColumn(pages, all('unit')),
    figureColumn(`Rate (${currency})`, all('rate'), 62),
    figureColumn(`Amount (${currency})`, all('amount'), 72),
  ];
}

/** Named amounts, and then any rows that close them. */
export function drawAmounts(
  pages: Pages,
  amounts: [name: Text, amount: string][],
  ...closing: Row[]
) {
  const rows = amounts.map(([name, amount]) => ({ cells: [name, figure(amount)] }));
  drawTable(pages, [{}, { width: 230, align: 'right' }], [...rows, ...closing]);
}

/** Named amounts, kept on one page with their total where they fit. */
export function drawTotal(pages: Pages, amounts: [Text, string][], name: string, total: string) {
  const strong = { font: 'semibold', size: SIZES.heading } as const;
  pages.reserve(Math.min(amounts.length + 1, 10) * SUM_ROW_HEIGHT);
  drawAmounts(pages, amounts, {
    cells: [
      { text: name, ...strong },
      { text: grouped(total), ...strong },
    ],
    band: COLOURS.band,
  });
}
