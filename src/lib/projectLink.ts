export type ProjectTabName =
  'calculations' | 'estimates' | 'boq' | 'quotations' | 'budget' | 'photos';

export const projectLink = (projectId: string, tab?: ProjectTabName) =>
  `/projects/${projectId}${tab ? `?tab=${tab}` : ''}`;
