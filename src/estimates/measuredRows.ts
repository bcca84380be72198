import { netQuantity, type DimensionRow } from '@quoin/contract/dimensions';
import type { ProjectDocument } from '@quoin/contract/documents';
import { MEASURED_UNITS } from '@quoin/contract/measurements';
import Big from 'big.js';
import type { ShownMeasurement } from '@/measuring/takeOff';
import { withRowFromNote } from './dimensions';
import type { Line } from './line';

/** Undefined for a measurement that has no figure. */
export function measuredRow({
  id,
  kind,
  label,
  quantity,
}: ShownMeasurement): DimensionRow | undefined {
  if (quantity === null) return undefined;
  return {
    ...(label && { label }),
    measurementId: id,
    measured: quantity,
    measuredUnit: MEASURED_UNITS[kind],
  };
}

export const withRows = (line: Line, dimensions: DimensionRow[]): Line => ({
  ...line,
  dimensions,
  quantity: netQuantity(dimensions),
});

/** A quantity that was typed stays, as a row of its own. */
export function withRowAdded(before: Line, row: DimensionRow) {
  const line = withRowFromNote(before);
  const isTyped = line.dimensions.length === 0 && line.quantity !== '';
  const rows = isTyped ? [{ label: 'Quantity before', count: line.quantity }] : line.dimensions;
  return withRows({ ...line, unit: line.unit || (row.measuredUnit ?? '') }, [...rows, row]);
}

/** Where a row was measured, and how that differs now from what it took. */
export interface RowSource {
  /** Absent once it has been deleted. */
  measurement?: ShownMeasurement;
  document?: ProjectDocument;
  /** The figure that the drawing now gives, if that is another. */
  newFigure?: string;
  isSuperseded: boolean;
}

export function sourceOf(
  row: DimensionRow,
  measurement?: ShownMeasurement,
  document?: ProjectDocument,
): RowSource {
  const now = measurement?.quantity;
  return {
    measurement,
    document,
    newFigure: now && !Big(now).eq(row.measured ?? now) ? now : undefined,
    isSuperseded: Boolean(document?.supersededBy),
  };
}

export const isFlagged = ({ measurement, newFigure, isSuperseded }: RowSource) =>
  !measurement || isSuperseded || newFigure !== undefined;
