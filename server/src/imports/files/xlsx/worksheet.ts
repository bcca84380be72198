import { IMPORT_LIMITS } from '../../limits';
import { type Cell, type Row, type Sheet, UNCALCULATED } from '../sheet';
import { columnIndex } from './addresses';
import type { ReadPart } from './archive';
import { mergeSpreader } from './mergedCells';
import type { NumberFormats } from './numberFormats';
import { ValueText, workbookText } from './strings';
import { type Attributes, isTrue } from './xml';

const DAYS_FROM_1900_TO_1904 = 1462;

export interface Workbook {
  readPart: ReadPart;
  strings: (string | undefined)[];
  formats: NumberFormats;
  startsIn1904: boolean;
  count: (width: number) => void;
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

export async function readWorksheet(book: Workbook, name: string, part: string): Promise<Sheet> {
  const rows: Row[] = [];
  const hiddenRows: number[] = [];
  const valueText = new ValueText();
  let row: Attributes = {};
  let cell: Attributes = {};
  let cells: Cell[] = [];
  let number = 0;
  let column = -1;
  let hasFormula = false;
  let spreadMerge: ReturnType<typeof mergeSpreader> | undefined;

  function endCell() {
    const raw = valueText.take();
    // A formula whose result is empty text is typed as text; one never worked out is not.
    const blank = hasFormula && cell.t !== 'str' ? UNCALCULATED : undefined;
    const value = raw === '' ? blank : cellValue(raw, cell, book);
    if (value !== undefined) cells[column] = value;
  }

  function endRow() {
    if (cells.length === 0) return;
    book.count(cells.length);
    // The copy has none of the spare room that a growing array keeps.
    rows.push({ number, cells: cells.slice() });
    if (isTrue(row.hidden)) hiddenRows.push(number);
    cells = [];
  }

  await book.readPart(part, {
    open(element, attributes) {
      valueText.open(element);
      if (element === 'c') {
        cell = attributes();
        column = cell.r ? columnIndex(cell.r) : column + 1;
        hasFormula = false;
      } else if (element === 'f') {
        hasFormula = true;
      } else if (element === 'row') {
        row = attributes();
        number = Number(row.r) || number + 1;
        column = -1;
        if (number > IMPORT_LIMITS.cells) throw new Error('A row lies past the end of any sheet.');
      } else if (element === 'mergeCell') {
        // A sheet lists its merged cells after all its rows.
        spreadMerge ??= mergeSpreader(rows);
        spreadMerge(attributes().ref ?? '');
      }
    },
    text: (text) => valueText.text(text),
    close(element) {
      valueText.close(element);
      if (element === 'c') endCell();
      else if (element === 'row') endRow();
    },
  });
  return { name, rows, hiddenRows };
}
