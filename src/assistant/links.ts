import type { RecordLink } from '@quoin/contract/assistant';
import { calculationLink, revisionLink } from '@/calculations/links';
import { projectLink } from '@/lib/projectLink';
import { packageLink } from '@/procurement/links';

export const assistantLink = (projectId: string, calculationId?: string) =>
  `${projectLink(projectId)}/assistant${calculationId ? `?calculationId=${calculationId}` : ''}`;

export function recordLink(projectId: string, link: RecordLink) {
  if (link.to === 'package') return packageLink(projectId, link.id);
  if (link.to !== 'calculation') return projectLink(projectId, link.to);
  return link.revision
    ? revisionLink(projectId, link.id, link.revision)
    : calculationLink(projectId, link.id);
}
