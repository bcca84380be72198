import { measurementKind, scaleKind } from '@quoin/contract/records';
import { documentLink } from '@/documents/links';
import { pageNamer } from '@/documents/search';
import { joined } from '@/lib/joined';
import type { Findable } from '@/sync/findable';
import type { Workspace } from '@/sync/workspace';
import { takeOffOf } from './takeOff';
import { KIND_NAMES } from './writes';

export async function findableMeasurements(workspace: Workspace, projectId: string) {
  const { records, queue } = workspace;
  const namePage = await pageNamer(workspace, projectId);
  const stored = {
    scales: await records.list(scaleKind, projectId),
    measurements: await records.list(measurementKind, projectId),
  };
  const items = queue.store.getState().items.filter((item) => item.projectId === projectId);
  return takeOffOf(stored, items).measurements.map(
    ({ id, kind, label, documentId, page }): Findable => ({
      title: label || KIND_NAMES[kind],
      detail: joined([label && KIND_NAMES[kind], namePage({ documentId, page })]),
      link: documentLink(projectId, documentId, { page, measurementId: id }),
    }),
  );
}
