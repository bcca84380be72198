import { readFile } from 'node:fs/promises';

import { type CellObject, read, set_cptable, type WorkSheet } from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel.full.mjs';

import { unreadable } from '../refusals';
import { mergeSpreader } from './mergedCells';
import { formatOf, numberCell } from './numberFormat';
import { rowLimiter, type RowMaker } from './rowLimiter';
import { type Cell, type NumberFormat, type SheetsOfFile, UNCALCULATED } from './sheet';
import { sheetsToRead } from './sheetChoice';
import { textCell } from './textCell';

set_cptable(codePages);

function open(bytes: Buffer) {
  try {
    // Hidden rows are among the styles.
    return read(bytes, { dense: true, cellNF: true, cellStyles: true });
  } catch {
    throw unreadable(
      'The workbook is damaged, or has a password. Open it and save it as .xlsx, with no password.',
    );
  }
}

/** The library only roughly rebuilds an .ods file's formats, so the text saved with the cell overrules it. */
function asShown(format: NumberFormat | undefined, shown?: string): NumberFormat | undefined {
  if (!shown) return format;
  if (format?.kind === 'date') return { kind: 'date', pattern: `"${shown.replaceAll('"', '')}"` };
  return format?.kind === 'money' && !shown.includes(format.sign) ? undefined : format;
}

function cellReader(startsIn1904: boolean) {
  const formats = new Map<string, NumberFormat | undefined>();
  return ({ t: type, v: value, w: shown, f: formula, z: code = '' }: CellObject): Cell => {
    if (type === 'e') return shown ?? '#N/A';
    if (value === undefined || Number.isNaN(value)) return formula ? UNCALCULATED : undefined;
    if (typeof value !== 'number') return textCell(shown || String(value));
    const pattern = String(code);
    if (!formats.has(pattern)) formats.set(pattern, formatOf(pattern));
    return numberCell(value, asShown(formats.get(pattern), shown), startsIn1904);
  };
}

function readRows(sheet: WorkSheet, readCell: (cell: CellObject) => Cell, makeRow: RowMaker) {
  const data = (sheet['!data'] ?? []) as CellObject[][];
  const rows = data.flatMap((cells, index) => makeRow(index + 1, cells.map(readCell)) ?? []);
  const spread = mergeSpreader(rows);
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    spread({ column: start.c, top: start.r + 1, bottom: end.r + 1 });
  }
  const isHidden = (number: number) => sheet['!rows']?.[number - 1]?.hidden;
  return { rows, hiddenRows: rows.map(({ number }) => number).filter(isHidden) };
}

/** An .xls or .ods workbook. The library holds all of it at once, so .xlsx is streamed instead. */
export async function readOtherWorkbook(path: string, sheetName?: string): Promise<SheetsOfFile> {
  const { SheetNames, Sheets, Workbook } = open(await readFile(path));
  const all = SheetNames.map((name, index) => ({
    name: textCell(name) ?? `Sheet ${index + 1}`,
    hidden: Boolean(Workbook?.Sheets?.[index]?.Hidden),
    sheet: Sheets[name] ?? {},
  }));
  const readCell = cellReader(Boolean(Workbook?.WBProps?.date1904));
  const makeRow = rowLimiter();
  return {
    sheets: sheetsToRead(all, sheetName).map(({ name, sheet }) => ({
      name,
      ...readRows(sheet, readCell, makeRow),
    })),
    names: all.map(({ name }) => name),
    note: 'Struck-out text cannot be seen in .xls or .ods. If the file has any, save it as .xlsx',
  };
}
