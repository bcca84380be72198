import type { Href } from 'expo-router';

export type ProjectTabName =
  'calculations' | 'estimates' | 'boq' | 'quotations' | 'budget' | 'documents' | 'photos';

export const projectLink = (projectId: string, tab?: ProjectTabName): Href => ({
  pathname: '/projects/[projectId]',
  params: { projectId, tab },
});
