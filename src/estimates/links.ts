import type { Href } from 'expo-router';
import { projectLink } from '@/projects/links';

export const estimatesLink = (projectId: string) => projectLink(projectId, 'estimates');

/** With a line, the estimate opens scrolled to it. */
export const estimateLink = (projectId: string, estimateId: string, lineId?: string): Href => ({
  pathname: '/projects/[projectId]/estimates/[estimateId]',
  params: { projectId, estimateId, lineId },
});

export const conflictLink = (projectId: string, estimateId: string): Href => ({
  pathname: '/projects/[projectId]/estimates/[estimateId]/conflict',
  params: { projectId, estimateId },
});

export const versionLink = (projectId: string, estimateId: string, number: number): Href => ({
  pathname: '/projects/[projectId]/estimates/[estimateId]/versions/[number]',
  params: { projectId, estimateId, number },
});

export const quoteLink = (projectId: string, estimateId: string, number: number): Href => ({
  pathname: '/projects/[projectId]/estimates/[estimateId]/versions/[number]/quote',
  params: { projectId, estimateId, number },
});

/** Without an estimate, the first item that is added starts one. */
export const costSearchLink = (
  projectId: string,
  estimateId?: string,
  into?: { sectionId?: string; measurementId?: string },
): Href => ({
  pathname: '/projects/[projectId]/costs',
  params: { projectId, estimateId, ...into },
});
