import type { Href } from 'expo-router';

/** A code is the user's own text, and is empty for "No cost code", so it is no part of the path. */
export const costCodeLink = (projectId: string, code: string): Href => ({
  pathname: '/projects/[projectId]/cost-code',
  params: { projectId, code },
});

/** With a variation, the list opens searched for it. */
export const variationsLink = (projectId: string, variationId?: string): Href => ({
  pathname: '/projects/[projectId]/variations',
  params: { projectId, variationId },
});
