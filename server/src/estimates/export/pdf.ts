import { writeDecimal } from '@quoin/contract/decimalText';
import type { Estimate } from '@quoin/contract/estimates';
import { numberLocale } from '@quoin/contract/numberLocale';
import type { Project } from '@quoin/contract/projects';
import { padRate } from '@quoin/contract/rates';
import { writeCalendarDate } from '../../calendarDate';
import type { Pages } from '../../pdf/pages';
import { renderPdf } from '../../pdf/renderPdf';
import { COLOURS, SIZES, SMALL, small } from '../../pdf/style';
import { drawTable } from '../../pdf/table';
import { drawTitleBlock, projectTitle, writeTime } from '../../pdf/titleBlock';
import type { Span } from '../../pdf/typesetter';

const DIGIT_WIDTH = 0.6 * SIZES.body;
const CELL_MARGIN = 10;
/** Anything longer would leave the descriptions no room. */
const LONGEST_FIGURE = 21;
const UNIT_WIDTH = { least: 40, most: 56 };

const LOCALE = numberLocale('en-GB');

const grouped = (decimal: string) => writeDecimal(decimal, LOCALE);

const figure = (text: string): Span => ({ text, font: 'mono' });

/** As wide as its longest figure, since a figure that wraps could be misread. */
function figureColumn(title: string, figures: string[], leastWidth: number) {
  const longest = figures.reduce((most, { length }) => Math.max(most, length), 0);
  const width = Math.max(leastWidth, Math.min(longest, LONGEST_FIGURE) * DIGIT_WIDTH + CELL_MARGIN);
  return { title, width, align: 'right' } as const;
}

function unitColumn({ typesetter }: Pages, units: string[]) {
  const lines = [...new Set(units)].flatMap((unit) => typesetter.lines(unit, Infinity));
  const widest = Math.max(UNIT_WIDTH.least, ...lines.map(({ width }) => width + CELL_MARGIN));
  return { title: 'Unit', width: Math.min(widest, UNIT_WIDTH.most) };
}

function drawSummary(pages: Pages, { subtotal, markups, total }: Estimate, currency: string) {
  const strong = { font: 'semibold', size: SIZES.heading } as const;
  pages.heading('Summary');
  drawTable(
    pages,
    [{}, { align: 'right' }],
    [
      { cells: ['Subtotal', figure(grouped(subtotal))] },
      ...markups.map(({ label, percent, amount }) => ({
        cells: [[label, ` (${percent}%)`], figure(grouped(amount))],
      })),
      {
        cells: [
          { text: `Total (${currency})`, ...strong },
          { text: grouped(total), ...strong },
        ],
        band: COLOURS.band,
      },
    ],
  );
  if (markups.length > 1) {
    pages.space(4);
    pages.paragraph(small('Each mark-up applies to the subtotal and the mark-ups above it.'));
  }
}

function drawLines(pages: Pages, { lines, subtotal }: Estimate, currency: string) {
  const rows = lines.map((line, index) => ({
    ...line,
    number: String(index + 1),
    quantity: grouped(line.quantity),
    rate: grouped(padRate(line.rate, currency)),
    amount: grouped(line.lineTotal),
  }));
  const all = (field: 'quantity' | 'unit' | 'rate' | 'amount') => rows.map((row) => row[field]);

  pages.heading('Lines');
  drawTable(
    pages,
    [
      figureColumn('No.', [String(lines.length)], 24),
      { title: 'Item' },
      figureColumn('Quantity', all('quantity'), 48),
      unitColumn(pages, all('unit')),
      figureColumn(`Rate (${currency})`, all('rate'), 62),
      figureColumn(`Amount (${currency})`, [...all('amount'), grouped(subtotal)], 72),
    ],
    [
      ...rows.map((row) => ({
        cells: [
          { ...figure(row.number), colour: COLOURS.muted },
          [
            `${row.description}\n`,
            { ...figure(row.code), ...SMALL },
            ...(row.note ? [small(' · '), small(row.note)] : []),
          ],
          figure(row.quantity),
          row.unit,
          [figure(`${row.rate}\n`), small(writeCalendarDate(row.rateDate))],
          figure(row.amount),
        ],
      })),
      {
        cells: ['', { text: 'Subtotal', font: 'semibold' }, '', '', '', figure(grouped(subtotal))],
        band: COLOURS.band,
      },
    ],
  );
}

export function writePdf({ estimate, project }: { estimate: Estimate; project: Project }) {
  const { name, serverVersion, updatedAt, updatedByName } = estimate;
  return renderPdf(
    {
      title: `${name}, version ${serverVersion}`,
      project,
      header: [`Version ${serverVersion} · `, name],
      footer: `Amounts are in ${project.currency}. Each rate is as at the date below it.`,
    },
    (pages) => {
      drawTitleBlock(pages, {
        kind: 'Cost estimate',
        title: name,
        facts: {
          Project: projectTitle(project),
          Version: String(serverVersion),
          'Saved by': updatedByName,
          Date: writeTime(updatedAt),
        },
      });
      drawSummary(pages, estimate, project.currency);
      drawLines(pages, estimate, project.currency);
    },
  );
}
