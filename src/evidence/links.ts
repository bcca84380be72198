import type { Subject } from '@quoin/contract/evidence';
import type { Href } from 'expo-router';

export const evidenceLink = (projectId: string, { type, id }: Subject): Href => ({
  pathname: '/projects/[projectId]/evidence/[subjectType]/[subjectId]',
  params: { projectId, subjectType: type, subjectId: id },
});
