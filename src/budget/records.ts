import { budgetSchema } from '@quoin/contract/budget';
import type { OfflineList } from '@/sync/offlinePacks';
import { recordQuery } from '@/sync/storedQuery';

export const budgetQuery = (projectId: string) =>
  recordQuery(projectId, `/projects/${projectId}/budget`, budgetSchema);

export const storeBudget: OfflineList = (projectId, { load }) => load(budgetQuery(projectId));
