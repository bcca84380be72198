import type { Href } from 'expo-router';

export const deedsLink = (projectId: string): Href => ({
  pathname: '/projects/[projectId]/what-changed',
  params: { projectId },
});
