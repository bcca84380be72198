import { describeOffer, RECOMMENDATION_RULE } from '@quoin/contract/awardWords';
import type { ComparedLine, ComparedOffer } from '@quoin/contract/lineComparison';
import type { PackageLine } from '@quoin/contract/packages';
import { padRate } from '@quoin/contract/rates';
import type { Row } from 'write-excel-file/node';
import { COLOURS } from '../../pdf/style';
import { BOLD, INDENTED, number, text, title, wrapped } from '../../workbook/cells';
import { startSheet, writeSheets, type Column } from '../../workbook/sheets';
import { readReport, type AwardRecord, type Report, type Supplier } from './content';

/** In digits. */
const WIDE = 60;
const NAME = 32;
const FIGURE = 18;

/** In lines × suppliers. The writer holds every cell in memory. */
const MOST_PRICES = 60_000;

const BAND = { ...BOLD, backgroundColor: COLOURS.band };

const words = (name: string, width: number): Column => ({ title: name, width, ...INDENTED });
const figures = (name: string): Column => ({ title: name, width: FIGURE, align: 'right' });

function sheetOf(name: string, columns: Column[], above: Row[], rows: Row[]) {
  const sheet = startSheet(name, columns, above);
  for (const row of rows) sheet.add(row);
  return sheet;
}

const prose = (value: string | null, width: number) => wrapped(value, width - 2, INDENTED);
const label = (value: string) => text(value, { ...BOLD, ...INDENTED });

function awardSheet({ project, record, facts, suppliers }: Report) {
  const fact = (name: string, value: string): Row => [
    label(name),
    wrapped(value, 4 * FIGURE, { columnSpan: 4 }),
    null,
    null,
    null,
  ];
  const factsIn = (all: Record<string, string | null>) =>
    Object.entries(all).flatMap(([name, value]) => (value ? [fact(name, value)] : []));
  return sheetOf(
    'Award',
    [words('Supplier', NAME), ...['Rank', 'Quoted', 'Allowances', 'Levelled'].map(figures)],
    [
      [title(`Award record: ${record.name}`)],
      [text(`${project.code} · ${project.name} · Amounts in ${project.currency}`)],
      [],
      ...factsIn({ ...facts, Rule: RECOMMENDATION_RULE }),
      ...record.alternates.map(({ name, isTaken }) =>
        fact(isTaken ? 'Taken in' : 'Left out', name),
      ),
      [],
    ],
    [
      ...suppliers.map(({ supplierName, rank, total, allowance, levelledTotal }) => [
        prose(supplierName, NAME),
        ...[String(rank), total, allowance, levelledTotal].map((value) => number(value)),
      ]),
      ...suppliers.flatMap(({ supplierName, terms }) => [
        [],
        [text(supplierName, { ...BAND, ...INDENTED, columnSpan: 5 }), null, null, null, null],
        ...factsIn(terms),
      ]),
    ],
  );
}

function offerCells(offer: ComparedOffer, compared: ComparedLine, { write, project }: Report): Row {
  const { price, isLowest, doubt } = offer;
  const lowestBand = isLowest ? COLOURS.passBand : undefined;
  const style = { backgroundColor: doubt ? COLOURS.warningBand : lowestBand };
  if (!price || price.isIncluded) {
    return [
      text(describeOffer(offer, compared, write).state || null, { ...style, align: 'right' }),
      null,
    ];
  }
  return [
    number(padRate(price.rate, project.currency), style),
    price.amount ? number(price.amount) : null,
  ];
}

/** Every supplier or, in a very long package, the one awarded and the lowest of its rivals. */
function chooseSuppliers({ suppliers, lines, award }: Report) {
  const room = Math.max(2, Math.floor(MOST_PRICES / lines.length));
  const rivals = suppliers.filter(({ id }) => id !== award.quotationId).slice(0, room - 1);
  return suppliers.filter((each) => each.id === award.quotationId || rivals.includes(each));
}

function comparisonSheet(report: Report) {
  const { lines, alternateLines } = report;
  const suppliers = chooseSuppliers(report);
  const isShown = report.suppliers.map((each) => suppliers.includes(each));
  const note = isShown.includes(false)
    ? 'Too long for every supplier: the dearest are left out.'
    : null;
  const own = [
    words('Ref', 12),
    words('Description', WIDE),
    figures('Quantity'),
    words('Unit', 10),
  ];
  const lineRow = (line: PackageLine): Row => {
    const compared = report.compare(line);
    return [
      text(line.boqRef, INDENTED),
      prose(line.description, WIDE),
      line.quantity === null ? null : number(line.quantity),
      text(line.unit, INDENTED),
      ...compared.offers.flatMap((offer, place) =>
        isShown[place] ? offerCells(offer, compared, report) : [],
      ),
    ];
  };
  const sumRow = (name: string, sumOf: (supplier: Supplier) => string): Row => [
    ...[null, label(name), null, null],
    ...suppliers.flatMap((supplier) => [null, number(sumOf(supplier), BOLD)]),
  ];
  const names = suppliers.flatMap(({ supplierName }) => [
    wrapped(supplierName, 2 * FIGURE, { ...BAND, align: 'right', columnSpan: 2 }),
    null,
  ]);
  const sheet = sheetOf(
    'Comparison',
    [...own, ...suppliers.flatMap(() => ['Rate', 'Amount'].map(figures))],
    [[null, prose(note, WIDE), null, null, ...names]],
    [
      ...lines.map(lineRow),
      sumRow('Priced lines', ({ linesTotal }) => linesTotal),
      sumRow('Adjustments', ({ adjustmentsTotal }) => adjustmentsTotal),
      sumRow('Quoted', ({ total }) => total),
      sumRow('Allowances', ({ allowance }) => allowance),
      sumRow('Levelled', ({ levelledTotal }) => levelledTotal),
      ...(alternateLines.length > 0 ? [[], [null, label('Alternates that were left out')]] : []),
      ...alternateLines.map(lineRow),
    ],
  );
  return { ...sheet, pinnedColumns: 2 };
}

function allowancesSheet({ suppliers }: Report) {
  const rowsOf = ({ supplierName, adjustments, allowances }: Supplier) =>
    [
      ...adjustments.map(({ label: item, amount }) => ({
        kind: 'Adjustment',
        item,
        amount,
        why: 'As quoted',
      })),
      ...allowances.map(({ line, cause, amount, basis }) => ({
        kind: 'Allowance',
        item: `${line.boqRef} · ${line.description}`,
        amount,
        why: `${cause}. ${basis}`,
      })),
    ].map(({ kind, item, amount, why }): Row => [
      prose(supplierName, NAME),
      text(kind, INDENTED),
      prose(item, WIDE),
      number(amount),
      prose(why, WIDE),
    ]);
  const columns = [
    words('Supplier', NAME),
    words('Kind', 14),
    words('Item', WIDE),
    figures('Amount'),
    words('Why', WIDE),
  ];
  return sheetOf('Adjustments and allowances', columns, [], suppliers.flatMap(rowsOf));
}

export function writeWorkbook(input: AwardRecord): Promise<Uint8Array> {
  const report = readReport(input);
  return writeSheets([awardSheet(report), comparisonSheet(report), allowancesSheet(report)]);
}
