import { IMPORT_FIELD_NAMES, type ImportField } from '@quoin/contract/imports';
import Big from 'big.js';

import { isNumber, parseNumber } from '../cells/numbers';
import { cellText, folded, isErrorText, plainNumber } from '../cells/text';
import { type Cell, type Row, UNCALCULATED } from '../files/sheet';
import { type Findings, SKIPPED } from '../findings';
import type { Fields } from '../layout/columnPicker';
import type { Column, Grid } from '../layout/grid';
import { earlierTable, isHeaderRow } from '../layout/header';
import { meaningsOf } from '../layout/headings';
import { TEXT_LIMITS } from '../limits';
import { eachPaced } from '../pacing';
import { quoted, unreadable } from '../refusals';
import type { Place } from '../types';

const NUMBER_RULES = {
  quantity: { places: 6, digits: 12 },
  rate: { places: 4, digits: 14 },
  amount: { places: 6, digits: 16 },
};
export type NumberField = keyof typeof NUMBER_RULES;

const MARK_NAMES = { '.': 'point', ',': 'comma' };

export function cellIn(row: Row, column: Column | undefined): Cell {
  return column && row.cells[column.index];
}

/** A grid whose columns are known: gives its rows, and their cells as checked values. */
export class Table {
  private lastRef = '';

  constructor(
    readonly grid: Grid,
    readonly fields: Fields,
    readonly findings: Findings,
  ) {
    findings.tableRead(grid, fields);
    for (const row of earlierTable(grid)) findings.skip(this.place(row), SKIPPED.earlierTable);
  }

  /** Visits the rows under the header, apart from repeats of the header itself. */
  eachRow(visit: (row: Row) => void): Promise<void> {
    return eachPaced(this.grid.body, (row, index) => {
      this.refuseExtraFields(row, this.grid.body[index + 1] ?? this.grid.body[index - 1]);
      if (!this.repeatsHeader(row)) visit(row);
    });
  }

  place(row: Row): Place {
    return { sheet: this.grid.sheet.name, row: row.number };
  }

  refusal(row: Row, column: Column | undefined, cause: string) {
    return unreadable(cause, { ...this.place(row), column: column?.label });
  }

  text(row: Row, field: ImportField): string {
    return cellText(cellIn(row, this.fields[field]));
  }

  /** A ref or code. Call it for each row in turn: the number 2.1, straight after 2.9, is 2.10. */
  identifier(row: Row, field: 'ref' | 'code'): string {
    const cell = cellIn(row, this.fields[field]);
    let text = cellText(cell).slice(0, TEXT_LIMITS[field] + 1);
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
    if (text.length <= limit) return text;
    throw this.refusal(
      row,
      this.fields[field],
      `the ${field} has more than ${limit.toLocaleString('en')} characters.`,
    );
  }

  /** The cell's number, or undefined where it holds anything else. */
  number(row: Row, field: NumberField, column: Column | undefined): string | undefined {
    const cell = cellIn(row, column);
    if (cell === undefined || (typeof cell === 'object' && cell.format.isDate)) return undefined;
    const value =
      typeof cell === 'string'
        ? parseNumber(cell, this.findings.decimal)
        : plainNumber(typeof cell === 'number' ? cell : cell.value);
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
    const cell = cellIn(row, column);
    const text = cellText(cell);
    let cause = `${quoted(text)} is not a number.`;
    if (isErrorText(text)) cause = errorCause(text);
    if (typeof cell === 'object')
      cause = `the cell holds a date, ${text}, where a number should be.`;
    if (isNumber(cell)) {
      cause = `${quoted(text)} does not fit the decimal ${MARK_NAMES[this.findings.decimal]} that the file is read with. Write all its numbers one way.`;
    }
    return this.refusal(row, column, cause);
  }

  /** An unquoted separator, as in 1,250.00, would move every cell after it along by one. */
  private refuseExtraFields(row: Row, neighbour: Row | undefined) {
    const expected = this.grid.header.fields ?? Infinity;
    if ((row.fields ?? 0) <= expected) return;
    const splitsNumber = () => /\t\D{0,4}\d{1,3}\t\d[\d.]*\t/.test(`${row.cells.join('\t')}\t`);
    if (row.cells.length > expected || (row.fields !== neighbour?.fields && splitsNumber())) {
      const cause = `it has ${row.fields} cells, but the header has ${expected}. Put quotation marks round any cell that holds the separator.`;
      throw this.refusal(row, undefined, cause);
    }
  }

  private repeatsHeader(row: Row): boolean {
    const { quantity, rate, amount } = this.fields;
    if ([rate, quantity, amount].some((column) => isNumber(cellIn(row, column)))) return false;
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
