import type { Href } from 'expo-router';
import { projectLink } from '@/projects/links';
import type { QueueItem } from '@/sync/queueItem';

export const calculationsLink = (projectId: string) => projectLink(projectId, 'calculations');

export const calculationLink = (projectId: string, calculationId: string): Href => ({
  pathname: '/projects/[projectId]/calculations/[calculationId]',
  params: { projectId, calculationId },
});

export const revisionLink = (projectId: string, calculationId: string, number: number): Href => ({
  pathname: '/projects/[projectId]/calculations/[calculationId]/revisions/[number]',
  params: { projectId, calculationId, number },
});

/** `item` is the failed edit to reopen. */
export const editLink = (projectId: string, calculationId: string, item?: string): Href => ({
  pathname: '/projects/[projectId]/calculations/[calculationId]/edit',
  params: { projectId, calculationId, item },
});

export const conflictLink = (projectId: string, calculationId: string, item: string): Href => ({
  pathname: '/projects/[projectId]/calculations/[calculationId]/conflict',
  params: { projectId, calculationId, item },
});

export const signOffLink = (projectId: string, calculationId: string): Href => ({
  pathname: '/projects/[projectId]/calculations/[calculationId]/sign-off',
  params: { projectId, calculationId },
});

export const calculationTypesLink = (projectId: string): Href => ({
  pathname: '/projects/[projectId]/calculations/new',
  params: { projectId },
});

export const newCalculationLink = (projectId: string, type: string, copyOf?: string): Href => ({
  pathname: '/projects/[projectId]/calculations/new/[type]',
  params: { projectId, type, copyOf },
});

export const loadPathLink = (projectId: string): Href => ({
  pathname: '/projects/[projectId]/calculations/load-path',
  params: { projectId },
});

export const updateLink = (projectId: string): Href => ({
  pathname: '/projects/[projectId]/calculations/update',
  params: { projectId },
});

/** Where an edit that has not synced is seen, or mended if it is stuck. */
export function queuedEditLink(
  projectId: string,
  calculationId: string,
  { id, state }: Pick<QueueItem, 'id' | 'state'>,
) {
  if (state === 'pending') return calculationLink(projectId, calculationId);
  return (state === 'conflict' ? conflictLink : editLink)(projectId, calculationId, id);
}
