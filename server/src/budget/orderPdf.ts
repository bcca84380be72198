import type { PurchaseOrder } from '@quoin/contract/budget';
import type { Project } from '@quoin/contract/projects';
import type { QuotationSummary } from '@quoin/contract/quotations';
import { padRate } from '@quoin/contract/rates';
import type { Variation } from '@quoin/contract/variations';
import Big from 'big.js';
import { writeCalendarDate } from '../calendarDate';
import { sumAmounts, toAmount } from '../money';
import { drawTotal, figure, pricedColumns } from '../pdf/figures';
import { drawLetterhead, type Letterhead } from '../pdf/letterhead';
import type { Pages } from '../pdf/pages';
import { renderPdf } from '../pdf/renderPdf';
import { drawTable } from '../pdf/table';
import { drawTitleBlock, projectTitle } from '../pdf/titleBlock';
import { openSheets, type SheetTexts } from '../procurement/levelling/linePage';

interface Ordered {
  quotation: QuotationSummary;
  texts: SheetTexts;
}

interface OrderFile {
  firm: Letterhead;
  project: Project;
  order: PurchaseOrder;
  /** Those that are accepted. */
  variations: Pick<Variation, 'number' | 'description' | 'amount'>[];
  /** The quotation as it was awarded. Null for an order that was issued without one. */
  ordered: Ordered | null;
}

type Sum = [name: string, amount: string];

const NOTICES = {
  open: undefined,
  closed: 'This order is closed. Nothing more is to be supplied against it.',
  void: 'This order is void, and no longer stands.',
};

function readLines({ texts }: Ordered, currency: string) {
  const { lines, compare } = openSheets(texts);
  const all = lines.map((line) => ({ ...line, price: compare(line).offers[0]?.price }));
  return {
    priced: all.flatMap(({ price, ...line }) =>
      price ? { ...line, ...price, rate: padRate(price.rate, currency) } : [],
    ),
    unpriced: all.filter(({ price }) => !price),
  };
}

type PricedLine = ReturnType<typeof readLines>['priced'][number];

function drawLines(pages: Pages, lines: PricedLine[], currency: string) {
  const priceCells = (line: PricedLine) => {
    if (line.isIncluded) return ['', 'Included'];
    const rate = line.ownAmount === 'alone' ? '' : figure(line.rate);
    return [rate, line.amount ? figure(line.amount) : 'Rate only'];
  };
  drawTable(
    pages,
    [
      { title: 'Ref', width: 56 },
      { title: 'Description' },
      ...pricedColumns(pages, lines, currency),
    ],
    lines.map((line) => ({
      cells: [
        { text: line.boqRef, font: 'mono' },
        line.description,
        line.quantity ? figure(line.quantity) : '',
        line.unit,
        ...priceCells(line),
      ],
    })),
  );
}

/** The sums that make up the original order. */
function quotedSums({ amount }: PurchaseOrder, quotation: QuotationSummary, lines: PricedLine[]) {
  const sums: Sum[] = [
    ['Priced lines', sumAmounts(lines.map((line) => line.amount ?? 0))],
    ...quotation.adjustments.map((adjustment): Sum => [adjustment.label, adjustment.amount]),
  ];
  const difference = Big(amount).minus(quotation.total);
  if (!difference.eq(0)) sums.push(['Difference from the quotation', toAmount(difference)]);
  return sums;
}

function drawOrder(pages: Pages, { order, variations, ordered, project }: OrderFile) {
  const { priced, unpriced } = ordered
    ? readLines(ordered, project.currency)
    : { priced: [], unpriced: [] };
  pages.heading('What is ordered');
  if (order.description) {
    pages.paragraph(order.description);
    pages.space(8);
  }
  if (ordered) drawLines(pages, priced, project.currency);
  const sums: Sum[] = ordered
    ? quotedSums(order, ordered.quotation, priced)
    : [['Order sum', order.amount]];
  for (const { number, description, amount } of variations) {
    sums.push([`Variation ${number}: ${description}`, amount]);
  }
  drawTotal(pages, sums, `Total before tax (${project.currency})`, order.revisedAmount);

  if (unpriced.length > 0) {
    pages.heading('Not priced in your quotation');
    pages.bullets(unpriced.map(({ boqRef, description }) => `${boqRef} · ${description}`));
  }
  if (ordered?.quotation.qualifications) {
    pages.heading('Your qualifications');
    pages.paragraph(ordered.quotation.qualifications);
  }
}

export function writeOrderPdf(file: OrderFile) {
  const { firm, project, order } = file;
  const quotation = file.ordered?.quotation;
  const reference = `${project.code}-${order.number}`;
  const frame = {
    title: `Purchase order ${reference}`,
    project,
    header: ['Purchase order · ', reference],
    footer: `Please give the order number ${reference} on every invoice.`,
    notice: NOTICES[order.status],
  };
  return renderPdf(frame, (pages) => {
    drawLetterhead(pages, firm);
    drawTitleBlock(pages, {
      kind: 'Purchase order',
      title: reference,
      facts: {
        To: order.supplierName,
        Project: projectTitle(project),
        Date: writeCalendarDate(order.createdAt),
        'Issued by': order.createdByName,
        ...(quotation && {
          Quotation: [
            quotation.packageName,
            `, received ${writeCalendarDate(quotation.receivedAt)}`,
          ],
        }),
        ...(quotation?.leadTime && { 'Lead time': quotation.leadTime }),
      },
    });
    drawOrder(pages, file);
  });
}
