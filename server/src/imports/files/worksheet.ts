import type { Attributes, ReadPart } from './archive';
import { type Cell, type Row, type Sheet, UNCALCULATED } from './sheet';
import { type NumberFormats, workbookText } from './workbookParts';
import { IMPORT_LIMITS } from '../limits';

const DAYS_FROM_1900_TO_1904 = 1462;

export interface Workbook {
  readPart: ReadPart;
  strings: (string | undefined)[];
  formats: NumberFormats;
  startsIn1904: boolean;
  count: (width: number) => void;
}

/** 0 for A7, 27 for AB7. */
function columnIndex(address: string): number {
  let index = 0;
  for (let at = 0; at < 3 && address.charCodeAt(at) > 64; at++) {
    index = index * 26 + address.charCodeAt(at) - 64;
  }
  return index - 1;
}

function cellValue(raw: string, { t: type, s: style }: Attributes, book: Workbook): Cell {
  if (type === 's') return book.strings[Number(raw)];
  if (type === 'b') return raw === '1' ? 'TRUE' : 'FALSE';
  const value = type === undefined || type === 'n' ? Number(raw) : NaN;
  if (!Number.isFinite(value)) return workbookText(raw);
  const format = book.formats[Number(style ?? 0)];
  if (!format) return value;
  const shift = format.isDate && book.startsIn1904 ? DAYS_FROM_1900_TO_1904 : 0;
  return { value: value + shift, format };
}

/**
 * Text merged down over several priced rows, such as a category, belongs to each of them. A row
 * with no figure of its own is only the second line of a tall item, and gets nothing.
 */
function spreadDown(range: string, rowsByNumber: (Row | undefined)[]): number {
  const [, top, bottom] = /^[A-Z]+(\d+):[A-Z]+(\d+)$/.exec(range) ?? [];
  const column = columnIndex(range);
  const text = rowsByNumber[Number(top)]?.cells[column];
  if (typeof text !== 'string') return 0;
  const covered = rowsByNumber.slice(Number(top) + 1, Number(bottom) + 1);
  for (const row of covered) {
    if (row?.cells.some((cell) => cell !== undefined && typeof cell !== 'string')) {
      row.cells[column] = text;
    }
  }
  return covered.length;
}

export async function readWorksheet(book: Workbook, name: string, part: string): Promise<Sheet> {
  const sheet = { name, rows: [] as Row[], hiddenRows: [] as number[] };
  const rowsByNumber: (Row | undefined)[] = [];
  let row: Attributes = {};
  let cell: Attributes = {};
  let cells: Cell[] = [];
  let number = 0;
  let column = -1;
  let raw = '';
  let inValue = false;
  let hasFormula = false;
  let mergedCells = 0;

  function endCell() {
    // A formula whose result is empty text is typed as text; one never worked out is not.
    const blank = hasFormula && cell.t !== 'str' ? UNCALCULATED : undefined;
    const value = raw === '' ? blank : cellValue(raw, cell, book);
    if (value !== undefined) cells[column] = value;
  }

  function endRow() {
    if (cells.length === 0) return;
    book.count(cells.length);
    // The copy has none of the spare room that a growing array keeps.
    sheet.rows.push((rowsByNumber[number] = { number, cells: cells.slice() }));
    if (row.hidden === '1' || row.hidden === 'true') sheet.hiddenRows.push(number);
    cells = [];
  }

  await book.readPart(part, {
    open(element, attributes) {
      inValue = element === 'v' || element === 't';
      if (element === 'c') {
        cell = attributes();
        column = cell.r ? columnIndex(cell.r) : column + 1;
        raw = '';
        hasFormula = false;
      } else if (element === 'f') {
        hasFormula = true;
      } else if (element === 'row') {
        row = attributes();
        number = Number(row.r) || number + 1;
        column = -1;
        if (number > IMPORT_LIMITS.cells) throw new Error('A row lies past the end of any sheet.');
      } else if (element === 'mergeCell') {
        mergedCells += spreadDown(attributes().ref ?? '', rowsByNumber);
        if (mergedCells > IMPORT_LIMITS.cells) throw new Error('Merged cells overlap.');
      }
    },
    text(text) {
      if (inValue) raw += text;
    },
    close(element) {
      inValue = false;
      if (element === 'c') endCell();
      else if (element === 'row') endRow();
    },
  });
  return sheet;
}
