import { DIMENSIONS, rowQuantity } from '@quoin/contract/dimensions';
import type { EstimateLine } from '@quoin/contract/estimateLines';
import { COST_KIND_NAMES, type Estimate } from '@quoin/contract/estimates';
import type { Project } from '@quoin/contract/projects';
import { padRate } from '@quoin/contract/rates';
import Big from 'big.js';
import { COLOURS } from '../../pdf/style';
import {
  BOLD,
  day,
  INDENTED,
  number,
  percentage,
  text,
  title,
  wrapped,
} from '../../workbook/cells';
import { computed, rounded } from '../../workbook/formulas';
import { startSheet, writeSheets, type Column, type Sheet } from '../../workbook/sheets';
import { addSections, addSums, amountCell } from './pricedRows';
import { INTERNAL, KIND_NOTES, measuredNote, rateSource } from './wording';

/** In digits. */
const DESCRIPTION_WIDTH = 60;
const NOTE_WIDTH = 30;

const words = (heading: string, width: number): Column => ({
  title: heading,
  width,
  align: 'left',
});
const figures = (heading: string, width = 16): Column => ({
  title: heading,
  width,
  align: 'right',
});

const ITEM_COLUMNS = [
  words('Code', 16),
  words('Description', DESCRIPTION_WIDTH),
  figures('Quantity'),
  { title: 'Unit', width: 10, ...INDENTED },
];
const KIND_COLUMN = { title: 'Kind', width: 14, ...INDENTED };

/** Adds a line's working under its name, and gives the formula that sums its column F. */
function addWorking<Step>(
  sheet: Sheet,
  line: EstimateLine,
  steps: Step[],
  addStep: (step: Step, row: number) => void,
) {
  const first = sheet.add([text(line.description, BOLD)]) + 1;
  for (const step of steps) addStep(step, sheet.nextRow());
  return `SUM('${sheet.name}'!F${first}:F${sheet.add([]) - 1})`;
}

function measuredCell(sheet: Sheet, line: EstimateLine) {
  if (line.dimensions.length === 0) return number(line.quantity);
  const sum = addWorking(sheet, line, line.dimensions, (sizes, row) =>
    sheet.add([
      text([sizes.deduct && 'Deduct', sizes.label].filter(Boolean).join(': ')),
      ...DIMENSIONS.map((name) => (sizes[name] ? number(sizes[name]) : null)),
      computed(
        `${sizes.deduct ? '-' : ''}PRODUCT(B${row}:E${row}${sizes.measured ? `,G${row}` : ''})`,
        rowQuantity(sizes).prec(15).toFixed(),
      ),
      ...(sizes.measured
        ? [number(sizes.measured), text(measuredNote(line, sizes), INDENTED)]
        : []),
    ]),
  );
  return computed(rounded(sum, 10, 3), line.quantity);
}

function rateCell(sheet: Sheet, line: EstimateLine, currency: string) {
  const rate = padRate(line.rate, currency);
  if (line.buildUp.length === 0) return number(rate);
  const sum = addWorking(sheet, line, line.buildUp, (part, row) =>
    sheet.add([
      text(part.code),
      wrapped(part.description, DESCRIPTION_WIDTH),
      number(part.quantity),
      text(part.unit, INDENTED),
      number(padRate(part.rate, currency)),
      computed(
        `C${row}*E${row}`,
        padRate(Big(part.quantity).times(part.rate).prec(15).toFixed(), currency),
      ),
      text(COST_KIND_NAMES[part.kind], INDENTED),
    ]),
  );
  return computed(rounded(sum, 10, 4), rate);
}

function resourceSheet({ resources }: Estimate) {
  const sheet = startSheet('To buy', [...ITEM_COLUMNS, figures('Amount', 22), KIND_COLUMN]);
  for (const { code, description, quantity, unit, amount, kind } of resources) {
    sheet.add([
      text(code),
      wrapped(description, DESCRIPTION_WIDTH),
      number(quantity),
      text(unit, INDENTED),
      number(amount),
      text(COST_KIND_NAMES[kind], INDENTED),
    ]);
  }
  return sheet;
}

export function writeWorkbook({ estimate, project }: { estimate: Estimate; project: Project }) {
  const { code, name, currency } = project;
  const hasWaste = estimate.lines.some(({ wastePercent }) => wastePercent);
  const priceColumns = [...ITEM_COLUMNS, figures('Rate', 18), figures('Amount', 22)];
  const saved = `Version ${estimate.serverVersion}, saved by ${estimate.updatedByName}`;
  const sheet = startSheet(
    'Estimate',
    [
      ...priceColumns,
      figures('Rate date', 13),
      { title: 'Note', width: NOTE_WIDTH, ...INDENTED },
      ...(hasWaste ? [figures('Before waste'), figures('Waste', 9)] : []),
    ],
    [
      [title(estimate.name)],
      [text(`${code} · ${name} · ${saved} · Amounts in ${currency}`)],
      [text(INTERNAL, { ...BOLD, textColor: COLOURS.warning })],
    ],
  );
  const dimensions = startSheet('Dimensions', [
    words('Line and row', DESCRIPTION_WIDTH),
    ...['Count', 'Length', 'Width', 'Depth or height', 'Quantity', 'Measured'].map((heading) =>
      figures(heading),
    ),
    words('', DESCRIPTION_WIDTH),
  ]);
  const buildUps = startSheet('Build-ups', [...priceColumns, KIND_COLUMN]);

  addSections(sheet, estimate, (line, row) => {
    const measured = measuredCell(dimensions, line);
    const source = rateSource(line);
    return [
      text(line.code),
      wrapped(line.description, DESCRIPTION_WIDTH),
      line.wastePercent
        ? computed(rounded(`I${row}*(1+J${row})`, 9, 3), line.grossQuantity)
        : measured,
      text(line.unit, INDENTED),
      rateCell(buildUps, line, currency),
      amountCell(row, line.lineTotal),
      line.rateDate && !source ? day(line.rateDate) : text(source, { align: 'right' }),
      wrapped([KIND_NOTES[line.kind], line.note].filter(Boolean).join('. '), NOTE_WIDTH, INDENTED),
      ...(line.wastePercent ? [measured, percentage(line.wastePercent)] : []),
    ];
  });
  addSums(sheet, estimate);
  return writeSheets([sheet, dimensions, buildUps, resourceSheet(estimate)]);
}
