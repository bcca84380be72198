import { projectLink } from '@/lib/projectLink';

export const estimatesLink = (projectId: string) => projectLink(projectId, 'estimates');

export const estimateLink = (projectId: string, estimateId: string) =>
  `${projectLink(projectId)}/estimates/${estimateId}`;

export const conflictLink = (projectId: string, estimateId: string) =>
  `${estimateLink(projectId, estimateId)}/conflict`;

/** Without an estimate, the first item that is added starts one. */
export const costSearchLink = (projectId: string, estimateId?: string) =>
  `${projectLink(projectId)}/costs${estimateId ? `?estimateId=${estimateId}` : ''}`;
