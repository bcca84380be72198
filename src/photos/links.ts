import { projectLink } from '@/lib/projectLink';

export const photoLink = (projectId: string, photoId: string) =>
  `${projectLink(projectId)}/photos/${photoId}`;

export const newPhotosLink = (projectId: string) => `${projectLink(projectId)}/photos/new`;
