import { isDeepStrictEqual } from 'node:util';
import type { EstimateLine } from '@quoin/contract/estimateLines';
import { runSql, type Connection } from '../db/sql';
import { moveIfLong } from './longEstimates';
import type { EstimateVersion } from './models';
import { fromRuns, toRuns } from './runs';

/** What a stored line has wherever it says nothing else. */
const USUAL = {
  sectionId: null,
  kind: 'measured',
  ownRate: null,
  dimensions: [],
  wastePercent: null,
  buildUp: [],
  note: null,
  bookChange: null,
} satisfies Partial<EstimateLine>;

/** A line by the number of its row, in the order of a version. */
export type NumberedLines = Map<number, EstimateLine>;

async function selectLines(connection: Connection, sql: string, bind: Record<string, unknown>) {
  const rows = await runSql<{ number: number; estimate_id: string; line: EstimateLine }>(
    connection,
    sql,
    bind,
  );
  return rows.map(({ number, estimate_id: estimateId, line }) => ({
    number,
    line: { ...USUAL, ...line, estimateId },
  }));
}

function toStored({ estimateId: _, ...line }: EstimateLine) {
  const usual: Record<string, unknown> = USUAL;
  const own = Object.entries(line).filter(
    ([name, value]) => !isDeepStrictEqual(value, usual[name]),
  );
  return Object.fromEntries(own);
}

export async function readLines(
  connection: Connection,
  { estimateId, lineCount, lineRuns }: EstimateVersion,
): Promise<NumberedLines> {
  moveIfLong(connection, { lineCount });
  const numbers = fromRuns(lineRuns);
  const rows = await selectLines(
    connection,
    `SELECT number, estimate_id, line FROM estimate_lines
     WHERE estimate_id = $estimateId AND number = ANY ($numbers::integer[])`,
    { estimateId, numbers },
  );
  const byNumber = new Map(rows.map(({ number, line }) => [number, line]));
  return new Map(numbers.map((number) => [number, byNumber.get(number)!]));
}

/** Each of these lines as the estimate last saved it, in whichever version. */
export async function readLastSaved(connection: Connection, estimateId: string, ids: string[]) {
  if (ids.length === 0) return [];
  const rows = await selectLines(
    connection,
    `SELECT DISTINCT ON (id) number, estimate_id, line FROM estimate_lines
     WHERE estimate_id = $estimateId AND id = ANY ($ids::uuid[]) ORDER BY id, number DESC`,
    { estimateId, ids },
  );
  return rows.map(({ line }) => line);
}

/** For each of these cost items, the line of the project that last took it. */
export async function readLastUses(connection: Connection, projectId: string, ids: string[]) {
  if (ids.length === 0) return [];
  const rows = await selectLines(
    connection,
    `SELECT DISTINCT ON (cost_item_id) lines.number, estimate_id, line
     FROM estimate_lines lines JOIN estimates ON estimates.id = estimate_id
     WHERE project_id = $projectId AND cost_item_id = ANY ($ids::uuid[])
     ORDER BY cost_item_id, estimates.number DESC, lines.number DESC`,
    { projectId, ids },
  );
  return rows.map(({ line }) => line);
}

/** Stores those of a version's lines that differ from `before`, and gives its `lineRuns`. */
export async function storeLines(
  connection: Required<Connection>,
  estimateId: string,
  lines: EstimateLine[],
  before: NumberedLines,
) {
  const [top] = await runSql<{ number: number | null }>(
    connection,
    'SELECT max(number) AS number FROM estimate_lines WHERE estimate_id = $estimateId',
    { estimateId },
  );
  const last = top?.number ?? 0;
  const known = new Map([...before].map(([number, line]) => [line.id, { number, line }]));
  const added: EstimateLine[] = [];
  const numbers = lines.map((line) => {
    const row = known.get(line.id);
    return row && isDeepStrictEqual(row.line, line) ? row.number : last + added.push(line);
  });
  await runSql(
    connection,
    `INSERT INTO estimate_lines
     SELECT $estimateId, $last + place, (line ->> 'id')::uuid, (line ->> 'costItemId')::uuid, line
     FROM json_array_elements($lines) WITH ORDINALITY added (line, place)`,
    { estimateId, last, lines: JSON.stringify(added.map(toStored)) },
  );
  return toRuns(numbers);
}
