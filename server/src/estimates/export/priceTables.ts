import { writeDecimal } from '@quoin/contract/decimalText';
import { groupBySection } from '@quoin/contract/estimates';
import type { Markup } from '@quoin/contract/markups';
import { numberLocale } from '@quoin/contract/numberLocale';
import type { Pages } from '../../pdf/pages';
import { COLOURS, SIZES, small } from '../../pdf/style';
import { drawTable, type Row } from '../../pdf/table';
import type { Span, Text } from '../../pdf/typesetter';
import { percentNote } from './wording';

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

interface PrintedLine {
  sectionId: string | null;
  item: Text;
  quantity: string;
  unit: string;
  rate: string;
  /** Printed small, under the rate. */
  rateNote?: string | null;
  lineTotal: string;
}

interface PrintedSection {
  id: string;
  name: string;
  subtotal: string;
}

export function drawLines(
  pages: Pages,
  priced: { sections: PrintedSection[]; lines: PrintedLine[] },
  currency: string,
) {
  const { sections, lines } = priced;
  const all = (field: 'quantity' | 'unit' | 'rate' | 'lineTotal') =>
    lines.map((line) => line[field]);
  let count = 0;
  const lineRow = (line: PrintedLine): Row => ({
    cells: [
      { text: String(++count), font: 'mono', colour: COLOURS.muted },
      line.item,
      figure(line.quantity),
      line.unit,
      line.rateNote ? [figure(line.rate), small(`\n${line.rateNote}`)] : figure(line.rate),
      figure(line.lineTotal),
    ],
  });
  const totalRow = ({ subtotal }: PrintedSection): Row => ({
    cells: ['', { text: 'Section total', font: 'semibold' }, '', '', '', figure(subtotal)],
  });

  drawTable(
    pages,
    [
      figureColumn('No.', [String(lines.length)], 24),
      { title: 'Item' },
      figureColumn('Quantity', all('quantity'), 48),
      unitColumn(pages, all('unit')),
      figureColumn(`Rate (${currency})`, all('rate'), 62),
      figureColumn(
        `Amount (${currency})`,
        [...all('lineTotal'), ...sections.map(({ subtotal }) => subtotal)],
        72,
      ),
    ],
    groupBySection(priced).flatMap(({ section, lines: own }) =>
      section
        ? [{ heading: section.name }, ...own.map(lineRow), totalRow(section)]
        : own.map(lineRow),
    ),
  );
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

export function drawSums(
  pages: Pages,
  { subtotal, markups, total }: { subtotal: string; markups: Markup[]; total: string },
  currency: string,
) {
  const strong = { font: 'semibold', size: SIZES.heading } as const;
  pages.reserve(Math.min(markups.length + 2, 10) * SUM_ROW_HEIGHT);
  drawAmounts(
    pages,
    [
      [{ text: 'Subtotal', font: 'semibold' }, subtotal],
      ...markups.map((markup): [Text, string] => [
        [markup.label, ` (${percentNote(markup)})`],
        markup.amount,
      ]),
    ],
    {
      cells: [
        { text: `Total (${currency})`, ...strong },
        { text: grouped(total), ...strong },
      ],
      band: COLOURS.band,
    },
  );
}
