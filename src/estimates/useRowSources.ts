import type { DimensionRow } from '@quoin/contract/dimensions';
import { documentKind } from '@quoin/contract/records';
import { useTakeOff } from '@/measuring/useTakeOff';
import { useRecords } from '@/sync/useRecords';
import { measuredRow, sourceOf } from './measuredRows';

/**
 * Finds the source of a row that came from a drawing. It goes by what the phone holds, so a draft
 * is flagged too, and so is a line whose scale has changed with no signal.
 */
export function useRowSources(projectId: string) {
  const { measurements, isWhole } = useTakeOff(projectId);
  const documents = useRecords(documentKind, projectId).data;
  const byId = new Map(measurements.map((measurement) => [measurement.id, measurement]));

  return function findSource(row: DimensionRow) {
    if (!row.measurementId) return undefined;
    const measurement = byId.get(row.measurementId);
    if (!measurement && !isWhole) return undefined;
    return sourceOf(
      row,
      measurement,
      documents?.find(({ id }) => id === measurement?.documentId),
    );
  };
}

/** What has been measured on the project's current drawings, as rows. */
export function useMeasuredRows(projectId: string) {
  const { measurements } = useTakeOff(projectId);
  const documents = useRecords(documentKind, projectId).data ?? [];
  const current = new Map(
    documents.flatMap((one) => (one.supersededBy || one.archived ? [] : [[one.id, one] as const])),
  );
  return measurements.flatMap((measurement) => {
    const [row, document] = [measuredRow(measurement), current.get(measurement.documentId)];
    return row && document ? { id: measurement.id, row, document } : [];
  });
}

export function useMeasuredRow(projectId: string, measurementId: string | undefined) {
  const measurement = useTakeOff(projectId).measurements.find(({ id }) => id === measurementId);
  return measurement && measuredRow(measurement);
}
