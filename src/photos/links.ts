import type { Subject } from '@quoin/contract/evidence';
import type { Href } from 'expo-router';
import type { PhotoFilter } from './filter';

/** With a filter, the viewer pages through those photos only. */
export const photoLink = (projectId: string, photoId: string, filter?: PhotoFilter): Href => ({
  pathname: '/projects/[projectId]/photos/[photoId]',
  params: { projectId, photoId, ...filter },
});

/** With a subject, the photos are linked to it as they are saved. */
export const newPhotosLink = (projectId: string, subject?: Subject): Href => ({
  pathname: '/projects/[projectId]/photos/new',
  params: { projectId, ...subject },
});
