import { describeOffer, RECOMMENDATION_RULE } from '@quoin/contract/awardWords';
import type { ComparedLine, ComparedOffer } from '@quoin/contract/lineComparison';
import type { PackageLine } from '@quoin/contract/packages';
import { grouped } from '../../pdf/figures';
import { drawLetterhead } from '../../pdf/letterhead';
import type { Pages } from '../../pdf/pages';
import { renderPdf } from '../../pdf/renderPdf';
import { COLOURS, SIZES, SMALL, small } from '../../pdf/style';
import { drawTable, type Row } from '../../pdf/table';
import { drawTitleBlock, projectTitle } from '../../pdf/titleBlock';
import type { Span } from '../../pdf/typesetter';
import { readReport, type AwardRecord, type Report, type Supplier } from './content';

/** In lines × suppliers. More would run to hundreds of pages. */
const MOST_PRICES_PRINTED = 20_000;
const LEAST_DESCRIPTION_WIDTH = 165;

const figure = (text: string): Span => ({ text, font: 'mono' });
const strong = (text: string): Span => ({ text, font: 'semibold' });

/** Wide enough for the largest total, since a figure that wraps could be misread. */
function sumColumn({ suppliers }: Report, title?: string) {
  const totals = suppliers.flatMap(({ linesTotal, levelledTotal }) => [linesTotal, levelledTotal]);
  const longest = Math.max(12, ...totals.map((total) => grouped(total).length));
  return { title, width: (longest + 1) * 0.6 * SIZES.body + 10, align: 'right' } as const;
}

function drawRanking(pages: Pages, report: Report) {
  pages.heading('The comparison as it stood');
  drawTable(
    pages,
    [
      { title: 'Rank', width: 32 },
      { title: 'Supplier' },
      ...['Quoted', 'Allowances', 'Levelled'].map((title) => sumColumn(report, title)),
    ],
    report.suppliers.map((supplier) => {
      const isWinner = supplier.id === report.award.quotationId;
      const marks = [
        isWinner && 'Awarded',
        supplier.id === report.award.recommendedQuotationId && 'Recommended',
        supplier.isSetAside && 'Rejected earlier',
        supplier.hasLapsed && 'Lapsed',
      ].filter(Boolean);
      const sums = [supplier.total, supplier.allowance, supplier.levelledTotal];
      return {
        cells: [
          figure(supplier.isSetAside ? '–' : String(supplier.rank)),
          [supplier.supplierName, ...(marks.length > 0 ? [small(`\n${marks.join(' · ')}`)] : [])],
          ...sums.map(grouped).map(figure),
        ],
        band: isWinner ? COLOURS.passBand : undefined,
      };
    }),
  );
  pages.space(4);
  pages.paragraph(small(RECOMMENDATION_RULE));
  for (const { name, isTaken } of report.record.alternates) {
    pages.paragraph([small(name), small(isTaken ? ' was taken in.' : ' was left out.')]);
  }
}

/** Each supplier's lines, adjustments and allowances, which add up to its levelled total. */
function drawAccounts(pages: Pages, report: Report) {
  const entry = (label: (string | Span)[], amount: string) => ({
    cells: [label, figure(grouped(amount))],
  });
  const accountOf = (supplier: Supplier): Row[] => [
    { heading: supplier.supplierName },
    entry(['Priced lines'], supplier.linesTotal),
    ...supplier.adjustments.map(({ label, amount }) => entry([label], amount)),
    entry([strong('Quoted')], supplier.total),
    ...supplier.allowances.map(({ line, cause, amount, basis }) =>
      entry([line.boqRef, ' · ', line.description, small(`\n${cause}. `), small(basis)], amount),
    ),
    entry([strong('Levelled')], supplier.levelledTotal),
  ];
  const adjusted = report.suppliers.filter(
    ({ adjustments, allowances }) => adjustments.length + allowances.length > 0,
  );
  if (adjusted.length === 0) return;
  pages.heading('Adjustments and allowances');
  drawTable(pages, [{}, sumColumn(report)], adjusted.flatMap(accountOf));
}

function drawTerms(pages: Pages, { suppliers }: Report) {
  pages.heading('Terms and decisions');
  drawTable(
    pages,
    [{ width: 80 }, {}],
    suppliers.flatMap(({ supplierName, terms }): Row[] => [
      { heading: supplierName },
      ...Object.entries(terms).flatMap(([text, value]) =>
        value ? { cells: [{ text, colour: COLOURS.muted }, value] } : [],
      ),
    ]),
  );
}

function offerCell(offer: ComparedOffer, compared: ComparedLine, { write }: Report): Span[] {
  const { state, rate = '', amount, warning } = describeOffer(offer, compared, write);
  if (state) return [{ text: state, colour: offer.price ? COLOURS.ink : COLOURS.warning }];
  const mark = warning ?? (offer.isLowest && 'Lowest');
  return [
    { ...figure(rate), ...SMALL },
    ...(amount ? [figure(`\n${amount}`)] : []),
    ...(mark ? [{ ...small(`\n${mark}`), colour: warning ? COLOURS.warning : COLOURS.pass }] : []),
  ];
}

function lineCell({ description, boqRef, quantity, unit, alternate }: PackageLine) {
  const facts = [boqRef, `${grouped(quantity ?? '')} ${unit}`.trim(), alternate];
  return [`${description}\n`, small(facts.filter(Boolean).join(' · '))];
}

/** The suppliers from `start` to `end`, which are as many as fit across the page. */
function drawRates(pages: Pages, report: Report, start: number, end: number) {
  const suppliers = report.suppliers.slice(start, end);
  const rowOf = (line: PackageLine) => {
    const compared = report.compare(line);
    const offers = compared.offers.slice(start, end);
    return {
      cells: [lineCell(line), ...offers.map((offer) => offerCell(offer, compared, report))],
    };
  };
  const totals = suppliers.map(({ linesTotal }) => figure(grouped(linesTotal)));
  pages.heading(start === 0 ? 'Rates and amounts' : 'Rates and amounts, continued');
  drawTable(
    pages,
    [{ title: 'Line' }, ...suppliers.map(({ supplierName }) => sumColumn(report, supplierName))],
    [
      ...report.lines.map(rowOf),
      { cells: [strong('Priced lines'), ...totals], band: COLOURS.band },
      ...(report.alternateLines.length > 0 ? [{ heading: 'Alternates that were left out' }] : []),
      ...report.alternateLines.map(rowOf),
    ],
  );
}

function drawAllRates(pages: Pages, report: Report) {
  const { length } = report.suppliers;
  if (report.lines.length * length > MOST_PRICES_PRINTED) {
    pages.heading('Rates and amounts');
    pages.paragraph('This package has too many rates to print. See its spreadsheet.');
    return;
  }
  const fitting = Math.floor((pages.width - LEAST_DESCRIPTION_WIDTH) / sumColumn(report).width);
  const across = Math.ceil(length / Math.ceil(length / Math.max(fitting, 1)));
  for (let start = 0; start < length; start += across) {
    drawRates(pages, report, start, start + across);
  }
}

export function writePdf(input: AwardRecord) {
  const report = readReport(input);
  const { project, record, award } = report;
  return renderPdf(
    {
      title: `Award of ${record.name}`,
      project,
      header: ['Award record · ', record.name],
      footer: `Amounts are in ${project.currency}, as they stood when the award was made.`,
      notice: award.reopenedAt ? 'This award has been reopened, and no longer stands.' : undefined,
    },
    (pages) => {
      drawLetterhead(pages, report.firm);
      drawTitleBlock(pages, {
        kind: 'Award record',
        title: record.name,
        facts: { Project: projectTitle(project), ...report.facts },
      });
      drawRanking(pages, report);
      drawAccounts(pages, report);
      drawTerms(pages, report);
      drawAllRates(pages, report);
    },
  );
}
