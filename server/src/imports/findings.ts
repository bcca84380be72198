import type { DecimalMark, ImportReading, ImportReport, SkippedRow } from '@quoin/contract/imports';

import type { Fields } from './layout/columnPicker';
import type { Grid } from './layout/grid';
import { quotedList, spotName, unreadable } from './refusals';
import type { Place } from './types';

export const SKIPPED = {
  total: 'A total or subtotal, not an item.',
  summary: 'A line of a summary, not an item.',
  addition: 'An addition to the total, not an item.',
  sectionTotal: 'A heading that carries the total of its items.',
  text: 'Text with no quantity, unit or price.',
  earlierTable: 'It is in another table, above the header.',
  noRate: 'It has no rate.',
  noCode: 'It has no code.',
  noDescription: 'It has no description.',
} as const;

/** Gathers what an import's report says, as the file is read. */
export class Findings {
  decimal: DecimalMark = '.';
  private sheets: string[] = [];
  private readonly tables: ImportReading['tables'] = [];
  private readonly skipped: SkippedRow[] = [];
  private readonly notes = new Map<string, { first?: Place; count: number }>();

  skip({ sheet, row }: Place, reason: string): void {
    this.skipped.push({ sheet, row, reason, description: '', amount: null });
  }

  /** The same note on many rows is given once, with the first of them. */
  note(text: string, place?: Place): void {
    const { first = place, count = 0 } = this.notes.get(text) ?? {};
    this.notes.set(text, { first, count: count + 1 });
  }

  sheetsRead(names: string[], grids: Grid[]): void {
    this.sheets = names;
    const unread = names.filter((name) => !grids.some(({ sheet }) => sheet.name === name));
    if (unread.length > 0) this.note(`Sheets not read: ${quotedList(unread)}`);
  }

  tableRead({ sheet, header, columns }: Grid, fields: Fields): void {
    this.tables.push({
      sheet: sheet.name,
      headerRow: header.number,
      columns: Object.fromEntries(
        Object.entries(fields).map(([field, { label }]) => [field, label]),
      ),
      headings: columns.map(({ label }) => label),
    });
    const { name, hiddenRows = [], garbledRows = [], codePage } = sheet;
    for (const row of hiddenRows.filter((number) => number > header.number)) {
      this.note('Hidden rows were read like the others', { sheet: name, row });
    }
    if (codePage) {
      this.note(
        `The text was read as ${codePage}. If a letter or sign looks wrong, save the file as .xlsx or "CSV UTF-8"`,
      );
    }
    for (const row of garbledRows) {
      this.note('A character that could not be read is shown as \ufffd', { sheet: name, row });
    }
  }

  /** A file that gave nothing is refused: storing it could only empty what is there. */
  report(imported: number, total: string): ImportReport {
    const { tables, sheets, decimal } = this;
    const order = new Map<string | null, number>(sheets.map((name, index) => [name, index]));
    const skipped = this.skipped.sort(
      (a, b) => (order.get(a.sheet) ?? 0) - (order.get(b.sheet) ?? 0) || a.row - b.row,
    );
    if (imported === 0) {
      const [first] = skipped;
      const example = first ? ` Row ${first.row} was skipped: ${first.reason}` : '';
      throw unreadable(`The file has no items under its header.${example}`);
    }
    const notes = [...this.notes].map(([text, { first, count }]) => {
      const others = count > 1 ? `, and ${(count - 1).toLocaleString('en')} more` : '';
      return first ? `${text} (${spotName(first)}${others}).` : `${text}.`;
    });
    return {
      imported,
      total,
      statedTotal: null,
      difference: null,
      mismatch: null,
      skipped,
      reading: { tables, sheets, decimal, notes },
    };
  }
}
