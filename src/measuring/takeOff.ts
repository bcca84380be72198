import type { PageRef } from '@quoin/contract/documents';
import {
  metresPerPointOf,
  quantityOf,
  scaleId,
  type Measurement,
  type Scale,
  type ScaleBasis,
} from '@quoin/contract/measurements';
import type { QueueItem } from '@/sync/queueItem';
import { isOfKind } from '@/sync/writeKind';
import { measurementDeletionWrite, measurementWrite, scaleWrite, type Traced } from './writes';

export interface ShownScale extends ScaleBasis, Pick<Scale, 'metresPerPoint' | 'version'> {
  /** Absent until the server has it. */
  setByName?: string;
}

export interface ShownMeasurement extends Traced, Pick<Measurement, 'version'> {
  /** Null on a page with no scale. */
  quantity: string | null;
  /** Absent until the server has it. */
  authorName?: string;
}

const KINDS = [scaleWrite, measurementWrite, measurementDeletionWrite].map(({ name }) => name);

export const isMeasuring = (item: QueueItem): item is QueueItem<PageRef> =>
  KINDS.includes(item.kind);

/**
 * Scales and measurements as they will be once the queue has been sent. A write that is stuck
 * changes no figure, and one that is waiting keeps the version that it was made from.
 */
export function takeOffOf(
  stored: { scales: Scale[]; measurements: Measurement[] },
  items: QueueItem[],
) {
  const scales = new Map<string, ShownScale>(stored.scales.map((scale) => [scale.id, scale]));
  const traced = new Map<string, Omit<ShownMeasurement, 'quantity'>>(
    stored.measurements.map((measurement) => [measurement.id, measurement]),
  );

  for (const item of items.filter(({ state }) => state === 'pending')) {
    const version = item.baseVersion;
    if (isOfKind(item, scaleWrite)) {
      const metresPerPoint = metresPerPointOf(item.payload);
      scales.set(scaleId(item.payload), { ...item.payload, metresPerPoint, version });
    } else if (isOfKind(item, measurementWrite)) {
      traced.set(item.payload.id, { ...item.payload, version });
    } else if (isOfKind(item, measurementDeletionWrite)) traced.delete(item.payload.id);
  }

  const measurements = [...traced.values()].map((measurement): ShownMeasurement => ({
    ...measurement,
    quantity: quantityOf(measurement, scales.get(scaleId(measurement))?.metresPerPoint),
  }));
  return { scales, measurements };
}
