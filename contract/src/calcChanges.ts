import { formatUtilisation, governingFirst } from './calcChecks';
import { describeRow, fieldsOf, isTable, rowTitle, type TableInput } from './calcTables';
import type { CalcCheck, CalcInput, InputValue, InputValues, Remedy, TableRow } from './calcTypes';

export interface InputChange {
  input: CalcInput;
  from: InputValue;
  to: InputValue;
}

export interface CheckChange {
  from: CalcCheck;
  to: CalcCheck;
}

function sameRow(a: TableRow, b: TableRow) {
  return Object.keys({ ...a, ...b }).every((column) => a[column] === b[column]);
}

/** Two tables are the same when they hold the same rows in the same order. */
export function sameValue(a: InputValues[string] | undefined, b: InputValues[string] | undefined) {
  if (!Array.isArray(a) || !Array.isArray(b)) return a === b;
  return a.length === b.length && a.every((row, index) => sameRow(row, b[index]!));
}

/** The inputs that a remedy sets. */
export function valuesOf({ changes }: Remedy): InputValues {
  return Object.fromEntries(changes.map(({ key, to }) => [key, to]));
}

const NO_ROW = 'None';

/** A row that came, went or changed its kind is one change. In any other, each cell is one. */
function rowChanges(before: TableInput, after: TableInput): InputChange[] {
  const rowOf = (input: TableInput, id: string) => input.rows.find((row) => row.id === id);
  const ids = new Set([...after.rows, ...before.rows].map(({ id }) => id));
  const cells = inputChanges(fieldsOf([before]), fieldsOf([after]));
  const plain = (key: string, label: string, from: string, to: string) =>
    from === to
      ? []
      : [{ input: { key, label, value: to, unit: '', group: after.group }, from, to }];

  const changes = [...ids].flatMap((id): InputChange[] => {
    const [was, is] = [rowOf(before, id), rowOf(after, id)];
    const key = `${after.key}.${id}`;
    if (was && is && was.kind === is.kind)
      return cells.filter(({ input }) => input.key.startsWith(`${key}.`));
    const title = is ? rowTitle(after, is) : rowTitle(before, was!);
    return plain(
      key,
      title,
      was ? describeRow(before, was) : NO_ROW,
      is ? describeRow(after, is) : NO_ROW,
    );
  });
  const order = ({ rows }: TableInput) =>
    rows
      .filter(({ id }) => rowOf(before, id) && rowOf(after, id))
      .map(({ id }) => rowTitle(before, rowOf(before, id)!))
      .join(', ');
  return [...changes, ...plain(after.key, `${after.label}: Order`, order(before), order(after))];
}

/** The inputs of both revisions whose value differs, in the form's order. */
export function inputChanges(
  before: readonly CalcInput[],
  after: readonly CalcInput[],
): InputChange[] {
  return after.flatMap((input) => {
    const earlier = before.find(({ key }) => key === input.key);
    // A revision from before its type had this table had no rows.
    if (isTable(input)) return rowChanges({ ...input, rows: earlier?.rows ?? [] }, input);
    const from = earlier?.value;
    return from === undefined || from === input.value ? [] : [{ input, from, to: input.value }];
  });
}

/** The checks that read differently: changed verdicts first, then by utilisation. */
export function checkChanges(
  before: readonly CalcCheck[],
  after: readonly CalcCheck[],
): CheckChange[] {
  const turned = ({ from, to }: CheckChange) => Number(from.pass !== to.pass);
  return governingFirst(after)
    .flatMap((to) => {
      const from = before.find(({ key }) => key === to.key);
      return from && formatUtilisation(from.utilisation) !== formatUtilisation(to.utilisation)
        ? [{ from, to }]
        : [];
    })
    .sort((a, b) => turned(b) - turned(a));
}
