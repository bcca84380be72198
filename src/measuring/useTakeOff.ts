import type { PageRef } from '@quoin/contract/documents';
import { scaleId } from '@quoin/contract/measurements';
import { measurementKind, scaleKind } from '@quoin/contract/records';
import type { ProjectPage } from '@/documents/shelf';
import { useQueueState } from '@/sync/useQueue';
import { useRecords } from '@/sync/useRecords';
import { isMeasuring, takeOffOf } from './takeOff';

/** A project's scales and measurements, and the writes of them that the server does not have yet. */
export function useTakeOff(projectId: string) {
  const { data: scales = [], isWhole: hasScales } = useRecords(scaleKind, projectId);
  const { data: measurements = [], isWhole } = useRecords(measurementKind, projectId);
  const unsent = useQueueState(({ items }) =>
    items.filter(isMeasuring).filter((item) => item.projectId === projectId),
  );
  return { ...takeOffOf({ scales, measurements }, unsent), unsent, isWhole: isWhole && hasScales };
}

export function usePageTakeOff(page: ProjectPage) {
  const { scales, measurements, unsent } = useTakeOff(page.projectId);
  const key = scaleId(page);
  const isOnPage = (other: PageRef) => scaleId(other) === key;
  return {
    scale: scales.get(key),
    measurements: measurements.filter(isOnPage),
    unsent: unsent.filter(({ payload }) => isOnPage(payload)),
  };
}
