import {
  IMPORT_FIELD_NAMES,
  type ImportField,
  type ImportOptions,
  NO_COLUMN,
} from '@quoin/contract/imports';

import { cellText, folded } from '../cells/text';
import { quoted, quotedList, unreadable } from '../refusals';
import { type Column, columnLetter, type Grid, topOf } from './grid';
import { LOOSE } from './headings';
import { summed } from './rateParts';

export type Fields = Partial<Record<ImportField, Column>>;

/** The columns that a user may mean by a label, a heading, a bidder's name, a letter, or "E + G". */
export function columnsCalled(grid: Grid, name: string): Column[] {
  const columns = [...grid.columns, ...grid.parts];
  const same = (text = '') => text !== '' && folded(text) === folded(name);
  const [, letter] = /(?:^|\bcolumn )([A-Z]{1,2})\)?$/i.exec(name) ?? [];
  const tests: ((column: Column) => boolean)[] = [
    ({ label }) => label === name,
    ({ label, heading }) => same(label) || same(heading),
    ({ owner }) => same(owner),
    ({ parts }) => parts.some(same),
    ({ index, addends }) =>
      !addends && !name.includes('+') && columnLetter(index) === letter?.toUpperCase(),
  ];
  const found = tests.map((test) => columns.filter(test)).find(({ length }) => length > 0);
  if (found || !name.includes('+')) return found ?? [];
  const addends = name.split('+').map((part) => columnsCalled(grid, part.trim()));
  const sum = addends.every(({ length }) => length === 1) && summed(addends.flat());
  return sum ? [sum] : [];
}

/** A column to choose from a list, with one of its values to know it by. */
export function columnChoice({ label, sample }: Column) {
  const values = sample.filter((cell) => cell !== undefined);
  const example = cellText(values[Math.floor(values.length / 2)]);
  return { value: label, label: example ? `${label}, such as ${quoted(example)}` : label };
}

/** Gives each of a table's columns to at most one field. The user's word comes first. */
export class ColumnPicker {
  readonly fields: Fields = {};
  /** The columns that the user named as suppliers, which no field can take. */
  readonly suppliers: Column[];
  private readonly settled = new Set<ImportField>();

  constructor(
    readonly grid: Grid,
    private readonly given: ImportOptions['columns'],
    private readonly required: readonly ImportField[],
  ) {
    this.suppliers = given?.suppliers?.flatMap(({ column }) => columnsCalled(grid, column)) ?? [];
  }

  /** Takes the user's columns. `among` chooses where several have the heading given. */
  obey(
    fields: readonly ImportField[],
    among?: (field: ImportField, columns: Column[]) => Column | undefined,
  ): void {
    for (const field of fields) {
      const name = this.given?.[field];
      if (name === undefined) continue;
      this.settled.add(field);
      if (name === NO_COLUMN) continue;
      const found = columnsCalled(this.grid, name);
      if (found.length === 0) throw this.question(field, `no column is headed ${quoted(name)}.`);
      const column = found.length === 1 ? found[0] : among?.(field, found);
      if (!column) throw this.question(field, `several columns are headed ${quoted(name)}.`, found);
      this.fields[field] = column;
    }
  }

  isOpen(field: ImportField): boolean {
    return !this.settled.has(field) && !this.fields[field];
  }

  /** Gives the field the column that `choose` finds, unless it is settled already. */
  pick(field: ImportField, choose: () => Column | undefined): void {
    const column = this.isOpen(field) ? choose() : undefined;
    if (column) this.fields[field] = column;
  }

  free(): Column[] {
    const taken = [...Object.values(this.fields), ...this.suppliers];
    return this.grid.columns.filter((column) => !taken.includes(column));
  }

  /** The free columns whose headings mean the field at least this surely. */
  meaning(field: ImportField, atLeast = LOOSE): Column[] {
    return this.free().filter(({ meanings }) => (meanings[field] ?? 0) >= atLeast);
  }

  /** Of the free columns that pass the test, those whose headings mean the field most surely. */
  surest(field: ImportField, test: (column: Column) => boolean = () => true): Column[] {
    const columns = this.meaning(field).filter(test);
    const best = Math.max(...columns.map(({ meanings }) => meanings[field] ?? 0));
    return columns.filter(({ meanings }) => meanings[field] === best);
  }

  /** The fields as picked, once none that is required is missing. */
  finish(): Fields {
    const missing = this.required.find((field) => !this.fields[field]);
    if (!missing) return this.fields;
    throw this.question(missing, `no column was found for the ${IMPORT_FIELD_NAMES[missing]}.`);
  }

  question(field: ImportField, cause: string, columns = this.grid.columns) {
    const name = IMPORT_FIELD_NAMES[field];
    const labels = columns.map(({ label }) => label);
    const choices = columns.map(columnChoice);
    if (!this.required.includes(field)) choices.push({ value: NO_COLUMN, label: `No ${name}` });
    return unreadable(
      `${this.grid.header.number ? cause : 'the table has no header row.'} Choose the ${name} column from ${quotedList(labels)}.`,
      topOf(this.grid),
      { option: 'columns', field, prompt: `Which column holds the ${name}?`, choices },
    );
  }
}
