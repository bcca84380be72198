import { describeValue, inputProblem, isShown } from './calcFields';
import type { CalcInput, CalcTable, InputValue, InputValues, TableRow } from './calcTypes';
import type { FieldMessages } from './common';

export type TableInput = CalcInput & { table: CalcTable; rows: TableRow[] };

export const isTable = (input: CalcInput): input is TableInput => input.table !== undefined;

/** No dot, since a cell's address has one on each side of it. */
const ROW_ID = /^[\w-]{1,64}$/;

/** Random and never counted, so that a new row cannot inherit the links of one that was dropped. */
const newRowId = () => `r${Math.random().toString(36).slice(2, 12)}`;

export function newRow({ columns }: CalcTable, cells: Record<string, InputValue> = {}): TableRow {
  const defaults = Object.fromEntries(columns.map(({ key, value }) => [key, value]));
  return { id: newRowId(), ...defaults, ...cells };
}

/** A cell's address, in links and in messages: `loads.<row id>.gk`. */
export const cellKey = (table: string, rowId: string, column: string) =>
  `${table}.${rowId}.${column}`;

/** The row's own label, or else its place: `Load 2`. */
export function rowTitle({ table, rows }: TableInput, row: TableRow) {
  const place = rows.findIndex(({ id }) => id === row.id) + 1 || rows.length + 1;
  return String(row.label ?? '').trim() || `${table.rowName} ${place}`;
}

/** The cells that a row uses, each as an input whose key is its address. */
export function rowFields({ key, table, group }: TableInput, row: TableRow): CalcInput[] {
  return table.columns
    .filter((column) => isShown(column, row))
    .map(({ shownIf: _, ...column }) => ({
      ...column,
      key: cellKey(key, row.id, column.key),
      value: row[column.key] ?? column.value,
      group,
    }));
}

/** All that holds one value: plain inputs, and each cell with its row's title in its label. */
export function fieldsOf(inputs: readonly CalcInput[]): CalcInput[] {
  return inputs.flatMap((input) =>
    isTable(input)
      ? input.rows.flatMap((row) =>
          rowFields(input, row).map((cell) => ({
            ...cell,
            label: `${rowTitle(input, row)}: ${cell.label}`,
          })),
        )
      : input,
  );
}

/** `Position 2 m, permanent load 10 kN`: a row's numbers, to stand beside its title. */
export function describeRow(input: TableInput, row: TableRow) {
  return rowFields(input, row)
    .filter(({ value }) => typeof value === 'number')
    .map((cell, index) => `${index ? cell.label.toLowerCase() : cell.label} ${describeValue(cell)}`)
    .join(', ');
}

/** The plain `value` that stands beside a table's rows. */
export function summariseRows({ rowName }: CalcTable, { length }: readonly TableRow[]) {
  return length === 0 ? 'None' : `${length} ${rowName.toLowerCase()}${length === 1 ? '' : 's'}`;
}

/** `values` with one input or cell replaced. */
export function withValueAt(values: InputValues, address: string, value: InputValue): InputValues {
  const [key = '', rowId, column = ''] = address.split('.');
  const rows = values[key];
  if (!Array.isArray(rows)) return { ...values, [address]: value };
  const changed = rows.map((row) => (row.id === rowId ? { ...row, [column]: value } : row));
  return { ...values, [key]: changed };
}

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/**
 * Gives each sent row an id, and the cells that it may leave out: those that it held before, its
 * label, a load of nothing, and any that it does not use. A size or position is never assumed.
 */
export function completeRows({ table, rows, value }: TableInput, sent: unknown) {
  // A caller that knows only plain values sends back the summary that it was given.
  if (sent === value) return rows;
  if (!Array.isArray(sent) || sent.length > table.maxRows || !sent.every(isRecord)) return sent;
  return sent.map((cells) => {
    const row = { ...rows.find(({ id }) => id === cells.id), ...cells };
    const optional = table.columns
      .filter((column) => column.load || column.value === '' || !isShown(column, row))
      .map((column) => [column.key, column.load ? 0 : column.value]);
    return { ...Object.fromEntries(optional), ...row, id: row.id ?? newRowId() };
  });
}

function shapeProblem({ label, table: { minRows, maxRows } }: TableInput, sent: unknown) {
  if (!Array.isArray(sent) || sent.length < minRows || sent.length > maxRows) {
    return `${label} must be a list of ${minRows} to ${maxRows} rows.`;
  }
  if (!sent.every(isRecord)) return `Each row of ${label} must map its columns to their values.`;
  const ids = sent.map(({ id }) => id);
  if (!ids.every((id) => typeof id === 'string' && ROW_ID.test(id))) {
    return 'A row’s id must have 1–64 letters, digits or dashes.';
  }
  return new Set(ids).size < ids.length ? `Two rows of ${label} have the same id.` : undefined;
}

/** Why `sent` cannot be this table's rows: a message at the table, or at each cell concerned. */
export function tableProblems(input: TableInput, sent: unknown): FieldMessages {
  const shape = shapeProblem(input, sent);
  if (shape) return { [input.key]: shape };

  const { columns } = input.table;
  const problems = (sent as TableRow[]).flatMap((row) => {
    const stray = Object.keys(row).find(
      (key) => key !== 'id' && !columns.some((column) => column.key === key),
    );
    if (stray) return [[input.key, `${input.label} has no column called "${stray.slice(0, 60)}".`]];
    const shown = columns.filter((column) => isShown(column, row));
    // An unused cell is stored too, so it must be sound.
    const unused = columns.filter(({ key }) => !shown.some((column) => column.key === key));
    return [...shown, ...unused].flatMap((column) => {
      const problem = inputProblem(column, row[column.key]);
      return problem ? [[cellKey(input.key, row.id, column.key), problem]] : [];
    });
  });
  return Object.fromEntries(problems);
}
