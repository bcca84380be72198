import { IMPORT_FIELD_NAMES, type ImportField } from '@quoin/contract/imports';
import Big from 'big.js';

import { currencyOfCell, currencyOfHeading, currencyOfTitle } from '../cells/currency';
import { hoursIn, isNumber, numberShown, parseNumber, roughNumberWith } from '../cells/numbers';
import { perSaid } from '../cells/per';
import { cellText, folded, isErrorText, oneOf, plainNumber, shownText } from '../cells/text';
import { isRemark, standsForEmpty } from '../cells/words';
import { type Cell, type Row, UNCALCULATED } from '../files/sheet';
import type { Findings } from '../findings';
import type { Fields } from '../layout/columnPicker';
import { hasFigures } from '../layout/contents';
import { type Column, columnsFor, type Grid } from '../layout/grid';
import { isHeaderRow } from '../layout/header';
import { meaningsOf } from '../layout/headings';
import { TEXT_LIMITS } from '../limits';
import { quoted, unreadable } from '../refusals';
import type { Place } from '../types';

const NUMBER_RULES = {
  quantity: { places: 6, digits: 12 },
  rate: { places: 4, digits: 14 },
  amount: { places: 6, digits: 16 },
};
export type NumberField = keyof typeof NUMBER_RULES;

/** One party's prices. */
export interface PriceColumns {
  rate?: Column;
  amount?: Column;
}

const headsCurrency = oneOf('currency, curr, ccy, währung, devise, moneda, moeda, valuta');

const MARK_NAMES = { '.': 'point', ',': 'comma' };

/** A grid whose columns are known: gives its rows, and their cells as checked values. */
export class Table {
  private lastRef = '';

  private readonly currencyColumn?: Column;
  /** Some programs save 0 as every formula's result. */
  private readonly unworkedAmounts: Column[];

  constructor(
    readonly grid: Grid,
    readonly fields: Fields,
    readonly findings: Findings,
    /** It sums up other tables, and may add to them. */
    readonly isSummary = false,
  ) {
    this.unworkedAmounts = columnsFor(grid, 'amount').filter((column) => !hasFigures(column));
    this.currencyColumn = grid.columns.find(({ heading }) => headsCurrency(heading));
  }

  /** Visits the rows under the header, apart from repeats of the header itself. */
  eachRow(visit: (row: Row) => void): void {
    this.grid.body.forEach((row, index, body) => {
      this.refuseExtraFields(row, body[index + 1] ?? body[index - 1]);
      if (!this.repeatsHeader(row)) visit(row);
    });
  }

  /** A column's cell. For the parts of a price it is their sum, or the part that cannot be added. */
  cell(row: Row, column: Column | undefined): Cell {
    if (!column) return undefined;
    const own = row.cells[column.index];
    if (this.unworkedAmounts.includes(column) && this.rough(own) === 0) return undefined;
    if (!column.addends) return own;
    let sum: Big | undefined;
    let words: Cell;
    for (const part of column.addends) {
      const cell = row.cells[part.index];
      const [value, text] = [this.decimal(cell), cellText(cell)];
      if (value) sum = Big(value).plus(sum ?? 0);
      else if (standsForEmpty(text) || isRemark(text)) words ??= cell;
      else return cell;
    }
    return sum?.toNumber() ?? words;
  }

  /** A cell's size, to check sums by. Never for money that is stored. */
  rough(cell: Cell): number | undefined {
    const { decimal } = this.findings;
    if (typeof cell !== 'string') return roughNumberWith(decimal, cell);
    return (
      roughNumberWith(decimal, cell) ??
      hoursIn(cell) ??
      roughNumberWith(decimal, perSaid(cell)?.before)
    );
  }

  /** Refuses prices that a heading or a title puts in another currency. Cells are checked as they are read. */
  requireCurrency(prices: PriceColumns[]): void {
    const { titles, header } = this.grid;
    const columns = prices
      .flatMap(({ rate, amount }) => [rate ?? [], amount ?? []].flat())
      .filter(hasFigures);
    for (const column of columns) {
      for (const text of [column.owner ?? '', column.heading, column.label]) {
        this.requireSign(currencyOfHeading(text), header, column);
      }
    }
    if (columns.every(({ label }) => currencyOfHeading(label))) return;
    for (const title of titles) {
      this.requireSign(currencyOfTitle(title.cells.map(cellText).filter(Boolean).join(' ')), title);
    }
  }

  place(row: Row): Place {
    return { sheet: this.grid.sheet.name, row: row.number };
  }

  refusal(row: Row, column: Column | undefined, cause: string) {
    return unreadable(cause, { ...this.place(row), column: column?.label });
  }

  text(row: Row, field: ImportField): string {
    return cellText(this.cell(row, this.fields[field]));
  }

  /** A ref or code. Call it for each row in turn: the number 2.1, straight after 2.9, is 2.10. */
  identifier(row: Row, field: 'ref' | 'code'): string {
    const cell = this.cell(row, this.fields[field]);
    let text = shownText(cell).slice(0, TEXT_LIMITS[field] + 1);
    if (field === 'ref' && isErrorText(text)) {
      this.findings.note('A ref that holds an error was read as empty', this.place(row));
      return '';
    }
    if (typeof cell === 'number' && /\.\d$/.test(text)) {
      const [whole, last] = this.lastRef.split('.');
      if (`${text}0` === `${whole}.${Number(last) + 1}`) text += '0';
    }
    if (/^\d/.test(text)) this.lastRef = text;
    return text;
  }

  /** Text that is fit to store. */
  checked(row: Row, field: keyof typeof TEXT_LIMITS, text: string): string {
    const limit = TEXT_LIMITS[field];
    if (isErrorText(text)) throw this.refusal(row, this.fields[field], errorCause(text));
    this.findings.keepText(text);
    if (text.length <= limit) return text;
    throw this.refusal(
      row,
      this.fields[field],
      `the ${field} has more than ${limit.toLocaleString('en')} characters.`,
    );
  }

  /** The cell's number, or undefined where it holds anything else. */
  number(row: Row, field: NumberField, column: Column | undefined): string | undefined {
    const cell = this.cell(row, column);
    if (cell === undefined) return undefined;
    const hours = field === 'quantity' ? hoursIn(cell) : undefined;
    const value =
      this.decimal(hours ?? cell) ??
      (field === 'rate' ? this.decimal(perSaid(cellText(cell))?.before) : undefined);
    if (value && value !== '0' && field !== 'quantity') {
      if (typeof cell === 'object' && cell.format.kind === 'hours') return undefined;
      const own = column?.addends ?? [column];
      for (const each of this.currencyColumn ? [...own, this.currencyColumn] : own) {
        this.requireSign(currencyOfCell(this.cell(row, each)), row, each);
      }
    }
    return value && this.bounded(row, field, column, value);
  }

  /** The value within the digits that its field keeps. */
  bounded(row: Row, field: NumberField, column: Column | undefined, value: string): string {
    const { places, digits } = NUMBER_RULES[field];
    const point = value.indexOf('.');
    if (point >= 0 && value.length - point - 1 > places) {
      const rounded = Big(value).round(places, Big.roundHalfUp);
      if (rounded.minus(value).abs().gt('1e-8')) {
        this.findings.note(`The ${field} was rounded to ${places} decimals`, this.place(row));
      }
      return this.bounded(row, field, column, rounded.toFixed());
    }
    if ((point < 0 ? value.length : point) <= digits + Number(value.startsWith('-'))) return value;
    throw this.refusal(row, column, `the ${field} has more than ${digits} digits.`);
  }

  /** The refusal for a cell that should have held a number. */
  notANumber(row: Row, column: Column | undefined) {
    const cell = this.cell(row, column);
    const text = cellText(cell);
    let cause = `${quoted(text)} is not a number.`;
    if (isErrorText(text)) cause = errorCause(text);
    if (typeof cell === 'object') {
      cause = `the cell holds a ${cell.format.kind === 'date' ? 'date' : 'time'}, ${text}, where a number should be.`;
    } else if (isNumber(cell)) {
      cause = `${quoted(text)} does not fit the decimal ${MARK_NAMES[this.findings.decimal]} that the file is read with. Write all its numbers one way.`;
    }
    return this.refusal(row, column, cause);
  }

  private decimal(cell: Cell): string | undefined {
    if (typeof cell === 'string') return parseNumber(cell, this.findings.decimal);
    const value = typeof cell === 'object' ? numberShown(cell) : cell;
    return value === undefined ? undefined : plainNumber(value);
  }

  private requireSign(sign: string | undefined, row: Row, column?: Column) {
    if (!sign || this.findings.isOwnCurrency(sign)) return;
    const { currency } = this.findings.options;
    throw this.refusal(
      row,
      column,
      `the prices are in ${sign}, and must be in ${currency}. Convert them, or correct the sign.`,
    );
  }

  /** An unquoted separator, as in 1,250.00, would move every cell after it along by one. */
  private refuseExtraFields(row: Row, neighbour: Row | undefined) {
    const expected = this.grid.header.fields ?? Infinity;
    if ((row.fields ?? 0) <= expected) return;
    const splitsNumber = () => /\t\D{0,4}\d{1,3}\t\d[\d.]*\t/.test(`${row.cells.join('\t')}\t`);
    const spills = row.cells.slice(expected, expected + 2).some((cell) => cell !== undefined);
    if (!spills && (row.isCut || row.cells.length > expected)) return;
    if (spills || (row.fields !== neighbour?.fields && splitsNumber())) {
      const cause = `it has ${row.fields} cells, but the header has ${expected}. Put quotation marks round any cell that holds the separator.`;
      throw this.refusal(row, undefined, cause);
    }
  }

  private repeatsHeader(row: Row): boolean {
    const { quantity, rate, amount } = this.fields;
    if ([rate, quantity, amount].some((column) => isNumber(this.cell(row, column)))) return false;
    const used = (Object.entries(this.fields) as [ImportField, Column][]).filter(([field]) =>
      this.text(row, field),
    );
    const others = used.filter(([field, column]) => {
      const text = this.text(row, field);
      return (
        !meaningsOf(text)[field] && !column.parts.some((part) => folded(part) === folded(text))
      );
    });
    const [moved] =
      others.find(([field]) => Object.keys(meaningsOf(this.text(row, field))).length > 0) ?? [];
    if (moved && others.length > 1 && isHeaderRow(row) && this.text(row, 'rate')) {
      const cause = `a second table starts here, with its ${IMPORT_FIELD_NAMES[moved]} in another column. Put it on a sheet of its own.`;
      throw this.refusal(row, undefined, cause);
    }
    return used.length > 1 && used.length - others.length > Math.max(1, others.length);
  }
}

function errorCause(text: string): string {
  return text === UNCALCULATED
    ? 'the formula was saved without its result. Open the workbook in a spreadsheet program and save it again.'
    : `the cell holds the error ${text}.`;
}
