import type { QueryClient } from '@tanstack/react-query';

export const feedKey = (projectId: string) => [projectId, 'feed'];

/** Every screen of a project follows its feed. */
export const isOnScreen = (client: QueryClient, projectId: string) =>
  client.getQueryCache().find({ queryKey: feedKey(projectId), type: 'active' }) !== undefined;
