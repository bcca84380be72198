import type { RecordLink } from '@quoin/contract/assistant';
import type { Href } from 'expo-router';
import { calculationLink, revisionLink } from '@/calculations/links';
import { packageLink } from '@/procurement/links';
import { projectLink } from '@/projects/links';

export const assistantLink = (projectId: string, calculationId?: string): Href => ({
  pathname: '/projects/[projectId]/assistant',
  params: { projectId, calculationId },
});

export function recordLink(projectId: string, link: RecordLink) {
  if (link.to === 'package') return packageLink(projectId, link.id);
  if (link.to !== 'calculation') return projectLink(projectId, link.to);
  return link.revision
    ? revisionLink(projectId, link.id, link.revision)
    : calculationLink(projectId, link.id);
}
