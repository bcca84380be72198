import { isNumber, roughNumber } from '../cells/numbers';
import { cellText, isErrorText } from '../cells/text';
import {
  isLumpSumUnit,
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
import { cellIn, type Table } from './table';

/** One party's prices. */
export interface PriceColumns {
  rate?: Column;
  amount?: Column;
}

/** A row of a bill at first sight: enough to tell items from headings and totals. */
export interface Line {
  row: Row;
  ref: string;
  description: string;
  /** The description, or else the words that stand elsewhere in the row. */
  label: string;
  /** `work` is measured or marked as work; `sum` has only a sum of money; `text` has neither. */
  form: 'work' | 'sum' | 'text';
  hasUnit: boolean;
  saysTotal: boolean;
  /** Roughly what the row comes to. */
  worth: number;
}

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

function readLine(table: Table, row: Row, prices: PriceColumns[]): Line {
  const description = table.text(row, 'description');
  const unit = table.text(row, 'unit');
  const written = table.identifier(row, 'ref');
  const quantityCell = cellIn(row, table.fields.quantity);
  const rateCells = prices.map(({ rate }) => cellIn(row, rate));
  const amountCells = prices.map(({ amount }) => cellIn(row, amount));
  const quantity = roughNumber(quantityCell);
  const rate = roughNumber(rateCells.find(roughNumber));
  const amount = roughNumber(amountCells.find(roughNumber));

  const hasFigure = quantity !== undefined || !!rate || !!amount;
  const couldBeUnit =
    (hasFigure || written !== '') && /\p{L}/u.test(unit) && !saysNothing(unit) && !saysTotal(unit);
  const hasUnit = couldBeUnit || isUnit(unit);
  const isMeasured = quantity !== undefined && (hasUnit || !!rate);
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
  return {
    row,
    ref: hasTitleAsRef ? '' : written,
    description,
    label,
    form: isWork ? 'work' : rate || amount ? 'sum' : 'text',
    hasUnit,
    saysTotal: namesTotal(),
    worth: amount ?? (rate ?? 0) * (quantity ?? 1),
  };
}

export async function readLines(table: Table, prices: PriceColumns[]): Promise<Line[]> {
  // Sums are checked against one party's prices, so one who has some comes first.
  const isPriced = ({ rate, amount }: PriceColumns) =>
    Number([rate, amount].some((column) => column && hasFigures(column)));
  const ordered = prices.toSorted((a, b) => isPriced(b) - isPriced(a));
  const lines: Line[] = [];
  await table.eachRow((row) => lines.push(readLine(table, row, ordered)));
  return lines;
}
