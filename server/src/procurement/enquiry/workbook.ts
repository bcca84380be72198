import { COLOURS } from '../../pdf/style';
import { BOLD, INDENTED, number, text, title, wrapped } from '../../workbook/cells';
import { awaiting, rounded } from '../../workbook/formulas';
import { startSheet, writeSheets } from '../../workbook/sheets';
import { askedRows, BASIS_WORDS, enquiryFacts, REQUEST, type EnquiryFile } from './content';

/** In digits. */
const DESCRIPTION_WIDTH = 70;

const TO_FILL_IN = {
  backgroundColor: COLOURS.warningBand,
  borderColor: COLOURS.rule,
  align: 'right',
  alignVertical: 'top',
} as const;

const prose = (words: string) => wrapped(words, DESCRIPTION_WIDTH);

/** Once a supplier has filled in its rates, it can be imported as their quotation. */
export function writeEnquiryWorkbook(file: EnquiryFile) {
  const { firm, project, name, notes } = file;
  const from = [firm.name, firm.address, firm.contact].filter(Boolean).join('\n');
  const facts = { From: from, ...enquiryFacts(file), Request: REQUEST, Notes: notes };
  const sheet = startSheet(
    'Enquiry',
    [
      { title: 'Ref', width: 12, align: 'left' },
      { title: 'Description', width: DESCRIPTION_WIDTH, align: 'left' },
      { title: 'Quantity', width: 14, align: 'right' },
      { title: 'Unit', width: 10, ...INDENTED },
      { title: `Rate (${project.currency})`, width: 16, align: 'right' },
      { title: `Amount (${project.currency})`, width: 20, align: 'right' },
    ],
    [
      [title(`Enquiry: ${name}`)],
      ...Object.entries(facts).flatMap(([label, words]) =>
        words ? [[text(label, BOLD), prose(words)]] : [],
      ),
      [],
    ],
  );

  for (const { heading, ref, description, basis, quantity, unit } of askedRows(file)) {
    if (heading) sheet.add([null, text(heading, BOLD)]);
    const row = sheet.nextRow();
    const amount = basis === 'quantity' ? rounded(`C${row}*E${row}`, 8, 2) : `E${row}`;
    sheet.add([
      text(ref),
      prose(description),
      basis === 'quantity' ? number(quantity!) : text(BASIS_WORDS[basis], { align: 'right' }),
      text(unit, INDENTED),
      TO_FILL_IN,
      basis === 'rateOnly' ? null : awaiting(`E${row}`, amount),
    ]);
  }
  const amounts = `F${sheet.headingRow + 1}:F${sheet.nextRow() - 1}`;
  sheet.add([
    null,
    text('Total', BOLD),
    null,
    null,
    null,
    awaiting(amounts, `SUM(${amounts})`, BOLD),
  ]);
  return writeSheets([sheet]);
}
