import type { RecordLink } from '@quoin/contract/assistant';
import { calculationLink, revisionLink } from '@/calculations/links';

export const assistantLink = (projectId: string, calculationId?: string) =>
  `/projects/${projectId}/assistant${calculationId ? `?calculationId=${calculationId}` : ''}`;

export function recordLink(projectId: string, link: RecordLink) {
  if (link.to === 'package') return `/projects/${projectId}/packages/${link.id}`;
  if (link.to !== 'calculation') return `/projects/${projectId}?tab=${link.to}`;
  return link.revision
    ? revisionLink(projectId, link.id, link.revision)
    : calculationLink(projectId, link.id);
}
