import type { Quote } from '@quoin/contract/quotes';
import { BOLD, INDENTED, number, text, title, wrapped } from '../../workbook/cells';
import { startSheet, writeSheets, type Sheet } from '../../workbook/sheets';
import { addSections, addSums, amountCell } from './pricedRows';
import {
  KIND_NOTES,
  paragraphsOf,
  PROVISIONAL_NOTE,
  provisionalSums,
  quoteFacts,
  sectionTotals,
  type QuoteFile,
} from './wording';

/** In digits. */
const DESCRIPTION_WIDTH = 70;

const prose = (words: string) => wrapped(words, DESCRIPTION_WIDTH);

function addLines(sheet: Sheet, quote: Quote) {
  let count = 0;
  addSections(sheet, quote, (line, row) => [
    number(String(++count), { align: 'left' }),
    prose([line.description, KIND_NOTES[line.kind]].filter(Boolean).join('\n')),
    number(line.quantity),
    text(line.unit, INDENTED),
    number(line.rate),
    amountCell(row, line.lineTotal),
  ]);
}

function addNotes(sheet: Sheet, heading: string, paragraphs: string[]) {
  if (paragraphs.length === 0) return;
  sheet.add([]);
  sheet.add([null, text(heading, BOLD)]);
  for (const paragraph of paragraphs) sheet.add([null, prose(paragraph)]);
}

export function writeQuoteWorkbook(file: QuoteFile) {
  const {
    quote,
    firm,
    project: { currency },
  } = file;
  const hasLines = quote.detail !== 'sections';
  const sender = [firm.name, firm.address, firm.contact].filter(Boolean).join('\n');
  const facts = [...(sender ? [['From', sender] as const] : []), ...quoteFacts(file)];
  const sheet = startSheet(
    'Quote',
    [
      { title: 'No.', width: 12, align: 'left' },
      { title: 'Description', width: DESCRIPTION_WIDTH, align: 'left' },
      { title: hasLines ? 'Quantity' : ' ', width: 14, align: 'right' },
      { title: hasLines ? 'Unit' : ' ', width: 10, ...INDENTED },
      { title: hasLines ? `Rate (${currency})` : ' ', width: 16, align: 'right' },
      { title: `Amount (${currency})`, width: 20, align: 'right' },
    ],
    [
      [title(`Quote: ${quote.name}`)],
      ...facts.map(([name, words]) => [text(name, BOLD), prose(words)]),
      [],
    ],
  );

  if (hasLines) addLines(sheet, quote);
  else {
    for (const [index, { name, subtotal }] of sectionTotals(quote).entries()) {
      sheet.add([
        number(String(index + 1), { align: 'left' }),
        prose(name),
        null,
        null,
        null,
        number(subtotal),
      ]);
    }
  }
  addSums(sheet, quote);

  const allowances = provisionalSums(quote).map(
    ({ description, lineTotal }) => `${description}: ${lineTotal} ${currency}`,
  );
  addNotes(
    sheet,
    'Provisional sums',
    allowances.length > 0 ? [PROVISIONAL_NOTE, ...allowances] : [],
  );
  addNotes(sheet, 'Not included', paragraphsOf(quote.exclusions));
  addNotes(sheet, 'Terms', paragraphsOf(quote.terms));
  return writeSheets([sheet]);
}
