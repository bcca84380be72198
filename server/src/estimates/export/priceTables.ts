import { groupBySection } from '@quoin/contract/estimates';
import type { Markup } from '@quoin/contract/markups';
import { drawTotal, figure, figureColumn, pricedColumns } from '../../pdf/figures';
import type { Pages } from '../../pdf/pages';
import { COLOURS, small } from '../../pdf/style';
import { drawTable, type Row } from '../../pdf/table';
import type { Text } from '../../pdf/typesetter';
import { percentNote } from './wording';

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
  const printed = [
    ...lines.map(({ quantity, unit, rate, lineTotal: amount }) => ({
      quantity,
      unit,
      rate,
      amount,
    })),
    ...sections.map(({ subtotal: amount }) => ({ amount })),
  ];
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
      ...pricedColumns(pages, printed, currency),
    ],
    groupBySection(priced).flatMap(({ section, lines: own }) =>
      section
        ? [{ heading: section.name }, ...own.map(lineRow), totalRow(section)]
        : own.map(lineRow),
    ),
  );
}

export function drawSums(
  pages: Pages,
  { subtotal, markups, total }: { subtotal: string; markups: Markup[]; total: string },
  currency: string,
) {
  const added = markups.map((markup): [Text, string] => [
    [markup.label, ` (${percentNote(markup)})`],
    markup.amount,
  ]);
  const first: [Text, string] = [{ text: 'Subtotal', font: 'semibold' }, subtotal];
  drawTotal(pages, [first, ...added], `Total (${currency})`, total);
}
