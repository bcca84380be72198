export const estimatesLink = (projectId: string) => `/projects/${projectId}?tab=estimates` as const;

export const estimateLink = (projectId: string, estimateId: string) =>
  `/projects/${projectId}/estimates/${estimateId}` as const;

export const conflictLink = (projectId: string, estimateId: string) =>
  `${estimateLink(projectId, estimateId)}/conflict` as const;

/** Without an estimate, the first item that is added starts one. */
export const costSearchLink = (projectId: string, estimateId?: string) =>
  ({ pathname: '/projects/[projectId]/costs', params: { projectId, estimateId } }) as const;
