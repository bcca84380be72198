import type { SkippedRow } from '@quoin/contract/imports';

const MOST_RUNS_NAMED = 150;

/** Rows in order, as people cite them: "3, 7–9". */
function citeRows(rows: number[]) {
  const runs: [first: number, last: number][] = [];
  for (const row of rows) {
    const run = runs.at(-1);
    if (run?.[1] === row - 1) run[1] = row;
    else runs.push([row, row]);
  }
  const named = runs.slice(0, MOST_RUNS_NAMED);
  const text = named.map(([first, last]) => (first === last ? first : `${first}–${last}`));
  return text.join(', ') + (named.length < runs.length ? ' and more' : '');
}

/** One line for each reason in each sheet, so that a thousand subtotals do not hide one item. */
export function groupSkipped(skipped: SkippedRow[]) {
  const groups = new Map<string, Pick<SkippedRow, 'sheet' | 'reason'> & { rows: number[] }>();
  for (const { sheet, reason, row } of skipped) {
    const key = JSON.stringify([sheet, reason]);
    const group = groups.get(key) ?? { sheet, reason, rows: [] };
    groups.set(key, group);
    group.rows.push(row);
  }
  return [...groups.values()].map(({ rows, ...group }) => ({
    ...group,
    count: rows.length,
    rows: citeRows(rows),
  }));
}
