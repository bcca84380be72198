import { DIMENSIONS } from '@quoin/contract/dimensions';
import type { EstimateLine } from '@quoin/contract/estimateLines';
import { COST_KIND_NAMES, COST_KINDS, type Estimate } from '@quoin/contract/estimates';
import type { Project } from '@quoin/contract/projects';
import { padRate } from '@quoin/contract/rates';
import { writeCalendarDate } from '../../calendarDate';
import { drawAmounts, figure, figureColumn, grouped, unitColumn } from '../../pdf/figures';
import type { Pages } from '../../pdf/pages';
import { renderPdf } from '../../pdf/renderPdf';
import { SMALL, small } from '../../pdf/style';
import { drawTable } from '../../pdf/table';
import { drawTitleBlock, projectTitle, writeTime } from '../../pdf/titleBlock';
import type { Text } from '../../pdf/typesetter';
import { drawLines, drawSums } from './priceTables';
import { INTERNAL, KIND_NOTES, measuredNote, rateSource } from './wording';

/** How a line's quantity and rate were reached, a step to a line. */
function workingOf(line: EstimateLine, currency: string) {
  const { dimensions, quantity, wastePercent, buildUp } = line;
  return [
    ...dimensions.map((row) => {
      const measured = row.measured ? [`${row.measured} ${measuredNote(line, row)}`] : [];
      const sizes = [...measured, ...DIMENSIONS.flatMap((name) => row[name] ?? [])].join(' × ');
      return `${row.deduct ? 'Less ' : ''}${row.label ? `${row.label}: ` : ''}${sizes}`;
    }),
    ...(wastePercent ? [`${grouped(quantity)} + ${wastePercent}% waste`] : []),
    ...buildUp.map(
      (part) =>
        `${part.description}: ${grouped(part.quantity)} ${part.unit} at ${grouped(padRate(part.rate, currency))}`,
    ),
  ];
}

function describe(line: EstimateLine, currency: string): Text {
  const remarks = [KIND_NOTES[line.kind], line.note].filter((remark) => remark !== null);
  const code = line.code ? [{ text: line.code, font: 'mono', ...SMALL } as const] : [];
  return [
    line.description,
    ...[...code, ...remarks.map(small)].flatMap((span, index) => [
      small(index === 0 ? '\n' : ' · '),
      span,
    ]),
    ...workingOf(line, currency).map((step) => small(`\n${step}`)),
  ];
}

function drawSummary(pages: Pages, estimate: Estimate, currency: string) {
  const { sections, markups, split, subtotal } = estimate;
  pages.heading('Summary');
  drawAmounts(
    pages,
    sections.map((section) => [
      [section.name, small(section.costCode ? ` · ${section.costCode}` : '')],
      section.subtotal,
    ]),
  );
  drawSums(pages, estimate, currency);
  if (markups.length > 1) {
    pages.space(4);
    pages.paragraph(small('Each mark-up applies to the subtotal and the mark-ups above it.'));
  }
  if (split.other === subtotal) return;
  pages.heading('Net cost by kind');
  const kinds = COST_KINDS.filter((kind) => Number(split[kind]) !== 0);
  drawAmounts(
    pages,
    kinds.map((kind) => [COST_KIND_NAMES[kind], split[kind]]),
  );
}

function drawResources(pages: Pages, { resources }: Estimate, currency: string) {
  if (resources.length === 0) return;
  const all = (field: 'quantity' | 'unit' | 'amount') => resources.map((row) => row[field]);
  pages.heading('What to buy');
  drawTable(
    pages,
    [
      { title: 'Item' },
      figureColumn('Quantity', all('quantity'), 48),
      unitColumn(pages, all('unit')),
      figureColumn(`Amount (${currency})`, all('amount'), 72),
    ],
    resources.flatMap(({ kind, description, quantity, unit, amount }, index) => [
      ...(kind === resources[index - 1]?.kind ? [] : [{ heading: COST_KIND_NAMES[kind] }]),
      { cells: [description, figure(quantity), unit, figure(amount)] },
    ]),
  );
}

export function writePdf({ estimate, project }: { estimate: Estimate; project: Project }) {
  const { name, serverVersion, updatedAt, updatedByName, sections } = estimate;
  const { currency } = project;
  const lines = estimate.lines.map((line) => ({
    ...line,
    item: describe(line, currency),
    quantity: line.grossQuantity,
    rate: padRate(line.rate, currency),
    rateNote: rateSource(line) ?? (line.rateDate && writeCalendarDate(line.rateDate)),
  }));
  return renderPdf(
    {
      title: `${name}, version ${serverVersion}`,
      project,
      header: [`Version ${serverVersion} · `, name],
      footer: `Amounts are in ${currency}. Each book rate is as at the date below it.`,
      notice: INTERNAL,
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
      drawSummary(pages, estimate, currency);
      pages.heading('Lines');
      drawLines(pages, { sections, lines }, currency);
      drawAmounts(pages, [[{ text: 'Subtotal', font: 'semibold' }, estimate.subtotal]]);
      drawResources(pages, estimate, currency);
    },
  );
}
