import type { Blob } from 'node:buffer';
import type { Stream } from 'node:stream';
import { printedPageHeaderFooter } from 'write-excel-file/features';
import writeExcelFile, { type Row } from 'write-excel-file/node';
import { COLOURS } from '../pdf/style';
import { BOLD, text } from './cells';
import { printSetup } from './printSetup';

export interface Column {
  title: string;
  /** In digits. */
  width: number;
  align: 'left' | 'right';
  indent?: number;
}

/** A table under some rows of introduction. `add` gives the number of the row that it adds. */
export function startSheet(name: string, columns: readonly Column[], introduction: Row[] = []) {
  const headings = columns.map(({ title, width: _, ...style }) =>
    text(title, { ...BOLD, ...style, backgroundColor: COLOURS.band }),
  );
  const rows = [...introduction, headings];
  return {
    name,
    columns,
    rows,
    headingRow: rows.length,
    /** How many columns stay in view when the rest scroll. */
    pinnedColumns: 0,
    nextRow: () => rows.length + 1,
    add: (row: Row) => rows.push(row),
  };
}

export type Sheet = ReturnType<typeof startSheet>;

/** Leaves out any sheet after the first that has nothing under its headings. */
export function writeSheets([first, ...others]: [Sheet, ...Sheet[]]): Promise<Uint8Array> {
  const sheets = [first, ...others.filter(({ rows, headingRow }) => rows.length > headingRow)];
  return writeExcelFile(
    sheets.map(({ name, rows, columns, headingRow, pinnedColumns }) => ({
      sheet: name,
      data: rows,
      columns: columns.map(({ width }) => ({ width })),
      orientation: 'landscape' as const,
      // A long introduction that stayed in view would leave no room for the table.
      stickyRowsCount: headingRow <= 5 ? headingRow : undefined,
      stickyColumnsCount: pinnedColumns,
      printedPageFooter: { right: 'Page &P of &N' },
    })),
    {
      fontFamily: 'Arial',
      fontSize: 10,
      features: [
        printedPageHeaderFooter,
        printSetup<string | Buffer | Blob | Stream>(first.name, first.headingRow),
      ],
    },
  ).toBuffer();
}
