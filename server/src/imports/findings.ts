import type {
  DecimalMark,
  ImportReading,
  ImportReport,
  ListedRow,
  SkippedRow,
} from '@quoin/contract/imports';

import { type ApiError, tooLarge } from '../http/errors';
import { toAmount } from '../money';
import { type Balance, refuseUnacceptedDifference } from './difference';
import { signsOf } from './cells/currency';
import { isNumber, roughNumber } from './cells/numbers';
import { cellText, plainNumber } from './cells/text';
import type { SheetsOfFile } from './files/sheet';
import type { Fields } from './layout/columnPicker';
import type { Grid } from './layout/grid';
import { earlierTable } from './layout/header';
import { COUNTED_ROWS_LISTED, IMPORT_LIMITS } from './limits';
import { SKIPPED } from './reasons';
import { offerToLeaveOut, quotedList, shortened, spotName, unreadable } from './refusals';
import { RowChoices, rowKey } from './rowChoices';
import type { Place, ReadOptions } from './types';

const LONGEST_LISTED = 200;

/** `amounts` has one for each party that gives the row any. */
export function listed(
  { sheet, row }: Place,
  text: string,
  amounts: (string | number)[],
): ListedRow {
  const sorted = amounts.toSorted((a, b) => Number(a) - Number(b));
  const [amount = null, highest] = [...new Set([sorted[0], sorted.at(-1)])].map((each) =>
    each === undefined ? undefined : toAmount(typeof each === 'number' ? plainNumber(each) : each),
  );
  const description = shortened(text, LONGEST_LISTED);
  return { sheet, row, description, amount, ...(highest && highest !== amount && { highest }) };
}

/** What one import goes by, and what its report will say, as the file is read. */
export class Findings {
  decimal: DecimalMark = '.';
  readonly choices: RowChoices;
  readonly isOwnCurrency: (sign: string) => boolean;
  private readonly tables: ImportReading['tables'] = [];
  private readonly counted: ListedRow[] = [];
  private readonly skipped: SkippedRow[] = [];
  private readonly notes = new Map<string, { first?: Place; count: number }>();
  private readonly errors: { places: Place[]; first?: ApiError } = { places: [] };
  private characters = 0;

  constructor(
    readonly options: ReadOptions,
    private readonly file: SheetsOfFile,
    private readonly mostCharacters: number = IMPORT_LIMITS.characters,
  ) {
    if (file.note) this.note(file.note);
    this.choices = new RowChoices(options.rows);
    this.isOwnCurrency = signsOf(options.currency);
  }

  count(place: Place, description: string, amounts: () => string[]): void {
    if (this.counted.length < COUNTED_ROWS_LISTED)
      this.counted.push(listed(place, description, amounts()));
  }

  skip(place: Place, reason: string, description: string, amounts: (string | number)[] = []): void {
    this.skipped.push({ ...listed(place, description, amounts), reason });
  }

  /** The same note on many rows is given once, with the first of them. */
  note(text: string, place?: Place): void {
    const { first = place, count = 0 } = this.notes.get(text) ?? {};
    this.notes.set(text, { first, count: count + 1 });
  }

  /** Reading goes on past an error cell, so that one refusal can offer to leave out all such rows. */
  errorIn(place: Place, refusal: ApiError): void {
    this.errors.first ??= refusal;
    this.errors.places.push(place);
  }

  /** A small file can hold much text, where each of many rows repeats one long heading or cell. */
  keepText({ length }: string): void {
    if ((this.characters += length) <= this.mostCharacters) return;
    throw tooLarge(
      `The file's rows hold more than ${this.mostCharacters.toLocaleString('en')} characters. Split it, or shorten its descriptions.`,
    );
  }

  tablesRead(tables: { grid: Grid; fields: Fields; isSummary: boolean }[]): void {
    const isRead = (name: string | null, asSummary = false) =>
      tables.some(({ grid, isSummary }) => grid.sheet.name === name && (isSummary || !asSummary));
    const unread = this.file.names.filter((name) => !isRead(name));
    if (unread.length > 0) this.note(`Sheets not read: ${quotedList(unread)}`);
    for (const { grid, fields } of tables.filter(({ isSummary }) => !isSummary)) {
      this.tableRead(grid, fields);
      if (!isRead(grid.sheet.name, true)) this.skipEarlierTable(grid);
    }
  }

  /** Refuses a file that gave nothing, which could only empty what is there, or that does not add up. */
  report(imported: number, balance: Balance): ImportReport {
    const { tables, decimal, counted, errors } = this;
    const { names: sheets, codePage } = this.file;
    if (errors.first)
      throw offerToLeaveOut(errors.first, errors.places.map(rowKey), this.choices.given);
    const order = new Map<string | null, number>(sheets.map((name, index) => [name, index]));
    const skipped = this.skipped.sort(
      (a, b) => (order.get(a.sheet) ?? 0) - (order.get(b.sheet) ?? 0) || a.row - b.row,
    );
    if (imported === 0) {
      const [first] = skipped;
      const example = first ? ` Row ${first.row} was skipped: ${first.reason}` : '';
      throw unreadable(`The file has no items under its header.${example}`);
    }
    refuseUnacceptedDifference(balance, this.options);
    const notes = [...this.notes].map(([text, { first, count }]) => {
      const others = count > 1 ? `, and ${(count - 1).toLocaleString('en')} more` : '';
      return first ? `${text} (${spotName(first)}${others}).` : `${text}.`;
    });
    return {
      imported,
      ...balance,
      counted,
      skipped,
      reading: { tables, sheets, decimal, ...(codePage && { codePage }), notes },
    };
  }

  private tableRead({ sheet, header, columns, parts, body }: Grid, fields: Fields): void {
    const { name, hiddenRows = [], garbledRows = [] } = sheet;
    this.tables.push({
      sheet: name,
      headerRow: header.number,
      columns: Object.fromEntries(
        Object.entries(fields).map(([field, { label }]) => [field, label]),
      ),
      headings: [...columns, ...parts].map(({ label }) => label),
    });
    for (const row of hiddenRows.filter((number) => number > header.number)) {
      this.note('Hidden rows were read like the others', { sheet: name, row });
    }
    for (const { number: row } of body.filter(({ isCut }) => isCut)) {
      this.note(`Cells past column ${IMPORT_LIMITS.columns} were not read`, { sheet: name, row });
    }
    for (const row of garbledRows) {
      this.note('A character that could not be read is shown as \ufffd', { sheet: name, row });
    }
  }

  private skipEarlierTable(grid: Grid): void {
    for (const { number: row, cells } of earlierTable(grid)) {
      const figure = roughNumber(cells.findLast(isNumber));
      const words = cells.filter((cell) => cell && !isNumber(cell)).map(cellText);
      if (figure === undefined) continue;
      this.skip({ sheet: grid.sheet.name, row }, SKIPPED.earlierTable, words.join(' '), [figure]);
    }
  }
}
