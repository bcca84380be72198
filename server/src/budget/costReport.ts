import {
  isUncoded,
  type Budget,
  type BudgetLine,
  type ForecastFigures,
  type ForecastWeek,
  type PurchaseOrder,
} from '@quoin/contract/budget';
import type { Project } from '@quoin/contract/projects';
import type { Variation } from '@quoin/contract/variations';
import Big from 'big.js';
import { writeCalendarDate } from '../calendarDate';
import { toAmount } from '../money';
import { BOLD, day, INDENTED, number, text, title, wrapped } from '../workbook/cells';
import { computed, subtotal } from '../workbook/formulas';
import { startSheet, writeSheets, type Column } from '../workbook/sheets';

interface CostReport {
  project: Project;
  /** YYYY-MM-DD. */
  date: string;
  budget: Budget;
  orders: PurchaseOrder[];
  variations: Variation[];
  weeks: ForecastWeek[];
}

const NAME_WIDTH = 34;

const words = (heading: string, width: number): Column => ({
  title: heading,
  width,
  align: 'left',
});
const sums = (...headings: string[]) =>
  headings.map((heading): Column => ({
    title: heading,
    width: Math.max(15, heading.length + 2),
    align: 'right',
  }));
const STATUS = { ...words('Status', 12), ...INDENTED };

const FIGURES: [keyof ForecastFigures, string][] = [
  ['budget', 'Budget'],
  ['commitments', 'Commitments'],
  ['actuals', 'Actuals'],
  ['uncommittedActuals', 'Uncommitted actuals'],
  ['variance', 'Variance'],
  ['pendingVariations', 'Pending variations'],
  ['awardedNotOrdered', 'Awarded, not ordered'],
  ['tendered', 'Out to tender'],
  ['toComplete', 'To complete'],
  ['forecast', 'Forecast'],
  ['forecastVariance', 'Forecast variance'],
];

/** What other codes meet of the packages with no code has a row of its own, so that all adds up. */
function rowsOf(
  line: BudgetLine,
): (Pick<BudgetLine, 'costCode' | 'name'> & Partial<ForecastFigures>)[] {
  const own = { ...line, budget: line.isBudgeted ? line.budget : undefined };
  if (!isUncoded(line)) return [own];
  const met = line.metByOtherCodes;
  const less = toAmount(Big(met).neg());
  return [
    { ...own, forecastVariance: toAmount(Big(line.forecast).neg()) },
    {
      costCode: '',
      name: 'Met by other codes’ unspent budget',
      toComplete: less,
      forecast: less,
      forecastVariance: met,
    },
  ];
}

function codesSheet({ project, date, budget: { lines, totals } }: CostReport) {
  const sheet = startSheet(
    'Cost report',
    [
      words('Cost code', 14),
      words('Name', NAME_WIDTH),
      ...sums(...FIGURES.map(([, heading]) => heading)),
    ],
    [
      [title(`Cost report: ${project.name}`)],
      [text(`${project.code} · ${writeCalendarDate(date)} · In ${project.currency}`)],
      [],
    ],
  );
  for (const row of lines.flatMap(rowsOf)) {
    const figures = FIGURES.map(([name]) => (row[name] ? number(row[name]) : null));
    sheet.add([text(row.costCode), wrapped(row.name, NAME_WIDTH), ...figures]);
  }
  const lastRow = sheet.nextRow() - 1;
  const total = ([name]: (typeof FIGURES)[number], place: number) => {
    const letter = String.fromCharCode('C'.charCodeAt(0) + place);
    return computed(subtotal(letter, sheet.headingRow + 1, lastRow), totals[name], BOLD);
  };
  sheet.add([null, text('Total', BOLD), ...FIGURES.map(total)]);
  return { ...sheet, pinnedColumns: 2 };
}

function ordersSheet({ orders }: CostReport) {
  const sheet = startSheet('Orders', [
    words('Order', 8),
    words('Cost code', 14),
    words('Supplier', NAME_WIDTH),
    ...sums('Original sum', 'Revised sum', 'Invoiced'),
    STATUS,
  ]);
  for (const order of orders) {
    sheet.add([
      text(String(order.number)),
      text(order.costCode),
      wrapped(order.supplierName, NAME_WIDTH),
      number(order.amount),
      number(order.revisedAmount),
      number(order.invoiced),
      text(order.status, INDENTED),
    ]);
  }
  return sheet;
}

function variationsSheet({ variations }: CostReport) {
  const sheet = startSheet('Variations', [
    words('Variation', 10),
    words('Order', 8),
    words('Description', NAME_WIDTH),
    ...sums('Amount'),
    STATUS,
    words('Decided by', 22),
    words('Reason', NAME_WIDTH),
  ]);
  for (const one of variations) {
    sheet.add([
      text(String(one.number)),
      text(String(one.purchaseOrderNumber)),
      wrapped(one.description, NAME_WIDTH),
      number(one.amount),
      text(one.status, INDENTED),
      text(one.reviewedByName),
      wrapped(one.reason, NAME_WIDTH),
    ]);
  }
  return sheet;
}

function weeksSheet({ weeks }: CostReport) {
  const sheet = startSheet('By week', sums('Week of', 'Budget', 'Committed or spent', 'Forecast'));
  for (const { week, budget, used, forecast } of weeks) {
    sheet.add([day(week), number(budget), number(used), number(forecast)]);
  }
  return sheet;
}

export function writeCostReport(report: CostReport) {
  return writeSheets([
    codesSheet(report),
    ordersSheet(report),
    variationsSheet(report),
    weeksSheet(report),
  ]);
}
