import type { Href } from 'expo-router';

export const packsLink = (projectId: string): Href => ({
  pathname: '/projects/[projectId]/packs',
  params: { projectId },
});

export const packLink = (projectId: string, packId: string): Href => ({
  pathname: '/projects/[projectId]/packs/[packId]',
  params: { projectId, packId },
});

/** The form starts from the pack that it `reissues`, or from the stuck queue `item`. */
export const issueLink = (
  projectId: string,
  from?: { reissues: string } | { item: string },
): Href => ({
  pathname: '/projects/[projectId]/packs/new',
  params: { projectId, ...from },
});
