import type { Href } from 'expo-router';

export const searchLink = (projectId: string): Href => ({
  pathname: '/projects/[projectId]/search',
  params: { projectId },
});
