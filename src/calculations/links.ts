import { projectLink } from '@/lib/projectLink';
import type { QueueItem } from '@/sync/queueItem';

export const calculationsLink = (projectId: string) => projectLink(projectId, 'calculations');

export const calculationLink = (projectId: string, calculationId: string) =>
  `${projectLink(projectId)}/calculations/${calculationId}`;

export const revisionLink = (projectId: string, calculationId: string, number: number) =>
  `${calculationLink(projectId, calculationId)}/revisions/${number}`;

export const newCalculationLink = (projectId: string) =>
  `${projectLink(projectId)}/calculations/new`;

/** Where an edit that has not synced is seen, or mended if it is stuck. */
export function queuedEditLink(
  calculation: string,
  { id, state }: Pick<QueueItem, 'id' | 'state'>,
) {
  if (state === 'pending') return calculation;
  return `${calculation}/${state === 'conflict' ? 'conflict' : 'edit'}?item=${id}`;
}
