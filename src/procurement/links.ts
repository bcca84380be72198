import { projectLink } from '@/lib/projectLink';

export const packageLink = (projectId: string, packageId: string) =>
  `${projectLink(projectId)}/packages/${packageId}`;
