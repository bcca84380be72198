import { tooLarge } from '../../http/errors';
import { mentionsOption, wordsOf } from '../cells/wording';
import { isNumber, isPercentage } from '../cells/numbers';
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
import type { Cell, Row } from '../files/sheet';
import { hasFigures } from '../layout/contents';
import type { Column } from '../layout/grid';
import { IMPORT_LIMITS } from '../limits';
import type { Line, PricedTable } from './line';
import type { PriceColumns, Table } from './table';
import { joinWrapped } from './wrapped';

/** A figure with this many empty rows over it is no part of the table. */
const WIDEST_GAP = 100;

const marksWork = (cell: Cell) =>
  typeof cell === 'string' &&
  /\p{L}/u.test(cell) &&
  (saysIncluded(cell) || saysRateOnly(cell) || isLumpSumUnit(cell));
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

/** What words in place of a party's figures make of the row. */
export function kindSaid(table: Table, row: Row, { rate, amount }: PriceColumns) {
  const words = [table.fields.quantity, rate, amount]
    .map((column) => table.cell(row, column))
    .filter((cell): cell is string => typeof cell === 'string' && !/^\W*\d/.test(cell));
  if (words.some(saysIncluded)) return 'included';
  const isDescribedSo =
    table.cell(row, amount) === undefined &&
    /\brate only\W*$/i.test(table.text(row, 'description').slice(-20));
  return isDescribedSo || words.some(saysRateOnly) ? 'rateOnly' : undefined;
}

/** One party's money in a row. `quantity` is what a rate with no amount is multiplied by. */
function moneyIn(table: Table, row: Row, columns: PriceColumns, quantity: number) {
  const [rateCell, amountCell] = [table.cell(row, columns.rate), table.cell(row, columns.amount)];
  const isShare = isPercentage(amountCell) || (isPercentage(rateCell) && quantity === 1);
  const amount = isPercentage(amountCell) ? undefined : table.rough(amountCell);
  if (isShare && !amount)
    return { worth: 0, rounding: 0.005, percent: table.rough(amountCell) || table.rough(rateCell) };

  const rate = table.rough(rateCell);
  const product = rate ? (rate * quantity) / table.per(row, columns) : 0;
  const isRateOnly = amount === undefined && product !== 0 && !!kindSaid(table, row, columns);
  const worth = amount ?? Math.round(product * 100) / 100;
  // The file's totals may add up the exact products, or amounts that are rounded to the cent or the unit.
  const gap = Math.abs(product - worth);
  const toUnit = Number.isInteger(worth) && gap < 1;
  const rounding =
    (toUnit ? gap : Math.min(gap, 0.005)) + Math.abs(worth - Math.round(worth * 100) / 100);
  return {
    worth,
    rounding,
    isRateOnly,
    lacksAmount: amount === undefined && product !== 0 && !!columns.amount,
  };
}

function shareIn(table: Table, { cells }: Row): number | undefined {
  const unit = table.fields.unit && cells[table.fields.unit.index];
  const texts =
    unit === '%'
      ? [...cells.map(cellText), `${cellText(cells[table.fields.quantity?.index ?? -1])}%`]
      : cells.map(cellText);
  const [, percent] = /(\d+(?:[.,]\d+)?) ?%/.exec(texts.join('|')) ?? [];
  return percent ? Number(percent.replace(',', '.')) / 100 : undefined;
}

function readLine(table: Table, row: Row, prices: PriceColumns[]): Line {
  const description = table.text(row, 'description');
  const unit = table.text(row, 'unit');
  const written = table.identifier(row, 'ref');
  const quantityCell = table.cell(row, table.fields.quantity);
  const rateCells = prices.map(({ rate }) => table.cell(row, rate));
  const amountCells = prices.map(({ amount }) => table.cell(row, amount));
  const quantity = table.rough(quantityCell);
  const rate = rateCells.some((cell) => table.rough(cell));
  const amount = amountCells.some((cell) => table.rough(cell));

  const hasFigure = quantity !== undefined || rate || amount;
  const couldBeUnit =
    (hasFigure || written !== '') && /\p{L}/u.test(unit) && !saysNothing(unit) && !saysTotal(unit);
  const hasUnit = couldBeUnit || isUnit(unit);
  const isMeasured = quantity !== undefined && (hasUnit || rate);
  const isNamed = description !== '' || (written !== '' && !isTitle(written));
  const isMarked = [quantityCell, ...rateCells, ...amountCells].some(marksWork);
  // A supplier may send only refs and rates.
  const isBareRate = !table.fields.quantity && written !== '' && rateCells.some(isNumber);
  const isWork =
    isMeasured || (isNamed && (hasUnit || quantity !== undefined || isMarked || isBareRate));

  const words = isMeasured && hasUnit ? [] : row.cells.map(cellText).filter(isWords);
  const namesTotal = () => {
    if (hasUnit)
      return !isMeasured && !rate && (isTotalName(description) || saysCarried(description));
    // Some totals add up every column, quantities and rates too.
    if (isMeasured && (written || !table.fields.unit)) return isTotalName(description || written);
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
  const money = prices.map((columns) => moneyIn(table, row, columns, quantity ?? Number(isOneSum)));
  const last = row.cells.at(-1);
  const isTotal = namesTotal() || (!isWork && amount && isSummaryName(label));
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
    hasUnit,
    isMeasured: hasUnit && isMeasure(unit),
    isOneSum:
      isOneSum &&
      (hasUnit || !isMeasured || quantity === 1 || unit === '%' || row.cells.some(isPercentage)),
    saysTotal: isTotal,
    worths: money.map(({ worth, isRateOnly }) => (isRateOnly && !isOption() ? 0 : worth)),
    rounding: Math.max(...money.map(({ rounding }) => rounding)),
    percents: money.some(({ percent }) => percent)
      ? money.map(({ percent }) => percent ?? 0)
      : undefined,
    share: isOneSum ? shareIn(table, row) : undefined,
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
  return { table, prices, lines: joinWrapped(lines) };
}
