import type { Category } from '@quoin/contract/attachments';
import type { Href } from 'expo-router';

/** With a category, the viewer pages through those photos only. */
export const photoLink = (projectId: string, photoId: string, category?: Category): Href => ({
  pathname: '/projects/[projectId]/photos/[photoId]',
  params: { projectId, photoId, category },
});

export const newPhotosLink = (projectId: string): Href => ({
  pathname: '/projects/[projectId]/photos/new',
  params: { projectId },
});
