import type { Quote } from '@quoin/contract/quotes';
import { drawAmounts } from '../../pdf/figures';
import { drawLetterhead } from '../../pdf/letterhead';
import type { Pages } from '../../pdf/pages';
import { renderPdf } from '../../pdf/renderPdf';
import { COLOURS, small } from '../../pdf/style';
import { drawTitleBlock } from '../../pdf/titleBlock';
import { drawLines, drawSums } from './priceTables';
import {
  KIND_NOTES,
  paragraphsOf,
  PROVISIONAL_NOTE,
  provisionalSums,
  quoteFacts,
  sectionTotals,
  type QuoteFile,
} from './wording';

/** Up to here the price is on the first page anyway, under the lines. */
const MOST_LINES_BEFORE_THE_PRICE = 12;

function drawWork(pages: Pages, { sections, lines }: Quote, currency: string) {
  const printed = lines.map((line) => {
    const kind = KIND_NOTES[line.kind];
    return { ...line, item: kind ? [line.description, small(`\n${kind}`)] : line.description };
  });
  drawLines(pages, { sections, lines: printed }, currency);
}

function drawPrice(pages: Pages, quote: Quote, currency: string) {
  const hasLines = quote.detail !== 'sections';
  const isShort = quote.lines.length + quote.sections.length <= MOST_LINES_BEFORE_THE_PRICE;
  pages.heading('Price');
  if (hasLines && isShort) drawWork(pages, quote, currency);
  else
    drawAmounts(
      pages,
      sectionTotals(quote).map(({ name, subtotal }) => [name, subtotal]),
    );
  pages.rule(COLOURS.ink);
  drawSums(pages, quote, currency);
  if (!hasLines || isShort) return;
  pages.heading('The work in detail');
  drawWork(pages, quote, currency);
}

function drawConditions(pages: Pages, quote: Quote) {
  const allowances = provisionalSums(quote);
  if (allowances.length > 0) {
    pages.heading('Provisional sums');
    pages.paragraph({ text: PROVISIONAL_NOTE, colour: COLOURS.muted });
    pages.space(3);
    drawAmounts(
      pages,
      allowances.map(({ description, lineTotal }) => [description, lineTotal]),
    );
  }
  if (quote.exclusions) {
    pages.heading('Not included');
    pages.bullets(paragraphsOf(quote.exclusions));
  }
  if (quote.terms) pages.heading('Terms');
  for (const paragraph of paragraphsOf(quote.terms)) {
    pages.paragraph(paragraph);
    pages.space(4);
  }
}

export function writeQuotePdf(file: QuoteFile) {
  const { quote, project, firm } = file;
  const footer = [firm.name, `Amounts are in ${project.currency}`].filter(Boolean).join(' · ');
  const frame = {
    title: `Quote: ${quote.name}`,
    project,
    header: ['Quote · ', quote.name],
    footer,
  };
  return renderPdf(frame, (pages) => {
    drawLetterhead(pages, firm);
    drawTitleBlock(pages, {
      kind: 'Quote',
      title: quote.name,
      facts: Object.fromEntries(quoteFacts(file)),
    });
    drawPrice(pages, quote, project.currency);
    drawConditions(pages, quote);
  });
}
