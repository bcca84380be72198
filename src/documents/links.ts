import type { Point } from '@quoin/contract/points';
import type { Href } from 'expo-router';
import { projectLink } from '@/projects/links';

/** Where in a document its viewer opens, and what for. */
export interface Opening {
  page?: number;
  at?: Point;
  measurementId?: string;
  /** Opens the viewer to pin this photo. */
  pinPhotoId?: string;
}

export const documentsLink = (projectId: string) => projectLink(projectId, 'documents');

export const documentLink = (projectId: string, documentId: string, opening?: Opening): Href => ({
  pathname: '/projects/[projectId]/documents/[documentId]',
  params: { projectId, documentId, ...opening, at: opening?.at?.join() },
});

export function readOpening({ page, at, ...ids }: Partial<Record<keyof Opening, string>>): Opening {
  const [x = NaN, y = NaN] = at?.split(',').map(Number) ?? [];
  return {
    ...ids,
    page: Math.trunc(Number(page)) || undefined,
    at: Number.isFinite(x + y) ? [x, y] : undefined,
  };
}
