import type { Surface } from '@quoin/contract/marks';
import type { Href } from 'expo-router';
import { documentLink } from '@/documents/links';

export const photoMarkUpLink = (projectId: string, photoId: string): Href => ({
  pathname: '/projects/[projectId]/photos/mark-up',
  params: { projectId, photoId },
});

export const surfaceLink = (projectId: string, on: Surface) =>
  'attachmentId' in on
    ? photoMarkUpLink(projectId, on.attachmentId)
    : documentLink(projectId, on.documentId, { page: on.page });
