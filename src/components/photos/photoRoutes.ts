import type { Subject } from '@quoin/contract/evidence';
import { router } from 'expo-router';
import { newPhotosLink } from '@/photos/links';
import { projectLink } from '@/projects/links';
import type { Parent } from '../TopBar';

export function photosTab(projectId: string): Parent {
  return { label: 'Photos', href: projectLink(projectId, 'photos') };
}

export function openNewPhotos(projectId: string, subject?: Subject) {
  router.navigate(newPhotosLink(projectId, subject));
}
