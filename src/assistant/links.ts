import type { RecordLink } from '@quoin/contract/assistant';
import type { Href } from 'expo-router';
import { variationsLink } from '@/budget/links';
import { calculationLink, revisionLink } from '@/calculations/links';
import { photoLink } from '@/photos/links';
import { packageLink } from '@/procurement/links';
import { projectLink } from '@/projects/links';

export const assistantLink = (projectId: string, calculationId?: string): Href => ({
  pathname: '/projects/[projectId]/assistant',
  params: { projectId, calculationId },
});

export function recordLink(projectId: string, link: RecordLink) {
  switch (link.to) {
    case 'calculation':
      return link.revision
        ? revisionLink(projectId, link.id, link.revision)
        : calculationLink(projectId, link.id);
    case 'package':
      return packageLink(projectId, link.id);
    case 'photo':
      return photoLink(projectId, link.id);
    case 'variations':
      return variationsLink(projectId);
    default:
      return projectLink(projectId, link.to);
  }
}
