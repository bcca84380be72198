import type { DimensionRow, DrawingChange } from '@quoin/contract/dimensions';
import type { EstimateLine } from '@quoin/contract/estimateLines';
import { MEASURED_UNITS, type MeasurementKind } from '@quoin/contract/measurements';
import Big from 'big.js';
import { runSql, type Connection } from '../db/sql';
import { SUPERSEDED_BY } from '../documents/revisions';

interface Today {
  id: string;
  kind: MeasurementKind;
  quantity: string;
  deleted: boolean;
  isSuperseded: boolean;
}

export function measurementIdsOf(lines: { dimensions?: DimensionRow[] }[]) {
  const rows = lines.flatMap(({ dimensions = [] }) => dimensions);
  return [...new Set(rows.flatMap(({ measurementId }) => measurementId ?? []))];
}

function readToday(connection: Connection, projectId: string, ids: string[]) {
  if (ids.length === 0) return [];
  return runSql<Today>(
    connection,
    `SELECT measurements.id, kind, quantity, deleted, ${SUPERSEDED_BY} IS NOT NULL AS "isSuperseded"
     FROM measurements JOIN documents ON documents.id = document_id
     WHERE measurements.project_id = $projectId AND measurements.id = ANY($ids)`,
    { projectId, ids },
  );
}

/** Fills in the rows that name these measurements, and tells how each has moved since. */
export function openMeasurements(found: Today[]) {
  const today = new Map(found.map((measurement) => [measurement.id, measurement]));

  function changeOf({ measurementId, measured }: DimensionRow): DrawingChange | [] {
    if (!measurementId || !measured) return [];
    const now = today.get(measurementId);
    if (!now || now.deleted) return { measurementId, cause: 'removed', quantity: null };
    const { quantity } = now;
    if (now.isSuperseded) return { measurementId, cause: 'superseded', quantity };
    return Big(quantity).eq(measured) ? [] : { measurementId, cause: 'changed', quantity };
  }

  return {
    /** The row with the figure that was seen, or else the one in `kept`, or else today's. */
    take(row: DimensionRow, kept: DimensionRow[] = []): DimensionRow {
      if (!row.measurementId) return row;
      const now = today.get(row.measurementId);
      const before = kept.find(({ measurementId }) => measurementId === row.measurementId);
      return {
        ...row,
        measured: row.measured ?? before?.measured ?? (now?.deleted ? undefined : now?.quantity),
        measuredUnit: now ? MEASURED_UNITS[now.kind] : (row.measuredUnit ?? before?.measuredUnit),
      };
    },

    flag(line: EstimateLine): EstimateLine {
      const drawingChanges = line.dimensions.flatMap(changeOf);
      return drawingChanges.length > 0 ? { ...line, drawingChanges } : line;
    },
  };
}

export async function findMeasurements(
  connection: Connection,
  projectId: string,
  lines: { dimensions?: DimensionRow[] }[],
) {
  return openMeasurements(await readToday(connection, projectId, measurementIdsOf(lines)));
}
