import { figure, pricedColumns } from '../../pdf/figures';
import { drawLetterhead } from '../../pdf/letterhead';
import type { Pages } from '../../pdf/pages';
import { renderPdf } from '../../pdf/renderPdf';
import { COLOURS } from '../../pdf/style';
import { drawTable, type Row } from '../../pdf/table';
import { drawTitleBlock } from '../../pdf/titleBlock';
import { askedRows, BASIS_WORDS, enquiryFacts, REQUEST, type EnquiryFile } from './content';

const ANSWERS = ['Supplier', 'Valid until', 'Lead time', 'Qualifications'];

/** Two lines high, to leave room for handwriting. */
const BLANK = '\u00a0\n\u00a0';

function drawRows(pages: Pages, file: EnquiryFile) {
  const { currency } = file.project;
  const rows = askedRows(file);
  const rowsOf = ({
    heading,
    ref,
    description,
    basis,
    quantity,
    unit,
  }: (typeof rows)[number]): Row[] => [
    ...(heading ? [{ heading }] : []),
    {
      cells: [
        { text: ref, font: 'mono' },
        description,
        basis === 'quantity' ? figure(quantity!) : BASIS_WORDS[basis],
        unit,
        BLANK,
      ],
    },
  ];
  drawTable(
    pages,
    [
      { title: 'Ref', width: 56 },
      { title: 'Description' },
      ...pricedColumns(pages, rows, currency),
    ],
    [
      ...rows.flatMap(rowsOf),
      { cells: [BLANK, { text: 'Total', font: 'semibold' }], band: COLOURS.band },
    ],
  );
}

export function writeEnquiryPdf(file: EnquiryFile) {
  const { firm, project, name, notes } = file;
  const footer = 'This is an enquiry, and not an order.';
  const frame = { title: `Enquiry: ${name}`, project, header: ['Enquiry · ', name], footer };
  return renderPdf(frame, (pages) => {
    drawLetterhead(pages, firm);
    drawTitleBlock(pages, { kind: 'Enquiry', title: name, facts: enquiryFacts(file) });
    for (const paragraph of notes ? [REQUEST, notes] : [REQUEST]) {
      pages.space(8);
      pages.paragraph(paragraph);
    }
    pages.heading('The work');
    drawRows(pages, file);
    pages.heading('Your quotation');
    const answers = ANSWERS.map((text) => ({ cells: [{ text, colour: COLOURS.muted }, BLANK] }));
    drawTable(pages, [{ width: 80 }, {}], answers);
  });
}
