import type { Href } from 'expo-router';

export const packageLink = (projectId: string, packageId: string): Href => ({
  pathname: '/projects/[projectId]/packages/[packageId]',
  params: { projectId, packageId },
});
