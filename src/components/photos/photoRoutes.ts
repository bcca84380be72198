import { router } from 'expo-router';
import type { Parent } from '../TopBar';

export function photosTab(projectId: string): Parent {
  return { label: 'Photos', href: `/projects/${projectId}?tab=photos` };
}

export const newPhotosPath = (projectId: string) => `/projects/${projectId}/photos/new` as const;

export function openNewPhotos(projectId: string) {
  router.navigate(newPhotosPath(projectId));
}
