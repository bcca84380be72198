import { tooLarge } from '../../http/errors';
import { addsOptions, mentionsOption, wordsOf } from '../cells/wording';
import { isNumber, isPercentage } from '../cells/numbers';
import { remembered } from '../cells/remembered';
import { cellText, isErrorText } from '../cells/text';
import {
  isLumpSumUnit,
  isMeasure,
  isSummaryName,
  isTotalName,
  isUnit,
  saysCarried,
  saysIncluded,
  saysNothing,
  saysRateOnly,
  saysTotal,
} from '../cells/words';
import { type Cell, type Row, UNCALCULATED } from '../files/sheet';
import { hasFigures } from '../layout/contents';
import type { Column } from '../layout/grid';
import { IMPORT_LIMITS } from '../limits';
import type { Line, PricedTable } from './line';
import { figuresIn, moneyIn, shareIn } from './money';
import type { PriceColumns, Table } from './table';
import { joinWrapped } from './wrapped';

/** A figure with this many empty rows over it is no part of the table. */
const WIDEST_GAP = 100;

const marksWork = (cell: Cell) =>
  typeof cell === 'string' &&
  /\p{L}/u.test(cell) &&
  (saysIncluded(cell) || saysRateOnly(cell) || isLumpSumUnit(cell));
const couldBeUnit = remembered(
  (text) => /\p{L}/u.test(text) && !saysNothing(text) && !saysTotal(text),
);
const isWords = (text: string) =>
  /\p{L}[./]?\p{L}/u.test(text) && !isNumber(text) && !saysNothing(text) && !isErrorText(text);
/** Headings are often typed into the ref's column, or merged across from it. */
const isTitle = (ref: string) => /\p{L}{4}/u.test(ref) && (ref.includes(' ') || !/\d/.test(ref));

/** A row's words, less any remark that stands to the right of the table's own columns. */
function withoutRemarks(words: string[], { fields }: Table, row: Row): string[] {
  const end = Math.max(...Object.values(fields).map(({ index }) => index));
  const own = words.filter((text) => row.cells.indexOf(text) <= end);
  return own.length > 0 ? own : words;
}

function readLine(table: Table, row: Row, prices: PriceColumns[]): Line {
  const description = table.text(row, 'description');
  const unit = table.text(row, 'unit');
  const written = table.identifier(row, 'ref');
  const quantityCell = table.cell(row, table.fields.quantity);
  const figures = prices.map((columns) => figuresIn(table, row, columns));
  const rateCells = figures.map(({ rateCell }) => rateCell);
  const amountCells = figures.map(({ amountCell }) => amountCell);
  const quantity = table.rough(quantityCell);
  const rate = figures.some((each) => each.rate);
  const amount = figures.some((each) => each.amount);

  const hasFigure = quantity !== undefined || rate || amount;
  const hasUnit = ((hasFigure || written !== '') && couldBeUnit(unit)) || isUnit(unit);
  const isCounted = quantity !== undefined && (hasUnit || rate);
  const isNamed = description !== '' || (written !== '' && !isTitle(written));
  const isMarked = () => [quantityCell, ...rateCells, ...amountCells].some(marksWork);
  // A supplier may send only refs and rates.
  const isBareRate = !table.fields.quantity && written !== '' && rateCells.some(isNumber);
  const isWork =
    isCounted || (isNamed && (hasUnit || quantity !== undefined || isMarked() || isBareRate));

  const words = isCounted && hasUnit ? [] : row.cells.map(cellText).filter(isWords);
  const namesTotal = () => {
    if (hasUnit)
      return !isCounted && !rate && (isTotalName(description) || saysCarried(description));
    // Some totals add up every column, quantities and rates too.
    if (isCounted && (written || !table.fields.unit)) return isTotalName(description || written);
    return words.some((text) => saysTotal(text) && (text === description || !marksWork(text)));
  };
  const hasTitleAsRef = !isWork && isTitle(written) && (!description || !hasFigure);
  const label =
    description && !hasTitleAsRef
      ? description
      : withoutRemarks([...new Set(words)], table, row).join(' ');
  const isOneSum =
    !hasUnit ||
    isPercentage(quantityCell) ||
    rateCells.some(isPercentage) ||
    ((quantity ?? 1) === 1 && isLumpSumUnit(unit));
  const money = figures.map((each) => moneyIn(table, row, each, quantity ?? Number(isOneSum)));
  const last = row.cells.at(-1);
  const isTotal =
    namesTotal() || (!isWork && (rate || amount) && (isSummaryName(label) || addsOptions(label)));
  // A rate that is marked "rate only" has a worth to show only if the row is an option.
  const isOption = () => mentionsOption(wordsOf(label));
  const isStruck = (column?: Column) => !!column && !!row.struck?.includes(column.index);
  return {
    table,
    row,
    ref: hasTitleAsRef ? '' : written,
    description,
    label,
    form: isWork ? 'work' : rate || amount ? 'sum' : 'text',
    hasUnit: hasUnit || (!table.fields.unit && isCounted && !isTotal && quantity !== 1),
    isMeasured: hasUnit && isMeasure(unit),
    isOneSum:
      isOneSum &&
      (hasUnit || !isCounted || quantity === 1 || unit === '%' || row.cells.some(isPercentage)),
    saysTotal: isTotal,
    worths: money.map(({ worth, isRateOnly }) => (isRateOnly && !isOption() ? 0 : worth)),
    unitsPerRate: money.some(({ per }) => per > 1) ? money.map(({ per }) => per) : undefined,
    rounding: money.reduce((most, { rounding }) => Math.max(most, rounding), 0),
    percents: money.some(({ percent }) => percent)
      ? money.map(({ percent }) => percent)
      : undefined,
    share: isOneSum && hasFigure ? shareIn(table, row) : undefined,
    lacksAmount: !amount && money.some(({ lacksAmount }) => lacksAmount),
    hasWordsForAmount:
      !amount &&
      amountCells.some((cell) => /\p{L}{3}/u.test(cellText(cell)) && !isErrorText(cellText(cell))),
    isBroken:
      !isWork &&
      !hasFigure &&
      !isTotal &&
      label !== '' &&
      [...rateCells, ...amountCells].map(cellText).some(isErrorText),
    remarks: typeof last === 'string' && last !== description && isWords(last) ? last : '',
    isStruck:
      !!row.struck &&
      (isStruck(table.fields.description) ||
        (prices.every(
          (columns, party) => !money[party]?.worth || isStruck(columns.amount ?? columns.rate),
        ) &&
          (rate || amount))),
    isHidden: false,
    isFarOff: false,
  };
}

export function readLines(table: Table, prices: PriceColumns[]): PricedTable {
  const { body, sheet } = table.grid;
  if (body.length > IMPORT_LIMITS.billRows) {
    throw tooLarge(`A bill can have at most ${IMPORT_LIMITS.billRows.toLocaleString('en')} rows.`);
  }
  if (!table.isSummary) table.requireCurrency(prices);
  const hidden = new Set(sheet.hiddenRows);
  const hasAmounts = prices.some(({ amount }) => amount && hasFigures(amount));
  const lines: Line[] = [];
  table.eachRow((row) => {
    const line = readLine(table, row, prices);
    line.lacksAmount &&= hasAmounts;
    line.isHidden = hidden.has(row.number);
    line.isFarOff = row.number - (lines.at(-1)?.row.number ?? row.number) > WIDEST_GAP;
    lines.push(line);
  });
  // A formula that is filled down a column fails beside each heading.
  for (const line of lines.slice(0, lines.findLastIndex(({ hasUnit }) => hasUnit) + 1)) {
    line.isBroken &&= !line.row.cells.some((cell) => cell === UNCALCULATED || cell === '#VALUE!');
  }
  return { table, prices, lines: joinWrapped(lines) };
}
