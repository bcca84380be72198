import { IMPORT_LIMITS } from '../../limits';
import { mergeSpreader } from '../mergedCells';
import { numberCell } from '../numberFormat';
import type { RowMaker } from '../rowLimiter';
import { type Cell, type Row, type Sheet, UNCALCULATED } from '../sheet';
import { columnIndex, parseRange } from './addresses';
import type { ReadPart } from './archive';
import { ValueText, workbookText } from './strings';
import type { CellStyle } from './styles';
import { type Attributes, isTrue } from './xml';

export interface Workbook {
  readPart: ReadPart;
  strings: (string | undefined)[];
  styles: CellStyle[];
  startsIn1904: boolean;
  makeRow: RowMaker;
}

function cellValue(
  raw: string,
  type: string | undefined,
  style: CellStyle | undefined,
  book: Workbook,
): Cell {
  if (type === 's') return book.strings[Number(raw)];
  if (type === 'b') return raw === '1' ? 'TRUE' : 'FALSE';
  const value = type === undefined || type === 'n' ? Number(raw) : NaN;
  if (!Number.isFinite(value)) return workbookText(raw);
  return numberCell(value, style?.format, book.startsIn1904);
}

export async function readWorksheet(book: Workbook, name: string, part: string): Promise<Sheet> {
  const rows: Row[] = [];
  const hiddenRows: number[] = [];
  const valueText = new ValueText();
  let row: Attributes = {};
  let cell: Attributes = {};
  let cells: Cell[] = [];
  let struck: number[] | undefined;
  let number = 0;
  let column = -1;
  let hasFormula = false;
  let spreadMerge: ReturnType<typeof mergeSpreader> | undefined;

  function endCell() {
    const raw = valueText.take();
    // A formula whose result is empty text is typed as text; one never worked out is not.
    const blank = hasFormula && cell.t !== 'str' ? UNCALCULATED : undefined;
    const style = book.styles[cell.s ? Number(cell.s) : 0];
    const value = raw === '' ? blank : cellValue(raw, cell.t, style, book);
    if (value === undefined) return;
    // One place stands for all those that are too far off to be read.
    cells[Math.min(column, IMPORT_LIMITS.columns)] = value;
    if (style?.isStruck) (struck ??= []).push(column);
  }

  function endRow() {
    const made = book.makeRow(number, cells);
    if (made) rows.push(struck ? { ...made, struck } : made);
    if (made && isTrue(row.hidden)) hiddenRows.push(number);
    cells = [];
    struck = undefined;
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
        spreadMerge(parseRange(attributes().ref ?? ''));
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
